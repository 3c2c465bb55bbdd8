import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isOnboarded } from '../../services/links';
import { useMe } from '../useSession';

let lastAsked = null;

/** Whoever closes the questions is left alone until the app starts again. */
export const noteInterestsAsked = (userId) => void (lastAsked = userId);

/** Asks for interests and home on the screen that needs them, if there are none yet. */
export function useInterestsPrompt(isNeededHere) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const me = useMe();
  const toAsk = isNeededHere && isFocused && isOnboarded(me) && me.interests.length === 0 && me.id;

  useEffect(() => {
    if (toAsk && toAsk !== lastAsked) navigation.navigate('Interests');
  }, [toAsk, navigation]);
}
