import { sql } from '#platform/sql.js';
import { LIVE } from '../market/claims.js';
import { releasePurchases } from '../market/release.js';
import { releaseRsvps } from '../events/queue/release.js';

/** Who has or awaits an upcoming spot in which group, as rows of (group_id, user_id). */
export const upcomingSpots = (now) => sql`(
  select e.group_id, r.user_id from rsvps r join events e on e.id = r.event_id
  where r.status <> 'cancelled' and r.user_id is not null and e.starts_at > ${now}
  union all
  select l.group_id, r.user_id from registrations r join listings l on l.id = r.listing_id
  where r.status = 'pending_payment' or (r.status = 'confirmed' and l.starts_at > ${now})
  union all
  select x.group_id, b.user_id
  from bookings b join slots s on s.id = b.slot_id join experiences x on x.id = s.experience_id
  where b.status in ${LIVE} and s.starts_at > ${now})`;

/** Cancels and refunds `{ groupId, userIds, reason, actorId }`'s spots. Under `lockGroup`. */
export async function releaseSpots(tx, loss) {
  if (loss.userIds.length === 0) return;
  await releaseRsvps(tx, loss);
  await releasePurchases(tx, loss);
}
