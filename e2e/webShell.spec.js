import { button, expect, field, test } from './support/index.js';

const SECOND_FILE = '**/_expo/**/libraries-*.js';

async function newEvent({ account, server, spot }) {
  const { api } = await account('Olga');
  return server.event(api, await server.group(api, spot.at(2)), { title: 'Floodlit final' });
}

test('an event shows without the second file, and gets its map when that can be fetched', async ({
  page,
  account,
  server,
  spot,
}) => {
  const event = await newEvent({ account, server, spot });
  await page.route(SECOND_FILE, (route) => route.abort());
  await page.goto(`/event/${event.id}`);
  await expect(button(page, 'RSVP')).toBeEnabled();
  await expect(button(page, 'Zoom in')).toHaveCount(0);

  await page.unroute(SECOND_FILE);
  await expect(button(page, 'Zoom in')).toBeVisible();
});

test('an event reloads offline with its map and its fonts', async ({
  person,
  account,
  server,
  spot,
}) => {
  const event = await newEvent({ account, server, spot });
  const { page, context } = await person('Sam', {}, { serviceWorkers: 'allow' });
  await page.goto(`/event/${event.id}`);
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller?.state === 'activated' &&
      localStorage.getItem('server-data')?.includes('Floodlit final'),
  );

  await context.setOffline(true);
  await page.reload();
  await expect(button(page, 'Zoom in')).toBeVisible();
  const faces = await page.evaluate(async () =>
    (await document.fonts.load('16px Montserrat-Bold', 'Zoë Жанна')).map(({ status }) => status),
  );
  expect(faces).toEqual(['loaded', 'loaded']);
});

test('a form with typed text asks before the page is closed', async ({ person }) => {
  const { page } = await person('Sam');
  await page.goto('/new-group');
  await field(page, 'Group name').click();
  await page.keyboard.type('Half a thought');

  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const question = await asking;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await expect(field(page, 'Group name')).toHaveValue('Half a thought');
});
