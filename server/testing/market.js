import assert from 'node:assert/strict';
import { DAY, HOUR } from '#core/time.js';

/** A group that can sell, with shortcuts for what its owner sells. */
export async function openShop(scene, groupFields) {
  const owner = await scene.person('Olga Owner');
  const group = await scene.group(owner, groupFields);
  await owner.post(`/groups/${group.id}/payout-account`);
  const add = (what, fields) => owner.post(`/groups/${group.id}/${what}`, fields);
  const position = { lat: group.lat, lng: group.lng };
  let slots = 0;

  const shop = {
    owner,
    group,
    event: (fields) => scene.event(owner, group, { priceCents: 1000, ...fields }),
    listing: async (fields) =>
      add('listings', {
        kind: 'tournament',
        title: 'Spring Cup',
        priceCents: 4000,
        startsAt: await scene.inMinutes(10 * DAY),
        ...position,
        ...fields,
      }),
    experience: (fields) =>
      add('experiences', {
        title: 'Finishing clinic',
        format: 'group',
        priceCents: 2500,
        durationMin: 60,
        ...position,
        ...fields,
      }),
    /** A slot of a new experience. Each follows the one before, so that one host can take them all. */
    async slot(fields, experienceFields) {
      const { id } = await shop.experience(experienceFields);
      const startsAt = await scene.inMinutes(5 * DAY + 2 * HOUR * slots++);
      return owner.post(`/experiences/${id}/slots`, { startsAt, capacity: 4, ...fields });
    },
    plan: (fields) =>
      add('plans', { name: 'Monthly', priceCents: 1500, periodDays: 30, ...fields }),
    discount: (fields) => add('discounts', { code: 'SAVE25', percentOff: 25, ...fields }),
    payments: (query = '') => owner.all(`/groups/${group.id}/payments${query}`),
    summary: () => owner.get(`/groups/${group.id}/payments/summary`),
  };
  return shop;
}

export const checkOut = (person, itemType, { id }, more) =>
  person.post('/payments', { itemType, itemId: id, ...more });

export const tryCheckOut = (person, itemType, { id }, more) =>
  person.try.post('/payments', { itemType, itemId: id, ...more });

export const tryCard = (client, { clientSecret }, number = '4242') =>
  client.try.post('/demo/card', { clientSecret, number });

/** Checks out and pays. Resolves to the payment. */
export async function buy(person, ...order) {
  const payment = await checkOut(person, ...order);
  if (payment.status === 'succeeded') return payment;
  const { body } = await tryCard(person, payment);
  assert.equal(body.status, 'succeeded');
  return body;
}

export const reread = (person, { id }) => person.get(`/payments/${id}`);

/** The status and code of a reply, to compare at once. */
export const refusalOf = ({ status, body }) => `${status} ${body.code}`;
