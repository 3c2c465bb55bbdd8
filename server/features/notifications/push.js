import { oneAtATime } from '#core/oneAtATime.js';
import { sql } from '#platform/sql.js';
import { present } from './present.js';
import { isUnread } from './prompts.js';
import { WITH_SUBJECTS } from './subjects.js';

const PEOPLE_PER_ROUND = 500;
const MAX_CATCH_UP = 50;

async function unreadSeqsOf({ db, clock }, userIds) {
  const rows = await db.all(sql`
    select user_id, (
      select coalesce(json_agg(seq order by seq), '[]') from notifications n
      where n.user_id = person.user_id and ${isUnread(clock.now())}) as seqs
    from unnest(${userIds}::uuid[]) person (user_id)`);
  return new Map(rows.map(({ userId, seqs }) => [userId, seqs]));
}

async function loadBySeq({ db, clock }, wanted) {
  if (wanted.size === 0) return new Map();
  const rows = await db.all(sql`
    select ${WITH_SUBJECTS}
    from unnest(${[...wanted.keys()]}::bigint[], ${[...wanted.values()]}::uuid[]) w (seq, user_id)
    cross join lateral (
      select * from notifications where user_id = w.user_id and seq = w.seq and read_at is null
      limit 1) n`);
  const now = clock.now();
  return new Map(rows.map((row) => [row.seq, present(row, now).notification]));
}

/**
 * Returns `push(userIds)`, which brings those people's sockets in this process up to date (all of
 * them, for null). Each connection is sent the unread notifications that it has not had, so a lost
 * hint, a commit out of order and a reconnect all need no handling of their own.
 */
export function createPush(ctx) {
  const { people } = ctx.sockets;
  const knownSeqs = new WeakMap();
  const waiting = new Set();

  function unsent(connection, seqs) {
    const known = knownSeqs.get(connection);
    return known ? seqs.filter((seq) => !known.has(seq)) : seqs.slice(-MAX_CATCH_UP);
  }

  const isBeingRead = (userId, { kind, groupId }) =>
    kind === 'chat' && people.get(userId).some(({ watched }) => watched.has(`chat:${groupId}`));

  function send({ connection, seqs, fresh }, notifications) {
    const known = knownSeqs.get(connection);
    for (const notification of fresh.map((seq) => notifications.get(seq))) {
      if (!notification || notification.isOutdated) continue;
      if (isBeingRead(connection.userId, notification)) continue;
      connection.send({ type: 'notification', ...notification, missed: !known });
    }
    if (known?.size !== seqs.length) connection.send({ type: 'inbox', unreadCount: seqs.length });
    knownSeqs.set(connection, new Set(seqs));
  }

  async function pushRound(userIds) {
    const connections = userIds.flatMap(people.get);
    const unread = await unreadSeqsOf(ctx, userIds);
    const wanted = new Map();
    const updates = connections.map((connection) => {
      const seqs = unread.get(connection.userId);
      const fresh = unsent(connection, seqs);
      for (const seq of fresh) wanted.set(seq, connection.userId);
      return { connection, seqs, fresh };
    });
    const notifications = await loadBySeq(ctx, wanted);
    for (const update of updates) send(update, notifications);
  }

  // One round at a time, or an older count could follow a newer one.
  const rounds = oneAtATime(async () => {
    const userIds = [...waiting].slice(0, PEOPLE_PER_ROUND);
    for (const userId of userIds) waiting.delete(userId);
    if (waiting.size > 0) rounds.ask();
    await pushRound(userIds);
  });

  return async function push(userIds) {
    for (const userId of people.present(userIds)) waiting.add(userId);
    if (waiting.size > 0) await rounds.ask();
  };
}
