import { raw, sql } from '#platform/sql.js';
import { declineRequests, refundPayments, requestRefund } from '../ledger/ledger.js';
import { lastSeen } from '../notices/about.js';
import { BOOKINGS, dropClaims, LIVE, REGISTRATIONS } from './claims.js';
import { cancelListing, cancelSlot } from './cancel.js';
import { passOnHosting } from './hosting.js';

// The callers hold `lockGroup`, which keeps out everything else that touches the group's items.

const runningMemberships = ({ db, clock }, groupId, userIds = null) =>
  db.all(sql`
    select id from payments
    where group_id = ${groupId} and status = 'succeeded' and period_ends_at > ${clock.now()}
      and coalesce(user_id = any (${userIds}::uuid[]), true)`);

/**
 * Cancels these people's upcoming registrations and bookings in a group. `reason` is 'removed' or
 * 'private', which refund, or 'account_deleted', which asks the organizers to. What they hosted
 * passes to the owner.
 */
export async function releasePurchases(tx, { groupId, userIds, reason }) {
  for (const kind of [REGISTRATIONS, BOOKINGS]) {
    const items = await tx.db.all(sql`
      select distinct item.*
      from ${raw(kind.claims)} claim join ${kind.described} item on item.id = claim.${kind.itemId}
      where claim.group_id = ${groupId} and claim.user_id = any (${userIds}::uuid[])
        and claim.status in ${LIVE}
        and (item.starts_at > ${tx.clock.now()} or claim.status = 'pending_payment')`);
    for (const item of items) {
      const notice = reason !== 'account_deleted' && {
        facts: { reason, seen: lastSeen(item) },
        link: `/group/${groupId}`,
      };
      await dropClaims(tx, kind, item, { userIds, reason, notice });
    }
  }
  await passOnHosting(tx, { groupId, userIds });
  if (reason !== 'removed') return;
  for (const { id } of await runningMemberships(tx, groupId, userIds)) {
    await requestRefund(tx, id, 'Removed from the group with membership time left.');
  }
}

/** For leaving a private group, which sells to members only. What the person has paid for stays. */
export async function releaseUnpaidClaims(tx, { groupId, userId }) {
  for (const kind of [REGISTRATIONS, BOOKINGS]) {
    const held = await tx.db.all(sql`
      select ${kind.itemId} as id from ${raw(kind.claims)}
      where group_id = ${groupId} and user_id = ${userId} and status = 'pending_payment'`);
    for (const item of held) await dropClaims(tx, kind, item, { userIds: [userId] });
  }
}

/**
 * For deleting a group, after its events are cancelled: cancels what is upcoming, and refunds that
 * and running memberships. Requests about the past are closed, since nobody is left to answer.
 */
export async function cancelGroupMarket(tx, groupId) {
  const now = tx.clock.now();
  const [listings, slots] = await Promise.all([
    tx.db.all(sql`
      select * from listings
      where group_id = ${groupId} and status <> 'cancelled' and starts_at > ${now}`),
    tx.db.all(sql`
      select s.*, x.title, x.time_zone from experiences x join slots s on s.experience_id = x.id
      where x.group_id = ${groupId} and s.cancelled_at is null and s.starts_at > ${now}`),
    tx.db.run(sql`
      update experiences set ended_at = ${now} where group_id = ${groupId} and ended_at is null`),
  ]);
  // The group's own pages are gone, so the notices lead to the person's list.
  for (const listing of listings) await cancelListing(tx, listing, '/activities');
  for (const slot of slots) await cancelSlot(tx, slot, '/activities');

  const paymentIds = (await runningMemberships(tx, groupId)).map(({ id }) => id);
  await refundPayments(tx, paymentIds, 'item_cancelled');
  await declineRequests(tx, sql`group_id = ${groupId}`, 'The group has been deleted.');
}
