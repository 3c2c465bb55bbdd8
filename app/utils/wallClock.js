import { addMinutes, DAY, minutesBetween } from '@activity-group-events/core/time.js';
import { pastFault } from '@activity-group-events/core/timeRules.js';
import { serverNow } from '../stores/clock';
import { dayKey, wallClock } from './dates';

// Forms hold times as they read on the wall at the venue: "2027-03-10T19:00".

export const shiftWallClock = (time, minutes) => addMinutes(`${time}Z`, minutes).slice(0, 16);

export const wallClockGap = (from, to) => minutesBetween(`${from}Z`, `${to}Z`);

/** An evening so many days from today, for a new form to start with. */
export const daysAhead = (days) => shiftWallClock(`${dayKey(serverNow())}T19:00`, days * DAY);

const WESTMOST_OFFSET = -12 * 60;

/**
 * The fault of a form's time that has passed. Only the server knows the zone of a pin that has left
 * the group's position, so then the time must have passed in every zone.
 */
export function passedFault(time, { lat, lng }, group) {
  const offset = lat === group.lat && lng === group.lng ? group.utcOffsetMinutes : undefined;
  return pastFault(time, wallClock(serverNow(), offset ?? WESTMOST_OFFSET));
}
