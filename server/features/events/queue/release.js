import { sql } from '#platform/sql.js';
import { applyToQueue } from './entry.js';

/** Cancels the people's upcoming RSVPs in a group. The caller holds `lockGroup`. */
export async function releaseRsvps(tx, { groupId, userIds, reason, actorId }) {
  const events = await tx.db.all(sql`
    select r.event_id, array_agg(r.user_id::text) as person_ids
    from rsvps r join events e on e.id = r.event_id
    where r.user_id = any (${userIds}::uuid[]) and r.group_id = ${groupId}
      and r.status <> 'cancelled' and e.starts_at > ${tx.clock.now()}
    group by r.event_id order by r.event_id`);
  for (const { eventId, personIds } of events) {
    await applyToQueue(tx, eventId, [{ type: 'remove', personIds, reason, actorId }]);
  }
}

/** Makes the offers that had to wait while the group could not sell. */
export async function moveGroupQueues(tx, groupId) {
  const events = await tx.db.all(sql`
    select id from events
    where group_id = ${groupId} and starts_at > ${tx.clock.now()} and waitlist_count > 0
    order by id`);
  for (const { id } of events) await applyToQueue(tx, id, []);
}
