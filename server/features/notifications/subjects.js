import { can, isMember, isOrganizer } from '#core/access.js';
import { addMinutes, DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { shownName } from '../accounts/shownName.js';
import { IS_GIVEN_UP } from '../ledger/refundFailures.js';
import { LIVE } from '../market/claims.js';
import { keptUntil } from '../market/kept.js';
import { clashOf } from '../notices/clash.js';
import { balanceOf } from '../season/debts.js';

// What a notification `n` is about, as it is now. Each part is one look-up by key, made only if the
// notification has that id, so a page of the inbox costs little more than its rows.

const MAX_QUOTED = 1000;

/** An announcement of a series follows its first date that still stands. */
const ITEM_ID = sql`coalesce(
  case when n.kind = 'new_event' and n.facts ? 'seriesId' then (
    select id from events where series_id = (n.facts ->> 'seriesId')::uuid
      and status <> 'cancelled' and starts_at > n.created_at order by starts_at limit 1) end,
  n.event_id, n.item_id)`;

const READER_STATUS = sql`(
  select m.status from memberships m where m.group_id = n.group_id and m.user_id = n.user_id)`;

const claimOn = (claims, startsAt) => sql`(
  select json_build_object('size', quantity, 'holdExpiresAt', iso(hold_expires_at), 'status',
    case status when 'confirmed' then 'going' when 'refunded' then 'cancelled' else status end,
    'keptUntil', iso(${keptUntil({ isKept: sql`status = 'confirmed'`, startsAt }, READER_STATUS)}))
  from ${claims} and user_id = n.user_id
  order by status in ${LIVE} desc limit 1)`;

const ITEM = sql`
  select json_build_object('type', 'event', 'id', e.id, 'title', title, 'startsAt', iso(starts_at),
    'endsAt', iso(ends_at), 'timeZone', time_zone, 'venueLabel', venue_label, 'lat', lat, 'lng', lng,
    'venueLink', venue_link, 'isCancelled', status = 'cancelled', 'opensAt', iso(rsvp_opens_at),
    'closesAt', iso(rsvp_closes_at), 'waitlistCount', waitlist_count,
    'capacity', capacity, 'admission', admission, 'rsvpCount', rsvp_count, 'askedCount', asked_count,
    'minimum', minimum,
    'datesLeft', case when n.facts ? 'seriesId' then (
      select count(*) from events where series_id = e.series_id and starts_at >= e.starts_at
        and status <> 'cancelled') end,
    'spot', (
      select json_build_object('size', plus_ones + 1, 'holdExpiresAt', iso(hold_expires_at),
        'status', status, 'confirmed', confirmed, 'isDeclined', declined_at is not null, 'clashesWith', case
          when n.kind in ('promoted', 'offer', 'turn_result') then ${clashOf(sql`n.user_id`)} end)
      from rsvps where event_id = e.id and person_id = n.user_id))
  from events e where e.id = ${ITEM_ID}
  union all
  select json_build_object('type', 'listing', 'id', l.id, 'title', title, 'startsAt', iso(starts_at),
    'timeZone', time_zone, 'venueLabel', venue_label, 'lat', lat, 'lng', lng, 'venueLink', venue_link,
    'isCancelled', status = 'cancelled', 'isClosed', status = 'closed',
    'closesAt', iso(registration_deadline),
    'spot', ${claimOn(sql`registrations where listing_id = l.id`, sql`l.starts_at`)})
  from listings l where l.id = n.item_id
  union all
  select json_build_object('type', 'slot', 'id', s.id, 'title', title, 'startsAt', iso(starts_at),
    'endsAt', iso(starts_at + make_interval(mins => duration_min)), 'timeZone', time_zone,
    'venueLabel', venue_label, 'lat', lat, 'lng', lng, 'isCancelled', cancelled_at is not null,
    'venueLink', venue_link, 'hostName', (select display_name from users where id = x.host_id),
    'spot', ${claimOn(sql`bookings where slot_id = s.id`, sql`s.starts_at`)})
  from slots s join experiences x on x.id = s.experience_id where s.id = n.item_id
  limit 1`;

const GROUP = sql`
  select json_build_object('name', name, 'visibility', visibility,
    'isDeleted', deleted_at is not null, 'standing', (
    select json_build_object('role', role, 'status', status)
    from memberships where group_id = g.id and user_id = n.user_id))
  from groups g where id = n.group_id`;

const PAYMENT = sql`
  select json_build_object('userId', user_id, 'title', title, 'itemType', item_type,
    'quantity', quantity, 'totalCents', total_cents, 'currency', currency, 'status', status,
    'periodDays', period_days, 'refundRequest', refund_request, 'refundReason', refund_reason,
    'refundAnswer', refund_answer,
    'isRefundGivenUp', (select ${IS_GIVEN_UP} from refunds r where id = n.payment_id),
    'isRefundSent', (select due_at is null and provider_ref is not null from refunds where id = n.payment_id))
  from payments where id = n.payment_id`;

const ACTOR = sql`
  select json_build_object('name', coalesce(nullif(display_name, ''), 'Someone'),
    'status', m.status, 'note', m.note)
  from users u left join memberships m on m.group_id = n.group_id and m.user_id = u.id
  where u.id = n.actor_id`;

const DUES = sql`
  select json_build_object('currency', currency, 'paymentInstructions', payment_instructions,
    'owesCents', ${balanceOf(sql`n.group_id`, sql`n.user_id`, sql`n.created_at`)})
  from groups where id = n.group_id and deleted_at is null`;

const WRITING = sql`
  select json_build_object('type', type, 'body', left(body, ${MAX_QUOTED}),
    'authorName', (select ${shownName('u')} from users u where id = author_id))
  from (
    select 'message' as type, body, sender_id as author_id from messages
    where id = n.source_id and deleted_at is null
    union all select 'post', body, author_id from posts where id = n.source_id
    union all select 'comment', body, author_id from comments where id = n.source_id
    limit 1) written`;

/** The columns of the notification `n` that `present` needs. */
export const WITH_SUBJECTS = sql`
  n.id, n.seq, n.user_id, n.kind, n.title, n.body, n.link, n.group_id, n.event_id, n.facts,
  n.read_at, n.created_at,
  case when n.group_id is not null then (${GROUP}) end as "group",
  case when coalesce(n.event_id, n.item_id) is not null then (${ITEM}) end as item,
  case when n.payment_id is not null then (${PAYMENT}) end as payment,
  case when n.actor_id is not null then (${ACTOR}) end as actor,
  case when n.kind = 'dues_reminder' then (${DUES}) end as dues,
  case when n.source_id is not null then (${WRITING}) end as writing`;

const NO_SPOT = { status: 'cancelled' };

// A listing has no end, and may well last the day.
const endOf = ({ startsAt, endsAt }) => endsAt ?? addMinutes(startsAt, DAY);

/**
 * The subjects of a row, without those that its reader may no longer see:
 *
 * - `group`, and the reader's `standing` in it;
 * - `item`, an event, listing or slot, and the reader's `spot` on it, in an RSVP's statuses.
 *   Someone who has lost access gets `facts.seen` in its place, if the notice has that;
 * - `payment`, for its payer and the organizers; `writing`, for members;
 * - `dues`, what is still owed for the dates before a reminder;
 * - `actor`, `facts` and `now`.
 */
export function subjectsOf({ userId, group, item, payment, actor, writing, dues, facts }, now) {
  const standing = { visibility: group?.visibility, ...group?.standing };
  const spot = item?.spot ?? NO_SPOT;
  const shown = can('view', standing) || now < spot.keptUntil ? item : facts?.seen;
  return {
    now,
    group,
    standing,
    item: shown && { ...shown, isOver: endOf(shown) <= now },
    spot,
    payment: payment?.userId === userId || isOrganizer(standing) ? payment : null,
    writing: isMember(standing) ? writing : null,
    dues,
    actor,
    facts: facts ?? {},
  };
}
