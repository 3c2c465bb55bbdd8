import { sql } from '#platform/sql.js';

/**
 * The place in line of the RSVP `r` to the event `e`, or null. It is counted from the back, which
 * costs a newcomer nothing however long the queue is.
 */
export const POSITION = sql`
  case when r.status = 'waitlist' then e.waitlist_count - (
    select count(*) from rsvps behind
    where behind.event_id = r.event_id and behind.status = 'waitlist' and behind.place > r.place
  ) end`;
