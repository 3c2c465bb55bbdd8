import { describeTime } from '#platform/timeZones.js';

/** The fields that make a notification open an event. */
export const aboutEvent = ({ id, groupId }) => ({ link: `/event/${id}`, eventId: id, groupId });

export const startOf = ({ startsAt, timeZone }) => describeTime(startsAt, timeZone);

export const whenAndWhere = (event) => `${startOf(event)} at ${event.venueLabel}`;

export const withNote = (text, note) => (note ? `${text}\nFrom the organizer: ${note}` : text);

export const andLaterDates = (count) =>
  count > 0 ? ` The same goes for ${count} later ${count === 1 ? 'date' : 'dates'}.` : '';
