import { randomUUID } from 'node:crypto';
import { conflict } from '#core/refusal.js';
import { newGroup } from '#core/schemas/groups.js';
import { foldText } from '#core/text.js';
import { insert, sql, update } from '#platform/sql.js';
import { cancelGroupEvents } from '../events/cancel.js';
import { cancelGroupMarket } from '../market/release.js';
import { AS_MEMBER, withGroupLocked } from './access.js';
import { checkCurrency, hasSold, localCurrency } from './currency.js';
import { holdings, releaseHoldings } from './holdings.js';
import { holdNewcomer } from './join.js';

const EDITABLE = [...Object.keys(newGroup.shape), 'foldedName'];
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
    await holdNewcomer(tx, id, ownerId);
    await tx.db.run(insert('groups', STORED, group));
    await tx.db.run(sql`
      insert into memberships (group_id, user_id, role, status, joined_at)
      values (${id}, ${ownerId}, 'owner', 'active', ${group.createdAt})`);
    tx.publish('memberships', ownerId);
  });
  return group;
}

async function shutOutNonMembers(tx, { groupId, actorId }) {
  const outsiders = await tx.db.all(sql`
    select user_id from ${holdings(tx.clock.now())} held where group_id = ${groupId}
    except select user_id from memberships
    where group_id = ${groupId} and status in ${AS_MEMBER}`);
  const userIds = outsiders.map(({ userId }) => userId);
  await releaseHoldings(tx, { groupId, userIds, reason: 'private', actorId });
}

export const editGroup = (ctx, { groupId, userId }, changes) =>
  withGroupLocked(ctx, 'organizer', { groupId, userId }, async (tx, before) => {
    if (changes.currency && changes.currency !== before.currency) {
      checkCurrency(changes.currency);
      if (await hasSold(tx, groupId)) {
        const currency = `This group already sells in ${before.currency}, so its currency stays.`;
        throw conflict('currency_fixed', currency, { fields: { currency } });
      }
    }
    const foldedName = changes.name && foldText(changes.name);
    await tx.db.run(
      sql`${update('groups', EDITABLE, { ...changes, foldedName })} where id = ${groupId}`,
    );
    if (changes.visibility === 'private' && before.visibility === 'public') {
      await shutOutNonMembers(tx, { groupId, actorId: userId });
    }
    tx.publish('groups', groupId);
  });

/** Cancels and refunds all that is upcoming, and hides the group for good. Under `lockGroup`. */
export async function dissolveGroup(tx, { groupId, actorId }) {
  await cancelGroupEvents(tx, { groupId, actorId });
  await cancelGroupMarket(tx, groupId);
  await tx.db.run(sql`update groups set deleted_at = ${tx.clock.now()} where id = ${groupId}`);
  tx.publish('groups', groupId);
  tx.publish('groupItems', groupId);
}

export async function deleteGroup(ctx, { groupId, userId }) {
  try {
    await withGroupLocked(ctx, 'owner', { groupId, userId }, (tx) =>
      dissolveGroup(tx, { groupId, actorId: userId }),
    );
  } catch (error) {
    const isRepeat =
      error.status === 404 &&
      (await ctx.db.one(sql`select id from groups where id = ${groupId} and owner_id = ${userId}`));
    if (!isRepeat) throw error;
  }
}
