import { addMinutes, DAY, HOUR } from '#core/time.js';
import { expectRows } from './support/discover.js';
import { button, checkScreen, expect, tab, test } from './support/index.js';

async function pickTown(page, name) {
  await page.getByLabel('Search for a town or city').fill(name);
  await button(page, new RegExp(`^${name}, England`)).click();
}

test('a new home takes the place of a town that was picked before', async ({ person }) => {
  const { page, context } = await person('Sam');
  await context.clearPermissions();
  await page.goto('/discover');
  await button(page, 'Location: Testville').click();
  await pickTown(page, 'Leeds');
  await expect(button(page, 'Location: Leeds')).toBeVisible();

  await page.goto('/profile');
  await button(page, /^Home/).click();
  await pickTown(page, 'Bristol');
  await button(page, 'Save').click();
  const stored = () => page.evaluate(() => localStorage['server-data']);
  await expect.poll(stored).toContain('"homeLabel":"Bristol');
  await page.goto('/discover');
  await expect(button(page, 'Location: Bristol')).toBeVisible();
});

test('after “Use my location”, Discover follows the device', async ({ person, server, spot }) => {
  const geolocation = { latitude: spot.lat + 0.004, longitude: spot.lng + 0.004 };
  const { page, context, api } = await person('Sam', {}, { geolocation });
  await server.group(api, { name: 'Here Club', ...spot.at(1) });
  await server.group(api, { name: 'There Club', ...spot.at(90) });
  await page.goto('/discover');
  await button(page, /^Location: /).click();
  await button(page, 'Use my location').click();
  await expect(button(page, 'Use my location')).toBeHidden();
  await expectRows(page, /\w+ Club/, ['Here Club']);

  await context.setGeolocation({ latitude: spot.at(90).lat, longitude: spot.lng });
  await page.reload();
  await expectRows(page, /\w+ Club/, ['There Club']);
});

test('offline after a restart, the last list is there with its radius and tab', async ({
  person,
  server,
  spot,
}) => {
  const { page, context, api } = await person('Sam', {}, { serviceWorkers: 'allow' });
  await server.event(api, await server.group(api, spot.at(40)), { title: 'Saved match' });
  await page.goto('/discover');
  await tab(page, 'Events').click();
  await button(page, 'Widen radius').click();
  await expect
    .poll(() => page.evaluate(() => localStorage['server-data']))
    .toContain('Saved match');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  await page.reload();
  await expect(button(page, 'Filters: within 50 km')).toBeVisible();
  await expectRows(page, /\w+ match/, ['Saved match']);
});

test('the list does not wait for Popular, and stays still when it comes', async ({
  person,
  server,
  spot,
}) => {
  const { page, api } = await person('Sam', { interests: ['chess'] });
  const event = await server.event(
    api,
    await server.group(api, { name: 'Prompt Club', ...spot.at(1) }),
  );
  await api.put(`/events/${event.id}/rsvp`, {});
  // A request that timed out would also release a list that was waiting for it.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  const popular = new Promise((resolve) => page.route('**/events/popular?*', resolve));
  await page.goto('/discover');
  await expectRows(page, /\w+ Club/, ['Prompt Club']);
  await checkScreen(page, 'discover-cards-to-come');
  const heading = page.getByRole('heading', { name: 'Nearest groups' });
  const before = await heading.boundingBox();

  await (await popular).continue();
  await expect(page.getByRole('region', { name: 'Popular near you' })).toBeVisible();
  expect((await heading.boundingBox()).y).toBeCloseTo(before.y, -1);
});

test('Today, Tomorrow, This weekend and Has spots go by my own clock', async ({
  person,
  server,
  spot,
}) => {
  // Tests start soon after 09:00 UTC, so in Tokyo the day ends in under six hours.
  const { page, api } = await person('Sam', {}, { timezoneId: 'Asia/Tokyo' });
  const weekday = new Date(await server.now()).getUTCDay();
  const toSaturday = (6 - weekday) % 7;
  const group = await server.group(api, spot.at(1));
  const now = await server.now();
  const post = (title, km, minutes, fields) =>
    server.event(api, group, {
      title,
      ...spot.at(km),
      startsAt: addMinutes(now, minutes),
      ...fields,
    });
  await post('Tonight match', 1, 2 * HOUR);
  const full = await post('Dawn match', 2, 11 * HOUR, { capacity: 1 });
  await post('Weekend match', 3, (weekday === 0 ? 0 : toSaturday) * DAY + 3 * HOUR);
  await post('Distant match', 4, 20 * DAY);
  await api.put(`/events/${full.id}/rsvp`, {});
  const toggle = (name) => page.getByRole('switch', { name }).click();
  await page.goto('/discover');
  await tab(page, 'Events').click();

  await toggle('Today');
  await expectRows(page, /(Tonight|Dawn|Distant) match/, ['Tonight match']);
  await toggle('This weekend');
  await expectRows(page, /(Weekend|Distant) match/, ['Weekend match']);
  await toggle('Tomorrow');
  await expectRows(page, /(Tonight|Dawn|Distant) match/, ['Dawn match']);
  await checkScreen(page, 'discover-tomorrow');
  await toggle('Tomorrow');
  await toggle('Has spots');
  await expectRows(page, /(Tonight|Dawn|Distant) match/, ['Tonight match', 'Distant match']);
});

test('“football” leads to Soccer, and “bike” to Cycling', async ({ person, server, spot }) => {
  const { page, api } = await person('Sam');
  await server.group(api, { name: 'Kick Club', ...spot.at(1) });
  await server.group(api, { name: 'Wheel Club', activityTypes: ['cycling'], ...spot.at(2) });
  await page.goto('/discover');
  await page.getByLabel('Search by group name').fill('football');
  await button(page, 'Show Soccer').click();
  await expectRows(page, /\w+ Club/, ['Kick Club']);

  await button(page, /^Filters/).click();
  await page.getByLabel('Search activities').fill('bike');
  await page.getByRole('radio', { name: 'Cycling' }).click();
  await button(page, 'Show results').click();
  await expectRows(page, /\w+ Club/, ['Wheel Club']);
});
