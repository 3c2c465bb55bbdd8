import { conflict } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { authorizeLocked } from '../groups/access.js';
import { aboutEvent, lastSeen } from '../notices/about.js';
import { announce } from '../notices/notify.js';
import { applyToQueue } from './queue/entry.js';
import { authorizeEvent, lockInScope } from './access.js';
import { readAttendees, tellAttendees } from './attendees.js';

/** Cancels locked events of one group, and resolves to the ids of the people who were told. */
async function cancelAll(tx, events, { actorId, note }) {
  const attendees = await readAttendees(tx, events);
  const now = tx.clock.now();
  for (const event of events) {
    await tx.db.run(sql`
      update events set status = 'cancelled', note = ${note || null}, due_at = null,
        version = version + 1, revision = revision + 1, updated_at = ${now}
      where id = ${event.id}`);
    await applyToQueue(tx, event.id, [{ type: 'cancelEvent', actorId }]);
    if (event.rsvpCount + event.waitlistCount === 0) {
      await tx.db.run(sql`update events set deleted_at = ${now} where id = ${event.id}`);
    }
    tx.publish('events', event.id);
    tx.publish('groupItems', event.groupId);
  }
  await tellAttendees(tx, attendees, (eventId, laterDates, hasPaid) => {
    const event = events.find(({ id }) => id === eventId);
    const facts = { laterDates, note, hasPaid, seen: lastSeen(event) };
    return { ...aboutEvent(event), kind: 'event_cancelled', facts };
  });
  return attendees.map(({ userId }) => userId);
}

/** Cancels one event or, for the scope 'following', it and its series' later dates. */
export function cancelEvent(ctx, { eventId, userId, scope, note }) {
  return ctx.transaction(async (tx) => {
    const found = await authorizeEvent(tx, 'organizer', eventId, userId, { evenDeleted: true });
    await authorizeLocked(tx, 'organizer', found.groupId, userId);
    const { chosen, events } = await lockInScope(tx, found, scope);
    if (chosen.status !== 'cancelled' && chosen.endsAt <= tx.clock.now()) {
      throw conflict('event_over', 'This event is over, so it cannot be deleted.');
    }
    const scheduled = events.filter(({ status }) => status === 'scheduled');
    const told = await cancelAll(tx, scheduled, { actorId: userId, note });
    if (!chosen.seriesId || scheduled.length === 0) return;
    // Regulars who had not yet RSVPed would still turn up.
    await announce(tx, {
      ...aboutEvent(scheduled[0]),
      facts: { laterDates: scheduled.length - 1, note },
      kind: 'date_skipped',
      link: `/group/${chosen.groupId}`,
      except: [userId, ...told],
    });
  });
}

/** For a group that is being deleted. The caller holds `lockGroup`. */
export async function cancelGroupEvents(tx, { groupId, actorId }) {
  const events = await tx.db.all(sql`
    select * from events
    where group_id = ${groupId} and status = 'scheduled' and ends_at > ${tx.clock.now()}
    order by id for no key update`);
  await cancelAll(tx, events, { actorId, note: 'The group has closed.' });
}
