import { randomBytes } from 'node:crypto';
import { PRODUCT_NAME } from '#core/product.js';
import { notFound } from '#core/refusal.js';
import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { commitmentsOf, STANDS } from '../following/commitments.js';
import { authorize } from '../groups/access.js';
import { venueTownOf } from '../places/venues.js';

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

/**
 * Of too many entries, the soonest that are still to come are kept, and then the latest. The first
 * key decides most comparisons, which spares the sort from unpacking these wide rows.
 */
const nearestInTime = (entries, now) => sql`
  select * from (${entries}) entries
  order by case when coalesce(ends_at, starts_at) >= ${now} then starts_at end nulls last,
    starts_at desc, item_id
  limit ${MAX_ENTRIES}`;

/**
 * A calendar is its `name` and the SQL of its `entries`. What the person gave up or cannot go to is
 * not in theirs; what the organizers called off stays, as cancelled.
 */
export async function findPersonalCalendar({ db, clock }, secret) {
  const owner = await db.one(sql`
    select u.id from calendar_secrets s join users u on u.id = s.user_id
    where s.secret = ${secret} and u.deleted_at is null and u.suspended_at is null`);
  if (!owner) throw notFound('calendar');
  const now = clock.now();
  const entries = sql`
    select distinct on (c.item_id) c.item_id, c.link, c.title, c.description, c.starts_at, c.ends_at,
      c.venue_label, c.venue_link, ${venueTownOf('c')} as venue_town, c.lat, c.lng, c.revision,
      g.name as group_name,
      case when c.called_off then 'CANCELLED' when c.status in ('going', 'confirmed') then 'CONFIRMED'
        else 'TENTATIVE' end as status
    from (${commitmentsOf(owner.id, now)}) c join groups g on g.id = c.group_id
    where c.item_type <> 'membership' and (${STANDS} or c.called_off)
      and case when c.status in ('waitlist', 'asked') then c.starts_at > ${now}
        else c.over_at > ${addMinutes(now, -LOOK_BACK)} end
    order by c.item_id, c.called_off`;
  return { name: PRODUCT_NAME, entries: nearestInTime(entries, now) };
}

/** A calendar program cannot sign in, so it is let in as a visitor would be. */
export async function findGroupCalendar(ctx, groupId) {
  const { groupName } = await authorize(ctx, 'view', groupId, null);
  const now = ctx.clock.now();
  const entries = sql`
    select e.id as item_id, '/event/' || e.id as link, e.title, e.description, e.starts_at, e.ends_at,
      e.venue_label, e.venue_link, ${venueTownOf('e')} as venue_town, e.lat, e.lng, e.revision,
      g.name as group_name,
      case when e.status = 'cancelled' then 'CANCELLED' else 'CONFIRMED' end as status
    from events e join groups g on g.id = e.group_id
    where e.group_id = ${groupId} and e.starts_at > ${addMinutes(now, -LOOK_BACK)}`;
  return { name: groupName, entries: nearestInTime(entries, now) };
}
