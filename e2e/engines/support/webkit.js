import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { freePort } from '#testing/freePort.js';
import { findWebKitDriver, findXvfb } from '#testing/programs.js';

function start(program, args, options) {
  const child = spawn(program, args, { stdio: 'ignore', ...options });
  const exited = once(child, 'exit');
  return { child, stop: () => (child.kill(), exited) };
}

/** WebKitGTK has no headless mode, so it gets a display of its own. */
async function startDisplay() {
  const { child, stop } = start(findXvfb(), ['-displayfd', '1', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [number] = await once(child.stdout, 'data');
  return { name: `:${Number(number)}`, stop };
}

/** Safari's engine, as Debian builds it. It makes no requests of its own. */
export async function launchWebKit({ language, width, height }) {
  const [display, port] = [await startDisplay(), await freePort()];
  const home = await mkdtemp(join(tmpdir(), 'webkit-'));
  const service = start(findWebKitDriver(), [`--port=${port}`], {
    env: {
      PATH: process.env.PATH,
      HOME: home,
      DISPLAY: display.name,
      TZ: 'UTC',
      // The browser's language is the system's.
      LC_ALL: `${language.replace('-', '_')}.UTF-8`,
      NO_AT_BRIDGE: '1',
    },
  });
  async function stopPrograms() {
    await service.stop();
    await display.stop();
    await rm(home, { recursive: true, maxRetries: 5 });
  }

  const address = `http://127.0.0.1:${port}`;
  const driver = await waitForServer(address, 60_000)
    .then(() =>
      new Builder()
        .usingServer(address)
        .withCapabilities({ browserName: 'MiniBrowser', acceptInsecureCerts: true })
        .build(),
    )
    .catch((error) => stopPrograms().then(() => Promise.reject(error)));
  await driver.manage().window().setRect({ width, height });

  return {
    goto: (url) => driver.get(url),
    run: (script, ...args) => driver.executeScript(script, ...args),
    click: ({ x, y }) => driver.actions().move({ x, y, duration: 0 }).click().perform(),
    type: (text) => driver.actions().sendKeys(text).perform(),
    screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
    close: () => driver.quit().finally(stopPrograms),
  };
}
