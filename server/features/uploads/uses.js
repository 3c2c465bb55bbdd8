import { randomUUID } from 'node:crypto';
import { sql } from '#platform/sql.js';

// SQL over `uploads`, for what shows a picture.

export const IS_COVER = sql`exists (
  select from groups where cover_url = uploads.url and deleted_at is null)`;

export const IS_PHOTO = sql`exists (select from users where photo_url = uploads.url)`;

export const IS_UNUSED = sql`not ${IS_COVER} and not ${IS_PHOTO}
  and not exists (select from messages where image_url = uploads.url)
  and not exists (select from reports where image_url = uploads.url)`;

export const newPictureUrl = () => `/uploads/${randomUUID()}.jpg`;

/** Resolves to the address of a copy that is nobody's, and so outlasts the uploader's deleting. */
export async function copyPicture({ db }, url) {
  const copy = await db.one(sql`
    insert into uploads (url, large, small, created_at)
    select ${newPictureUrl()}, large, small, created_at from uploads where url = ${url}
    returning url`);
  return copy?.url;
}

/** Deletes at once those of the pictures that nothing shows any more. */
export const dropPictures = ({ db }, urls) =>
  db.run(sql`delete from uploads where url = any (${urls}::text[]) and ${IS_UNUSED}`);
