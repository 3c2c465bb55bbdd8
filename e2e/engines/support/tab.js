import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { expect } from '@playwright/test';
import { locate, watchForFaults } from './inPage.js';

const QUERIES = await readFile(
  createRequire(import.meta.url).resolve(
    '@testing-library/dom/dist/@testing-library/dom.umd.min.js',
  ),
  'utf8',
);

/** What a person does in a browser, the same over either `driver`. All input is pointer and keys. */
export function createTab(driver, { baseURL, engine }) {
  const faults = [];
  const collectFaults = async () => faults.push(...(await driver.run(() => window.faults ?? [])));

  /** Waits until the element can be reached and has stopped moving. Without a role, finds text. */
  async function see(role, name, { inFrame = false } = {}) {
    const query = { role, inFrame, name: name instanceof RegExp ? { pattern: name.source } : name };
    let place = null;
    async function isAtRest() {
      const before = place;
      place = await driver.run(locate, query);
      return place !== null && isDeepStrictEqual(place, before);
    }
    await expect
      .poll(isAtRest, { message: `${role ?? 'text'} ${name}`, intervals: [100] })
      .toBe(true);
    return place;
  }

  const tap = async (...query) => driver.click(await see(...query));

  return {
    run: driver.run,
    click: driver.click,
    type: driver.type,
    see,
    tap,
    press: (name, options) => tap('button', name, options),
    async fill(name, text, options) {
      await tap('textbox', name, options);
      await driver.type(text);
    },
    async open(path) {
      await collectFaults();
      await driver.goto(baseURL + path);
      await driver.run(QUERIES);
      await driver.run(watchForFaults);
    },
    async signInAs({ token }) {
      await this.open('/icons/180.png');
      await driver.run((value) => localStorage.setItem('session-token', value), token);
    },
    back: () => driver.run(() => history.back()),
    expectPath: (path) => expect.poll(() => driver.run(() => location.pathname)).toBe(path),
    /** With SHOTS set to a folder, saves a picture there. */
    async shot(name, folder = process.env.SHOTS) {
      if (!folder) return;
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${engine}-${name}.png`), await driver.screenshot());
    },
    faults: () => collectFaults().then(() => faults),
  };
}
