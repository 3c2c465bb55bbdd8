import { cancelRsvp, rsvp } from '#testing/events.js';
import { button, checkScreen, expect, signIn, test as base } from './support/index.js';

const bannerOf = (page) => page.getByRole('log', { name: 'New notification' });
const unreadOf = async ({ api }) => (await api.get('/me/notifications')).unreadCount;

const test = base.extend({
  sam: async ({ person }, use) => use(await person('Sam')),

  /** A full game, for which Sam is first in line. `promote()` frees its spot. */
  async game({ server, account, spot, sam }, use) {
    const olga = await account('Olga');
    const group = await server.group(olga.api, { name: 'Sunday Five', ...spot.at(1) });
    const event = await server.event(olga.api, group, { capacity: 1 });
    for (const { api } of [olga, sam]) await rsvp(api, event);
    await use({ olga, group, event, promote: () => cancelRsvp(olga.api, event) });
  },
});

/** Opens the app, and waits until it has registered for notifications. */
async function openApp({ page, api }, path = '/activities') {
  await page.goto(path);
  await expect.poll(async () => (await api.get('/me/notification-prefs')).pushToken).toBeTruthy();
}

/** Chromium shows no notifications without a screen, so this stands in for the system's tray. */
const giveTray = ({ context }, permission) =>
  context.addInitScript((initial) => {
    window.tray = [];
    window.Notification = class {
      static permission = initial;
      static timesAsked = 0;
      static async requestPermission() {
        this.timesAsked++;
        this.permission = 'granted';
      }
      constructor(title) {
        window.tray.push(Object.assign(this, { title, close() {} }));
      }
    };
  }, permission);

const trayOf = (page) => page.evaluate(() => window.tray.map(({ title }) => title));

test('acceptance check 10: a notification tapped after being signed out opens its event after sign-in', async ({
  sam,
  game,
}) => {
  const { page } = sam;
  const { event, promote } = game;
  await giveTray(sam, 'granted');
  await openApp(sam);
  await promote();
  await expect.poll(() => trayOf(page)).toEqual(['You’re in: Five-a-side']);

  await sam.api.post('/auth/sign-out');
  await expect(page).toHaveURL('/sign-in');
  await page.evaluate(() => window.tray[0].onclick());
  await expect.poll(() => page.evaluate(() => localStorage['pending-link'])).toContain(event.id);
  // A cold start in the middle loses nothing either.
  await page.reload();
  await signIn(page, sam.email);
  await expect(page).toHaveURL(`/event/${event.id}`);
  await expect(page.getByRole('heading', { name: 'Five-a-side' })).toBeVisible();
});

test('a promotion shows a banner and a badge, updates the list, and is read only when tapped', async ({
  sam,
  game,
}) => {
  const { page } = sam;
  const { event, promote } = game;
  await openApp(sam);
  await expect(page.getByText('1st on the waitlist')).toBeVisible();

  await promote();
  await expect(bannerOf(page)).toContainText('You’re in: Five-a-side');
  await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  expect(await unreadOf(sam)).toBe(1);
  await bannerOf(page)
    .getByRole('button', { name: /You’re in/ })
    .click();
  await expect(page).toHaveURL(`/event/${event.id}`);
  await expect.poll(() => unreadOf(sam)).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Five-a-side.*Going/ })).toBeVisible();
});

test('what was missed while the app was closed is shown once, and opening its item reads it', async ({
  server,
  sam,
  game,
}) => {
  const { page } = sam;
  const { event, promote } = game;
  await giveTray(sam, 'granted');
  await promote();
  await openApp(sam);
  await expect.poll(() => trayOf(page)).toEqual(['You’re in: Five-a-side']);

  await page.reload();
  await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
  await server.advance(2 * 24 * 60);
  await expect.poll(() => trayOf(page)).toEqual(['Coming up: Five-a-side']);

  await page.goto(`/event/${event.id}`);
  await expect.poll(() => unreadOf(sam)).toBe(0);
});

test('opening the inbox reads what is in it, but not what arrives while it is left open', async ({
  server,
  sam,
  game,
}) => {
  const { page } = sam;
  const { olga, group, event, promote } = game;
  await sam.api.put(`/groups/${group.id}/membership`);
  await server.event(olga.api, group, { title: 'Midweek floodlit seven-a-side for every level' });
  await olga.api.post(`/groups/${group.id}/posts`, { body: 'Bring a light and a dark shirt.' });
  await server.advance(0);
  await openApp(sam);
  await expect(bannerOf(page)).toContainText('2 new notifications');
  const banner = await bannerOf(page).boundingBox();
  const above = await page.getByRole('tab', { name: 'Past' }).boundingBox();
  const below = await button(page, 'Create').boundingBox();
  expect(banner.y, 'it leaves the header and its tabs free').toBeGreaterThan(
    above.y + above.height,
  );
  expect(banner.y + banner.height, 'and the tab bar').toBeLessThan(below.y);
  await checkScreen(page, 'banner');

  await button(page, 'Inbox, 2 unread').click();
  await expect.poll(() => unreadOf(sam)).toBe(0);
  await promote();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(3);
  await checkScreen(page, 'inbox');
  expect(await unreadOf(sam)).toBe(1);

  await page.getByRole('button', { name: /You’re in/ }).click();
  await expect(page).toHaveURL(`/event/${event.id}`);
  await expect.poll(() => unreadOf(sam)).toBe(0);

  await cancelRsvp(sam.api, event);
  await button(page, 'Back').click();
  await expect(page.getByText(/You are no longer on it/)).toBeVisible();
  await expect(page.getByRole('button', { name: /You’re in/ })).toBeHidden();
  await checkScreen(page, 'inbox-outdated');
});

test('permission is asked at the first RSVP, and not before', async ({
  server,
  account,
  spot,
  person,
}) => {
  const [olga, sam] = [await account('Olga'), await person('Sam')];
  const event = await server.event(olga.api, await server.group(olga.api, spot.at(1)));
  const timesAsked = () => sam.page.evaluate(() => Notification.timesAsked);
  await giveTray(sam, 'default');
  await openApp(sam, `/event/${event.id}`);
  expect(await timesAsked()).toBe(0);
  await button(sam.page, 'RSVP').click();
  await expect.poll(timesAsked).toBe(1);
});

test('a toggle saves at once, and one that cannot be saved goes back and says so', async ({
  sam,
}) => {
  const { page } = sam;
  const toggle = (name) => page.getByRole('switch', { name });
  await giveTray(sam, 'default');
  await openApp(sam, '/inbox');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await toggle('Chat messages').click();
  await expect.poll(async () => (await sam.api.get('/me/notification-prefs')).chat).toBe(false);
  await checkScreen(page, 'notification-settings');
  await page.getByRole('button', { name: 'Allow' }).click();
  await expect(page.getByRole('button', { name: 'Allow' })).toBeHidden();

  await page.reload();
  await expect(toggle('Chat messages')).not.toBeChecked();
  await page.route('**/me/notification-prefs', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 502 }) : route.continue(),
  );
  await toggle('Board posts').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(toggle('Board posts')).toBeChecked();
});
