import { useEffect } from 'react';
import { create } from 'zustand';
import { useAction } from './useApi';

const usePendingStore = create(() => 0);

/** Whether a field on screen is still waiting for its value. */
export const useFieldPending = () => usePendingStore((count) => count > 0);

/**
 * Slow work that will fill a field, such as an upload or a position fix. Forms wait for it, or they
 * would be sent without it.
 */
export function useFieldAction(work) {
  const action = useAction(work);
  useEffect(() => {
    if (!action.isPending) return undefined;
    usePendingStore.setState((count) => count + 1);
    return () => usePendingStore.setState((count) => count - 1);
  }, [action.isPending]);
  return action;
}
