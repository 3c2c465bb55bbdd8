import { conflict, notFound } from '../refusal.js';
import { arrive, demandOpen } from './arrival.js';
import { refundGround } from './playerCommands.js';
import { isOn } from './spots.js';

const OWN_CHOICE = ['left', 'account_deleted'];
// Removal from the group has a notification of its own.
const TOLD_HERE = ['organizer', 'private', 'refunded'];

function findOn(queue, personId) {
  const rsvp = queue.rsvps.get(personId);
  if (!isOn(rsvp)) throw notFound('RSVP');
  return rsvp;
}

function remove(queue, { personIds, actorId, reason }) {
  for (const rsvp of personIds.map((personId) => queue.rsvps.get(personId)).filter(isOn)) {
    const refund = OWN_CHOICE.includes(reason)
      ? refundGround(queue.event, rsvp.updatedAt, queue.now)
      : 'removed';
    queue.end(rsvp, { refund });
    queue.record('removed', rsvp, { actorId, reason });
    if (TOLD_HERE.includes(reason)) queue.tell('rsvp_removed', rsvp, reason);
  }
}

/** What organizers, or changes to the group and the event, do. */
export const ORGANIZER_COMMANDS = {
  /** A member, or with `guestName` a guest. RSVPs need not be open, but the queue still counts. */
  add(queue, { personId, guestName = null, plusOnes = 0, actorId }) {
    const current = queue.rsvps.get(personId);
    if (isOn(current)) return current;
    demandOpen(queue, 'not_open', 'closed', 'started');
    const userId = guestName ? null : personId;
    const rsvp = arrive(queue, { personId, userId, guestName, plusOnes, actorId, added: true });
    if (userId !== actorId) queue.tell('rsvp_added', rsvp);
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

  /** Ticks Here or Paid, or moves someone to the front of the queue. */
  mark(queue, { personId, actorId, front, ...ticks }) {
    const rsvp = findOn(queue, personId);
    if (front) {
      if (rsvp.status !== 'waitlist') throw conflict('not_waiting', 'They are not waiting.');
      queue.set(rsvp, { place: -queue.nextPlace() });
      queue.record('fronted', rsvp, { actorId });
    }
    queue.set(rsvp, { here: ticks.here ?? rsvp.here, paid: ticks.paid ?? rsvp.paid });
    return rsvp;
  },

  /** Notes a capacity that the event already has. */
  capacity(queue, { actorId }) {
    queue.record('capacity', undefined, { actorId, amount: queue.event.capacity });
  },

  /** Needs every RSVP of the event. */
  cancelEvent(queue, { actorId }) {
    for (const rsvp of [...queue.rsvps.values()].filter(isOn)) {
      queue.end(rsvp, { refund: 'event_cancelled' });
      queue.record('event_cancelled', rsvp, { actorId });
    }
  },
};
