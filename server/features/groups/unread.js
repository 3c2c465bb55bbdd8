import * as z from 'zod';
import { sql } from '#platform/sql.js';
import { readChatEntry } from '../notices/chatEntry.js';
import { authorize } from './access.js';
import { isShown } from './audience.js';

export const unreadReply = z
  .object({ chat: z.boolean(), board: z.boolean() })
  .describe('Whether others have written what I have not read; for members');

const byOthers = (authorId) => sql`
  w.group_id = mine.group_id and ${authorId} <> mine.user_id
  and ${isShown(sql`mine.group_id`, authorId, sql`mine.user_id`)}`;

const NEW_ON_BOARD = sql`
  ${byOthers(sql`w.author_id`)} and w.created_at >= mine.joined_at
  and w.created_at > coalesce(mark.board_at, '-infinity')`;

/** SQL for the `unread` of the membership `mine`. Naming both values of `pinned` uses its index. */
export const UNREAD = sql`(
  select json_build_object(
    'chat', coalesce((
      select w.created_at >= mine.joined_at from messages w
      where ${byOthers(sql`w.sender_id`)} and w.seq > coalesce(mark.chat_seq, 0)
        and w.deleted_at is null
      order by w.seq desc limit 1), false),
    'board', exists (select from posts w where w.pinned in (true, false) and ${NEW_ON_BOARD})
      or exists (select from comments w where ${NEW_ON_BOARD}))
  from (select) one
    left join read_marks mark on mark.group_id = mine.group_id and mark.user_id = mine.user_id)`;

export async function getUnread({ db }, groupId, userId) {
  const { unread } = await db.one(sql`
    select ${UNREAD} as unread from memberships mine
    where mine.group_id = ${groupId} and mine.user_id = ${userId}`);
  return unread;
}

/** Moves the member's marks forward, never back, and resolves to what is still unread. */
export async function markRead(ctx, { groupId, userId }, { chatSeq, board }) {
  await authorize(ctx, 'member', groupId, userId);
  await ctx.db.run(sql`
    insert into read_marks as mark (group_id, user_id, chat_seq, board_at)
    values (${groupId}, ${userId},
      least(${chatSeq}, coalesce((select last_seq from chats where group_id = ${groupId}), 0)),
      ${board ? ctx.clock.now() : null})
    on conflict (group_id, user_id) do update
    set chat_seq = greatest(mark.chat_seq, excluded.chat_seq),
      board_at = greatest(mark.board_at, excluded.board_at)`);
  ctx.publish('readMarks', userId);
  await readChatEntry(ctx, { groupId, userId });
  return getUnread(ctx, groupId, userId);
}

/** What is read on one device loses its mark on the person's others. */
export function keepMarksLive(ctx) {
  ctx.subscribe('readMarks', (userIds) => {
    for (const { send } of (userIds ?? []).flatMap(ctx.sockets.people.get)) send({ type: 'read' });
  });
}
