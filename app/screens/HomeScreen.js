import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Loading } from '../components/ui';
import { useHasJoined } from '../hooks/groups/useHasJoined';

/** Passes someone who has joined a group on to Following, and everyone else to Discover. */
export function HomeScreen({ navigation }) {
  const focused = useIsFocused();
  const hasJoined = useHasJoined();

  useEffect(() => {
    if (focused && hasJoined !== undefined)
      navigation.replace('Tabs', { screen: hasJoined ? 'Following' : 'Discover' });
  }, [focused, hasJoined, navigation]);

  return <Loading />;
}
