import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSignedIn } from './useSession';

/** A private group's item leads a signed-in outsider to the group, where they can ask to join. */
export function useMembersOnlyRedirect({ error, isFetching }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSettled = useSignedIn() && isFocused && !isFetching;
  const groupId = isSettled && error?.code === 'members_only' && error.groupId;
  useEffect(() => {
    if (groupId) navigation.replace('Group', { groupId });
  }, [groupId, navigation]);
}
