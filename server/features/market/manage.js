import { notFound } from '#core/refusal.js';
import { raw, sql } from '#platform/sql.js';
import { authorize, authorizeLocked } from '../groups/access.js';
import { lockThenRead } from '../groups/locks.js';

/** Locks a row of one of a group's tables, after the person's standing there, and returns it. */
export async function lockItem(tx, table, id, userId) {
  const { row: item } = await lockThenRead(tx, {
    groups: sql`select group_id from ${raw(table)} where id = ${id}`,
    people: [userId],
    row: sql`select * from ${raw(table)} where id = ${id} for no key update`,
  });
  if (!item) throw notFound(table.slice(0, -1));
  return item;
}

/** Runs an organizer's `work(tx, item, standing)` on a locked row of the table. */
export const manageItem = (ctx, table, { id, userId }, work) =>
  ctx.transaction(async (tx) => {
    const item = await lockItem(tx, table, id, userId);
    return work(tx, item, await authorize(tx, 'organizer', item.groupId, userId));
  });

/** Runs an organizer's `work(tx, standing)`, which adds something to the group. */
export const addToGroup = (ctx, { groupId, userId }, work) =>
  ctx.transaction(async (tx) => {
    return work(tx, await authorizeLocked(tx, 'organizer', groupId, userId));
  });
