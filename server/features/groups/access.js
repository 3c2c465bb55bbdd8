import { demand, MEMBER_STATUSES } from '#core/access.js';
import { notFound } from '#core/refusal.js';
import { literals, sql } from '#platform/sql.js';
import { lockGroup, lockPerson, lockThenRead } from './locks.js';

/** For `status in ${AS_MEMBER}`. */
export const AS_MEMBER = literals(MEMBER_STATUSES);

/**
 * SQL for these people's memberships of a group. LIMIT keeps it one look-up each, where a plan
 * made for an average group would compare every member with the whole list.
 */
export const membershipsOf = (groupId, userIds) => sql`(
  select m.* from unnest(${userIds}::uuid[]) person (id), lateral (
    select * from memberships where group_id = ${groupId} and user_id = person.id limit 1) m)`;

/** The person's standing in a group (see core/access.js), with the group's name and currency. */
export async function getStanding({ db }, groupId, userId) {
  const standing = await db.one(sql`
    select g.id as group_id, g.name as group_name, g.visibility, g.currency, g.payout_account_id,
      m.role, m.status
    from groups g left join memberships m on m.group_id = g.id and m.user_id = ${userId}
    where g.id = ${groupId} and g.deleted_at is null`);
  if (!standing) throw notFound('group');
  return standing;
}

/** The standing, if it has the level: view, takePart, member, organizer or owner. */
export async function authorize(ctx, level, groupId, userId) {
  const standing = await getStanding(ctx, groupId, userId);
  demand(level, standing);
  return standing;
}

/** For `createOnce`: whether the request's sender has the level in a record's group. */
export const needsLevel =
  (ctx, level, { userId }) =>
  (record) =>
    authorize(ctx, level, record.groupId, userId);

/** `authorize`, and keeps the standing from being lowered until the transaction ends. */
export async function authorizeLocked(tx, level, groupId, userId) {
  const { found } = await lockThenRead(tx, { groups: [groupId], people: [userId] }, () =>
    authorize(tx, level, groupId, userId),
  );
  return found;
}

/** Runs `work(tx, standing)` with the group to itself, and `memberId` too, if the person has the level. */
export async function withGroupLocked(ctx, level, { groupId, userId, memberId }, work) {
  // Asked before the lock too, so that someone without the right cannot hold up the group.
  await authorize(ctx, level, groupId, userId);
  return ctx.transaction(async (tx) => {
    if (memberId) await lockPerson(tx, memberId);
    await lockGroup(tx, groupId);
    return work(tx, await authorize(tx, level, groupId, userId));
  });
}
