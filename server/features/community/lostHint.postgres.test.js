import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { club, say } from '#testing/community.js';
import { startServerOnPostgres } from '#testing/serverOnPostgres.js';

test('a message whose deletion was never hinted still leaves open chats', async (t) => {
  const server = await startServerOnPostgres(t);
  const { owner, group } = await club(server);
  const socket = await owner.socket();
  const { id } = await say(socket, group, 'Regretted');

  await server.db.run(sql`update messages set body = '', deleted_at = ${await server.now()}`);
  // The listener looks at everything when it comes back, which spares the test a wait.
  await server.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await socket.next('message_deleted', (frame) => frame.id === id);
});
