import { isMember, isOrganizer } from '#core/access.js';
import { sql } from '#platform/sql.js';
import { revokeInvitesBy } from './invites.js';
import { viewChanged } from './liveViews.js';

// Everyone who becomes a member or stops being one passes through this file, which is what keeps
// `member_count` exact.

export const getMembership = ({ db }, groupId, userId) =>
  db.one(sql`select * from memberships where group_id = ${groupId} and user_id = ${userId}`);

/**
 * Makes members of `{ groupId, userId }` pairs, and resolves to the memberships that began. It
 * passes over members, removed people, deleted groups and accounts, and private groups unless
 * the people are `invited`. The caller has locked their standing.
 */
export async function admit(tx, pairs, { invited = false } = {}) {
  const groupIds = pairs.map(({ groupId }) => groupId);
  const userIds = pairs.map(({ userId }) => userId);
  const admitted = await tx.db.all(sql`
    with open as materialized (
      select id from groups
      where id = any (${groupIds}::uuid[]) and deleted_at is null
        and (visibility = 'public' or ${invited})
      order by id for no key update),
    admitted as (
      insert into memberships as m (group_id, user_id, status, joined_at)
      select distinct pair.group_id, pair.user_id, 'active', ${tx.clock.now()}::timestamptz
      from unnest(${groupIds}::uuid[], ${userIds}::uuid[]) pair (group_id, user_id)
        join open on open.id = pair.group_id
        join users u on u.id = pair.user_id and u.deleted_at is null
      on conflict (group_id, user_id) do update
      set status = 'active', note = null, joined_at = excluded.joined_at,
        expires_at = case when m.tier = 'paid' then m.expires_at end
      where m.status in ('none', 'pending')
      returning *),
    counted as (
      update groups set member_count = member_count + added.count
      from (select group_id, count(*) from admitted group by group_id) added
      where groups.id = added.group_id)
    select * from admitted`);
  tx.publish(
    'memberships',
    admitted.map(({ userId }) => userId),
  );
  viewChanged(
    tx,
    'members',
    admitted.map(({ groupId }) => groupId),
  );
  return admitted;
}

/** Ends a membership, request or ban, leaving `status`: none or removed. Under `lockGroup`. */
export async function dismiss(tx, { groupId, userId }, status) {
  const before = await getMembership(tx, groupId, userId);
  if (isOrganizer(before)) await revokeInvitesBy(tx, { groupId, userId });
  if (isMember(before)) {
    await tx.db.run(sql`update groups set member_count = member_count - 1 where id = ${groupId}`);
  }
  await tx.db.run(sql`
    insert into memberships as m (group_id, user_id, status, joined_at, was_stranger)
    values (${groupId}, ${userId}, ${status}, ${tx.clock.now()}, true)
    on conflict (group_id, user_id) do update
    set status = excluded.status, role = 'member', muted = false, note = null,
      was_stranger = m.was_stranger and m.status in ('removed', 'none')`);
  tx.publish('memberships', userId);
  viewChanged(tx, 'members', groupId);
}

/** Gives a member a role. Under `lockGroup`. */
export async function setRole(tx, { groupId, userId }, role) {
  const after = await tx.db.one(sql`
    update memberships set role = ${role}
    where group_id = ${groupId} and user_id = ${userId} returning role, status`);
  if (!isOrganizer(after)) await revokeInvitesBy(tx, { groupId, userId });
  tx.publish('memberships', userId);
  viewChanged(tx, 'members', groupId);
}
