import { demand } from '#core/access.js';
import { notFound } from '#core/refusal.js';
import { sql } from '#platform/sql.js';

/** Columns and a join that add the person's standing to a query over `events e` and `groups g`. */
export const STANDING_COLUMNS = sql`g.visibility, m.role as my_role, m.status as my_status`;
export const standingJoin = (userId) =>
  sql`left join memberships m on m.group_id = g.id and m.user_id = ${userId}`;

export const standingOf = ({ groupId, visibility, myRole, myStatus }) => ({
  groupId,
  visibility,
  role: myRole,
  status: myStatus,
});

/** The event's row with `standing`, if the person has the level (see core/access.js). */
export async function authorizeEvent({ db }, level, eventId, userId, { evenDeleted } = {}) {
  const event = await db.one(sql`
    select e.*, ${STANDING_COLUMNS}
    from events e join groups g on g.id = e.group_id ${standingJoin(userId)}
    where e.id = ${eventId}`);
  if (!event || (event.deletedAt && !evenDeleted)) throw notFound('event');
  event.standing = standingOf(event);
  demand(level, event.standing);
  return event;
}
