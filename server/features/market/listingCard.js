import * as z from 'zod';
import { spotsLeft } from '#core/queue/spots.js';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { venueTown, venueTownOf } from '../places/venues.js';
import { myClaim, myClaimJoin, myClaimJson, REGISTRATIONS } from './claims.js';

export const listingCard = z.object({
  id: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  activityTypes: z.array(z.string()),
  kind: z.string(),
  planId: z.string().nullable(),
  periodDays: z.int().nullable().describe('The plan’s, which runs from the day it is bought'),
  title: z.string(),
  description: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  capacity: z.int().nullable(),
  takenCount: z.int(),
  spotsLeft: z.int().nullable(),
  registrationDeadline: instant,
  deadlineUtcOffsetMinutes: z.int(),
  startsAt: instant,
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
  venueLabel: z.string().nullable(),
  venueLink: z.string().nullable(),
  venueTown,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: z.string(),
  createdAt: instant,
  myRegistration: myClaim.nullable(),
});

/** For `select ${columns} from listings l join groups g on g.id = l.group_id ${joins}`. */
export const LISTING_CARD_COLUMNS = sql`
  l.id, l.group_id, g.name as group_name, g.activity_types, l.kind, l.plan_id, l.title,
  l.description, l.price_cents, g.currency, l.capacity, l.taken_count, l.registration_deadline,
  l.deadline_utc_offset_minutes, l.starts_at, l.time_zone, l.utc_offset_minutes, l.venue_label,
  l.lat, l.lng, l.status, l.created_at, ${myClaimJson} as my_registration,
  l.venue_link, ${venueTownOf('l')} as venue_town,
  (select period_days from plans where id = l.plan_id) as period_days`;

export const listingCardJoins = (viewerId) => myClaimJoin(REGISTRATIONS, sql`l.id`, viewerId);

export function toListingCard(row) {
  row.spotsLeft = spotsLeft(row, row.takenCount);
  return row;
}
