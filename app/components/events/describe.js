import { playersNeeded } from '@activity-group-events/core/queue/minimum.js';
import { rsvpWindow } from '@activity-group-events/core/queue/spots.js';
import { i18n } from '../../locales/i18n';
import { dayKey, formatDay, formatTime, wallClock } from '../../utils/dates';

const t = (key, values) => i18n.t(`events:${key}`, values);
const playing = (key, values) => i18n.t(`playing:${key}`, values);

// Phones lack Intl.PluralRules, which i18next's ordinals need.
export function ordinal(position) {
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

/** Moved in late, and yet to say "I'm coming". */
export const isUnconfirmed = ({ myRsvp }) =>
  myRsvp?.status === 'going' && myRsvp.confirmed === false;

/** Where I stand, as `{ label, tone }`, or null when I have not answered. */
export function myState(event, now) {
  const { myRsvp } = event;
  if (event.status === 'cancelled') return { label: t('state.cancelled'), tone: 'danger' };
  const hasStarted = windowAt(event, now) === 'started';
  if (!myRsvp) {
    const hasDeclined = event.myAnswer === 'no' && !hasStarted;
    return hasDeclined ? { label: playing('state.declined'), tone: 'muted' } : null;
  }
  if (isUnconfirmed(event) && !hasStarted) {
    return { label: playing('state.unconfirmed'), tone: 'warning' };
  }
  if (myRsvp.status === 'going') {
    const label = t(now < Date.parse(event.endsAt) ? 'state.going' : 'state.went');
    return { label: withParty(label, myRsvp.plusOnes), tone: 'success' };
  }
  if (hasStarted) return { label: t('state.missed'), tone: 'muted' };
  if (myRsvp.status === 'asked') return { label: playing('state.asked'), tone: 'warning' };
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

/** "Under way", as `{ label, tone }`, from the start until the end. */
export const underWay = (event, now) =>
  windowAt(event, now) === 'started' && now < Date.parse(event.endsAt)
    ? { label: t('window.started'), tone: 'accent' }
    : null;

/** How full the event is, as `{ label, tone }`. */
export function fullness({ spotsLeft, rsvpCount, waitlistCount }) {
  if (spotsLeft === null) return { label: t('spots.going', { count: rsvpCount }), tone: 'accent' };
  if (spotsLeft > 0) return { label: t('spots.left', { count: spotsLeft }), tone: 'accent' };
  return {
    label: t(waitlistCount > 0 ? 'spots.fullWaiting' : 'spots.full', { count: waitlistCount }),
    tone: 'muted',
  };
}

/** "12/14", or before the spots are given out "9 asked", as `{ label, tone }`. */
export function headcount(event, now) {
  const { rsvpCount, capacity, askedCount, spotsLeft } = event;
  if (windowAt(event, now) === 'not_open' && askedCount > 0 && event.admission === 'turns') {
    return { label: playing('count.asked', { count: askedCount }), tone: 'accent' };
  }
  if (capacity === null) return fullness(event);
  const label = playing('count.of', { taken: rsvpCount, capacity });
  return { label, tone: spotsLeft > 0 ? 'accent' : 'muted' };
}

/** "2 more needed", as `{ label, tone }`. Until RSVPs open, every date would say it. */
export function shortfall(event, now) {
  const count = playersNeeded(event);
  const isShort = count > 0 && ['open', 'closed'].includes(windowAt(event, now));
  return isShort ? { label: playing('count.needed', { count }), tone: 'danger' } : null;
}

/** "Ana", "Ana and Ben", "Ana, Ben and 3 more". */
export function listNames(names, total = names.length) {
  const more = total - names.length;
  const parts = more > 0 ? [...names, t('more', { count: more })] : names;
  return parts.length > 1
    ? t('and', { first: parts.slice(0, -1).join(', '), last: parts.at(-1) })
    : parts[0];
}
