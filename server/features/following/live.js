import { connectedMembers } from '../groups/connected.js';

const FRAME = JSON.stringify({ type: 'following' });

/**
 * Tells open apps that their groups, or those groups' items, have changed. A resync (null) is left
 * out: it would have everyone refetch, every few seconds.
 */
export function keepFollowingLive(ctx) {
  const { people } = ctx.sockets;

  function tell(userIds) {
    for (const connection of (userIds ?? []).flatMap(people.get)) connection.send(FRAME);
  }

  async function tellMembers(groupIds) {
    const members = await Promise.all((groupIds ?? []).map((id) => connectedMembers(ctx, id)));
    tell([...new Set(members.flat())]);
  }

  ctx.subscribe('memberships', tell);
  ctx.subscribe('groups', tellMembers);
  ctx.subscribe('groupItems', tellMembers);
}
