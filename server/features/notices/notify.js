import { isMailed } from '#core/notificationKinds.js';
import { addMinutes } from '#core/time.js';
import { asRows, empty, sql } from '#platform/sql.js';
import { isWanted } from './wanted.js';

const FIELDS = ['userId', 'kind', 'title', 'body', 'link', 'groupId', 'eventId', 'sourceId'];
const MAIL_AFTER_MINUTES = 1;

export const ANNOUNCEMENTS_JOB = 'announcements';

/**
 * Stores `{ userId, kind, title, body, link, groupId?, eventId?, sourceId? }` notices in the caller's
 * transaction, but for those that a toggle silences, or on a board a mute. `link` is an app path.
 */
export async function notify(ctx, notices) {
  if (notices.length === 0) return;
  const now = ctx.clock.now();
  const mailedKinds = [...new Set(notices.map(({ kind }) => kind))].filter(isMailed);
  await ctx.db.run(sql`
    with stored as (
      insert into notifications
        (user_id, kind, title, body, link, group_id, event_id, source_id, created_at)
      select n.user_id, n.kind, n.title, n.body, n.link, n.group_id, n.event_id, n.source_id, ${now}
      from ${asRows('notifications', notices, FIELDS)} n
      where ${isWanted(sql`n.user_id`, sql`n.kind`)}
        and not (n.kind = 'board' and exists (
          select from memberships m where m.group_id = n.group_id and m.user_id = n.user_id and m.muted))
      returning id, user_id, kind)
    insert into notification_mail (id, user_id, due_at)
    select id, user_id, ${addMinutes(now, MAIL_AFTER_MINUTES)} from stored
    where kind = any (${mailedKinds}::text[])`);
  ctx.publish(
    'inbox',
    notices.map(({ userId }) => userId),
  );
}

/**
 * Tells the members of a group, but for those in `except` and those who silenced it. Only the job
 * is stored in the caller's transaction, so the size of the group costs the caller nothing.
 */
export async function announce(
  ctx,
  { groupId, except = [], kind, title, body, link, eventId = null, sourceId = null },
) {
  const now = ctx.clock.now();
  await ctx.db.run(sql`
    insert into announcements
      (group_id, except_ids, kind, title, body, link, event_id, source_id, created_at, due_at)
    values (${groupId}, ${except}::uuid[], ${kind}, ${title}, ${body}, ${link}, ${eventId},
      ${sourceId}, ${now}, ${now})`);
  ctx.afterCommit(() => ctx.dueWork.wake(ANNOUNCEMENTS_JOB));
}

/** Takes back what quotes these messages, posts or comments: from everyone, or from one person. */
export async function retract(ctx, sourceIds, userId) {
  const quotesThem = sql`source_id = any (${sourceIds}::uuid[])`;
  // First, since it waits for a batch that is being stored just now.
  await ctx.db.run(
    userId
      ? sql`update announcements set except_ids = except_ids || ${userId}::uuid where ${quotesThem}`
      : sql`delete from announcements where ${quotesThem}`,
  );
  const removed = await ctx.db.all(sql`
    delete from notifications where ${quotesThem} ${userId ? sql`and user_id = ${userId}` : empty}
    returning user_id`);
  ctx.publish(
    'inbox',
    removed.map((row) => row.userId),
  );
}

/** For deleting an account. */
export const forgetNotifications = ({ db }, userId) =>
  db.run(sql`
    with prefs as (delete from notification_prefs where user_id = ${userId}),
      opt_outs as (delete from group_mail_opt_outs where user_id = ${userId})
    delete from notifications where user_id = ${userId}`);
