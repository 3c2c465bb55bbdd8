import { formatCountdown, formatDay, formatSpan, formatWhen, wallClock } from '../utils/dates';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

// The reader is in Berlin, in winter.
jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

const NOW = Date.parse('2027-03-10T12:00:00Z');
const at = (startsAt, timeZone, utcOffsetMinutes) => ({ startsAt, timeZone, utcOffsetMinutes });

test('a time is the venue’s, and names its zone only where the reader’s differs', () => {
  const when = (...item) => formatWhen(at(...item), NOW);
  expect(when('2027-03-10T18:00:00Z', 'Europe/Paris', 60)).toBe('Today · 19:00');
  expect(when('2027-03-11T00:30:00Z', 'America/New_York', -300)).toBe(
    'Today · 19:30 (New York time)',
  );
  expect(when('2027-03-10T18:15:00Z', 'Asia/Kathmandu', 345)).toBe(
    'Tomorrow · 00:00 (Kathmandu time)',
  );
  expect(when('2027-03-10T18:00:00Z', 'Etc/GMT+2', -120)).toBe('Today · 16:00 (UTC−2)');
});

test('a day in another year says which', () => {
  expect(formatDay('2027-12-31T22:00:00Z', 60, NOW)).toMatch(/^Fri,? 31 Dec$/);
  expect(formatDay('2027-12-31T23:00:00Z', 60, NOW)).toMatch(/^Sat,? 1 Jan 2028$/);
});

test('an event that runs through a clock change ends by the changed clock', () => {
  const night = {
    ...at('2027-03-27T21:00:00Z', 'Europe/Berlin', 60),
    endsAt: '2027-03-28T04:00:00Z',
    endUtcOffsetMinutes: 120,
  };
  expect(formatSpan(night)).toBe('22:00 – 28 Mar, 06:00');
});

test('without an offset, a time is the reader’s own', () => {
  expect(wallClock('2027-03-10T23:30:00Z')).toBe('2027-03-11T00:30');
  expect(wallClock('2027-03-10T23:30:00Z', 0)).toBe('2027-03-10T23:30');
});

test('a countdown reaches zero only when the time is up', () => {
  const shown = [-5000, 0, 1, 899_000, 3_599_500, 187_200_000].map(formatCountdown);
  expect(shown).toEqual(['0:00', '0:00', '0:01', '14:59', '1h 0m', '2d 4h']);
});
