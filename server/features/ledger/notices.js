import { aboutPayment } from '../notices/about.js';
import { newsOfRefund } from '../notices/kinds/market.js';

export const receiptNotice = (payment) => ({ ...aboutPayment(payment), kind: 'receipt' });

export const refundNotice = (payment) => ({
  ...aboutPayment(payment),
  kind: newsOfRefund(payment) ? 'refund_decided' : 'receipt',
  facts: { isRefund: true },
});

export const declinedNotice = (payment) => ({
  ...aboutPayment(payment),
  kind: 'refund_decided',
  facts: { isDeclined: true },
});

export const requestNotice = (payment, { organizerId }) => ({
  ...aboutPayment(payment),
  kind: 'refund_requested',
  userId: organizerId,
  actorId: payment.userId,
  link: `/group/${payment.groupId}/payments`,
});

export const lapsedNotice = (payment) => ({
  ...aboutPayment(payment),
  kind: 'hold_lapsed',
  link: payment.link,
});
