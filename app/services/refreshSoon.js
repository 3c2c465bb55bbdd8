import { queryClient } from './cache';

// A whole group gets the same frame at once, so each app waits a moment of its own choosing.
const SPREAD_MS = 750;

const waiting = new Set();

async function refreshNow(path) {
  const queries = { queryKey: [path] };
  // An answer that is on its way may be older than the change, so it does not count.
  await queryClient.refetchQueries(
    { ...queries, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  waiting.delete(path);
  await queryClient.invalidateQueries(queries);
}

/** Refetches exactly these API paths in a moment, once for any number of calls meanwhile. */
export function refreshSoon(...paths) {
  for (const path of paths.filter((one) => !waiting.has(one))) {
    waiting.add(path);
    setTimeout(() => refreshNow(path), Math.random() * SPREAD_MS);
  }
}
