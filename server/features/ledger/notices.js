import { tellOrganizers } from '../groups/organizers.js';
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

export const revokedNotice = (payment) => ({
  ...aboutPayment(payment),
  kind: 'purchase_revoked',
  link: '/activities',
});

/** Tells the group's organizers of a payment, with a link to their list of them. */
export function tellOfPayment(tx, payment, notice) {
  const { groupId, userId } = payment;
  return tellOrganizers(tx, {
    ...aboutPayment(payment),
    actorId: userId,
    link: `/group/${groupId}/payments`,
    ...notice,
  });
}

export const lapsedNotice = (payment) => ({
  ...aboutPayment(payment),
  kind: 'hold_lapsed',
  link: payment.link,
});
