import { conflict } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { lastSeen } from '../notices/about.js';
import { emptyQueue } from './queue/callOff.js';
import { planEndingNotice } from './series/ending.js';
import { tellAttendees, tellOtherMembers } from './attendees.js';
import { bySoonest, lockInScope } from './scope.js';

/** Cancels locked events of one group, given soonest first. */
async function cancelAll(tx, events, { actorId, note }) {
  await tellAttendees(tx, events, 'event_cancelled', (event) => ({ note, seen: lastSeen(event) }));
  const now = tx.clock.now();
  for (const event of events) {
    await tx.db.run(sql`
      update events set status = 'cancelled', note = ${note || null}, due_at = null,
        version = version + 1, revision = revision + 1, updated_at = ${now}
      where id = ${event.id}`);
    await emptyQueue(tx, event.id, actorId);
    if (!event.seriesId && event.rsvpCount + event.waitlistCount + event.askedCount === 0) {
      await tx.db.run(sql`update events set deleted_at = ${now} where id = ${event.id}`);
    }
    tx.publish('events', event.id);
    tx.publish('groupItems', event.groupId);
  }
}

/** Calls off one event or, for the scope 'following', it and its series' later dates. */
export function cancelEvent(ctx, { note, ...target }) {
  const actorId = target.userId;
  return ctx.transaction(async (tx) => {
    const { series, chosen, later } = await lockInScope(tx, { ...target, evenDeleted: true });
    if (chosen.status !== 'cancelled' && chosen.endsAt <= tx.clock.now()) {
      throw conflict('event_over', 'This event is over, so it cannot be deleted.');
    }
    const dates = [chosen, ...later].filter(({ status }) => status === 'scheduled');
    if (dates.length === 0) return;
    // Members who had not yet RSVPed would still turn up.
    if (series) await tellOtherMembers(tx, dates, 'date_skipped', () => ({ note }), actorId);
    await cancelAll(tx, dates, { actorId, note });
    if (series) await planEndingNotice(tx, series.id);
  });
}

/** For a group that is being deleted. The caller holds `lockGroup`. */
export async function cancelGroupEvents(tx, { groupId, actorId }) {
  const events = await tx.db.all(sql`
    select * from events
    where group_id = ${groupId} and status = 'scheduled' and ends_at > ${tx.clock.now()}
    order by id for no key update`);
  await cancelAll(tx, events.sort(bySoonest), { actorId, note: 'The group has closed.' });
}
