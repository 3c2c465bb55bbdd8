import { sql } from '#platform/sql.js';

/**
 * SQL for all that a person has RSVPed to, registered for, booked or paid a membership for, with
 * the same columns for the four. `over_at` is when it stops being upcoming, and `called_off`
 * says that the organizers cancelled the item. `item_type` and `item_id` are as in a payment.
 */
export const commitmentsOf = (userId) => sql`
  select r.id, 'event' as item_type, e.id as item_id, '/event/' || e.id as link, e.group_id,
    e.title, e.description, r.status, 1 + r.plus_ones as quantity, r.hold_expires_at,
    case when r.status <> 'cancelled' then r.payment_id else (
      select id from payments where item_id = e.id and user_id = r.user_id and paid_at is not null
      order by paid_at desc limit 1) end as payment_id,
    e.starts_at, e.ends_at, e.time_zone, e.utc_offset_minutes, e.venue_label, e.lat, e.lng, e.revision,
    e.activity_type, case when r.status = 'waitlist' then e.starts_at else e.ends_at end as over_at,
    e.status = 'cancelled' and r.updated_at >= e.updated_at as called_off
  from rsvps r join events e on e.id = r.event_id
  where r.user_id = ${userId}

  union all
  select r.id, 'listing', l.id, '/listing/' || l.id, l.group_id,
    l.title, l.description, r.status, r.quantity, r.hold_expires_at, r.payment_id,
    l.starts_at, null, l.time_zone, l.utc_offset_minutes, l.venue_label, l.lat, l.lng, l.revision,
    null, greatest(l.starts_at, l.registration_deadline), l.status = 'cancelled' and r.hold_expires_at is null
  from registrations r join listings l on l.id = r.listing_id
  where r.user_id = ${userId} and (l.plan_id is null or r.status = 'pending_payment')

  union all
  select b.id, 'experience', s.id, '/experience/' || x.id, x.group_id,
    x.title, x.description, b.status, b.quantity, b.hold_expires_at, b.payment_id,
    s.starts_at, finish, x.time_zone, s.utc_offset_minutes, x.venue_label, x.lat, x.lng, s.revision,
    null, finish, s.cancelled_at is not null and b.hold_expires_at is null
  from bookings b join slots s on s.id = b.slot_id join experiences x on x.id = s.experience_id,
    lateral (select s.starts_at + make_interval(mins => x.duration_min) as finish) lesson
  where b.user_id = ${userId}

  union all
  select p.id, 'membership', coalesce(l.plan_id, p.item_id), '/group/' || p.group_id, p.group_id,
    p.title, '', case when p.status = 'refunded' then 'refunded' else 'active' end, 1, null, p.id,
    p.period_ends_at - make_interval(days => p.period_days), p.period_ends_at, null, null, null, null, null, 0,
    null, p.period_ends_at, false
  from payments p left join listings l on p.item_type = 'listing' and l.id = p.item_id
  where p.user_id = ${userId} and p.period_ends_at is not null`;

/** SQL over a commitment `c`: whether the person still has it. */
export const STANDS = sql`c.status not in ('cancelled', 'refunded')`;
