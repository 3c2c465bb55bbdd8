import { api } from '../../services/api';
import { groupPath } from '../groups/useGroup';
import { useLiveView } from '../groups/useLiveView';
import { useAction, usePaged } from '../useApi';

export const sendReport = (report) => api.post('/reports', report);

/** A group's open reports, for its organizers. */
export function useReports(groupId) {
  const path = `${groupPath(groupId)}/reports`;
  useLiveView('reports', groupId, [path]);
  // Each report shows whether the person reported has been removed, so it follows the members too.
  useLiveView('members', groupId, [path]);
  return {
    reports: usePaged(path),
    dismiss: useAction((id) => api.delete(`/reports/${id}`), { refreshes: [groupPath(groupId)] }),
  };
}
