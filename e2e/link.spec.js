import { button, checkScreen, expect, signIn, status, test } from './support/index.js';

const SCRIPTS = '**/_expo/**/*.js';

test.use({ showsSummary: true });

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

async function newClub({ account, server, spot }, settings) {
  const { api } = await account('Olga');
  const group = await server.group(api, { ...spot.at(2), name: 'Sunday Five', ...settings });
  const event = await server.event(api, group, { title: 'Floodlit final', capacity: 14 });
  return { api, group, event };
}

/** Opens a link with the app's script held back. The function that it gives lets the app take over. */
async function openWithoutApp(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(SCRIPTS, (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  await page.waitForFunction(() => window.linkPage?.replies.length >= 2);
  return async ({ wait = true } = {}) => {
    release();
    if (wait) await expect(page.locator('#summary')).toHaveCount(0);
  };
}

test('each kind of link shows its summary before any script, and the app keeps it in place', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { api, group, event } = await newClub({ account, server, spot });
  const listing = await api.post(`/groups/${group.id}/listings`, {
    kind: 'tournament',
    title: 'Spring cup',
    startsAt: await server.inHours(48),
  });
  const { code } = await api.post(`/groups/${group.id}/invites`);
  const links = [
    [`/event/${event.id}`, 'Floodlit final', 'RSVP'],
    [`/listing/${listing.id}`, 'Spring cup', 'Register'],
    [`/invite/${code}`, 'Sunday Five', 'Accept invite'],
    [`/group/${group.id}`, 'Sunday Five'],
  ];
  for (const [path, title, action] of links) {
    const parts = [heading(page, title), ...(action ? [button(page, action)] : [])];
    const boxes = () => Promise.all(parts.map((part) => part.boundingBox()));
    const startApp = await openWithoutApp(page, path);
    await checkScreen(page, `summary-${path.split('/')[1]}`);
    const before = await boxes();
    await startApp();
    expect(await boxes(), path).toEqual(before);
    await checkScreen(page, `after-summary-${path.split('/')[1]}`);
  }
});

test('an event’s venue and group stay in place when the app takes over', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { event } = await newClub({ account, server, spot });
  const startApp = await openWithoutApp(page, `/event/${event.id}`);
  async function corner(text) {
    const { x, y } = await page.getByText(text, { exact: true }).first().boundingBox();
    return [x, y];
  }
  const corners = () => Promise.all(['Sample Park', 'Sunday Five'].map(corner));
  const before = await corners();
  await startApp();
  expect(await corners()).toEqual(before);
});

test('a tap on RSVP before the script has come is kept', async ({
  person,
  account,
  server,
  spot,
}) => {
  const { api, event } = await newClub({ account, server, spot });
  const { page } = await person('Sam');
  const startApp = await openWithoutApp(page, `/event/${event.id}`);
  await expect(page.getByText('Sample Park')).toBeVisible();
  await expect(page.getByText('14 spots left')).toBeVisible();
  await button(page, 'RSVP').click();
  await expect(button(page, 'One moment…')).toBeVisible();
  await startApp();
  await expect(status(page, 'Going')).toBeVisible();
  expect((await api.get(`/events/${event.id}`)).rsvpCount).toBe(1);

  await openWithoutApp(page, `/event/${event.id}`);
  await expect(button(page, 'RSVP'), 'for someone who is going').toBeHidden();
});

test('a press that begins on the summary as the app arrives is kept, through sign-in', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { event } = await newClub({ account, server, spot });
  const { email } = await account('Sam');
  const startApp = await openWithoutApp(page, `/event/${event.id}`);
  await button(page, 'RSVP').hover();
  await page.mouse.down();
  await startApp({ wait: false });
  await expect(page.locator('#root').getByText('Floodlit final')).toBeAttached();
  await page.mouse.up();
  await signIn(page, email);
  await expect(status(page, 'Going')).toBeVisible();
});

test('a member’s private event has no summary, and is drawn from data fetched beside the script', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Olga');
  const { event } = await newClub(
    { account: () => ({ api }), server, spot },
    { visibility: 'private' },
  );
  const startApp = await openWithoutApp(page, `/event/${event.id}`);
  await page.waitForFunction(() => window.linkPage.replies.length === 3);
  await expect(page.getByText('Floodlit final')).toHaveCount(0);
  await page.route('**/events/*', () => {});
  await startApp();
  await expect(button(page, 'RSVP')).toBeEnabled();
});

test('sharing an event gives its title, time and spots left with the link', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { event } = await newClub({ account, server, spot });
  await page.goto(`/event/${event.id}`);
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const [title, facts, url] = (await page.evaluate(() => navigator.clipboard.readText())).split(
    '\n',
  );
  expect([title, url]).toEqual(['Floodlit final', `${server.url}/event/${event.id}`]);
  expect(facts).toMatch(/^\w{3},? \d+ \w+ · \d\d:\d\d.* · 14 spots left$/);
});
