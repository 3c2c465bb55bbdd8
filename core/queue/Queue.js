import { holdExpiry, offerExpiry } from '../holds.js';
import { blankRsvp, OWN_CHOICE } from './rsvp.js';
import { firstThatFit, freeSpots, isLate, partySize, takesSpots } from './spots.js';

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

  constructor({ event, rsvps, people, venue, now }) {
    this.event = { ...event };
    this.rsvps = new Map(rsvps.map((rsvp) => [rsvp.personId, { ...rsvp }]));
    this.people = people;
    this.venue = venue;
    this.now = now;
  }

  get started() {
    return this.now >= this.event.startsAt;
  }

  /** What admission.js asks about someone, with `mayTakePart`. */
  person(userId) {
    return this.people.get(userId);
  }

  rsvpOf(personId) {
    return this.rsvps.get(personId) ?? blankRsvp(personId, this.now);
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
    if (rsvp.status === 'asked') this.event.askedCount += sign;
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

  record(action, rsvp, details) {
    const line = { action, personId: rsvp?.personId, amount: rsvp?.plusOnes, at: this.now };
    this.history.push({ ...line, ...details });
  }

  tell(kind, rsvp, reason) {
    if (rsvp.userId) this.notices.push({ kind, reason, rsvp: { ...rsvp } });
  }

  /** Gives the party its spots: held if they must be paid for, and else for good. */
  giveSpots(rsvp, expiry = holdExpiry) {
    const given = { place: this.nextPlace(), spotAt: this.now };
    if (!this.mustPay(rsvp)) return this.set(rsvp, { ...given, status: 'going', priceCents: 0 });
    const { startsAt, priceCents } = this.event;
    const holdExpiresAt = expiry(this.now, startsAt, this.venue);
    this.set(rsvp, { ...given, status: 'pending_payment', holdExpiresAt, priceCents });
  }

  /**
   * Ends an RSVP. A card payment for it is refunded on the ground `refund`, is kept if that is
   * false, and else is asked back.
   */
  end(rsvp, endReason, { refund } = {}) {
    const { userId, paymentId, status } = rsvp;
    if (status === 'pending_payment') {
      this.money.push({ type: 'void', userId });
      this.set(rsvp, { unpaidHolds: rsvp.unpaidHolds + 1 });
    }
    if (paymentId && refund !== false) {
      const type = refund ? 'refund' : 'request_refund';
      this.money.push({ type, userId, paymentId, reason: refund });
    }
    if (status === 'going' && OWN_CHOICE.includes(endReason)) {
      this.set(rsvp, rsvp.confirmed ? { droppedAt: this.now } : { passedOn: true });
    }
    this.set(rsvp, {
      status: 'cancelled',
      endedFrom: status,
      endReason,
      holdExpiresAt: null,
      paymentId: null,
      // An organizer's tick stays, since the cash does.
      paid: rsvp.paid && rsvp.priceCents === 0,
    });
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
      this.end(rsvp, held ? 'lapsed' : 'cut_off');
      if (!held) this.set(rsvp, { declinedAt: this.now });
      this.record(rsvp.endReason, rsvp);
      this.tell(held ? 'hold_lapsed' : 'waitlist_ended', rsvp);
    }
  }

  /** Those who were about to pay for an event that has become free keep their spots for nothing. */
  freeHolds() {
    if (this.event.priceCents > 0 || this.event.heldCount === 0) return;
    for (const rsvp of this.rsvps.values()) {
      if (rsvp.status !== 'pending_payment') continue;
      this.money.push({ type: 'void', userId: rsvp.userId });
      this.set(rsvp, { status: 'going', holdExpiresAt: null, priceCents: 0 });
      this.record('made_free', rsvp);
      this.tell('made_free', rsvp);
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
      this.giveSpots(rsvp, offerExpiry);
      const isOffer = rsvp.status === 'pending_payment';
      if (rsvp.userId && event.priceCents === 0 && isLate(event, this.now)) {
        this.set(rsvp, { confirmed: false });
      }
      this.record(isOffer ? 'offered' : 'promoted', rsvp, { reason });
      this.tell(isOffer ? 'offer' : 'promoted', rsvp);
    }
  }
}
