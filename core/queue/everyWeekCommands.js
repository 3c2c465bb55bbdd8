import { audienceRefusal, takesAsk } from './admission.js';
import { arrive, ask } from './arrival.js';
import { remove } from './organizerCommands.js';
import { isCalledOff, isOn, rsvpWindow } from './spots.js';

// The person let it go, or an organizer took them off: every week does not put them back.
const SETTLED = ['lapsed', 'organizer', 'refunded'];

const MADE = { everyWeek: true, reason: 'every_week' };

const isAsk = (rsvp) => (isCalledOff(rsvp) ? rsvp.endedFrom : rsvp.status) === 'asked';

const unanswered = (queue, personIds) =>
  personIds.filter((personId) => {
    const rsvp = queue.rsvpOf(personId);
    const isSettled = isOn(rsvp) || rsvp.declinedAt || SETTLED.includes(rsvp.endReason);
    return !isSettled && queue.person(personId).isMember;
  });

/** What being in a series every week does on one of its dates. None of these refuses. */
export const EVERY_WEEK_COMMANDS = {
  /**
   * Asks for the people, until the opening or on a date that has `justOpened`. The audience is left
   * to the opening, since someone may pay for their membership in between.
   */
  askEveryWeek(queue, { personIds, justOpened }) {
    const window = rsvpWindow(queue.event, queue.now);
    if (window !== 'not_open' && !(justOpened && window === 'open')) return;
    for (const personId of unanswered(queue, personIds)) {
      if (takesAsk(queue.event, queue.person(personId))) ask(queue, { personId, ...MADE });
    }
  },

  /** RSVPs for the people, in the order given, on a date that is open and has no card price. */
  rsvpEveryWeek(queue, { personIds }) {
    const { event, now } = queue;
    if (rsvpWindow(event, now) !== 'open' || event.priceCents > 0) return [];
    return unanswered(queue, personIds)
      .filter((personId) => !audienceRefusal(event, queue.person(personId)))
      .map((personId) => arrive(queue, { personId, ...MADE }));
  },

  /** Ends the ask that it made and, with `cancelRsvps`, any RSVP. That is no "Can't go". */
  stopEveryWeek(queue, { userId, cancelRsvps }) {
    const rsvp = queue.rsvpOf(userId);
    if (!rsvp.everyWeek || queue.started || !(isAsk(rsvp) || cancelRsvps)) return;
    remove(queue, { personIds: [userId], actorId: userId, reason: 'every_week_off' });
  },

  /** For people who may no longer ask. A spot or a place in line stays. */
  endAsks(queue, { personIds, ...cause }) {
    const asking = personIds.filter((personId) => isAsk(queue.rsvpOf(personId)));
    remove(queue, { personIds: asking, ...cause });
  },
};
