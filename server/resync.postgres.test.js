import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { startServerOnPostgres } from '#testing/serverOnPostgres.js';

test('open apps are told to fetch again once their server hears hints again', async (t) => {
  const server = await startServerOnPostgres(t);
  const sockets = await Promise.all((await server.people(2)).map((person) => person.socket()));
  await server.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await Promise.all(sockets.map((socket) => socket.next('resync')));
});
