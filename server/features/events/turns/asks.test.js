import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { refusalOf, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';

const server = await startTestServer();

const askAll = async (people, date) => {
  for (const person of people) assert.equal((await rsvp(person, date)).status, 'asked');
};

test('taking turns needs a capacity and an opening, and has no plus-ones', async () => {
  const { owner, dates } = await setUpSeries(server, { members: 0, weeks: 2 });
  const changes = { capacity: null, rsvpOpensAt: null, maxPlusOnes: 1 };
  const { body } = await owner.try.patch(`/events/${dates[0].id}`, changes);
  assert.deepEqual(Object.keys(body.fields), Object.keys(changes));
});

test('asks take no spot, enter at the opening ahead of latecomers, and each gets one result', async () => {
  const {
    owner,
    players,
    dates: [date],
    roster,
  } = await setUpSeries(server, { members: 5, capacity: 3 });
  const path = `/events/${date.id}`;
  const [added, late, ...askers] = players;
  assert.equal(
    refusalOf(await (await server.person()).try.put(`${path}/rsvp`)),
    '403 members_only',
  );
  assert.equal((await late.try.put(`${path}/rsvp`, { plusOnes: 1 })).status, 400);
  await askAll([added, ...askers, askers[0]], date);
  await owner.post(`${path}/rsvps`, { userId: added.id });
  const { askedCount, spotsLeft } = await server.visitor.get(path);
  assert.deepEqual([askedCount, spotsLeft], [3, 2]);

  await advanceTo(server, date.rsvpOpensAt);
  await rsvp(late, date);
  const entries = await roster(date);
  assert.deepEqual(
    entries.map(({ status, turn }) => [status, turn?.rank]),
    [
      ['going', undefined],
      ['going', 1],
      ['going', 2],
      ['waitlist', 3],
      ['waitlist', undefined],
    ],
  );
  for (const asker of askers) {
    const { myRsvp } = await asker.get(path);
    const [line] = await asker.all(`${path}/history`);
    assert.deepEqual([line.reason, line.turn], ['turn', myRsvp.turn]);
    const results = (await noticesOf(asker, 'turn_result')).map(({ title }) => title);
    const result = myRsvp.status === 'going' ? 'You’re in' : 'You’re on the waitlist';
    assert.deepEqual(results, [`${result}: Five-a-side`]);
  }
});

test('an edit that opens a date enters its asks, also after a switch to first come', async () => {
  const {
    owner,
    players,
    dates: [date],
    roster,
  } = await setUpSeries(server, { members: 3 });
  await askAll(players, date);
  await owner.patch(`/events/${date.id}`, { admission: 'first_come' });
  assert.equal((await owner.patch(`/events/${date.id}`, { rsvpOpensAt: null })).askedCount, 0);
  assert.deepEqual(
    (await roster(date)).map(({ status }) => status),
    ['going', 'going', 'waitlist'],
  );
});

test('the audience is checked again at the opening, and an ask ends with the membership', async () => {
  const game = await setUpSeries(server, { members: 2 });
  const {
    owner,
    players: [free, leaver],
    dates: [date],
  } = game;
  await askAll([owner, free, leaver], date);
  await leaver.delete(game.membership);
  assert.equal(
    (await owner.patch(`/events/${date.id}`, { audience: 'paid_members' })).askedCount,
    2,
  );
  await advanceTo(server, date.rsvpOpensAt);
  assert.deepEqual(
    (await game.roster(date)).map(({ userId }) => userId),
    [owner.id],
  );
  assert.match((await noticesOf(free, 'turn_result'))[0].title, /^No spot for you/);
});

test('on a paid date nobody pays to ask, and the first get offers', async () => {
  const {
    players,
    dates: [date],
    roster,
  } = await setUpSeries(server, { members: 3, priceCents: 500 });
  await askAll(players, date);
  assert.equal(refusalOf(await tryCheckOut(players[0], 'event', date)), '409 rsvp_not_open');
  await advanceTo(server, date.rsvpOpensAt, HOUR);
  assert.deepEqual(
    (await roster(date)).map(({ status }) => status),
    ['pending_payment', 'pending_payment', 'waitlist'],
  );
});

test('what counts as missing out, and what as having had a spot', async () => {
  const game = await setUpSeries(server, { members: 9, capacity: 3 });
  const {
    owner,
    players,
    dates: [first, calledOff, third],
  } = game;
  const latecomer = players.at(-1);
  await askAll(players.slice(0, -1), first);
  await askAll(players, calledOff);
  await advanceTo(server, first.rsvpOpensAt);
  await rsvp(latecomer, first);
  const [played, leftEarly, leftLate, movedIn, passedOn, tookLate, gaveUpEarly, gaveUpLate] = (
    await game.roster(first)
  ).map(({ userId }) => players.find(({ id }) => id === userId));
  for (const person of [leftEarly, gaveUpEarly]) await cancelRsvp(person, first);
  await advanceTo(server, first.startsAt, -DAY + 1);
  for (const person of [leftLate, passedOn, gaveUpLate]) await cancelRsvp(person, first);
  await gaveUpLate.delete(game.membership);
  await gaveUpLate.put(game.membership);
  await advanceTo(server, calledOff.rsvpOpensAt);
  await owner.delete(`/events/${calledOff.id}`);
  await askAll(players, third);
  await advanceTo(server, third.rsvpOpensAt);

  const turns = new Map((await game.roster(third)).map(({ userId, turn }) => [userId, turn]));
  const records = (...people) =>
    people.map(({ id }) => [turns.get(id).missedOut, turns.get(id).recentSpots]);
  assert.deepEqual(records(played, leftLate, movedIn, tookLate), Array(4).fill([0, 1]));
  assert.deepEqual(records(passedOn, gaveUpLate), Array(2).fill([1, 0]));
  assert.deepEqual(records(leftEarly, gaveUpEarly, latecomer), Array(3).fill([0, 0]));
  assert.deepEqual(await statesOf(passedOn, [third]), ['going']);
});
