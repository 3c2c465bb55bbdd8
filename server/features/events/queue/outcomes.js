import { LATE } from '#core/queue/spots.js';
import { raw, sql } from '#platform/sql.js';

// What became of the RSVP `r` to the date `e`, which was not called off. A date that has not
// started counts as it stands. Each is true or else false or null.

const LATE_FROM = sql`e.starts_at - make_interval(mins => ${raw(String(LATE))})`;

/** Gave up a spot late, other than by passing on a late promotion. */
export const DROPPED_LATE = sql`(r.dropped_at >= ${LATE_FROM})`;

/** Held a spot at the start, or gave it up late. */
export const HAD_SPOT = sql`(${DROPPED_LATE} or r.spot_at < e.starts_at and (
  r.status in ('going', 'pending_payment') or r.ended_from = 'going' and r.updated_at >= e.starts_at))`;

/**
 * Passed on a late promotion, or was never given a spot and was still waiting when it grew late.
 * It holds whether they asked or not; those who asked have a `turn`.
 */
export const MISSED_OUT = sql`(r.status <> 'going' and ${HAD_SPOT} is not true and (r.passed_on
  or r.spot_at is null and (
    r.status = 'waitlist' or r.ended_from = 'waitlist' and r.updated_at >= ${LATE_FROM})))`;
