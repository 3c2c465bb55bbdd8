import * as z from 'zod';
import { isShort } from '#core/queue/minimum.js';
import { LATE } from '#core/queue/spots.js';
import { addMinutes } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { DATES_LEFT } from '../events/series/ending.js';
import { waitingForOrganizer } from '../groups/read.js';
import { duesSummary, summarizeDues } from '../season/balances.js';
import { endsAfter, nextDatesOf, organizedDate } from './dates.js';

const MOST_LISTED = 10;

const namedDate = organizedDate.pick({
  id: true,
  title: true,
  startsAt: true,
  utcOffsetMinutes: true,
});

export const dashboardReply = z.object({
  dates: z.array(organizedDate),
  requestCount: z.int().describe('People asking to join'),
  reportCount: z.int().describe('Open reports'),
  refundCount: z.int().describe('Open requests for a refund'),
  short: z
    .array(namedDate.extend({ minimum: z.int(), rsvpCount: z.int(), askedCount: z.int() }))
    .describe('Dates within a day that lack players'),
  ending: z.array(namedDate).describe('The last date of each series that is running out'),
  dues: duesSummary.pick({ owesCents: true, currency: true, unplayedCount: true }),
});

const countWaiting = ({ db }, groupId, userId) =>
  db.one(sql`
    select ${waitingForOrganizer(userId)}, (
      select count(*) from payments where group_id = g.id and refund_request = 'open') as refund_count
    from groups g where id = ${groupId}`);

async function readShort({ db, clock }, groupId) {
  const now = clock.now();
  const dates = await db.all(sql`
    select id, title, status, starts_at, utc_offset_minutes, minimum, rsvp_count, asked_count
    from events
    where group_id = ${groupId} and starts_at > ${now} and starts_at <= ${addMinutes(now, LATE)}
      and minimum is not null
    order by starts_at, id`);
  return dates.filter((date) => isShort(date, now)).slice(0, MOST_LISTED);
}

const readEnding = ({ db, clock }, groupId) =>
  db.all(sql`
    select id, title, starts_at, utc_offset_minutes from events join (
      select series_id, max(starts_at) as starts_at from events e
      where group_id = ${groupId} and status = 'scheduled' and series_id is not null
        and ${endsAfter(clock.now())}
      group by series_id having count(*) <= ${DATES_LEFT}) last using (series_id, starts_at)
    where status = 'scheduled' order by starts_at, id limit ${MOST_LISTED}`);

export async function getDashboard(ctx, groupId, userId) {
  const [dates, counts, short, ending, dues] = await Promise.all([
    nextDatesOf(ctx, groupId),
    countWaiting(ctx, groupId, userId),
    readShort(ctx, groupId),
    readEnding(ctx, groupId),
    summarizeDues(ctx, groupId),
  ]);
  return { dates, ...counts, short, ending, dues };
}
