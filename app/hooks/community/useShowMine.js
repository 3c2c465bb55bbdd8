import { useEffect, useState } from 'react';
import { useStable } from '../useStable';

/** Wraps `add`, so that `scroll` runs once what it added has arrived among the list's `items`. */
export function useShowMine(items, add, scroll) {
  const [addedId, setAddedId] = useState(null);
  const shownId = items.find(({ id }) => id === addedId)?.id;
  const show = useStable(scroll);
  useEffect(() => {
    if (shownId) show();
  }, [shownId, show]);
  return async (writing) => setAddedId((await add(writing)).id);
}
