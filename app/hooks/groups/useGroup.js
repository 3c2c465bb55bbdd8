import { useApi } from '../useApi';

export const useGroup = (groupId) => useApi(`/groups/${groupId}`);

/** Where a change to a group, or to someone's place in it, can show. */
export const GROUP_VIEWS = [
  '/groups',
  '/invites',
  '/events',
  '/listings',
  '/experiences',
  '/me/groups',
  '/me/feed',
  '/me/activities',
];
