import * as z from 'zod';
import { ACTIVITY_LABELS } from '../activityTypes.js';
import { VENUE_LINK } from '../venues.js';

export const MAX_PRICE_CENTS = 100_000_000;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

// Control characters, and the marks without width that come along with pasted text. The joiners
// that emoji and some scripts need are not among them.
const INVISIBLE = /[^\s -~\u00a0-\uffff]|[\u200b\u202a-\u202e\u2060\u2066-\u2069]/g;

/** For what is written in ASCII, such as a code: full-width letters and digits become plain ones. */
export const asPlainAscii = (value) => value.replace(INVISIBLE, '').normalize('NFKC');

const storable = (label) =>
  z
    .string(`Enter ${label}.`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved.');

const sized = (schema, label, { min = 0, max }) =>
  schema
    .trim()
    .min(min, min > 1 ? `Use at least ${min} characters.` : `Enter ${label}.`)
    .max(max, `Use at most ${max} characters.`);

/** Free text. `label` completes "Enter …", as in "a description". */
export const text = (label, size) => sized(storable(label), label, size);

/** Text on one line, without invisible marks. Line breaks and runs of spaces become one space. */
export const line = (label, size) =>
  sized(
    storable(label).overwrite((value) => value.replace(INVISIBLE, '').replace(/\s+/g, ' ')),
    label,
    size,
  );

export const wholeNumber = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const id = z.guid('This is not a valid id.').toLowerCase();

const coordinate = (name, limit) => {
  const message = `Choose a place: ${name} runs from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};
export const latitude = coordinate('latitude', 90);
export const longitude = coordinate('longitude', 180);

/** A check that an object has both of these fields, or neither. */
export const wholePosition = (lat = 'lat', lng = 'lng') =>
  z.refine((fields) => typeof fields[lat] === typeof fields[lng], {
    path: [lat],
    message: 'Give both the latitude and the longitude, or neither.',
  });

export const venueLink = line('a link', { max: 500 }).regex(
  VENUE_LINK,
  'Enter a link that starts with https://.',
);

export const priceCents = wholeNumber(0, MAX_PRICE_CENTS);

export const activityType = z
  .string('Choose an activity.')
  .trim()
  .toLowerCase()
  .refine((value) => Object.hasOwn(ACTIVITY_LABELS, value), 'Choose an activity from the list.');

export const activityTypes = (max) =>
  z
    .array(activityType, 'Choose at least one activity.')
    .overwrite((types) => [...new Set(types)])
    .min(1, 'Choose at least one activity.')
    .max(max, `Choose at most ${max} activities.`);

/** Only pictures uploaded to this server, so that no reader's device is sent to another host. */
export const uploadUrl = z
  .string('Upload a picture first.')
  .regex(/^\/uploads\/[\w-][\w.-]{0,79}$/, 'Upload a picture first.');

const WHEN_MESSAGE = 'Enter a date and time, such as 2027-03-10T19:00.';

/** An instant, or without an offset the wall-clock time at the item's venue. */
export const when = z
  .string(WHEN_MESSAGE)
  // zod wants seconds before an offset, which ISO 8601 does not.
  .overwrite((value) => value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({ local: true, offset: true, error: WHEN_MESSAGE }))
  .refine((value) => value >= '2000' && value < '2200', 'Choose a year from 2000 to 2199.');

/** One message for each field at fault, as forms show them and the API returns them. */
export function fieldMessages(issues) {
  const fields = {};
  for (const { path, message } of issues) fields[path[0] ?? 'body'] ??= message;
  return fields;
}
