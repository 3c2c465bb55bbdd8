import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { viewChanged } from '../groups/liveViews.js';
import { aboutPayment } from '../notices/about.js';
import { notify } from '../notices/notify.js';
import { tellOfPayment } from './notices.js';

const MAX_FAILURES = 3;
const RETRY_AFTER = DAY;

/** SQL over a refund `r`: whether it has failed too often to be made again. */
export const IS_GIVEN_UP = sql`cardinality(r.failed_refs) >= ${MAX_FAILURES}`;

/**
 * For a refund that the processor accepted and then could not make. It is made anew later, and in
 * the end left to the organizers. The report may repeat, or overtake the processor's first answer.
 */
export const noteRefundFailure = (ctx, { paymentId, refundRef }) =>
  ctx.transaction(async (tx) => {
    const payment = await tx.db.one(sql`
      update refunds r
      set failed_refs = array_append(failed_refs, ${refundRef}), provider_ref = null, attempts = 0,
        due_at = case when cardinality(failed_refs) + 1 < ${MAX_FAILURES}
          then ${addMinutes(tx.clock.now(), RETRY_AFTER)}::timestamptz end
      from payments p
      where r.id = ${paymentId} and p.id = r.id and ${refundRef} <> all (failed_refs)
        and (r.provider_ref = ${refundRef} or (r.due_at is not null and r.attempts > 0))
      returning p.*, ${IS_GIVEN_UP} as is_given_up`);
    if (!payment) return;
    const notice = { kind: 'refund_failed', facts: { isGivenUp: payment.isGivenUp } };
    await notify(tx, [{ ...aboutPayment(payment), ...notice }]);
    if (payment.isGivenUp) {
      await tellOfPayment(tx, payment, { ...notice, facts: { isGivenUp: true, toPay: true } });
    }
    viewChanged(tx, 'payments', payment.groupId);
  });
