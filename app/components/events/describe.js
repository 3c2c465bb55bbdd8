import { rsvpWindow } from '@activity-group-events/core/queue/spots.js';
import { i18n } from '../../locales/i18n';
import { dayKey, formatDay, formatTime, wallClock } from '../../utils/dates';
import { money } from '../../utils/money';

const t = (key, values) => i18n.t(`events:${key}`, values);

// Phones lack Intl.PluralRules, which i18next's ordinals need.
function ordinal(position) {
  const last = Math.floor(position / 10) % 10 === 1 ? 0 : position % 10;
  return t(`ordinal.${last <= 3 ? last : 0}`, { position });
}

export const windowAt = (event, now) => rsvpWindow(event, new Date(now).toISOString());

/** "Ana", or with plus-ones "Ana +2". */
export const withParty = (text, plusOnes) => (plusOnes > 0 ? `${text} +${plusOnes}` : text);

/** Tells one date of a series from the others. */
export const titleWithDay = (event, now) =>
  `${formatDay(event.startsAt, event.utcOffsetMinutes, now)} · ${event.title}`;

/** A deadline, on the reader's own clock: "18:40", or "Tomorrow, 09:00". */
export const formatDeadline = (time, now) =>
  dayKey(time) === dayKey(now)
    ? formatTime(time)
    : `${formatDay(time, undefined, now)}, ${formatTime(time)}`;

/** A time on the reader's clock, which says so where the event's clock differs. */
export function asYourTime({ startsAt, utcOffsetMinutes }, time) {
  const isAway = wallClock(startsAt) !== wallClock(startsAt, utcOffsetMinutes);
  return isAway ? t('yourTime', { time }) : time;
}

export const formatDeadlineOf = (event, deadline, now) =>
  asYourTime(event, formatDeadline(deadline, now));

/** "3 of 14 spots taken". The capacity decides between one spot and several. */
export const spotsTaken = (taken, capacity) => t('spots.taken', { taken, count: capacity });

/** Where I stand, as `{ label, tone }`, or null when I am not on the event. */
export function myState(event, now) {
  const { myRsvp } = event;
  if (event.status === 'cancelled') return { label: t('state.cancelled'), tone: 'danger' };
  if (!myRsvp) return null;
  if (myRsvp.status === 'going') {
    const label = t(now < Date.parse(event.endsAt) ? 'state.going' : 'state.went');
    return { label: withParty(label, myRsvp.plusOnes), tone: 'success' };
  }
  if (windowAt(event, now) === 'started') return { label: t('state.missed'), tone: 'muted' };
  const label =
    myRsvp.status === 'waitlist'
      ? t('state.waiting', { place: ordinal(myRsvp.position) })
      : t('state.held', { time: formatDeadlineOf(event, myRsvp.holdExpiresAt, now) });
  return { label, tone: 'warning' };
}

/** Why RSVPs are not being taken, as `{ label, tone }`, or null while they are. */
export function shutState(event, now) {
  const window = now >= Date.parse(event.endsAt) ? 'over' : windowAt(event, now);
  return window === 'open' ? null : { label: t(`window.${window}`), tone: 'muted' };
}

/** How full the event is, as `{ label, tone }`. */
export function fullness({ spotsLeft, rsvpCount, waitlistCount }) {
  if (spotsLeft === null) return { label: t('spots.going', { count: rsvpCount }), tone: 'accent' };
  if (spotsLeft > 0) return { label: t('spots.left', { count: spotsLeft }), tone: 'accent' };
  return {
    label: t(waitlistCount > 0 ? 'spots.fullWaiting' : 'spots.full', { count: waitlistCount }),
    tone: 'muted',
  };
}

export function rsvpLabel({ spotsLeft, priceCents, currency }, plusOnes = 0) {
  if (spotsLeft !== null && spotsLeft <= plusOnes) return t('action.wait');
  return priceCents > 0
    ? t('action.buy', { price: money(priceCents * (1 + plusOnes), currency) })
    : t('action.rsvp');
}

/** "Ana", "Ana and Ben", "Ana, Ben and 3 more". */
export function listNames(names, total = names.length) {
  const more = total - names.length;
  const parts = more > 0 ? [...names, t('more', { count: more })] : names;
  return parts.length > 1
    ? t('and', { first: parts.slice(0, -1).join(', '), last: parts.at(-1) })
    : parts[0];
}
