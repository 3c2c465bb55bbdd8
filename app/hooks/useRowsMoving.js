import { useEffect, useState } from 'react';

// Longer than a double tap, and than it takes to notice that a row has moved.
const SETTLE_MS = 500;

function hasMoved(before, after) {
  const places = new Map(before.map((key, place) => [key, place]));
  return after.some((key, place) => places.has(key) && places.get(key) !== place);
}

/**
 * Whether a list's rows, given by their keys, have only just changed places. A tap at such a
 * moment was meant for the row that was there before, so the rows should not take it.
 */
export function useRowsMoving(keys) {
  const [shown, setShown] = useState(keys);
  const [move, setMove] = useState(null);
  if (keys.length !== shown.length || keys.some((key, place) => key !== shown[place])) {
    setShown(keys);
    if (hasMoved(shown, keys)) setMove(keys);
  }

  useEffect(() => {
    if (!move) return undefined;
    const timer = setTimeout(() => setMove(null), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [move]);
  return move !== null;
}
