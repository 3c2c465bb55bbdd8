import { i18n } from '../../locales/i18n';
import { dayKey, formatDay, formatTime, wallClock } from '../../utils/dates';
import { headcount, shortfall } from '../events/describe';

const EVENING = '17:00';

const t = (key, values) => i18n.t(`organizing:${key}`, values);

/** A date is called off, and its roster kept. An empty single event is simply deleted. */
export const isDeletedOutright = ({ seriesId, rsvpCount, waitlistCount, askedCount = 0 }) =>
  !seriesId && rsvpCount + waitlistCount + askedCount === 0;

export function nameDay({ startsAt, utcOffsetMinutes: offset }, now) {
  const isTonight =
    dayKey(startsAt, offset) === dayKey(now, offset) &&
    wallClock(startsAt, offset).slice(11) >= EVENING;
  return isTonight ? t('tonight') : formatDay(startsAt, offset, now);
}

export const titleWithTime = ({ title, startsAt, utcOffsetMinutes }) =>
  `${formatTime(startsAt, utcOffsetMinutes)} · ${title}`;

/** "Tonight · 14/14 · 3 waiting · 7 unpaid". A line breaks only between its parts. */
export function summarize(date, now) {
  const counted = (name, count) => count > 0 && t(`summary.${name}`, { count });
  const spotsLeft = date.capacity === null ? null : date.capacity - date.rsvpCount;
  const figures =
    date.status === 'cancelled'
      ? [t('summary.calledOff')]
      : [
          headcount({ ...date, spotsLeft }, now).label,
          shortfall(date, now)?.label,
          counted('waiting', date.waitlistCount),
          counted('unconfirmed', date.unconfirmed),
          counted('unpaid', date.unpaid),
        ];
  return [nameDay(date, now), ...figures]
    .filter(Boolean)
    .map((part) => part.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
}
