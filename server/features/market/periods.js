import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { afterCursor, cursorInstant, pageQuery } from '#platform/http/paging.js';
import { raw, sql } from '#platform/sql.js';

export const periodQuery = pageQuery(cursorInstant, id).extend({
  when: z.enum(['upcoming', 'past'], 'Choose upcoming or past.').default('upcoming'),
});

/** The end of a query for a page of `table`: upcoming rows soonest first, or past ones latest first. */
export function pageOfPeriod(table, now, { when, limit, cursor }) {
  const [startsAt, rowId] = [raw(`${table}.starts_at`), raw(`${table}.id`)];
  const [side, order] = when === 'past' ? ['<=', 'desc'] : ['>', 'asc'];
  return sql`and ${startsAt} ${raw(side)} ${now} ${afterCursor(cursor, sql`${startsAt}, ${rowId}`, order)}
    order by ${startsAt} ${raw(order)}, ${rowId} ${raw(order)} limit ${limit + 1}`;
}
