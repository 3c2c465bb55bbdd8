import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { describeTime } from '#platform/timeZones.js';
import { noticesOf } from '#testing/inbox.js';
import { buy, checkOut, openShop, refusalOf, reread, tryCard } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** 'refunded', or for a payment that stands the state of its request, or 'kept' without one. */
async function fateOf(person, payment) {
  const { status, refundRequest } = await reread(person, payment);
  return status === 'refunded' ? status : (refundRequest ?? 'kept');
}

const dropOut = (person, { id }) => person.delete(`/events/${id}/rsvp`);

/** An event that is too close for refunds. */
const tonight = async (shop, fields) =>
  shop.event({ startsAt: await server.inMinutes(10 * HOUR), ...fields });

test('cancelling a paid registration asks the organizers, and keeps the spot until they approve', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const listing = await shop.listing({ capacity: 2 });
  const [hers, his] = [await buy(ada, 'listing', listing), await buy(bo, 'listing', listing)];
  await ada.post(`/payments/${hers.id}/cancel`, { note: 'Twisted my ankle' });
  await ada.post(`/payments/${hers.id}/cancel`);
  await bo.post(`/payments/${his.id}/cancel`);

  assert.equal((await noticesOf(shop.owner, 'refund_requested')).length, 2);
  const requests = await shop.payments('?refundRequest=open&limit=1');
  assert.deepEqual(
    requests.map(({ refundNote }) => refundNote),
    [null, 'Twisted my ankle'],
  );
  assert.equal(refusalOf(await ada.try.post(`/payments/${hers.id}/refund`)), '403 organizers_only');

  await shop.owner.post(`/payments/${hers.id}/refund`);
  await shop.owner.post(`/payments/${hers.id}/refund`);
  await shop.owner.post(`/payments/${his.id}/decline-refund`, { note: 'Shirts are printed.' });
  assert.deepEqual([await fateOf(ada, hers), await fateOf(bo, his)], ['refunded', 'declined']);
  const { spotsLeft, myRegistration } = await bo.get(`/listings/${listing.id}`);
  assert.deepEqual([spotsLeft, myRegistration.status], [1, 'confirmed']);
  assert.equal((await noticesOf(ada, 'refund_decided')).length, 1);
  assert.match((await noticesOf(bo, 'refund_decided'))[0].body, /Shirts are printed/);
  assert.equal(refusalOf(await bo.try.post(`/payments/${his.id}/cancel`)), '409 refund_declined');
  assert.deepEqual(await shop.summary(), {
    currency: 'GBP',
    payoutConnected: true,
    grossCents: 8000,
    refundedCents: 4000,
    netCents: 4000,
    paymentCount: 2,
    openRequests: 0,
    byType: [{ itemType: 'listing', paymentCount: 2, netCents: 4000 }],
  });
});

test('a free registration is cancelled at once, and is no sale', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ priceCents: 0, capacity: 1 });
  for (let round = 0; round < 3; round++) {
    await ada.post(`/payments/${(await buy(ada, 'listing', listing)).id}/cancel`);
  }
  assert.equal((await ada.get(`/listings/${listing.id}`)).spotsLeft, 1);
  assert.deepEqual([await shop.payments(), await ada.all('/me/payments')], [[], []]);
  assert.deepEqual(await noticesOf(shop.owner, 'refund_requested'), []);
});

test('an early cancellation is refunded at once, and its spot is offered to the first in line', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const event = await shop.event({ capacity: 1 });
  const payment = await buy(ada, 'event', event);
  await bo.put(`/events/${event.id}/rsvp`);
  assert.equal(refusalOf(await ada.try.post(`/payments/${payment.id}/cancel`)), '409 cancel_rsvp');
  await dropOut(ada, event);

  assert.equal(await fateOf(ada, payment), 'refunded');
  await server.advance(2 * HOUR);
  const offer = await checkOut(bo, 'event', event);
  assert.equal(offer.holdExpiresAt, (await bo.get(`/events/${event.id}`)).myRsvp.holdExpiresAt);
  assert.equal((await tryCard(bo, offer)).body.status, 'succeeded');
});

test('the mail of a removal or a cancellation tells of the refund only those who paid', async () => {
  const shop = await openShop(server);
  const [ada, bo, cy] = await server.people(3);
  const event = await shop.event({ capacity: 2 });
  await buy(ada, 'event', event);
  await buy(bo, 'event', event);
  await cy.put(`/events/${event.id}/rsvp`);
  await shop.owner.delete(`/events/${event.id}/rsvps/${ada.id}`);
  await shop.owner.delete(`/events/${event.id}`);
  await server.advance(2);

  const hearsOfRefund = async ({ email }) => /refunded/.test((await server.mail(email))[0].text);
  assert.deepEqual(await Promise.all([ada, bo, cy].map(hearsOfRefund)), [true, true, false]);
});

test('a lapsed hold and an ended wait say which date of a series they were for', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const times = { startsAt: '2041-03-07T19:00', endsAt: '2041-03-07T20:00' };
  const event = await shop.event({ capacity: 1, repeatWeeks: 2, ...times });
  await ada.put(`/events/${event.id}/rsvp`);
  await bo.put(`/events/${event.id}/rsvp`, { promoteUntil: await server.inMinutes(5) });
  await server.advance(HOUR);

  assert.match((await noticesOf(ada, 'hold_lapsed'))[0].body, /Thu 7 Mar.*19:00/);
  assert.match((await noticesOf(bo, 'waitlist_ended'))[0].body, /Thu 7 Mar.*19:00/);
});

test('late cancellations are refunded once the event is full again, as far as new money goes', async () => {
  const shop = await openShop(server);
  const [ada, bo, cy, di] = await server.people(4);
  const event = await tonight(shop, { capacity: 2 });
  await shop.discount();
  const [hers, his] = [await buy(ada, 'event', event), await buy(bo, 'event', event)];
  const fates = async () => [await fateOf(ada, hers), await fateOf(bo, his)];
  await dropOut(ada, event);
  await dropOut(bo, event);

  await buy(cy, 'event', event);
  const held = await checkOut(di, 'event', event, { code: 'SAVE25' });
  assert.deepEqual(await fates(), ['open', 'open']);
  await tryCard(di, held);
  assert.deepEqual(await fates(), ['refunded', 'open']);
  const notices = await noticesOf(ada, 'refund_decided');
  assert.equal(notices.length, 1);
  assert.ok(notices[0].body.includes(`for ${describeTime(event.startsAt, event.timeZone)}`));
});

test('lowering the capacity to those going also settles what is covered', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const event = await tonight(shop, { capacity: 2 });
  const payment = await buy(ada, 'event', event);
  await dropOut(ada, event);
  await buy(bo, 'event', event);
  await shop.owner.patch(`/events/${event.id}`, { capacity: 1 });
  assert.equal(await fateOf(ada, payment), 'refunded');
});

test('someone who cancels late and buys again pays once, unless the new purchase is smaller', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const event = await tonight(shop, { maxPlusOnes: 1 });
  const first = await buy(ada, 'event', event);
  await dropOut(ada, event);
  const second = await buy(ada, 'event', event, { quantity: 2 });
  assert.equal(await fateOf(ada, first), 'refunded');
  await dropOut(ada, event);
  await buy(ada, 'event', event);
  assert.equal(await fateOf(ada, second), 'open');
});

test('cancelling an event refunds those who had dropped out late, with or without anyone on it', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  for (const stayers of [[bo], []]) {
    const event = await tonight(shop);
    for (const person of [ada, ...stayers]) await buy(person, 'event', event);
    await dropOut(ada, event);
    await shop.owner.delete(`/events/${event.id}`);
    assert.equal((await shop.summary()).netCents, 0);
  }
});

test('an organizer’s refund frees an event’s spot', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const event = await tonight(shop);
  await shop.owner.post(`/payments/${(await buy(ada, 'event', event)).id}/refund`);
  const { myRsvp, rsvpCount } = await ada.get(`/events/${event.id}`);
  assert.deepEqual([myRsvp, rsvpCount], [null, 0]);
});

/** Someone who has bought a registration, a booking and, if asked, a membership. */
async function regular(shop, { withPlan = true } = {}) {
  const person = await server.person();
  const listing = await shop.listing({ capacity: 1 });
  const payments = [
    await buy(person, 'listing', listing),
    await buy(person, 'experience', await shop.slot()),
    ...(withPlan ? [await buy(person, 'membership', await shop.plan())] : []),
  ];
  const fates = () => Promise.all(payments.map((payment) => fateOf(person, payment)));
  const spotsLeft = async () => (await shop.owner.get(`/listings/${listing.id}`)).spotsLeft;
  return { person, listing, payments, fates, spotsLeft };
}

test('removal refunds what is upcoming, and offers to refund the membership', async () => {
  const shop = await openShop(server);
  const { person, fates, spotsLeft } = await regular(shop);
  await shop.owner.patch(`/groups/${shop.group.id}/members/${person.id}`, { status: 'removed' });
  assert.deepEqual(await fates(), ['refunded', 'refunded', 'open']);
  assert.equal(await spotsLeft(), 1);
});

test('turning private refunds non-members, also one who was just buying a plan', async () => {
  const shop = await openShop(server);
  const { person, fates } = await regular(shop, { withPlan: false });
  const joining = await checkOut(person, 'membership', await shop.plan());
  await shop.owner.patch(`/groups/${shop.group.id}`, { visibility: 'private' });
  await tryCard(person, joining);

  assert.deepEqual(await fates(), ['refunded', 'refunded']);
  assert.equal(await fateOf(person, joining), 'refunded');
  assert.equal((await noticesOf(person, 'item_cancelled')).length, 2);
});

test('deleting a group refunds what is upcoming or running, and nothing that has happened', async () => {
  const shop = await openShop(server);
  const [content, asker] = [await regular(shop), await regular(shop)];
  await server.advance(6 * DAY);
  await asker.person.post(`/payments/${asker.payments[1].id}/cancel`);
  await shop.owner.delete(`/groups/${shop.group.id}`);
  assert.deepEqual(await content.fates(), ['refunded', 'kept', 'refunded']);
  assert.deepEqual(await asker.fates(), ['refunded', 'declined', 'refunded']);
});

test('deleting an account frees its spots, and leaves its payments to the organizers', async () => {
  const shop = await openShop(server);
  const { person, listing, spotsLeft } = await regular(shop, { withPlan: false });
  await person.delete('/account');
  assert.equal(await spotsLeft(), 1);
  assert.equal((await shop.summary()).openRequests, 2);
  assert.deepEqual(await noticesOf(shop.owner, 'booked'), []);
  await shop.owner.delete(`/listings/${listing.id}`);
  assert.equal((await shop.summary()).openRequests, 1);
});
