import { sql } from '#platform/sql.js';

/**
 * The place in line of the RSVP `r` to the event `e`, or null. It is counted from the back, which
 * costs a newcomer nothing however long the queue is. The inner status is not a literal, which would
 * let a plan made while nobody was waiting read the whole queue through the index by party size.
 */
export const POSITION = sql`
  case when r.status = 'waitlist' then e.waitlist_count - (
    select count(*) from rsvps behind
    where behind.event_id = r.event_id and behind.status = r.status and behind.place > r.place
  ) end`;
