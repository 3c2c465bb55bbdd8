import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { requireSignIn, takeReturnedTap } from '../services/links';
import { dropKeptTap, useKeptTapStore } from '../stores/keptTap';

/**
 * A screen's main action, which takes a visitor through sign-in first. Unlike `requireSignIn`
 * alone, it also outlasts a browser's trip to the provider, and takes a tap made on a share link's
 * page before the app had loaded. `action` is null while it cannot be done.
 */
export function useSignedInAction(name, action) {
  const { key } = useRoute();
  const wasTappedEarly = useKeptTapStore((tap) => tap.name === name);
  const act = (input) => requireSignIn(() => action(input), { name, input });

  useEffect(() => {
    if (!action || !wasTappedEarly) return;
    dropKeptTap();
    act();
  });
  useEffect(() => {
    const tap = action && takeReturnedTap(name, key);
    if (tap) action(tap.input);
  });
  return act;
}
