import { conflict, forbidden } from '../refusal.js';
import { rsvpWindow } from './spots.js';

// Who may RSVP or ask. A `person` is { isMember, isOrganizer, isPaidMember, isRegular }, which an
// event's detail has for its reader.

export const AUDIENCES = ['anyone', 'members', 'paid_members'];
export const ADMISSIONS = ['first_come', 'turns'];

const WINDOW_REFUSALS = {
  cancelled: ['event_cancelled', 'This event has been cancelled.'],
  started: ['rsvp_closed', 'This event has already started.'],
  closed: ['rsvp_closed', 'RSVPs for this event have closed.'],
  not_open: ['rsvp_not_open', 'RSVPs for this event are not open yet.'],
};

/** Why RSVPs are shut, or nothing if they are open or shut only in one of the `tolerated` ways. */
export function windowRefusal(event, now, ...tolerated) {
  const window = rsvpWindow(event, now);
  if (window !== 'open' && !tolerated.includes(window)) return conflict(...WINDOW_REFUSALS[window]);
}

/** Why the person is outside the date's audience, or nothing. */
export function audienceRefusal({ audience, groupId }, person) {
  if (person.isOrganizer) return;
  if (audience === 'paid_members' && !person.isPaidMember) {
    return forbidden('paid_members_only', 'This date is for paid members of the group.', {
      groupId,
    });
  }
  if (audience === 'members' && !person.isMember) {
    return forbidden('members_only', 'This date is for members of the group.', { groupId });
  }
}

/** Whether the date takes this member's ask until its opening. */
export const takesAsk = ({ admission, rsvpOpensAt }, { isRegular }) =>
  admission === 'turns' || Boolean(isRegular && rsvpOpensAt);

/** Why an ask cannot be made, or cannot enter the queue, or nothing. */
export function askRefusal(event, person) {
  const { groupId } = event;
  if (event.audience === 'paid_members' || person.isMember) return audienceRefusal(event, person);
  return forbidden('members_only', 'Only members of the group can ask for a spot.', { groupId });
}

/**
 * What someone who is not on the date can do now: `action` is 'rsvp' or 'ask', and `refusal`, if
 * there is one, says why it would be turned down.
 */
export function nextStep(event, person, now) {
  if (rsvpWindow(event, now) === 'not_open' && takesAsk(event, person)) {
    return { action: 'ask', refusal: askRefusal(event, person) };
  }
  const refusal =
    windowRefusal(event, now, 'not_open') ??
    audienceRefusal(event, person) ??
    windowRefusal(event, now);
  return { action: 'rsvp', refusal };
}

/** Why the person cannot be in a series every week, or nothing. `dates` are its upcoming ones. */
export function everyWeekRefusal(dates, person, now) {
  if (dates.length === 0) return conflict('series_over', 'This series has no dates left.');
  const refusals = dates.map((date) => askRefusal(date, person));
  if (refusals.every(Boolean)) return refusals[0];
  if (wouldJumpLine(dates, person, now)) {
    return conflict(
      'first_come',
      'These spots go to whoever comes first when RSVPs open, so only regulars can be in every week.',
    );
  }
}

export const wouldJumpLine = (dates, person, now) =>
  dates.some((date) => rsvpWindow(date, now) === 'not_open') &&
  !dates.some((date) => takesAsk(date, person));

/** By field: what keeps a date with these settings from taking turns. */
export function turnsFaults({ admission, capacity, rsvpOpensAt, maxPlusOnes }) {
  if (admission !== 'turns') return {};
  return {
    ...(capacity == null && { capacity: 'Taking turns needs a limit on spots.' }),
    ...(rsvpOpensAt == null && {
      rsvpOpensAt: 'Taking turns needs a time when the spots are given out.',
    }),
    ...(maxPlusOnes > 0 && { maxPlusOnes: 'A date that takes turns has no plus-ones.' }),
  };
}
