import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';
import { empty, raw, sql } from '#platform/sql.js';
import { notify } from '../notices/notify.js';
import { refundPayments, requestRefund, voidPayments } from '../ledger/ledger.js';

// A claim is a registration for a listing or a booking of a slot. The two differ only in their
// tables, which a `kind` names. Claims change under their item's lock, or under `lockGroup`.

export const REGISTRATIONS = {
  claims: 'registrations',
  items: 'listings',
  itemField: 'listingId',
  itemId: raw('listing_id'),
  taken: raw('taken_count'),
  described: sql`(
    select id, starts_at, title, time_zone, venue_label, plan_id, '/listing/' || id as link
    from listings)`,
};

export const BOOKINGS = {
  claims: 'bookings',
  items: 'slots',
  itemField: 'slotId',
  itemId: raw('slot_id'),
  taken: raw('booked_count'),
  described: sql`(
    select s.id, s.starts_at, x.title, x.time_zone, x.venue_label, null::uuid as plan_id,
      '/experience/' || x.id as link
    from slots s join experiences x on x.id = s.experience_id)`,
};

/** The statuses in which a claim takes spots. */
export const LIVE = sql`('pending_payment', 'confirmed')`;

export const myClaim = z.object({
  id: z.string(),
  status: z.string(),
  quantity: z.int(),
  paymentId: z.string().nullable(),
  holdExpiresAt: instant.nullable(),
  unpaidHolds: z.int().describe('How many of my holds in a row went unpaid before this one'),
});

/** `myClaim` of the row joined as `claim`, or null. */
export const myClaimJson = sql`
  case when claim.id is not null then json_build_object(
    'id', claim.id, 'status', claim.status, 'quantity', claim.quantity,
    'paymentId', claim.payment_id, 'unpaidHolds', claim.unpaid_holds,
    'holdExpiresAt', iso(claim.hold_expires_at)) end`;

export const myClaimJoin = (kind, itemId, userId) => sql`
  left join ${raw(kind.claims)} claim
    on claim.${kind.itemId} = ${itemId} and claim.user_id = ${userId} and claim.status in ${LIVE}`;

/** SQL for whom to notify about these items: each person on them once, with their earliest. */
export const peopleOn = (kind, itemIds) => sql`
  select distinct on (user_id) user_id, group_id, item.id as item_id, item.starts_at
  from ${raw(kind.claims)} claim join ${kind.described} item on item.id = ${kind.itemId}
  where ${kind.itemId} = any (${itemIds}::uuid[]) and status in ${LIVE} and item.plan_id is null
  order by user_id, item.starts_at`;

/** SQL for what cancelling an item would send back. */
export const refundableOn = (itemId) => sql`(
  select coalesce(sum(total_cents), 0) from payments
  where item_id = ${itemId} and status = 'succeeded' and period_days is null)`;

/** Ends the item's live claims that meet `condition`, and frees their spots. */
export const endClaims = ({ db, clock }, kind, itemId, condition, { refunded }) =>
  db.all(sql`
    with ended as (
      update ${raw(kind.claims)} claim
      set status = case when ${refunded} and status = 'confirmed'
          and (select total_cents > 0 from payments where id = claim.payment_id)
          then 'refunded' else 'cancelled' end,
        hold_expires_at = case when status = 'pending_payment'
          then least(hold_expires_at, ${clock.now()}) end,
        remind_at = null
      where ${kind.itemId} = ${itemId} and status in ${LIVE} ${condition} returning *),
    counted as (
      update ${raw(kind.items)}
      set ${kind.taken} = ${kind.taken} - (select coalesce(sum(quantity), 0) from ended)
      where id = ${itemId})
    select * from ended`);

/**
 * Takes everyone, or `userIds`, off an item. With a `notice` it is the organizers' doing, so they
 * are told and refunded; without one, what they paid becomes a refund request. Those who have
 * bought a membership through the item stay, since their time does not depend on it.
 */
export async function dropClaims(tx, kind, { id: itemId, planId }, { userIds, reason, notice }) {
  const condition = sql`${userIds ? sql`and user_id = any (${userIds}::uuid[])` : empty}
    ${planId ? sql`and status = 'pending_payment'` : empty}`;
  const ended = await endClaims(tx, kind, itemId, condition, { refunded: Boolean(notice) });
  const paymentIds = ended.map(({ paymentId }) => paymentId);
  const droppedIds = ended.map(({ userId }) => userId);
  await voidPayments(tx, itemId, droppedIds);
  if (!notice) {
    for (const paymentId of paymentIds) await requestRefund(tx, paymentId);
    return;
  }
  await notify(
    tx,
    ended.map(({ userId, groupId }) => ({
      kind: 'item_cancelled',
      userId,
      groupId,
      itemId,
      ...notice,
    })),
  );
  await refundPayments(tx, paymentIds, reason);
}
