import { useEffect } from 'react';
import { useStable } from './useStable';

/**
 * For a field whose typed text is not yet its value. While there is a `fault`, its form is not
 * sent, since it would save the old value. `onUnfinished` comes from `form.field`.
 */
export function useUnfinished(onUnfinished, fault) {
  const tell = useStable(onUnfinished);
  useEffect(() => {
    if (!fault) return undefined;
    tell(fault);
    return () => tell(null);
  }, [fault, tell]);
}
