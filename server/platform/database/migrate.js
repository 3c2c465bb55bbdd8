import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { SetupError } from '../setupError.js';
import { sql } from '../sql.js';
import { CLOSE_GATE } from './transaction.js';

export const MIGRATIONS = fileURLToPath(new URL('../../migrations/', import.meta.url));

/** Brings the schema up to date, and marks a new database as `demo` or `live` for good. */
export function migrate(db, mode, folder = MIGRATIONS) {
  async function work(tx) {
    // Processes that start together take turns, for as long as it takes.
    await tx.script('set local lock_timeout = 0; select pg_advisory_xact_lock(0)');
    const pattern = join(folder, '/')
      .replaceAll('\\', '/')
      .replace(/[[\]{}()*?]/g, '[$&]');
    const postgrator = new Postgrator({
      driver: 'pg',
      migrationPattern: `${pattern}*.sql`,
      newline: 'LF',
      execQuery: tx.script,
    });
    const behind = (await postgrator.getMaxVersion()) - (await postgrator.getDatabaseVersion());
    if (behind < 0) {
      throw new SetupError('This database belongs to a newer release. Upgrade the program.');
    }
    if (behind > 0) await tx.script(CLOSE_GATE);
    await postgrator.migrate();

    await tx.run(sql`insert into installation (mode) values (${mode}) on conflict do nothing`);
    const installation = await tx.one(sql`select mode from installation`);
    if (installation.mode !== mode) {
      throw new SetupError(
        `This is a ${installation.mode} database, so a ${mode} server will not open it.`,
      );
    }
  }
  return db.transaction(work, { isMigration: true });
}
