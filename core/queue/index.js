import { Refusal } from '../refusal.js';
import { EVERY_WEEK_COMMANDS } from './everyWeekCommands.js';
import { ORGANIZER_COMMANDS } from './organizerCommands.js';
import { PLAYER_COMMANDS } from './playerCommands.js';
import { Queue } from './Queue.js';
import { freeSpots, partySize, rsvpWindow, takesSpots } from './spots.js';
import { enterAsks } from './turns.js';

const COMMANDS = { ...PLAYER_COMMANDS, ...ORGANIZER_COMMANDS, ...EVERY_WEEK_COMMANDS };

// Never refused, and they decide who may be promoted, and why.
const GO_BEFORE_PROMOTION = ['capacity', 'remove'];

/** The people whose RSVPs a command names. The first is the one whom it is about. */
export const peopleOf = ({ personIds, personId, userId, inPlaceOf }) =>
  personIds ?? [personId ?? userId, inPlaceOf].filter(Boolean);

/** The most spots that others could be given, if all of these RSVPs gave theirs up. */
export const mostSpotsFreed = (event, rsvps) =>
  rsvps.filter(takesSpots).reduce((spots, rsvp) => spots + partySize(rsvp), freeSpots(event));

/** Whether asks are waiting on a date that has opened. */
export const asksAreDue = (event, now) =>
  event.askedCount > 0 && !['not_open', 'cancelled'].includes(rsvpWindow(event, now));

/**
 * The rules of an event's queue. Nothing given is changed. Each command gets a result: `{ refusal }`,
 * `{ rsvp }`, or `{ rsvps }` if it is for several people.
 *
 * - `rsvps`: those that the commands concern, those that are due, and of each party size the first
 *   waiters that `mostSpotsFreed` spots could admit.
 * - `people`: by user id, what admission.js asks about those who may come onto the event.
 * - `askers`: when `asksAreDue`, all of them as `orderOfTurns` takes them. They go before any command.
 */
export function runQueue({ askers = [], ...state }, commands) {
  const queue = new Queue(state);
  // Nobody is promoted, or told of a lapse, on the way to a cancellation.
  if (queue.event.status !== 'cancelled') {
    queue.freeHolds();
    queue.expire();
    if (askers.length > 0 || !GO_BEFORE_PROMOTION.includes(commands[0]?.type)) queue.promote();
    enterAsks(queue, askers);
  }
  const results = commands.map((command) => {
    try {
      const done = COMMANDS[command.type](queue, command);
      queue.promote();
      return Array.isArray(done) ? { rsvps: done } : { rsvp: done };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error };
      throw error;
    }
  });
  const { event, changed, history, notices, money } = queue;
  return { event, changed: [...changed], results, history, notices, money };
}
