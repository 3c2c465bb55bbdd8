import * as z from 'zod';
import { id, line } from '#core/schemas/fields.js';
import { addMinutes, DAY } from '#core/time.js';
import { afterCursor, cursorInstant, pageOf, pageQuery, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { empty, sql } from '#platform/sql.js';
import { present } from './present.js';
import { isUnread } from './prompts.js';
import { WITH_SUBJECTS } from './subjects.js';

const KEPT_FOR = 90 * DAY;

export const unreadReply = z.object({ unreadCount: z.int() });

export const inboxQuery = pageQuery(cursorInstant, z.int());

export const inboxReply = pageOf(
  z.object({
    id: z.string(),
    kind: z.string(),
    toggle: z.string().nullable().describe('The setting that silences its kind'),
    isOutdated: z.boolean().describe('It has stopped being true, and its words say why'),
    title: z.string(),
    body: z.string(),
    link: z.string().describe('A path in the app'),
    groupId: z.string().nullable(),
    eventId: z.string().nullable(),
    readAt: instant.nullable(),
    createdAt: instant,
  }),
).extend(unreadReply.shape);

export const readSelection = z
  .object({
    id,
    link: line('a path', { min: 1, max: 200 }).describe('Those that open this screen'),
    until: cursorInstant.describe('Those made by this time'),
  })
  .partial();

export const countUnread = ({ db, clock }, userId) =>
  db.one(sql`
    select count(*) as unread_count from notifications n
    where user_id = ${userId} and ${isUnread(clock.now())}`);

export async function listInbox(ctx, userId, { limit, cursor }) {
  const now = ctx.clock.now();
  const [rows, unread] = await Promise.all([
    ctx.db.all(sql`
      select ${WITH_SUBJECTS}, ${isUnread(now)} as is_unread from notifications n
      where user_id = ${userId}
        ${afterCursor(cursor, sql`created_at, seq`, 'desc')}
      order by created_at desc, seq desc limit ${limit + 1}`),
    countUnread(ctx, userId),
  ]);
  const page = toPage(rows, limit, ({ createdAt, seq }) => [createdAt, seq]);
  const items = page.items.map((row) => ({
    ...present(row, now).notification,
    readAt: row.isUnread ? null : (row.readAt ?? row.createdAt),
  }));
  return { ...page, items, ...unread };
}

/** Marks the person's notifications that match the selection as read; all, for an empty one. */
export const markRead = (ctx, userId, selection) =>
  ctx.transaction(async (tx) => {
    const count = await tx.db.run(sql`
      update notifications set read_at = ${tx.clock.now()}, digest_at = null
      where user_id = ${userId} and read_at is null
        ${selection.id ? sql`and id = ${selection.id}` : empty}
        ${selection.link ? sql`and split_part(link, '?', 1) = ${selection.link}` : empty}
        ${selection.until ? sql`and created_at <= ${selection.until}` : empty}`);
    if (count > 0) tx.publish('inbox', userId);
  });

export const clearOldNotifications = {
  name: 'old notifications',
  run: ({ db, clock }) =>
    db.run(sql`delete from notifications where created_at < ${addMinutes(clock.now(), -KEPT_FOR)}`),
};
