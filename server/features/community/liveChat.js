import { oneAtATime } from '#core/oneAtATime.js';
import { newMessage } from '#core/schemas/community.js';
import { addMinutes, latest } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { blockHides } from '../groups/audience.js';
import { connectedMembers } from '../groups/connected.js';
import { selectMessages, sendMessage } from './messages.js';

// Longer than a message or a deletion takes to commit.
const LOOK_BACK_MINUTES = 1;

const deletionFrame = ({ id, groupId }) => ({ type: 'message_deleted', id, groupId });

const messageFrame = ({ deletedAt, ...message }) => ({ type: 'message', ...message });

async function broadcast(ctx, groupId, messages, toFrame) {
  if (messages.length === 0) return;
  const [members, blocks] = await Promise.all([
    connectedMembers(ctx, groupId),
    ctx.db.all(sql`
      select * from blocks
      where blocked_id = any (${messages.map((m) => m.senderId)}::uuid[]) and ${blockHides(groupId)}`),
  ]);
  const frames = messages.map((message) => ({
    json: JSON.stringify(toFrame(message)),
    blockers: new Set(
      blocks.filter((b) => b.blockedId === message.senderId).map((b) => b.blockerId),
    ),
  }));
  for (const userId of members) {
    for (const connection of ctx.sockets.people.get(userId)) {
      for (const { json, blockers } of frames) if (!blockers.has(userId)) connection.send(json);
    }
  }
}

/**
 * Passes stored messages on to this process's sockets, each once and in its group's order,
 * whichever process stored them. A hint only says where to look, so a lost one loses nothing.
 */
function createRelay(ctx) {
  // Messages older than this have all been passed on, or came before this process.
  let since = ctx.clock.now();
  const lanes = new Map();

  async function passOn(groupId) {
    const lane = lanes.get(groupId);
    const after =
      lane.seq ??
      sql`coalesce((
        select seq from messages where group_id = ${groupId} and created_at < ${since}
        order by seq desc limit 1), 0)`;
    const messages = await ctx.db.all(sql`
      ${selectMessages} where m.group_id = ${groupId} and m.seq > ${after} order by m.seq`);
    const kept = messages.filter(({ deletedAt }) => !deletedAt);
    await broadcast(ctx, groupId, kept, messageFrame);
    lane.seq = messages.at(-1)?.seq ?? lane.seq;
  }

  const relays = oneAtATime(passOn);

  function relay(groupId) {
    if (!lanes.has(groupId)) lanes.set(groupId, {});
    lanes.get(groupId).hintedAt = ctx.clock.now();
    return relays.ask(groupId);
  }

  async function sweep() {
    const nextSince = addMinutes(ctx.clock.now(), -LOOK_BACK_MINUTES);
    const recent = await ctx.db.all(sql`
      select group_id, max(seq) as seq from messages where created_at >= ${since} group by 1`);
    const behind = recent.filter(({ groupId, seq }) => lanes.get(groupId)?.seq !== seq);
    await Promise.all(behind.map(({ groupId }) => relay(groupId)));
    const active = new Set(recent.map(({ groupId }) => groupId));
    for (const [groupId, { hintedAt }] of lanes) {
      if (!relays.isRunning(groupId) && !active.has(groupId) && hintedAt < since)
        lanes.delete(groupId);
    }
    since = latest(since, nextSince);
  }

  return (groupIds) => (groupIds ? Promise.all(groupIds.map(relay)) : sweep());
}

/** Passes deletions on, each once. Without ids, it looks for those whose hint was lost. */
function createDeletionRelay(ctx) {
  let since = ctx.clock.now();
  const passedOn = new Map();

  return async (messageIds) => {
    const nextSince = addMinutes(ctx.clock.now(), -LOOK_BACK_MINUTES);
    const messages = await ctx.db.all(sql`
      select id, group_id, sender_id, deleted_at from messages
      where ${messageIds ? sql`id = any (${messageIds}::uuid[])` : sql`deleted_at >= ${since}`}`);
    for (const message of messages.filter(({ id }) => !passedOn.has(id))) {
      await broadcast(ctx, message.groupId, [message], deletionFrame);
      passedOn.set(message.id, message.deletedAt);
    }
    if (messageIds) return;
    since = latest(since, nextSince);
    for (const [id, deletedAt] of passedOn) if (deletedAt < since) passedOn.delete(id);
  };
}

export function liveChat(ctx) {
  ctx.subscribe('chats', createRelay(ctx));
  ctx.subscribe('deletedMessages', createDeletionRelay(ctx));

  // Watching only says that the chat is open, which stops its pushes.
  ctx.sockets.addTopic('chat', {
    authorize: (userId, groupId) => authorize(ctx, 'member', groupId, userId),
  });

  ctx.sockets.onFrame('send', newMessage, async (connection, message) => {
    const earlier = await sendMessage(ctx, connection.userId, message);
    if (earlier) connection.send(messageFrame(earlier));
    if (earlier?.deletedAt) connection.send(deletionFrame(earlier));
  });
}
