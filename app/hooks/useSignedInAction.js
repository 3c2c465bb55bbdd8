import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { requireSignIn, takeReturnedTap } from '../services/links';

/**
 * A screen's main action, which takes a visitor through sign-in first. Unlike `requireSignIn`
 * alone, it also outlasts a browser's trip to the provider. `action` is null while it cannot be done.
 */
export function useSignedInAction(name, action) {
  const { key } = useRoute();
  useEffect(() => {
    const tap = action && takeReturnedTap(name, key);
    if (tap) action(tap.input);
  });
  return (input) => requireSignIn(() => action(input), { name, input });
}
