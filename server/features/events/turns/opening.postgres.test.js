import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { eventually } from '#testing/eventually.js';
import { inParallel } from '#testing/inParallel.js';
import { setUpSeries } from '#testing/turns.js';
import { startTwoProcesses } from '#testing/twoProcesses.js';

const EACH = 500;
// So many more send their request while the date opens, and may land on either side of that.
const RACERS = 100;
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
    Array.from({ length: 2 * EACH + RACERS }, (_, index) => async () => {
      const isAroundOpening = index >= EACH - RACERS && index < EACH + RACERS;
      const { url, visitor } = index % 2 || isAroundOpening ? second : first;
      const email = `p${index}@example.com`;
      const { token } = await visitor.post('/auth/verify', { email, code: '000000' });
      const here = createClient(url, token);
      await here.put(game.membership);
      // A request that the kill cuts off is sent again, to the process that is left.
      return () => here.put(path).catch(() => createClient(first.url, token).put(path));
    }),
  );
  const sendAll = (some) => inParallel(CONNECTIONS, some);
  const early = await sendAll(people.slice(0, EACH - RACERS));

  // With the first process paused, the second is the one that draws. The locked table holds it
  // between storing the places and storing the results, which is where it is killed.
  let racing, late;
  await db.transaction(async (held) => {
    await held.run(sql`lock table notifications in share mode`);
    process.kill(first.pid, 'SIGSTOP');
    try {
      // The date opens at the 500th ask's answer, with further requests under way.
      let answered = early.length;
      await new Promise((open) => {
        const racers = people.slice(EACH - RACERS, EACH + RACERS);
        const counted = (send) => () => send().finally(() => ++answered === EACH && open());
        racing = inParallel(20, racers.map(counted));
      });
      await db.run(
        sql`update events set rsvp_opens_at = now() - interval '1 second' where id = ${eventId}`,
      );
      late = sendAll(people.slice(EACH + RACERS));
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
  // An ask whose answer the kill cut off has had its turn by the time that it is sent again.
  const isAsk = ({ status, turn }) => status === 'asked' || turn !== null;
  const replies = [...early, ...(await racing), ...(await late)];
  const asks = replies.filter(isAsk);
  assert.ok(asks.length >= EACH && asks.length <= EACH + RACERS);
  assert.ok(replies.every((reply) => isAsk(reply) || reply.status === 'waitlist'));

  const roster = await game.roster({ id: eventId });
  const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
  assert.deepEqual(
    roster.map(({ turn }) => turn?.rank),
    [...upTo(asks.length), ...Array(people.length - asks.length).fill(undefined)],
  );
  assert.deepEqual(
    roster.map(({ position }) => position),
    [...Array(CAPACITY).fill(null), ...upTo(people.length - CAPACITY)],
  );
  const askerIds = asks.map(({ userId }) => userId).sort();
  for (const rows of [
    sql`select user_id as id from notifications where kind = 'turn_result'`,
    sql`select person_id as id from queue_history where reason = 'turn'`,
  ]) {
    assert.deepEqual((await db.all(rows)).map(({ id }) => id).sort(), askerIds);
  }
});
