import * as z from 'zod';
import { badInput, notFound } from '#core/refusal.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';

export const blockReply = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
});

/** SQL that is true unless `blocker` has blocked `person`. Each is an id or a column. */
export const notBlocked = (blocker, person) =>
  sql`not exists (select from blocks where blocker_id = ${blocker} and blocked_id = ${person})`;

/** Who must not be told of what this person writes: the writer, and those who blocked them. */
export async function unreachableBy({ db }, userId) {
  const blocks = await db.all(sql`select blocker_id from blocks where blocked_id = ${userId}`);
  return [userId, ...blocks.map(({ blockerId }) => blockerId)];
}

export async function addBlock({ db }, blockerId, blockedId) {
  if (blockerId === blockedId) throw badInput({ userId: 'You cannot block yourself.' });
  const person = await db.one(sql`
    select id as user_id, display_name, photo_url from users
    where id = ${blockedId} and deleted_at is null`);
  if (!person) throw notFound('person');
  await db.run(sql`insert into blocks values (${blockerId}, ${blockedId}) on conflict do nothing`);
  return person;
}

export const removeBlock = ({ db }, blockerId, blockedId) =>
  db.run(sql`delete from blocks where blocker_id = ${blockerId} and blocked_id = ${blockedId}`);

export async function listBlocks({ db }, blockerId, { limit, cursor }) {
  const people = await db.all(sql`
    select u.id as user_id, u.display_name, u.photo_url
    from blocks b join users u on u.id = b.blocked_id
    where b.blocker_id = ${blockerId} ${afterCursor(cursor, sql`u.display_name, u.id`)}
    order by u.display_name, u.id limit ${limit + 1}`);
  return toPage(people, limit, ({ displayName, userId }) => [displayName, userId]);
}
