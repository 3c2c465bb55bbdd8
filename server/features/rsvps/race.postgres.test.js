import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createClient } from '#testing/client.js';
import { createPostgresDatabase, needsPostgres } from '#testing/databases.js';
import { startProcess } from '#testing/process.js';

const CAPACITY = 50;
const NEWCOMERS = 1500;
const LEAVERS = 500;
const CONNECTIONS = 200;

/** Runs the tasks with this many under way at any time. */
async function inParallel(width, tasks) {
  const waiting = tasks.entries();
  const results = [];
  const work = async () => {
    for (const [index, task] of waiting) results[index] = await task();
  };
  await Promise.all(Array.from({ length: width }, work));
  return results;
}

/** Two processes take 2,000 RSVPs and cancellations for one event at once. */
async function race(t, nodeArgs) {
  const database = await createPostgresDatabase();
  const flags = ['demo', '--port', '0', '--empty', '--database', database.url];
  const servers = await Promise.all([0, 1].map(() => startProcess(flags, { nodeArgs })));
  const sql = new pg.Client(database.url);
  await sql.connect();
  t.after(async () => {
    await Promise.all([sql.end(), ...servers.map((server) => server.stop())]);
    await database.drop();
  });

  const signIn = (index) => async () => {
    const { url, visitor } = servers[index % 2];
    const { token } = await visitor.post('/auth/verify', {
      email: `p${index}@example.com`,
      code: '000000',
    });
    return createClient(url, token);
  };
  const people = await inParallel(
    20,
    Array.from({ length: LEAVERS + NEWCOMERS }, (_, index) => signIn(index)),
  );
  const owner = await servers[0].person();
  const event = await servers[0].event(owner, await servers[0].group(owner), {
    capacity: CAPACITY,
  });
  const path = `/events/${event.id}`;

  const isLeaver = (index) => index % 8 < 2;
  await inParallel(
    CONNECTIONS,
    people.filter((_, index) => isLeaver(index)).map((person) => () => person.put(`${path}/rsvp`)),
  );
  const count = async (query) => Number((await sql.query(query)).rows[0].count);
  const going = () => count(`select count(*) from rsvps where status = 'going'`);
  const goingAtFirst = await going();
  await inParallel(
    CONNECTIONS,
    people.map((person, index) => () => person[isLeaver(index) ? 'delete' : 'put'](`${path}/rsvp`)),
  );
  return { owner, path, count, mostGoing: Math.max(goingAtFirst, await going()) };
}

test(
  '2,000 RSVPs and cancellations at once leave 50 going and a gapless queue',
  needsPostgres,
  async (t) => {
    const { owner, path, count, mostGoing } = await race(t);
    assert.equal(mostGoing, CAPACITY);
    const positions = (await owner.all(`${path}/rsvps?limit=100`)).map(({ position }) => position);
    const queue = Array.from({ length: NEWCOMERS - CAPACITY }, (_, index) => index + 1);
    assert.deepEqual(positions, [...Array(CAPACITY).fill(null), ...queue]);
    const { rsvpCount, waitlistCount } = await owner.get(path);
    assert.deepEqual([rsvpCount, waitlistCount], [CAPACITY, queue.length]);
    assert.equal(
      await count(`select count(*) from notifications where kind = 'promoted'`),
      await count(`select count(*) from queue_history where action = 'promoted'`),
    );
  },
);

test('the same race oversells once the event’s lock is taken out', needsPostgres, async (t) => {
  const { mostGoing } = await race(t, [
    '--import',
    import.meta.resolve('#testing/withoutEventLock.js'),
  ]);
  assert.ok(mostGoing > CAPACITY, `${mostGoing} were going`);
});
