import { create } from 'zustand';

const RETRY_MS = 3000;

/** A part of the web app's code that comes in a file of its own. `load` is `() => import(…)`. */
export function laterFile(load) {
  const useStore = create(() => ({ exported: null }));
  let arrival;

  function fetchUntilHere(resolve) {
    load().then(
      (exported) => resolve(useStore.setState({ exported })),
      () => setTimeout(fetchUntilHere, RETRY_MS, resolve),
    );
  }

  return {
    /** Resolves once the file has come, however many tries that takes. */
    fetch: () => (arrival ??= new Promise(fetchUntilHere)),
    get: () => useStore.getState().exported,
    /** What the file exports, or null until it has come. */
    useExports: () => useStore(({ exported }) => exported),
  };
}
