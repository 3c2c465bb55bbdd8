import { DAY_MS, HOUR_MS, MINUTE_MS } from '@activity-group-events/core/time.js';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { dateLocale, i18n } from '../locales/i18n';

// Phones disagree about zone names, so a venue's time is worked out from its offset alone.
// Where `offset` is left out, the time is the reader's own.

const readerOffset = (time) => -new Date(time).getTimezoneOffset();

/** A date whose UTC fields read as the clock on the wall. */
const onTheWall = (time, offset) =>
  new Date(new Date(time).getTime() + (offset ?? readerOffset(time)) * MINUTE_MS);

// Making a formatter costs far more than using one, and lists format on every row.
const formatters = new Map();

export function formatDate(time, offset, options = { dateStyle: 'medium' }) {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl.DateTimeFormat(dateLocale, { ...options, timeZone: 'UTC' }));
  }
  return formatters.get(key).format(onTheWall(time, offset));
}

export const wallClock = (time, offset) => onTheWall(time, offset).toISOString().slice(0, 16);

export const dayKey = (time, offset) => wallClock(time, offset).slice(0, 10);

export const formatTime = (time, offset) => formatDate(time, offset, { timeStyle: 'short' });

const NEAR_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

export function formatDay(time, offset, now) {
  const [day, today] = [dayKey(time, offset), dayKey(now, offset)];
  const nearDay = NEAR_DAYS[(Date.parse(day) - Date.parse(today)) / DAY_MS];
  if (nearDay) return i18n.t(nearDay);
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDate(time, offset, { weekday: 'short', day: 'numeric', month: 'short', year });
}

function zoneName(timeZone, offset) {
  if (!/^(?!Etc\/).+\//.test(timeZone)) {
    return offset === 0 ? 'UTC' : `UTC${offset > 0 ? '+' : '−'}${Math.abs(offset) / 60}`;
  }
  return i18n.t('time.zone', { place: timeZone.split('/').pop().replaceAll('_', ' ') });
}

function withZone(text, { timeZone, utcOffsetMinutes }, time) {
  if (utcOffsetMinutes == null || utcOffsetMinutes === readerOffset(time)) return text;
  return `${text} (${zoneName(timeZone, utcOffsetMinutes)})`;
}

/** "Tomorrow · 19:00", at the item's venue. */
export function formatWhen(item, now, time = item.startsAt) {
  const offset = item.utcOffsetMinutes;
  return withZone(`${formatDay(time, offset, now)} · ${formatTime(time, offset)}`, item, time);
}

/** "Wed 10 Mar · 19:00" at the item's venue, for a text that may be read on another day. */
export function formatDateAndTime(item) {
  const { startsAt, utcOffsetMinutes: offset } = item;
  const day = formatDate(startsAt, offset, { weekday: 'short', day: 'numeric', month: 'short' });
  return withZone(`${day} · ${formatTime(startsAt, offset)}`, item, startsAt);
}

/** "19:00 – 20:30", with the last day where it is a later one. */
export function formatSpan(item) {
  const { startsAt, endsAt, utcOffsetMinutes: offset } = item;
  const endOffset = item.endUtcOffsetMinutes ?? offset;
  const lastDay =
    dayKey(startsAt, offset) === dayKey(endsAt, endOffset)
      ? ''
      : `${formatDate(endsAt, endOffset, { day: 'numeric', month: 'short' })}, `;
  const span = `${formatTime(startsAt, offset)} – ${lastDay}${formatTime(endsAt, endOffset)}`;
  return withZone(span, item, startsAt);
}

export function formatAgo(time, now) {
  if (now - new Date(time) < MINUTE_MS) return i18n.t('time.justNow');
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "2d 4h", "3h 20m", and in the last hour "14:59". */
export function formatCountdown(ms) {
  const left = Math.ceil(Math.max(ms, 0) / 1000) * 1000;
  const days = Math.floor(left / DAY_MS);
  const hours = Math.floor((left % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((left % HOUR_MS) / MINUTE_MS);
  if (days > 0) return i18n.t('time.daysLeft', { days, hours });
  if (hours > 0) return i18n.t('time.hoursLeft', { hours, minutes });
  return `${minutes}:${String((left % MINUTE_MS) / 1000).padStart(2, '0')}`;
}
