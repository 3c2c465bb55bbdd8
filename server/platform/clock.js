import { sql } from './sql.js';

const CHECK_EVERY_MS = 5000;
// Both clocks are read in whole milliseconds.
const ROUNDING_MS = 2;
const WORTH_A_WARNING_MS = 1000;

/**
 * The only source of the time. SQL gets it as a parameter and never calls now(). It follows the
 * database's clock, so that all processes agree whatever their machines say.
 */
export async function createClock(db, log) {
  let correctionMs = 0;

  /** The database read its clock at some moment of the call, so a slow answer corrects nothing. */
  async function check() {
    const before = Date.now();
    const { now } = await db.one(sql`select clock_timestamp() as now`);
    const least = Date.parse(now) - Date.now() - ROUNDING_MS;
    const most = Date.parse(now) - before + ROUNDING_MS;
    const corrected = Math.min(Math.max(correctionMs, least), most);
    if (Math.abs(corrected - correctionMs) > WORTH_A_WARNING_MS) {
      log.warn({ aheadMs: -corrected }, 'This machine’s clock differs from the database’s');
    }
    correctionMs = corrected;
  }

  await check();
  // An outage is logged where work fails, and the last correction holds meanwhile.
  const timer = setInterval(() => check().catch(() => {}), CHECK_EVERY_MS).unref();

  const clock = {
    /** Only the demo moves this. */
    offsetMs: 0,
    millis: () => Date.now() + correctionMs + clock.offsetMs,
    now: () => new Date(clock.millis()).toISOString(),
    stop: () => clearInterval(timer),
  };
  return clock;
}
