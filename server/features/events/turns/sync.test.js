import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';

const server = await startTestServer();

const joinEveryWeek = ({ players, series }) =>
  Promise.all(players.map((player) => player.put(`${series}/every-week`)));

test('added weeks are asked for, and those that are open already take their turns at once', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2, capacity: 1, opensDays: 35 });
  const { owner, players, series } = game;
  await joinEveryWeek(game);
  const playedSoFar = await statesOf(players[0], game.dates);
  await owner.post(`${series}/dates`, { weeks: 3 });
  const added = (await owner.all(`${game.path}/events`)).slice(2);
  const [waiter, player] = playedSoFar[0] === 'going' ? players.toReversed() : players;
  assert.deepEqual(await statesOf(waiter, added), ['going', 'waitlist', 'asked']);
  assert.deepEqual(await statesOf(player, added), ['waitlist', 'going', 'asked']);
  assert.equal((await noticesOf(player, 'turn_result')).length, 2);
});

test('a switch to taking turns makes the asks of those who are in every week', async () => {
  const game = await setUpSeries(server, { members: 1, weeks: 2 });
  const edit = (admission) => game.owner.patch(`/events/${game.dates[1].id}`, { admission });
  await edit('first_come');
  await joinEveryWeek(game);
  assert.deepEqual(await statesOf(game.players[0], game.dates), ['asked', null]);
  await edit('turns');
  assert.deepEqual(await statesOf(game.players[0], game.dates), ['asked', 'asked']);
});

test('asks on a date that is put back on after its opening enter then, with regulars marked meanwhile', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2, capacity: 1 });
  const {
    owner,
    players: [asker, regular],
    dates: [date],
    series,
  } = game;
  await rsvp(asker, date);
  await owner.delete(`/events/${date.id}`);
  await owner.put(`${series}/regulars/${regular.id}`);
  await advanceTo(server, date.rsvpOpensAt);
  await owner.post(`/events/${date.id}/restore`);
  assert.deepEqual(
    (await game.roster(date)).map(({ userId, status, turn }) => [userId, status, turn.rank]),
    [
      [regular.id, 'going', 1],
      [asker.id, 'waitlist', 2],
    ],
  );
});

test('a cut-off follows a date that moved while it was called off', async () => {
  const game = await setUpSeries(server, { members: 1, weeks: 2 });
  const {
    owner,
    players: [ana],
    dates: [first, second],
  } = game;
  await rsvp(ana, second, { promoteUntil: addMinutes(second.startsAt, -HOUR) });
  await owner.delete(`/events/${second.id}`);
  await owner.patch(`/events/${first.id}?scope=following`, {
    startsAt: addMinutes(first.startsAt, DAY),
  });
  await owner.post(`/events/${second.id}/restore`);
  const { myRsvp } = await ana.get(`/events/${second.id}`);
  assert.equal(myRsvp.promoteUntil, addMinutes(second.startsAt, DAY - HOUR));
});
