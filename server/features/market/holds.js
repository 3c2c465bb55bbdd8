import { randomUUID } from 'node:crypto';
import { checkUnpaidHolds, holdExpiry } from '#core/holds.js';
import { spotsLeft } from '#core/queue/spots.js';
import { conflict } from '#core/refusal.js';
import { insert, raw, sql } from '#platform/sql.js';

/** The person's live claim on an item, or else their last. */
export const lastClaim = ({ db }, kind, itemId, userId) =>
  db.one(sql`
    select * from ${raw(kind.claims)} where ${kind.itemId} = ${itemId} and user_id = ${userId}
    order by status in ('cancelled', 'refunded'), created_at desc limit 1`);

function demandRoom(item, spots) {
  if (item.closed) throw conflict('closed', item.closed);
  const left = spotsLeft(item, item.takenCount);
  if (left !== null && left < spots) {
    throw conflict('full', left === 0 ? 'There are no spots left.' : `Spots left: only ${left}.`);
  }
}

function newClaim(item, userId, now) {
  const { claim: last, priceCents } = item;
  const followsUnpaid = priceCents > 0 && last?.holdExpiresAt;
  return {
    id: randomUUID(),
    groupId: item.groupId,
    userId,
    status: 'pending_payment',
    priceCents,
    unpaidHolds: followsUnpaid
      ? checkUnpaidHolds(last.unpaidHolds + 1, last.holdExpiresAt, now)
      : 0,
    holdExpiresAt: holdExpiry(now, item.startsAt),
    createdAt: now,
  };
}

/**
 * Holds spots of a locked listing or slot for a payment. A hold that stands keeps its price and
 * its end, and takes the new quantity.
 */
export async function holdSpots(tx, kind, item, { userId, quantity, paymentId }) {
  if (item.claim?.status === 'confirmed') {
    throw conflict('already_yours', 'You already have a spot here.');
  }
  const growth = quantity - (item.held?.quantity ?? 0);
  if (growth > 0) demandRoom(item, growth);

  const base = item.held ? item.claim : newClaim(item, userId, tx.clock.now());
  const claim = { ...base, [kind.itemField]: item.id, quantity, paymentId };
  await tx.db.run(sql`
    with held as (
      ${insert(kind.claims, Object.keys(claim), claim)}
      on conflict (id) do update set quantity = excluded.quantity, payment_id = excluded.payment_id)
    update ${raw(kind.items)} set ${kind.taken} = ${kind.taken} + ${growth} where id = ${item.id}`);
  return claim;
}

/** Resolves to whether a hold stood for the payment. */
export const confirmSpots = async ({ db }, kind, { id, itemId, userId }) =>
  (await db.run(sql`
    update ${raw(kind.claims)} set status = 'confirmed', hold_expires_at = null
    where ${kind.itemId} = ${itemId} and user_id = ${userId} and payment_id = ${id}
      and status = 'pending_payment'`)) > 0;
