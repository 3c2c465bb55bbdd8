import { button, checkScreen, expect, test } from './support/index.js';

const myState = (page) =>
  page.getByRole('status').filter({ hasText: /^(Going|\d+\w\w on the|Called off)/ });

async function setUp({ server, account, spot }, fields) {
  const olga = await account('Olga Organizer');
  const group = await server.group(olga.api, spot.at(2));
  const event = await server.event(olga.api, group, fields);
  return { olga, group, api: `/events/${event.id}`, link: `/event/${event.id}` };
}

test('acceptance check 3: the third on a capacity of 2 waits, and is promoted and told', async ({
  server,
  account,
  person,
  spot,
}) => {
  const { link } = await setUp(
    { server, account, spot },
    { capacity: 2, description: 'Bring a dark and a light shirt.' },
  );
  const [ana, ben, cat] = [await person('Ana'), await person('Ben'), await person('Cat')];
  for (const { page } of [ana, ben]) {
    await page.goto(link);
    await button(page, 'RSVP').click();
    await expect(myState(page)).toHaveText('Going');
  }
  await cat.page.goto(link);
  await button(cat.page, /^RSVP/).click();
  await expect(myState(cat.page)).toHaveText('1st on the waitlist');
  await expect(ana.page.getByText('Full · 1 waiting')).toBeVisible();
  await checkScreen(cat.page, 'event-waiting');

  await button(ana.page, 'Can’t go').click();
  await expect(ana.page.getByText('Someone is waiting, so your spot goes to them')).toBeVisible();
  await checkScreen(ana.page, 'event-give-up');
  await button(ana.page, 'Give up my spot').click();

  await expect(myState(cat.page)).toHaveText('Going');
  await expect(cat.page.getByText('You’re in: Five-a-side')).toBeVisible();
  await expect(ben.page.getByText('Ben and Cat')).toBeVisible();
  await checkScreen(cat.page, 'event-promoted');
});

test('a player waits for the opening, brings a friend, and is offered the group', async ({
  server,
  account,
  person,
  spot,
}) => {
  const rsvpOpensAt = await server.inMinutes(30);
  const { link, olga, group } = await setUp(
    { server, account, spot },
    { capacity: 2, maxPlusOnes: 2, rsvpOpensAt, venueFeeCents: 500 },
  );
  const { page } = await person('Ana');
  await page.goto(link);
  await expect(page.getByRole('timer')).toHaveText(/^RSVPs open in \d\d:\d\d$/);
  await checkScreen(page, 'event-countdown');

  // The last seconds pass on screen, by the server's clock and not the browser's.
  await server.advance((Date.parse(rsvpOpensAt) - Date.parse(await server.now()) - 4000) / 60_000);
  await page.reload();
  await button(page, 'Plus-ones: one more').click();
  await button(page, 'RSVP').click();
  await expect(myState(page)).toHaveText('Going +1');

  await button(page, 'Plus-ones: one more').click();
  await expect(page.getByText('Your party is larger than the capacity of 2.')).toBeVisible();
  await expect(myState(page)).toHaveText('Going +1');

  await button(page, 'Join group').click();
  await expect.poll(async () => (await olga.api.get(`/groups/${group.id}`)).memberCount).toBe(2);
});

test('someone waiting sees their place move, sets a cut-off, and reads their history', async ({
  server,
  account,
  person,
  spot,
}) => {
  const { link, api } = await setUp({ server, account, spot }, { capacity: 1 });
  const [ana, ben, cat] = [await account('Ana'), await account('Ben'), await person('Cat')];
  for (const player of [ana, ben, cat]) await player.api.put(`${api}/rsvp`);
  const { page } = cat;
  await page.goto(link);
  await expect(myState(page)).toHaveText('2nd on the waitlist');
  await ben.api.delete(`${api}/rsvp`);
  await expect(myState(page)).toHaveText('1st on the waitlist');

  await button(page, /My cut-off/).click();
  await checkScreen(page, 'event-cut-off');
  await button(page, 'Set cut-off').click();
  await expect(button(page, /Don’t move me in after/)).toBeVisible();
  await server.advance(71 * 60);
  await expect(button(page, /^RSVP/)).toBeVisible();

  await button(page, 'My RSVP history').click();
  await expect(page.getByText('Cat left the waitlist at their cut-off')).toBeVisible();
  await expect(page.getByText('Ben cancelled')).toHaveCount(0);
});

test('the history gives a party’s new size when it shrinks', async ({
  server,
  account,
  person,
  spot,
}) => {
  const { link, api: path } = await setUp({ server, account, spot }, { maxPlusOnes: 2 });
  const { page, api } = await person('Ana');
  for (const plusOnes of [2, 1]) await api.put(`${path}/rsvp`, { plusOnes });
  await page.goto(link);
  await button(page, 'My RSVP history').click();
  await expect(page.getByText('Ana now has one plus-one')).toBeVisible();
});

test('a link to a private group’s event shows an outsider only the group', async ({
  server,
  account,
  person,
  spot,
}) => {
  const { page } = await person('Sam');
  const { link, olga, group } = await setUp({ server, account, spot });
  await olga.api.patch(`/groups/${group.id}`, { visibility: 'private' });
  await page.goto(link);
  await expect(button(page, 'Ask to join')).toBeVisible();
  await expect(page.getByText('Five-a-side')).toHaveCount(0);
});
