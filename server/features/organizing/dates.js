import * as z from 'zod';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { LONGEST_EVENT } from '#core/timeRules.js';
import { sql } from '#platform/sql.js';
import { eventCard } from '../events/card.js';
import { ORGANIZERS } from '../groups/sections.js';

const NEXT_DATES = 3;
const SOON = 2 * DAY;
// Cash is often collected after the final whistle.
const LINGERS = 3 * HOUR;

const SHOWN = [
  ...['id', 'groupId', 'groupName', 'seriesId', 'title', 'status', 'priceCents'],
  ...['startsAt', 'endsAt', 'rsvpOpensAt', 'rsvpClosesAt', 'timeZone', 'utcOffsetMinutes'],
  ...['admission', 'capacity', 'minimum', 'rsvpCount', 'waitlistCount', 'askedCount'],
];

export const organizedDate = z.object({
  ...Object.fromEntries(SHOWN.map((name) => [name, eventCard.shape[name]])),
  version: z.int(),
  unpaid: z.int().describe('Spots going and not ticked Paid, on a date that costs something'),
  unconfirmed: z.int().describe('Late promotions that have not said “I’m coming”'),
});

/** SQL over `events e`: it ends after `time`. The bound on the start lets the index serve. */
export const endsAfter = (time) =>
  sql`e.ends_at > ${time} and e.starts_at > ${addMinutes(time, -LONGEST_EVENT)}`;

const stillAtHand = (now) => sql`e.deleted_at is null and ${endsAfter(addMinutes(now, -LINGERS))}
  and (e.status <> 'cancelled' or e.starts_at > ${now})`;

/** The soonest of the events that `chosen` selects, with what is open on their rosters. */
const readDates = ({ db }, chosen) =>
  db.all(sql`
    select e.*, g.name as group_name, roster.*
    from (${chosen} order by e.starts_at, e.id limit ${NEXT_DATES}) e
    join groups g on g.id = e.group_id, lateral (
      select count(*) filter (where not confirmed) as unconfirmed,
        coalesce(sum(1 + plus_ones) filter (
          where not paid and (e.price_cents > 0 or e.venue_fee_cents > 0)), 0) as unpaid
      from rsvps where event_id = e.id and status = 'going') roster
    order by e.starts_at, e.id`);

/** A group's next dates, with the called-off ones that can still be put back on. */
export const nextDatesOf = (ctx, groupId) =>
  readDates(
    ctx,
    sql`select * from events e where e.group_id = ${groupId} and ${stillAtHand(ctx.clock.now())}`,
  );

/** The same for the coming two days, across the groups that the person organizes. */
export function myNextDates(ctx, userId) {
  const now = ctx.clock.now();
  return readDates(
    ctx,
    sql`select e.* from memberships m
      join groups g on g.id = m.group_id and g.deleted_at is null
      join events e on e.group_id = m.group_id
      where m.user_id = ${userId} and ${ORGANIZERS} and ${stillAtHand(now)}
        and e.starts_at <= ${addMinutes(now, SOON)}`,
  );
}
