import { describeTime } from '#platform/timeZones.js';

/** The fields that make a notification open an event. */
export const aboutEvent = ({ id, groupId }) => ({ link: `/event/${id}`, eventId: id, groupId });

const startOf = ({ startsAt, timeZone }) => describeTime(startsAt, timeZone);

export const whenAndWhere = (event) => `${startOf(event)} at ${event.venueLabel}`;

// A refund's own receipt is never mailed, so the notice that causes it says so.
export const andRefund = (hasPaid) => (hasPaid ? ' Anything you paid is refunded in full.' : '');

export const withNote = (text, note) => (note ? `${text}\nFrom the organizer: ${note}` : text);

export const andLaterDates = (count) =>
  count > 0 ? ` The same goes for ${count} later ${count === 1 ? 'date' : 'dates'}.` : '';

/** An item's new time or venue with the old one, or nothing if neither changed. */
export function describeMove(before, after) {
  const differs = (name) => before[name] !== after[name];
  const endOf = ({ endsAt, timeZone }) => describeTime(endsAt, timeZone);
  const lines = [];
  if (differs('startsAt')) lines.push(`Now ${startOf(after)}. It was ${startOf(before)}.`);
  else if (differs('endsAt')) lines.push(`Now ends ${endOf(after)}. It was ${endOf(before)}.`);
  if (differs('venueLabel')) {
    if (after.venueLabel) lines.push(`Now at ${after.venueLabel}.`);
    if (before.venueLabel) lines.push(`It was at ${before.venueLabel}.`);
  } else if (differs('lat') || differs('lng')) {
    lines.push('The venue has a new position on the map.');
  }
  return lines.join(' ');
}
