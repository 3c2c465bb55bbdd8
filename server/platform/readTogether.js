import DataLoader from 'dataloader';
import { raw, sql } from './sql.js';

// Few enough that a rush is still spread over the pool's connections.
const MOST_IN_A_QUERY = 8;

/**
 * Returns `read(request)`, which resolves to the rows of `statementOf(request)`. Requests that come
 * at the same moment, and differ only in the fields of `ownTypes` (`{ userId: 'uuid' }`), share one
 * query. So the statement is given those fields as SQL, and the others as values. A query that
 * fails rejects all who share it, so those fields must be checked beforehand.
 */
export function readTogether(db, ownTypes, statementOf) {
  const types = Object.entries(ownTypes);
  const ownFields = Object.fromEntries(types.map(([name]) => [name, raw(`request."${name}"`)]));
  const columns = raw(types.map(([name, type]) => `"${name}" ${type}`).join());
  const loaders = new Map();

  async function readAll(requests) {
    const own = JSON.stringify(requests, Object.keys(ownTypes));
    // OFFSET keeps it one run of the statement for each request, with its rows in their order.
    const rows = await db.all(sql`
      select request.ordinality::int as request_number, answer.*
      from rows from (json_to_recordset(${own}::json) as (${columns}))
        with ordinality request,
      lateral (select * from (${statementOf({ ...requests[0], ...ownFields })}) statement offset 0) answer`);
    const answers = requests.map(() => []);
    for (const row of rows) answers[row.requestNumber - 1].push(row);
    return answers;
  }

  return (request) => {
    // Their types hide the own fields' values, which leaves what must be alike.
    const batchKey = JSON.stringify({ ...request, ...ownTypes });
    if (!loaders.has(batchKey)) {
      const options = {
        cache: false,
        maxBatchSize: MOST_IN_A_QUERY,
        batchScheduleFn: setImmediate,
      };
      loaders.set(batchKey, new DataLoader(readAll, options));
      setImmediate(() => loaders.delete(batchKey));
    }
    return loaders.get(batchKey).load(request);
  };
}
