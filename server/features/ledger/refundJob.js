import { leasedJob } from '#platform/lease.js';
import { sql } from '#platform/sql.js';
import { viewChanged } from '../groups/liveViews.js';
import { callProcessor, toCharge } from './processor.js';

/** Stores the payments' refunds, to be sent after the commit and retried until they are taken. */
export async function queueRefunds(tx, payments) {
  if (payments.length === 0) return;
  await tx.db.run(sql`
    insert into refunds (id, due_at)
    select unnest(${payments.map(({ id }) => id)}::uuid[]), ${tx.clock.now()}`);
  tx.afterCommit(() => tx.dueWork.wake(refundJob.name));
}

async function sendRefund(ctx, { id, failedRefs }) {
  const payment = await ctx.db.one(sql`select * from payments where id = ${id}`);
  // A refund that failed is made anew, under a key of its own.
  const round = failedRefs.length;
  const idempotencyKey = round === 0 ? `refund-${id}` : `refund-${id}-${round}`;
  const refund = { ...toCharge(payment), idempotencyKey };
  // The failure is logged, and the lease has already set the next try.
  const sent = await callProcessor(ctx, 'refund', refund).catch(() => null);
  if (!sent) return;
  await ctx.db.run(sql`
    update refunds set due_at = null, provider_ref = ${sent.refundRef}
    where id = ${id} and cardinality(failed_refs) = ${round}`);
  viewChanged(ctx, 'payments', payment.groupId);
}

export const refundJob = leasedJob({
  name: 'refunds',
  table: 'refunds',
  parallel: 20,
  work: sendRefund,
});
