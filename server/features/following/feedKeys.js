import { join } from 'sql-template-tag';
import { afterCursor } from '#platform/http/paging.js';
import { empty, sql } from '#platform/sql.js';
import { AS_MEMBER } from '../groups/access.js';

const DATES_PER_SERIES = sql`2`;
const NEVER = sql`'1970-01-01'::timestamptz`;
const NO_ID = sql`'00000000-0000-0000-0000-000000000000'::uuid`;

/**
 * A WITH clause whose `page` holds the keys of a page of Following. It reads at most a page from
 * each group and two dates from each series, so the cost follows the number of groups alone.
 * `event_row` is where an event's row lies, which saves the same statement finding it again.
 */
export function pageKeys(userId, now, { limit, cursor, groupId, itemType, isNew, newSince }) {
  const since = newSince
    ? sql`${newSince}::timestamptz`
    : sql`coalesce((select seen_at from feed_visits where user_id = ${userId}), ${NEVER})`;
  const isNewToMe = sql`(created_at > (select since from visit) and created_at >= joined_at
    and author_id <> ${userId})`;
  const wanted = sql`
    ${afterCursor(cursor, sql`starts_at, id`)}
    ${isNew ? sql`and ${isNewToMe}` : empty}`;
  const upcoming = sql`status = 'scheduled' and ends_at > ${now}`;

  const singleEvents = sql`
    select 'event' as item_type, id as item_id, starts_at, ${isNewToMe} as is_new,
      false as ends_series, ctid as event_row
    from mine cross join lateral (
      select ctid, id, starts_at, created_at, author_id from events
      where group_id = mine.group_id and series_id is null and ${upcoming} ${wanted}
      order by series_id, starts_at, id limit ${limit + 1}) single`;
  const seriesDates = sql`
    select 'event', id, starts_at, ${isNewToMe}, nth = ${DATES_PER_SERIES}, ctid
    from series cross join lateral (
      select ctid, id, starts_at, created_at, author_id,
        row_number() over (order by starts_at, id rows unbounded preceding) as nth
      from events where group_id = series.group_id and series_id = series.series_id and ${upcoming}
      order by starts_at, id limit ${DATES_PER_SERIES}) dates
    where series_id <> ${NO_ID} ${wanted}`;
  const calledOff = sql`
    select 'event', id, starts_at, false, false, ctid
    from (
      select e.ctid, e.id, e.starts_at,
        row_number() over (partition by coalesce(e.series_id, e.id) order by e.starts_at, e.id) as nth
      from rsvps r cross join lateral (
        select ctid, id, series_id, starts_at from events
        where id = r.event_id and ends_at > ${now} and group_id in (select group_id from mine) offset 0) e
      where r.user_id = ${userId} and r.end_reason = 'event_cancelled') dates
    where nth <= ${DATES_PER_SERIES} ${afterCursor(cursor, sql`starts_at, id`)}`;
  const listings = sql`
    select 'listing' as item_type, id as item_id, starts_at, ${isNewToMe} as is_new,
      false as ends_series, null::tid as event_row
    from mine cross join lateral (
      select id, starts_at, created_at, author_id from listings
      where group_id = mine.group_id and status = 'open' and registration_deadline > ${now} ${wanted}
      order by starts_at, id limit ${limit + 1}) listing`;
  const events = isNew ? [singleEvents, seriesDates] : [singleEvents, seriesDates, calledOff];
  const sources = { event: events, listing: [listings] };

  return sql`
    with recursive visit as materialized (select ${since} as since),
    mine as (
      select group_id, joined_at from memberships
      where user_id = ${userId} and status in ${AS_MEMBER}
        ${groupId ? sql`and group_id = ${groupId}` : empty}),
    series as (
      select group_id, joined_at, ${NO_ID} as series_id from mine
      union all
      select group_id, joined_at, next.series_id from series cross join lateral (
        select series_id from events
        where group_id = series.group_id and series_id > series.series_id and status = 'scheduled'
        order by series_id limit 1) next),
    page as (
      ${join(itemType ? sources[itemType] : Object.values(sources).flat(), ' union all ')}
      order by starts_at, item_id limit ${limit + 1})`;
}
