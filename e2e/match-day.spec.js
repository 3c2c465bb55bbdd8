import { button, checkScreen, expect, field, tab, test } from './support/index.js';
import { advancePast, clubOfOlga, summary, tapCounter } from './support/organizing.js';

const NAMES = ['Ana', 'Ben', 'Cat', 'Dee', 'Eve', 'Fay', 'Gus', 'Hal'];

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Three spots at £5 tonight, which the first six have asked for in order. */
async function tonight(fixtures) {
  const club = await clubOfOlga(fixtures, NAMES);
  const game = await club.post({ capacity: 3, venueFeeCents: 500 });
  for (const name of NAMES.slice(0, 6)) await club.members[name].api.put(`${game.path}/rsvp`);
  return { ...club, game };
}

test('an organizer who does not play runs match day from her first screen', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, members, game } = await tonight({ server, spot, person, account });
  const { page, api } = olga;
  const { tap, taps } = tapCounter();
  await page.goto('/');
  await expect(page.getByText(summary('Tonight · 3/3 · 3 waiting · 3 unpaid'))).toBeVisible();
  await members.Cat.api.put(`${game.path}/decline`);
  await expect(page.getByText(summary('2 waiting · 1 not confirmed'))).toBeVisible();
  await checkScreen(page, 'following-organizer');

  await tap(button(page, /^Message: /));
  await field(page, 'Message').fill('The gate code is 4512');
  await checkScreen(page, 'message-players');
  await tap(button(page, 'Send'));
  await expect(page.getByText('Message sent')).toBeVisible();
  expect(taps()).toBe(2);
  const heard = async (name) => (await members[name].api.get(game.path)).newestMessage?.body;
  expect([await heard('Dee'), await heard('Eve')]).toEqual(['The gate code is 4512', undefined]);

  await tap(button(page, /^Roster · /));
  await expect(button(page, /^Dee.*Not confirmed/)).toBeVisible();
  expect(taps()).toBe(1);
  await checkScreen(page, 'roster-going');
  await tab(page, 'Can’t go 1').click();
  await expect(page.getByText(/^Dropped out: \d\d:\d\d$/)).toBeVisible();
  await checkScreen(page, 'roster-declined');
  await button(page, 'More').click();
  await checkScreen(page, 'roster-more');
  await button(page, /^Copy list/).click();
  await expect(page.getByText('List copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.split('\n').slice(2)).toEqual([
    ...['1. Ana', '2. Ben', '3. Dee', 'Full · 2 waiting'],
    server.url + game.link,
  ]);

  // Ben and Dee stay away. Eve has waited at the pitch, and a guest walks up.
  await advancePast(server, game.startsAt);
  await page.reload();
  await tick(page, 'Here: Ana').click();
  await tab(page, 'Waiting 2').click();
  await checkScreen(page, 'roster-waiting');
  await button(page, 'Let in: Eve').click();
  await expect(button(page, 'Ben')).toBeVisible();
  await expect(button(page, 'Ana')).toHaveCount(0);
  await checkScreen(page, 'roster-whose-spot');
  await button(page, 'Ben').click();
  await button(page, 'Give the spot').click();
  await expect(page.getByText('Eve is in')).toBeVisible();

  await button(page, 'Add people').click();
  await tick(page, 'Gus').click();
  await page.getByLabel('A member’s or guest’s name').fill('Uncle Bo');
  await button(page, 'Add “Uncle Bo” as a guest').click();
  await button(page, 'Add 2 people').click();
  await expect(page.getByText('There is no room for them all.')).toBeVisible();
  await checkScreen(page, 'roster-add-several');
  await tick(page, 'Gus').click();
  await button(page, 'Add 1 person').click();
  await button(page, 'Dee').click();
  await button(page, 'Give the spot').click();
  await expect(page.getByText('Uncle Bo is in')).toBeVisible();

  await tab(page, 'Going 3').click();
  await expect(page.getByText('3 here · 0 paid')).toBeVisible();
  await expect(button(page, 'All here')).toBeDisabled();
  const { items } = await api.get(`${game.path}/rsvps?list=going`);
  expect(items.map(({ displayName }) => displayName).sort()).toEqual(['Ana', 'Eve', 'Uncle Bo']);
});

test('a full game is ticked in two taps, and two organizers lose none of each other’s ticks', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, group, game } = await tonight({ server, spot, person, account });
  const max = await person('Max');
  await max.api.put(`/groups/${group.id}/membership`);
  const membership = `/groups/${group.id}/members/${max.id}`;
  await olga.api.patch(membership, { role: 'admin' });
  const { page } = olga;
  for (const each of [page, max.page]) await each.goto(`${game.link}/roster`);

  await Promise.all([tick(page, 'Here: Ana').click(), tick(max.page, 'Paid: Ana').click()]);
  for (const each of [page, max.page])
    await expect(each.getByText('1 here · 1 paid')).toBeVisible();
  await expect(tick(page, 'Paid: Ana')).toBeChecked();
  await button(page, 'All here').click();
  await button(page, 'All paid').click();
  await expect(max.page.getByText('3 here · 3 paid')).toBeVisible();
  await expect(page.getByText('2 ticked Paid')).toBeVisible();
  await checkScreen(page, 'roster-ticked');
  await button(page, 'Undo').click();
  await expect(max.page.getByText('3 here · 1 paid')).toBeVisible();

  // Max stops being an admin with the roster open.
  await olga.api.patch(membership, { role: 'member' });
  await expect(max.page.getByRole('heading', { name: 'Who’s going' })).toBeVisible();
  await checkScreen(max.page, 'roster-player');
  await expect(max.page.getByRole('checkbox')).toHaveCount(0);
  await max.page.goto(`${game.link}/call-off`);
  await expect(max.page.getByText('This is for the group’s organizers')).toBeVisible();
});

test('a game that is rained off keeps its roster and ticks, and is put back on', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { olga, group, members, game } = await tonight({ server, spot, person, account });
  const { page, api } = olga;
  await api.patch(`${game.path}/rsvps/${members.Ben.id}`, { paid: true });
  const order = async () =>
    (await api.all(`${game.path}/rsvps`)).map((r) => [r.displayName, r.status, r.paid].join());
  const before = await order();
  const stale = await olga.context.newPage();
  await stale.goto(`${game.link}/call-off`);

  const { tap, taps } = tapCounter();
  await page.goto('/');
  await tap(button(page, /^Call off: /));
  await field(page, 'Reason (optional)').fill('Waterlogged');
  await tap(button(page, 'Call off and tell everyone'));
  await expect(page.getByText(summary('Tonight · Called off'))).toBeVisible();
  expect(taps()).toBe(2);
  expect(await members.Ana.api.get(game.path)).toMatchObject({
    status: 'cancelled',
    note: 'Waterlogged',
  });
  await expect(stale.getByText('This date is called off')).toBeVisible();

  await page.goto(`/group/${group.id}/dashboard`);
  await checkScreen(page, 'dashboard-called-off');
  await button(page, 'Roster').click();
  await expect(tick(page, 'Paid: Ben')).toBeChecked();
  await expect(tab(page, 'Waiting 3')).toBeVisible();
  await expect(button(page, 'Add people').or(tab(page, /^No answer/))).toHaveCount(0);
  await checkScreen(page, 'roster-called-off');

  await button(page, 'Put back on').click();
  await expect(page.getByText('return in their old order')).toBeVisible();
  await button(page.getByRole('dialog'), 'Put back on').click();
  await expect(page.getByText('Five-a-side is back on')).toBeVisible();
  expect(await order()).toEqual(before);
  await button(page, 'Back').click();
  await expect(page.getByText(summary('Tonight · 3/3 · 3 waiting · 2 unpaid'))).toBeVisible();
});
