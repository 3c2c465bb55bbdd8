import { describeTime } from '#platform/timeZones.js';
import { MY_SPOT } from './events.js';
import { andClash, sentences, startOf, whenAndWhere } from './phrases.js';
import { ifCancelled, ifOver, never, unlessSpotIs } from './truths.js';

const ABOUT_MY_SERIES = { about: 'item', mail: 'own', outdated: never };

const dates = (count) => `${count} ${count === 1 ? 'date' : 'dates'}`;

function describeEntries({ going, waiting }) {
  const parts = [
    going > 0 && `going to ${dates(going)}`,
    waiting > 0 && `on the waitlist for ${dates(waiting)}`,
  ].filter(Boolean);
  return parts.length > 0 && `RSVPs were already open, so you are ${parts.join(' and ')}.`;
}

const RESULTS = {
  going: ({ spot }) => [
    'You’re in',
    sentences('You got a spot. If you can’t make it, please cancel.', andClash(spot)),
  ],
  pending_payment: ({ item, spot }) => [
    'Your turn',
    `You got a spot. Pay by ${describeTime(spot.holdExpiresAt, item.timeZone)} to keep it.`,
  ],
  waitlist: ({ facts }) => [
    'You’re on the waitlist',
    sentences(
      'There was no spot for you this time. If one opens up, it goes to the next in line.',
      facts.takesTurns && 'Whoever misses out goes ahead of those who played, regulars apart.',
    ),
  ],
  cancelled: () => [
    'No spot for you',
    'Your ask was left out, since your membership does not cover this date.',
  ],
};

export const turnKinds = {
  turn_result: {
    ...MY_SPOT,
    isAnswerable: true,
    // One edit can open a year of dates.
    allowance: { perDay: 10 },
    outdated: (s) => ifCancelled(s) || unlessSpotIs(s, s.facts.status) || ifOver(s),
    words(subjects) {
      const { item, facts } = subjects;
      const [result, meaning] = RESULTS[facts.status](subjects);
      return { title: `${result}: ${item.title}`, body: `${whenAndWhere(item)}. ${meaning}` };
    },
  },
  every_week_on: {
    ...ABOUT_MY_SERIES,
    words: ({ item, facts }) => ({
      title: `Every week: ${item.title}`,
      body: describeEntries(facts),
    }),
  },
  every_week_ended: {
    ...ABOUT_MY_SERIES,
    words: ({ item, facts }) => ({
      title: `You’re no longer in every week: ${item.title}`,
      body: facts.isFirstCome
        ? `From ${startOf(item)} its spots go to whoever comes first when RSVPs open, so answer each date that you want to play.`
        : 'Two offers running were not paid for in time. You can turn it on again from any date.',
    }),
  },
  regular_added: {
    ...ABOUT_MY_SERIES,
    replaces: ['regular_added', 'regular_removed'],
    onceADay: true,
    words: ({ item, facts }) => ({
      title: `You’re a regular: ${item.title}`,
      body: sentences(
        'Regulars go first when the spots are given out.',
        facts.everyWeek
          ? 'You are in every week, so just say “Can’t go” when you can’t.'
          : 'Every week stays off until you turn it on.',
        describeEntries(facts),
      ),
    }),
  },
  regular_removed: {
    ...ABOUT_MY_SERIES,
    replaces: ['regular_added', 'regular_removed'],
    onceADay: true,
    words: ({ item, facts }) => ({
      title: `You’re no longer a regular: ${item.title}`,
      body: sentences(
        'Any spots that you have stay yours.',
        facts.everyWeek
          ? 'You are still in every week, along with everyone else.'
          : 'Answer each date that you want to play.',
      ),
    }),
  },
};
