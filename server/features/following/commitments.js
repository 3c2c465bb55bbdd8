import { sql } from '#platform/sql.js';
import { seesItem } from '../market/kept.js';

/** SQL over a commitment `c`: whether the person still has it. */
export const STANDS = sql`c.status not in ('cancelled', 'refunded')`;

/** A renewal takes the place of the period before it. */
const IS_LATEST_PERIOD = sql`not exists (
  select from payments later where later.user_id = p.user_id and later.group_id = p.group_id
    and later.status = 'succeeded' and later.period_ends_at > p.period_ends_at)`;

const asTheyAreToday = (userId) => sql`
  select r.id, 'event' as item_type, e.id as item_id, '/event/' || e.id as link, e.group_id,
    e.title, e.description, r.status, 1 + r.plus_ones as quantity, r.hold_expires_at, r.unpaid_holds,
    case when r.status <> 'cancelled' then r.payment_id else (
      select id from payments where item_id = e.id and user_id = r.user_id and paid_at is not null
      order by paid_at desc limit 1) end as payment_id,
    e.starts_at, e.ends_at, e.time_zone, e.utc_offset_minutes, e.venue_label, e.lat, e.lng, e.revision,
    e.activity_type, case when r.status = 'waitlist' then e.starts_at else e.ends_at end as over_at,
    r.end_reason, e.updated_at as edited_at, e.venue_link
  from rsvps r join events e on e.id = r.event_id
  where r.user_id = ${userId}

  union all
  select r.id, 'listing', l.id, '/listing/' || l.id, l.group_id,
    l.title, l.description, r.status, r.quantity, r.hold_expires_at, r.unpaid_holds, r.payment_id,
    l.starts_at, null, l.time_zone, l.utc_offset_minutes, l.venue_label, l.lat, l.lng, l.revision,
    null, l.starts_at, null, null, l.venue_link
  from registrations r join listings l on l.id = r.listing_id
  where r.user_id = ${userId} and (l.plan_id is null or r.status = 'pending_payment')

  union all
  select b.id, 'experience', s.id, '/experience/' || x.id, x.group_id,
    x.title, x.description, b.status, b.quantity, b.hold_expires_at, b.unpaid_holds, b.payment_id,
    s.starts_at, finish, x.time_zone, s.utc_offset_minutes, x.venue_label, x.lat, x.lng, s.revision,
    null, finish, null, null, x.venue_link
  from bookings b join slots s on s.id = b.slot_id join experiences x on x.id = s.experience_id,
    lateral (select s.starts_at + make_interval(mins => x.duration_min) as finish) lesson
  where b.user_id = ${userId}

  union all
  select p.id, 'membership', coalesce(l.plan_id, p.item_id), '/group/' || p.group_id, p.group_id,
    p.title, '', case when p.status = 'refunded' then 'refunded' else 'active' end, 1, null, 0, p.id,
    p.period_ends_at - make_interval(days => p.period_days), p.period_ends_at, null, null, null, null, null, 0,
    null, p.period_ends_at, null, null, null
  from payments p left join listings l on p.item_type = 'listing' and l.id = p.item_id
  where p.user_id = ${userId} and p.period_ends_at is not null
    and (p.status = 'refunded' or ${IS_LATEST_PERIOD})`;

// An RSVP stores why it ended. For anything else the reason is on its payment, which a free one has too.
const END_REASON = sql`case when ${STANDS} then null when c.item_type = 'event' then c.end_reason
  when p.refund_request is null or p.refund_reason = 'item_cancelled' then p.refund_reason end`;

const KEPT = { isKept: sql`c.status = 'confirmed'`, startsAt: sql`c.starts_at` };

// Losing access cancels upcoming RSVPs, so whoever is still on a past game had access at its start.
// They may go on seeing it, unless it was edited after that.
const isAsPlayed = (now) => sql`${STANDS} and c.edited_at <= c.starts_at and c.ends_at <= ${now}`;

const orElse = (today, asPaidFor = sql`null`) =>
  sql`case when is_visible then ${today} else ${asPaidFor} end`;

const PAID_START = sql`coalesce(p.starts_at, p.created_at)`;

/**
 * SQL for all that a person has RSVPed to, registered for, booked or paid a membership for, with
 * the same columns for the four. `item_type` and `item_id` are as in a payment, and `over_at` is
 * when it stops being upcoming. `called_off` says that the organizers cancelled the item, and
 * `removed` that they took the person off it. What the person may no longer see is shown as their
 * payment recorded it, and without a payment is left out.
 */
export const commitmentsOf = (userId, now) => sql`
  select c.id, c.item_type, c.item_id, c.group_id, c.status, c.quantity, c.hold_expires_at,
    c.unpaid_holds, c.payment_id,
    coalesce(ended_for in ('event_cancelled', 'item_cancelled'), false) as called_off,
    coalesce(ended_for in ('organizer', 'refunded', 'removed', 'private'), false) as removed,
    ${orElse(sql`c.link`, sql`'/receipt/' || p.id`)} as link,
    ${orElse(sql`c.title`, sql`p.title`)} as title,
    ${orElse(sql`c.description`, sql`''`)} as description,
    ${orElse(sql`c.starts_at`, PAID_START)} as starts_at,
    ${orElse(sql`c.over_at`, PAID_START)} as over_at,
    ${orElse(sql`c.time_zone`, sql`p.time_zone`)} as time_zone,
    ${orElse(sql`c.utc_offset_minutes`, sql`p.utc_offset_minutes`)} as utc_offset_minutes,
    ${orElse(sql`c.ends_at`)} as ends_at, ${orElse(sql`c.venue_label`)} as venue_label,
    ${orElse(sql`c.lat`)} as lat, ${orElse(sql`c.lng`)} as lng, ${orElse(sql`c.venue_link`)} as venue_link,
    ${orElse(sql`c.revision`, sql`0`)} as revision, ${orElse(sql`c.activity_type`)} as activity_type
  from (${asTheyAreToday(userId)}) c join groups g on g.id = c.group_id
    left join memberships m on m.group_id = g.id and m.user_id = ${userId}
    left join payments p on p.id = c.payment_id,
    lateral (
      select ${END_REASON} as ended_for,
        c.item_type = 'membership' or ${seesItem(KEPT, now)} or (${isAsPlayed(now)}) as is_visible
      offset 0) seen
  where is_visible or p.id is not null`;
