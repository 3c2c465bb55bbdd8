import { isStale } from './prepared.js';

const DEADLOCK = '40P01';
const TRIES = 3;

/** Nothing is kept of a try that met a deadlock, or a table that a migration has changed. */
async function retrying(attempt) {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (tries === TRIES || !(error.code === DEADLOCK || isStale(error))) throw error;
    }
  }
}

const queries = ({ query, script }) => ({
  /** Rows as records: names in camelCase, instants as ISO strings, counts as numbers. */
  all: async ({ text, values }) => (await query(text, values)).records,
  one: async ({ text, values }) => (await query(text, values)).records[0],
  /** Resolves to the number of rows changed. */
  run: async ({ text, values }) => (await query(text, values)).rowCount,
  /** Several statements without parameters, which may take any time. */
  script,
});

/** The same interface over either engine. Statements come from the `sql` tag. */
export const createDatabase = (engine) => ({
  ...queries({
    query: (text, values) => retrying(() => engine.query(text, values)),
    script: engine.script,
  }),
  /**
   * `work` may be run more than once. With `{ lockMs }` it waits only so long for a lock, and then
   * fails with an error that `isBusy`. `{ isMigration }` is explained in transaction.js.
   */
  transaction: (work, options) =>
    retrying(() => engine.transaction((session) => work(queries(session)), options)),
  lastFullAt: () => engine.lastFullAt ?? -Infinity,
});
