import { cancelling } from '#core/cancelling.js';
import { conflict, notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { authorize, getStanding } from '../groups/access.js';
import { declineRequests, refundPayments, requestRefund, voidPayments } from '../ledger/ledger.js';
import { revokedNotice } from '../ledger/notices.js';
import { notify } from '../notices/notify.js';
import { getMyPayment, itemOf } from './records.js';
import { withPaymentLocked } from './sellers.js';

const REFUSALS = {
  refund_declined: 'The organizers have declined to refund this.',
  cancel_rsvp: 'Cancel your RSVP on the event’s page.',
  started: 'This has already started.',
};

async function cancelLocked(tx, payment, seller, note) {
  const { id, itemId, userId, paidAt, voidedAt, periodDays } = payment;
  const item = await tx.db.one(itemOf(sql`${itemId}`));
  const startsAt = periodDays ? null : item.startsAt;
  const isOpen = !paidAt && !voidedAt;
  const { effect, refusal } = cancelling({ ...payment, isOpen, startsAt }, tx.clock.now());
  if (refusal) throw conflict(refusal, REFUSALS[refusal]);
  if (effect === 'request') return requestRefund(tx, id, note);
  if (!effect) return;

  await seller.release(tx, payment, userId);
  await (paidAt ? refundPayments(tx, [id], 'cancelled') : voidPayments(tx, itemId, [userId]));
}

/** The buyer gives up a hold or something free, or asks for their money back. */
export async function cancelPurchase(ctx, { id, userId }, { note }) {
  const payment = await getMyPayment(ctx, { id, userId });
  // Any standing will do, but a deleted group has nobody left to ask.
  await getStanding(ctx, payment.groupId, userId);
  await withPaymentLocked(ctx, payment, (...locked) => cancelLocked(...locked, note || null));
}

async function asOrganizer(ctx, { id, userId }, work) {
  const payment = await ctx.db.one(sql`select * from payments where id = ${id}`);
  if (!payment) throw notFound('payment');
  await withPaymentLocked(ctx, payment, async (tx, ...locked) => {
    await authorize(tx, 'organizer', payment.groupId, userId);
    await work(tx, ...locked);
  });
}

/** Refunds a payment, with or without a request, and takes back what it bought. */
export const refundAsOrganizer = (ctx, target) =>
  asOrganizer(ctx, target, async (tx, payment, seller) => {
    if (payment.refundedAt) return;
    if (!payment.paidAt) throw conflict('not_paid', 'This has not been paid.');
    await refundPayments(tx, [payment.id], 'organizer');
    await seller.release(tx, payment, target.userId);
    // Otherwise the refund is the notice, and an event's queue has one of its own.
    if (payment.totalCents === 0 && payment.itemType !== 'event') {
      await notify(tx, [revokedNotice(payment)]);
    }
  });

export const declineRefund = (ctx, target, { note }) =>
  asOrganizer(ctx, target, async (tx, { id, refundRequest }) => {
    if (refundRequest === null || refundRequest === 'approved') {
      throw conflict('no_request', 'No refund request is open.');
    }
    await declineRequests(tx, sql`id = ${id}`, note || null);
  });
