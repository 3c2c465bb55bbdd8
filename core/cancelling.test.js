import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelling, fateOnLeaving } from './cancelling.js';

const [EARLIER, NOW, LATER] = [1, 2, 3].map((day) => `2090-05-0${day}T10:00:00.000Z`);

test('cancelling releases what cost nothing, and asks for anything else back', () => {
  const paid = { itemType: 'listing', status: 'succeeded', totalCents: 500, startsAt: LATER };
  const cases = [
    [{}, { effect: 'request' }],
    [{ startsAt: EARLIER }, { effect: 'request' }],
    [{ status: 'failed', isOpen: true }, { effect: 'release' }],
    [{ totalCents: 0 }, { effect: 'release' }],
    [{ totalCents: 0, startsAt: null }, { effect: 'release' }],
    [{ totalCents: 0, startsAt: NOW }, { refusal: 'started' }],
    [{ itemType: 'event' }, { refusal: 'cancel_rsvp' }],
    [{ itemType: 'event', startsAt: NOW }, { effect: 'request' }],
    [{ refundRequest: 'declined' }, { refusal: 'refund_declined' }],
    [{ refundRequest: 'open' }, {}],
    [{ status: 'refunded' }, {}],
    [{ status: 'failed' }, {}],
  ];
  for (const [changes, expected] of cases) {
    assert.deepEqual(cancelling({ ...paid, ...changes }, NOW), expected, JSON.stringify(changes));
  }
});

test('each purchase has its fate on leaving a private group, and on deleting the account', () => {
  const paid = {
    status: 'confirmed',
    paymentStatus: 'succeeded',
    totalCents: 500,
    startsAt: LATER,
  };
  const rsvp = (refundUntil) => ({
    status: 'going',
    event: { refundUntil, myRsvp: { updatedAt: EARLIER } },
  });
  const cases = [
    [{}, 'kept requested'],
    [{ totalCents: 0 }, 'kept freed'],
    [{ refundRequest: 'declined' }, 'kept forfeited'],
    [{ status: 'pending_payment', paymentStatus: 'pending' }, 'freed freed'],
    [{ itemType: 'membership' }, 'kept forfeited'],
    [rsvp(LATER), 'refunded refunded'],
    [rsvp(NOW), 'requested requested'],
  ];
  for (const [changes, expected] of cases) {
    const fates = ['left', 'account_deleted'].map((reason) =>
      fateOnLeaving({ ...paid, ...changes }, reason, NOW),
    );
    assert.equal(fates.join(' '), expected, JSON.stringify(changes));
  }
});
