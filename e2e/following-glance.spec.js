import { say } from '#testing/community.js';
import { cancelRsvp, rsvp } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { buy } from '#testing/market.js';
import { setUpSeries, statesOf } from '#testing/turns.js';
import { footerOf, nextGameOf, rowOf, tabOf, test } from './support/following.js';
import { button, checkScreen, expect } from './support/index.js';

const WHOLLY = { ratio: 1 };

const AT_HOME = { timeZone: 'UTC' };
const WEEKLY = { ...AT_HOME, capacity: 14, repeatWeeks: 8 };

const CLUBS = [
  ['Sunday Five', 'soccer', 'Five-a-side'],
  ['Northside Basketball', 'basketball', 'Pickup game'],
  ['Riverside Runners', 'running', 'Hill repeats'],
  ['Park Yoga', 'yoga', 'Sunrise flow'],
  ['Tennis Ladder', 'tennis', 'Club night'],
  ['Beach Volleyball', 'volleyball', 'Social sixes'],
];

const storedCache = (page) => page.evaluate(() => localStorage['server-data']);

test('a member of six groups sees their next game, four rows with a listing, and chat in two taps', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const clubs = [];
  for (const [n, [name, activityType, title]] of CLUBS.entries()) {
    const club = await clubWith(null, { name, activityTypes: [activityType] });
    const startsAt = await server.inHours(9 + 20 * n);
    const game = await club.post({ title, activityType, startsAt, ...WEEKLY });
    clubs.push({ ...club, game });
  }
  const [five, hoops, runners] = clubs;
  const cupTimes = {
    ...AT_HOME,
    startsAt: await server.inHours(24 * 40),
    registrationDeadline: await server.inHours(24 * 20),
  };
  await postListing(server, five.owner, five.group, cupTimes);
  await server.advance(1);
  for (const { group } of clubs) await sam.api.put(`/groups/${group.id}/membership`);
  await rsvp(sam.api, five.game);
  await rsvp(hoops.owner, hoops.game);
  await runners.post({ title: 'Trail day', startsAt: await server.inHours(24 * 30) });
  await page.goto('/following');

  await expect(nextGameOf(page)).toHaveAccessibleName(
    new RegExp(`Five-a-side, .*\\d:\\d\\d.*, ${five.game.venueLabel}, Going$`),
  );
  for (const title of ['Pickup game', 'Hill repeats', 'Spring Cup', 'Sunrise flow']) {
    await expect(rowOf(page, title).first()).toBeInViewport(WHOLLY);
    await expect(rowOf(page, title).first()).not.toContainText('New');
  }
  await expect(rowOf(page, 'Pickup game').first()).toContainText('1/14');
  await expect(button(page, 'RSVP: Pickup game').first()).toBeInViewport(WHOLLY);
  await expect(tabOf(page, 'New')).toHaveText('New1');

  await say(await hoops.owner.socket(), hoops.group, 'Bring a light shirt');
  const unread = page.getByRole('checkbox', { name: 'Northside Basketball, unread messages' });
  await expect(unread).toBeVisible();
  await checkScreen(page, 'following-six');
  await unread.click();
  await checkScreen(page, 'following-chosen');
  await button(page, 'Chat Unread').click();
  await expect(page.getByText('Bring a light shirt').last()).toBeVisible();
  await expect(page).toHaveURL(/chat$/);
  await button(page, 'Back').click();
  await expect(button(page, 'Chat')).toBeVisible();
  await expect(unread).toBeHidden();

  // As narrow as a phone is for the largest text.
  await page.setViewportSize({ width: 230, height: 844 });
  await expect(tabOf(page, 'Listings')).toBeInViewport(WHOLLY);
  await checkScreen(page, 'following-large');
  await button(page, 'Group page').click();
  await expect(tabOf(page, 'Chat')).toBeVisible();
  await checkScreen(page, 'group-large');
  await page.setViewportSize({ width: 390, height: 844 });
  await checkScreen(page, 'group-six');
});

test('tonight’s game stays until it ends, and a called-off one stays struck through', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const { owner, post } = await clubWith(sam);
  const inHours = async (from, until) => ({
    startsAt: await server.inHours(from),
    endsAt: await server.inHours(until),
  });
  const rainedOff = await post({ title: 'Wet game', ...(await inHours(2, 3)) });
  for (const game of [await post(await inHours(1, 2)), rainedOff]) await rsvp(sam.api, game);
  await owner.delete(`/events/${rainedOff.id}`);
  await server.advance(61);
  await sam.api.post('/me/notifications/read');
  await page.goto('/following');
  await expect(nextGameOf(page)).toHaveAccessibleName(/^On now: Five-a-side/);

  for (const screen of ['Following', 'Activities']) {
    await footerOf(page, screen).click();
    const row = rowOf(page, 'Wet game');
    await expect(row).toContainText('Called off');
    await expect(row.getByText('Wet game')).toHaveCSS('text-decoration-line', 'line-through');
    await checkScreen(page, `called-off-${screen}`);
  }

  await server.advance(120);
  await page.goto('/following');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await expect(nextGameOf(page)).toBeHidden();
});

test('my next game takes its own answers, and a double tap leaves the week after alone', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page, api } = sam;
  const { owner, group, post } = await clubWith(sam);
  await post({ capacity: 1, repeatWeeks: 3, startsAt: await server.inHours(9) });
  const dates = await owner.all(`/groups/${group.id}/events`);
  await rsvp(owner, dates[0]);
  for (const date of dates) await rsvp(api, date);
  await cancelRsvp(owner, dates[0]);
  await page.goto('/following');
  await checkScreen(page, 'next-game-unconfirmed');
  await button(page, 'I’m coming: Your next game').click();
  await expect(nextGameOf(page)).toContainText('Going');

  await button(page, 'Can’t go: Your next game').dblclick({ delay: 100 });
  await expect(rowOf(page, 'Five-a-side').first()).toContainText('You can’t go');
  expect(await statesOf(api, dates)).toEqual(['no', 'going', 'going']);
});

test('my next game follows the waitlist, and gives way when I drop out elsewhere', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page } = sam;
  const { owner, post } = await clubWith(sam);
  const [full, kim] = [await post({ capacity: 1 }), await server.person('Kim')];
  for (const player of [owner, kim, sam.api]) await rsvp(player, full);
  await rsvp(sam.api, await post({ title: 'Later game', startsAt: await server.inHours(24 * 9) }));
  await page.goto('/following');
  await expect(nextGameOf(page)).toContainText('2nd on the waitlist');
  await cancelRsvp(kim, full);
  await expect(nextGameOf(page)).toContainText('1st on the waitlist');
  await cancelRsvp(sam.api, full);
  await expect(nextGameOf(page)).toContainText('Later game');
  await expect(rowOf(page, 'Five-a-side')).not.toContainText('on the waitlist');
  await cancelRsvp(owner, full);
  await expect(rowOf(page, 'Five-a-side')).toContainText('0/1');
});

test('an every-week player’s asks take two rows of My activities, until they ask for the rest', async ({
  server,
  sam,
}) => {
  const { page } = sam;
  const { dates, series } = await setUpSeries(server, { members: 0, weeks: 12 });
  const [{ groupId, title }] = dates;
  await sam.api.put(`/groups/${groupId}/membership`);
  await sam.api.put(`${series}/every-week`);
  await page.goto('/activities');

  await expect(rowOf(page, title)).toHaveCount(2);
  await expect(tabOf(page, 'Upcoming')).toHaveText('Upcoming2');
  await checkScreen(page, 'activities-folded');
  await button(page, `10 more dates of ${title}`).click();
  await expect(tabOf(page, 'Upcoming')).toHaveText('Upcoming12');
  await expect(rowOf(page, title).nth(2)).toBeVisible();
});

test('lists that are read offline show what became of my spots while they were out of sight', async ({
  server,
  sam,
  clubWith,
}) => {
  const { page, context } = sam;
  const { owner, group, post } = await clubWith(sam);
  const [wet, dropped] = [await post({ title: 'Wet game' }), await post({ title: 'Late game' })];
  for (const game of [wet, dropped]) await rsvp(sam.api, game);
  const cup = await postListing(server, owner, group);
  await buy(sam.api, 'listing', cup);
  await page.goto('/following');
  await expect(rowOf(page, 'Spring Cup')).toContainText('Registered');
  await tabOf(page, 'Events').click();
  await expect(rowOf(page, 'Wet game')).toContainText('Going');
  await footerOf(page, 'Activities').click();

  await cancelRsvp(sam.api, dropped);
  await owner.delete(`/listings/${cup.id}`);
  await owner.delete(`/events/${wet.id}`);
  await expect(rowOf(page, 'Wet game')).toContainText('Called off');
  await expect.poll(() => storedCache(page)).not.toMatch(/"status":"(going|confirmed)"/);

  await context.setOffline(true);
  await footerOf(page, 'Following').click();
  for (const filter of ['Events', 'All']) {
    await tabOf(page, filter).click();
    await expect(rowOf(page, 'Wet game')).toContainText('Called off');
    await expect(rowOf(page, 'Late game')).not.toContainText('Going');
  }
  await expect(rowOf(page, 'Spring Cup')).not.toContainText('Registered');
  await expect(nextGameOf(page)).toBeHidden();
});
