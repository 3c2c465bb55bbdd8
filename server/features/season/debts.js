import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';

// A debt is not stored: it is an RSVP that `isOwed`. So the roster's Paid tick is the only record
// of a payment, and a balance cannot disagree with it.

/** SQL over the RSVP `r`. Its first line is the condition of two indexes. */
export const isOwed = (now) => sql`
  r.dues_cents > 0 and r.status = 'going' and not r.paid and not r.waived and (r.answered or r.here)
  and r.price_cents = 0 and r.starts_at <= ${now}`;

/** What the party of `r` owes. */
export const OWED_CENTS = sql`r.dues_cents * (1 + r.plus_ones)`;

/** SQL over `r`: it is a named guest's, or that of an account which still exists. */
export const STILL_HERE = sql`(select deleted_at from users where id = r.user_id) is null`;

export const dateReply = z.object({
  eventId: z.string(),
  title: z.string(),
  startsAt: instant,
  utcOffsetMinutes: z.int(),
  plusOnes: z.int(),
});

export const owedDate = dateReply.extend({ owesCents: z.int().describe('For the whole party') });

/** An aggregate over debts `r`: their list of `owedDate`, oldest first. */
export const OWED_DATES = sql`json_agg((
  select json_build_object('eventId', e.id, 'title', e.title, 'startsAt', iso(e.starts_at),
    'utcOffsetMinutes', e.utc_offset_minutes, 'plusOnes', r.plus_ones, 'owesCents', ${OWED_CENTS})
  from events e where e.id = r.event_id) order by r.starts_at, r.event_id)`;

/** SQL for what one person owes one group. */
export const balanceOf = (groupId, personId, now) => sql`(
  select coalesce(sum(${OWED_CENTS}), 0) from rsvps r
  where r.group_id = ${groupId} and r.person_id = ${personId} and ${isOwed(now)} and ${STILL_HERE})`;
