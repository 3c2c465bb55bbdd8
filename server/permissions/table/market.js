import { addMinutes, DAY } from '#core/time.js';
import {
  itsOwner,
  nobody,
  organizers,
  owner,
  participants,
  signedIn,
  viewers,
} from '../audiences.js';
import { of, ofGroup, ofNew, row } from './row.js';

// Someone else's payment is not admitted to exist.
const hidden = { refusal: 404 };

const posting = (fieldsOf) =>
  row(
    organizers,
    ofGroup((world) => ({ body: fieldsOf(world) })),
  );

const ORDERS = {
  event: (make) => make.event({ priceCents: 500 }),
  listing: (make) => make.listing(),
  experience: (make) => make.slot(),
  membership: (make) => make.plan(),
};

const ordering = Object.entries(ORDERS).map(([itemType, makeItem]) =>
  row(participants, async ({ make }) => ({
    body: { itemType, itemId: (await makeItem(make)).id },
  })),
);

let slotsAdded = 0;

async function withRefundRequest({ make, cast }) {
  const { id } = await make.payment();
  await cast.member.post(`/payments/${id}/cancel`, {});
  return { id, body: {} };
}

export const market = {
  'GET /groups/{id}/listings': row(viewers, ofGroup()),
  'POST /groups/{id}/listings': posting(({ text, later }) => ({
    kind: 'tournament',
    title: text,
    startsAt: later,
  })),
  'GET /listings/{id}': row(viewers, of('listing')),
  'PATCH /listings/{id}': row(organizers, of('listing', { body: { capacity: 50 } })),
  'DELETE /listings/{id}': row(organizers, ofNew('listing')),
  'GET /listings/{id}/registrations': row(organizers, of('listing')),

  'GET /groups/{id}/experiences': row(viewers, ofGroup()),
  'POST /groups/{id}/experiences': posting(({ text }) => ({
    title: text,
    format: 'group',
    durationMin: 60,
  })),
  'GET /experiences/{id}': row(viewers, of('experience')),
  'PATCH /experiences/{id}': row(organizers, of('experience', { body: { priceCents: 900 } })),
  'DELETE /experiences/{id}': row(organizers, ofNew('experience')),
  'GET /experiences/{id}/bookings': row(organizers, of('experience')),
  'POST /experiences/{id}/slots': row(organizers, ({ experience, later }) => ({
    id: experience.id,
    body: { startsAt: addMinutes(later, slotsAdded++ * DAY), capacity: 4 },
  })),
  'GET /groups/{id}/slots': row(organizers, ofGroup()),
  'PATCH /slots/{id}': row(organizers, ofNew('slot', { body: { capacity: 6 } })),
  'DELETE /slots/{id}': row(organizers, ofNew('slot')),

  'GET /groups/{id}/plans': row(viewers, ofGroup()),
  'POST /groups/{id}/plans': posting(({ text }) => ({
    name: text,
    priceCents: 900,
    periodDays: 30,
  })),
  'PATCH /plans/{id}': row(organizers, of('plan', { body: { priceCents: 1200 } })),
  'DELETE /plans/{id}': row(organizers, ofNew('plan')),

  'GET /groups/{id}/discounts': row(organizers, ofGroup()),
  'POST /groups/{id}/discounts': posting(({ make }) => ({
    code: make.discountCode(),
    percentOff: 10,
  })),
  'PATCH /discounts/{id}': row(organizers, ofNew('discount', { body: { maxUses: 5 } })),
  'DELETE /discounts/{id}': row(organizers, ofNew('discount')),

  'POST /payments/quote': ordering,
  'POST /payments': ordering,
  'GET /me/payments': row(signedIn),
  'GET /payments/{id}': row(itsOwner, of('payment'), hidden),
  'POST /payments/{id}/cancel': row(itsOwner, of('payment', { body: {} }), hidden),
  'POST /payments/{id}/refund': row(organizers, ofNew('payment')),
  'POST /payments/{id}/decline-refund': row(organizers, withRefundRequest),
  'POST /groups/{id}/payout-account': row(owner, ofGroup()),
  'GET /groups/{id}/payments': row(organizers, ofGroup()),
  'GET /groups/{id}/payments/summary': row(organizers, ofGroup()),
  'GET /pay/{clientSecret}': row(nobody, ({ payment }) => ({ clientSecret: payment.id }), hidden),
  'POST /payments/webhook': row(nobody, ({ payment }) => ({ body: payment }), { refusal: 400 }),
};
