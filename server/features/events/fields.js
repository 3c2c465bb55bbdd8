import { turnsFaults } from '#core/queue/admission.js';
import { badInput } from '#core/refusal.js';
import { SETTING_NAMES } from '#core/schemas/events.js';
import { TIME_FIELDS } from './schedule.js';

export const EDITABLE_COLUMNS = [
  ...SETTING_NAMES,
  ...TIME_FIELDS,
  'startsAt',
  'timeZone',
  'utcOffsetMinutes',
  'endUtcOffsetMinutes',
  'ownFields',
  'dueAt',
  'handledUntil',
  'updatedAt',
];

/** The rules that span several settings. */
export function checkSettings(event) {
  const { lat, lng, priceCents, venueFeeCents, capacity, minimum } = event;
  const faults = turnsFaults(event);
  if (Object.keys(faults).length > 0) throw badInput(faults);
  if ((lat == null) !== (lng == null)) {
    throw badInput({
      [lat == null ? 'lat' : 'lng']: 'A position needs a latitude and a longitude.',
    });
  }
  if (capacity !== null && minimum > capacity) {
    throw badInput({ minimum: `The minimum cannot be more than the ${capacity} spots.` });
  }
  if (priceCents > 0 && venueFeeCents > 0) {
    throw badInput({ venueFeeCents: 'An event has a price or a fee at the venue, not both.' });
  }
}
