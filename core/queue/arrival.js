import { checkUnpaidHolds } from '../holds.js';
import { badInput, conflict } from '../refusal.js';
import { windowRefusal } from './admission.js';
import { FRESH } from './rsvp.js';
import { freeSpots, partySize } from './spots.js';

const ARRIVALS = { going: 'joined', pending_payment: 'held', waitlist: 'queued' };

/** Throws unless RSVPs are open, or are shut only in one of the `tolerated` ways. */
export function demandOpen({ event, now }, ...tolerated) {
  const refusal = windowRefusal(event, now, ...tolerated);
  if (refusal) throw refusal;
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

function hasRoom({ event }, party) {
  // Nobody waiting fits the free spots, unless selling is paused: then they are kept for them.
  const keptForOthers = event.sellingPaused && event.waitlistCount > 0;
  return partySize(party) <= freeSpots(event) && !keptForOthers;
}

/** Gives the party its spots if they can be had now, and else the last place in line. */
export function enter(queue, rsvp, expiry) {
  const cannotPay = queue.event.sellingPaused && queue.mustPay(rsvp);
  if (hasRoom(queue, rsvp) && !cannotPay) queue.giveSpots(rsvp, expiry);
  else queue.set(rsvp, { status: 'waitlist', place: queue.nextPlace() });
}

/** Puts someone who has no spot and no place in line into the event, or at the back of its queue. */
export function arrive(queue, { personId, actorId, reason, mayWait = true, ...details }) {
  const { event, now } = queue;
  const rsvp = queue.rsvpOf(personId);
  const party = { ...FRESH, unpaidHolds: 0, createdAt: now, ...details };
  demandPartyAllowed(event, party.plusOnes);
  if (queue.mustPay(party)) {
    party.unpaidHolds = checkUnpaidHolds(rsvp.unpaidHolds, rsvp.updatedAt, now);
  }
  const fits = hasRoom(queue, party);
  if (!fits && !mayWait) throw conflict('full', 'There are not enough spots left.');
  if (fits && event.sellingPaused && queue.mustPay(party)) {
    throw conflict('selling_paused', 'This group cannot take payments at the moment.');
  }

  queue.set(rsvp, party);
  enter(queue, rsvp);
  queue.record(ARRIVALS[rsvp.status], rsvp, { actorId, reason });
  return rsvp;
}

/** Notes that someone wants a spot when the date opens. It takes none. */
export function ask(queue, { personId, actorId, reason, ...details }) {
  const rsvp = queue.rsvpOf(personId);
  const place = queue.nextPlace();
  queue.set(rsvp, { ...FRESH, ...details, status: 'asked', place, createdAt: queue.now });
  queue.record('asked', rsvp, { actorId, reason });
  return rsvp;
}
