import { addMinutes } from '#core/time.js';
import { empty, raw, sql } from './sql.js';

const RENEW_EVERY_MS = 20_000;

function takeLease({ db, clock }, table, id) {
  const now = clock.now();
  return db.one(sql`
    update ${table}
    set attempts = attempts + 1,
      due_at = ${now}::timestamptz + least(power(2, least(attempts, 6)), 60) * interval '1 minute'
    where id = (
      select id from ${table} where id = ${id} and due_at <= ${now} for no key update skip locked)
    returning *`);
}

function renewLease({ db, clock, log }, table, id) {
  const until = addMinutes(clock.now(), 1);
  db.run(sql`update ${table} set due_at = ${until} where id = ${id} and due_at < ${until}`).catch(
    (error) => log.warn({ err: error }, 'A lease was not renewed'),
  );
}

/**
 * A job (see job.js) for work outside the database, on the rows of a `table` with `id`, `due_at`
 * and `attempts`, or on those that meet `where`. A row's next try is set before `work(ctx, row)`
 * starts (after 1, 2, 4 … 60 minutes), and kept ahead while it runs. So a failure or a crash needs
 * no handling, and success only has to clear `due_at` or delete the row.
 */
export const leasedJob = ({ table, where, work, ...job }) => ({
  ...job,
  rows: sql`select * from ${raw(table)} ${where ? sql`where ${where}` : empty}`,
  async run(ctx, [id]) {
    const row = await takeLease(ctx, raw(table), id);
    if (!row) return 0;
    const renewal = setInterval(renewLease, RENEW_EVERY_MS, ctx, raw(table), id);
    await work(ctx, row).finally(() => clearInterval(renewal));
    return 1;
  },
});
