import * as z from 'zod';
import { instant } from '#platform/http/schemas.js';
import { sql } from '#platform/sql.js';
import { venueTown, venueTownOf } from '../places/venues.js';
import { IS_HOST_BUSY } from './hosting.js';

export const experienceCard = z.object({
  id: z.string(),
  groupId: z.string(),
  groupName: z.string(),
  activityTypes: z.array(z.string()),
  hostId: z.string(),
  hostName: z.string(),
  hostPhotoUrl: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  format: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  durationMin: z.int(),
  timeZone: z.string(),
  venueLabel: z.string().nullable(),
  venueLink: z.string().nullable(),
  venueTown,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  endedAt: instant.nullable(),
  nextSlot: z.object({ startsAt: instant, utcOffsetMinutes: z.int() }).nullable(),
});

/** For `select ${columns} from experiences x join groups g on g.id = x.group_id ${joins}`. */
export const EXPERIENCE_CARD_COLUMNS = sql`
  x.id, x.group_id, g.name as group_name, g.activity_types, x.host_id,
  host.display_name as host_name, host.photo_url as host_photo_url, x.title, x.description,
  x.format, x.price_cents, g.currency, x.duration_min, x.time_zone, x.venue_label, x.lat, x.lng,
  x.venue_link, ${venueTownOf('x')} as venue_town,
  x.ended_at, next_slot.starts_at as next_starts_at, next_slot.utc_offset_minutes as next_offset`;

/** The card is the same for every viewer. Its next slot is the first after `now` with room. */
export const experienceCardJoins = (now) => sql`
  join users host on host.id = x.host_id
  left join lateral (
    select starts_at, utc_offset_minutes from slots s
    where experience_id = x.id and starts_at > ${now} and cancelled_at is null
      and booked_count < capacity and not ${IS_HOST_BUSY}
    order by starts_at limit 1) next_slot on true`;

export const toExperienceCard = ({ nextStartsAt, nextOffset, ...row }) => ({
  ...row,
  nextSlot: nextStartsAt && { startsAt: nextStartsAt, utcOffsetMinutes: nextOffset },
});
