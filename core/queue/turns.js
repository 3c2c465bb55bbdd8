import { offerExpiry } from '../holds.js';
import { askRefusal } from './admission.js';
import { enter } from './arrival.js';

/** How many of a series' last dates count towards "the fewest spots". */
export const RECENT_DATES = 8;

const byClaim = (a, b) =>
  b.regular - a.regular || b.missedOut - a.missedOut || a.recentSpots - b.recentSpots;

/**
 * The order in which asks enter the queue: regulars, then most dates `missedOut` on since the last
 * spot, then the fewest `recentSpots`, then the lowest `lot`. Gives `{ personId, turn }` for each,
 * where `turn` says why they stand there.
 */
export function orderOfTurns(askers) {
  const ordered = [...askers].sort((a, b) => byClaim(a, b) || a.lot - b.lot);
  return ordered.map((asker, index) => {
    const { personId, regular, missedOut, recentSpots } = asker;
    const neighbours = [ordered[index - 1], ordered[index + 1]];
    const byLot = neighbours.some((other) => other !== undefined && byClaim(asker, other) === 0);
    const turn = { rank: index + 1, of: ordered.length, regular, missedOut, recentSpots, byLot };
    return { personId, turn };
  });
}

const RESULTS = { going: 'joined', pending_payment: 'offered', waitlist: 'queued' };

/** Enters every ask of a date that is open, and tells each person their result. */
export function enterAsks(queue, askers) {
  const allowed = [];
  for (const asker of askers) {
    const refusal = askRefusal(queue.event, queue.person(asker.personId));
    if (!refusal) {
      allowed.push(asker);
      continue;
    }
    const rsvp = queue.rsvps.get(asker.personId);
    queue.end(rsvp, 'audience');
    queue.record('removed', rsvp, { reason: 'audience' });
    queue.tell('turn_result', rsvp);
  }
  for (const { personId, turn } of orderOfTurns(allowed)) {
    const rsvp = queue.rsvps.get(personId);
    queue.set(rsvp, { turn, createdAt: queue.now });
    enter(queue, rsvp, offerExpiry);
    queue.record(RESULTS[rsvp.status], rsvp, { reason: 'turn', turn });
    queue.tell('turn_result', rsvp);
  }
}
