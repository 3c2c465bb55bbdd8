import { addMinutes, DAY } from '../time.js';

/** How many more players the event needs to reach its minimum. A held spot counts, as does an ask. */
export const playersNeeded = ({ minimum, rsvpCount, askedCount = 0 }) =>
  Math.max((minimum ?? 0) - rsvpCount - askedCount, 0);

/** From when too few players are worth a word to the organizers. */
export const shortFrom = ({ startsAt }) => addMinutes(startsAt, -DAY);

export const isShort = (event, now) =>
  event.status === 'scheduled' &&
  playersNeeded(event) > 0 &&
  shortFrom(event) <= now &&
  now < event.startsAt;
