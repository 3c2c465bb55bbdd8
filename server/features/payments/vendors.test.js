import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '#core/time.js';
import { told } from '#testing/inbox.js';
import { checkOut, openShop, reread } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { createAdyenLike, createMollieLike } from '#testing/vendors.js';

const server = await startTestServer();

async function deliver(webhook) {
  const { status } = await fetch(`${server.url}/payments/webhook`, { method: 'POST', ...webhook });
  assert.equal(status, server.ctx.processor.webhookStatus ?? 204);
}

async function setUp(createVendor) {
  const vendor = createVendor();
  server.ctx.processor = vendor.processor;
  const [shop, sam] = [await openShop(server), await server.person('Sam')];
  const payment = await checkOut(sam, 'listing', await shop.listing());
  const charge = { paymentId: payment.id };
  async function payAndRefund() {
    await deliver(vendor.pay(charge));
    await shop.owner.post(`/payments/${payment.id}/refund`);
    await server.advance(0);
  }
  const refunds = () => vendor.refundsOf(payment.id);
  return { vendor, shop, sam, payment, charge, payAndRefund, refunds };
}

for (const [name, createVendor] of [
  ['Adyen', createAdyenLike],
  ['Mollie', createMollieLike],
]) {
  describe(`a processor like ${name}`, () => {
    test('gives the reference with the card that paid, and the refund goes to that', async () => {
      const { vendor, sam, payment, charge, payAndRefund, refunds } = await setUp(createVendor);
      assert.deepEqual([payment.isOpen, payment.providerRef], [true, null]);
      await deliver(vendor.decline(charge));
      await payAndRefund();
      const { providerRef, refundSent } = await reread(sam, payment);
      assert.deepEqual([providerRef, refundSent], [refunds()[0].charge.ref, true]);
    });

    test('refunds a payment that came too late', async () => {
      const { vendor, charge, refunds } = await setUp(createVendor);
      await server.advance(16);
      await deliver(vendor.pay(charge));
      await server.advance(0);
      assert.equal(refunds().length, 1);
    });

    test('has a failed refund made anew a day later, and after three asks the organizers to pay', async () => {
      const { vendor, shop, sam, payment, payAndRefund, refunds } = await setUp(createVendor);
      await payAndRefund();
      for (const round of [1, 2, 3]) {
        assert.equal(refunds().length, round);
        for (const refund of refunds()) await deliver(vendor.failRefund(refund));
        const { refundSent, refundFailed } = await reread(sam, payment);
        assert.deepEqual([refundSent, refundFailed], [false, round === 3]);
        if (round === 1) {
          assert.match((await told(server, sam, 'refund_failed')).join(), /tried again/);
        }
        await server.advance(DAY);
      }
      assert.equal(refunds().length, 3);
      for (const person of [sam, shop.owner]) {
        assert.match((await told(server, person, 'refund_failed'))[0], /£40\.00.*another way/);
      }
      assert.doesNotMatch((await told(server, sam, 'refund_decided'))[0], /on its way/);
    });

    test('may report a refund’s failure before it has answered the request for it', async () => {
      const { vendor, sam, payment, payAndRefund, refunds } = await setUp(createVendor);
      vendor.beforeAnswering = (refund) => deliver(vendor.failRefund(refund));
      await payAndRefund();
      assert.equal((await reread(sam, payment)).refundSent, false);
      vendor.beforeAnswering = null;
      await server.advance(DAY);
      assert.deepEqual([refunds().length, (await reread(sam, payment)).refundSent], [2, true]);
    });
  });
}

test('the card page may frame, and post to, a processor’s or a bank’s page', async () => {
  const { payment } = await setUp(createAdyenLike);
  const policy = (await fetch(server.url + payment.pageUrl)).headers.get('content-security-policy');
  assert.match(policy, /frame-src 'self' https:/);
  assert.match(policy, /form-action 'self' https:/);
});

test('while the processor is down, the card page is a page that can be tried again', async () => {
  const { vendor, payment } = await setUp(createAdyenLike);
  vendor.processor.cardForm = () => Promise.reject(new Error('Down.'));
  const { status, headers, body } = await server.visitor.try.get(payment.pageUrl);
  assert.deepEqual([status, headers.get('content-type')], [503, 'text/html; charset=utf-8']);
  assert.match(body, /Nothing was charged[^]*Try again/);
});
