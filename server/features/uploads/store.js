import { randomUUID } from 'node:crypto';
import { notFound } from '#core/refusal.js';
import { addMinutes, DAY } from '#core/time.js';
import { raw, sql } from '#platform/sql.js';
import { encodePicture } from './encode.js';

// A chat message that was written offline may be sent days after its picture was uploaded.
const KEEP_UNUSED = 7 * DAY;

const isCover = sql`exists (select from groups where cover_url = uploads.url and deleted_at is null)`;

export async function storePicture({ db, clock }, userId, bytes) {
  const { large, small } = await encodePicture(bytes);
  return db.one(sql`
    insert into uploads (url, user_id, large, small, created_at)
    values (${`/uploads/${randomUUID()}.jpg`}, ${userId}, ${large}, ${small}, ${clock.now()})
    returning url`);
}

export async function readPicture({ db }, url, size) {
  const column = raw(size === 'small' ? 'small' : 'large');
  const picture = await db.one(sql`select ${column} as bytes from uploads where url = ${url}`);
  if (!picture) throw notFound('picture');
  return Buffer.from(picture.bytes);
}

/** Deletes a person's pictures, except those which a group has as its cover. */
export async function forgetPictures({ db }, userId) {
  await db.run(sql`delete from uploads where user_id = ${userId} and not ${isCover}`);
  await db.run(sql`update uploads set user_id = null where user_id = ${userId}`);
}

export const clearUnusedPictures = ({ db, clock }) =>
  db.run(sql`
    delete from uploads
    where created_at < ${addMinutes(clock.now(), -KEEP_UNUSED)}
      and not ${isCover}
      and not exists (select from users where photo_url = uploads.url)
      and not exists (select from messages where image_url = uploads.url)`);
