import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from './database/outage.js';
import { raw, sql } from './sql.js';

const LOOK_AGAIN_MS = 250;
// Longer than a mail server may take over one mail.
const STALLED_AFTER_MS = 30 * 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10 * 60_000;

/**
 * One kind of due work.
 *
 * - `rows` is a SELECT of `id` and `due_at`, which an index on `due_at` must serve. An id may repeat.
 * - `run(ctx, ids)` does those of the rows that are still due, since another process may have been
 *   given the same ids, and resolves to how many it did.
 * - A call gets up to `batch` ids, earliest first or by `order`, and `parallel` calls run at once.
 *
 * When a call throws, its ids are run singly, so a `batch` above 1 must be one transaction. A row
 * that throws alone is logged and put aside, for a wait that doubles each time.
 */
export function createJob(ctx, { name, rows, run, batch = 1, parallel = 1, order = sql`due_at` }) {
  /** By id. Each process finds out for itself, so a restart retries everything. */
  const failures = new Map();
  /** While a round runs: when a call last began, by `performance.now()`. */
  let lastCallAt = Infinity;

  function rowsNotAside(underWay = []) {
    const now = ctx.clock.millis();
    const aside = [...underWay];
    for (const [id, { retryAt }] of failures) {
      if (retryAt > now) aside.push(id);
      else if (retryAt < now - LONGEST_RETRY_MS) failures.delete(id);
    }
    return sql`(${rows}) due where due_at is not null and id::text <> all (${aside}::text[])`;
  }

  function putAside(id, error) {
    const tries = (failures.get(id)?.tries ?? 0) + 1;
    const retryInMs = Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS);
    failures.set(id, { tries, retryAt: ctx.clock.millis() + retryInMs });
    const about = { err: error, job: name, row: id, tries, retryInMs };
    ctx.log.error(about, 'A row of due work failed, and is put aside');
  }

  async function attempt(ids) {
    try {
      const count = await run(ctx, ids);
      for (const id of ids) failures.delete(id);
      return count;
    } catch (error) {
      if (isOutage(error)) throw error;
      if (ids.length === 1) putAside(ids[0], error);
      else for (const id of ids) await attempt([id]);
      return ids.length;
    }
  }

  async function nextIds(calls) {
    const underWay = [...calls.values()].flat();
    const due = await ctx.db.all(sql`
      select id::text as row_id from ${rowsNotAside(underWay)} and due_at <= ${ctx.clock.now()}
      order by ${order} limit ${raw(String(batch * parallel))}`);
    return [...new Set(due.map(({ rowId }) => rowId))];
  }

  /** While any call runs, a place that comes free is filled, so a slow call holds up only itself. */
  async function runRound(isStopped) {
    const calls = new Map();
    let total = 0;
    let outage;
    const noteOutage = (error) => void (outage ??= error);
    function start(ids) {
      lastCallAt = performance.now();
      const call = attempt(ids)
        .then((count) => (total += count), noteOutage)
        .finally(() => calls.delete(call));
      calls.set(call, ids);
    }
    do {
      const hasRoom = () => calls.size < parallel && !outage && !isStopped();
      const ids = hasRoom() ? await nextIds(calls).catch(noteOutage) : [];
      while (hasRoom() && ids.length > 0) start(ids.splice(0, batch));
      if (calls.size === 0) break;
      await Promise.race([...calls.keys(), sleep(LOOK_AGAIN_MS, null, { ref: false })]);
    } while (calls.size > 0);
    lastCallAt = Infinity;
    if (outage) throw outage;
    return total;
  }

  return {
    name,
    /** SQL for the earliest time at which there is work. */
    nextDueAt: () => sql`select due_at from ${rowsNotAside()} order by due_at limit 1`,
    /** Does rows that are due, and resolves to how many it did or put aside. */
    runRound,
    isStalled: () => performance.now() - lastCallAt > STALLED_AFTER_MS,
  };
}
