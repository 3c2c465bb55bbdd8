import { create } from 'zustand';

const RETRY_MS = 3000;

/**
 * A part of the web app's code that is fetched when first wanted, again and again until it comes.
 * `load` is `() => import(…)`.
 */
export function laterFile(load) {
  const useStore = create(() => ({ exported: null }));
  let isWanted = false;

  const tryToFetch = () =>
    load().then(
      (exported) => useStore.setState({ exported }),
      () => setTimeout(tryToFetch, RETRY_MS),
    );

  function want() {
    if (!isWanted) tryToFetch();
    isWanted = true;
  }

  return {
    want,
    get: () => useStore.getState().exported,
    /** What the file exports, or null until it has come. */
    useExports: () => useStore(({ exported }) => exported),
  };
}
