import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDemoProcessor } from '../demo/processor.js';

/**
 * A PaymentProcessor with books of its own, which answers late and reports everything twice.
 * `faults[method]` lists how its next calls go wrong: 'error' does nothing and throws, 'lost' does
 * the work and then throws, and 'silent' never answers.
 */
export function createUnreliableProcessor() {
  const signer = createDemoProcessor();
  const books = { calls: [], charges: new Map(), refunds: new Map(), applications: [] };
  const faults = {};

  const faulty = (method, work) => async (input) => {
    books.calls.push({ method, ...input });
    const fault = faults[method]?.shift();
    if (fault === 'silent') return new Promise(() => {});
    await sleep(2);
    const result = fault !== 'error' && work(input);
    if (fault) throw new Error('The processor is having a bad day.');
    return result;
  };

  const once = (book, key, entry) => {
    if (!book.has(key)) book.set(key, { ...entry, ref: randomUUID() });
    return book.get(key).ref;
  };

  return {
    books,
    faults,
    connectAccount: faulty('connectAccount', ({ reference }) => {
      books.applications.push(reference);
      if (faults.onboarding) return { onboardingUrl: 'https://processor.example/onboarding' };
      return { accountId: `account of ${reference}` };
    }),
    startPayment: faulty('startPayment', (charge) => ({
      providerRef: once(books.charges, charge.paymentId, charge),
    })),
    refund: faulty('refund', (refund) => ({
      refundRef: once(books.refunds, refund.idempotencyKey, refund),
    })),
    cardForm: faulty('cardForm', ({ providerRef }) => `<div data-charge="${providerRef}"></div>`),
    async readWebhook(webhook) {
      const events = await signer.readWebhook(webhook);
      return [...events, ...events];
    },
    webhookOf: signer.webhookOf,

    /** Sends an event to the server over HTTP, and resolves to the status of the answer. */
    async report(serverUrl, event) {
      const webhook = { method: 'POST', ...signer.webhookOf(event) };
      return (await fetch(`${serverUrl}/payments/webhook`, webhook)).status;
    },
    refundsOf: ({ id }) => [...books.refunds.values()].filter(({ paymentId }) => paymentId === id),
  };
}
