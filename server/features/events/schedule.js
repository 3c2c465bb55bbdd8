import { badInput } from '#core/refusal.js';
import { addMinutes, DAY, minutesBetween } from '#core/time.js';
import { lengthFault } from '#core/timeRules.js';
import { toInstant, utcOffsetMinutes } from '#platform/timeZones.js';

// An event's other times are handled as distances from its start, in minutes, so that they follow
// it through edits and through the weeks of a series.

export const REMINDER_BEFORE = DAY;

export const DEFAULT_DISTANCES = { rsvpOpensAt: null, rsvpClosesAt: 0, refundUntil: -DAY };
export const TIME_FIELDS = ['endsAt', ...Object.keys(DEFAULT_DISTANCES)];

/** The distances of those times that `fields` has. A null one gets its default. */
export function distancesIn(fields, { startsAt, timeZone }) {
  const distance = (name) =>
    fields[name] === null
      ? DEFAULT_DISTANCES[name]
      : minutesBetween(startsAt, toInstant(fields[name], timeZone));
  const given = TIME_FIELDS.filter((name) => fields[name] !== undefined);
  return Object.fromEntries(given.map((name) => [name, distance(name)]));
}

function checkDistances({ endsAt, rsvpOpensAt, rsvpClosesAt, refundUntil }) {
  const faults = {};
  if (lengthFault(endsAt)) faults.endsAt = lengthFault(endsAt);
  if (rsvpClosesAt > 0) faults.rsvpClosesAt = 'RSVPs must close by the start.';
  if (refundUntil > 0) faults.refundUntil = 'Refunds must end by the start.';
  if (rsvpOpensAt !== null && rsvpOpensAt >= rsvpClosesAt) {
    faults.rsvpOpensAt = 'RSVPs must open before they close.';
  }
  if (Object.keys(faults).length > 0) throw badInput(faults);
}

export const reminderTime = ({ startsAt }) => addMinutes(startsAt, -REMINDER_BEFORE);

/** When there is next something to do: RSVPs open, the reminder goes out, or the event ends. */
export const nextMilestone = (event, after) =>
  [event.rsvpOpensAt, reminderTime(event)].filter((time) => time > after).sort()[0] ?? event.endsAt;

/** Every time column of an event that starts then. */
export function layOut({ startsAt, timeZone, distances, handledUntil }) {
  checkDistances(distances);
  const times = { startsAt, timeZone, handledUntil };
  for (const name of TIME_FIELDS) {
    times[name] = distances[name] === null ? null : addMinutes(startsAt, distances[name]);
  }
  return {
    ...times,
    utcOffsetMinutes: utcOffsetMinutes(startsAt, timeZone),
    endUtcOffsetMinutes: utcOffsetMinutes(times.endsAt, timeZone),
    dueAt: nextMilestone(times, handledUntil),
  };
}
