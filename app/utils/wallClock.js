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

/** The venue's zone is not known before its step, so this faults a time that has passed in all. */
export const passedFault = (time) => pastFault(time, wallClock(serverNow(), WESTMOST_OFFSET));
