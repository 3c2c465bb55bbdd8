import { setTimeout as sleep } from 'node:timers/promises';
import { READ_ONLY } from './database/outage.js';
import { sql } from './sql.js';

const ANSWER_WITHIN_MS = 3000;
// A full disk shows only when a table has to grow, which no harmless write can force.
const FULL_FOR_MS = 30_000;

const tryWriting = ({ db }) =>
  db.run(sql`update installation set mode = mode where false`).then(
    () => null,
    ({ code }) =>
      code === READ_ONLY ? 'The database cannot be written.' : 'The database is down.',
  );

/** Resolves to a sentence on what keeps this process from doing its work, or to null. */
export async function findAilment(ctx) {
  const tooSlow = sleep(ANSWER_WITHIN_MS, 'The database does not answer.', { ref: false });
  const ailment = await Promise.race([tryWriting(ctx), tooSlow]);
  if (ailment) return ailment;
  if (performance.now() - ctx.db.lastFullAt() < FULL_FOR_MS) return 'The database is full.';
  const stalled = ctx.dueWork.stalled();
  return stalled.length > 0 ? `Due work has stopped: ${stalled.join(', ')}.` : null;
}
