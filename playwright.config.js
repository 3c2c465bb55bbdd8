import { defineConfig } from '@playwright/test';
import { findChromium } from './server/testing/programs.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.js',
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is counted as flaky in the summary, and is to be mended.
  retries: process.env.CI ? 1 : 0,
  // Each worker has a server of its own, and each test its own people and place.
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // A run empties its projects' folders, and Chromium's runs beside that of the other two.
  projects: [
    { name: 'chromium', testIgnore: 'engines/playing.spec.js', outputDir: 'test-results/chromium' },
    { name: 'webkit', testDir: 'e2e/engines', outputDir: 'test-results/webkit' },
    { name: 'firefox', testDir: 'e2e/engines', outputDir: 'test-results/firefox' },
  ],
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    // Requests that pass through a service worker cannot be intercepted by a test.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
