import { sql } from '#platform/sql.js';

// A group's chat has one unread entry in each inbox. It quotes the last message, and stands for
// all of them from `facts.fromSeq` on.

/** SQL for how far the person has read the group's chat. */
export const readUpTo = (groupId, userId) => sql`coalesce((
  select chat_seq from read_marks where group_id = ${groupId} and user_id = ${userId}), 0)`;

/** Reads the person's entry, if they have read its message in the chat itself. */
export async function readChatEntry(ctx, { groupId, userId }) {
  const count = await ctx.db.run(sql`
    update notifications n set read_at = ${ctx.clock.now()}
    where user_id = ${userId} and group_id = ${groupId} and kind = 'chat' and read_at is null
      and (select seq from messages where id = n.source_id) <= ${readUpTo(groupId, userId)}`);
  if (count > 0) ctx.publish('inbox', userId);
}

/** Over `messages w`: those that the entry or announcement `n` stands for, but for these. */
const earlierThan = (messageIds) => sql`
  w.group_id = n.group_id and w.seq >= (n.facts ->> 'fromSeq')::int
  and w.seq < (select seq from messages where id = n.source_id)
  and w.deleted_at is null and w.id <> all (${messageIds}::uuid[])`;

/** Lets announcements of these messages that have not gone out quote the one before, if any. */
export const announceEarlierMessage = ({ db }, messageIds) =>
  db.run(sql`
    update announcements set source_id = earlier.id, except_ids = earlier.sender_id
      || array(select blocker_id from blocks where blocked_id = earlier.sender_id)
    from (
      select n.id as announcement_id, w.* from announcements n, lateral (
        select id, sender_id from messages w where ${earlierThan(messageIds)}
        order by w.seq desc limit 1) w
      where n.kind = 'chat' and n.source_id = any (${messageIds}::uuid[])) earlier
    where announcements.id = announcement_id`);

/** Lets those entries `n` that meet the condition quote the last unread message before these. */
export const quoteEarlierMessage = ({ db }, messageIds, condition) =>
  db.run(sql`
    update notifications n set source_id = coalesce((
      select id from messages w
      where ${earlierThan(messageIds)} and w.seq > ${readUpTo(sql`n.group_id`, sql`n.user_id`)}
        and w.sender_id <> n.user_id
        and not exists (select from blocks where blocker_id = n.user_id and blocked_id = w.sender_id)
      order by w.seq desc limit 1), source_id)
    where kind = 'chat' and read_at is null and ${condition}`);
