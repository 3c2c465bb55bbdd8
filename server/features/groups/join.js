import DataLoader from 'dataloader';
import { demand, isMember } from '#core/access.js';
import { unauthorized } from '#core/refusal.js';
import { isBusy } from '#platform/database/outage.js';
import { sql } from '#platform/sql.js';
import { getStanding } from './access.js';
import { inviteEnded } from './invites.js';
import { viewChanged } from './liveViews.js';
import { lockThenRead } from './locks.js';
import { admit, getMembership } from './memberships.js';
import { tellOrganizers } from './organizers.js';

const MAX_BATCH = 100;
const MIXED_BATCH_LOCK_MS = 50;

/** Locks the person's standing, and refuses them if their account has just been deleted. */
export async function lockNewcomer(tx, groupId, userId) {
  const { found: user } = await lockThenRead(tx, { groups: [groupId], people: [userId] }, () =>
    tx.db.one(sql`select id from users where id = ${userId} and deleted_at is null`),
  );
  if (!user) throw unauthorized();
}

async function joinByInvite(tx, { groupId, userId, inviteCode }) {
  const invite = await tx.db.one(sql`
    select id from invites
    where code = ${inviteCode} and group_id = ${groupId} and revoked_at is null
    for no key update`);
  if (!invite) return false;
  const { length } = await admit(tx, [{ groupId, userId }], { invited: true });
  await tx.db.run(sql`
    update invites set joined_count = joined_count + ${length} where id = ${invite.id}`);
  viewChanged(tx, 'invites', groupId);
  return true;
}

async function askToJoin(tx, { groupId, userId, note }) {
  const isNew = await tx.db.run(sql`
    insert into memberships as m (group_id, user_id, status, note, joined_at)
    values (${groupId}, ${userId}, 'pending', ${note || null}, ${tx.clock.now()})
    on conflict (group_id, user_id) do update
    set status = 'pending', note = excluded.note, joined_at = excluded.joined_at
    where m.status = 'none'`);
  if (!isNew) return;
  const link = `/group/${groupId}/members?status=pending`;
  await tellOrganizers(tx, {
    kind: 'join_request',
    link,
    groupId,
    actorId: userId,
    sourceId: userId,
  });
  tx.publish('memberships', userId);
  viewChanged(tx, 'members', groupId);
}

/** Joins a public group or follows an invite; otherwise asks the organizers. */
const joinGroup = (ctx, { groupId, userId, inviteCode, note }) =>
  ctx.transaction(async (tx) => {
    await lockNewcomer(tx, groupId, userId);
    const standing = await getStanding(tx, groupId, userId);
    // Whatever the group's visibility, only a ban keeps someone from asking.
    demand('takePart', { ...standing, visibility: 'public' });
    const isIn =
      isMember(standing) ||
      (inviteCode && (await joinByInvite(tx, { groupId, userId, inviteCode })));
    if (!isIn) {
      if (standing.visibility === 'public') await admit(tx, [{ groupId, userId }]);
      else if (!inviteCode) await askToJoin(tx, { groupId, userId, note });
      else throw inviteEnded();
    }
    return getMembership(tx, groupId, userId);
  });

const keyOf = ({ groupId, userId }) => groupId + userId;

async function admitTogether(ctx, pairs) {
  const groupIds = pairs.map(({ groupId }) => groupId);
  const userIds = pairs.map(({ userId }) => userId);
  // One group's lock must not keep another's newcomers waiting.
  const lockMs = new Set(groupIds).size > 1 && MIXED_BATCH_LOCK_MS;
  const admitAll = (tx) =>
    lockThenRead(tx, { groups: groupIds, people: userIds }, () => admit(tx, pairs));
  const { found: admitted } = await ctx
    .transaction(admitAll, { lockMs })
    .catch((error) => (lockMs && isBusy(error) ? { found: [] } : Promise.reject(error)));
  const byKey = new Map(admitted.map((membership) => [keyOf(membership), membership]));
  return pairs.map((pair) => byKey.get(keyOf(pair)) ?? null);
}

/**
 * `joinGroup` for requests. Nearly all are a newcomer to a public group, and those that arrive
 * together share one transaction. Whoever it does not admit is then looked at alone.
 */
export function createJoiner(ctx) {
  const newcomers = new DataLoader((pairs) => admitTogether(ctx, pairs), {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: setImmediate,
  });
  return async (request) =>
    (!request.inviteCode && (await newcomers.load(request))) || joinGroup(ctx, request);
}
