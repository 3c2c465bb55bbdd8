import { Refusal } from '../refusal.js';
import { ORGANIZER_COMMANDS } from './organizerCommands.js';
import { PLAYER_COMMANDS } from './playerCommands.js';
import { Queue } from './Queue.js';
import { freeSpots, partySize, takesSpots } from './spots.js';

const COMMANDS = { ...PLAYER_COMMANDS, ...ORGANIZER_COMMANDS };

// Never refused, and they decide who may be promoted, and why.
const GO_BEFORE_PROMOTION = ['capacity', 'remove'];

/** The people whose RSVPs a command needs. */
export const peopleOf = ({ personIds, personId, userId }) =>
  personIds ?? [personId ?? userId].filter(Boolean);

/** The most spots that others could be given, if all of these RSVPs gave theirs up. */
export const mostSpotsFreed = (event, rsvps) =>
  rsvps.filter(takesSpots).reduce((spots, rsvp) => spots + partySize(rsvp), freeSpots(event));

/**
 * The rules of an event's queue. `rsvps` must hold those of the commands' people, those that are
 * due, and of each party size the first waiters that `mostSpotsFreed` spots could admit.
 * Nothing given is changed. Each command gets a result, `{ rsvp }` or `{ refusal }`.
 */
export function runQueue({ event, rsvps, venue, now }, commands) {
  const queue = new Queue({ event, rsvps, venue, now });
  // Nobody is promoted, or told of a lapse, on the way to a cancellation.
  if (event.status !== 'cancelled') {
    queue.expire();
    if (!GO_BEFORE_PROMOTION.includes(commands[0]?.type)) queue.promote();
  }
  const results = commands.map((command) => {
    try {
      const rsvp = COMMANDS[command.type](queue, command);
      queue.promote();
      return { rsvp };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error };
      throw error;
    }
  });
  const { changed, history, notices, money } = queue;
  return { event: queue.event, changed: [...changed], results, history, notices, money };
}
