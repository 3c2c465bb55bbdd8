import * as z from 'zod';
import { MAX_PLUS_ONES } from '../queue/spots.js';
import {
  activityType,
  id,
  latitude,
  line,
  longitude,
  priceCents,
  text,
  when,
  wholeNumber,
} from './fields.js';

export const MAX_WEEKS = 52;

const ZONE_MESSAGE = 'Choose a time zone, such as Europe/London.';

function knownTimeZone(timeZone, { issues }) {
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Only its letter case is taken, since Intl would also turn Kyiv back into Kiev.
    return known.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
  } catch {
    issues.push({ code: 'custom', message: ZONE_MESSAGE, input: timeZone });
    return z.NEVER;
  }
}

const plusOnes = wholeNumber(0, MAX_PLUS_ONES);

export const capacity = wholeNumber(1, 100_000);

export const cancellation = z.object({ note: text('a note', { max: 500 }).nullish() });

const eventFields = z.object({
  title: line('a title', { min: 1, max: 100 }),
  description: text('a description', { max: 2000 }).optional(),
  activityType,
  startsAt: when,
  endsAt: when,
  timeZone: z.string(ZONE_MESSAGE).trim().transform(knownTimeZone).optional(),
  venueLabel: line('the venue’s name', { min: 1, max: 120 }),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  capacity: capacity.nullish(),
  maxPlusOnes: plusOnes.optional(),
  priceCents: priceCents.optional(),
  venueFeeCents: priceCents.nullish(),
  rsvpOpensAt: when.nullish(),
  rsvpClosesAt: when.nullish(),
  refundUntil: when.nullish(),
});

export const newEvent = eventFields.extend({ repeatWeeks: wholeNumber(2, MAX_WEEKS).nullish() });

export const eventChanges = eventFields.partial().extend(cancellation.shape);

export const rsvpChanges = z.object({
  plusOnes: plusOnes.optional(),
  promoteUntil: when.nullish(),
});

export const rosterAddition = z
  .object({
    userId: id.optional(),
    guestName: line('the guest’s name', { min: 1, max: 60 }).optional(),
    plusOnes: plusOnes.optional(),
  })
  .refine(({ userId, guestName }) => !userId !== !guestName, {
    path: ['guestName'],
    error: 'Choose a member, or enter a guest’s name.',
  });

const tick = z.boolean('Send true or false.').optional();

export const rosterMarks = z.object({ here: tick, paid: tick, front: tick });
