import { isMember } from '#core/access.js';
import { spotsLeft } from '#core/queue/spots.js';
import { playersNeeded } from '#core/queue/minimum.js';
import { describeTime } from '#platform/timeZones.js';
import { NEWS } from './events.js';
import { sentences, whenAndWhere } from './phrases.js';
import { ifNotUpcoming, unlessSpotIs } from './truths.js';

const PROMPT = {
  ...NEWS,
  mail: 'own',
  isPrompt: true,
  isAnswerable: true,
  allowance: { perDay: 3 },
};

const isOpen = ({ item, now }) => !(item.opensAt > now);

const takesAsks = (s) => !isOpen(s) && s.item.admission === 'turns';

const ifSettled = (s) =>
  ifNotUpcoming(s) ||
  unlessSpotIs(s, 'cancelled') ||
  (s.spot.isDeclined && 'You said that you can’t go.') ||
  (!isMember(s.standing) && 'It was for the group’s members.') ||
  (s.item.closesAt <= s.now && 'RSVPs have closed.');

const OPENS_LATER = 'RSVPs open later.';

/** What a yes would get. */
function describeSpots(subjects) {
  const { item } = subjects;
  if (takesAsks(subjects)) {
    const opening = describeTime(item.opensAt, item.timeZone);
    return `The spots are given out in turns on ${opening}. Ask any time before then: asking early gains nothing.`;
  }
  const left = spotsLeft(item);
  if (left === 0) return 'It is full for now, but you can join the waitlist.';
  if (playersNeeded(item) > 0) return `It needs ${playersNeeded(item)} more to go ahead.`;
  return left !== null && `${left} ${left === 1 ? 'spot is' : 'spots are'} left.`;
}

const invitation = (subjects) =>
  sentences(`${whenAndWhere(subjects.item)}.`, describeSpots(subjects));

/** Those that ask a member for an answer. */
export const promptKinds = {
  ask_now: {
    ...PROMPT,
    outdated: (s) => ifSettled(s) || (!takesAsks(s) && 'The time to ask is over.'),
    words: (s) => ({ title: `Want a spot? ${s.item.title}`, body: invitation(s) }),
  },
  rsvp_opened: {
    ...PROMPT,
    mail: 'digest',
    outdated: (s) => ifSettled(s) || (!isOpen(s) && OPENS_LATER),
    words: (s) => ({ title: `RSVPs are open: ${s.item.title}`, body: invitation(s) }),
  },
  nudge: {
    ...PROMPT,
    outdated: (s) => ifSettled(s) || (!isOpen(s) && !takesAsks(s) && OPENS_LATER),
    words: (s) => ({
      title: `Are you in? ${s.item.title}`,
      body: `${s.actor.name} would like to know. ${invitation(s)}`,
    }),
  },
};
