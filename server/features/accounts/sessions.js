import { hash, randomBytes } from 'node:crypto';
import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';

const LIFETIME = 365 * DAY;
const RENEW_AFTER = 7 * DAY;

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

export async function createSession({ db, clock }, userId) {
  const token = newSecret();
  await db.run(sql`
    insert into sessions (token_hash, user_id, expires_at)
    values (${hashSecret(token)}, ${userId}, ${addMinutes(clock.now(), LIFETIME)})`);
  return token;
}

/** The live session of each token hash, or null, in the same order. */
export async function findSessions({ db, clock }, tokenHashes) {
  const sessions = await db.all(sql`
    select token_hash, user_id from sessions
    where token_hash = any (${tokenHashes}::text[]) and expires_at > ${clock.now()}`);
  const byHash = new Map(sessions.map((session) => [session.tokenHash, session]));
  return tokenHashes.map((tokenHash) => byHash.get(tokenHash) ?? null);
}

/** The app opens a socket whenever it is used, so that is when a session's year starts again. */
export async function openSocketSession(ctx, token) {
  const [session] = await findSessions(ctx, [hashSecret(token)]);
  if (!session) return null;
  const expiresAt = addMinutes(ctx.clock.now(), LIFETIME);
  await ctx.db.run(sql`
    update sessions set expires_at = ${expiresAt}
    where token_hash = ${session.tokenHash} and expires_at < ${addMinutes(expiresAt, -RENEW_AFTER)}`);
  return session;
}

export async function endSession(ctx, { userId, tokenHash }) {
  await ctx.db.run(sql`delete from sessions where token_hash = ${tokenHash}`);
  ctx.publish('sessions', userId);
}

export async function endAllSessions(ctx, userId) {
  await ctx.db.run(sql`delete from sessions where user_id = ${userId}`);
  ctx.publish('sessions', userId);
}

/** Closes those sockets of the people (of everyone, for null) whose session has ended. */
export async function closeEndedSockets(ctx, userIds) {
  const { people } = ctx.sockets;
  const connections = people.present(userIds).flatMap(people.get);
  if (connections.length === 0) return;
  const sessions = await findSessions(
    ctx,
    connections.map(({ tokenHash }) => tokenHash),
  );
  connections.forEach((connection, index) => sessions[index] || connection.refuse());
}

export const clearExpiredSessions = ({ db, clock }) =>
  db.run(sql`delete from sessions where expires_at <= ${clock.now()}`);
