import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { buy, checkOut, openShop, refusalOf, reread, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { createUnreliableProcessor } from '#testing/unreliableProcessor.js';

const processor = createUnreliableProcessor();
const server = await startTestServer((ctx) => (ctx.processor = processor));
const { books, faults } = processor;

const report = (type, { id }) => processor.report(server.url, { type, paymentId: id });

async function pay(person, ...order) {
  const payment = await checkOut(person, ...order);
  await report('paid', payment);
  return payment;
}

test('29998 at 30% off is 20999 in the quote, the charge, the receipt and the refund', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ priceCents: 29998 });
  const { code } = await shop.discount({ percentOff: 30 });
  const quote = await ada.post('/payments/quote', {
    itemType: 'listing',
    itemId: listing.id,
    code,
  });
  const payment = await pay(ada, 'listing', listing, { code });
  const [receipt] = await ada.all('/me/payments');
  await shop.owner.post(`/payments/${payment.id}/refund`);
  await server.advance(0);

  assert.deepEqual([quote.discountCents, receipt.discountCents], [8999, 8999]);
  assert.deepEqual([quote.totalCents, receipt.totalCents], [20999, 20999]);
  assert.equal(books.charges.get(payment.id).amountCents, 20999);
  assert.equal(processor.refundsOf(payment)[0].amountCents, 20999);
});

test('a total of 0 is confirmed, and cancelled, without the processor', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const event = await shop.event({ startsAt: await server.inMinutes(HOUR) });
  const { code } = await shop.discount({ percentOff: 100 });
  const payment = await checkOut(ada, 'event', event, { code });
  assert.deepEqual([payment.status, payment.totalCents, payment.pageUrl], ['succeeded', 0, null]);
  assert.equal((await ada.get(`/events/${event.id}`)).myRsvp.status, 'going');

  await ada.delete(`/events/${event.id}/rsvp`);
  await server.advance(0);
  assert.equal((await shop.summary()).openRequests, 0);
  assert.ok(!books.calls.some(({ paymentId }) => paymentId === payment.id));
});

test('if the processor never answers, the spot is free after 15 minutes', async (t) => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ capacity: 1 });
  const spotsLeft = async () => (await ada.get(`/listings/${listing.id}`)).spotsLeft;
  faults.startPayment = ['silent'];
  processor.timeoutMs = 20;
  t.after(() => delete processor.timeoutMs);

  assert.equal(refusalOf(await tryCheckOut(ada, 'listing', listing)), '503 processor_unavailable');
  assert.equal(await spotsLeft(), 0);
  await server.advance(15);
  assert.equal(await spotsLeft(), 1);
});

test('a checkout whose answer was lost is finished by repeating it, with one charge', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const order = { itemType: 'experience', itemId: (await shop.slot()).id };
  const send = () => ada.try.post('/payments', order, { 'idempotency-key': 'again' });
  const chargesBefore = books.charges.size;
  faults.startPayment = ['lost'];

  assert.equal((await send()).status, 503);
  const { body: payment } = await send();
  assert.equal(payment.providerRef, books.charges.get(payment.id).ref);
  assert.equal(books.charges.size, chargesBefore + 1);
  assert.match(await ada.get(payment.pageUrl), new RegExp(payment.providerRef));
});

for (const [itemType, make] of [
  ['event', 'event'],
  ['listing', 'listing'],
  ['experience', 'slot'],
]) {
  test(`a payment confirmed after its ${make} went to someone else is refunded once`, async () => {
    const shop = await openShop(server);
    const [ada, bo] = await server.people(2);
    const item = await shop[make]({ capacity: 1 });
    const late = await checkOut(ada, itemType, item);
    await server.advance(16);
    const winner = await pay(bo, itemType, item);
    await server.advance(1);
    assert.deepEqual(await Promise.all([report('paid', late), report('paid', late)]), [204, 204]);
    await server.advance(HOUR);

    assert.equal((await reread(ada, late)).status, 'refunded');
    assert.equal((await reread(bo, winner)).status, 'succeeded');
    assert.equal(refusalOf(await tryCheckOut(ada, itemType, item)), '409 full');
    const refundCalls = books.calls.filter((c) => c.method === 'refund' && c.paymentId === late.id);
    assert.equal(refundCalls.length, 1);
  });
}

test('when both a replaced payment and its successor are paid, the first goes back', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const plan = await shop.plan();
  const replaced = await checkOut(ada, 'membership', plan);
  const successor = await pay(ada, 'membership', plan);
  await report('paid', replaced);
  await report('declined', successor);

  assert.equal((await reread(ada, replaced)).status, 'refunded');
  const { status, periodEndsAt } = await reread(ada, successor);
  const { myMembership } = await ada.get(`/groups/${shop.group.id}`);
  assert.deepEqual([status, myMembership.expiresAt], ['succeeded', periodEndsAt]);
});

test('a refund is stored at once, and retried until the processor has made it, once', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const payment = await pay(ada, 'listing', await shop.listing());
  faults.refund = ['error', 'lost', 'error'];
  await shop.owner.post(`/payments/${payment.id}/refund`);
  await server.advance(0);
  const { status, refundSent } = await reread(ada, payment);
  assert.deepEqual([status, refundSent], ['refunded', false]);

  await server.advance(HOUR);
  assert.equal((await reread(ada, payment)).refundSent, true);
  assert.equal(processor.refundsOf(payment).length, 1);
});

test('an unsigned webhook is refused, and one about something unknown is ignored', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const payment = await checkOut(ada, 'listing', await shop.listing());
  const unsigned = await ada.try.post('/payments/webhook', { type: 'paid', paymentId: payment.id });
  assert.equal(refusalOf(unsigned), '400 bad_webhook');
  assert.equal(await report('paid', { id: randomUUID() }), 204);
  assert.equal(await report('disputed', payment), 204);
  assert.equal((await reread(ada, payment)).status, 'pending');
});

test('an account that needs onboarding connects when it is ready, if its owner still is one', async (t) => {
  const [owner, heir] = await server.people(2);
  const path = `/groups/${(await server.group(owner)).id}`;
  const isConnected = async () => (await owner.get(`${path}/payments/summary`)).payoutConnected;
  const finish = (reference) =>
    processor.report(server.url, { type: 'account_ready', reference, accountId: 'account' });
  faults.onboarding = true;
  t.after(() => delete faults.onboarding);

  assert.deepEqual(await owner.post(`${path}/payout-account`), {
    connected: false,
    onboardingUrl: 'https://processor.example/onboarding',
  });
  await heir.put(`${path}/membership`);
  await owner.patch(`${path}/members/${heir.id}`, { role: 'owner' });
  await finish(books.applications.at(-1));
  assert.equal(await isConnected(), false);

  await heir.post(`${path}/payout-account`);
  await finish(books.applications.at(-1));
  assert.equal(await isConnected(), true);
});

test('without a processor selling is off and says so, while free things work', async (t) => {
  const shop = await openShop(server);
  const ada = await server.person();
  const paid = await shop.listing();
  server.ctx.processor = null;
  t.after(() => (server.ctx.processor = processor));

  assert.equal(refusalOf(await tryCheckOut(ada, 'listing', paid)), '409 selling_off');
  await assert.rejects(shop.plan(), /selling_off/);
  const free = await shop.listing({ priceCents: 0, startsAt: await server.inMinutes(DAY) });
  assert.equal((await buy(ada, 'listing', free)).status, 'succeeded');
});
