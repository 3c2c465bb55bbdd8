import { Refusal } from '#core/refusal.js';

// The PaymentProcessor interface is described in docs/payment-processor.md.

const DEFAULT_TIMEOUT_MS = 10_000; // Less than the app waits.

/** Calls the processor, never inside a transaction. A failure or a silence becomes a 503. */
export async function callProcessor({ processor, log }, method, input) {
  let timer;
  try {
    const silence = new Promise((resolve, reject) => {
      const giveUp = () => reject(new Error('It did not answer in time.'));
      timer = setTimeout(giveUp, processor.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    });
    return await Promise.race([processor[method](input), silence]);
  } catch (error) {
    log.warn({ method, reason: error.message }, 'The payment processor failed');
    throw new Refusal(
      503,
      'processor_unavailable',
      'The payment service is not answering. Nothing was charged. Please try again.',
    );
  } finally {
    clearTimeout(timer);
  }
}

/** A payment as the processor is told of it. */
export const toCharge = (payment) => ({
  paymentId: payment.id,
  providerRef: payment.providerRef,
  accountId: payment.payoutAccountId,
  amountCents: payment.totalCents,
  currency: payment.currency,
  description: payment.title,
  expiresAt: payment.holdExpiresAt,
});
