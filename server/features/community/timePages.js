import { id } from '#core/schemas/fields.js';
import { cursorInstant, pageQuery, toPage } from '#platform/http/paging.js';
import { empty, raw, sql } from '#platform/sql.js';

export const timePageQuery = pageQuery(cursorInstant, id);

/** A page of `select`, which ends in a WHERE clause, in the order that `alias`'s rows were made. */
export async function pageByTime({ db }, alias, { limit, cursor, oldestFirst }, select) {
  const row = raw(alias);
  const [beyond, direction] = (oldestFirst ? ['>', 'asc'] : ['<', 'desc']).map(raw);
  const rows = await db.all(sql`
    ${select}
    ${cursor ? sql`and (${row}.created_at, ${row}.id) ${beyond} (${cursor[0]}, ${cursor[1]})` : empty}
    order by ${row}.created_at ${direction}, ${row}.id ${direction} limit ${limit + 1}`);
  return toPage(rows, limit, (last) => [last.createdAt, last.id]);
}
