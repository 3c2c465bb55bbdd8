import { isOrganizer } from '@activity-group-events/core/access.js';
import { useApi } from '../useApi';

export function useGroupRole(groupId) {
  const { data: group } = useApi(`/groups/${groupId}`);
  return { groupName: group?.name, organizer: isOrganizer(group?.myMembership) };
}
