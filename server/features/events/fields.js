import { badInput } from '#core/refusal.js';
import { TIME_FIELDS } from './schedule.js';

/** What an organizer sets, apart from the times. */
export const PLAIN_FIELDS = [
  'title',
  'description',
  'activityType',
  'venueLabel',
  'lat',
  'lng',
  'capacity',
  'maxPlusOnes',
  'priceCents',
  'venueFeeCents',
];

export const EDITABLE_COLUMNS = [
  ...PLAIN_FIELDS,
  ...TIME_FIELDS,
  'startsAt',
  'timeZone',
  'utcOffsetMinutes',
  'endUtcOffsetMinutes',
  'dueAt',
  'handledUntil',
  'updatedAt',
];

export function checkPlainFields({ lat, lng, priceCents, venueFeeCents }) {
  if ((lat == null) !== (lng == null)) {
    throw badInput({
      [lat == null ? 'lat' : 'lng']: 'A position needs a latitude and a longitude.',
    });
  }
  if (priceCents > 0 && venueFeeCents > 0) {
    throw badInput({ venueFeeCents: 'An event has a price or a fee at the venue, not both.' });
  }
}
