import { createHash } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { DAY, MINUTE_MS } from '#core/time.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { startDemoProcess } from '#testing/process.js';

const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const GRID = { columns: 72, rows: 13, step: 5, north: 35, west: -177 };
const takenCells = new Set();

/**
 * A place over 400 km from any other test's, so that they never see each other's groups. It follows
 * from the title, so a test meets the same time zone and currency alone as in a whole run.
 */
function spotFor(title) {
  const cells = GRID.columns * GRID.rows;
  let cell = createHash('sha256').update(title).digest().readUInt32BE() % cells;
  while (takenCells.has(cell)) cell = (cell + 1) % cells;
  takenCells.add(cell);
  const lat = GRID.north - Math.floor(cell / GRID.columns) * GRID.step;
  const lng = GRID.west + (cell % GRID.columns) * GRID.step;
  return { lat, lng, at: (kmNorth) => ({ lat: lat + kmNorth / KM_PER_DEGREE, lng }) };
}

/** Every test starts between 09:00 and 10:00 UTC on the server's clock, whichever ran before it. */
async function advanceToMorning(server) {
  const sinceNine = (Date.parse(await server.now()) / MINUTE_MS - 9 * 60) % DAY;
  if (sinceNine >= 60) await server.advance(DAY - sinceNine);
}

/** Notes in `faults` every uncaught error, crashed screen and request to another host. */
function watchForFaults(context, faults) {
  context.on('weberror', (fault) => faults.push(fault.error().stack));
  context.on('console', (message) => {
    if (/^A screen crashed|Content Security Policy/.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') faults.push(request.url());
  });
}

/** Runs in the page. Otherwise a test would take a share link's summary for the app's screen. */
function dropSummary() {
  const observer = new MutationObserver(() => document.getElementById('summary')?.remove());
  observer.observe(document, { childList: true, subtree: true });
  addEventListener('DOMContentLoaded', () => observer.disconnect());
}

export const test = base.extend({
  /** Whether a share link's page keeps the summary that it shows before the app. */
  showsSummary: [false, { option: true }],

  /** What every browser of a test is given. */
  prepareContext: ({ faults, showsSummary }, use) =>
    use(async (context) => {
      watchForFaults(context, faults);
      if (!showsSummary) await context.addInitScript(dropSummary);
    }),

  /** A demo server for each worker, with the shortcuts of `createScene`. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, use) => {
      const database = process.env.TEST_DATABASE_URL && (await createPostgresDatabase());
      const server = await startDemoProcess(
        ...(database ? ['--database', database.url] : ['--memory']),
      );
      // The first search for a town indexes them all, which on a busy machine outlasts a request.
      await server.visitor.get('/places?q=london');
      await use({
        ...server,
        api: server.visitor,
        inHours: (hours) => server.inMinutes(hours * 60),
      });
      await server.stop();
      if (database) await database.drop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  morning: [({ server }, use) => advanceToMorning(server).then(use), { auto: true }],
  baseURL: ({ server }, use) => use(server.url),
  spot: ({ server: _server }, use, { title }) => use(spotFor(title)),
  geolocation: ({ spot }, use) => use({ latitude: spot.lat, longitude: spot.lng }),
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],

  async faults({ server: _server }, use) {
    const faults = [];
    await use(faults);
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },

  async context({ context, prepareContext }, use) {
    await prepareContext(context);
    await use(context);
  },

  /** Makes an onboarded person who lives at the test's spot, and is driven through the API. */
  account: ({ server, spot }, use) =>
    use(async (name, profile) => {
      const home = { homeLat: spot.lat, homeLng: spot.lng, homeLabel: 'Testville' };
      const api = await server.person(name, { ...home, ...profile });
      return { api, id: api.id, email: api.email, token: api.token, user: await api.get('/me') };
    }),

  /** Makes an account, and a browser of their own in which they are signed in. */
  async person({ account, browser, server, prepareContext }, use) {
    const contexts = [];
    await use(async (name, profile, contextOptions) => {
      const someone = await account(name, profile);
      const localStorage = [{ name: 'session-token', value: someone.token }];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      await prepareContext(context);
      return { ...someone, context, page: await context.newPage() };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
