import { offerExpiry } from '../holds.js';
import { conflict, notFound } from '../refusal.js';
import { audienceRefusal } from './admission.js';
import { arrive, demandOpen } from './arrival.js';
import { letIn } from './letIn.js';
import { refundGround } from './playerCommands.js';
import { OWN_CHOICE } from './rsvp.js';
import { isCalledOff, isOn } from './spots.js';

// Removal from the group has a notification of its own.
const TOLD_HERE = ['organizer', 'private', 'refunded'];

/** Takes people off a date. On one that is called off, that keeps them from returning with it. */
export function remove(queue, { personIds, actorId, reason }) {
  const refundOf = ({ updatedAt }) =>
    OWN_CHOICE.includes(reason) ? refundGround(queue.event, updatedAt, queue.now) : 'removed';
  for (const rsvp of personIds.map((personId) => queue.rsvps.get(personId))) {
    if (isCalledOff(rsvp)) queue.set(rsvp, { endReason: reason });
    else if (isOn(rsvp)) queue.end(rsvp, reason, { refund: refundOf(rsvp) });
    else continue;
    queue.record('removed', rsvp, { actorId, reason });
    if (TOLD_HERE.includes(reason)) queue.tell('rsvp_removed', rsvp, reason);
  }
}

function tick(queue, rsvp, { here = rsvp.here, paid = rsvp.paid }) {
  if (here !== rsvp.here || paid !== rsvp.paid) queue.set(rsvp, { here, paid });
}

function mayReturn(queue, { userId, added }) {
  if (!userId) return true;
  const person = queue.person(userId);
  return person.mayTakePart && (added ? person.isMember : !audienceRefusal(queue.event, person));
}

function bringBack(queue, rsvp) {
  const { endedFrom, priceCents } = rsvp;
  queue.set(rsvp, { endedFrom: null, endReason: null, priceCents: 0 });
  const hadSpots = endedFrom === 'going' || endedFrom === 'pending_payment';
  if (!hadSpots || priceCents === 0) return queue.set(rsvp, { status: endedFrom });
  if (queue.event.sellingPaused) {
    return queue.set(rsvp, { status: 'waitlist', place: -queue.nextPlace() });
  }
  const { place } = rsvp;
  queue.giveSpots(rsvp, offerExpiry);
  queue.set(rsvp, { place });
  if (rsvp.status === 'pending_payment') queue.tell('offer', rsvp);
}

/** What organizers, or changes to the group and the event, do. */
export const ORGANIZER_COMMANDS = {
  /**
   * A member, or with `guestName` a guest. RSVPs need not be open, but until the start the queue
   * still counts. From then on they are a walk-up.
   */
  add(queue, { personId, guestName = null, plusOnes = 0, inPlaceOf, actorId }) {
    const current = queue.rsvpOf(personId);
    const { status } = current;
    if (isOn(current) && status !== (queue.started ? 'waitlist' : 'asked')) return current;
    demandOpen(queue, 'not_open', 'closed', 'started');
    const party = { personId, userId: guestName ? null : personId, guestName, plusOnes, actorId };
    if (queue.started) return letIn(queue, { ...party, inPlaceOf });
    const answered = status === 'asked' || personId === actorId;
    const rsvp = arrive(queue, { ...party, added: true, answered });
    if (personId !== actorId) queue.tell('rsvp_added', rsvp);
    return rsvp;
  },

  /** Several at once, so that none of them is promoted into another's spot on the way out. */
  remove,

  refunded(queue, { userId, paymentId, actorId }) {
    const rsvp = queue.rsvps.get(userId);
    if (rsvp?.paymentId !== paymentId) return rsvp;
    queue.set(rsvp, { paymentId: null });
    // After the start a refund is a kindness, and leaves the record of who came.
    if (!queue.started) remove(queue, { personIds: [userId], actorId, reason: 'refunded' });
    return rsvp;
  },

  /** Ticks Here or Paid, moves someone who waits to the front, or with `admit` lets them in. */
  mark(queue, { personId, actorId, front, admit, inPlaceOf, ...ticks }) {
    const rsvp = queue.rsvps.get(personId);
    // Ticks outlast an RSVP, so they can be put right after it.
    if (!rsvp || (!isOn(rsvp) && !rsvp.endedFrom)) throw notFound('RSVP');
    const letsIn = admit && rsvp.status !== 'going';
    if ((front || letsIn) && rsvp.status !== 'waitlist') {
      throw conflict('not_waiting', 'They are not waiting.');
    }
    if (letsIn) letIn(queue, { personId, inPlaceOf, actorId });
    else if (front) {
      queue.set(rsvp, { place: -queue.nextPlace() });
      queue.record('fronted', rsvp, { actorId });
    }
    tick(queue, rsvp, ticks);
    return rsvp;
  },

  /** Ticks those of the people who are going, or everyone who is. A card payment stays Paid. */
  markGoing(queue, { personIds = [...queue.rsvps.keys()], here, paid }) {
    const going = personIds
      .map((personId) => queue.rsvpOf(personId))
      .filter(({ status }) => status === 'going');
    for (const rsvp of going) tick(queue, rsvp, rsvp.paymentId ? { here } : { here, paid });
    return going;
  },

  /** Notes a capacity that the event already has. */
  capacity(queue, { actorId }) {
    queue.record('capacity', undefined, { actorId, amount: queue.event.capacity });
  },

  /** Those who came off with the call-off return to their old places, if they still may. */
  restoreEvent(queue, { actorId }) {
    const calledOff = [...queue.rsvps.values()].filter(isCalledOff);
    // From the back, since whoever cannot be offered a spot just now goes to the front of the line.
    for (const rsvp of calledOff.sort((a, b) => b.place - a.place)) {
      const returns = mayReturn(queue, rsvp);
      if (returns) bringBack(queue, rsvp);
      else queue.set(rsvp, { endReason: 'audience' });
      queue.record(returns ? 'restored' : 'removed', rsvp, { actorId, reason: rsvp.endReason });
    }
    // A cut-off may have passed meanwhile.
    queue.expire();
  },
};
