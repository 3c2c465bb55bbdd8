import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#core/time.js';
import { noticesOf } from '#testing/inbox.js';
import {
  buy,
  checkOut,
  openShop,
  refusalOf,
  reread,
  tryCard,
  tryCheckOut,
} from '#testing/market.js';
import { describeTime } from '#platform/timeZones.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { visitor } = server;

const amountsOf = ({ subtotalCents, discountCents, totalCents }) => [
  subtotalCents,
  discountCents,
  totalCents,
];
const tryQuote = (person, { id }, code) =>
  person.try.post('/payments/quote', { itemType: 'listing', itemId: id, code });
const spotsLeft = async ({ id }) => (await visitor.get(`/listings/${id}`)).spotsLeft;

test('a code takes its share off, however it is typed, and a quote holds nothing', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ capacity: 1 });
  await shop.discount({ code: ' save25 ' });
  await shop.discount({ code: 'HUGE', percentOff: null, amountOffCents: 9999 });

  const { body: quote } = await tryQuote(ada, listing, ' Save25 ');
  assert.deepEqual(amountsOf(quote), [4000, 1000, 3000]);
  assert.deepEqual([quote.currency, quote.item.title], ['GBP', 'Spring Cup']);
  assert.deepEqual(amountsOf((await tryQuote(ada, listing, 'huge')).body), [4000, 4000, 0]);
  assert.deepEqual(amountsOf((await tryQuote(ada, listing, ' ')).body), [4000, 0, 4000]);
  assert.equal(await spotsLeft(listing), 1);
  await assert.rejects(shop.discount(), /code_exists/);
});

test('each reason to refuse a code has its own message, and takes no hold', async () => {
  const [shop, otherShop] = [await openShop(server), await openShop(server)];
  const [ada, bo] = await server.people(2);
  const listing = await shop.listing({ capacity: 5 });
  await shop.discount({ code: 'GONE', validUntil: await server.inMinutes(-1) });
  await shop.owner.delete(`/discounts/${(await shop.discount({ code: 'ENDED' })).id}`);
  await shop.discount({ code: 'EVENTS', appliesTo: 'event' });
  await shop.discount({ code: 'ONCE', maxUses: 1 });
  await otherShop.discount({ code: 'THEIRS' });
  await buy(bo, 'listing', listing, { code: 'ONCE' });

  for (const [code, reason, message] of [
    ['no!', 'malformed', 'A code has 4 to 20 letters or digits, without spaces.'],
    ['NEVER', 'unknown', 'Code not found'],
    ['THEIRS', 'other_group', 'This code is for another group'],
    ['GONE', 'expired', 'Code expired'],
    ['ENDED', 'expired', 'Code expired'],
    ['EVENTS', 'wrong_item', 'This code is only for events'],
    ['ONCE', 'used_up', 'This code has been used up'],
  ]) {
    const refusal = { code: `code_${reason}`, message, fields: { code: message } };
    assert.deepEqual((await tryQuote(ada, listing, code)).body, refusal);
    assert.deepEqual((await tryCheckOut(ada, 'listing', listing, { code })).body, refusal);
  }
  assert.equal(await spotsLeft(listing), 4);
});

test('an open payment reserves its code’s use, keeps it on a retry, and returns it on lapsing', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const plan = await shop.plan();
  await shop.discount({ maxUses: 1 });
  const order = ['membership', plan, { code: 'SAVE25' }];
  await checkOut(ada, ...order);
  await checkOut(ada, ...order);
  assert.equal(refusalOf(await tryCheckOut(bo, ...order)), '400 code_used_up');

  await server.advance(15);
  await buy(bo, ...order);
  const [{ usedCount }] = await shop.owner.all(`/groups/${shop.group.id}/discounts`);
  assert.equal(usedCount, 1);
});

test('an abandoned hold frees its spot after 15 minutes, which trying again does not extend', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ capacity: 3 });
  const first = await checkOut(ada, 'listing', listing);
  await server.advance(10);
  await shop.owner.patch(`/listings/${listing.id}`, { priceCents: 9000 });
  const second = await checkOut(ada, 'listing', listing, { quantity: 2 });

  assert.deepEqual([second.holdExpiresAt, second.totalCents], [first.holdExpiresAt, 8000]);
  assert.equal((await ada.get(`/listings/${listing.id}`)).myRegistration.paymentId, second.id);
  assert.equal(refusalOf(await tryCard(ada, first)), '409 hold_lapsed');
  assert.equal(await spotsLeft(listing), 1);

  await server.advance(5);
  assert.equal(await spotsLeft(listing), 3);
  assert.equal(refusalOf(await tryCard(ada, second)), '409 hold_lapsed');
  assert.equal((await noticesOf(ada, 'hold_lapsed')).length, 1);
});

test('after two unpaid holds on a slot a person waits an hour', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const slot = await shop.slot();
  await ada.post(`/payments/${(await checkOut(ada, 'experience', slot)).id}/cancel`);
  await checkOut(ada, 'experience', slot);
  await server.advance(15);
  assert.equal(refusalOf(await tryCheckOut(ada, 'experience', slot)), '409 too_many_holds');
  await server.advance(HOUR);
  await buy(ada, 'experience', slot);
});

test('a declined card leaves the hold standing, and paying twice gives one receipt', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ capacity: 1 });
  const payment = await checkOut(ada, 'listing', listing);
  const { body: declined } = await tryCard(visitor, payment, '4242 4242');
  assert.deepEqual([declined.status, declined.isOpen], ['failed', true]);
  assert.equal(await spotsLeft(listing), 0);

  for (const number of ['4242 4242 4242 4242', '4242', '4000']) {
    assert.equal((await tryCard(visitor, payment, number)).body.status, 'succeeded');
  }
  await server.advance(15);
  assert.equal((await ada.get(`/listings/${listing.id}`)).myRegistration.status, 'confirmed');
  const receipts = await noticesOf(ada, 'receipt');
  assert.deepEqual(
    receipts.map(({ body, link }) => [body, link]),
    [
      [
        `You paid £40.00 for ${describeTime(listing.startsAt, listing.timeZone)}.`,
        `/receipt/${payment.id}`,
      ],
    ],
  );
  assert.equal((await shop.owner.try.get(`/payments/${payment.id}`)).status, 404);
  await buy(ada, 'membership', await shop.plan());
  assert.deepEqual(await ada.all(`/me/payments?itemId=${listing.id}`), [
    await reread(ada, payment),
  ]);
});

test('the card page is a plain form that shows the outcome, with the title as text', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const payment = await checkOut(ada, 'listing', await shop.listing({ title: '<i>Cup</i>' }));
  const submit = async (number) => {
    const body = new URLSearchParams({ clientSecret: payment.clientSecret, number });
    return (await fetch(`${server.url}/demo/card`, { method: 'POST', body })).text();
  };
  const { body: page, headers } = await visitor.try.get(payment.pageUrl);
  assert.match(page, /Pay £40\.00/);
  assert.doesNotMatch(page, /<i>/);
  assert.match(headers.get('content-security-policy'), /frame-ancestors 'self'/);

  assert.match(await submit('4000'), /The card was declined/);
  assert.match(await submit('4242'), /<h1>Paid/);
  assert.equal((await reread(ada, payment)).status, 'succeeded');
  assert.equal((await visitor.try.get('/pay/unknown')).status, 404);
});

test('a checkout sent twice with one key makes one payment', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const order = { itemType: 'membership', itemId: (await shop.plan()).id };
  const send = () => ada.post('/payments', order, { 'idempotency-key': 'once' });
  const [one, other] = await Promise.all([send(), send()]);
  assert.equal(one.id, other.id);
  assert.equal((await tryCard(ada, one)).body.status, 'succeeded');
});

test('an event’s party is the quantity, at the price at which it was held', async () => {
  const shop = await openShop(server);
  const [ada, bo] = await server.people(2);
  const event = await shop.event({ capacity: 3, maxPlusOnes: 2 });
  const { holdExpiresAt } = await ada.put(`/events/${event.id}/rsvp`, { plusOnes: 2 });
  await shop.owner.patch(`/events/${event.id}`, { priceCents: 5000 });

  const quote = await ada.post('/payments/quote', { itemType: 'event', itemId: event.id });
  assert.deepEqual(
    [quote.quantity, quote.totalCents, quote.holdExpiresAt],
    [3, 3000, holdExpiresAt],
  );
  assert.equal((await tryCheckOut(ada, 'event', event, { quantity: 1 })).status, 400);
  assert.equal(refusalOf(await tryCheckOut(bo, 'event', event)), '409 full');
  assert.equal((await buy(ada, 'event', event)).totalCents, 3000);
  assert.equal((await ada.get(`/events/${event.id}`)).myRsvp.status, 'going');
});

test('a transfer pauses selling and offers until the new owner connects an account', async () => {
  const shop = await openShop(server);
  const [heir, ada, bo] = await server.people(3);
  const [event, listing] = [await shop.event({ capacity: 1 }), await shop.listing()];
  const path = `/groups/${shop.group.id}`;
  const statusOfBo = async () => (await bo.get(`/events/${event.id}`)).myRsvp.status;
  await buy(ada, 'event', event);
  await bo.put(`/events/${event.id}/rsvp`);
  await heir.put(`${path}/membership`);
  await shop.owner.patch(`${path}/members/${heir.id}`, { role: 'owner' });
  await ada.delete(`/events/${event.id}/rsvp`);

  assert.equal(refusalOf(await tryCheckOut(ada, 'listing', listing)), '409 payout_required');
  assert.equal(refusalOf(await shop.owner.try.post(`${path}/payout-account`)), '403 owner_only');
  assert.equal(await statusOfBo(), 'waitlist');
  await heir.post(`${path}/payout-account`);
  assert.equal(await statusOfBo(), 'pending_payment');
  await buy(bo, 'event', event);
});
