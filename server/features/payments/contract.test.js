import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { HOLD_MINUTES } from '#core/holds.js';
import { addMinutes } from '#core/time.js';
import { createUnreliableProcessor } from '#testing/unreliableProcessor.js';
import { createAdyenLike, createMollieLike } from '#testing/vendors.js';
import { createDemoProcessor } from '../../demo/processor.js';

// What the server relies on in a PaymentProcessor. docs/payment-processor.md tells an operator how
// to run this on their own, through a driver like these.

function demoDriver() {
  const processor = createDemoProcessor();
  return {
    processor,
    accountId: 'demo_account',
    pay: ({ paymentId }) => processor.presentCard(paymentId, '4242'),
    decline: ({ paymentId }) => processor.presentCard(paymentId, '4000'),
  };
}

function unreliableDriver() {
  const processor = createUnreliableProcessor();
  for (const method of ['connectAccount', 'startPayment', 'cardForm', 'refund']) {
    processor.faults[method] = ['lost', 'error'];
  }
  return {
    processor,
    accountId: 'test_account',
    pay: ({ paymentId }) => processor.webhookOf({ type: 'paid', paymentId }),
    decline: ({ paymentId }) => processor.webhookOf({ type: 'declined', paymentId }),
  };
}

const { PROCESSOR_DRIVER } = process.env;
const DRIVERS = PROCESSOR_DRIVER
  ? { [PROCESSOR_DRIVER]: (await import(pathToFileURL(PROCESSOR_DRIVER))).default }
  : {
      'the demo’s stand-in': demoDriver(),
      'an unreliable processor': unreliableDriver(),
      'one like Adyen': createAdyenLike(),
      'one like Mollie': createMollieLike(),
    };

const TRIES = 3;
const returnUrl = 'https://app.example/back';

const assertText = (value) => assert.match(value, /\S/);

for (const [name, driver] of Object.entries(DRIVERS)) {
  const { processor, accountId, currency = 'GBP' } = driver;

  /** As the server does, it tries a failed call again with the same input. */
  async function call(method, input, tries = TRIES) {
    try {
      return await processor[method](input);
    } catch (error) {
      if (tries === 1) throw error;
      return call(method, input, tries - 1);
    }
  }

  async function start(description = 'Spring Cup') {
    const expiresAt = addMinutes(new Date().toISOString(), HOLD_MINUTES);
    const charge = { paymentId: randomUUID(), providerRef: null, accountId, amountCents: 2099 };
    Object.assign(charge, { currency, description, expiresAt });
    return { ...charge, ...(await call('startPayment', charge)) };
  }

  async function assertReports(webhook, type, { paymentId }) {
    const events = await processor.readWebhook(webhook);
    const distinct = new Set(events.map((event) => `${event.type} ${event.paymentId}`));
    assert.deepEqual([...distinct], [`${type} ${paymentId}`]);
    return events[0];
  }

  describe(name, () => {
    test('connecting gives an account, or an https address at which to finish', async () => {
      const { accountId: connected, onboardingUrl } = await call('connectAccount', {
        reference: `${randomUUID()}:${randomUUID()}`,
        name: 'Sample Kickabout',
        email: 'owner@example.com',
        currency,
        returnUrl,
      });
      if (connected) assertText(connected);
      else assert.equal(new URL(onboardingUrl).protocol, 'https:');
    });

    test('starting a payment twice makes one charge, and another payment another', async () => {
      const charge = await start();
      const repeat = await call('startPayment', { ...charge, providerRef: null });
      assert.equal(repeat.providerRef ?? null, charge.providerRef);
      // Some give the reference only once paid.
      if (charge.providerRef) assert.notEqual((await start()).providerRef, charge.providerRef);
    });

    test('the card form keeps an item’s title as text', async () => {
      const charge = await start('<b id="title">Cup</b>');
      const form = await call('cardForm', {
        ...charge,
        amount: '£20.99',
        clientSecret: 'secret',
        returnUrl,
      });
      assertText(form);
      assert.doesNotMatch(form, /<b id="title">/);
    });

    test('a declined card is reported, and the payment can still be paid', async () => {
      const charge = await start();
      await assertReports(await driver.decline(charge), 'declined', charge);
      await assertReports(await driver.pay(charge), 'paid', charge);
    });

    test('a webhook that is delivered again is read the same', async () => {
      const charge = await start();
      const webhook = await driver.pay(charge);
      await assertReports(webhook, 'paid', charge);
      await assertReports(webhook, 'paid', charge);
    });

    // A driver brings its own forgery where the signature is not in a header.
    if (!driver.forge) {
      test('a webhook without its signature, or with another’s, is refused', async () => {
        const [one, other] = [await driver.pay(await start()), await driver.pay(await start())];
        await assert.rejects(async () => processor.readWebhook({ ...one, headers: {} }));
        await assert.rejects(async () => processor.readWebhook({ ...one, body: other.body }));
      });
    } else {
      test('a forged webhook pays for nothing', async () => {
        const forged = await driver.forge(await start());
        const events = await call('readWebhook', forged).catch(() => []);
        assert.deepEqual(
          events.filter(({ type }) => type === 'paid'),
          [],
        );
      });
    }

    test('a refund that is asked for again with its key is made once', async () => {
      const charge = await start();
      const paid = await assertReports(await driver.pay(charge), 'paid', charge);
      const providerRef = paid.providerRef ?? charge.providerRef;
      assertText(providerRef);
      const refund = { ...charge, providerRef, idempotencyKey: `refund-${charge.paymentId}` };
      const { refundRef } = await call('refund', refund);
      assertText(refundRef);
      assert.equal((await call('refund', refund)).refundRef, refundRef);
    });
  });
}
