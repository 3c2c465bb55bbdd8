import { join } from 'sql-template-tag';
import { addMinutes, HOUR } from '#core/time.js';
import { sql } from './sql.js';

const POLL_MS = 1000;

/**
 * Runs work whose time is stored in rows, so that it survives a restart and any process may do it.
 *
 * A job is `{ name, due, run }`: `due` is SQL for the earliest time at which it has work, and
 * `run(ctx)` does a bounded batch of what is due and resolves to how many things it did.
 * A chore is `{ name, run }`: hourly tidying whose exact time does not matter.
 */
export function createDueWork(ctx) {
  const jobs = new Map();
  const chores = [];
  const running = new Map();
  let choresDueAt = '';
  let timer;
  let stopped = false;
  let paused = false;

  /** Each job has its own lane, so that slow mail never delays a lapsing hold. */
  function run(job) {
    const lane = running.get(job);
    if (lane) {
      lane.again = true;
      return lane.done;
    }
    const started = { again: true };
    running.set(job, started);
    started.done = (async () => {
      let total = 0;
      try {
        while (started.again && !stopped) {
          started.again = false;
          const count = await job.run(ctx);
          total += count;
          started.again ||= count > 0;
        }
      } finally {
        running.delete(job);
      }
      return total;
    })();
    return started.done;
  }

  const runLogged = (job) =>
    run(job).catch((error) => ctx.log.error({ err: error, job: job.name }, 'Due work failed'));

  /** The jobs that have work, with their times, earliest first. */
  async function schedule() {
    const rows = [...jobs.values()].map(({ name, due }) => sql`(${name}::text, (${due}))`);
    return ctx.db.all(sql`
      select * from (values ${join(rows)}) job (name, due_at)
      where due_at is not null order by due_at`);
  }

  function runChores() {
    if (ctx.clock.now() < choresDueAt) return [];
    choresDueAt = addMinutes(ctx.clock.now(), HOUR);
    return chores.map(runLogged);
  }

  const poller = {
    name: 'poll',
    async run() {
      if (paused) return 0;
      const now = ctx.clock.now();
      for (const { name, dueAt } of await schedule()) if (dueAt <= now) runLogged(jobs.get(name));
      runChores();
      return 0;
    },
  };

  /** Resolves once nothing is running, including the work that other work has started. */
  async function idle() {
    while (running.size > 0)
      await Promise.allSettled([...running.values()].map(({ done }) => done));
  }

  return {
    add: (job) => jobs.set(job.name, job),
    addChore: (chore) => chores.push({ ...chore, run: () => chore.run(ctx).then(() => 0) }),
    schedule,
    run: (name) => run(jobs.get(name)),
    runChores: () => Promise.all(runChores()),
    /** Starts a job now, without waiting for the next poll. */
    wake: (name) => void runLogged(jobs.get(name)),
    idle,
    /** For the demo's clock, which starts each job itself and must know when it is done. */
    async withoutPolling(work) {
      paused = true;
      await work().finally(() => (paused = false));
    },
    start() {
      timer = setInterval(runLogged, POLL_MS, poller);
    },
    stop() {
      stopped = true;
      clearInterval(timer);
      return idle();
    },
  };
}
