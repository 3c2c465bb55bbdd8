import { expectRows } from './support/discover.js';
import {
  button,
  checkScreen,
  chooseInterest,
  expect,
  onboard,
  signIn,
  tab,
  test,
} from './support/index.js';

const openTab = (page, name) => tab(page, name).click();

test('acceptance check 1: a new user grants location, picks Soccer, and sees the groups within 25 km by distance', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  for (const [name, km] of [
    ['Edge United', 24.8],
    ['Beyond United', 25.2],
    ['Corner United', 1],
    ['Midway United', -12],
  ]) {
    await server.group(api, { name, ...spot.at(km) });
  }
  await page.goto('/sign-in');
  await signIn(page);
  await onboard(page);
  await chooseInterest(page, 'Soccer');

  await expectRows(page, /\w+ United/, ['Corner United', 'Midway United', 'Edge United']);
  await expect(button(page, /Midway United/).last()).toContainText('12 km');
  await expect(page.getByText('Beyond United')).toHaveCount(0);
  await checkScreen(page, 'discover-groups');
});

test('acceptance check 2: with a radius of 15 km, an event 800 km away does not appear', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Sam');
  const group = await server.group(api, spot.at(1));
  for (const [title, km] of [
    ['Home match', 3],
    ['County match', 20],
    ['Distant match', 800],
  ]) {
    await server.event(api, group, { title, ...spot.at(km) });
  }
  await page.goto('/discover');
  await button(page, 'Filters: within 25 km').click();
  await page.getByRole('slider', { name: 'Distance' }).fill('15');
  await button(page, 'Show results').click();
  await openTab(page, 'Events');

  await expect(button(page, 'Filters: within 15 km')).toBeVisible();
  await expectRows(page, /\w+ match/, ['Home match']);
});

test('the app leaves out what is beyond the radius, whatever the server sends', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  await server.group(api, { name: 'Near Club', ...spot.at(3) });
  await server.group(api, { name: 'Far Club', ...spot.at(60) });
  const wider = await api.get(`/groups?lat=${spot.lat}&lng=${spot.lng}&radiusKm=100`);
  expect(wider.items).toHaveLength(2);
  await page.route('**/groups?*', (route) => route.fulfill({ json: wider }));
  await page.goto('/discover');
  await expectRows(page, /\w+ Club/, ['Near Club']);
});

test('a search finds groups and their events, whatever the case and accents', async ({
  page,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  const north = await server.group(api, { name: 'Fútbol Norte Club', ...spot.at(2) });
  const chess = await server.group(api, { name: 'Knights Club', ...spot.at(1) });
  await server.event(api, north, { title: 'Northern match' });
  await server.event(api, chess, { title: 'Chess match' });
  await page.goto('/discover');
  const search = page.getByLabel('Search by group name');

  await search.fill(' FUTBOL ');
  await expectRows(page, /\w+ Club/, ['Norte Club']);
  await openTab(page, 'Events');
  await expectRows(page, /\w+ match/, ['Northern match']);

  await search.fill('100%');
  await expect(page.getByText('matches the group name “100%”')).toBeVisible();
  await button(page, 'Clear search').click();
  await expectRows(page, /\w+ match/, ['Chess match', 'Northern match']);
});

test('the filters narrow the list, and each empty list offers a way on', async ({
  person,
  account,
  server,
  spot,
}) => {
  const olga = await account('Olga');
  const curlers = await server.group(olga.api, {
    name: 'Curling Club',
    activityTypes: ['curling'],
    ...spot.at(30),
  });
  await server.group(olga.api, { name: 'Soccer Club', ...spot.at(40) });
  await server.event(olga.api, curlers, { title: 'Ice match', activityType: 'curling' });
  const { page } = await person('Sam');
  await page.goto('/discover');

  await expect(page.getByText('No groups nearby')).toBeVisible();
  await checkScreen(page, 'discover-empty');
  await button(page, 'Widen radius').click();
  await expectRows(page, /\w+ Club/, ['Curling Club', 'Soccer Club']);

  await button(page, 'Filters: within 50 km').click();
  await checkScreen(page, 'discover-filters');
  await page.getByLabel('Search activities').fill('curl');
  await page.getByRole('radio', { name: 'Curling' }).click();
  await button(page, 'Show results').click();
  await expectRows(page, /\w+ Club/, ['Curling Club']);

  await page.getByRole('switch', { name: 'Only Curling' }).click();
  await page.getByRole('switch', { name: 'Only Soccer' }).click();
  await openTab(page, 'Events');
  await expect(page.getByText('Nothing is listed for Soccer within 50 km.')).toBeVisible();
  await button(page, 'Explore other activity types').click();
  await expectRows(page, /\w+ match/, ['Ice match']);

  await button(page, 'Filters: within 50 km').click();
  await button(page, 'Reset').click();
  await button(page, 'Show results').click();
  await openTab(page, 'Groups');
  await button(page, 'Start a group').click();
  await expect(page).toHaveURL('/new-group');
});

test('For you puts shared interests first, and Popular the most RSVPs', async ({
  person,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  const club = (name, activityTypes, km) =>
    server.group(api, { name, activityTypes, ...spot.at(km) });
  const chess = await club('Chess Club', ['chess'], 1);
  await club('Yoga Club', ['yoga'], 2);
  await club(
    'The Extraordinarily Long-Named Tennis and Yoga Everyday Club',
    ['tennis', 'yoga', 'padel'],
    9,
  );
  const players = await server.people(2);
  for (const [title, going] of [
    ['Empty match', 0],
    ['Quiet match', 1],
    ['Busy match', 2],
  ]) {
    const event = await server.event(api, chess, { title, ...spot.at(going + 1) });
    for (const player of players.slice(0, going)) await player.put(`/events/${event.id}/rsvp`, {});
  }
  const { page } = await person('Sam', { interests: ['tennis', 'yoga'] });
  const cards = (name) => page.getByRole('region', { name }).getByRole('button');
  await page.goto('/discover');

  await expect(cards('For you')).toHaveText([/Everyday Club/, /Yoga Club/]);
  await checkScreen(page, 'discover-for-you');
  await openTab(page, 'Events');
  await expect(cards('Popular near you')).toHaveText([
    /Busy match.*2 RSVPs/,
    /Quiet match.*1 RSVP/,
  ]);
});

test('with location denied, Discover searches round home', async ({ person, server, spot }) => {
  const home = spot.at(150);
  const profile = { homeLat: home.lat, homeLng: home.lng, homeLabel: 'Homeville, Testshire' };
  const { page, context, api } = await person('Sam', profile);
  await server.group(api, { name: 'Home Club', ...home });
  await server.group(api, { name: 'Away Club', ...spot.at(1) });
  await page.goto('/discover');
  await expectRows(page, /\w+ Club/, ['Away Club']);

  await context.clearPermissions();
  await page.reload();
  await expect(button(page, 'Location: Homeville')).toBeVisible();
  await expectRows(page, /\w+ Club/, ['Home Club']);
});

test('a visitor without location is asked for a place, which is remembered', async ({
  page,
  context,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  await server.group(api, { name: 'Geysir Club', lat: 64.14, lng: -21.9 });
  await server.group(api, { name: 'Local Club', ...spot.at(1) });
  await context.clearPermissions();
  await page.goto('/discover');
  await expect(page.getByRole('heading', { name: 'Find your next game' })).toBeVisible();
  await checkScreen(page, 'discover-prompt');

  await page.getByLabel('Search for a town or city').fill('reykjavik');
  await button(page, /^Reykjavík, /).click();
  await expectRows(page, /\w+ Club/, ['Geysir Club']);
  await context.grantPermissions(['geolocation']);
  await page.reload();
  await expectRows(page, /\w+ Club/, ['Geysir Club']);

  await button(page, 'Location: Reykjavík').click();
  await checkScreen(page, 'discover-place');
  await button(page, 'Use my location').click();
  await expectRows(page, /\w+ Club/, ['Local Club']);

  // Having gone back to the device, it follows the device.
  await expect.poll(() => page.evaluate(() => localStorage.discover)).not.toContain('label');
  await context.setGeolocation({ latitude: 64.15, longitude: -21.9 });
  await page.reload();
  await expectRows(page, /\w+ Club/, ['Geysir Club']);
});

test('a list that fails to load offers Retry', async ({ page, account, server, spot }) => {
  await server.group((await account('Olga')).api, { name: 'Patient Club', ...spot.at(1) });
  await page.route('**/groups?*', (route) => route.fulfill({ status: 503, body: '' }));
  await page.goto('/discover');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectRows(page, /\w+ Club/, ['Patient Club']);
});

test('offline, the last list is there after a restart, though the device has moved', async ({
  person,
  server,
  spot,
}) => {
  const { page, context, api } = await person('Sam', {}, { serviceWorkers: 'allow' });
  await server.group(api, { name: 'Saved Club', ...spot.at(1) });
  await page.goto('/discover');
  await expectRows(page, /\w+ Club/, ['Saved Club']);
  await expect.poll(() => page.evaluate(() => localStorage['server-data'])).toContain('Saved Club');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await context.setGeolocation({ latitude: spot.at(3).lat, longitude: spot.lng });
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expectRows(page, /\w+ Club/, ['Saved Club']);
});
