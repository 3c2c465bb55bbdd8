import { formatMoney } from '#core/money.js';
import { nextStep } from '#core/queue/admission.js';
import { PAID_BY_CARD } from '#core/queue/playerCommands.js';
import { spotsLeft, takesSpots } from '#core/queue/spots.js';
import { describeTime } from '#platform/timeZones.js';
import { answerLabels } from '../notices/answerLinks.js';

const party = ({ plusOnes }) => (plusOnes > 0 ? `, with ${plusOnes} more` : '');

const givenOut = (event) =>
  `The spots are given out on ${describeTime(event.rsvpOpensAt, event.timeZone)}, and you will be told where you stand.`;

/** What a yes would do for someone who is not on the date, or why it would be refused. */
function prospect({ event, person, now }) {
  const { action, refusal } = nextStep(event, person, now);
  if (refusal) return { note: refusal.message, refusesYes: true };
  if (action === 'ask') return { note: `“I’m in” asks for a spot. ${givenOut(event)}` };
  if (spotsLeft(event) === 0) return { note: 'It is full, so “I’m in” puts you on the waitlist.' };
  if (event.priceCents > 0) return { note: '“I’m in” holds a spot, which you pay for in the app.' };
  return {};
}

/** By the RSVP's status: the `state`, its `tone` and a `note`. */
const STATES = {
  cancelled: (invitation) => ({
    state: invitation.spot.isDeclined ? 'You can’t go' : 'You have not answered',
    ...prospect(invitation),
  }),
  asked: ({ event }) => ({
    state: 'You have asked for a spot',
    tone: 'good',
    note: givenOut(event),
  }),
  waitlist: ({ spot }) => ({
    state: `You’re number ${spot.position} on the waitlist${party(spot)}`,
    tone: 'open',
    note: 'You will be told if a spot opens up.',
  }),
  pending_payment: ({ event, spot }) => ({
    state: `A spot is held for you${party(spot)}`,
    tone: 'open',
    note: `Pay in the app by ${describeTime(spot.holdExpiresAt, event.timeZone)} to keep it.`,
  }),
  going: ({ spot }) =>
    spot.confirmed
      ? { state: `You’re going${party(spot)}`, tone: 'good' }
      : { state: `You have a spot${party(spot)}`, tone: 'open', note: 'Are you coming?' },
};

function priceOf({ priceCents, venueFeeCents, currency }) {
  if (priceCents > 0) return formatMoney(priceCents, currency);
  return venueFeeCents > 0 && `${formatMoney(venueFeeCents, currency)} at the venue`;
}

/** The answers that would do something. The one that the mail's link was for comes first. */
function buttonsFor({ spot }, { intended, given, refusesYes }) {
  const isDeclined = spot.status === 'cancelled' && spot.isDeclined;
  const isOffered = { yes: !refusesYes, no: !isDeclined && !spot.isPaidByCard };
  return Object.entries(answerLabels(spot))
    .filter(([answer]) => isOffered[answer] && answer !== given)
    .map(([answer, label]) => ({ answer, label, isMain: !given && answer === intended }))
    .sort((a, b) => b.isMain - a.isMain);
}

/** The page's view of an invitation. `given` is the answer that has just been stored. */
export function describeInvitation(invitation, { intended, given }) {
  const { event, person, spot } = invitation;
  const facts = {
    title: event.title,
    groupName: event.groupName,
    personName: person.name,
    lines: [describeTime(event.startsAt, event.timeZone), event.venueLabel, priceOf(event)].filter(
      Boolean,
    ),
    appLink: `/event/${event.id}`,
  };
  if (event.status === 'cancelled') return { ...facts, state: 'This date has been called off' };
  const { refusesYes, note, ...state } = STATES[spot.status](invitation);
  const givesUpSpot = !given && intended === 'no' && takesSpots(spot);
  const notes = [
    (given !== 'no' || refusesYes) && note,
    givesUpSpot &&
      (spot.isPaidByCard ? PAID_BY_CARD : `“${answerLabels(spot).no}” gives up your spot.`),
  ];
  return {
    ...facts,
    ...state,
    note: notes.filter(Boolean).join(' '),
    isSaved: Boolean(given),
    mustPay: spot.status === 'pending_payment',
    buttons: buttonsFor(invitation, { intended, given, refusesYes }),
  };
}
