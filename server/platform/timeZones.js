import { TZDate, tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { format } from 'date-fns/format';
import { addMinutes, DAY } from '#core/time.js';

// A wall-clock time is written like an instant, as if the venue were in UTC, so that the
// arithmetic of core/time.js works on both.

const HAS_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

export const timeZoneAt = (lat, lng) => lookUpTimeZone(lat, lng);

export const utcOffsetMinutes = (instant, timeZone) => tzOffset(timeZone, new Date(instant));

export const toWallClock = (instant, timeZone) =>
  addMinutes(instant, utcOffsetMinutes(instant, timeZone));

/** A time that a clock change repeats is the first one; one that it skips moves forward. */
export function fromWallClock(wallClock, timeZone) {
  const [before, after] = [-DAY, DAY].map((minutes) =>
    addMinutes(wallClock, -utcOffsetMinutes(addMinutes(wallClock, minutes), timeZone)),
  );
  const isRight = (instant) => toWallClock(instant, timeZone) === wallClock;
  return !isRight(before) && isRight(after) ? after : before;
}

/** The wall-clock time meant by a time as the API takes it: with an offset, or at the venue. */
export const readWallClock = (time, timeZone) =>
  HAS_OFFSET.test(time) ? toWallClock(time, timeZone) : new Date(`${time}Z`).toISOString();

/** The instant meant by such a time. */
export const toInstant = (time, timeZone) =>
  HAS_OFFSET.test(time)
    ? new Date(time).toISOString()
    : fromWallClock(readWallClock(time), timeZone);

/** "Wed 10 Mar, 19:00 (London time)". The reader's zone is unknown here, so the venue's is named. */
export function describeTime(instant, timeZone) {
  const place = timeZone.startsWith('Etc/') ? 'local' : timeZone.split('/').at(-1);
  const time = format(new TZDate(instant, timeZone), 'EEE d MMM, HH:mm');
  return `${time} (${place.replaceAll('_', ' ')} time)`;
}
