import { button, checkScreen, expect, onboard, signIn, test } from './support/index.js';

const fullGame = (page) =>
  page.getByRole('region', { name: 'Popular near you' }).getByRole('button').first();

const myState = (page, text) => page.getByRole('status').getByText(text, { exact: true });

test('a visitor in an empty place plants samples, and every tab fills', async ({ page }) => {
  await page.goto('/discover');
  await page.getByRole('button', { name: 'Plant samples here' }).click();
  await expect(fullGame(page)).toContainText('Floodlit seven-a-side');
  await checkScreen(page, 'samples-groups');

  for (const [tab, name] of [
    ['Events', /Floodlit seven-a-side/],
    ['Listings', /Five-a-Side Cup/],
    ['Experiences', /Private tennis lesson/],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('button').filter({ hasText: name }).last()).toContainText(' km');
    await checkScreen(page, `samples-${tab.toLowerCase()}`);
  }
});

test('one person alone joins a sample waitlist, and is promoted when someone drops out', async ({
  person,
  server,
  spot,
}) => {
  await server.api.post('/demo/samples', spot.at(0));
  const { page, api } = await person('Sam');
  await page.goto('/discover');
  await page.getByRole('tab', { name: 'Events' }).click();
  await fullGame(page).click();
  await button(page, 'RSVP · join the waitlist').click();
  await expect(myState(page, '1st on the waitlist')).toBeVisible();
  await checkScreen(page, 'samples-waiting');

  await page.getByRole('button', { name: 'Someone drops out' }).click();
  await expect(myState(page, 'Going')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Someone drops out' })).toHaveCount(0);
  expect((await api.all('/me/notifications')).map(({ kind }) => kind)).toEqual(['promoted']);
});

test('a visitor who presses "Someone drops out" first is signed in, queued and promoted', async ({
  page,
  server,
  spot,
}) => {
  await server.api.post('/demo/samples', spot.at(0));
  await page.goto('/discover');
  await fullGame(page).click();
  await page.getByRole('button', { name: 'Someone drops out' }).click();
  await signIn(page);
  await onboard(page);
  await expect(myState(page, 'Going')).toBeVisible();
});

test('one person alone asks on the sample series, has its spots given out, and reads why', async ({
  person,
  server,
  spot,
}) => {
  await server.api.post('/demo/samples', spot.at(0));
  const { page } = await person('Sam');
  await page.goto('/discover');
  await page.getByRole('tab', { name: 'Events' }).click();
  await page
    .getByRole('button', { name: /Four-a-side in the cage/ })
    .first()
    .click();
  await expect(page.getByText('12 have asked for 8 spots')).toBeVisible();
  await checkScreen(page, 'samples-turns');

  await button(page, 'Give out the spots').click();
  await expect(myState(page, 'Going')).toBeVisible();
  await expect(page.getByText('Your turn was 7th of 13')).toBeVisible();
  await expect(button(page, 'Give out the spots')).toHaveCount(0);
  await checkScreen(page, 'samples-turn-result');
});
