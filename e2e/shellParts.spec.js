import { BUSY } from './support/interceptData.js';
import { button, checkScreen, expect, field, status, test } from './support/index.js';

const covers = (a, b) => a.y < b.y + b.height && b.y < a.y + a.height;

test('an error toast goes when the next try succeeds', async ({
  person,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  const event = await server.event(api, await server.group(api, spot.at(2)));
  const { page } = await person('Sam');
  await page.goto(`/event/${event.id}`);
  await page.route('**/rsvp', (route) => route.fulfill(BUSY), { times: 1 });
  await button(page, 'RSVP').click();
  const error = page.getByText(BUSY.json.message);
  await expect(error).toBeVisible();

  await button(page, 'RSVP').click();
  await expect(status(page, 'Going')).toBeVisible();
  expect(await error.count()).toBe(0);
});

test('a notification’s banner covers neither the tabs nor the footer', async ({
  person,
  account,
  server,
  spot,
}) => {
  const { api } = await account('Olga');
  const event = await server.event(api, await server.group(api, spot.at(2)), { capacity: 1 });
  const sam = await person('Sam', {}, { viewport: { width: 320, height: 640 } });
  await api.put(`/events/${event.id}/rsvp`);
  await sam.api.put(`/events/${event.id}/rsvp`);
  const { page } = sam;
  const connected = page.waitForEvent('websocket').then((ws) => ws.waitForEvent('framereceived'));
  await page.goto('/activities');
  await connected;
  await api.delete(`/events/${event.id}/rsvp`);

  const banner = await page.getByRole('log').boundingBox();
  for (const part of [page.getByRole('tablist'), page.getByRole('navigation')]) {
    expect(covers(banner, await part.boundingBox())).toBe(false);
  }
  await checkScreen(page, 'banner-above-footer');
});

test('a form says at its second step that the time cannot be', async ({ person, server }) => {
  const { page, api } = await person('Olga');
  // It is about 18:00 in Tokyo, so 17:00 has passed there, but not on the device's clock.
  const group = await server.group(api, { lat: 35.68, lng: 139.69 });
  const today = (await server.now()).slice(0, 10);
  await page.goto(`/group/${group.id}/new-event`);
  await field(page, 'Title').fill('Thursday five-a-side');
  await button(page, 'Next').click();
  await page.getByLabel('Starts: date').fill(today);
  await page.getByLabel('Starts: time').fill('17:00');
  await page.getByLabel('Ends: time').fill('07:00');
  await button(page, 'Next').click();
  await expect(page.getByText('Choose a time that is still to come.')).toBeVisible();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await expect(field(page, 'Venue')).toHaveCount(0);
});

/** Runs in the page. Sizes are reported in a timer, and these wait in `heldReports` once it is set. */
function holdSizeReports() {
  const { ResizeObserver: Observer, setTimeout: later } = window;
  window.ResizeObserver = function (report) {
    return new Observer((entries) => {
      if (window.heldReports) window.setTimeout = (measure) => window.heldReports.push(measure);
      report(entries);
      window.setTimeout = later;
    });
  };
}

test('a list that shrinks before its rows’ sizes are reported throws nothing', async ({
  person,
  account,
}) => {
  const { page, api } = await person('Sam');
  for (const name of ['Ana', 'Ben']) await api.put(`/me/blocks/${(await account(name)).id}`);
  await page.addInitScript(holdSizeReports);
  await page.goto('/settings/blocked');
  const rows = page.getByRole('button', { name: /^Unblock/ });
  await expect(rows).toHaveCount(2);
  await page.evaluate(() => (window.heldReports = []));
  await page.setViewportSize({ width: 360, height: 844 });
  await page.waitForFunction(() => window.heldReports.length > 2);
  await rows.first().click();
  await expect(rows).toHaveCount(1);
  await page.evaluate(() => window.heldReports.forEach((report) => report()));
});
