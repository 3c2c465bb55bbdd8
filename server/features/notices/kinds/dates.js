import { isOrganizer } from '#core/access.js';
import { playersNeeded } from '#core/queue/minimum.js';
import { MY_SPOT, NEWS } from './events.js';
import {
  andOtherDates,
  describeMove,
  sentences,
  startOf,
  whenAndWhere,
  withNote,
} from './phrases.js';
import { ifCancelled, ifNotUpcoming, ifSpotGone, ifUndone, never } from './truths.js';

const SPOT_AGAIN = {
  going: 'You are going. If you can’t make it any more, please cancel.',
  pending_payment: 'A spot is held for you to pay for.',
  waitlist: 'You are on the waitlist.',
};

const unlessOrganizer = ({ standing }) => !isOrganizer(standing) && 'This was for its organizers.';

/** What organizers do to a date or a series, and what they are told of it. */
export const dateKinds = {
  event_message: {
    ...MY_SPOT,
    allowance: { perDay: 10 },
    outlastsItem: true,
    outdated: never,
    words: ({ item, actor, facts }) => ({
      title: `From ${actor.name}: ${item.title}`,
      body: `${facts.body}\n${startOf(item)}.`,
    }),
  },
  event_restored: {
    ...MY_SPOT,
    isAnswerable: true,
    replaces: ['event_restored'],
    outdated: (s) => ifNotUpcoming(s) || (s.spot.status === 'cancelled' && ifSpotGone(s)),
    words: ({ item, spot }) => ({
      title: `Back on: ${item.title}`,
      body: sentences(`${whenAndWhere(item)} is on after all.`, SPOT_AGAIN[spot.status]),
    }),
  },
  date_restored: {
    ...NEWS,
    outdated: ifNotUpcoming,
    words: ({ item }) => ({
      title: `Back on: ${item.title}`,
      body: `${whenAndWhere(item)} is on after all.`,
    }),
  },
  date_moved: {
    ...NEWS,
    outdated: (s) => ifNotUpcoming(s) || ifUndone(s),
    words: ({ item, facts }) => ({
      title: `Changed: ${item.title}`,
      body: withNote(
        sentences(
          !facts.was.startsAt && `${startOf(item)}.`,
          describeMove(facts.was, item),
          andOtherDates(facts),
        ),
        facts.note,
      ),
    }),
  },
  dates_added: {
    ...NEWS,
    outdated: ifNotUpcoming,
    words: ({ item, facts: { laterDates } }) => ({
      title: `${laterDates > 0 ? `${laterDates + 1} more dates` : 'One more date'}: ${item.title}`,
      body: `${laterDates > 0 ? 'Weekly from ' : ''}${whenAndWhere(item)}.`,
    }),
  },
  short_of_players: {
    about: 'item',
    mail: 'urgent',
    replaces: ['short_of_players'],
    outdated: (s) =>
      unlessOrganizer(s) ||
      ifNotUpcoming(s) ||
      (playersNeeded(s.item) === 0 && 'It has enough players.'),
    words: ({ item }) => ({
      title: `${playersNeeded(item)} more needed: ${item.title}`,
      body: `${startOf(item)} has ${item.minimum - playersNeeded(item)} of the ${item.minimum} players that it needs. You can prompt those who have not answered, or call it off.`,
    }),
  },
  series_ending: {
    about: 'item',
    mail: 'own',
    outdated: (s) =>
      unlessOrganizer(s) || ifCancelled(s) || (s.item.datesLeft > 1 && 'More dates follow it.'),
    words: ({ item }) => ({
      title: `Ending soon: ${item.title}`,
      body: `Its last date is ${startOf(item)}. Add weeks to keep it going, with its regulars.`,
    }),
  },
};
