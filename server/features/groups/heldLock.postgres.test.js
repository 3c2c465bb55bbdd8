import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rsvp, setUpGame } from '#testing/events.js';
import { eventually } from '#testing/eventually.js';
import { doMainJob } from '#testing/mainJob.js';
import { refusalOf } from '#testing/market.js';
import { startServerOnPostgres } from '#testing/serverOnPostgres.js';
import { untilBlocked } from '#testing/twoProcesses.js';
import { lockGroup, lockPerson } from './locks.js';

const join = (person, group) => person.try.put(`/groups/${group.id}/membership`);

/** Requests of every kind that need the group's lock. */
const crowd = ({ group, path, owner }, people) =>
  people.flatMap((person, n) => [
    join(person, group),
    person.try.put(`${path}/rsvp`),
    owner.try.patch(`/groups/${group.id}`, { description: `Edit ${n}` }),
  ]);

const statusesOf = async (replies) => [
  ...new Set((await Promise.all(replies)).map((r) => r.status)),
];

test('while hundreds wait for one group and one person, nobody else does', async (t) => {
  // No wait ends by itself, so whatever gets an answer was not behind one.
  const server = await startServerOnPostgres(t, { lockMs: 120_000, lineMs: 120_000 });
  const [held, other] = [await setUpGame(server), await setUpGame(server)];
  const [editor, ...people] = await server.people(31);
  let waiting;
  let answered = 0;

  await server.db.transaction(async (db) => {
    await lockPerson({ db }, editor.id);
    await lockGroup({ db }, held.group.id);
    const edits = Array.from({ length: 150 }, (_, n) =>
      editor.try.patch('/me', { displayName: `Name ${n}` }),
    );
    // These arrive among the others, and so share their batches.
    const joins = people.map((person) => [join(person, held.group), join(person, other.group)]);
    waiting = [...edits, ...joins.map(([stuck]) => stuck), ...crowd(held, people)];
    for (const reply of waiting) reply.then(() => answered++);

    assert.deepEqual(await statusesOf(joins.map(([, free]) => free)), [200]);
    await untilBlocked(server.db, 4);
    await Promise.all(people.map((person) => rsvp(person, other.event)));
    await doMainJob(server);
    await eventually(() => server.visitor.get('/health'));
    assert.equal(answered, 0);
  });
  assert.deepEqual(await statusesOf(waiting), [200]);
  assert.equal((await held.owner.get(held.path)).rsvpCount, people.length);
});

test('a wait for a lock that stays held ends in a 503, and nothing is stored', async (t) => {
  const server = await startServerOnPostgres(t, { lockMs: 500, lineMs: 1000 });
  const game = await setUpGame(server);
  const people = await server.people(20);
  await server.db.transaction(async (db) => {
    await lockGroup({ db }, game.group.id);
    const replies = await Promise.all(crowd(game, people));
    assert.deepEqual([...new Set(replies.map(refusalOf))], ['503 unavailable']);
  });
  assert.equal((await game.owner.get(game.path)).rsvpCount, 0);
  assert.equal((await rsvp(people[0], game.event)).status, 'going');
});
