import { holdExpiry, offerExpiry } from '../holds.js';
import { firstThatFit, freeSpots, partySize, takesSpots } from './spots.js';

function dueAt({ status, holdExpiresAt, promoteUntil }) {
  if (status === 'pending_payment') return holdExpiresAt;
  return status === 'waitlist' ? promoteUntil : null;
}

/** A working copy of an event and some of its RSVPs, which records all that is done to it. */
export class Queue {
  changed = new Set();
  history = [];
  notices = [];
  money = [];

  constructor({ event, rsvps, venue, now }) {
    this.event = { ...event };
    this.rsvps = new Map(rsvps.map((rsvp) => [rsvp.personId, { ...rsvp }]));
    this.venue = venue;
    this.now = now;
  }

  get started() {
    return this.now >= this.event.startsAt;
  }

  mustPay(rsvp) {
    return this.event.priceCents > 0 && !rsvp.added;
  }

  nextPlace() {
    return ++this.event.lastPlace;
  }

  #count(rsvp, sign) {
    if (takesSpots(rsvp)) this.event.rsvpCount += sign * partySize(rsvp);
    if (rsvp.status === 'pending_payment') this.event.heldCount += sign * partySize(rsvp);
    if (rsvp.status === 'waitlist') this.event.waitlistCount += sign;
  }

  /** The one way to change an RSVP, so that the event's counters follow. */
  set(rsvp, changes) {
    if (changes.status) rsvp.updatedAt = this.now;
    this.#count(rsvp, -1);
    Object.assign(rsvp, changes);
    this.#count(rsvp, 1);
    rsvp.dueAt = dueAt(rsvp);
    this.rsvps.set(rsvp.personId, rsvp);
    this.changed.add(rsvp);
  }

  record(action, rsvp, { actorId = null, reason = null, amount = rsvp.plusOnes } = {}) {
    this.history.push({ action, personId: rsvp?.personId, actorId, reason, amount, at: this.now });
  }

  tell(kind, rsvp, reason) {
    if (rsvp.userId) this.notices.push({ kind, reason, rsvp: { ...rsvp } });
  }

  /** Gives the party its spots: held if they must be paid for, and else for good. */
  admit(rsvp, expiry = holdExpiry) {
    const place = this.nextPlace();
    if (!this.mustPay(rsvp)) return this.set(rsvp, { status: 'going', place });
    const { startsAt, priceCents } = this.event;
    const holdExpiresAt = expiry(this.now, startsAt, this.venue);
    this.set(rsvp, { status: 'pending_payment', place, holdExpiresAt, priceCents });
  }

  /** Ends an RSVP. A payment for it is refunded for the `refund` reason, or else is asked back. */
  end(rsvp, { refund } = {}) {
    const { userId, paymentId } = rsvp;
    const wasHeld = rsvp.status === 'pending_payment';
    if (wasHeld) this.money.push({ type: 'void', userId });
    if (paymentId) {
      const type = refund ? 'refund' : 'request_refund';
      this.money.push({ type, userId, paymentId, reason: refund });
    }
    const unpaidHolds = rsvp.unpaidHolds + (wasHeld ? 1 : 0);
    this.set(rsvp, { status: 'cancelled', holdExpiresAt: null, paymentId: null, unpaidHolds });
  }

  /** Ends lapsed holds, and the waits of those whose own cut-off has passed. */
  expire() {
    for (const rsvp of this.rsvps.values()) {
      if (!rsvp.dueAt || rsvp.dueAt > this.now) continue;
      const held = rsvp.status === 'pending_payment';
      if (!held && rsvp.promoteUntil >= this.event.startsAt) {
        this.set(rsvp, { promoteUntil: null });
        continue;
      }
      this.end(rsvp);
      this.record(held ? 'lapsed' : 'cut_off', rsvp);
      this.tell(held ? 'hold_lapsed' : 'waitlist_ended', rsvp);
    }
  }

  /** Hands out free spots. The reason for the history is whatever was recorded last. */
  promote() {
    const { event } = this;
    const free = freeSpots(event);
    if (free <= 0 || event.waitlistCount === 0 || this.started || event.sellingPaused) return;
    const reason = this.history.at(-1)?.action;
    const waiting = [...this.rsvps.values()].filter(({ status }) => status === 'waitlist');
    for (const rsvp of firstThatFit(waiting, free)) {
      this.admit(rsvp, offerExpiry);
      const isOffer = rsvp.status === 'pending_payment';
      this.record(isOffer ? 'offered' : 'promoted', rsvp, { reason });
      this.tell(isOffer ? 'offer' : 'promoted', rsvp);
    }
  }
}
