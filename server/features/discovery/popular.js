import { addMinutes, DAY } from '#core/time.js';
import { toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { FIRST_ID, listOf, namePattern } from './entries.js';
import { EVENT } from './kinds.js';

const WINDOW = 7 * DAY;
const RECOUNT_BATCH = 200;
export const ABOVE_ANY_COUNT = 2 ** 31 - 1;

/** The RSVPs that count for the event of `popularity`. */
const recentRsvps = (now) => sql`
  rsvps where rsvps.event_id = popularity.event_id and status in ('going', 'waitlist')
    and created_at > ${addMinutes(now, -WINDOW)}`;

/** A page of the events within the radius that people RSVPed to lately, most first, then nearest. */
export async function listPopular({ db, clock }, viewerId, query) {
  const { lat, lng, radiusKm, activityType, q, limit } = query;
  const [afterCount, afterKm, afterId] = query.cursor ?? [ABOVE_ANY_COUNT, 0, FIRST_ID];
  const now = clock.now();

  // The fences (`offset 0`) rank first, so that only the leaders are looked up in the entries.
  const rows = await db.all(sql`
    with ranked as (
      select counted.* from strips_covering(${lat}, ${lng}, ${radiusKm}) strip, lateral (
        select event_id as id, haversine_km(${lat}, ${lng}, lat, lng) as km, coalesce(
          case when recount_at > ${now} then recent_rsvps end,
          (select count(*)::int from ${recentRsvps(now)})) as recent
        from event_popularity popularity
        where band = strip.band and lng >= strip.west and lng < strip.east offset 0) counted
      where km <= ${radiusKm} and recent > 0
        and (-recent, km, id) > (${-afterCount}, ${afterKm}, ${afterId})
      order by recent desc, km, id offset 0
    ), found as (
      select * from ranked where exists (
        select from discovery_entries
        where id = ranked.id and list = ${listOf(EVENT, activityType)} and shown_from <= ${now}
          and shown_until > ${now} and group_name like ${namePattern(q)} offset 0)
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
