import { usePaged } from '../useApi';
import { groupPath } from './useGroup';
import { useLiveView } from './useLiveView';

/** A group's members, or with `status` its requests or removed people. `q` searches names. */
export function useMembers(groupId, { status, q }) {
  const path = `${groupPath(groupId)}/members`;
  useLiveView('members', groupId, [path]);
  return usePaged(path, { params: { status, q, limit: 50 }, meta: { persist: !q } });
}
