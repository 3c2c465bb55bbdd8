const DEADLOCK = '40P01';
const TRIES = 3;

const toCamel = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** By statement: its columns' names, and a blank record whose copies are fast to fill and read. */
const shapes = new Map();

function shapeOf(text, fields) {
  if (!shapes.has(text)) {
    const names = fields.map(({ name }) => toCamel(name));
    shapes.set(text, { names, blank: Object.fromEntries(names.map((name) => [name, null])) });
  }
  return shapes.get(text);
}

async function readRecords(session, { text, values }) {
  const { rows, fields } = await session.query(text, values);
  const { names, blank } = shapeOf(text, fields);
  return rows.map((row) => {
    const record = { ...blank };
    for (let column = 0; column < names.length; column++) {
      if (row[column] !== null) record[names[column]] = row[column];
    }
    return record;
  });
}

const queries = (session) => ({
  /** Rows as records: names in camelCase, instants as ISO strings, counts as numbers. */
  all: (statement) => readRecords(session, statement),
  one: async (statement) => (await readRecords(session, statement))[0],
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
