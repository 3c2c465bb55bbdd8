import { randomBytes } from 'node:crypto';
import { sql } from '#platform/sql.js';
import { viewChanged } from '../groups/liveViews.js';
import { extendPaidTime, revokePaidTime } from '../groups/paidTime.js';
import { notify } from '../notices/notify.js';
import { declinedNotice, receiptNotice, refundNotice, tellOfPayment } from './notices.js';
import { queueRefunds } from './refundJob.js';

// What happens to payments' own rows. The caller holds the item's lock, and sees to the spots.

const REFUNDS_AT_ONCE = 500;

// A huge group's payments would otherwise fill the memory, and hold up every other request.
const REFUND_BATCH = 500;

export const OPEN = sql`paid_at is null and voided_at is null`;

export const newClientSecret = () => randomBytes(24).toString('base64url');

/** Has open Payments screens look again. Something that was free is in none of their lists. */
function showOrganizers(tx, payments) {
  const sale = payments.find(({ subtotalCents }) => subtotalCents > 0);
  if (sale) viewChanged(tx, 'payments', sale.groupId);
}

/** Records that a payment has bought its item, and gives the membership time that it is for. */
export async function markPaid(tx, paymentId) {
  const payment = await tx.db.one(sql`
    update payments set status = 'succeeded', paid_at = ${tx.clock.now()}
    where id = ${paymentId} returning *`);
  if (payment.periodDays) {
    const { expiresAt } = await extendPaidTime(tx, payment);
    await tx.db.run(sql`
      update payments set period_ends_at = ${expiresAt}, takes_listing_spot = item_type = 'listing'
      where id = ${paymentId}`);
  }
  if (payment.totalCents > 0) await notify(tx, [receiptNotice(payment)]);
  showOrganizers(tx, [payment]);
}

/** Closes these people's open payments for the item, which gives their codes' uses back. */
export const voidPayments = (tx, itemId, userIds) =>
  tx.db.run(sql`
    update payments set status = 'failed', voided_at = ${tx.clock.now()}
    where item_id = ${itemId} and user_id = any (${userIds}::uuid[]) and ${OPEN}`);

/** Days that have been used stay used, and the periods bought after this one move up. */
async function takeBackPeriod(tx, { id, groupId, userId }) {
  const { periodDays, periodEndsAt } = await tx.db.one(sql`
    select period_ends_at,
      least(period_days, ceil(extract(epoch from period_ends_at - ${tx.clock.now()}) / 86400))::int
        as period_days
    from payments where id = ${id}`);
  if (periodDays <= 0) return;
  await revokePaidTime(tx, { groupId, userId, periodDays });
  await tx.db.run(sql`
    update payments set period_ends_at = period_ends_at - make_interval(days => ${periodDays})
    where user_id = ${userId} and group_id = ${groupId} and period_ends_at > ${periodEndsAt}`);
}

async function refundBatch(tx, paymentIds, reason) {
  const refunded = await tx.db.all(sql`
    update payments
    set status = 'refunded', refunded_at = ${tx.clock.now()}, refund_reason = ${reason},
      refund_request = case when refund_request is not null then 'approved' end
    where id = any (${paymentIds}::uuid[]) and status = 'succeeded' returning *`);
  for (const payment of refunded) if (payment.periodEndsAt) await takeBackPeriod(tx, payment);

  const charged = refunded.filter(({ totalCents }) => totalCents > 0);
  await queueRefunds(tx, charged);
  await notify(tx, charged.map(refundNotice));
  showOrganizers(tx, refunded);
}

/** Refunds those of the payments that stand, in full. The processor is asked after the commit. */
export async function refundPayments(tx, paymentIds, reason) {
  for (let from = 0; from < paymentIds.length; from += REFUND_BATCH) {
    await refundBatch(tx, paymentIds.slice(from, from + REFUND_BATCH), reason);
  }
}

/** For a cancelled item. It includes those who had already given up their spots. */
export async function refundItem(tx, itemId) {
  const payments = await tx.db.all(sql`
    select id from payments where item_id = ${itemId} and status = 'succeeded'`);
  const paymentIds = payments.map(({ id }) => id);
  // A batch at a time, so that a huge event neither fills the memory nor holds up other requests.
  while (paymentIds.length > 0) {
    await refundPayments(tx, paymentIds.splice(0, REFUNDS_AT_ONCE), 'item_cancelled');
  }
}

/** Asks the organizers to refund a payment, once. Where nothing was charged, it just ends. */
export async function requestRefund(tx, paymentId, note = null) {
  const payment = await tx.db.one(sql`
    update payments
    set refund_request = 'open', refund_requested_at = ${tx.clock.now()}, refund_note = ${note}
    where id = ${paymentId} and status = 'succeeded' and refund_request is null
    returning *`);
  if (!payment) return;
  if (payment.totalCents === 0) return refundPayments(tx, [paymentId], 'cancelled');

  await tellOfPayment(tx, payment, { kind: 'refund_requested' });
  showOrganizers(tx, [payment]);
}

/** For an event that is full again: the organizers hear, once, of each request that is still open. */
export async function leaveUncoveredToOrganizers(tx, eventId) {
  const uncovered = await tx.db.all(sql`
    update payments set is_uncovered = true
    where item_id = ${eventId} and refund_request = 'open' and not is_uncovered returning *`);
  for (const payment of uncovered) {
    await tellOfPayment(tx, payment, { kind: 'refund_requested', facts: { isUncovered: true } });
  }
  showOrganizers(tx, uncovered);
}

/** Declines the open requests of the payments that meet the condition. */
export async function declineRequests(tx, condition, answer) {
  const declined = await tx.db.all(sql`
    update payments set refund_request = 'declined', refund_answer = ${answer}
    where ${condition} and refund_request = 'open' returning *`);
  await notify(tx, declined.map(declinedNotice));
  showOrganizers(tx, declined);
}

/** For an item whose holds were cut short. */
export const shortenPayments = ({ db }, itemId, until) =>
  db.run(sql`
    update payments set hold_expires_at = ${until}
    where item_id = ${itemId} and ${OPEN} and hold_expires_at > ${until}`);
