/** The only source of the time. SQL gets it as a parameter and never calls now(). */
export function createClock() {
  const clock = {
    /** Only the demo moves this. */
    offsetMs: 0,
    millis: () => Date.now() + clock.offsetMs,
    now: () => new Date(clock.millis()).toISOString(),
  };
  return clock;
}
