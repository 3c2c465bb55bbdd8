import * as z from 'zod';
import { afterCursor, toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { dateReply, STILL_HERE } from './debts.js';

// "Paid, did not play": a Paid tick on a date that was called off or given up. It is never set
// against a debt, since only the organizers know whether the cash was handed back.

export const unplayedReply = dateReply.extend({
  personId: z.string(),
  userId: z.string().nullable(),
  displayName: z.string(),
  isCalledOff: z.boolean(),
});

/** SQL over the RSVP `r`. Someone who is still in line before the start may yet play. */
export const isUnplayed = (now) => sql`r.paid and r.status <> 'going'
  and (r.status = 'cancelled' or r.starts_at <= ${now})`;

/** For a FROM clause: the group's RSVPs `r` and their events `e`. It ends in a WHERE clause. */
export const unplayedOf = (groupId, now) => sql`
  rsvps r, lateral (select * from events where id = r.event_id limit 1) e
  where r.group_id = ${groupId} and ${isUnplayed(now)} and ${STILL_HERE}`;

/** Latest first. */
export async function listUnplayed({ db, clock }, groupId, { limit, cursor }) {
  const rows = await db.all(sql`
    select r.id, r.person_id, r.user_id, r.plus_ones, r.event_id, e.title, e.starts_at,
      e.utc_offset_minutes, e.status = 'cancelled' as is_called_off,
      coalesce(r.guest_name, (select display_name from users where id = r.user_id)) as display_name
    from ${unplayedOf(groupId, clock.now())} ${afterCursor(cursor, sql`e.starts_at, r.id`, 'desc')}
    order by e.starts_at desc, r.id desc limit ${limit + 1}`);
  return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}
