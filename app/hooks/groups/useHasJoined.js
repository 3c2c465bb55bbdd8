import { useSessionStore } from '../../stores/session';
import { useApi } from '../useApi';

/** Whether I am in any group, or undefined while that is being found out. */
export function useHasJoined() {
  const enabled = useSessionStore((session) => session.token !== null);
  const groups = useApi('/me/groups', { params: { limit: 1 }, enabled, retry: false });
  if (enabled && groups.data?.items.length > 0) return true;
  return groups.isFetching ? undefined : false;
}
