import { sql } from '#platform/sql.js';
import { AS_MEMBER, membershipsOf } from './access.js';

// Looking up one person costs about as much as reading this many members in a row.
const MEMBERS_PER_LOOK_UP = 4;

/** The group's members who have a socket here. It is read afresh, so a removal counts at once. */
export async function connectedMembers({ db, sockets }, groupId) {
  const present = sockets.people.present(null);
  if (present.length === 0) return [];
  const { memberCount } = await db.one(sql`select member_count from groups where id = ${groupId}`);
  const candidates =
    memberCount > present.length * MEMBERS_PER_LOOK_UP
      ? membershipsOf(groupId, present)
      : sql`(select * from memberships where group_id = ${groupId})`;
  const { userIds } = await db.one(sql`
    select coalesce(json_agg(user_id), '[]') as user_ids
    from ${candidates} m where status in ${AS_MEMBER}`);
  return sockets.people.present(userIds);
}
