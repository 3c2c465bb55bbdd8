import { MEMBER_STATUSES } from '#core/access.js';
import { literals, sql } from '#platform/sql.js';

// Someone who loses access during a game stays on its roster.
const STILL_SEES_IT = sql`(
  (select visibility from groups where id = mine.group_id) = 'public'
  or (select status from memberships where group_id = mine.group_id and user_id = mine.user_id)
    in ${literals(MEMBER_STATUSES)})`;

/**
 * SQL for `{ title, link }` of another date that the person is going to and that overlaps the event
 * `e`, or null. The end of their last date is read once for a whole list, which spares most rows
 * the look-up.
 */
export const clashOf = (userId) => sql`
  case when e.status = 'scheduled' and e.starts_at < (
    select max(ends_at) from rsvps where user_id = ${userId} and status = 'going') then (
    select json_build_object('link', '/event/' || mine.event_id,
      'title', (select title from events where id = mine.event_id))
    from rsvps mine
    where mine.user_id = ${userId} and mine.status = 'going' and mine.event_id <> e.id
      and mine.ends_at > e.starts_at and mine.starts_at < e.ends_at and ${STILL_SEES_IT}
    order by mine.ends_at limit 1) end`;
