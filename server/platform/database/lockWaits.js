import { isBusy } from './outage.js';

/** So many of the pool's connections may sit waiting for locks. */
const SEATS = 4;
const FIRST_PAUSE_MS = 20;
const LONGEST_PAUSE_MS = 500;

/**
 * Keeps those who wait for one lock from using up the pool. `attempt(seated)` waits its full time
 * for locks only if it has one of a few seats; without one it gives up at once. It then stands in
 * line, holding no connection, until a seat is free or `lineMs` is over. Meanwhile it tries again
 * whenever `poolHasRoom()`, since the seats may all be waiting for some other lock.
 */
export function createLockWaits({ lineMs, poolHasRoom }) {
  const line = new Set();
  let freeSeats = SEATS;

  function handOnSeat() {
    const [first] = line;
    if (!first) return freeSeats++;
    line.delete(first);
    first.seated = true;
    first.wake();
  }

  async function standInLine(attempt, busy) {
    const place = { seated: false };
    const deadline = performance.now() + lineMs;
    line.add(place);
    try {
      for (let pauseMs = FIRST_PAUSE_MS; !place.seated; pauseMs *= 2) {
        const leftMs = deadline - performance.now();
        if (leftMs <= 0) throw busy;
        const spreadMs = Math.min(pauseMs, LONGEST_PAUSE_MS) * (0.5 + Math.random());
        await pause(place, Math.min(spreadMs, leftMs));
        if (place.seated || !poolHasRoom()) continue;
        try {
          return await attempt(false);
        } catch (error) {
          if (!isBusy(error)) throw error;
        }
      }
      return await attempt(true);
    } finally {
      line.delete(place);
      if (place.seated) handOnSeat();
    }
  }

  function sitDown(attempt) {
    freeSeats--;
    return attempt(true).finally(handOnSeat);
  }

  /** For work whose first try, without a seat, failed. */
  function retry(attempt, error) {
    if (!isBusy(error)) throw error;
    return freeSeats > 0 ? sitDown(attempt) : standInLine(attempt, error);
  }

  return {
    retry,
    run: (attempt) =>
      freeSeats > 0 ? sitDown(attempt) : attempt(false).catch((error) => retry(attempt, error)),
  };
}

const pause = (place, ms) =>
  new Promise((resolve) => {
    place.wake = resolve;
    setTimeout(resolve, ms).unref();
  });
