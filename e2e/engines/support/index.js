import { createScene } from '#testing/client.js';
import { openTestEngine } from '#testing/databases.js';
import { startDemo } from '../../../server/demo/index.js';
import { expect, test as base } from '../../support/index.js';
import { launchChromium, launchFirefox } from './headless.js';
import { createTab } from './tab.js';
import { launchWebKit } from './webkit.js';

const LAUNCHERS = { chromium: launchChromium, firefox: launchFirefox, webkit: launchWebKit };

// Playwright drives only its own builds of Firefox and WebKit, so each engine has its own driver.
export const test = base.extend({
  language: ['en-GB', { option: true }],

  /** In this process, so that a test can replace a stand-in in `ctx`. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const app = await startDemo({ engine: await openTestEngine(), empty: true });
      await use({ ...createScene(app.ctx.config.publicUrl), ctx: app.ctx, http: app.server });
      await app.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A newly started browser, of the engine that the project is named after. */
  async tab({ baseURL, language, viewport }, use, info) {
    const engine = info.project.name;
    const driver = await LAUNCHERS[engine]({ language, ...viewport });
    try {
      const tab = createTab(driver, { baseURL, engine });
      await use(tab);
      if (info.status !== info.expectedStatus) await tab.shot('failed', info.outputDir);
      expect(await tab.faults(), 'page errors, and what the policy blocked').toEqual([]);
    } finally {
      await driver.close();
    }
  },
});

export { expect };
