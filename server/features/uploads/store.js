import { notFound } from '#core/refusal.js';
import { addMinutes, DAY } from '#core/time.js';
import { raw, sql } from '#platform/sql.js';
import { encodePicture } from './encode.js';
import { IS_COVER, IS_PHOTO, IS_UNUSED, newPictureUrl } from './uses.js';

// A chat message that was written offline may be sent days after its picture was uploaded.
const KEEP_UNUSED = 7 * DAY;

export async function storePicture({ db, clock, log }, userId, path) {
  const { large, small } = await encodePicture({ log }, path);
  return db.one(sql`
    insert into uploads (url, user_id, large, small, created_at)
    values (${newPictureUrl()}, ${userId}, ${large}, ${small}, ${clock.now()})
    returning url`);
}

/**
 * Null for a `width` that has not been made. `isLasting` is for covers and profile photos, which
 * no moderator takes back.
 */
export async function readPicture({ db }, { url, size, width }) {
  const column = width
    ? sql`(select bytes from upload_widths w
        where w.url = uploads.url and size = ${size} and width = ${width})`
    : raw(size === 'small' ? 'small' : 'large');
  const picture = await db.one(sql`
    select ${column} as bytes, ${IS_COVER} or ${IS_PHOTO} as is_lasting
    from uploads where url = ${url}`);
  if (!picture) throw notFound('picture');
  return picture.bytes && { ...picture, bytes: Buffer.from(picture.bytes) };
}

/** Deletes a person's pictures, except those which a group has as its cover. */
export async function forgetPictures({ db }, userId) {
  await db.run(sql`delete from uploads where user_id = ${userId} and not ${IS_COVER}`);
  await db.run(sql`update uploads set user_id = null where user_id = ${userId}`);
}

export const clearUnusedPictures = ({ db, clock }) =>
  db.run(sql`
    delete from uploads
    where created_at < ${addMinutes(clock.now(), -KEEP_UNUSED)}
      and ${IS_UNUSED}`);
