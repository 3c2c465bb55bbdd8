const DEADLOCK = '40P01';
const TRIES = 3;

const camelNames = new Map();
function camelName({ name }) {
  let camel = camelNames.get(name);
  if (!camel) camelNames.set(name, (camel = name.replace(/_(.)/g, (_, c) => c.toUpperCase())));
  return camel;
}

function toRecords({ rows, fields }) {
  if (rows.length === 0) return rows;
  const names = fields.map(camelName);
  // Copies of one blank record share its shape, which keeps wide rows fast to fill and read.
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return rows.map((row) => {
    const record = { ...blank };
    for (let column = 0; column < names.length; column++) record[names[column]] = row[column];
    return record;
  });
}

const queries = (session) => ({
  /** Rows as records: names in camelCase, instants as ISO strings, counts as numbers. */
  all: async ({ text, values }) => toRecords(await session.query(text, values)),
  one: async ({ text, values }) => toRecords(await session.query(text, values))[0],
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
