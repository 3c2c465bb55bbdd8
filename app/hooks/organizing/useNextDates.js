import { refreshSoon } from '../../services/refreshSoon';
import { useLiveView } from '../groups/useLiveView';
import { useApi } from '../useApi';
import { useFrame, useMissedFrames } from '../useSocket';

/** Refetches `path` when a date is posted or changed, or one of `dates` has a newer roster. */
function useFollowDates(path, dates = []) {
  useFrame('following', () => refreshSoon(path));
  useFrame('event', ({ id, version }) => {
    if (dates.some((date) => date.id === id && date.version < version)) refreshSoon(path);
  });
}

export function useDashboard(groupId) {
  const path = `/groups/${groupId}/dashboard`;
  const query = useApi(path);
  useFollowDates(path, query.data?.dates);
  useLiveView('members', groupId, [path]);
  useLiveView('reports', groupId, [path]);
  useLiveView('payments', groupId, [path]);
  useLiveView('dues', groupId, [path]);
  return query;
}

/** The dates that I organize in the coming two days. */
export function useMyNextDates() {
  const path = '/me/organizing';
  // A date comes within two days without any frame to say so.
  const dates = useApi(path, { refetchInterval: 60 * 60 * 1000 }).data?.items;
  useFollowDates(path, dates);
  useMissedFrames(() => refreshSoon(path));
  return dates ?? [];
}
