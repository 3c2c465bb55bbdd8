import { formatMoney } from '#core/money.js';
import { describeTime } from '#platform/timeZones.js';
import { NEWS } from './events.js';
import { sentences, startOf } from './phrases.js';
import { ifCancelled, ifSpotGone, unlessOrganizer, unlessSpotIs } from './truths.js';

const LOSSES = {
  removed: 'The organizers removed you from the group.',
  private: 'The group is now for members only.',
};

/** Why money came back, where that is news. Any other refund is only a receipt. */
const NEWS_OF_REFUND = {
  organizer: 'The organizers refunded your payment.',
  covered: 'Someone else took your spot.',
  rebought: 'Your new purchase replaces the one that you cancelled.',
  paid_late: 'Your payment arrived after its hold had ended, so it bought nothing.',
};

export const newsOfRefund = ({ refundReason, refundRequest }) =>
  NEWS_OF_REFUND[refundReason] ?? (refundRequest && 'Your request for a refund is settled.');

/** The amount with the date that it paid for, since a series' dates and slots share a title. */
const sumOf = ({ payment, item }) =>
  formatMoney(payment.totalCents, payment.currency) +
  (item && !payment.periodDays ? ` for ${startOf(item)}` : '');

const refundWords = (s) => ({
  title: `Refunded: ${s.payment.title}`,
  body: sentences(newsOfRefund(s.payment), `${sumOf(s)} is on its way back to your card.`),
});

const ifRefundGivenUp = ({ facts, payment }) =>
  facts.isRefund && payment.isRefundGivenUp && 'The refund could not be sent to your card.';

function describeFailedRefund(s) {
  if (s.facts.toPay) {
    return `${s.actor.name} is owed ${sumOf(s)}, which their card would not take. Please pay them back another way.`;
  }
  return sentences(
    `${sumOf(s)} could not be sent back to your card.`,
    s.facts.isGivenUp
      ? 'The organizers have been asked to pay you back another way.'
      : 'It will be tried again in a day.',
  );
}

export const marketKinds = {
  new_listing: {
    ...NEWS,
    outdated: (s) =>
      ifCancelled(s) ||
      ((s.item.isClosed || s.item.closesAt <= s.now) && 'Registration has closed.'),
    words: ({ item, group }) => ({
      title: `${group.name}: ${item.title}`,
      body: `Register by ${describeTime(item.closesAt, item.timeZone)}.`,
    }),
  },
  item_cancelled: {
    about: 'item',
    mail: 'urgent',
    outdated: (s) => unlessSpotIs(s, 'cancelled'),
    words: ({ item, facts }) =>
      LOSSES[facts.reason]
        ? { title: `Your spot is cancelled: ${item.title}`, body: LOSSES[facts.reason] }
        : {
            title: `Cancelled: ${item.title}`,
            body: `It was to start on ${startOf(item)}. Anything you paid is refunded.`,
          },
  },
  booked: {
    about: 'item',
    mail: 'own',
    outdated: (s) =>
      ifCancelled(s) ||
      unlessOrganizer(s) ||
      (s.payment?.status !== 'succeeded' && 'The booking no longer stands.'),
    words: ({ item, payment, actor }) => ({
      title: `Booked: ${item.title}`,
      body: `${actor.name} booked ${payment.quantity === 1 ? 'a spot' : `${payment.quantity} spots`} on ${startOf(item)}.`,
    }),
  },
  receipt: {
    about: 'payment',
    mail: 'none',
    toggle: 'receipts',
    outdated: ifRefundGivenUp,
    words: (s) =>
      s.facts.isRefund
        ? refundWords(s)
        : { title: `Receipt: ${s.payment.title}`, body: `You paid ${sumOf(s)}.` },
  },
  refund_decided: {
    about: 'payment',
    mail: 'own',
    outdated: (s) =>
      ifRefundGivenUp(s) ||
      (s.facts.isDeclined && s.payment.status === 'refunded' && 'It was refunded after all.'),
    words: (s) =>
      s.facts.isDeclined
        ? {
            title: `No refund: ${s.payment.title}`,
            body: sentences(
              `The organizers declined to refund ${sumOf(s)}.`,
              s.payment.refundAnswer,
            ),
          }
        : refundWords(s),
  },
  refund_requested: {
    about: 'payment',
    mail: 'own',
    outdated: ({ payment }) =>
      payment.refundRequest !== 'open' && 'The request for a refund is settled.',
    words: (s) => ({
      title: `Refund request: ${s.payment.title}`,
      body: sentences(
        `${s.actor.name} asks for a refund of ${sumOf(s)}.`,
        s.facts.isUncovered && 'The event is full again, but the new payments do not cover it.',
        'Please approve or decline it.',
      ),
    }),
  },
  refund_failed: {
    about: 'payment',
    mail: 'own',
    outdated: ({ facts, payment }) =>
      !facts.isGivenUp && payment.isRefundSent && 'The refund has been sent again.',
    words: (s) => ({ title: `Refund failed: ${s.payment.title}`, body: describeFailedRefund(s) }),
  },
  purchase_revoked: {
    about: 'payment',
    mail: 'urgent',
    outdated: ({ spot }) => spot.status === 'going' && 'You have a spot again.',
    words: ({ payment, item }) => ({
      title: `Cancelled by the organizers: ${payment.title}`,
      body: payment.periodDays
        ? 'The days that were left of this membership are taken back. You had paid nothing for it.'
        : sentences('They took you off the list.', item && `It starts on ${startOf(item)}.`),
    }),
  },
  made_free: {
    about: 'item',
    mail: 'urgent',
    replaces: ['offer'],
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, 'going'),
    words: ({ item }) => ({
      title: `You’re in: ${item.title}`,
      body: `It has been made free, so there is nothing to pay. It starts on ${startOf(item)}.`,
    }),
  },
  host_changed: {
    about: 'item',
    mail: 'own',
    replaces: ['host_changed'],
    outdated: (s) => ifCancelled(s) || ifSpotGone(s),
    words: ({ item }) => ({
      title: `New host: ${item.title}`,
      body: `${item.hostName} now hosts your lesson on ${startOf(item)}.`,
    }),
  },
  made_host: {
    about: 'group',
    mail: 'own',
    outdated: unlessOrganizer,
    words: ({ facts, group }) => ({
      title: `You were made the host of ${facts.title}`,
      body: `It was passed to you in ${group.name}. Check its slots and bookings.`,
    }),
  },
};
