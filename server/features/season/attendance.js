import * as z from 'zod';
import { badInput } from '#core/refusal.js';
import { ATTENDANCE_COUNTS, BACKWARDS_PERIOD } from '#core/schemas/season.js';
import { addMinutes, DAY } from '#core/time.js';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { columnList, empty, sql } from '#platform/sql.js';
import { toInstant } from '#platform/timeZones.js';
import { DROPPED_LATE, MISSED_OUT } from '../events/queue/outcomes.js';
import { MEMBERS } from '../groups/sections.js';
import { timeZoneOf } from '../groups/timeZone.js';

export const attendanceReply = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  ...Object.fromEntries(ATTENDANCE_COUNTS.map((name) => [name, z.int()])),
});

const isDay = (value) => !value.includes('T');
const dayAfter = (day) => addMinutes(day, DAY).slice(0, 10);

/** The instants between which the dates that count have started. */
async function readPeriod(ctx, groupId, { since = '1970-01-01', until = '2200-01-01' }) {
  const timeZone = await timeZoneOf(ctx, { groupId });
  const instantOf = (value) => toInstant(isDay(value) ? `${value}T00:00` : value, timeZone);
  const period = [since, isDay(until) ? dayAfter(until) : until].map(instantOf);
  if (period[1] <= period[0]) throw badInput({ until: BACKWARDS_PERIOD });
  return period;
}

// Where fewer than half of those going are ticked Here, nobody took the register: all have played.
const HALF_ARE_HERE = sql`2 * count(*) filter (where r.status = 'going' and r.here) over ()
  >= count(*) filter (where r.status = 'going') over ()`;

/** What became of the RSVP `r` to the date `e`: one of `ATTENDANCE_COUNTS`, or null. */
const OUTCOME = sql`case
  when r.status = 'going' and not r.here and ${HALF_ARE_HERE} then 'noShows'
  when r.status = 'going' then 'played'
  when r.end_reason = 'no_show' then 'noShows'
  when ${DROPPED_LATE} then 'lateDrops'
  when ${MISSED_OUT} then 'missedOut' end`;

/** Every member's counts, or those of `userId` alone. A null limit reads everyone. */
async function readAttendance(ctx, { groupId, userId }, { sort, limit, cursor, ...period }) {
  const [since, until] = await readPeriod(ctx, groupId, period);
  const rank = sort === 'name' ? sql`0::bigint` : sql`-${columnList([sort])}`;
  // Members and outcomes meet by grouping, since a join planned for an average group is quadratic.
  return ctx.db.all(sql`
    with counts as (
      select user_id, max(folded_name) as folded_name,
        count(*) filter (where outcome = 'played') as played,
        count(*) filter (where outcome = 'noShows') as no_shows,
        count(*) filter (where outcome = 'lateDrops') as late_drops,
        count(*) filter (where outcome = 'missedOut') as missed_out
      from (
        select user_id, folded_name, null as outcome from memberships
        where group_id = ${groupId} and ${MEMBERS} ${userId ? sql`and user_id = ${userId}` : empty}
        union all
        select one.user_id, null, one.outcome from events e, lateral (
          select r.user_id, ${OUTCOME} as outcome from rsvps r where r.event_id = e.id) one
        where e.group_id = ${groupId} and e.status <> 'cancelled' and e.starts_at >= ${since}
          and e.starts_at < ${until} and e.starts_at <= ${ctx.clock.now()}) everything
      group by user_id)
    select page.*, u.display_name, u.photo_url
    from (
      select *, ${rank} as rank from counts
      where folded_name is not null ${afterCursor(cursor, sql`${rank}, folded_name, user_id`)}
      order by rank, folded_name, user_id limit ${limit}) page
    join users u on u.id = page.user_id
    order by rank, page.folded_name, user_id`);
}

export async function listAttendance(ctx, whose, { limit, ...view }) {
  const rows = await readAttendance(ctx, whose, { ...view, limit: limit + 1 });
  return toPage(rows, limit, ({ rank, foldedName, userId }) => [rank, foldedName, userId]);
}

/** Attendance as `sendCsv` takes it. */
export async function attendanceAsTable(ctx, whose, view) {
  const rows = await readAttendance(ctx, whose, { ...view, limit: null });
  return {
    filename: 'attendance.csv',
    columns: ['Name', 'Played', 'No-shows', 'Late drop-outs', 'Missed out'],
    rows: rows.map((row) => [row.displayName, ...ATTENDANCE_COUNTS.map((name) => row[name])]),
  };
}
