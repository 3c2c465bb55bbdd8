import { shortFrom } from '#core/queue/minimum.js';
import { askTime } from '#core/queue/prompts.js';
import { badInput } from '#core/refusal.js';
import { reminderTime } from '#core/reminders.js';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { lengthFault } from '#core/timeRules.js';
import { fromWallClock, toInstant, toWallClock, utcOffsetMinutes } from '#platform/timeZones.js';

// An event's other times are handled as distances from its start, in minutes, so that they follow
// it through edits and through the weeks of a series. A distance is read off the venue's clock,
// so "six days before" is the same hour across a clock change. A short one is elapsed time.

const SHORT_DISTANCE = 3 * HOUR;

export const DEFAULT_DISTANCES = { rsvpOpensAt: null, rsvpClosesAt: 0, refundUntil: -DAY };
export const TIME_FIELDS = ['endsAt', ...Object.keys(DEFAULT_DISTANCES)];

function distanceTo(time, { startsAt, timeZone }) {
  const elapsed = minutesBetween(startsAt, time);
  return Math.abs(elapsed) < SHORT_DISTANCE
    ? elapsed
    : minutesBetween(toWallClock(startsAt, timeZone), toWallClock(time, timeZone));
}

const timeAt = (distance, { startsAt, timeZone }) =>
  Math.abs(distance) < SHORT_DISTANCE
    ? addMinutes(startsAt, distance)
    : fromWallClock(addMinutes(toWallClock(startsAt, timeZone), distance), timeZone);

/** The instants of those times that `fields` gives. */
export function instantsIn(fields, timeZone) {
  const given = TIME_FIELDS.filter((name) => fields[name]);
  return Object.fromEntries(given.map((name) => [name, toInstant(fields[name], timeZone)]));
}

/** The distances of those times that `fields` has. A null one gets its default. */
export function distancesIn(fields, start) {
  const instants = instantsIn(fields, start.timeZone);
  const distance = (name) =>
    instants[name] ? distanceTo(instants[name], start) : DEFAULT_DISTANCES[name];
  const given = TIME_FIELDS.filter((name) => fields[name] !== undefined);
  return Object.fromEntries(given.map((name) => [name, distance(name)]));
}

function checkTimes({ startsAt, endsAt, rsvpOpensAt, rsvpClosesAt, refundUntil }) {
  const faults = {};
  const length = lengthFault(minutesBetween(startsAt, endsAt));
  if (length) faults.endsAt = length;
  if (rsvpClosesAt > startsAt) faults.rsvpClosesAt = 'RSVPs must close by the start.';
  if (refundUntil > startsAt) faults.refundUntil = 'Refunds must end by the start.';
  if (rsvpOpensAt !== null && rsvpOpensAt >= rsvpClosesAt) {
    faults.rsvpOpensAt = 'RSVPs must open before they close.';
  }
  if (Object.keys(faults).length > 0) throw badInput(faults);
}

/** When there is next something to do: a prompt, the reminder, counting players, or the end. */
export const nextMilestone = (event, after) =>
  [askTime(event), event.rsvpOpensAt, reminderTime(event), shortFrom(event)]
    .filter((time) => time > after)
    .sort()[0] ?? event.endsAt;

/** Every time column of an event that starts then. An instant in `fixed` overrules its distance. */
export function layOut({ startsAt, timeZone, distances, fixed, handledUntil }) {
  const times = { startsAt, timeZone, handledUntil };
  for (const name of TIME_FIELDS) {
    times[name] =
      fixed?.[name] ?? (distances[name] === null ? null : timeAt(distances[name], times));
  }
  checkTimes(times);
  return {
    ...times,
    utcOffsetMinutes: utcOffsetMinutes(startsAt, timeZone),
    endUtcOffsetMinutes: utcOffsetMinutes(times.endsAt, timeZone),
    dueAt: nextMilestone(times, handledUntil),
  };
}
