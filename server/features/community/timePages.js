import { id } from '#core/schemas/fields.js';
import { afterCursor, cursorInstant, pageQuery, toPage } from '#platform/http/paging.js';
import { raw, sql } from '#platform/sql.js';

export const timePageQuery = pageQuery(cursorInstant, id);

/** A page of `select`, which ends in a WHERE clause, in the order that `alias`'s rows were made. */
export async function pageByTime({ db }, alias, { limit, cursor, oldestFirst }, select) {
  const row = raw(alias);
  const order = oldestFirst ? 'asc' : 'desc';
  const rows = await db.all(sql`
    ${select}
    ${afterCursor(cursor, sql`${row}.created_at, ${row}.id`, order)}
    order by ${row}.created_at ${raw(order)}, ${row}.id ${raw(order)} limit ${limit + 1}`);
  return toPage(rows, limit, (last) => [last.createdAt, last.id]);
}
