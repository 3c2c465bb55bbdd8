import { replaceEqualDeep } from '@tanstack/react-query';
import { getCached, patchCached, refresh } from '../../services/cache';
import { useApi } from '../useApi';
import { useFrame, useWatch } from '../useSocket';

/** Where a change to an event or its queue can show. */
export const eventViews = ({ groupId }) => [
  '/events',
  `/groups/${groupId}/events`,
  `/groups/${groupId}/dashboard`,
  '/me/organizing',
  '/me/feed',
  '/me/activities',
  '/me/payments',
];

/** What the socket keeps current. */
export const liveFields = ({
  version,
  status,
  capacity,
  rsvpCount,
  waitlistCount,
  askedCount,
  spotsLeft,
  myRsvp,
  myAnswer,
  going,
}) => ({
  version,
  status,
  capacity,
  rsvpCount,
  waitlistCount,
  askedCount,
  spotsLeft,
  myRsvp,
  myAnswer,
  going,
});

// A slow answer must not undo a frame that overtook it.
const keepNewest = (shown, arrived) =>
  replaceEqualDeep(
    shown,
    shown?.version > arrived.version ? { ...arrived, ...liveFields(shown) } : arrived,
  );

/** An event that stays current while its screen is open. `alsoRefresh` paths follow its queue. */
export function useEvent(eventId, alsoRefresh = []) {
  const path = `/events/${eventId}`;
  const query = useApi(path, { structuralSharing: keepNewest });
  useWatch(query.data ? `event:${eventId}` : null);
  useFrame('event', (frame) => {
    const shown = getCached(path);
    if (frame.id !== eventId || !shown || frame.version < shown.version) return;
    patchCached(eventId, liveFields(frame));
    // Which of the organizers' messages are meant for me follows my status.
    const isStale =
      frame.revision !== shown.revision || frame.myRsvp?.status !== shown.myRsvp?.status;
    refresh(...(isStale ? [path] : alsoRefresh));
  });
  return query;
}
