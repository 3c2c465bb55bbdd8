import { sql } from '#platform/sql.js';
import { refundItem, voidPayments } from '../../ledger/ledger.js';

/** SQL over `rsvps r`: its status or, on a called-off date, the one that it had until then. */
export const LISTED_STATUS = sql`
  case when r.end_reason = 'event_cancelled' then r.ended_from else r.status end`;

/**
 * Ends every RSVP of a locked event that has been cancelled, and refunds everyone. Each keeps its
 * place, its former status and an organizer's ticks, for the roster and for putting it back on.
 *
 * This is the one change to a queue that bypasses its entry: it decides nothing, and the list may
 * be too long for memory.
 */
export async function emptyQueue(tx, eventId, actorId) {
  const now = tx.clock.now();
  const { holderIds } = await tx.db.one(sql`
    with ended as (
      update rsvps set status = 'cancelled', ended_from = status, end_reason = 'event_cancelled',
        hold_expires_at = null, due_at = null, payment_id = null, paid = paid and price_cents = 0,
        updated_at = ${now}
      where event_id = ${eventId} and status <> 'cancelled'
      returning group_id, person_id, plus_ones, ended_from),
    lines as (
      insert into queue_history (event_id, group_id, person_id, actor_id, action, amount, at)
      select ${eventId}, group_id, person_id, ${actorId}, 'event_cancelled', plus_ones, ${now}
      from ended)
    update events set rsvp_count = 0, held_count = 0, waitlist_count = 0, asked_count = 0, going = '[]'
    where id = ${eventId}
    returning array(select person_id::text from ended where ended_from = 'pending_payment') as holder_ids`);
  if (holderIds.length > 0) await voidPayments(tx, eventId, holderIds);
  await refundItem(tx, eventId);
}
