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
    select id, starts_at, title, time_zone, venue_label, '/listing/' || id as link from listings)`,
};

export const BOOKINGS = {
  claims: 'bookings',
  items: 'slots',
  itemField: 'slotId',
  itemId: raw('slot_id'),
  taken: raw('booked_count'),
  described: sql`(
    select s.id, s.starts_at, x.title, x.time_zone, x.venue_label, '/experience/' || x.id as link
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
});

/** `myClaim` of the row joined as `claim`, or null. */
export const myClaimJson = sql`
  case when claim.id is not null then json_build_object(
    'id', claim.id, 'status', claim.status, 'quantity', claim.quantity,
    'paymentId', claim.payment_id,
    'holdExpiresAt', iso(claim.hold_expires_at)) end`;

export const myClaimJoin = (kind, itemId, userId) => sql`
  left join ${raw(kind.claims)} claim
    on claim.${kind.itemId} = ${itemId} and claim.user_id = ${userId} and claim.status in ${LIVE}`;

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
 * are told and refunded; without one, what they paid becomes a refund request.
 */
export async function dropClaims(tx, kind, itemId, { userIds, reason, notice }) {
  const condition = userIds ? sql`and user_id = any (${userIds}::uuid[])` : empty;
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
