import pg from 'pg';
import { recordsOf } from './records.js';
import { PARSERS } from './values.js';

export const parserOf = (typeId) => PARSERS[typeId] ?? pg.types.getTypeParser(typeId);

/** By text: the name that a statement is prepared under, and how its rows are read. */
const known = new Map();
let namesGiven = 0;

/** Whether a statement was prepared before a migration changed the columns that it returns. */
export const isStale = (error) => error.routine === 'RevalidateCachedQuery';

const haveSameColumns = (fields, others) =>
  fields.length === others?.length &&
  fields.every(
    (field, n) => field.name === others[n].name && field.dataTypeID === others[n].dataTypeID,
  );

/** A query that makes records as its rows arrive. `pg` would study the columns anew on every run. */
class PreparedQuery extends pg.Query {
  records = [];

  constructor(text, values) {
    super(text, values);
    if (!known.has(text)) known.set(text, { name: `s${namesGiven++}` });
    this.statement = known.get(text);
    this.name = this.statement.name;
  }

  handleRowDescription({ fields }) {
    const { statement } = this;
    // A connection that prepared it after a migration may get other columns.
    if (!haveSameColumns(fields, statement.fields)) {
      Object.assign(statement, { fields, toRecord: recordsOf(fields, parserOf) });
    }
    this.toRecord = statement.toRecord;
  }

  handleDataRow({ fields }) {
    this.records.push(this.toRecord(fields));
  }
}

/** Runs a statement on a client, and resolves to `{ records, rowCount }`. */
export async function runPrepared(client, text, values) {
  const query = new PreparedQuery(text, values);
  try {
    const { rowCount } = await new Promise((resolve, reject) => {
      client.query(query, (error, result) => (error ? reject(error) : resolve(result)));
    });
    return { records: query.records, rowCount };
  } catch (error) {
    // Others will be stale too. New names make every connection prepare them all again.
    if (isStale(error) && known.get(text) === query.statement) known.clear();
    // Its own stack leads only to the socket.
    Error.captureStackTrace(error);
    throw error;
  }
}
