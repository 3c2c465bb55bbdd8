import { conflict, demandFuture } from '../refusal.js';
import { arrive, demandOpen, demandPartyAllowed } from './arrival.js';
import { freeSpots, isOn } from './spots.js';

/** Why a cancellation now is refunded at once, or nothing if it has to be asked for. */
export function refundGround({ refundUntil, movedAt }, paidAt, now) {
  if (now < refundUntil) return 'cancelled';
  if (movedAt && movedAt > paidAt) return 'event_changed';
}

function readCutOff({ venue, now }, promoteUntil, current = null) {
  if (promoteUntil === undefined) return current;
  const cutOff = promoteUntil && venue.toInstant(promoteUntil);
  if (cutOff && cutOff !== current) demandFuture('promoteUntil', cutOff, now);
  return cutOff;
}

function demandResizable(queue, rsvp, plusOnes) {
  const { event } = queue;
  const growth = plusOnes - rsvp.plusOnes;
  const going = rsvp.status === 'going';
  if (rsvp.priceCents > 0 || (going && growth > 0 && queue.mustPay(rsvp))) {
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
    demandResizable(queue, rsvp, plusOnes);
    queue.set(rsvp, { plusOnes });
    queue.record('plus_ones', rsvp, { actorId });
  }
  if (cutOff !== rsvp.promoteUntil) queue.set(rsvp, { promoteUntil: cutOff });
  return rsvp;
}

function signUp(queue, { userId, plusOnes, promoteUntil }, mayWait) {
  const current = queue.rsvps.get(userId);
  if (isOn(current)) return amend(queue, current, { plusOnes, promoteUntil });
  demandOpen(queue);
  return arrive(queue, {
    personId: userId,
    actorId: userId,
    plusOnes: plusOnes ?? 0,
    promoteUntil: readCutOff(queue, promoteUntil),
    mayWait,
  });
}

/** What people do for themselves. Each refuses before it changes anything. */
export const PLAYER_COMMANDS = {
  rsvp: (queue, command) => signUp(queue, command, true),

  /** Checkout: takes a hold or uses the one that stands, and never queues. */
  hold(queue, command) {
    const status = queue.rsvps.get(command.userId)?.status;
    if (status === 'going') throw conflict('already_going', 'You are already going.');
    if (status === 'waitlist') {
      throw conflict('full', 'You are on the waitlist. Nobody pays until a spot is offered.');
    }
    if (status !== 'pending_payment' && queue.event.priceCents === 0) {
      throw conflict('free_event', 'This event is free. RSVP to take a spot.');
    }
    return signUp(queue, command, false);
  },

  confirm(queue, { userId, paymentId }) {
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

  cancel(queue, { userId }) {
    const rsvp = queue.rsvps.get(userId);
    if (!isOn(rsvp)) return rsvp;
    if (queue.started) throw conflict('event_started', 'This event has already started.');
    queue.end(rsvp, { refund: refundGround(queue.event, rsvp.updatedAt, queue.now) });
    queue.record('cancelled', rsvp, { actorId: userId });
    return rsvp;
  },
};
