import * as z from 'zod';
import { ADMISSIONS, AUDIENCES } from '#core/queue/admission.js';
import { isOn, spotsLeft } from '#core/queue/spots.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { HAS_ANSWERED } from './queue/answers.js';
import { POSITION } from './queue/position.js';
import { myAnswer, myRsvp } from './queue/replies.js';
import { clashOf } from '../notices/clash.js';
import { venueTown, venueTownOf } from '../places/venues.js';
import { FIRST_GOING_COUNT } from './firstGoing.js';

export const eventCard = z.object({
  id: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  seriesId: z.string().nullable(),
  title: z.string(),
  activityType: z.string(),
  startsAt: instant,
  endsAt: instant,
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
  venueLabel: z.string(),
  venueTown,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: z.enum(['scheduled', 'cancelled', 'finished']),
  priceCents: z.int(),
  currency: z.string(),
  capacity: z.int().nullable(),
  minimum: z.int().nullable().describe('The players that it needs'),
  maxPlusOnes: z.int(),
  audience: z.enum(AUDIENCES),
  admission: z.enum(ADMISSIONS),
  rsvpOpensAt: instant.nullable(),
  rsvpClosesAt: instant,
  rsvpCount: z.int(),
  waitlistCount: z.int(),
  askedCount: z.int().describe('Asks that wait for the opening'),
  spotsLeft: z.int().nullable(),
  myRsvp: myRsvp.nullable(),
  myAnswer,
  clashesWith: z
    .object({ title: z.string(), link: z.string() })
    .nullable()
    .describe('Another date that I am going to, and that overlaps this one'),
  going: z
    .array(z.object({ displayName: z.string(), photoUrl: z.string().nullable() }))
    .describe(`The first ${FIRST_GOING_COUNT}, for signed-in people`),
});

/** The RSVP `r` as its own person sees it. */
export const rsvpJson = (position) => sql`json_build_object(
  'id', r.id, 'eventId', r.event_id, 'userId', r.user_id, 'status', r.status,
  'position', ${position}, 'plusOnes', r.plus_ones, 'holdExpiresAt', iso(r.hold_expires_at),
  'promoteUntil', iso(r.promote_until), 'priceCents', r.price_cents, 'confirmed', r.confirmed,
  'unpaidHolds', r.unpaid_holds, 'added', r.added, 'everyWeek', r.every_week, 'turn', r.turn,
  'createdAt', iso(r.created_at), 'updatedAt', iso(r.updated_at))`;

const COLUMNS = sql`
  e.id, e.group_id, g.name as group_name, e.series_id, e.title, e.activity_type, e.starts_at,
  e.ends_at, e.time_zone, e.utc_offset_minutes, e.venue_label, e.lat, e.lng, e.status,
  e.price_cents, g.currency, e.capacity, e.minimum, e.max_plus_ones, e.rsvp_opens_at, e.rsvp_closes_at,
  e.rsvp_count, e.waitlist_count, e.asked_count, e.audience, e.admission,
  ${venueTownOf('e')} as venue_town, null::int as spots_left, null::text as my_answer`;
const VISITOR_COLUMNS = sql`${COLUMNS}, null::json as my_rsvp, '[]'::json as going,
  null::json as clashes_with`;
const MY_RSVP = rsvpJson(POSITION);

/** What a list shows of an event, for a query over `events e` and `groups g`. */
export const eventCardColumns = (viewerId) =>
  viewerId
    ? sql`${COLUMNS}, e.going, case when e.last_place > 0 then (
        select ${MY_RSVP} from rsvps r
        where r.event_id = e.id and r.person_id = ${viewerId} and ${HAS_ANSWERED}
      ) end as my_rsvp, ${clashOf(viewerId)} as clashes_with`
    : VISITOR_COLUMNS;

/** `myRsvp` and `myAnswer` from the `rsvpJson` of someone who has answered, or from nothing. */
export function answerOf(rsvp) {
  if (!rsvp) return { myRsvp: null, myAnswer: null };
  return isOn(rsvp) ? { myRsvp: rsvp, myAnswer: 'yes' } : { myRsvp: null, myAnswer: 'no' };
}

export function toEventCard(row) {
  row.spotsLeft = spotsLeft(row);
  return row.myRsvp ? Object.assign(row, answerOf(row.myRsvp)) : row;
}
