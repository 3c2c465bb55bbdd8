import { useCallback, useEffect, useRef } from 'react';

/** A function that never changes, and calls the latest `handler`, so that effects need not restart. */
export function useStable(handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  return useCallback((...input) => latest.current?.(...input), []);
}
