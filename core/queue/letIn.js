import { conflict } from '../refusal.js';
import { demandPartyAllowed } from './arrival.js';
import { FRESH } from './rsvp.js';
import { freeSpots, isAtPitch, partySize } from './spots.js';

/** Whose spot the party takes, or nobody's if it fits the free ones. */
function findNoShow(queue, party, inPlaceOf) {
  const needed = partySize(party) - Math.max(freeSpots(queue.event), 0);
  if (needed <= 0) return;
  if (!inPlaceOf) throw conflict('full', 'The event is full. Choose whose spot they take.');
  const noShow = queue.rsvps.get(inPlaceOf);
  if (noShow?.status !== 'going') throw conflict('not_going', 'That person no longer has a spot.');
  if (noShow.here) throw conflict('ticked_here', 'That person is ticked Here.');
  if (partySize(noShow) < needed) {
    throw conflict('full', 'That would not free enough spots for the whole party.');
  }
  return noShow;
}

/** From the start on: gives a spot to someone who has turned up, whether they waited or not. */
export function letIn(queue, { personId, inPlaceOf, actorId, ...details }) {
  const { event, now } = queue;
  if (!queue.started) throw conflict('not_started', 'Until the start, the line moves by itself.');
  if (!isAtPitch(event, now)) throw conflict('event_over', 'This event is over.');
  const rsvp = queue.rsvpOf(personId);
  const waited = rsvp.status === 'waitlist';
  const party = waited ? { plusOnes: rsvp.plusOnes } : { ...FRESH, createdAt: now, ...details };
  if (!waited) demandPartyAllowed(event, party.plusOnes);
  const noShow = findNoShow(queue, party, inPlaceOf);

  if (noShow) {
    queue.end(noShow, 'no_show', { refund: false });
    queue.record('removed', noShow, { actorId, reason: 'no_show' });
    queue.tell('rsvp_removed', noShow, 'no_show');
  }
  queue.set(rsvp, { ...party, added: true, here: true, promoteUntil: null });
  queue.giveSpots(rsvp);
  queue.record(waited ? 'let_in' : 'walked_up', rsvp, { actorId });
  if (now < event.endsAt && personId !== actorId) queue.tell('rsvp_added', rsvp);
  return rsvp;
}
