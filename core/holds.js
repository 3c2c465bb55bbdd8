import { conflict } from './refusal.js';
import { addMinutes, DAY, earliest, HOUR, latest, minutesBetween } from './time.js';

export const HOLD_MINUTES = 15;

const MAX_UNPAID_HOLDS = 2;
export const COOL_OFF = HOUR;
const LONGEST_OFFER = 12 * HOUR;
const NIGHT = { from: '22:00', until: '08:00', answerBy: '09:00' };

/** When a spot that is held now for payment is released. No hold outlasts the start. */
export const holdExpiry = (now, startsAt) => earliest(addMinutes(now, HOLD_MINUTES), startsAt);

/** Whether leaving this hold unpaid, after so many others, starts the wait. */
export const isLastHold = (unpaidHolds) => unpaidHolds + 1 >= MAX_UNPAID_HOLDS;

/**
 * Throws while someone who let two holds on an item go unpaid has to wait, since holding again
 * and again would keep a spot from others. Returns the count to carry on with.
 */
export function checkUnpaidHolds(unpaidHolds, lastEndedAt, now) {
  if (unpaidHolds < MAX_UNPAID_HOLDS) return unpaidHolds;
  const wait = Math.ceil(COOL_OFF - minutesBetween(lastEndedAt, now));
  if (wait <= 0) return 0;
  throw conflict(
    'too_many_holds',
    `You have held this twice without paying. You can try again in ${wait} min.`,
  );
}

/** When an offer to someone waiting lapses. `venue` converts instants to and from its wall clock. */
export function offerExpiry(now, startsAt, venue) {
  const quarter = minutesBetween(now, startsAt) / 4;
  let expiry = addMinutes(now, Math.min(Math.max(quarter, HOLD_MINUTES), LONGEST_OFFER));

  const wallClock = venue.toWallClock(expiry);
  const time = wallClock.slice(11, 16);
  if (time >= NIGHT.from || time < NIGHT.until) {
    const day = (time >= NIGHT.from ? addMinutes(wallClock, DAY) : wallClock).slice(0, 10);
    const morning = venue.toInstant(`${day}T${NIGHT.answerBy}`);
    expiry = latest(expiry, earliest(morning, addMinutes(startsAt, -HOUR)));
  }
  return earliest(expiry, startsAt);
}
