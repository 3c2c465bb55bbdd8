import { useEffect } from 'react';

/** Has the browser ask before the page is reloaded or closed while `unsaved`. */
export function useReloadGuard(unsaved) {
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
