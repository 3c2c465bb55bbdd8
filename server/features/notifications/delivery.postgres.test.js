import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { club } from '#testing/community.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { cancelRsvp, setUpGame } from '#testing/events.js';
import { eventually } from '#testing/eventually.js';
import { inboxOf } from '#testing/inbox.js';
import { startDemoProcess } from '#testing/process.js';
import { on } from '#testing/twoProcesses.js';

const database = await createPostgresDatabase();
const db = new pg.Client(database.url);
await db.connect();
after(() => db.end().then(database.drop));

async function start(t) {
  const server = await startDemoProcess('--database', database.url);
  t.after(() => server.stop());
  return server;
}

const subjectsFor = async (server, person) =>
  (await server.mail(person.email)).map(({ subject }) => subject);

test('a server killed between a promotion and its delivery delivers it after a restart, once', async (t) => {
  const doomed = await start(t);
  const { event, players } = await setUpGame(doomed, { capacity: 1 }, 2);
  await cancelRsvp(players[0], event);
  await doomed.stop('SIGKILL');

  const server = await start(t);
  const sam = on(server, players[1]);
  const frame = await (await sam.socket()).next('notification');
  assert.deepEqual([frame.kind, frame.eventId], ['promoted', event.id]);
  assert.deepEqual(
    (await inboxOf(server, sam)).map(({ id }) => id),
    [frame.id],
  );
  await server.advance(10);
  assert.deepEqual(await subjectsFor(server, sam), [frame.title]);
});

test('what happens on one process reaches a socket on another, and is mailed once', async (t) => {
  const [here, there] = [await start(t), await start(t)];
  const { owner, group, event, players } = await setUpGame(here, { capacity: 1 }, 2);
  const sam = on(there, players[1]);
  await sam.put(`/groups/${group.id}/membership`);
  const socket = await sam.socket();
  await socket.next('inbox');

  await cancelRsvp(players[0], event);
  const promotion = await socket.next('notification');
  assert.deepEqual([promotion.kind, promotion.missed], ['promoted', false]);
  socket.frames.length = 0;
  await here.event(owner, group);
  await Promise.all([socket.next('notification'), socket.next('following')]);

  await here.advance(1);
  await there.advance(0);
  assert.deepEqual(await subjectsFor(here, sam), [promotion.title]);
});

test('a server killed halfway through telling a large group tells everyone once', async (t) => {
  const doomed = await start(t);
  const { owner, group } = await club(doomed);
  // Storing the notification of the very last member waits for a lock that this test holds.
  await db.query(`
    with crowd as (
      insert into users (id, created_at) select gen_random_uuid(), now() from generate_series(1, 6000)
      union all select 'ffffffff-ffff-ffff-ffff-ffffffffffff', now() returning id)
    insert into memberships (group_id, user_id, status, joined_at)
    select '${group.id}', id, 'active', now() from crowd;
    create function stall() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(99, 99); return new; end';
    create trigger stall before insert on notifications for each row
      when (new.user_id = 'ffffffff-ffff-ffff-ffff-ffffffffffff') execute function stall();
    select pg_advisory_lock(99, 99)`);
  const event = await doomed.event(owner, group);
  const told = async () => {
    const counts = 'count(*)::int as entries, count(distinct user_id)::int as people';
    return (await db.query(`select ${counts} from notifications where event_id = $1`, [event.id]))
      .rows[0];
  };
  await eventually(async () => assert.ok((await told()).people > 0));
  await doomed.stop('SIGKILL');
  await db.query('select pg_advisory_unlock(99, 99)');
  assert.ok((await told()).people < 6001);

  await (await start(t)).advance(0);
  assert.deepEqual(await told(), { entries: 6001, people: 6001 });
});
