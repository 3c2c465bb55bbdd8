import { describeTime } from '#platform/timeZones.js';
import { aboutEvent, andRefund, whenAndWhere } from '../wording.js';

const REMOVALS = {
  organizer: 'An organizer took you off the list.',
  private: 'The group is now private, so the event is for its members only.',
  refunded: 'An organizer refunded your payment, which frees your spot.',
};

const forParty = ({ plusOnes }) => (plusOnes > 0 ? `${plusOnes + 1} spots` : 'A spot');

const WORDING = {
  promoted: (event, { rsvp }) => [
    `You’re in: ${event.title}`,
    `${forParty(rsvp)} opened up, and you are now going. ${whenAndWhere(event)}. If you can’t make it, please cancel.`,
  ],
  offer: (event, { rsvp }) => [
    `Your turn: ${event.title}`,
    `${forParty(rsvp)} opened up. Pay by ${describeTime(rsvp.holdExpiresAt, event.timeZone)} to go. The event is on ${whenAndWhere(event)}.`,
  ],
  hold_lapsed: (event) => [
    `Your spot was released: ${event.title}`,
    `It was not paid for in time. You can RSVP again for ${whenAndWhere(event)}.`,
  ],
  waitlist_ended: (event) => [
    `You left the waitlist: ${event.title}`,
    `No spot opened up before the cut-off that you set. ${whenAndWhere(event)}.`,
  ],
  rsvp_added: (event, { rsvp }) => [
    `${rsvp.status === 'going' ? 'You’re in' : 'You’re on the waitlist'}: ${event.title}`,
    `An organizer added you. ${whenAndWhere(event)}.`,
  ],
  rsvp_removed: (event, { reason, rsvp }) => [
    `You’re no longer on ${event.title}`,
    `${REMOVALS[reason]} ${whenAndWhere(event)}.${andRefund(rsvp.priceCents > 0 && reason !== 'refunded')}`,
  ],
};

/** Turns a notice of the queue's rules into a notification. */
export function describeNotice(event, notice) {
  const [title, body] = WORDING[notice.kind](event, notice);
  return { ...aboutEvent(event), userId: notice.rsvp.userId, kind: notice.kind, title, body };
}
