import { sql } from '#platform/sql.js';

/** A chore. None of these rows has any effect once its time has passed. */
export const clearExpired = {
  name: 'clear expired',
  async run({ db, clock }) {
    await db.run(sql`delete from sessions where expires_at < ${clock.now()}`);
    await db.run(sql`delete from sign_in_codes where expires_at < ${clock.now()}`);
    await db.run(sql`delete from quota_counters where resets_at < ${clock.now()}`);
  },
};
