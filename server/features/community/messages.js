import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { tooMany } from '#core/refusal.js';
import { MAX_SEQ } from '#core/schemas/groups.js';
import { addMinutes } from '#core/time.js';
import { toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { authorize, authorizeLocked } from '../groups/access.js';
import { isShown } from '../groups/audience.js';
import { dropPictures } from '../uploads/uses.js';
import { unreachableBy } from './moderation/blocks.js';
import { announce } from '../notices/notify.js';
import { authorizeDeleting, authorName, clearTraces } from './writing.js';

export const messageReply = z.object({
  id: z.string(),
  groupId: z.string(),
  seq: z.int().describe('The place in the group’s chat, from 1'),
  senderId: z.string(),
  senderName: z.string(),
  senderPhotoUrl: z.string().nullable(),
  senderDeleted: z.boolean(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  clientId: z.string().nullable(),
  createdAt: instant,
});

export const selectMessages = sql`
  select m.id, m.group_id, m.seq, m.sender_id, ${authorName} as sender_name,
    u.photo_url as sender_photo_url, u.deleted_at is not null as sender_deleted,
    m.body, m.image_url, m.client_id, m.created_at, m.deleted_at
  from messages m join users u on u.id = m.sender_id`;

export async function listMessages(ctx, groupId, userId, { limit, after, cursor = [MAX_SEQ] }) {
  await authorize(ctx, 'member', groupId, userId);
  const messages = await ctx.db.all(sql`
    ${selectMessages}
    where m.group_id = ${groupId} and m.seq > ${after} and m.seq < ${cursor[0]}
      and m.deleted_at is null and ${isShown(groupId, sql`m.sender_id`, userId)}
    order by m.seq desc limit ${limit + 1}`);
  return toPage(messages, limit, ({ seq }) => [seq]);
}

async function refuseFlood({ db, clock, config }, groupId, senderId) {
  const limit = config.chatMessagesPerMinute;
  if (!limit) return;
  const { count } = await db.one(sql`
    select count(*) from messages
    where created_at > ${addMinutes(clock.now(), -1)}
      and sender_id = ${senderId} and group_id = ${groupId}`);
  if (count >= limit) throw tooMany(`You can send ${limit} messages a minute. Wait a moment.`);
}

/** Stores the message, unless its `clientId` is a repeat: then it resolves to the stored one. */
export const sendMessage = (ctx, senderId, { groupId, body, imageUrl = null, clientId = null }) =>
  ctx.transaction(async (tx) => {
    const { db } = tx;
    await authorizeLocked(tx, 'member', groupId, senderId);
    const [except, , earlier] = await Promise.all([
      unreachableBy(tx, senderId),
      db.run(sql`
        insert into chats values (${groupId}, 0)
        on conflict (group_id) do update set last_seq = chats.last_seq`),
      db.one(sql`
        ${selectMessages}
        where m.sender_id = ${senderId} and m.group_id = ${groupId} and m.client_id = ${clientId}`),
    ]);
    if (earlier) return earlier;
    await refuseFlood(tx, groupId, senderId);

    const id = randomUUID();
    const { seq } = await db.one(sql`
      with chat as (
        update chats set last_seq = last_seq + 1 where group_id = ${groupId} returning last_seq)
      insert into messages (id, group_id, seq, sender_id, client_id, body, image_url, created_at)
      values (${id}, ${groupId}, (select last_seq from chat), ${senderId}, ${clientId}, ${body},
        ${imageUrl}, ${tx.clock.now()})
      returning seq`);
    await announce(tx, {
      kind: 'chat',
      groupId,
      except,
      sourceId: id,
      facts: { fromSeq: seq },
      link: `/group/${groupId}/chat`,
    });
    tx.publish('chats', groupId);
    return null;
  });

export const deleteMessage = (ctx, id, userId) =>
  ctx.transaction(async (tx) => {
    const message = await tx.db.one(sql`
      select group_id, sender_id as author_id, image_url from messages
      where id = ${id} and deleted_at is null`);
    if (!message) return;
    await authorizeDeleting(tx, message, userId);
    await tx.db.run(sql`
      update messages set body = '', image_url = null, deleted_at = ${tx.clock.now()}
      where id = ${id}`);
    await dropPictures(tx, [message.imageUrl]);
    await clearTraces(tx, message, [id], userId);
    tx.publish('deletedMessages', id);
  });
