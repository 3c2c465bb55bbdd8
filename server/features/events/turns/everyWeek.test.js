import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mailsOf } from '#testing/answers.js';
import { rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { buy, refusalOf } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';

const server = await startTestServer();

const flagsOf = async (person, { id }) => {
  const { everyWeek, isRegular } = await person.get(`/events/${id}`);
  return [everyWeek, isRegular];
};

test('every week asks for each date, but overrides neither “Can’t go” nor a removal', async () => {
  const {
    owner,
    players: [ana],
    dates,
    series,
  } = await setUpSeries(server, { members: 1 });
  await ana.put(`/events/${dates[1].id}/decline`);
  await rsvp(ana, dates[2]);
  await owner.delete(`/events/${dates[2].id}/rsvps/${ana.id}`);
  await ana.put(`${series}/every-week`);
  assert.deepEqual(await statesOf(ana, dates), ['asked', 'no', null, 'asked']);
  assert.deepEqual(await flagsOf(ana, dates[0]), [true, false]);

  await advanceTo(server, dates[0].rsvpOpensAt);
  await ana.delete(`${series}/every-week`);
  assert.deepEqual(await statesOf(ana, dates), ['going', 'no', null, null]);
  assert.deepEqual(await ana.get(`${series}/every-week`), {
    everyWeek: false,
    isRegular: false,
    rsvpCount: 1,
  });
  await ana.delete(`${series}/every-week?cancelRsvps=true`);
  assert.deepEqual(await statesOf(ana, dates), [null, 'no', null, null]);
});

test('dates that are open are RSVPed at once, with one notice, except paid ones', async () => {
  const open = { members: 1, admission: 'first_come', opensDays: null };
  const {
    owner,
    players: [ana],
    dates,
    series,
  } = await setUpSeries(server, open);
  await owner.patch(`/events/${dates[3].id}`, { priceCents: 500 });
  await ana.put(`${series}/every-week`);
  await ana.put(`${series}/every-week`);
  assert.deepEqual(await statesOf(ana, dates), ['going', 'going', 'going', null]);
  assert.deepEqual(
    (await noticesOf(ana, 'every_week_on')).map(({ body }) => body),
    ['RSVPs were already open, so you are going to 3 dates.'],
  );
});

test('on a first-come series that opens later, only regulars are in every week, while they are', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2, admission: 'first_come' });
  const {
    owner,
    players: [ana, ben],
    dates,
    series,
  } = game;
  assert.equal(refusalOf(await ben.try.put(`${series}/every-week`)), '409 first_come');
  for (const { id } of [ana, ana]) await owner.put(`${series}/regulars/${id}`);
  assert.deepEqual(await flagsOf(ana, dates[0]), [true, true]);
  assert.equal((await noticesOf(ana, 'regular_added')).length, 1);
  const { items, spotsForOthers } = await owner.get(`${series}/regulars`);
  assert.deepEqual([items.map(({ userId }) => userId), spotsForOthers], [[ana.id], 1]);

  await advanceTo(server, dates[0].rsvpOpensAt);
  await owner.delete(`${series}/regulars/${ana.id}`);
  assert.deepEqual(await statesOf(ana, dates), ['going', null]);
  assert.deepEqual(await flagsOf(ana, dates[0]), [false, false]);
  assert.equal((await noticesOf(ana, 'regular_removed')).length, 1);

  await owner.put(`${series}/regulars/${ana.id}`);
  assert.deepEqual(await statesOf(ana, dates), ['going', 'asked']);
});

test('only the player can turn every week on again', async () => {
  const {
    owner,
    players: [ana],
    dates,
    series,
  } = await setUpSeries(server, { members: 1, weeks: 2 });
  const regular = `${series}/regulars/${ana.id}`;
  await owner.put(regular);
  await ana.delete(`${series}/every-week`);
  await owner.delete(regular);
  assert.equal((await owner.put(regular)).everyWeek, false);
  assert.deepEqual(await statesOf(ana, dates), [null, null]);
  await ana.put(`${series}/every-week`);
  assert.deepEqual(await statesOf(ana, dates), ['asked', 'asked']);
});

test('marking and unmarking a regular over and over mails them once of each', async () => {
  const { owner, players, series } = await setUpSeries(server, { members: 1, weeks: 2 });
  for (const method of ['put', 'delete', 'put', 'delete']) {
    await owner[method](`${series}/regulars/${players[0].id}`);
    await server.advance(2);
  }
  assert.equal((await mailsOf(server, players[0], /a regular/)).length, 2);
});

test('being a regular and every week end with the membership', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2 });
  const {
    owner,
    players: [leaver, removed],
    dates,
    series,
  } = game;
  for (const { id } of game.players) await owner.put(`${series}/regulars/${id}`);
  await leaver.delete(game.membership);
  await owner.patch(game.of(removed), { status: 'removed' });
  assert.equal(
    refusalOf(await owner.try.put(`${series}/regulars/${leaver.id}`)),
    '409 not_a_member',
  );
  await leaver.put(game.membership);
  assert.deepEqual(await flagsOf(leaver, dates[0]), [false, false]);
  assert.equal((await owner.get(`${series}/regulars`)).count, 0);
  assert.equal((await owner.get(`/events/${dates[0].id}`)).askedCount, 0);
});

test('two lapsed offers running end every week, and a paid one between them does not', async () => {
  const {
    players: [ana],
    dates,
    series,
  } = await setUpSeries(server, { members: 1, weeks: 5, priceCents: 500 });
  await ana.put(`${series}/every-week`);
  await advanceTo(server, dates[1].rsvpOpensAt);
  await buy(ana, 'event', dates[1]);
  await advanceTo(server, dates[3].rsvpOpensAt);
  assert.deepEqual(await statesOf(ana, dates), [null, 'going', null, 'pending_payment', 'asked']);
  await advanceTo(server, dates[3].startsAt);
  assert.deepEqual(await statesOf(ana, dates.slice(3)), [null, null]);
  assert.deepEqual(await flagsOf(ana, dates[4]), [false, false]);
  assert.equal((await noticesOf(ana, 'every_week_ended')).length, 1);
});
