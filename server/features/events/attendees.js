import { sql } from '#platform/sql.js';
import { notify } from '../notices/notify.js';

/** Everyone going, held or waiting for any of the events, with the ids of theirs, soonest first. */
export const readAttendees = ({ db }, events) =>
  db.all(sql`
    select r.user_id, array_agg(r.event_id::text order by e.starts_at) as event_ids,
      bool_or(r.payment_id is not null) as has_paid
    from events e join rsvps r on r.event_id = e.id
    where e.id = any (${events.map(({ id }) => id)}::uuid[])
      and r.status <> 'cancelled' and r.user_id is not null
    group by r.user_id`);

/** Tells each attendee once. `describe(eventId, laterDates, hasPaid)` gives the notice of their first date. */
export function tellAttendees(tx, attendees, describe) {
  const notices = attendees.map(({ userId, eventIds, hasPaid }) => ({
    userId,
    ...describe(eventIds[0], eventIds.length - 1, hasPaid),
  }));
  return notify(tx, notices);
}
