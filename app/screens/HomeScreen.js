import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Loading } from '../components/ui';
import { useApi } from '../hooks/useApi';
import { useSessionStore } from '../stores/session';

/** Passes someone who has joined a group on to Following, and everyone else to Discover. */
export function HomeScreen({ navigation }) {
  const focused = useIsFocused();
  const enabled = useSessionStore((session) => session.token !== null);
  const groups = useApi('/me/groups', { params: { limit: 1 }, enabled, retry: false });
  const hasJoined = enabled && groups.data?.items.length > 0;
  const decided = hasJoined || !groups.isFetching;

  useEffect(() => {
    if (focused && decided)
      navigation.replace('Tabs', { screen: hasJoined ? 'Following' : 'Discover' });
  }, [focused, decided, hasJoined, navigation]);

  return <Loading />;
}
