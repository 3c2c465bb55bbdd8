import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase } from '#platform/database/index.js';
import { migrate, MIGRATIONS } from '#platform/database/migrate.js';
import { connectPostgres } from '#platform/database/postgres.js';

const VERSION = 999;
// Against the order in which requests lock them, and slowly, which invites a deadlock.
const TABLES = ['notifications', 'payments', 'rsvps', 'events', 'memberships', 'groups', 'users'];

/** Does what the first process of a newer release does: it adds columns under the running ones. */
export async function migrateFurther(databaseUrl) {
  const folder = await mkdtemp(join(tmpdir(), 'drill-migrations-'));
  const steps = TABLES.map(
    (table) => `alter table ${table} add column drill_${Date.now()} int; select pg_sleep(0.2);`,
  );
  await cp(MIGRATIONS, folder, { recursive: true });
  await writeFile(join(folder, `${VERSION}.do.drill.sql`), steps.join('\n'));
  const engine = connectPostgres(databaseUrl);
  const db = createDatabase(engine);
  try {
    await migrate(db, 'live', folder);
    // Or the processes that later faults kill would refuse to start.
    await db.script(`delete from schemaversion where version = ${VERSION}`);
  } finally {
    await Promise.all([engine.close(), rm(folder, { recursive: true })]);
  }
}
