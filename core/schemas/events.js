import * as z from 'zod';
import { ADMISSIONS, AUDIENCES } from '../queue/admission.js';
import { MAX_PLUS_ONES } from '../queue/spots.js';
import {
  activityType,
  id,
  latitude,
  line,
  longitude,
  priceCents,
  text,
  venueLink,
  when,
  wholeNumber,
} from './fields.js';

export const MAX_WEEKS = 52;
export const MAX_EVENT_MESSAGES = 10;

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

/**
 * What an organizer sets, apart from the times: its schema and, if it is optional, its `blank`
 * value. Storing, editing, a series, the event's detail and the form's values all follow this table.
 */
export const EVENT_SETTINGS = {
  title: { schema: line('a title', { min: 1, max: 100 }) },
  description: { schema: text('a description', { max: 2000 }), blank: '' },
  activityType: { schema: activityType },
  venueLabel: { schema: line('the venue’s name', { min: 1, max: 120 }) },
  venueLink: { schema: venueLink.nullable(), blank: null },
  lat: { schema: latitude.nullable(), blank: null },
  lng: { schema: longitude.nullable(), blank: null },
  capacity: { schema: capacity.nullable(), blank: null },
  minimum: { schema: capacity.nullable(), blank: null },
  maxPlusOnes: { schema: plusOnes, blank: 0 },
  audience: { schema: z.enum(AUDIENCES, 'Choose who this is for.'), blank: 'anyone' },
  admission: { schema: z.enum(ADMISSIONS, 'Choose who gets the spots.'), blank: 'first_come' },
  priceCents: { schema: priceCents, blank: 0 },
  venueFeeCents: { schema: priceCents.nullable(), blank: null },
};

export const SETTING_NAMES = Object.keys(EVENT_SETTINGS);

const eachSetting = (valueOf) =>
  Object.fromEntries(SETTING_NAMES.map((name) => [name, valueOf(EVENT_SETTINGS[name], name)]));

/** The settings among an event's fields, with the blank value for each that it lacks. */
export const settingsOf = (fields) => eachSetting(({ blank }, name) => fields[name] ?? blank);

const eventFields = z.object({
  ...eachSetting(({ schema, blank }) => (blank === undefined ? schema : schema.optional())),
  startsAt: when,
  endsAt: when,
  timeZone: z.string(ZONE_MESSAGE).trim().transform(knownTimeZone).optional(),
  rsvpOpensAt: when.nullish(),
  rsvpClosesAt: when.nullish(),
  refundUntil: when.nullish(),
});

export const newEvent = eventFields.extend({ repeatWeeks: wholeNumber(2, MAX_WEEKS).nullish() });

export const eventChanges = eventFields.partial().extend(cancellation.shape);

export const addedWeeks = z.object({ weeks: wholeNumber(1, MAX_WEEKS) });

export const eventMessage = z.object({
  body: text('a message', { min: 1, max: 1000 }),
  to: z.enum(['going', 'waiting', 'all'], 'Choose "going", "waiting" or "all".'),
});

export const rsvpChanges = z.object({
  plusOnes: plusOnes.optional(),
  promoteUntil: when.nullish(),
});

export const MAX_AT_ONCE = 100;

const guestName = line('the guest’s name', { min: 1, max: 60 });
const several = (item) =>
  z
    .array(item, 'Send a list.')
    .max(MAX_AT_ONCE, `Choose at most ${MAX_AT_ONCE} at once.`)
    .optional();

export const rosterAddition = z
  .object({
    userId: id.optional(),
    guestName: guestName.optional(),
    plusOnes: plusOnes.optional(),
    inPlaceOf: id.optional(),
  })
  .refine(({ userId, guestName }) => !userId !== !guestName, {
    path: ['guestName'],
    error: 'Choose a member, or enter a guest’s name.',
  });

export const rosterAdditions = z
  .object({ userIds: several(id), guestNames: several(guestName) })
  .refine(({ userIds, guestNames }) => userIds?.length > 0 || guestNames?.length > 0, {
    path: ['guestNames'],
    error: 'Choose a member, or enter a guest’s name.',
  });

const tick = z.boolean('Send true or false.').optional();

export const rosterMarks = z.object({
  here: tick,
  paid: tick,
  front: tick,
  admit: tick,
  inPlaceOf: id.optional(),
});

export const rosterTicks = z.object({ here: tick, paid: tick, personIds: several(id) });
