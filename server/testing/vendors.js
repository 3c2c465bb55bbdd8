import { createHmac, randomUUID } from 'node:crypto';

// Two PaymentProcessors, each with its vendor's side, shaped after the vendors' public docs. Both
// learn a payment's reference only once it is paid, and accept a refund that may fail later.
// `pay`, `decline`, `forge` and `failRefund` play the vendor, and give the webhook that follows.

function createVendor(module, webhookAbout) {
  /** By reference: each try with a card, and each refund. */
  const [charges, refunds] = [new Map(), new Map()];

  function present(paymentId, status) {
    const charge = { ref: randomUUID(), paymentId, status };
    charges.set(charge.ref, charge);
    return charge;
  }

  async function refund({ providerRef, idempotencyKey }) {
    const charge = charges.get(providerRef);
    if (charge?.status !== 'paid') throw new Error('No paid payment has this reference.');
    const repeat = [...refunds.values()].find(({ key }) => key === idempotencyKey);
    const made = repeat ?? { ref: randomUUID(), key: idempotencyKey, charge, status: 'pending' };
    refunds.set(made.ref, made);
    await vendor.beforeAnswering?.(made);
    return { refundRef: made.ref };
  }

  const refundsOf = (paymentId) =>
    [...refunds.values()].filter(({ charge }) => charge.paymentId === paymentId);

  const vendor = {
    accountId: 'merchant',
    processor: {
      connectAccount: async () => ({ accountId: 'merchant' }),
      startPayment: async () => ({}),
      cardForm: async () => '<a href="https://checkout.vendor.example">Continue</a>',
      refund,
      ...module({ charges, refundsOf }),
    },
    refundsOf,
    pay: ({ paymentId }) => webhookAbout(present(paymentId, 'paid')),
    decline: ({ paymentId }) => webhookAbout(present(paymentId, 'failed')),
    forge({ paymentId }) {
      const { headers, body } = webhookAbout(present(paymentId, 'failed'));
      return { headers, body: Buffer.from(String(body).replace('"false"', '"true"')) };
    },
    failRefund(made) {
      made.status = 'failed';
      return webhookAbout(made.charge, made);
    },
  };
  return vendor;
}

const signatureOf = ({ pspReference, originalReference, merchantReference, eventCode, success }) =>
  createHmac('sha256', 'sample key')
    .update([pspReference, originalReference, merchantReference, eventCode, success].join(':'))
    .digest('base64');

function readSignedItem({ NotificationRequestItem: item }) {
  if (item.additionalData?.hmacSignature !== signatureOf(item)) throw new Error('Bad signature.');
  const { eventCode, success, pspReference, merchantReference: paymentId } = item;
  if (eventCode === 'REFUND_FAILED') {
    return { type: 'refund_failed', paymentId, refundRef: pspReference };
  }
  if (success !== 'true') return { type: 'declined', paymentId };
  return { type: 'paid', paymentId, providerRef: pspReference };
}

/** As Adyen: a webhook is a batch of items, each of which carries its own signature. */
export const createAdyenLike = () =>
  createVendor(
    () => ({
      readWebhook: async ({ body }) => JSON.parse(body).notificationItems.map(readSignedItem),
    }),
    (charge, refund) => {
      const item = {
        eventCode: refund ? 'REFUND_FAILED' : 'AUTHORISATION',
        success: String(charge.status === 'paid'),
        merchantReference: charge.paymentId,
        pspReference: (refund ?? charge).ref,
        originalReference: refund && charge.ref,
      };
      item.additionalData = { hmacSignature: signatureOf(item) };
      const body = JSON.stringify({ notificationItems: [{ NotificationRequestItem: item }] });
      return { headers: { 'content-type': 'application/json' }, body: Buffer.from(body) };
    },
  );

/** As Mollie: a webhook is an unsigned id, so the module reads back all that is true of it. */
export const createMollieLike = () =>
  createVendor(
    ({ charges, refundsOf }) => ({
      webhookStatus: 200,
      async readWebhook({ body }) {
        const charge = charges.get(new URLSearchParams(String(body)).get('id'));
        if (!charge) return [];
        const { paymentId, status, ref: providerRef } = charge;
        if (status !== 'paid') return [{ type: 'declined', paymentId }];
        const failed = refundsOf(paymentId).filter((refund) => refund.status === 'failed');
        return [
          { type: 'paid', paymentId, providerRef },
          ...failed.map(({ ref }) => ({ type: 'refund_failed', paymentId, refundRef: ref })),
        ];
      },
    }),
    (charge) => ({
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: Buffer.from(`id=${charge.ref}`),
    }),
  );
