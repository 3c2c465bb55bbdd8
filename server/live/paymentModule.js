import { pathToFileURL } from 'node:url';
import { SetupError } from '#platform/setupError.js';

const METHODS = ['connectAccount', 'startPayment', 'cardForm', 'refund', 'readWebhook'];

/** The operator's PaymentProcessor (see docs/payment-processor.md), or null if they have none. */
export async function loadProcessor({ paymentModule, publicUrl }) {
  if (!paymentModule) return null;
  let processor;
  try {
    const { default: create } = await import(pathToFileURL(paymentModule));
    if (typeof create !== 'function') throw new Error('Its default export must be a function.');
    processor = await create({ publicUrl });
  } catch (error) {
    throw new SetupError(`PAYMENT_MODULE could not be loaded: ${error.message}`);
  }
  const missing = METHODS.filter((method) => typeof processor?.[method] !== 'function');
  if (missing.length > 0) {
    throw new SetupError(`The processor of PAYMENT_MODULE lacks ${missing.join(', ')}.`);
  }
  return processor;
}
