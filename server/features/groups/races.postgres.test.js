import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from '#platform/sql.js';
import { clubOf } from '#testing/groups.js';
import { histories, MOVE_NAMES, PEOPLE, playHistory } from '#testing/membershipHistories.js';
import { on, startTwoProcesses, untilBlocked } from '#testing/twoProcesses.js';
import { lockGroup } from './locks.js';

const { first, second, db, stop } = await startTwoProcesses();
after(stop);

const atSecond = (person) => on(second, person);

test('a join that arrives while the group is turning private becomes a request', async () => {
  const club = await clubOf(first);
  const sam = await first.person();
  let join;
  await db.transaction(async (held) => {
    await lockGroup({ db: held }, club.group.id);
    join = sam.put(club.membership);
    await untilBlocked(db, 1);
    await held.run(sql`update groups set visibility = 'private' where id = ${club.group.id}`);
  });
  assert.equal((await join).status, 'pending');
  assert.equal(await club.count(), 1);
});

test('an account deleted while it joins, RSVPs and inherits leaves nothing behind', async () => {
  const clubs = await Promise.all(Array.from({ length: 10 }, () => clubOf(first)));
  const other = await clubOf(first);
  const event = await first.event(other.owner, other.group);
  const outcomes = await Promise.all(
    clubs.map(async (club) => {
      const sam = await club.add('Sam');
      const answers = await Promise.all([
        atSecond(sam).try.delete('/account'),
        sam.try.put(other.membership),
        sam.try.put(`/events/${event.id}/rsvp`),
        club.owner.try.patch(club.of(sam), { role: 'owner' }),
      ]);
      assert.ok(answers.every(({ status }) => status < 500));
      const deleted = answers[0].status === 204;
      assert.equal((await club.owner.get(club.path)).ownerId, deleted ? club.owner.id : sam.id);
      return deleted;
    }),
  );
  const survivors = outcomes.filter((deleted) => !deleted).length;
  assert.equal(await other.count(), 1 + survivors);
  assert.equal((await other.owner.get(`/events/${event.id}`)).rsvpCount, survivors);
});

test('joins, leaves, removals, transfers and RSVPs race on two processes without harm', async () => {
  const people = await first.people(PEOPLE);
  const world = { scene: first, db, casts: [people, people.map(atSecond)], succeeded: new Set() };
  await fc.assert(
    fc.asyncProperty(histories(14), (rounds) => playHistory(world, rounds)),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );
  assert.deepEqual(world.succeeded, new Set(MOVE_NAMES));

  // A deadlock is retried, so only PostgreSQL's own count shows it. A session reports as it ends.
  await Promise.all([first.stop(), second.stop()]);
  const { deadlocks } = await db.one(sql`
    select deadlocks from pg_stat_database where datname = current_database()`);
  assert.equal(deadlocks, 0);
});
