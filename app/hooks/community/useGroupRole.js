import { isOrganizer } from '@activity-group-events/core/access.js';
import { useGroup } from '../groups/useGroup';

export function useGroupRole(groupId) {
  const { data: group } = useGroup(groupId);
  return { groupName: group?.name, organizer: isOrganizer(group?.myMembership) };
}
