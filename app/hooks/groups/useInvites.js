import { api } from '../../services/api';
import { useAction, useApi, usePaged } from '../useApi';
import { GROUP_VIEWS, groupPath } from './useGroup';
import { useLiveView } from './useLiveView';
import { requestMembership } from './useMembership';

/** A group's working links, for its organizers. */
export function useInvites(groupId) {
  const path = `${groupPath(groupId)}/invites`;
  useLiveView('invites', groupId, [path]);
  return {
    invites: usePaged(path),
    make: useAction(() => api.post(path, {}), { refreshes: [path] }),
    revoke: useAction((code) => api.delete(`${path}/${code}`), { refreshes: [path] }),
  };
}

/** The invite that someone has opened. `accept.mutate(group)` joins by it. */
export const useInvite = (code, onJoined) => ({
  query: useApi(`/invites/${encodeURIComponent(code)}`),
  accept: useAction((group) => requestMembership(group, { inviteCode: code }), {
    refreshes: GROUP_VIEWS,
    onSuccess: (_membership, group) => onJoined(group),
  }),
});
