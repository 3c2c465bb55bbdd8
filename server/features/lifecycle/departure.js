import { isMember, isOwner } from '#core/access.js';
import { conflict } from '#core/refusal.js';
import { sql } from '#platform/sql.js';
import { passOnHosting } from '../market/hosting.js';
import { releaseUnpaidClaims } from '../market/release.js';
import { releaseAsks, releaseRsvps } from '../events/queue/release.js';
import { getStanding } from '../groups/access.js';
import { lockGroup, lockPerson } from '../groups/locks.js';
import { upcomingSpots, releaseSpots } from './spots.js';
import { dismiss } from '../groups/memberships.js';

const canLeave = (standing) => isMember(standing) || standing.status === 'pending';

/** Leaves, or withdraws a request. It never lifts a ban. */
export async function leaveGroup(ctx, { groupId, userId }) {
  if (!canLeave(await getStanding(ctx, groupId, userId))) return;
  await ctx.transaction(async (tx) => {
    await lockGroup(tx, groupId);
    const standing = await getStanding(tx, groupId, userId);
    if (!canLeave(standing)) return;
    if (isOwner(standing)) {
      throw conflict('owner_cannot_leave', 'Make another member the owner before you leave.');
    }
    await dismiss(tx, { groupId, userId }, 'none');
    const loss = { groupId, userIds: [userId], reason: 'left', actorId: userId };
    await passOnHosting(tx, loss);
    if (standing.visibility === 'public') return releaseAsks(tx, loss);
    await releaseRsvps(tx, loss);
    await releaseUnpaidClaims(tx, { groupId, userId });
  });
}

async function refuseOwner({ db }, userId) {
  const groups = await db.all(sql`
    select g.id, g.name from memberships m join groups g on g.id = m.group_id
    where m.user_id = ${userId} and m.role = 'owner' and g.deleted_at is null order by g.name`);
  if (groups.length === 0) return;
  const names = groups.map(({ name }) => name).join(', ');
  throw conflict('owns_groups', `First transfer or delete the groups you own: ${names}.`, {
    groups,
  });
}

/** For deleting an account: ends its memberships and frees its spots, in any group. */
export async function leaveAllGroups(tx, userId) {
  await lockPerson(tx, userId);
  const groups = await tx.db.all(sql`
    select id from groups where deleted_at is null and id in (
      select group_id from memberships where user_id = ${userId}
      union select group_id from ${upcomingSpots(tx.clock.now())} spot where user_id = ${userId})
    order by id`);
  for (const { id } of groups) await lockGroup(tx, id);
  await refuseOwner(tx, userId);
  for (const { id: groupId } of groups) {
    await dismiss(tx, { groupId, userId }, 'none');
    const reason = 'account_deleted';
    await releaseSpots(tx, { groupId, userIds: [userId], reason, actorId: userId });
  }
  await tx.db.run(sql`delete from memberships where user_id = ${userId}`);
}
