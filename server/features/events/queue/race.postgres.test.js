import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { inParallel } from '#testing/inParallel.js';
import { on, startTwoProcesses, untilBlocked } from '#testing/twoProcesses.js';

const CAPACITY = 50;
const NEWCOMERS = 1500;
const LEAVERS = 500;
const CONNECTIONS = 200;

const site = await startTwoProcesses();
after(site.stop);

const signIn = (index) => async () => {
  const { url, visitor } = index % 2 ? site.second : site.first;
  const email = `p${index}@example.com`;
  return createClient(url, (await visitor.post('/auth/verify', { email, code: '000000' })).token);
};

const count = async (rows) => (await site.db.one(sql`select count(*) from ${rows}`)).count;

test('2,000 RSVPs and cancellations at once leave 50 going and a gapless queue', async () => {
  const people = await inParallel(
    20,
    Array.from({ length: LEAVERS + NEWCOMERS }, (_, index) => signIn(index)),
  );
  const { owner, path } = await setUpGame(site.first, { capacity: CAPACITY });
  const isLeaver = (index) => index % 8 < 2;
  await inParallel(
    CONNECTIONS,
    people.filter((_, index) => isLeaver(index)).map((person) => () => person.put(`${path}/rsvp`)),
  );
  assert.equal(await count(sql`rsvps where status = 'going'`), CAPACITY);
  await inParallel(
    CONNECTIONS,
    people.map((person, index) => () => person[isLeaver(index) ? 'delete' : 'put'](`${path}/rsvp`)),
  );

  const positions = (await owner.all(`${path}/rsvps?limit=100`)).map(({ position }) => position);
  const queue = Array.from({ length: NEWCOMERS - CAPACITY }, (_, index) => index + 1);
  assert.deepEqual(positions, [...Array(CAPACITY).fill(null), ...queue]);
  const { rsvpCount, waitlistCount } = await owner.get(path);
  assert.deepEqual([rsvpCount, waitlistCount], [CAPACITY, queue.length]);
  assert.equal(
    await count(sql`notifications where kind = 'promoted'`),
    await count(sql`queue_history where action = 'promoted'`),
  );
});

/** Holds the event's row until a request for its one spot is under way in each process. */
async function raceForLastSpot({ first, second, db }) {
  const { event } = await setUpGame(first, { capacity: 1 });
  const [ada, ben] = await first.people(2);
  let answers;
  await db.transaction(async (held) => {
    await held.run(sql`select from events where id = ${event.id} for no key update`);
    answers = Promise.all([rsvp(ada, event), rsvp(on(second, ben), event)]);
    await untilBlocked(db, 2);
  });
  return (await answers).map(({ status }) => status).sort();
}

test('of two people who ask two processes for the last spot, one gets it', async () => {
  assert.deepEqual(await raceForLastSpot(site), ['going', 'waitlist']);
});

test('the same race oversells once the event’s lock is taken out', async (t) => {
  const nodeArgs = ['--import', import.meta.resolve('#testing/withoutEventLock.js')];
  const unlocked = await startTwoProcesses({ nodeArgs });
  t.after(unlocked.stop);
  assert.deepEqual(await raceForLastSpot(unlocked), ['going', 'going']);
});
