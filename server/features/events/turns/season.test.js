import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '#core/time.js';
import { cancelRsvp, rsvp } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries } from '#testing/turns.js';

const WEEKS = 26;

const server = await startTestServer();

for (const opensDays of [3, 10]) {
  test(`28 who ask for 14 spots each play 13 times, with dates opening ${opensDays} days ahead`, async () => {
    const game = await setUpSeries(server, { members: 28, weeks: WEEKS, capacity: 14, opensDays });
    await Promise.all(game.players.map((player) => player.put(`${game.series}/every-week`)));
    await advanceTo(server, game.dates.at(-1).rsvpOpensAt);
    const entries = (await Promise.all(game.dates.map(game.roster))).flat();
    const played = ({ id }) =>
      entries.filter((e) => e.userId === id && e.status === 'going').length;
    assert.deepEqual(game.players.map(played), Array(28).fill(13));
  });
}

test('through a season of comings and goings, whoever missed out goes ahead of whoever played', async () => {
  const game = await setUpSeries(server, { members: 16, weeks: WEEKS, capacity: 6 });
  const { owner, players, dates, series } = game;
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 20270106, numRuns: 5000 }).values();
  const chance = (percent) => rolls.next().value < percent;
  const byId = new Map(players.map((player) => [player.id, player]));
  const regulars = players.slice(0, 2).map(({ id }) => id);
  for (const id of regulars) await owner.put(`${series}/regulars/${id}`);

  // Kept by hand, from what each person did and saw.
  const missedSinceSpot = new Map(players.map(({ id }) => [id, 0]));
  let last = { missed: new Set(), hadSpot: new Set() };
  let pairs = 0;
  const away = new Set();

  for (const date of dates) {
    for (const player of players.slice(regulars.length)) {
      if (chance(away.has(player) ? 40 : 6)) {
        if (away.delete(player)) await player.put(game.membership);
        else await player.delete(game.membership).then(() => away.add(player));
      }
      if (!away.has(player) && chance(80)) await rsvp(player, date);
    }
    await advanceTo(server, date.rsvpOpensAt);
    const drawn = await game.roster(date);
    const others = drawn.filter(({ userId }) => !regulars.includes(userId));
    assert.deepEqual(drawn.slice(regulars.length), others);
    for (const [index, { userId, turn }] of others.entries()) {
      assert.equal(turn.missedOut, missedSinceSpot.get(userId));
      if (!last.missed.has(userId)) continue;
      assert.ok(others.slice(0, index).every((ahead) => !last.hadSpot.has(ahead.userId)));
      pairs += others.filter((other) => last.hadSpot.has(other.userId)).length;
    }

    const idsOf = (entries, wanted) =>
      entries.filter(({ status }) => status === wanted).map(({ userId }) => userId);
    for (const { userId } of drawn) if (chance(8)) await cancelRsvp(byId.get(userId), date);
    await advanceTo(server, date.startsAt, -DAY + 1);
    const dayBefore = await game.roster(date);
    for (const id of idsOf(dayBefore, 'going'))
      if (chance(12)) await cancelRsvp(byId.get(id), date);
    for (const { userId, confirmed } of await game.roster(date)) {
      if (!confirmed && chance(40)) await cancelRsvp(byId.get(userId), date);
    }
    const hadSpot = new Set(idsOf([...dayBefore, ...(await game.roster(date))], 'going'));
    const missed = new Set(idsOf(dayBefore, 'waitlist').filter((id) => !hadSpot.has(id)));
    for (const id of hadSpot) missedSinceSpot.set(id, 0);
    for (const id of missed) missedSinceSpot.set(id, missedSinceSpot.get(id) + 1);
    last = { missed, hadSpot };
  }
  assert.ok(pairs > 50, `only ${pairs} pairs were compared`);
});
