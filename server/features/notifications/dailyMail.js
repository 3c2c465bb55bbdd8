import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { kindOf, kindsWhere } from '../notices/kinds/index.js';

const dayBefore = ({ clock }) => addMinutes(clock.now(), -DAY);

function newsIn({ kind, facts }) {
  const { differsBy } = kindOf({ kind });
  return differsBy ? `${kind} ${facts?.[differsBy]}` : kind;
}

/** Resolves to false if a notification like this one has been mailed within the last day. */
export const claimDailyMail = async (ctx, { id, userId, link, actorId, ...notice }) =>
  (await ctx.db.run(sql`
    insert into daily_mail as last (user_id, kind, link, actor_id, notification_id, sent_at)
    values (${userId}, ${newsIn(notice)}, ${link}, ${actorId ?? userId}, ${id}, ${ctx.clock.now()})
    on conflict (user_id, kind, link, actor_id) do update
    set notification_id = excluded.notification_id, sent_at = excluded.sent_at
    where last.sent_at <= ${dayBefore(ctx)} or last.notification_id = excluded.notification_id`)) >
  0;

/** For a mail that did not go, since a repeat may replace its notification before the next try. */
export const releaseDailyMail = ({ db }, { id, userId }) =>
  db.run(sql`delete from daily_mail where user_id = ${userId} and notification_id = ${id}`);

/**
 * Whether the group had used up the kind's `allowance` for this person in the day before it. Mail
 * that is still under way counts, so that several at once cannot pass it together.
 */
export async function isPastAllowance({ db }, row) {
  const { allowance } = kindOf(row);
  if (!allowance) return false;
  const { count } = await db.one(sql`
    select count(*) from notifications n
    where user_id = ${row.userId} and created_at > ${addMinutes(row.createdAt, -DAY)}
      and seq < ${row.seq} and group_id = ${row.groupId}
      and kind = any (${kindsWhere((kind) => kind.allowance === allowance)}::text[])
      and (was_mailed or exists (select from notification_mail where id = n.id offset 0))`);
  return count >= allowance.perDay;
}

export const spendAllowance = ({ db }, { userId, createdAt, seq }) =>
  db.run(sql`
    update notifications set was_mailed = true
    where user_id = ${userId} and created_at = ${createdAt} and seq = ${seq}`);

export const clearDailyMail = {
  name: 'daily mail',
  run: (ctx) => ctx.db.run(sql`delete from daily_mail where sent_at <= ${dayBefore(ctx)}`),
};
