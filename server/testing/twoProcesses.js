import assert from 'node:assert/strict';
import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { sql } from '#platform/sql.js';
import { createClient } from './client.js';
import { createPostgresDatabase } from './databases.js';
import { eventually } from './eventually.js';
import { startProcess } from './process.js';

/** Two demo processes on a new PostgreSQL database, and a `db` of the test's own beside them. */
export async function startTwoProcesses({ nodeArgs } = {}) {
  const { url, drop } = await createPostgresDatabase();
  const start = () =>
    startProcess(['demo', '--port', '0', '--empty', '--database', url], { nodeArgs });
  const [first, second] = await Promise.all([start(), start()]);
  const engine = connectPostgres(url);
  return {
    first,
    second,
    db: createDatabase(engine),
    stop: () => Promise.all([first.stop(), second.stop(), engine.close()]).then(drop),
  };
}

/** The same person, as a client of this process. */
export const on = (server, person) => ({ ...person, ...createClient(server.url, person.token) });

/** Resolves once so many of the database's sessions are waiting for a lock. */
export const untilBlocked = (db, sessions) =>
  eventually(async () => {
    const { count } = await db.one(sql`
      select count(*) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    assert.equal(count, sessions);
  });
