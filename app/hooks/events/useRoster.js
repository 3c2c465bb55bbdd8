import { api } from '../../services/api';
import { patchCached } from '../../services/cache';
import { saveCsv } from '../../services/saveFile';
import { dayKey } from '../../utils/dates';
import { useAction, useApi, usePaged } from '../useApi';
import { eventViews, useEvent } from './useEvent';

const BYTE_ORDER_MARK = '\uFEFF';

const rosterPath = (eventId) => `/events/${eventId}/rsvps`;
const entryPath = (event, entry) => `${rosterPath(event.id)}/${entry.personId}`;

/** An event, its roster and, for organizers, the `counts` of its lists, all kept current. */
export function useRoster(eventId) {
  const path = rosterPath(eventId);
  const countsPath = `/events/${eventId}/rsvp-counts`;
  const query = useEvent(eventId, [path, countsPath]);
  return {
    query,
    roster: usePaged(path, { params: { limit: 100 } }),
    counts: useApi(countsPath, { enabled: Boolean(query.data?.isOrganizer) }).data,
  };
}

export const useRosterExport = (event) =>
  useAction(async () => {
    // Reading the answer as text may drop the mark that Excel needs.
    const csv = (await api.get(`${rosterPath(event.id)}.csv`)).replace(BYTE_ORDER_MARK, '');
    await saveCsv(
      `roster-${dayKey(event.startsAt, event.utcOffsetMinutes)}.csv`,
      BYTE_ORDER_MARK + csv,
    );
  });

/** The group's members whose name matches, to add one of them. */
export const useMembersToAdd = (event, q) =>
  useApi(`/groups/${event.groupId}/members`, {
    params: { q, limit: 50 },
    placeholderData: (previous) => previous,
    meta: { persist: false },
  });

/** Adds `{ userId | guestName, plusOnes }`. The caller shows a refusal. */
export const useAddToRoster = (event, onSuccess) =>
  useAction((party) => api.post(rosterPath(event.id), party), {
    refreshes: eventViews(event),
    onError: null,
    onSuccess,
  });

/** Here or Paid. Shows a tap at once, and keeps showing it while the roster is fetched again. */
export function useTick(event, entry, field) {
  const path = entryPath(event, entry);
  const tick = useAction((ticked) => api.patch(path, { [field]: ticked }), {
    refreshes: eventViews(event),
    scope: { id: path },
    onSuccess: (saved) => patchCached(entry.id, { [field]: saved[field] }),
  });
  return {
    value: tick.isPending ? tick.variables : entry[field],
    onChange: (ticked) => tick.mutate(ticked),
  };
}

export function useRosterEntry(event, entry) {
  const path = entryPath(event, entry);
  const refreshes = eventViews(event);
  return {
    front: useAction(() => api.patch(path, { front: true }), { refreshes }),
    remove: useAction(() => api.delete(path), { refreshes }),
  };
}
