import { randomBytes } from 'node:crypto';
import { PRODUCT_NAME } from '#core/product.js';
import { notFound } from '#core/refusal.js';
import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { commitmentsOf, STANDS } from '../following/commitments.js';
import { authorize } from '../groups/access.js';

const LOOK_BACK = 90 * DAY;
const MAX_ENTRIES = 1000;

export async function getCalendarAddress({ db, config }, userId) {
  const { secret } = await db.one(sql`
    insert into calendar_secrets (user_id, secret)
    values (${userId}, ${randomBytes(24).toString('base64url')})
    on conflict (user_id) do update set secret = calendar_secrets.secret returning secret`);
  return { url: `${config.publicUrl}/calendars/${secret}.ics` };
}

export const revokeCalendarAddress = ({ db }, userId) =>
  db.run(sql`delete from calendar_secrets where user_id = ${userId}`);

/** What the person gave up leaves the calendar; what the organizers cancelled stays, as cancelled. */
export async function readPersonalCalendar({ db, clock }, secret) {
  const owner = await db.one(sql`
    select u.id from calendar_secrets s join users u on u.id = s.user_id
    where s.secret = ${secret} and u.deleted_at is null and u.suspended_at is null`);
  if (!owner) throw notFound('calendar');
  const now = clock.now();
  const entries = await db.all(sql`
    select distinct on (c.starts_at, c.item_id) c.item_id, c.link, c.title, c.description, c.starts_at,
      c.ends_at, c.venue_label, c.lat, c.lng, c.revision, g.name as group_name,
      case when c.called_off then 'CANCELLED' when c.status in ('going', 'confirmed') then 'CONFIRMED'
        else 'TENTATIVE' end as status
    from (${commitmentsOf(owner.id, now)}) c join groups g on g.id = c.group_id
    where c.item_type <> 'membership' and (${STANDS} or c.called_off)
      and c.over_at > case when c.status = 'waitlist'
        then ${now}::timestamptz else ${addMinutes(now, -LOOK_BACK)} end
    order by c.starts_at, c.item_id limit ${MAX_ENTRIES}`);
  return { name: PRODUCT_NAME, entries };
}

/** A calendar program cannot sign in, so it is let in as a visitor would be. */
export async function readGroupCalendar(ctx, groupId) {
  const { groupName } = await authorize(ctx, 'view', groupId, null);
  const entries = await ctx.db.all(sql`
    select id as item_id, '/event/' || id as link, title, description, starts_at, ends_at,
      venue_label, lat, lng, revision, ${groupName}::text as group_name,
      case when status = 'cancelled' then 'CANCELLED' else 'CONFIRMED' end as status
    from events
    where group_id = ${groupId} and starts_at > ${addMinutes(ctx.clock.now(), -LOOK_BACK)}
    order by starts_at, id limit ${MAX_ENTRIES}`);
  return { name: groupName, entries };
}
