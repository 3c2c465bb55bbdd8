import { useApi, usePaged } from '../useApi';

/** A group's events: `when` is 'upcoming' or 'past', and `seriesId` keeps to one series. */
export const useGroupEvents = (groupId, params) =>
  usePaged(`/groups/${groupId}/events`, { params });

/** The venues that the group has used. */
export const useVenues = (groupId) => useApi(`/groups/${groupId}/venues`).data?.items ?? [];
