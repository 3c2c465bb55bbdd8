import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A private group's item leads an outsider to the group, where they can ask to join. */
export function useMembersOnlyRedirect({ error, isFetching }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const groupId = isFocused && !isFetching && error?.code === 'members_only' && error.groupId;
  useEffect(() => {
    if (groupId) navigation.replace('Group', { groupId });
  }, [groupId, navigation]);
}
