import pg from 'pg';
import { recordsOf } from './records.js';
import { PARSERS } from './values.js';

export const parserOf = (typeId) => PARSERS[typeId] ?? pg.types.getTypeParser(typeId);

/** By text: the name that a statement is prepared under, and how its rows are read. */
const known = new Map();

/** A query that makes records as its rows arrive. `pg` would study the columns anew on every run. */
class PreparedQuery extends pg.Query {
  records = [];

  constructor(text, values) {
    super(text, values);
    if (!known.has(text)) known.set(text, { name: `s${known.size}`, toRecord: null });
    this.statement = known.get(text);
    this.name = this.statement.name;
  }

  handleRowDescription({ fields }) {
    this.statement.toRecord ??= recordsOf(fields, parserOf);
  }

  handleDataRow({ fields }) {
    this.records.push(this.statement.toRecord(fields));
  }
}

/** Runs a statement on a client or a pool, and resolves to `{ records, rowCount }`. */
export async function runPrepared(client, text, values) {
  const query = new PreparedQuery(text, values);
  try {
    const { rowCount } = await new Promise((resolve, reject) => {
      client.query(query, (error, result) => (error ? reject(error) : resolve(result)));
    });
    return { records: query.records, rowCount };
  } catch (error) {
    // Its own stack leads only to the socket.
    Error.captureStackTrace(error);
    throw error;
  }
}
