/**
 * Runs `task(key)` one at a time for each key. Asking while it runs makes it run once more
 * afterwards, however often it was asked, so the last run always begins after the last ask.
 * `ask(key)` settles when those runs are over. A task without keys just leaves them out.
 */
export function oneAtATime(task) {
  const runs = new Map();
  const asked = new Set();

  async function runWhileAsked(key) {
    try {
      // Asks made in the same tick share the first run.
      await Promise.resolve();
      while (asked.delete(key)) await task(key);
    } finally {
      asked.delete(key);
      runs.delete(key);
    }
  }

  return {
    ask(key) {
      asked.add(key);
      if (!runs.has(key)) runs.set(key, runWhileAsked(key));
      return runs.get(key);
    },
    isRunning: (key) => runs.has(key),
    /** Resolves once nothing runs, including what other runs have asked for. */
    async idle() {
      while (runs.size > 0) await Promise.allSettled(runs.values());
    },
  };
}
