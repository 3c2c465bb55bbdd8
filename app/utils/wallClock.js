import { addMinutes, DAY, minutesBetween } from '@activity-group-events/core/time.js';
import { serverNow } from '../stores/clock';
import { dayKey } from './dates';

// Forms hold times as they read on the wall at the venue: "2027-03-10T19:00".

export const shiftWallClock = (time, minutes) => addMinutes(`${time}Z`, minutes).slice(0, 16);

export const wallClockGap = (from, to) => minutesBetween(`${from}Z`, `${to}Z`);

/** An evening so many days from today, for a new form to start with. */
export const daysAhead = (days) => shiftWallClock(`${dayKey(serverNow())}T19:00`, days * DAY);
