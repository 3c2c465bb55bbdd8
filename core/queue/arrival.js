import { checkUnpaidHolds } from '../holds.js';
import { badInput, conflict } from '../refusal.js';
import { freeSpots, partySize, rsvpWindow } from './spots.js';

const WINDOW_REFUSALS = {
  cancelled: ['event_cancelled', 'This event has been cancelled.'],
  started: ['rsvp_closed', 'This event has already started.'],
  closed: ['rsvp_closed', 'RSVPs for this event have closed.'],
  not_open: ['rsvp_not_open', 'RSVPs for this event are not open yet.'],
};

const ARRIVALS = { going: 'joined', pending_payment: 'held', waitlist: 'queued' };

/** Throws unless RSVPs are open, or are shut only in one of the `tolerated` ways. */
export function demandOpen({ event, now }, ...tolerated) {
  const window = rsvpWindow(event, now);
  if (window !== 'open' && !tolerated.includes(window)) throw conflict(...WINDOW_REFUSALS[window]);
}

export function demandPartyAllowed({ maxPlusOnes, capacity }, plusOnes) {
  if (plusOnes > maxPlusOnes) {
    const message = maxPlusOnes
      ? `You can bring at most ${maxPlusOnes} along.`
      : 'This event does not take plus-ones.';
    throw badInput({ plusOnes: message }, 'too_many_plus_ones');
  }
  if (capacity !== null && partySize({ plusOnes }) > capacity) {
    throw conflict('party_too_large', `Your party is larger than the capacity of ${capacity}.`);
  }
}

/** Puts someone who is not on the event into it, or at the back of its queue. */
export function arrive(queue, { personId, actorId, mayWait = true, ...details }) {
  const { event, now } = queue;
  const earlier = queue.rsvps.get(personId);
  const rsvp = {
    id: earlier?.id,
    personId,
    userId: personId,
    guestName: null,
    status: 'cancelled',
    promoteUntil: null,
    holdExpiresAt: null,
    added: false,
    priceCents: 0,
    paymentId: null,
    unpaidHolds: 0,
    here: false,
    paid: false,
    createdAt: now,
    ...details,
  };
  demandPartyAllowed(event, rsvp.plusOnes);
  if (earlier && queue.mustPay(rsvp)) {
    rsvp.unpaidHolds = checkUnpaidHolds(earlier.unpaidHolds, earlier.updatedAt, now);
  }

  // Nobody waiting fits the free spots, unless selling is paused: then they are kept for them.
  const keptForOthers = event.sellingPaused && event.waitlistCount > 0;
  const fits = partySize(rsvp) <= freeSpots(event) && !keptForOthers;
  if (!fits && !mayWait) throw conflict('full', 'There are not enough spots left.');
  if (fits && event.sellingPaused && queue.mustPay(rsvp)) {
    throw conflict('selling_paused', 'This group cannot take payments at the moment.');
  }

  queue.changed.delete(earlier);
  if (fits) queue.admit(rsvp);
  else queue.set(rsvp, { status: 'waitlist', place: queue.nextPlace() });
  queue.record(ARRIVALS[rsvp.status], rsvp, { actorId });
  return rsvp;
}
