import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { eventually } from '#testing/eventually.js';
import { inParallel } from '#testing/inParallel.js';
import { setUpSeries } from '#testing/turns.js';
import { startTwoProcesses } from '#testing/twoProcesses.js';

const EACH = 500;
const CAPACITY = 50;
const CONNECTIONS = 100;

const site = await startTwoProcesses();
after(site.stop);
const { first, second, db } = site;

test('500 asks and 500 RSVPs racing the opening and a kill -9 end with one draw, the asks ahead', async () => {
  const game = await setUpSeries(first, { members: 0, weeks: 2, capacity: CAPACITY });
  const [{ id: eventId }] = game.dates;
  const path = `/events/${eventId}/rsvp`;
  const people = await inParallel(
    20,
    Array.from({ length: 2 * EACH }, (_, index) => async () => {
      const { url, visitor } = index % 2 ? second : first;
      const email = `p${index}@example.com`;
      const { token, user } = await visitor.post('/auth/verify', { email, code: '000000' });
      const here = createClient(url, token);
      await here.put(game.membership);
      // A request that the kill cuts off is sent again, to the process that is left.
      const send = () => here.put(path).catch(() => createClient(first.url, token).put(path));
      return { id: user.id, send };
    }),
  );
  const sendAll = (some) =>
    inParallel(
      CONNECTIONS,
      some.map(({ send }) => send),
    );
  const asks = await sendAll(people.slice(0, EACH));
  assert.ok(asks.every(({ status }) => status === 'asked'));

  // With the first process paused, the second is the one that draws. The locked table holds it
  // between storing the places and storing the results, which is where it is killed.
  let rsvps;
  await db.transaction(async (held) => {
    await held.run(sql`lock table notifications in share mode`);
    process.kill(first.pid, 'SIGSTOP');
    try {
      await db.run(
        sql`update events set rsvp_opens_at = now() - interval '1 second' where id = ${eventId}`,
      );
      rsvps = sendAll(people.slice(EACH));
      await eventually(async () =>
        assert.ok(
          await db.one(sql`
          select pid from pg_locks where relation = 'notifications'::regclass and not granted
            and pid in (select pid from pg_locks where relation = 'rsvps'::regclass and mode = 'RowExclusiveLock')`),
        ),
      );
      await second.stop('SIGKILL');
    } finally {
      process.kill(first.pid, 'SIGCONT');
    }
  });
  assert.ok((await rsvps).every(({ status }) => status === 'waitlist'));

  const roster = await game.roster({ id: eventId });
  const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
  assert.deepEqual(
    roster.map(({ turn }) => turn?.rank),
    [...upTo(EACH), ...Array(EACH).fill(undefined)],
  );
  assert.deepEqual(
    roster.map(({ position }) => position),
    [...Array(CAPACITY).fill(null), ...upTo(2 * EACH - CAPACITY)],
  );
  const askerIds = people
    .slice(0, EACH)
    .map(({ id }) => id)
    .sort();
  for (const rows of [
    sql`select user_id as id from notifications where kind = 'turn_result'`,
    sql`select person_id as id from queue_history where reason = 'turn'`,
  ]) {
    assert.deepEqual((await db.all(rows)).map(({ id }) => id).sort(), askerIds);
  }
});
