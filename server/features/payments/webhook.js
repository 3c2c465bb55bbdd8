import * as z from 'zod';
import { Refusal } from '#core/refusal.js';
import { id } from '#core/schemas/fields.js';
import { sql } from '#platform/sql.js';
import { OPEN, refundPayments } from '../ledger/ledger.js';
import { noteRefundFailure } from '../ledger/refundFailures.js';
import { attachPayoutAccount } from './payoutAccount.js';
import { withPaymentLocked } from './sellers.js';
import { demandProcessor } from '../ledger/selling.js';

const reference = z.string().min(1);

const processorEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paid'), paymentId: id, providerRef: reference.nullish() }),
  z.object({ type: z.literal('declined'), paymentId: id }),
  z.object({ type: z.literal('refund_failed'), paymentId: id, refundRef: reference }),
  z.object({
    type: z.literal('account_ready'),
    reference: z.templateLiteral([z.guid(), ':', z.guid()]),
    accountId: reference,
  }),
]);

async function settle(tx, payment, seller, providerRef) {
  if (payment.paidAt) return;
  if (providerRef) {
    await tx.db.run(
      sql`update payments set provider_ref = ${providerRef} where id = ${payment.id}`,
    );
  }
  if (!payment.voidedAt && (await seller.confirm(tx, payment))) return;
  const now = tx.clock.now();
  await tx.db.run(sql`
    update payments
    set status = 'succeeded', paid_at = ${now}, voided_at = coalesce(voided_at, ${now})
    where id = ${payment.id}`);
  await refundPayments(tx, [payment.id], 'paid_late');
}

// Each may come twice, late, or out of order.
const HANDLERS = {
  async paid(ctx, { paymentId, providerRef }) {
    const payment = await ctx.db.one(sql`select * from payments where id = ${paymentId}`);
    if (payment)
      await withPaymentLocked(ctx, payment, (...locked) => settle(...locked, providerRef));
  },
  declined: ({ db }, { paymentId }) =>
    db.run(sql`update payments set status = 'failed' where id = ${paymentId} and ${OPEN}`),
  refund_failed: noteRefundFailure,
  account_ready: attachPayoutAccount,
};

/** Acts on what the processor reports. It resolves only once all of it is stored. */
export async function receiveWebhook(ctx, { headers, body }) {
  demandProcessor(ctx);
  let events;
  try {
    events = await ctx.processor.readWebhook({ headers, body });
  } catch (error) {
    ctx.log.warn({ reason: error.message }, 'A webhook was refused');
    throw new Refusal(400, 'bad_webhook', 'This is not from the payment processor.');
  }
  for (const reported of events) {
    const { data: event } = processorEvent.safeParse(reported);
    if (event) await HANDLERS[event.type](ctx, event);
    else ctx.log.warn({ type: reported?.type }, 'A processor event was not understood');
  }
}
