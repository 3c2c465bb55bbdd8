import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { addMinutes } from '#core/time.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { instant } from '#platform/http/schemas.js';
import { raw, sql } from '#platform/sql.js';
import { authorize } from '../groups/access.js';
import { LIVE, myClaim } from './claims.js';

const attendee = myClaim.extend({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  createdAt: instant,
});

export const registration = attendee.extend({ listingId: z.string() });

export const booking = attendee.extend({
  slotId: z.string(),
  startsAt: instant,
  utcOffsetMinutes: z.int(),
});

async function findAsOrganizer(ctx, table, { id, userId }) {
  const item = await ctx.db.one(sql`select * from ${raw(table)} where id = ${id}`);
  if (!item) throw notFound(table.slice(0, -1));
  await authorize(ctx, 'organizer', item.groupId, userId);
  return item;
}

/** In the order in which people registered. */
export async function listRegistrations(ctx, target, { limit, cursor }) {
  await findAsOrganizer(ctx, 'listings', target);
  const rows = await ctx.db.all(sql`
    select r.*, u.display_name, u.photo_url from registrations r join users u on u.id = r.user_id
    where r.listing_id = ${target.id} and r.status in ${LIVE}
      ${afterCursor(cursor, sql`r.created_at, r.id`)}
    order by r.created_at, r.id limit ${limit + 1}`);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

/** For one slot, or else for those that have not ended, soonest first. */
export async function listBookings(ctx, target, { slotId, limit, cursor }) {
  const { durationMin } = await findAsOrganizer(ctx, 'experiences', target);
  const slots = slotId
    ? sql`s.id = ${slotId}`
    : sql`s.starts_at > ${addMinutes(ctx.clock.now(), -durationMin)}`;
  const rows = await ctx.db.all(sql`
    select b.*, u.display_name, u.photo_url, s.starts_at, s.utc_offset_minutes
    from slots s join bookings b on b.slot_id = s.id join users u on u.id = b.user_id
    where s.experience_id = ${target.id} and b.status in ${LIVE} and ${slots}
      ${afterCursor(cursor, sql`s.starts_at, b.id`)}
    order by s.starts_at, b.id limit ${limit + 1}`);
  return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}
