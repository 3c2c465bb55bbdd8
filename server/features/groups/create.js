import { randomUUID } from 'node:crypto';
import { newGroup } from '#core/schemas/groups.js';
import { foldText } from '#core/text.js';
import { insert, sql } from '#platform/sql.js';
import { checkCurrency, localCurrency } from './currency.js';
import { lockNewcomer } from './join.js';

export const EDITABLE = [...Object.keys(newGroup.shape), 'foldedName'];
const STORED = [...EDITABLE, 'id', 'ownerId', 'memberCount', 'createdAt'];

/** Takes the fields of `newGroup`, and resolves to the stored group. */
export async function createGroup(ctx, { id = randomUUID(), ownerId, ...fields }) {
  if (fields.currency) checkCurrency(fields.currency);
  const group = {
    ...fields,
    id,
    ownerId,
    foldedName: foldText(fields.name),
    currency: fields.currency ?? (await localCurrency(fields.lat, fields.lng)),
    memberCount: 1,
    createdAt: ctx.clock.now(),
  };
  await ctx.transaction(async (tx) => {
    await lockNewcomer(tx, id, ownerId);
    await tx.db.run(insert('groups', STORED, group));
    await tx.db.run(sql`
      insert into memberships (group_id, user_id, role, status, joined_at)
      values (${id}, ${ownerId}, 'owner', 'active', ${group.createdAt})`);
    tx.publish('memberships', ownerId);
  });
  return group;
}
