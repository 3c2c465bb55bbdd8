import { join } from 'sql-template-tag';
import * as z from 'zod';
import { badInput } from '#core/refusal.js';
import { wholeNumber } from '#core/schemas/fields.js';
import { empty, raw, sql } from '../sql.js';
import { fromQuery } from './schemas.js';

const CURSOR_MESSAGE = 'This cursor is not valid. Start again from the first page.';

/** An instant inside a cursor. */
export const cursorInstant = z.iso.datetime().refine((value) => value >= '1970');

function cursorOf(keySchemas) {
  const key = z.tuple(keySchemas);
  return z
    .string(CURSOR_MESSAGE)
    .max(1000, CURSOR_MESSAGE)
    .transform((cursor, { issues }) => {
      try {
        return key.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
      } catch {
        issues.push({ code: 'custom', message: CURSOR_MESSAGE, input: cursor });
        return z.NEVER;
      }
    });
}

/** For a route that has several lists: the sort key in a cursor, or nothing without one. */
export function readCursor(cursor, keySchemas) {
  const { data, error } = cursorOf(keySchemas).optional().safeParse(cursor);
  if (error) throw badInput({ cursor: CURSOR_MESSAGE });
  return data;
}

/** `limit` and `cursor`; the cursor arrives as the last row's sort key, checked by `keySchemas`. */
export const pageQuery = (...keySchemas) =>
  z.object({
    limit: fromQuery(wholeNumber(1, 100)).default(20),
    cursor: cursorOf(keySchemas).optional(),
  });

/** A WHERE clause's ending, for the rows that follow the cursor when sorted by the columns `key`. */
export const afterCursor = (cursor, key, order = 'asc') =>
  cursor ? sql`and (${key}) ${raw(order === 'asc' ? '>' : '<')} (${join(cursor)})` : empty;

export const pageOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });

/** Makes a page of up to `limit + 1` rows; `keyOf(row)` gives a row's sort key as an array. */
export function toPage(rows, limit, keyOf) {
  if (rows.length <= limit) return { items: rows, next: null };
  const items = rows.slice(0, limit);
  return { items, next: Buffer.from(JSON.stringify(keyOf(items.at(-1)))).toString('base64url') };
}
