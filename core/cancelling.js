import { refundGround } from './queue/playerCommands.js';

/**
 * What cancelling does to a payment at the instant `now`:
 *
 * - `{ effect: 'release' }`: a hold, or something that cost nothing, is given up;
 * - `{ effect: 'request' }`: the organizers are asked for the money;
 * - `{ refusal }`, a code; or neither, if there is nothing left to do.
 *
 * `startsAt` is null for a membership.
 */
export function cancelling({ itemType, status, isOpen, totalCents, refundRequest, startsAt }, now) {
  const isPaid = status === 'succeeded';
  if (!(isPaid || isOpen) || refundRequest === 'open') return {};
  if (refundRequest) return { refusal: 'refund_declined' };
  const hasStarted = Boolean(startsAt) && startsAt <= now;
  if (itemType === 'event' && !(isPaid && hasStarted)) return { refusal: 'cancel_rsvp' };
  if (isPaid && totalCents > 0) return { effect: 'request' };
  return isPaid && hasStarted ? { refusal: 'started' } : { effect: 'release' };
}

/**
 * What becomes of an upcoming entry of My activities when its owner leaves its private group
 * (`reason` 'left') or deletes their account ('account_deleted'): 'kept', 'freed' with no money
 * at stake, 'refunded', 'requested' of the organizers, or 'forfeited'.
 */
export function fateOnLeaving(activity, reason, now) {
  const { itemType, status, startsAt, event, paymentStatus, totalCents, refundRequest } = activity;
  if (itemType === 'membership') return reason === 'left' ? 'kept' : 'forfeited';
  if (startsAt <= now || (reason === 'left' && status === 'confirmed')) return 'kept';
  if (paymentStatus !== 'succeeded' || totalCents === 0) return 'freed';
  if (refundRequest === 'declined') return 'forfeited';
  return event && refundGround(event, event.myRsvp.updatedAt, now) ? 'refunded' : 'requested';
}
