import { addMinutes, DAY } from '../time.js';

export const MAX_PLUS_ONES = 5;

/** A promotion or a drop-out is late from this many minutes before the start. */
export const LATE = DAY;

export const partySize = (rsvp) => 1 + rsvp.plusOnes;

/** Going, held, waiting or asking. */
export const isOn = (rsvp) => rsvp !== undefined && rsvp.status !== 'cancelled';

/** It came off with its date's call-off, and returns if that is put back on. */
export const isCalledOff = (rsvp) => rsvp?.endReason === 'event_cancelled';

export const takesSpots = (rsvp) => rsvp.status === 'going' || rsvp.status === 'pending_payment';

/** Negative when the capacity was lowered below those already in. */
export const freeSpots = ({ capacity, rsvpCount }) => (capacity ?? Infinity) - rsvpCount;

/** Null without a limit. A listing or a slot passes its own count of `taken` spots. */
export const spotsLeft = ({ capacity, rsvpCount }, taken = rsvpCount) =>
  capacity === null ? null : Math.max(capacity - taken, 0);

/** Who gets the free spots: the first in line that fit. A party that does not is passed over. */
export function firstThatFit(waiting, free) {
  return [...waiting]
    .sort((a, b) => a.place - b.place)
    .filter((rsvp) => {
      const fits = partySize(rsvp) <= free;
      if (fits) free -= partySize(rsvp);
      return fits;
    });
}

export const isLate = ({ startsAt }, now) => now >= addMinutes(startsAt, -LATE);

/** From the start until a day after the end, organizers decide who gets in. */
export const isAtPitch = ({ status, startsAt, endsAt }, now) =>
  status !== 'cancelled' && now >= startsAt && now < addMinutes(endsAt, DAY);

/** Whether the event takes RSVPs now: 'open', 'not_open', 'closed', 'started' or 'cancelled'. */
export function rsvpWindow(event, now) {
  if (event.status === 'cancelled') return 'cancelled';
  if (now >= event.startsAt) return 'started';
  if (now >= event.rsvpClosesAt) return 'closed';
  return event.rsvpOpensAt && now < event.rsvpOpensAt ? 'not_open' : 'open';
}
