import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '#platform/sql.js';
import { noticesOf } from '#testing/inbox.js';
import { setUpSeason } from '#testing/season.js';
import { on, startTwoProcesses, untilBlocked } from '#testing/twoProcesses.js';

const { first, second, db, stop } = await startTwoProcesses();
after(stop);

// Each race has a player of its own, who owes 6.00 for each of two dates.
const club = await setUpSeason(first, Array(8).fill('Sample Player'));
const [olga, kim] = [club.owner, on(second, await club.add('Kim', 'admin'))];
const dates = [await club.played(club.players), await club.played(club.players)];
const [date] = dates;

/** Sends the requests so that they wait for a date's lock, and get it in this order. */
async function inOrder(requests) {
  const answers = [];
  await db.transaction(async (tx) => {
    await tx.run(sql`select from events where id = ${date.id} for update`);
    for (const request of requests) await untilBlocked(db, answers.push(request()));
  });
  return (await Promise.all(answers)).map(({ status }) => status);
}

const ACTIONS = {
  settle: (who, player) => who.try.post(`${club.duesOf(player)}/settle`, { owesCents: 1200 }),
  waive: (who, player) => who.try.put(`${club.duesOf(player)}/waivers/${date.id}`),
  paid: (who, { id }) => who.try.patch(`/events/${date.id}/rsvps/${id}`, { paid: true }),
  here: (who, { id }) => who.try.patch(`/events/${date.id}/rsvps/${id}`, { here: true }),
};

// The first action, the second, their answers, what is then owed, and the date's ticks.
const RACES = [
  ['settle', 'settle', [200, 409], 0, { here: false, paid: true }],
  ['settle', 'here', [200, 200], 0, { here: true, paid: true }],
  ['here', 'settle', [200, 200], 0, { here: true, paid: true }],
  ['paid', 'settle', [200, 409], 600, { here: false, paid: true }],
  ['waive', 'settle', [200, 409], 600, { here: false, paid: false }],
  ['waive', 'here', [200, 200], 600, { here: true, paid: false }],
  ['here', 'paid', [200, 200], 600, { here: true, paid: true }],
];

for (const [index, [one, other, statuses, owed, ticks]] of RACES.entries()) {
  test(`two organizers who send ${one} and ${other} at once lose nothing and count nothing twice`, async () => {
    const player = club.players[index];
    const requests = [() => ACTIONS[one](olga, player), () => ACTIONS[other](kim, player)];
    assert.deepEqual(await inOrder(requests), statuses);
    assert.equal((await player.all('/me/dues'))[0]?.owesCents ?? 0, owed);
    const roster = await olga.all(`/events/${date.id}/rsvps`);
    const { here, paid } = roster.find(({ userId }) => userId === player.id);
    assert.deepEqual({ here, paid }, ticks);
  });
}

test('two organizers who remind at once send one reminder', async () => {
  const player = club.players.at(-1);
  const answers = await Promise.all(
    [olga, kim, olga, kim].map((who) => who.try.post(`${club.duesOf(player)}/remind`)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 429, 429, 429]);
  assert.equal((await noticesOf(player, 'dues_reminder')).length, 1);
});
