import { connectedMembers } from './connected.js';
import { organizersOf } from './organizers.js';

async function connectedOrganizers({ db, sockets }, groupId) {
  if (sockets.people.present(null).length === 0) return [];
  const organizers = await db.all(organizersOf(groupId));
  return sockets.people.present(organizers.map(({ userId }) => userId));
}

/** The views of a group that open screens follow, and who may hear that each has changed. */
const AUDIENCES = {
  members: connectedOrganizers,
  invites: connectedOrganizers,
  reports: connectedOrganizers,
  payments: connectedOrganizers,
  dues: connectedOrganizers,
  board: connectedMembers,
};

/** Has open screens refetch a view of one group or several, once the transaction commits. */
export function viewChanged(ctx, view, groupIds) {
  if (!AUDIENCES[view]) throw new Error(`There is no view named ${view}`);
  ctx.publish(`view:${view}`, groupIds);
}

/** A resync (null) is left out: it would have everyone refetch, every few seconds. */
export function keepViewsLive(ctx) {
  async function tell(view, groupId) {
    const frame = JSON.stringify({ type: 'changed', view, groupId });
    const userIds = await AUDIENCES[view](ctx, groupId);
    for (const connection of userIds.flatMap(ctx.sockets.people.get)) connection.send(frame);
  }

  for (const view of Object.keys(AUDIENCES)) {
    ctx.subscribe(`view:${view}`, (groupIds) =>
      Promise.all((groupIds ?? []).map((groupId) => tell(view, groupId))),
    );
  }
}
