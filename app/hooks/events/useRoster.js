import { MAX_AT_ONCE } from '@activity-group-events/core/schemas/events.js';
import { api } from '../../services/api';
import { patchCached, refresh } from '../../services/cache';
import { exportCsv } from '../../services/exportCsv';
import { dayKey } from '../../utils/dates';
import { useAction, useApi, usePaged } from '../useApi';
import { eventViews, useEvent } from './useEvent';

const LISTS = {
  going: { list: 'going' },
  waiting: { list: 'waiting' },
  declined: { answer: 'no' },
  unanswered: { answer: 'none' },
};

const rosterPath = (eventId) => `/events/${eventId}/rsvps`;
const countsPath = (eventId) => `/events/${eventId}/rsvp-counts`;
const entryPath = (event, { personId }) => `${rosterPath(event.id)}/${personId}`;

/** The event, which keeps its roster's lists and counts current too. */
export const useRosterEvent = (eventId) =>
  useEvent(eventId, [rosterPath(eventId), countsPath(eventId)]);

/** One of the `LISTS`. All but `going` are for organizers. */
export const useRosterList = (eventId, name) =>
  usePaged(rosterPath(eventId), { params: { ...LISTS[name], limit: MAX_AT_ONCE } });

export const useRosterCounts = (eventId) => useApi(countsPath(eventId)).data;

export const refreshRoster = (event) => refresh(`/events/${event.id}`);

export const useRosterExport = (event) =>
  useAction(() =>
    exportCsv(
      `roster-${dayKey(event.startsAt, event.utcOffsetMinutes)}.csv`,
      `${rosterPath(event.id)}.csv`,
    ),
  );

/** The group's members whose name matches, to add some of them. */
export const useMembersToAdd = (event, q) =>
  usePaged(`/groups/${event.groupId}/members`, {
    params: { q, limit: 50 },
    placeholderData: (previous) => previous,
    meta: { persist: false },
  });

const thenRefresh = (event, request) => request.finally(() => void refresh(...eventViews(event)));

/** Adds `{ userIds, guestNames }`, all or none, and resolves to their entries. */
export const addSeveral = async (event, people) =>
  (await thenRefresh(event, api.post(`${rosterPath(event.id)}/several`, people))).items;

/**
 * Lets in someone who waits, `{ personId }`, or adds `{ userId | guestName, plusOnes }`. From the
 * start, a full date refuses with the code `full` until it is told `inPlaceOf` whom.
 */
export function bringIn(event, { personId, userId, guestName, plusOnes }, inPlaceOf) {
  const request = personId
    ? api.patch(entryPath(event, { personId }), { admit: true, inPlaceOf })
    : api.post(rosterPath(event.id), { userId, guestName, plusOnes, inPlaceOf });
  return thenRefresh(event, request);
}

/** Takes `{ person, inPlaceOf? }`, as for `bringIn`. */
export const useBringIn = (event, options) =>
  useAction(({ person, inPlaceOf }) => bringIn(event, person, inPlaceOf), options);

/** Here or Paid. Shows a tap at once, and keeps showing it while the roster is fetched again. */
export function useTick(event, entry, field) {
  const path = entryPath(event, entry);
  const tick = useAction((ticked) => api.patch(path, { [field]: ticked }), {
    refreshes: eventViews(event),
    scope: { id: path },
    onSuccess: (saved) => patchCached(saved.id, { [field]: saved[field] }),
  });
  return {
    value: tick.isPending ? tick.variables : entry[field],
    onChange: (ticked) => tick.mutate(ticked),
  };
}

/** Takes `{ here | paid, personIds? }`. Without the ids it ticks everyone going. */
export const useTickSeveral = (event) =>
  useAction((ticks) => api.patch(rosterPath(event.id), ticks), { refreshes: eventViews(event) });

export function useRosterEntry(event, entry) {
  const path = entryPath(event, entry);
  const refreshes = eventViews(event);
  return {
    front: useAction(() => api.patch(path, { front: true }), { refreshes }),
    remove: useAction(() => api.delete(path), { refreshes }),
  };
}
