import { isOrganizer } from '#core/access.js';
import { describeMove } from './phrases.js';

// Parts of `outdated` rules. Each gives the reason that a notice is no longer true, or false.

/** For a notice that records something which happened, and promises nothing. */
export const never = () => false;

export const ifCancelled = ({ item }) => item.isCancelled && 'It has been cancelled.';

export const ifBackOn = ({ item }) => item.isCancelled === false && 'It is back on.';

export const ifOver = ({ item }) => item.isOver && 'It is over.';

const ifStarted = ({ item, now }) => item.startsAt <= now && 'It has started.';

export const ifNotUpcoming = (subjects) =>
  ifCancelled(subjects) || ifOver(subjects) || ifStarted(subjects);

export const ifUndone = ({ facts, item }) =>
  facts.was && !describeMove(facts.was, item) && 'The change was undone.';

export const unlessOrganizer = ({ standing }) =>
  !isOrganizer(standing) && 'You are no longer an organizer.';

const SPOT_NOW = {
  going: 'You are going.',
  pending_payment: 'A spot is held for you.',
  waitlist: 'You are on the waitlist.',
  asked: 'You have asked for a spot.',
  cancelled: 'You are no longer on it.',
};

/** Outdated unless the reader's spot has one of these statuses. */
export const unlessSpotIs = ({ spot }, ...statuses) =>
  !statuses.includes(spot.status) && SPOT_NOW[spot.status];

export const ifSpotGone = (subjects) =>
  unlessSpotIs(subjects, 'going', 'pending_payment', 'waitlist', 'asked');
