import { rsvp } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { buy, openShop } from '#testing/market.js';
import { footerOf, LONG_NAME, nextGameOf, rowOf, tabOf, test } from './support/following.js';
import { button, checkScreen, expect } from './support/index.js';

test('a new event and a new listing appear live in Following, marked new until the next visit', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const { owner, group, post } = await clubWith(sam);
  await post({ title: 'Old game', startsAt: await server.inHours(24 * 6) });
  await sam.api.post('/me/feed/seen');
  await page.goto('/');
  await expect(page).toHaveURL('/following');
  await expect(rowOf(page, 'Old game')).not.toContainText('New');

  await post({ title: 'Fresh game' });
  await expect(rowOf(page, 'Fresh game')).toContainText('New');
  await postListing(server, owner, group);
  await expect(rowOf(page, 'Spring Cup')).toContainText('New');
  await expect.poll(async () => (await sam.api.get('/me/feed?isNew=true')).items).toEqual([]);

  await rowOf(page, 'Fresh game').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await tabOf(page, 'New').click();
  await expect(rowOf(page, 'Old game')).toBeHidden();
  await expect(rowOf(page, 'Fresh game')).toContainText('New');
  await expect(tabOf(page, 'New')).toContainText('2');

  await footerOf(page, 'Discover').click();
  await footerOf(page, 'Following').click();
  await expect(page.getByText('You’re up to date')).toBeVisible();
});

test('Following filters by group and kind, takes an RSVP from the row, and leads to a series’ other dates', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const five = await clubWith(sam);
  const runners = await clubWith(sam, {
    name: LONG_NAME,
    activityTypes: ['running'],
  });
  const yoga = await clubWith(sam, {
    name: 'Park Yoga',
    activityTypes: ['yoga'],
  });
  await sam.api.patch(`/groups/${yoga.group.id}/membership`, { muted: true });
  const game = await five.post({ capacity: 10, startsAt: await server.inHours(26) });
  await postListing(server, five.owner, five.group, { startsAt: await server.inHours(24 * 20) });
  await sam.api.post('/me/feed/seen');
  await runners.post({ title: 'Hill repeats', activityType: 'running', repeatWeeks: 6 });
  await page.goto('/following');

  await expect(rowOf(page, 'Five-a-side')).toContainText('0/10');
  await rsvp(five.owner, game);
  await expect(rowOf(page, 'Five-a-side')).toContainText('1/10');
  await checkScreen(page, 'following');
  await page.getByRole('button', { name: 'RSVP: Five-a-side' }).click();
  await expect(nextGameOf(page)).toContainText('Going');

  await tabOf(page, 'Listings').click();
  await expect(rowOf(page, 'Spring Cup')).toBeVisible();
  await expect(rowOf(page, 'Five-a-side')).toBeHidden();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await expect(page.getByText('No open listings')).toBeVisible();
  await tabOf(page, 'All').click();
  await expect(rowOf(page, 'Hill repeats')).toHaveCount(2);
  await checkScreen(page, 'following-group');
  await page.getByRole('button', { name: '4 more dates of Hill repeats' }).click();
  await expect(page).toHaveURL(/seriesId=/);
});

test('with no groups Following suggests matched ones, and follows joining and leaving', async ({
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const { group, post } = await clubWith();
  await post();
  await page.goto('/following');
  await expect(page.getByRole('button', { name: /Sunday Five/ })).toBeVisible();
  await checkScreen(page, 'following-empty');

  await sam.api.put(`/groups/${group.id}/membership`);
  await expect(rowOf(page, 'Five-a-side')).toBeVisible();
  await sam.api.delete(`/groups/${group.id}/membership`);
  await expect(page.getByText('Follow your first group')).toBeVisible();
});

test('acceptance check 11: offline, My activities shows cached items under the banner, with RSVP buttons disabled', async ({
  sam,
  clubWith,
}) => {
  const { page, context } = sam;
  const { post } = await clubWith(sam);
  await rsvp(sam.api, await post());
  await post({ title: 'Open game' });
  await page.goto('/following');
  await expect(page.getByRole('button', { name: 'RSVP: Open game' })).toBeEnabled();
  await expect.poll(() => page.evaluate(() => localStorage['server-data'])).toMatch(/missedOut/);
  await expect.poll(() => page.evaluate(() => localStorage['server-data'])).toMatch(/Open game/);

  async function expectReadOnly() {
    await expect(page.getByRole('status').getByText('Offline', { exact: true })).toBeVisible();
    await expect(rowOf(page, 'Five-a-side')).toContainText('Going');
    await expect(page.getByRole('button', { name: 'Can’t go: Five-a-side' })).toBeDisabled();
  }

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'RSVP: Open game' })).toBeDisabled();
  await footerOf(page, 'Activities').click();
  await expectReadOnly();
  await checkScreen(page, 'activities-offline');

  // A cold start. A phone has the app's own files with it, so only those are let through.
  await context.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await context.routeWebSocket('**/ws', (socket) => socket.close());
  await context.setOffline(false);
  await page.reload();
  await expectReadOnly();

  await context.unrouteAll();
  await page.getByRole('button', { name: 'Can’t go: Five-a-side' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('My activities holds all four kinds, and says in Past who did not get in', async ({
  server,
  spot,
  person,
}) => {
  const sam = await person('Sam');
  const { page } = sam;
  const shop = await openShop(server, { name: LONG_NAME, ...spot.at(1) });
  const full = await shop.event({
    title: 'Full game',
    priceCents: 0,
    capacity: 1,
    startsAt: await server.inHours(1),
  });
  for (const player of [shop.owner, sam.api]) await rsvp(player, full);
  await server.advance(61);
  await buy(sam.api, 'event', await shop.event());
  await buy(sam.api, 'experience', await shop.slot());
  await buy(sam.api, 'listing', await shop.listing());
  await buy(sam.api, 'membership', await shop.plan());
  await sam.api.post('/me/notifications/read');
  await page.goto('/activities');

  await expect(tabOf(page, 'Upcoming')).toContainText('4');
  await expect(rowOf(page, 'Five-a-side')).toContainText('Going');
  await expect(rowOf(page, 'Finishing clinic')).toContainText('Booked');
  await expect(rowOf(page, 'Spring Cup')).toContainText('Registered');
  await checkScreen(page, 'activities');
  await page.getByRole('button', { name: 'Request a refund: Spring Cup' }).click();
  await page.getByRole('button', { name: 'Send the request' }).click();
  await expect(rowOf(page, 'Spring Cup')).toContainText('Refund requested');
  await tabOf(page, 'Past').click();
  await expect(rowOf(page, 'Full game')).toContainText('Didn’t get in');
  await checkScreen(page, 'activities-past');
});

test('my calendar’s address can be copied and reset', async ({ person }) => {
  const { page, api } = await person('Sam');
  await page.goto('/activities');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const { url } = await api.get('/me/calendar');
  await expect(page.getByText(url)).toBeVisible();
  await checkScreen(page, 'calendar');
  await page.getByRole('button', { name: 'Copy address' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await page.getByRole('button', { name: 'Reset the address' }).click();
  await button(page, 'Reset').click();
  await expect(page.getByText(url)).toBeHidden();
  await expect(page.getByText((await api.get('/me/calendar')).url)).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
