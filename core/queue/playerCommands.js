import { membersOnly } from '../access.js';
import { badInput, conflict, demandFuture } from '../refusal.js';
import { nextStep } from './admission.js';
import { arrive, ask, demandOpen, demandPartyAllowed } from './arrival.js';
import { freeSpots, isOn } from './spots.js';

export const PAID_BY_CARD = 'You paid for this spot by card, so give it up in the app.';

/** Why a cancellation now is refunded at once, or nothing if it has to be asked for. */
export function refundGround({ refundUntil, movedAt }, paidAt, now) {
  if (now < refundUntil) return 'cancelled';
  if (movedAt && movedAt > paidAt) return 'event_changed';
}

function readCutOff({ event, venue, now }, promoteUntil, current = null) {
  if (promoteUntil === undefined) return current;
  const cutOff = promoteUntil && venue.toInstant(promoteUntil);
  if (!cutOff || cutOff === current) return cutOff;
  demandFuture('promoteUntil', cutOff, now);
  if (cutOff > event.startsAt) throw badInput({ promoteUntil: 'Choose a time before the start.' });
  return cutOff;
}

function demandAlone(plusOnes) {
  if (plusOnes > 0) {
    throw badInput({ plusOnes: 'You can ask only for yourself.' }, 'too_many_plus_ones');
  }
}

function demandResizable(queue, rsvp, plusOnes) {
  const { event } = queue;
  const growth = plusOnes - rsvp.plusOnes;
  const going = rsvp.status === 'going';
  const wouldGoUnpaid = growth > 0 && event.priceCents > 0 && (going || rsvp.added);
  if (rsvp.priceCents > 0 || wouldGoUnpaid) {
    throw conflict(
      'party_fixed',
      'On a paid event, a party cannot change once its spots are held.',
    );
  }
  if (growth < 0) return demandOpen(queue, 'not_open', 'closed');
  demandOpen(queue);
  demandPartyAllowed(event, plusOnes);
  if (going && (growth > freeSpots(event) || event.waitlistCount > 0)) {
    const cause = event.waitlistCount > 0 ? 'Others are waiting' : 'There is no room';
    throw conflict('no_room', `${cause}, so you cannot bring anyone more. Your RSVP stands.`);
  }
}

function amend(queue, rsvp, { plusOnes = rsvp.plusOnes, promoteUntil }) {
  const actorId = rsvp.userId;
  const cutOff = readCutOff(queue, promoteUntil, rsvp.promoteUntil);
  if (plusOnes !== rsvp.plusOnes) {
    if (rsvp.status === 'asked') demandAlone(plusOnes);
    demandResizable(queue, rsvp, plusOnes);
    const previousAmount = rsvp.plusOnes;
    queue.set(rsvp, { plusOnes });
    queue.record('plus_ones', rsvp, { actorId, previousAmount });
  }
  if (cutOff !== rsvp.promoteUntil) queue.set(rsvp, { promoteUntil: cutOff });
  if (!rsvp.answered) queue.set(rsvp, { answered: true });
  // Asked for by hand, it outlasts turning every week off.
  if (rsvp.status === 'asked' && rsvp.everyWeek) queue.set(rsvp, { everyWeek: false });
  return rsvp;
}

function signUp(queue, { userId, plusOnes, promoteUntil }, mayWait) {
  const current = queue.rsvps.get(userId);
  if (isOn(current)) return amend(queue, current, { plusOnes, promoteUntil });
  const { action, refusal } = nextStep(queue.event, queue.person(userId), queue.now);
  if (refusal) throw refusal;
  const own = { personId: userId, actorId: userId, promoteUntil: readCutOff(queue, promoteUntil) };
  if (action === 'rsvp') return arrive(queue, { ...own, plusOnes: plusOnes ?? 0, mayWait });
  demandAlone(plusOnes);
  return ask(queue, own);
}

function demandNotStarted(queue) {
  if (queue.started) throw conflict('event_started', 'This event has already started.');
}

function cancel(queue, { userId }) {
  const rsvp = queue.rsvps.get(userId);
  if (!isOn(rsvp)) return rsvp;
  demandNotStarted(queue);
  queue.end(rsvp, 'cancelled', { refund: refundGround(queue.event, rsvp.updatedAt, queue.now) });
  queue.set(rsvp, { declinedAt: queue.now });
  queue.record('cancelled', rsvp, { actorId: userId });
  return rsvp;
}

/** What people do for themselves. Each refuses before it changes anything. */
export const PLAYER_COMMANDS = {
  rsvp: (queue, command) => signUp(queue, command, true),

  /** Takes a hold or uses the one that stands, and never queues or asks. */
  checkOut(queue, command) {
    const { status } = queue.rsvpOf(command.userId);
    if (status === 'asked' || status === 'cancelled') demandOpen(queue);
    if (status === 'going') throw conflict('already_going', 'You are already going.');
    if (status === 'waitlist') {
      throw conflict('full', 'You are on the waitlist. Nobody pays until a spot is offered.');
    }
    if (status !== 'pending_payment' && queue.event.priceCents === 0) {
      throw conflict('free_event', 'This event is free. RSVP to take a spot.');
    }
    return signUp(queue, command, false);
  },

  pay(queue, { userId, paymentId }) {
    const rsvp = queue.rsvps.get(userId);
    if (rsvp?.status !== 'pending_payment') {
      throw conflict('hold_lapsed', 'Your spot is no longer held.');
    }
    queue.set(rsvp, {
      status: 'going',
      holdExpiresAt: null,
      paymentId,
      paid: true,
      unpaidHolds: 0,
    });
    queue.record('paid', rsvp, { actorId: userId });
    queue.money.push({ type: 'purchased', userId, paymentId });
    return rsvp;
  },

  cancel,

  /** "Can't go", which also cancels. Someone who is no member needs to have been on the date. */
  decline(queue, { userId, byLink }) {
    const rsvp = queue.rsvpOf(userId);
    // Whoever holds a mail's link moves no money.
    if (byLink && rsvp.paymentId) throw conflict('paid_by_card', PAID_BY_CARD);
    if (isOn(rsvp)) return cancel(queue, { userId });
    if (!queue.rsvps.has(userId) && !queue.person(userId).isMember) {
      throw membersOnly(queue.event);
    }
    if (rsvp.declinedAt) return rsvp;
    demandNotStarted(queue);
    demandOpen(queue, 'not_open', 'closed');
    queue.set(rsvp, { declinedAt: queue.now, place: queue.nextPlace() });
    queue.record('declined', rsvp, { actorId: userId });
    return rsvp;
  },

  /** "I'm coming", after a late promotion or being added. */
  confirm(queue, { userId }) {
    const rsvp = queue.rsvps.get(userId);
    if (rsvp?.status !== 'going') throw conflict('not_going', 'You have no spot on this date.');
    if (rsvp.confirmed && rsvp.answered) return rsvp;
    queue.set(rsvp, { confirmed: true, answered: true });
    queue.record('confirmed', rsvp, { actorId: userId });
    return rsvp;
  },
};
