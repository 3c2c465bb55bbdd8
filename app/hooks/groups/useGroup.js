import { api } from '../../services/api';
import { refresh, setCached } from '../../services/cache';
import { refreshSoon } from '../../services/refreshSoon';
import { useAction, useApi, usePaged } from '../useApi';
import { useFrame } from '../useSocket';
import { useLiveView } from './useLiveView';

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

export const groupPath = (groupId) => `/groups/${groupId}`;

export const useGroup = (groupId) => useApi(groupPath(groupId));

export const fetchGroup = (groupId) => api.get(groupPath(groupId));

/** The group for a screen about it, which follows others' changes. `reload` takes in its lists. */
export function useLiveGroup(groupId) {
  const path = groupPath(groupId);
  useLiveView('members', groupId, [path]);
  useLiveView('reports', groupId, [path]);
  useFrame('read', () => refreshSoon(path));
  useFrame('following', () => refreshSoon(path, `${path}/events`, `${path}/listings`));
  return { ...useGroup(groupId), reload: () => refresh(path) };
}

export const useOrganizedGroups = () => usePaged('/me/groups', { params: { role: 'organizer' } });

function showSaved(group) {
  setCached(groupPath(group.id), group);
  refresh(...GROUP_VIEWS);
  return group;
}

export const createGroup = (fields) => api.post('/groups', fields).then(showSaved);

export const saveGroup = (groupId, changes) =>
  api.patch(groupPath(groupId), changes).then(showSaved);

export const useDeleteGroup = (groupId, onSuccess) =>
  useAction(() => api.delete(groupPath(groupId)), { refreshes: GROUP_VIEWS, onSuccess });
