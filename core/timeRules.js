import { DAY } from './time.js';

// Each gives the fault in words, or undefined. The server refuses with it, and a form says it first.

export const LONGEST_EVENT = 31 * DAY;

export const pastFault = (time, now) =>
  time <= now ? 'Choose a time that is still to come.' : undefined;

export function lengthFault(minutes) {
  if (minutes <= 0) return 'The end must be after the start.';
  if (minutes > LONGEST_EVENT) return `An event lasts at most ${LONGEST_EVENT / DAY} days.`;
}

export const deadlineFault = (deadline, startsAt) =>
  deadline > startsAt ? 'Registration must close by the start.' : undefined;
