import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { mailsOf } from '#testing/answers.js';
import { rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';

const server = await startTestServer();

const FIRST_COME = { admission: 'first_come' };
const ALWAYS_OPEN = { ...FIRST_COME, rsvpOpensAt: null };

const editAll = ({ owner, dates }, changes) =>
  owner.patch(`/events/${dates[0].id}?scope=following`, changes);

/** Runs `meanwhile` between calling the first date off and putting it back on. */
async function whileCalledOff({ owner, dates: [{ id }] }, meanwhile) {
  await owner.delete(`/events/${id}`);
  await meanwhile();
  await owner.post(`/events/${id}/restore`);
}

const onFirstDate = async (game) => (await game.roster(game.dates[0])).map(({ userId }) => userId);

test('an ask that ended while its date was called off does not come back with it', async () => {
  const game = await setUpSeries(server, { members: 4, weeks: 2, ...FIRST_COME });
  const { owner, players, series } = game;
  const [stays, turnsOff, unmarked, leaves] = players;
  for (const { id } of players) await owner.put(`${series}/regulars/${id}`);
  await whileCalledOff(game, async () => {
    await turnsOff.delete(`${series}/every-week`);
    await owner.delete(`${series}/regulars/${unmarked.id}`);
    await leaves.delete(game.membership);
  });
  assert.deepEqual(await onFirstDate(game), [stays.id]);
});

test('a spot that was given up or taken away while its date was called off stays so', async () => {
  const game = await setUpSeries(server, { members: 3, weeks: 2, capacity: 3, ...ALWAYS_OPEN });
  const { owner, players, series, dates } = game;
  const [keeps, cancels, takenOff] = players;
  for (const player of players) await player.put(`${series}/every-week`);
  await whileCalledOff(game, async () => {
    await keeps.delete(`${series}/every-week`);
    await cancels.delete(`${series}/every-week?cancelRsvps=true`);
    await owner.delete(`/events/${dates[0].id}/rsvps/${takenOff.id}`);
  });
  assert.deepEqual(await onFirstDate(game), [keeps.id]);
});

test('a cut-off that passed while the date was called off is kept to', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2, capacity: 1, ...ALWAYS_OPEN });
  const { owner, players, dates } = game;
  await rsvp(players[0], dates[0]);
  await rsvp(players[1], dates[0], { promoteUntil: await server.inMinutes(HOUR) });
  await whileCalledOff(game, async () => {
    await owner.patch(`${game.path}/members/${players[0].id}`, { status: 'removed' });
    await server.advance(2 * HOUR);
  });
  assert.deepEqual(await statesOf(players[1], dates), ['no', null]);
});

test('every week RSVPs to open dates once they lose their price, or take the player in', async () => {
  const game = await setUpSeries(server, { members: 1, weeks: 2, ...ALWAYS_OPEN });
  const { owner, players, series, dates } = game;
  const [ana] = players;
  await owner.post(`${game.path}/payout-account`, {});
  await owner.patch(`/events/${dates[0].id}`, { priceCents: 500 });
  await owner.patch(`/events/${dates[1].id}`, { audience: 'paid_members' });
  await ana.put(`${series}/every-week`);
  assert.deepEqual(await statesOf(ana, dates), [null, null]);
  await owner.patch(`/events/${dates[0].id}`, { priceCents: 0 });
  await owner.patch(`/events/${dates[1].id}`, { audience: 'members' });
  assert.deepEqual(await statesOf(ana, dates), ['going', 'going']);
});

test('every week ends, with a notice, when weeks are added that only regulars can ask for', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2 });
  const { owner, players, series } = game;
  const [regular, other] = players;
  await owner.put(`${series}/regulars/${regular.id}`);
  await other.put(`${series}/every-week`);
  await editAll(game, FIRST_COME);
  await owner.post(`${series}/dates`, { weeks: 1 });
  const dates = await owner.all(`${game.path}/events`);
  assert.deepEqual(await statesOf(regular, dates), ['asked', 'asked', 'asked']);
  assert.deepEqual(await statesOf(other, dates), ['asked', 'asked', null]);
  assert.equal((await other.get(`${series}/every-week`)).everyWeek, false);
  const [notice] = await noticesOf(other, 'every_week_ended');
  assert.match(notice.body, /whoever comes first/);
  assert.deepEqual(await noticesOf(regular, 'every_week_ended'), []);
});

test('opening a whole season at once mails a player ten results, and the inbox has them all', async () => {
  const game = await setUpSeries(server, { members: 1, weeks: 12 });
  const [ana] = game.players;
  await ana.put(`${game.series}/every-week`);
  await editAll(game, ALWAYS_OPEN);
  await server.advance(2);
  assert.equal((await noticesOf(ana, 'turn_result')).length, 12);
  assert.equal((await mailsOf(server, ana, /You’re in/)).length, 10);
});

test('a date is not short while enough asks wait for its opening', async () => {
  const game = await setUpSeries(server, { members: 2, weeks: 2, minimum: 2, opensDays: 0.5 });
  const { owner, players, dates } = game;
  for (const player of players) await rsvp(player, dates[0]);
  await advanceTo(server, addMinutes(dates[0].startsAt, -DAY));
  assert.deepEqual(await noticesOf(owner, 'short_of_players'), []);
  await players[0].put(`/events/${dates[0].id}/decline`);
  const [{ title, body }] = await noticesOf(owner, 'short_of_players');
  assert.match(`${title} ${body}`, /^1 more needed.* has 1 of the 2 players/);
});

test('a usual week mails a player one prompt, one result and one reminder, and organizers nothing', async () => {
  const game = await setUpSeries(server, { members: 4, capacity: 2, minimum: 2 });
  const { owner, players, series, dates } = game;
  const [regular, asker, decliner, silent] = players;
  const [date] = dates;
  const everyone = [owner, ...players];
  await owner.put(`${series}/regulars/${regular.id}`);
  await server.advance(HOUR);
  const before = await Promise.all(everyone.map((person) => mailsOf(server, person)));
  async function passTo(instant) {
    await advanceTo(server, instant);
    await server.advance(HOUR);
  }
  await passTo(addMinutes(date.rsvpOpensAt, -2 * DAY));
  await rsvp(asker, date);
  await decliner.put(`/events/${date.id}/decline`);
  for (const instant of [date.rsvpOpensAt, addMinutes(date.startsAt, -DAY), date.endsAt]) {
    await passTo(instant);
  }
  const mailed = async (person) =>
    (await mailsOf(server, person))
      .toReversed()
      .slice(before[everyone.indexOf(person)].length)
      .map(({ subject }) => subject.split(/[:?]/)[0]);
  assert.deepEqual(await mailed(owner), []);
  assert.deepEqual(await mailed(regular), ['You’re in', 'Coming up']);
  assert.deepEqual(await mailed(asker), ['Want a spot', 'You’re in', 'Coming up']);
  assert.deepEqual(await mailed(decliner), ['Want a spot']);
  assert.deepEqual(await mailed(silent), ['Want a spot']);
});
