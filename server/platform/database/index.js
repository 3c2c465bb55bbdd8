const DEADLOCK = '40P01';
const TRIES = 3;

const queries = (session) => ({
  /** Rows as records: names in camelCase, instants as ISO strings, counts as numbers. */
  all: async ({ text, values }) => (await session.query(text, values)).records,
  one: async ({ text, values }) => (await session.query(text, values)).records[0],
  /** Resolves to the number of rows changed. */
  run: async ({ text, values }) => (await session.query(text, values)).rowCount,
  /** Several statements without parameters. */
  script: session.script,
});

/** The same interface over either engine. Statements come from the `sql` tag. */
export const createDatabase = (engine) => ({
  ...queries(engine),
  async transaction(work) {
    for (let attempt = 1; ; attempt++) {
      try {
        return await engine.transaction((session) => work(queries(session)));
      } catch (error) {
        if (error.code !== DEADLOCK || attempt === TRIES) throw error;
      }
    }
  },
});
