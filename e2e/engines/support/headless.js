import { chromium } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import { findChromium, findFirefox } from '#testing/programs.js';

// Puppeteer's profile turns off updates and telemetry. Whatever is left can look up no host.
const NO_BACKGROUND_TRAFFIC = {
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'dom.push.connection.enabled': false,
};

/** Puppeteer's pages and Playwright's agree in this much. */
const driverOf = (browser, page) => ({
  goto: (url) => page.goto(url, { timeout: 0 }),
  run: (script, input) => page.evaluate(script, input),
  click: ({ x, y }) => page.mouse.click(x, y),
  type: (text) => page.keyboard.type(text),
  screenshot: () => page.screenshot(),
  close: () => browser.close(),
});

export async function launchFirefox({ language, width, height }) {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    acceptInsecureCerts: true,
    defaultViewport: { width, height },
    timeout: 90_000,
    env: { ...process.env, TZ: 'UTC' },
    extraPrefsFirefox: { ...NO_BACKGROUND_TRAFFIC, 'intl.accept_languages': language },
  });
  return driverOf(browser, await browser.newPage());
}

export async function launchChromium({ language, width, height }) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    locale: language,
    viewport: { width, height },
    ignoreHTTPSErrors: true,
  });
  return driverOf(browser, page);
}
