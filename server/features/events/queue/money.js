import { coverRequests } from '#core/refundCover.js';
import { sql } from '#platform/sql.js';
import {
  leaveUncoveredToOrganizers,
  markPaid,
  refundItem,
  refundPayments,
  requestRefund,
  voidPayments,
} from '../../ledger/ledger.js';

const succeededPayments = ({ db }, eventId) =>
  db.all(sql`
    select id, user_id, total_cents, spent_cents, paid_at,
      case when refund_request = 'open' then refund_requested_at end as requested_at
    from payments where item_id = ${eventId} and status = 'succeeded' order by paid_at, id`);

async function refundCovered(tx, payments, reason) {
  const { covered, spent } = coverRequests(payments);
  if (covered.length === 0) return;
  await tx.db.run(sql`
    update payments set spent_cents = share.cents
    from unnest(${[...spent.keys()]}::uuid[], ${[...spent.values()]}::int[]) share (id, cents)
    where payments.id = share.id`);
  await refundPayments(tx, covered, reason);
}

async function settleRequests(tx, event, buyerIds) {
  const isFull = event.capacity !== null && event.rsvpCount - event.heldCount >= event.capacity;
  if (!isFull && buyerIds.length === 0) return;
  const hasRequests = await tx.db.one(sql`
    select id from payments where item_id = ${event.id} and refund_request = 'open' limit 1`);
  if (!hasRequests) return;

  for (const buyerId of buyerIds) {
    const payments = await succeededPayments(tx, event.id);
    const own = payments.filter(({ userId }) => userId === buyerId);
    await refundCovered(tx, own, 'rebought');
  }
  if (!isFull) return;
  await refundCovered(tx, await succeededPayments(tx, event.id), 'covered');
  await leaveUncoveredToOrganizers(tx, event.id);
}

/**
 * Does to an event's payments what a change of its queue calls for, in the same transaction.
 * `event` is as it stands after the change. A cancelled one also refunds those who had dropped out.
 */
export async function settleEventMoney(tx, event, effects) {
  const ofType = (wanted) => effects.filter(({ type }) => type === wanted);
  const userIdsOf = (type) => ofType(type).map(({ userId }) => userId);

  if (ofType('void').length > 0) await voidPayments(tx, event.id, userIdsOf('void'));
  for (const { paymentId } of ofType('purchased')) await markPaid(tx, paymentId);
  if (event.status === 'cancelled') return refundItem(tx, event.id);
  for (const { paymentId, reason } of ofType('refund')) {
    await refundPayments(tx, [paymentId], reason);
  }
  for (const { paymentId } of ofType('request_refund')) await requestRefund(tx, paymentId);
  await settleRequests(tx, event, userIdsOf('purchased'));
}
