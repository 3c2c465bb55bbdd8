import { sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';

const FRAME = JSON.stringify({ type: 'following' });

/**
 * Tells open apps that their groups, or those groups' items, have changed. A resync (null) is left
 * out: it would have everyone refetch, and the app looks again whenever the screen is opened.
 */
export function keepFollowingLive(ctx) {
  const { people } = ctx.sockets;

  function tell(userIds) {
    for (const connection of (userIds ?? []).flatMap(people.get)) connection.send(FRAME);
  }

  async function tellMembers(groupIds) {
    const connected = people.present(null);
    if (!groupIds || connected.length === 0) return;
    const members = await ctx.db.all(sql`
      select distinct user_id from memberships
      where group_id = any (${groupIds}::uuid[]) and user_id = any (${connected}::uuid[])
        and status in ${AS_MEMBER}`);
    tell(members.map(({ userId }) => userId));
  }

  ctx.subscribe('memberships', tell);
  ctx.subscribe('groups', tellMembers);
  ctx.subscribe('groupItems', tellMembers);
}
