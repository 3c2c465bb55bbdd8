import sharp from 'sharp';
import { PRODUCT_NAME } from '#core/product.js';
import { button, expect, field, test } from './support/index.js';

const LATER_FILES = /_expo\/.*\/(laterScreens|libraries)-/;

async function newEvent({ account, server, spot }) {
  const { api } = await account('Olga');
  return server.event(api, await server.group(api, spot.at(2)), {
    title: 'Floodlit final',
    ...spot.at(3),
  });
}

test('an event shows from the first file alone, and the rest works when it can be fetched', async ({
  page,
  account,
  server,
  spot,
}) => {
  const event = await newEvent({ account, server, spot });
  await page.route(LATER_FILES, (route) => route.abort());
  await page.goto(`/event/${event.id}`);
  await expect(button(page, 'RSVP')).toBeEnabled();
  await expect(button(page, 'Zoom in')).toHaveCount(0);

  await button(page, 'RSVP').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  await page.unroute(LATER_FILES);
  await expect(button(page, 'Continue with email')).toBeVisible();
  await page.goBack();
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

test('the service worker waits until the app has its files', async ({ person }) => {
  const { page } = await person('Sam', {}, { serviceWorkers: 'allow' });
  const hasWorker = () =>
    page.evaluate(async () => !!(await navigator.serviceWorker.getRegistration()));
  await page.route(/libraries-/, (route) => route.abort());
  await page.goto('/profile');
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await hasWorker()).toBe(false);
  await page.unroute(/libraries-/);
  await expect.poll(hasWorker).toBe(true);
});

test('the web app can be installed, and opens on a member’s first screen', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  await server.group(api, spot.at(2));
  await page.goto('/profile');
  const address = await page.locator('link[rel=manifest]').getAttribute('href');
  const manifest = await (await page.request.get(address)).json();
  expect(manifest).toMatchObject({ name: PRODUCT_NAME, display: 'standalone' });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  for (const { src, sizes } of manifest.icons) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
  await page.goto(manifest.start_url);
  await expect(page).toHaveURL('/following');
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
