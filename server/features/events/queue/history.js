import { isOrganizer } from '#core/access.js';
import { toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { shownName } from '../../accounts/shownName.js';

/** Newest first: every line for an organizer, and their own for anyone else. */
export async function listHistory(
  { db },
  event,
  userId,
  { limit, cursor: [before] = [Number.MAX_SAFE_INTEGER] },
) {
  const lines = await db.all(sql`
    select h.*, r.user_id, coalesce(r.guest_name, ${shownName('person')}) as display_name,
      ${shownName('actor')} as actor_name
    from (
      select * from queue_history
      where event_id = ${event.id} and id < ${before}
        ${isOrganizer(event.standing) ? empty : sql`and person_id = ${userId}`}
      order by id desc limit ${limit + 1}) h
    left join rsvps r on r.event_id = h.event_id and r.person_id = h.person_id
    left join users person on person.id = r.user_id
    left join users actor on actor.id = h.actor_id
    order by h.id desc`);
  return toPage(lines, limit, ({ id }) => [id]);
}
