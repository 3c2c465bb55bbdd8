import { serverUrl } from '../../config';
import { i18n } from '../../locales/i18n';
import { formatDateAndTime } from '../../utils/dates';
import { formatDeadlineOf, fullness, withParty } from '../events/describe';

const t = (key, values) => i18n.t(`roster:${key}`, values);

const GAVE_UP = ['going', 'pending_payment', 'waitlist'];

/** A called-off date lists people as they had been. */
export const statusOf = (entry) =>
  entry.declinedAt ? 'declined' : (entry.endedFrom ?? entry.status);

/** What an organizer should know of a person at a glance. */
export function describeEntry(event, entry, now) {
  const timed = (key, time) => time && t(key, { time: formatDeadlineOf(event, time, now) });
  const { status, endedFrom, turn } = entry;
  const waits = status === 'waitlist';
  return [
    !entry.userId && t('guest'),
    turn?.regular && t('regular'),
    waits && turn?.missedOut > 0 && t('missedOut', { count: turn.missedOut }),
    timed('heldUntil', entry.holdExpiresAt),
    waits && timed('waitsUntil', entry.promoteUntil),
    timed(`declined.${GAVE_UP.includes(endedFrom) ? endedFrom : 'other'}`, entry.declinedAt),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The list as text for a chat. `going` is the query of that list, which may have more pages. */
export function listAsText(event, going) {
  const names = going.items.map(
    ({ displayName, plusOnes }, index) => `${index + 1}. ${withParty(displayName, plusOnes)}`,
  );
  const listed = going.items.reduce((spots, { plusOnes }) => spots + 1 + plusOnes, 0);
  const isOn = event.status !== 'cancelled';
  return [
    event.title,
    `${formatDateAndTime(event)} · ${event.venueLabel}`,
    ...names,
    isOn && going.hasNextPage && t('more.andMore', { count: event.rsvpCount - listed }),
    isOn ? fullness(event).label : i18n.t('organizing:summary.calledOff'),
    serverUrl(`/event/${event.id}`),
  ]
    .filter(Boolean)
    .join('\n');
}
