import { isMember } from '#core/access.js';
import { sql } from '#platform/sql.js';
import { aboutGroup } from '../notices/about.js';
import { notify } from '../notices/notify.js';
import { admit } from './memberships.js';

/**
 * Adds a period to whatever paid time is left, and resolves to the membership. Paying also joins
 * a public group. The caller has locked their standing.
 */
export async function extendPaidTime(tx, { groupId, userId, periodDays }) {
  await admit(tx, [{ groupId, userId }]);
  const now = sql`${tx.clock.now()}::timestamptz`;
  const period = sql`make_interval(days => ${periodDays})`;
  tx.publish('memberships', userId);
  return tx.db.one(sql`
    insert into memberships as m (group_id, user_id, status, tier, expires_at, joined_at)
    values (${groupId}, ${userId}, 'none', 'paid', ${now} + ${period}, ${now})
    on conflict (group_id, user_id) do update
    set tier = 'paid', expires_at = greatest(m.expires_at, ${now}) + ${period},
      status = case when m.status = 'expired' then 'active' else m.status end
    returning *`);
}

/** Takes a refunded period back. With no paid time left, the person is a free member. */
export async function revokePaidTime(tx, { groupId, userId, periodDays }) {
  const end = sql`expires_at - make_interval(days => ${periodDays})`;
  const isLeft = sql`${end} > ${tx.clock.now()}`;
  await tx.db.run(sql`
    update memberships
    set tier = case when ${isLeft} then 'paid' else 'free' end,
      expires_at = case when ${isLeft} then ${end} end
    where group_id = ${groupId} and user_id = ${userId} and tier = 'paid'`);
  tx.publish('memberships', userId);
}

const expiryNotice = ({ userId, groupId }) => ({
  ...aboutGroup(groupId),
  userId,
  kind: 'membership_expired',
});

export const expiryJob = {
  name: 'paid time',
  rows: sql`
    select group_id || '/' || user_id as id, expires_at as due_at from memberships where tier = 'paid'`,
  batch: 500,
  run: (ctx, ids) =>
    ctx.transaction(async (tx) => {
      const ended = await tx.db.all(sql`
        with due as materialized (
          select m.* from unnest(${ids}::text[]) pair, lateral (
            select group_id, user_id from memberships
            where (group_id, user_id) = (split_part(pair, '/', 1)::uuid, split_part(pair, '/', 2)::uuid)
              and tier = 'paid' and expires_at <= ${tx.clock.now()}
            for no key update skip locked) m)
        update memberships m
        set tier = 'free', status = case when m.status = 'active' then 'expired' else m.status end
        from due join groups g on g.id = due.group_id
        where m.group_id = due.group_id and m.user_id = due.user_id
        returning m.group_id, m.user_id, m.status, g.deleted_at`);
      const members = ended.filter((membership) => isMember(membership) && !membership.deletedAt);
      await notify(tx, members.map(expiryNotice));
      tx.publish(
        'memberships',
        members.map(({ userId }) => userId),
      );
      return ended.length;
    }),
};
