import { raw, sql } from './sql.js';

/**
 * Takes due rows of a table with `id`, `due_at` and `attempts`, for work outside the database.
 * Each row's next try is set beforehand (after 1, 2, 4 … 60 minutes), so a failure or a crash
 * needs no handling, and success only has to clear `due_at` or delete the row.
 */
export function leaseDue({ db, clock }, table, limit) {
  const now = clock.now();
  return db.all(sql`
    update ${raw(table)}
    set attempts = attempts + 1,
      due_at = ${now}::timestamptz + least(power(2, least(attempts, 6)), 60) * interval '1 minute'
    where id = any (array(
      select id from ${raw(table)} where due_at <= ${now}
      order by due_at limit ${limit} for no key update skip locked))
    returning *`);
}
