import { addMinutes, DAY } from '#core/time.js';
import { toPage } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { FIRST_ID, listOf, momentOf, namePattern } from './entries.js';
import { EVENT } from './kinds.js';

const WINDOW = 7 * DAY;
const RECOUNT_BATCH = 200;
export const ABOVE_ANY_COUNT = 2 ** 31 - 1;

/** The RSVPs that count for the event of `popularity`. */
const recentRsvps = (now) => sql`
  rsvps where rsvps.event_id = popularity.event_id and status in ('going', 'waitlist')
    and created_at > ${addMinutes(now, -WINDOW)}`;

/** The distance and the count of the event of `popularity`. */
const measures = ({ lat, lng }, now) => sql`
  haversine_km(${lat}, ${lng}, popularity.lat, popularity.lng) as km, coalesce(
    case when recount_at > ${now} then recent_rsvps end,
    (select count(*)::int from ${recentRsvps(now)})) as recent`;

/** Whether an event is listed and passes the filters, whichever date of its series it is. */
const fits = (eventId, { activityType, q, from, until = 'infinity', hasSpots }, now) => sql`
  exists (
    select from discovery_entries
    where id = ${eventId} and list = ${listOf(EVENT, activityType)}
      and shown_until > ${momentOf(now, from)} and shown_until < ${until}
      and group_name like ${namePattern(q)} ${hasSpots ? sql`and spots_from < 'infinity'` : empty}
    offset 0)`;

/** Whether another date stands for the series of `ranked`: a busier one, or as busy and sooner. */
const hasBetterDate = (query, now) => sql`
  exists (
    select from (select series_id, starts_at from events where id = ranked.id offset 0) own,
      lateral (
        select id, starts_at from events
        where series_id = own.series_id and starts_at > ${now} offset 0) other,
      lateral (
        select ${measures(query, now)} from event_popularity popularity
        where event_id = other.id offset 0) measured
    where (-measured.recent, other.starts_at, other.id) < (-ranked.recent, own.starts_at, ranked.id)
      and measured.km <= ${query.radiusKm} and ${fits(sql`other.id`, query, now)}
    offset 0)`;

/** A page of the events within the radius that people RSVPed to lately, most first, then nearest. */
export async function listPopular({ db, clock }, viewerId, query) {
  const { lat, lng, radiusKm, limit } = query;
  const [afterCount, afterKm, afterId] = query.cursor ?? [ABOVE_ANY_COUNT, 0, FIRST_ID];
  const now = clock.now();

  // The fences (`offset 0`) rank first, so that only the leaders are looked up in the entries.
  const rows = await db.all(sql`
    with ranked as (
      select counted.* from strips_covering(${lat}, ${lng}, ${radiusKm}) strip, lateral (
        select event_id as id, ${measures(query, now)} from event_popularity popularity
        where band = strip.band and lng >= strip.west and lng < strip.east offset 0) counted
      where km <= ${radiusKm} and recent > 0
        and (-recent, km, id) > (${-afterCount}, ${afterKm}, ${afterId})
      order by recent desc, km, id offset 0
    ), found as (
      select * from ranked
      where ${fits(sql`ranked.id`, query, now)} and not ${hasBetterDate(query, now)}
      order by recent desc, km, id limit ${limit + 1}
    )
    select found.km as distance_km, found.recent as recent_rsvps, ${EVENT.columns(viewerId)}
    from found ${EVENT.joins(viewerId)}
    order by found.recent desc, found.km, found.id`);
  return toPage(rows.map(EVENT.toCard), limit, (event) => [
    event.recentRsvps,
    event.distanceKm,
    event.id,
  ]);
}

/** Stores the counts of the events that `which` picks from `popularity`, and when they lapse. */
export const recount = (now, which) => sql`
  update event_popularity popularity set (recent_rsvps, recount_at) = (
    select count(*), coalesce(min(created_at), ${now}) + make_interval(mins => ${WINDOW})
    from ${recentRsvps(now)})
  where ${which}`;

/** Saves readers from counting. It takes whole minutes, so a busy event is counted once in each. */
export const recountJob = {
  name: 'recount popularity',
  // One row for all: a count is plain SQL, which no event can make fail.
  rows: sql`
    select 'all' as id, date_trunc('minute', min(recount_at)) + '1 minute' as due_at
    from event_popularity`,
  run: (ctx) =>
    ctx.transaction(async ({ db, clock }) => {
      const now = clock.now();
      // Locked before counting: an RSVP that the count misses then clears it again.
      const due = await db.all(sql`
        select event_id from event_popularity
        where recount_at < date_trunc('minute', ${now}::timestamptz)
        order by recount_at limit ${RECOUNT_BATCH} for update skip locked`);
      const locked = sql`event_id = any (${due.map(({ eventId }) => eventId)}::uuid[])`;
      await db.run(recount(now, locked));
      await db.run(sql`delete from event_popularity where ${locked} and recent_rsvps = 0`);
      return due.length;
    }),
};
