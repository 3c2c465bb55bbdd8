import { describeTime } from '#platform/timeZones.js';
import {
  andClash,
  andOtherDates,
  andRefund,
  describeMove,
  sentences,
  startOf,
  whenAndWhere,
  withNote,
} from './phrases.js';
import {
  ifBackOn,
  ifCancelled,
  ifNotUpcoming,
  ifOver,
  ifSpotGone,
  ifUndone,
  unlessSpotIs,
} from './truths.js';

// Listings and slots share `hold_lapsed`, `event_changed` and `reminder`.

export const MY_SPOT = { about: 'item', mail: 'urgent' };
export const NEWS = { about: 'item', mail: 'digest', toggle: 'newEvents', mutable: true };

const REMOVALS = {
  organizer: 'An organizer took you off the list.',
  private: 'The group is now private, so the event is for its members only.',
  no_show: 'You were not there, so an organizer gave your spot to someone who was.',
  refunded: 'An organizer refunded your payment, which frees your spot.',
};

const spotsOf = ({ size }) => (size > 1 ? `${size} spots` : 'A spot');

export const eventKinds = {
  promoted: {
    ...MY_SPOT,
    isAnswerable: true,
    replaces: ['rsvp_added'],
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, 'going') || ifOver(s),
    words: ({ item, spot }) => ({
      title: `You’re in: ${item.title}`,
      body: sentences(
        `${spotsOf(spot)} opened up, and you are now going. ${whenAndWhere(item)}.`,
        andClash(spot),
        spot.confirmed
          ? 'If you can’t make it, please cancel.'
          : 'Please say if you’re coming, or pass it on.',
      ),
    }),
  },
  offer: {
    ...MY_SPOT,
    isAnswerable: true,
    replaces: ['rsvp_added'],
    outdated: (s) =>
      ifCancelled(s) ||
      unlessSpotIs(s, 'pending_payment') ||
      (s.spot.holdExpiresAt <= s.now && 'The time to pay has run out.'),
    words: ({ item, spot }) => ({
      title: `Your turn: ${item.title}`,
      body: sentences(
        `${spotsOf(spot)} opened up. Pay by ${describeTime(spot.holdExpiresAt, item.timeZone)} to go. The event is on ${whenAndWhere(item)}.`,
        andClash(spot),
      ),
    }),
  },
  hold_lapsed: {
    ...MY_SPOT,
    mail: 'own',
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, 'cancelled'),
    words: ({ item }) => ({
      title: `Your spot was released: ${item.title}`,
      body: `It was not paid for in time, and you were not charged. ${whenAndWhere(item)}.`,
    }),
  },
  waitlist_ended: {
    ...MY_SPOT,
    mail: 'own',
    replaces: ['rsvp_added'],
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, 'cancelled'),
    words: ({ item }) => ({
      title: `You left the waitlist: ${item.title}`,
      body: `No spot opened up before the cut-off that you set. ${whenAndWhere(item)}.`,
    }),
  },
  rsvp_added: {
    ...MY_SPOT,
    isAnswerable: true,
    replaces: ['rsvp_added', 'rsvp_removed'],
    outdated: (s) =>
      ifCancelled(s) ||
      unlessSpotIs(s, 'going', 'waitlist') ||
      (s.item.isOver && 'An organizer added you to its list.'),
    words: ({ item, spot }) => ({
      title: `${spot.status === 'going' ? 'You’re in' : 'You’re on the waitlist'}: ${item.title}`,
      body: `An organizer added you. ${whenAndWhere(item)}.`,
    }),
  },
  rsvp_removed: {
    ...MY_SPOT,
    replaces: ['rsvp_removed'],
    outdated: (s) => unlessSpotIs(s, 'cancelled'),
    words: ({ item, facts }) => ({
      title: `You’re no longer on ${item.title}`,
      body: sentences(REMOVALS[facts.reason], `${whenAndWhere(item)}.`, andRefund(facts.hasPaid)),
    }),
  },
  event_changed: {
    ...MY_SPOT,
    isAnswerable: true,
    outdated: (s) => ifCancelled(s) || ifSpotGone(s) || ifUndone(s),
    words: ({ item, facts }) => ({
      title: `Changed: ${item.title}`,
      body: withNote(sentences(describeMove(facts.was, item), andOtherDates(facts)), facts.note),
    }),
  },
  event_cancelled: {
    ...MY_SPOT,
    outdated: ifBackOn,
    words: ({ item, facts }) => ({
      title: `Called off: ${item.title}`,
      body: withNote(
        sentences(`${whenAndWhere(item)} is off.`, andOtherDates(facts), andRefund(facts.hasPaid)),
        facts.note,
      ),
    }),
  },
  reminder: {
    about: 'item',
    mail: 'own',
    toggle: 'reminders',
    isAnswerable: true,
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, 'going') || ifNotUpcoming(s),
    words: ({ item }) => ({
      title: `Coming up: ${item.title}`,
      body: sentences(
        `${whenAndWhere(item)}.`,
        item.waitlistCount > 0 && 'Others are waiting, so cancel if you can’t come.',
      ),
    }),
  },
  new_event: {
    ...NEWS,
    outdated: ifNotUpcoming,
    words: ({ item, group }) => ({
      title: `New in ${group.name}: ${item.title}`,
      body: `${whenAndWhere(item)}${item.datesLeft > 1 ? `, and weekly for ${item.datesLeft} weeks` : ''}.`,
      link: `/event/${item.id}`,
    }),
  },
  date_skipped: {
    ...NEWS,
    outdated: ifBackOn,
    words: ({ item, facts }) => ({
      title: `${facts.laterDates > 0 ? `${facts.laterDates + 1} dates are` : 'One date is'} off: ${item.title}`,
      body: withNote(sentences(`${startOf(item)} is off.`, andOtherDates(facts)), facts.note),
    }),
  },
};
