import { firstThatFit, freeSpots, partySize, rsvpWindow, takesSpots } from './spots.js';

export const HANDOVERS = ['none', 'started', 'open', 'closed', 'paused', 'passed_on', 'no_fit'];

/** The spots that would be free once this RSVP had ended. */
export const freeWithout = (event, rsvp) => freeSpots(event) + partySize(rsvp);

/**
 * What becomes of an RSVP's spots if it ends now, for a question to promise no more than that.
 * `waiting` needs the first waiters that `freeWithout` spots could admit.
 */
export function handoverOf({ event, rsvp, waiting, now }) {
  if (!takesSpots(rsvp)) return 'none';
  const window = rsvpWindow(event, now);
  if (window === 'started') return 'started';
  if (event.waitlistCount === 0) return window === 'open' ? 'open' : 'closed';
  if (event.sellingPaused) return 'paused';
  return firstThatFit(waiting, freeWithout(event, rsvp)).length > 0 ? 'passed_on' : 'no_fit';
}
