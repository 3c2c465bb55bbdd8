import { gatherWrites } from '../gatherWrites.js';
import { runPrepared } from './prepared.js';

// Every transaction passes this lock first, and a migration takes it for itself. Otherwise each
// could hold a table that the other needs, and under load the migration would never get through.
const GATE = 1;
export const CLOSE_GATE = `select pg_advisory_xact_lock(${GATE})`;
const PASS_GATE = `select set_config('lock_timeout', $1, true), pg_advisory_xact_lock_shared(${GATE})`;

const ignore = () => {};

/** Runs `work` in a transaction on the client, waiting at most `lockMs` for any one lock. */
export async function transact(client, work, { lockMs, isMigration, script }) {
  // Statements sent behind a failed one fail too, and `work` may hear of theirs first.
  let firstFailure;
  let isOver = false;
  function query(text, values) {
    if (isOver) return Promise.reject(new Error('The transaction is over.'));
    gatherWrites(client.connection.stream);
    return runPrepared(client, text, values).catch((error) =>
      Promise.reject((firstFailure ??= error)),
    );
  }
  try {
    // Pipelined: the first statements follow these without waiting for their answers.
    query('begin').catch(ignore);
    if (!isMigration) query(PASS_GATE, [lockMs]).catch(ignore);
    const result = await work({ query, script }).finally(() => (isOver = true));
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw firstFailure;
    return result;
  } catch (error) {
    await client.query('rollback').catch(ignore);
    throw error;
  }
}
