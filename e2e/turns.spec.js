import { advanceTo, statesOf } from '#testing/turns.js';
import { clubWithSam } from './support/game.js';
import { button, checkScreen, expect, status, test } from './support/index.js';

const everyWeek = (page) => page.getByRole('switch', { name: /^Every week/ });

/** Three weekly dates of one spot each, which open two days ahead. */
async function weeklyGame(fixtures, fields) {
  const club = await clubWithSam(fixtures);
  const rsvpOpensAt = await fixtures.server.inHours(24);
  const first = await club.post(72, { capacity: 1, repeatWeeks: 3, rsvpOpensAt, ...fields });
  const dates = await club.owner.all(`/groups/${club.group.id}/events?limit=100`);
  return { ...club, first, dates, series: `/series/${first.seriesId}` };
}

test('a player asks, misses out and is told why, and goes first the week after', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { owner, member, sam, first, dates, series } = await weeklyGame(
    { server, spot, person, account },
    { admission: 'turns' },
  );
  const { page, api } = sam;
  const ana = await member('Ana');
  await page.goto(first.link);
  await expect(page.getByText('Nobody has asked yet')).toBeVisible();
  await expect(page.getByText(/^Spots are given out: Tomorrow/)).toBeVisible();
  await owner.put(`${series}/regulars/${ana.id}`);
  await expect(page.getByText('1 has asked for 1 spot')).toBeVisible();
  await checkScreen(page, 'event-ask');
  await button(page, 'Ask for a spot').dblclick();
  await expect(status(page, 'Asked for a spot')).toBeVisible();
  await expect(page.getByText('2 have asked for 1 spot')).toBeVisible();

  await everyWeek(page).click();
  await expect(everyWeek(page)).toBeChecked();
  expect(await statesOf(api, dates)).toEqual(['asked', 'asked', 'asked']);
  await checkScreen(page, 'event-asked');

  await advanceTo(server, first.rsvpOpensAt);
  await expect(status(page, '1st on the waitlist')).toBeVisible();
  await expect(page.getByText('Your turn was 2nd of 2')).toBeVisible();
  await checkScreen(page, 'event-my-turn');

  await owner.delete(`${series}/regulars/${ana.id}`);
  await advanceTo(server, dates[1].rsvpOpensAt);
  await page.goto(`/event/${dates[1].id}`);
  await expect(status(page, /^Going$/)).toBeVisible();
  await button(page, 'My RSVP history').click();
  await expect(
    page.getByText(/^1st of 2 in the order\. You had missed out once\. You had no spot/),
  ).toBeVisible();
  await checkScreen(page, 'history-turn');
  await button(page, 'Back').click();

  await everyWeek(page).click();
  await checkScreen(page, 'every-week-off');
  await button(page, 'Keep it').click();
  await expect(everyWeek(page)).not.toBeChecked();
  expect(await statesOf(api, dates.slice(1))).toEqual(['going', null]);
});

test('turning every week off can cancel the RSVPs that it made', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { sam, first, dates } = await weeklyGame(
    { server, spot, person, account },
    { rsvpOpensAt: null },
  );
  const { page, api } = sam;
  await page.goto(first.link);
  await everyWeek(page).click();
  await expect(status(page, /^Going$/)).toBeVisible();
  await everyWeek(page).click();
  await expect(page.getByRole('heading', { name: 'Cancel your 3 RSVPs too?' })).toBeVisible();
  await button(page, 'Cancel them').click();
  await expect(button(page, 'RSVP')).toBeVisible();
  expect(await statesOf(api, dates)).toEqual([null, null, null]);
});

test('on a first-come series only a regular can ask, and not once removed', async ({
  server,
  spot,
  person,
  account,
}) => {
  const { owner, group, sam, first, series } = await weeklyGame({ server, spot, person, account });
  const { page, id } = sam;
  await page.goto(first.link);
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(button(page, 'My RSVP history')).toBeVisible();
  await expect(everyWeek(page)).toHaveCount(0);
  await checkScreen(page, 'event-not-open');

  await owner.put(`${series}/regulars/${id}`);
  await expect(status(page, 'Asked for a spot')).toBeVisible();
  await expect(everyWeek(page)).toContainText('You’re a regular');
  await button(page, 'Can’t go').click();
  await expect(status(page, 'You can’t go')).toBeVisible();
  await expect(button(page, 'Ask for a spot')).toBeEnabled();
  await checkScreen(page, 'event-cant-go');

  await page.route(`**${first.path}`, () => {});
  await owner.patch(`/groups/${group.id}/members/${id}`, { status: 'removed' });
  await button(page, 'Ask for a spot').click();
  await expect(page.getByRole('alert').filter({ hasText: /removed/ })).toBeVisible();
  expect((await owner.get(first.path)).askedCount).toBe(0);
});
