import { conflict } from '#core/refusal.js';
import { foldText } from '#core/text.js';
import { sql, update } from '#platform/sql.js';
import { cancelGroupEvents } from '../events/cancel.js';
import { followPaymentInstructions } from '../events/duesFee.js';
import { cancelGroupMarket } from '../market/release.js';
import { AS_MEMBER, withGroupLocked } from '../groups/access.js';
import { EDITABLE } from '../groups/create.js';
import { checkCurrency, hasAmounts } from '../groups/currency.js';
import { viewChanged } from '../groups/liveViews.js';
import { announce } from '../notices/notify.js';
import { upcomingSpots, releaseSpots } from './spots.js';

const CHANGEABLE = [...EDITABLE, 'paymentInstructions'];

async function shutOutNonMembers(tx, { groupId, actorId }) {
  const outsiders = await tx.db.all(sql`
    select user_id from ${upcomingSpots(tx.clock.now())} spot where group_id = ${groupId}
    except select user_id from memberships
    where group_id = ${groupId} and status in ${AS_MEMBER}`);
  const userIds = outsiders.map(({ userId }) => userId);
  await releaseSpots(tx, { groupId, userIds, reason: 'private', actorId });
}

export const editGroup = (ctx, { groupId, userId }, changes) =>
  withGroupLocked(ctx, 'organizer', { groupId, userId }, async (tx, before) => {
    if (changes.currency && changes.currency !== before.currency) {
      checkCurrency(changes.currency);
      if (await hasAmounts(tx, groupId)) {
        const currency = `This group already has prices or fees in ${before.currency}, so its currency stays.`;
        throw conflict('currency_fixed', currency, { fields: { currency } });
      }
    }
    const foldedName = changes.name && foldText(changes.name);
    await tx.db.run(
      sql`${update('groups', CHANGEABLE, { ...changes, foldedName })} where id = ${groupId}`,
    );
    if (changes.paymentInstructions !== undefined) {
      await followPaymentInstructions(tx, groupId);
      viewChanged(tx, 'dues', groupId);
    }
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
  const cause = actorId ? { actorId, except: [actorId] } : { facts: { byOperator: true } };
  await announce(tx, { kind: 'group_deleted', groupId, link: '/activities', ...cause });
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
