import { sql } from '#platform/sql.js';
import { applyToQueue } from './entry.js';
import { LISTED_STATUS } from './callOff.js';

async function release(tx, type, which, { groupId, userIds, reason, actorId }) {
  await tx.db.run(sql`
    delete from series_players where user_id = any (${userIds}::uuid[]) and group_id = ${groupId}`);
  const events = await tx.db.all(sql`
    select r.event_id, array_agg(r.user_id::text) as person_ids
    from rsvps r join events e on e.id = r.event_id
    where r.user_id = any (${userIds}::uuid[]) and r.group_id = ${groupId}
      and ${which} and e.starts_at > ${tx.clock.now()}
    group by r.event_id order by r.event_id`);
  for (const { eventId, personIds } of events) {
    await applyToQueue(tx, eventId, [{ type, personIds, reason, actorId }]);
  }
}

// Both take `{ groupId, userIds, reason, actorId }`, and also end being a regular and being in a
// series every week. The caller holds `lockGroup`.

/** Cancels the people's upcoming RSVPs in a group. */
export const releaseRsvps = (tx, loss) => release(tx, 'remove', sql`r.status <> 'cancelled'`, loss);

/** For leaving a public group, where spots stay, but only members can ask. */
export const releaseAsks = (tx, loss) =>
  release(tx, 'endAsks', sql`${LISTED_STATUS} = 'asked'`, loss);

/** Makes the offers that had to wait while the group could not sell. */
export async function moveGroupQueues(tx, groupId) {
  const events = await tx.db.all(sql`
    select id from events
    where group_id = ${groupId} and starts_at > ${tx.clock.now()} and waitlist_count > 0
    order by id`);
  for (const { id } of events) await applyToQueue(tx, id, []);
}
