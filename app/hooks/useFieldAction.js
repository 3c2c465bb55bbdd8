import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { create } from 'zustand';
import { useAction } from './useApi';

/** How much work is pending, by screen. */
const usePendingStore = create(() => ({}));

const useScreenKey = () => useContext(NavigationRouteContext)?.key;

const count = (screen, change) =>
  usePendingStore.setState((counts) => ({ [screen]: (counts[screen] ?? 0) + change }));

/** Whether a field on this screen is still waiting for its value. */
export function useFieldPending() {
  const screen = useScreenKey();
  return usePendingStore((counts) => counts[screen] > 0);
}

/**
 * Slow work that will fill a field, such as an upload or a position fix. The screen's form waits
 * for it, or it would be sent without.
 */
export function useFieldAction(work) {
  const screen = useScreenKey();
  const action = useAction(work);
  useEffect(() => {
    if (!action.isPending) return undefined;
    count(screen, 1);
    return () => count(screen, -1);
  }, [action.isPending, screen]);
  return action;
}
