import * as z from 'zod';
import { formatMoney } from '#core/money.js';
import { securePages, sendPage } from '#platform/http/pages.js';
import { noContent } from '#platform/http/schemas.js';
import { startAtProcessor } from './checkout.js';
import { callProcessor, toCharge } from '../ledger/processor.js';
import { getPaymentBySecret } from './records.js';
import { receiveWebhook } from './webhook.js';

export const clientSecret = z.string('This is no payment’s secret.').regex(/^[\w-]{1,100}$/);

const PAGE = `<p>{{description}}</p>
{{#message}}<article role="alert">{{message}}</article>{{/message}}{{{form}}}
{{#canRetry}}<form><button>Try again</button></form>{{/canRetry}}`;

// A hosted page or a 3-D Secure check is at an address that only the buyer's bank knows.
const TO_ANY_BANK = { frameSrc: ["'self'", 'https:'], formAction: ["'self'", 'https:'] };

function outcomeOf({ status, refundedAt }) {
  if (status === 'succeeded') return { title: 'Paid', message: 'You can go back to the app.' };
  if (refundedAt) return { title: 'Refunded', message: 'This payment has been refunded.' };
  return { title: 'This payment has ended', message: 'Start again in the app to pay.' };
}

async function cardPage(ctx, secret) {
  const payment = await startAtProcessor(ctx, await getPaymentBySecret(ctx, secret));
  const description = `${payment.title} · ${payment.groupName}`;
  if (!payment.isOpen) return { description, ...outcomeOf(payment) };

  const amount = formatMoney(payment.totalCents, payment.currency);
  const returnUrl = ctx.config.publicUrl + payment.pageUrl;
  const charge = { ...toCharge(payment), amount, clientSecret: secret, returnUrl };
  return {
    title: `Pay ${amount}`,
    description,
    message: payment.status === 'failed' && 'The card was declined. Try another.',
    form: await callProcessor(ctx, 'cardForm', charge),
  };
}

/** What the processor's side reaches: the card page and the webhook. Neither has a session. */
export async function processorRoutes(app, ctx) {
  await securePages(app, { ...TO_ANY_BANK, ...ctx.processor?.pagePolicy });
  // Signatures are made over the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) => done(null, body));

  app.get('/pay/:clientSecret', {
    config: { auth: 'none' },
    schema: { summary: 'The card page of a payment', params: z.object({ clientSecret }) },
    async handler({ params }, reply) {
      const view = await cardPage(ctx, params.clientSecret).catch((error) => {
        if (error.code !== 'processor_unavailable') throw error;
        reply.code(error.status);
        return { title: 'Not available just now', message: error.message, canRetry: true };
      });
      return sendPage(reply.header('cache-control', 'no-store'), PAGE, view);
    },
  });

  app.post('/payments/webhook', {
    config: { auth: 'none' },
    schema: { summary: 'Where the processor reports payments', response: { 204: noContent } },
    async handler({ headers, body = Buffer.alloc(0) }, reply) {
      await receiveWebhook(ctx, { headers, body });
      return reply.code(ctx.processor.webhookStatus ?? 204).send();
    },
  });
}
