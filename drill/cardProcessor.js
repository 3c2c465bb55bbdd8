import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** The card processor's side, which no fault reaches. Its books are compared with the server's. */
export async function startCardProcessor() {
  const key = randomUUID();
  const started = new Map();
  const charged = new Map();
  const refunds = new Map();

  const actions = {
    '/start'({ paymentId, amountCents }) {
      started.set(paymentId, amountCents);
      return { providerRef: `charge-${paymentId}` };
    },
    '/refund'({ idempotencyKey, paymentId, amountCents }) {
      refunds.set(idempotencyKey, { paymentId, amountCents });
      return { refundRef: idempotencyKey };
    },
  };
  const server = createServer((request, response) =>
    json(request).then(
      (input) => response.end(JSON.stringify(actions[request.url](input))),
      () => response.destroy(),
    ),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      PAYMENT_MODULE: fileURLToPath(new URL('paymentModule.js', import.meta.url)),
      DRILL_PROCESSOR_URL: `http://127.0.0.1:${server.address().port}`,
      DRILL_PROCESSOR_KEY: key,
    },
    /** Amounts by payment id. */
    charged,
    refundsOf: (paymentId) => [...refunds.values()].filter((r) => r.paymentId === paymentId),
    /** Takes the money, and sends the webhook through a `client` that repeats it until it is taken. */
    charge(client, paymentId) {
      charged.set(paymentId, started.get(paymentId));
      return client.post('/payments/webhook', { type: 'paid', paymentId }, { 'drill-key': key });
    },
    stop: () => server.close().closeAllConnections(),
  };
}
