import { insert, sql } from '#platform/sql.js';

const FIELDS = ['userId', 'kind', 'title', 'body', 'link', 'groupId', 'eventId', 'createdAt'];

/** Stores `{ userId, kind, title, body, link, groupId?, eventId? }` notices in the transaction. */
export async function notify(ctx, notices) {
  if (notices.length === 0) return;
  const createdAt = ctx.clock.now();
  await ctx.db.run(
    insert(
      'notifications',
      FIELDS,
      notices.map((notice) => ({ ...notice, createdAt })),
    ),
  );
  ctx.publish(
    'inbox',
    notices.map(({ userId }) => userId),
  );
}

/** Tells every member of `groupId` but those in `except`. */
export async function announce(
  ctx,
  { groupId, except = [], kind, title, body, link, eventId = null },
) {
  await ctx.db.run(sql`
    insert into notifications (user_id, kind, title, body, link, group_id, event_id, created_at)
    select user_id, ${kind}, ${title}, ${body}, ${link}, group_id, ${eventId}, ${ctx.clock.now()}
    from memberships
    where group_id = ${groupId} and status in ('active', 'expired') and user_id <> all (${except}::uuid[])`);
}
