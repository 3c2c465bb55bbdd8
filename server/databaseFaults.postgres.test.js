import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { eventually } from '#testing/eventually.js';
import { startFreezingProxy } from '#testing/freezingProxy.js';
import { doMainJob } from '#testing/mainJob.js';
import { refusalOf } from '#testing/market.js';
import { startDemoProcess, startProcess } from '#testing/process.js';
import { startServerOnPostgres } from '#testing/serverOnPostgres.js';
import { on, untilBlocked } from '#testing/twoProcesses.js';

const health = (server) => server.visitor.try.get('/health');

const untilHealth = (server, status, message = /./) =>
  eventually(async () => {
    const reply = await health(server);
    assert.equal(reply.status, status);
    assert.match(reply.body.message ?? 'ok', message);
  });

/** Changes a default of the database, and ends the sessions that began without it. */
const setDefault = (db, setting) =>
  db.script(`
    begin read write;
    do $$ begin execute format('alter database %I set ${setting}', current_database()); end $$;
    commit;
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);

test('columns added to the tables fail no request, and shift no value', async (t) => {
  const server = await startServerOnPostgres(t);
  const { event, path, owner } = await setUpGame(server, { capacity: 20 }, 3);
  const people = await server.people(30);
  const joined = sql`select e.*, g.name from events e join groups g on g.id = e.group_id`;
  const before = await server.ctx.db.one(joined);
  await doMainJob(server);

  await server.db.script(`
    do $$ declare name text; begin
      -- A function lists the columns of discovery's entries, and a migration would change both.
      for name in select tablename from pg_tables
        where schemaname = 'public' and tablename <> 'discovery_entries' loop
        execute format('alter table %I add column newest int default 7', name);
      end loop;
    end $$`);
  const reads = await Promise.all(people.map(() => server.ctx.db.one(joined)));
  for (const read of reads) assert.deepEqual(read, { ...before, newest: 7 });
  await Promise.all(people.map((person) => rsvp(person, event)));
  const { rsvpCount, waitlistCount } = await owner.get(path);
  assert.deepEqual([rsvpCount, waitlistCount], [20, 13]);
  await doMainJob(server);
});

test('frozen connections are logged and replaced, the listener too, and free their locks', async (t) => {
  const server = await startServerOnPostgres(t, { silenceMs: 2000, connectMs: 2000 });
  const { event, owner } = await setUpGame(server, {}, 3);
  let cutOff;
  await server.db.transaction(async (db) => {
    await db.run(sql`select from events for update`);
    cutOff = owner.try.put(`/events/${event.id}/rsvp`);
    await untilBlocked(server.db, 1);
    server.proxy.freeze({ newOnesToo: true });
  });
  assert.equal(refusalOf(await cutOff), '503 unavailable');
  await untilHealth(server, 503, /database/);
  assert.match(server.logged.join(), /connection was dropped: .*silent/);

  server.proxy.thaw();
  await untilHealth(server, 200);
  await eventually(() => rsvp(owner, event));
  let heard = false;
  server.ctx.subscribe('sample', (ids) => (heard ||= ids?.[0] === 'hello'));
  await eventually(async () => {
    await server.db.run(sql`select pg_notify('hints', '["other", "sample", ["hello"]]')`);
    assert.ok(heard);
  });
});

test('a process whose database is frozen still ends on SIGTERM', async (t) => {
  const { url, drop } = await createPostgresDatabase();
  const proxy = await startFreezingProxy(url);
  t.after(() => (proxy.stop(), drop()));
  const server = await startDemoProcess('--database', proxy.url);
  proxy.freeze({ newOnesToo: true });
  await untilHealth(server, 503);
  const exited = server.stop();
  const killer = setTimeout(() => server.stop('SIGKILL'), 40_000);
  assert.notEqual(await exited, null);
  clearTimeout(killer);
});

test('a read-only database gives 503s and /health says so, while reading goes on', async (t) => {
  const server = await startServerOnPostgres(t);
  const { owner, path } = await setUpGame(server);
  await setDefault(server.db, 'default_transaction_read_only = on');
  await untilHealth(server, 503, /cannot be written/);
  assert.equal(refusalOf(await owner.try.put(`${path}/rsvp`)), '503 unavailable');
  await eventually(() => owner.get(path));

  await setDefault(server.db, 'default_transaction_read_only = off');
  await untilHealth(server, 200);
  await eventually(() => owner.put(`${path}/rsvp`));
});

test('a full database gives 503s, and /health says so until writes have stopped failing', async (t) => {
  const server = await startServerOnPostgres(t);
  const { owner, path } = await setUpGame(server);
  // The error that PostgreSQL raises when a table cannot grow.
  await server.db.script(`
    create function no_room() returns trigger language plpgsql
    as $$ begin raise disk_full; end $$;
    create trigger no_room before insert on rsvps execute function no_room()`);
  assert.equal(refusalOf(await owner.try.put(`${path}/rsvp`)), '503 unavailable');
  await untilHealth(server, 503, /full/);

  await server.db.script('drop trigger no_room on rsvps');
  await owner.put(`${path}/rsvp`);
  const later = performance.now() + 60_000;
  t.mock.method(performance, 'now', () => later);
  await untilHealth(server, 200);
});

test('times are right on a database outside UTC, with options in its address', async (t) => {
  const { url, drop } = await createPostgresDatabase();
  const options = encodeURIComponent('-c timezone=Asia/Kolkata -c datestyle=German');
  const server = await startDemoProcess('--database', `${url}?options=${options}`);
  t.after(() => server.stop().then(drop));
  const startsAt = '2095-06-01T18:00:00.000Z';
  const { owner, path } = await setUpGame(server, { startsAt });
  assert.equal((await owner.get(path)).startsAt, startsAt);
});

test('a process whose clock is 30 s ahead keeps the database’s time', async (t) => {
  const { url, drop } = await createPostgresDatabase();
  const ahead = 'data:text/javascript,const{now}=Date;Date.now=()=>now()+30000';
  const [right, wrong] = await Promise.all([
    startDemoProcess('--database', url),
    startProcess(['demo', '--port', '0', '--empty', '--database', url], {
      nodeArgs: ['--import', ahead],
    }),
  ]);
  t.after(() => Promise.all([right.stop(), wrong.stop()]).then(drop));
  assert.ok((await wrong.now()) < addMinutes(await right.now(), 0.1));
  await eventually(() => assert.match(wrong.output(), /clock differs/));

  const rsvpOpensAt = await right.inMinutes(DAY);
  const { path } = await setUpGame(right, { rsvpOpensAt });
  const player = on(wrong, await right.person());
  await wrong.advance(DAY - 0.4);
  assert.equal((await player.try.put(`${path}/rsvp`)).status, 409);
});
