import { isUnavailable } from './database/outage.js';

/**
 * Lets requests that wait for the same row share one transaction. `run(key, items)` resolves to a
 * result for each item. A batch holds at most `cap` items, and one for each `ownerOf(item)`; if it
 * fails, its items are run singly, so that one bad request cannot fail the others. If
 * the row cannot be had at all, its whole line fails, or each would wait as long again.
 */
export function batchByKey({ run, cap, ownerOf }) {
  const lines = new Map();

  async function settle(key, batch) {
    try {
      const results = await run(
        key,
        batch.map(({ item }) => item),
      );
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (isUnavailable(error)) throw error;
      if (batch.length === 1) batch[0].reject(error);
      else for (const entry of batch) await settle(key, [entry]);
    }
  }

  function takeBatch(line) {
    const owners = new Set();
    for (const { item } of line) {
      if (owners.size === cap || owners.has(ownerOf(item))) break;
      owners.add(ownerOf(item));
    }
    return line.splice(0, owners.size);
  }

  async function serve(key, line) {
    while (line.length > 0) {
      const batch = takeBatch(line);
      await settle(key, batch).catch((error) => {
        for (const { reject } of [...batch, ...line.splice(0)]) reject(error);
      });
    }
    lines.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      if (!lines.has(key)) {
        lines.set(key, []);
        setImmediate(serve, key, lines.get(key));
      }
      lines.get(key).push({ item, resolve, reject });
    });
}
