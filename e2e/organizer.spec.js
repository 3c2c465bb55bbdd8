import { readFile } from 'node:fs/promises';
import { button, checkScreen, expect, field, tab, test } from './support/index.js';

test('an organizer posts a weekly series, moves its later dates and cancels one', async ({
  server,
  person,
  spot,
}) => {
  const [olga, ana] = [await person('Olga'), await person('Ana')];
  const group = await server.group(olga.api, { ...spot.at(2), currency: 'GBP' });
  const { page } = olga;
  await page.goto(`/group/${group.id}/new-event`);
  await button(page, 'Next').click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await field(page, 'Title').fill('Thursday five-a-side');
  await checkScreen(page, 'new-event-what');
  await button(page, 'Next').click();

  await page.getByLabel('Starts: time').fill('18:30');
  await expect(page.getByLabel('Ends: time')).toHaveValue('20:00');
  await page.getByRole('switch', { name: /Repeat weekly/ }).click();
  await checkScreen(page, 'new-event-when');
  await button(page, 'Next').click();

  await field(page, 'Venue').fill('Riverside Park');
  await field(page, /paste coordinates/).fill(`${spot.lat},25; ${spot.lng}`);
  await checkScreen(page, 'new-event-where');
  await button(page, 'Next').click();

  await field(page, 'Spots').fill('fourteen');
  await page.getByRole('radio', { name: 'Pay at the venue' }).click();
  await field(page, /Price for each spot/).fill('4,5');
  await expect(page.getByText(/That is .*4\.50/)).toBeVisible();
  await button(page, 'Post event').click();
  await expect(page.getByText(/^Enter a whole number from 1 to 100000\./)).toBeVisible();
  await field(page, 'Spots').fill(' 14 ');
  await button(page, 'More settings').click();
  await checkScreen(page, 'new-event-spots');
  await button(page, 'Post event').click();
  await expect(page.getByText('0 of 14 spots taken')).toBeVisible();
  await checkScreen(page, 'event-organizer');

  const dates = await olga.api.all(`/groups/${group.id}/events`);
  expect(dates).toHaveLength(12);
  expect(dates[0]).toMatchObject({ capacity: 14, lat: spot.lat + 0.25, lng: spot.lng });
  await ana.api.put(`/groups/${group.id}/membership`);
  await olga.api.post(`/events/${dates[1].id}/rsvps`, { userId: ana.id });
  await ana.page.goto(`/event/${dates[1].id}`);

  await button(page, 'All dates of this weekly series').click();
  await checkScreen(page, 'event-dates');
  await button(page, /^18:30 · Thursday five-a-side/)
    .nth(1)
    .click();
  await button(page, 'Edit event').click();
  await page.getByLabel('Starts: time').fill('19:15');
  await field(page, 'Note (optional)').fill('The pitch is booked earlier');
  await page.getByRole('radio', { name: 'This and later' }).click();
  await checkScreen(page, 'edit-event');
  await button(page, 'Save and tell everyone').click();
  await expect(ana.page.getByText(/^19:15 – 20:45/)).toBeVisible();
  await expect(
    ana.page.getByText(/^From the organizer: The pitch is booked earlier/),
  ).toBeVisible();
  const moved = await olga.api.all(`/groups/${group.id}/events`);
  const shifts = moved.map(
    ({ startsAt }, index) => (Date.parse(startsAt) - Date.parse(dates[index].startsAt)) / 60_000,
  );
  expect(shifts).toEqual([0, ...Array(11).fill(45)]);

  await button(page, 'Call off').click();
  await field(page, 'Reason (optional)').fill('Waterlogged');
  await checkScreen(page, 'call-off');
  await button(page, 'Call off and tell everyone').click();
  await expect(ana.page.getByRole('status').filter({ hasText: /^Called off$/ })).toBeVisible();
  await expect(ana.page.getByText(/^From the organizer: Waterlogged/)).toBeVisible();
  await checkScreen(ana.page, 'event-cancelled');
});

test('an organizer runs the roster, and is told beforehand who a new capacity lets in', async ({
  server,
  account,
  person,
  spot,
}) => {
  const olga = await person('Olga');
  const group = await server.group(olga.api, spot.at(2));
  const event = await server.event(olga.api, group, {
    capacity: 2,
    rsvpOpensAt: await server.inMinutes(-5),
  });
  for (const name of ['Ana', 'Bartholomew Featherstonehaugh-Cholmondeley', 'Cat', 'Zoë']) {
    await (await account(name)).api.put(`/events/${event.id}/rsvp`);
  }
  const { page } = olga;
  await page.goto(`/event/${event.id}`);
  await button(page, 'Roster').click();

  await button(page, 'Add people').click();
  await page.getByLabel('A member’s or guest’s name').fill('Uncle Bo');
  await button(page, 'Add').click();
  await expect(page.getByText('Tick a member, add “Uncle Bo” as a guest')).toBeVisible();
  await checkScreen(page, 'roster-add');
  await button(page, 'Add “Uncle Bo” as a guest').click();
  await button(page, 'Add 1 person').click();
  await tab(page, 'Waiting 3').click();
  await button(page, 'Move Zoë to the front').click();
  await expect(button(page, 'Move Cat to the front')).toBeVisible();
  await tab(page, 'Going 2').click();
  await button(page, 'Ana').click();
  await checkScreen(page, 'roster-person');
  await button(page, 'Remove from this date').click();
  await button(page, 'Remove').click();
  for (const name of ['Here: Zoë', 'Paid: Zoë']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await expect
    .poll(async () => (await olga.api.get(`/events/${event.id}/rsvps`)).items[1].paid)
    .toBe(true);
  await expect(page.getByText('1 here · 1 paid')).toBeVisible();
  await checkScreen(page, 'roster');

  await button(page, 'More').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFName,/);
  expect(csv).toContain('\r\nZoë,Going,,0,no,yes,yes,');

  await button(page, 'Back').click();
  await button(page, 'Edit event').click();
  await field(page, 'Spots').fill('4');
  await expect(page.getByText('Cat and Uncle Bo will get in')).toBeVisible();
  await checkScreen(page, 'edit-capacity');
  await button(page, 'Save').click();
  await expect(page.getByText('4 of 4 spots taken')).toBeVisible();

  // Putting the game off does not shut RSVPs that have opened.
  await button(page, 'Edit event').click();
  await page.getByLabel('Starts: date').fill((await server.inHours(240)).slice(0, 10));
  await button(page, 'Save and tell everyone').click();
  await expect(page.getByRole('heading', { name: 'Edit event' })).toHaveCount(0);
  const putOff = await olga.api.get(`/events/${event.id}`);
  expect(putOff.startsAt > event.startsAt && putOff.rsvpOpensAt <= event.rsvpOpensAt).toBe(true);

  await button(page, 'History').click();
  await expect(page.getByText('Cat moved in from the waitlist')).toBeVisible();
  await expect(page.getByText(/the capacity went up/)).toHaveCount(2);
  await checkScreen(page, 'history');
});

test('on a slow link the roster keeps its ticks, and a save that fails after leaving says so', async ({
  server,
  account,
  person,
  spot,
}) => {
  const olga = await person('Olga');
  const event = await server.event(olga.api, await server.group(olga.api, spot.at(2)));
  await (await account('Ana')).api.put(`/events/${event.id}/rsvp`);
  const { page } = olga;
  await page.goto(`/event/${event.id}`);
  await button(page, 'Roster').click();
  await expect(page.getByText('0 here · 0 paid')).toBeVisible();

  // From here on, the roster is never answered.
  await page.route(/\/rsvps\?/, () => {});
  await page.getByRole('checkbox', { name: 'Here: Ana' }).click();
  await page.getByRole('checkbox', { name: 'Paid: Ana' }).click();
  await expect(page.getByText('1 here · 1 paid')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await button(page, 'Back').click();
  await button(page, 'Edit event').click();
  await field(page, 'Title').fill('Six-a-side');
  const saves = [];
  await page.route(/\?scope=/, (route) => saves.push(route));
  await button(page, 'Save').click();
  await expect.poll(() => saves.length).toBe(1);
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Edit event', includeHidden: true })).toHaveCount(
    0,
  );
  await saves[0].fulfill({ status: 409, json: { code: 'event_over', message: 'It is over.' } });
  await expect(page.getByText('Not saved. It is over.')).toBeVisible();
});
