import { formatMoney } from '#core/money.js';
import { describeTime } from '#platform/timeZones.js';

const amountOf = ({ totalCents, currency }) => formatMoney(totalCents, currency);

/** The amount, with the date that it paid for if that was an event. */
const sumOf = ({ event, ...payment }) =>
  amountOf(payment) + (event ? ` for ${describeTime(event.startsAt, event.timeZone)}` : '');

const noticeOf = (payment, fields) => ({
  userId: payment.userId,
  groupId: payment.groupId,
  link: `/receipt/${payment.id}`,
  ...fields,
});

export const receiptNotice = (payment) =>
  noticeOf(payment, {
    kind: 'receipt',
    title: `Receipt: ${payment.title}`,
    body: `You paid ${amountOf(payment)}.`,
  });

// Any other refund follows the person's own act or another notice, so it is only a receipt.
const NEWS_OF_REFUND = {
  organizer: 'The organizers refunded your payment.',
  covered: 'Someone else took your spot.',
  rebought: 'Your new purchase replaces the one that you cancelled.',
  paid_late: 'Your payment arrived after its hold had ended, so it bought nothing.',
};

export function refundNotice(payment) {
  const news =
    NEWS_OF_REFUND[payment.refundReason] ??
    (payment.refundRequest && 'Your request for a refund is settled.');
  return noticeOf(payment, {
    kind: news ? 'refund_decided' : 'receipt',
    title: `Refunded: ${payment.title}`,
    body: [news, `${sumOf(payment)} is on its way back to your card.`].filter(Boolean).join(' '),
  });
}

export const declinedNotice = (payment) =>
  noticeOf(payment, {
    kind: 'refund_decided',
    title: `No refund: ${payment.title}`,
    body: `The organizers declined to refund ${sumOf(payment)}. ${payment.refundAnswer ?? ''}`.trim(),
  });

const LATE_CANCELLATION =
  'A late cancellation is refunded by itself if new payments fill the event again.';

export const requestNotice = (payment, { organizerId, buyerName }) =>
  noticeOf(payment, {
    userId: organizerId,
    sourceId: payment.userId,
    kind: 'refund_requested',
    title: `Refund request: ${payment.title}`,
    body: [
      `${buyerName || 'Someone'} asks for a refund of ${sumOf(payment)}.`,
      payment.itemType === 'event' && LATE_CANCELLATION,
      'You can approve or decline it now.',
    ]
      .filter(Boolean)
      .join(' '),
    link: `/group/${payment.groupId}/payments`,
  });

export const lapsedNotice = (payment) =>
  noticeOf(payment, {
    kind: 'hold_lapsed',
    title: `Hold ended: ${payment.title}`,
    body: 'The time to pay ran out, so the spot was released. You were not charged.',
    link: payment.link,
  });
