import { join } from 'sql-template-tag';
import { oneAtATime } from '#core/oneAtATime.js';
import { addMinutes, HOUR } from '#core/time.js';
import { createJob } from './job.js';
import { sql } from './sql.js';

const POLL_MS = 1000;
const POLL_STALLED_MS = 30_000;

/**
 * Runs work whose time is stored in rows, so that it survives a restart and any process may do it.
 * A job is described in job.js. A chore is `{ name, run }`: hourly tidying whose exact time does
 * not matter.
 */
export function createDueWork(ctx) {
  const jobs = new Map();
  const chores = [];
  const rowsDone = new Map();
  let polledAt = performance.now();
  let choresDueAt = '';
  let timer;
  let stopped = false;
  let paused = false;

  // Each job has its own lane, so that slow mail never delays a lapsing hold.
  const lanes = oneAtATime(async (job) => {
    const count = stopped ? 0 : await job.runRound(() => stopped);
    if (!count) return;
    rowsDone.set(job, (rowsDone.get(job) ?? 0) + count);
    lanes.ask(job);
  });

  const runLogged = (job) =>
    lanes
      .ask(job)
      .catch((error) => ctx.log.error({ err: error, job: job.name }, 'Due work failed'));

  /** The jobs that have work, with their times, earliest first. */
  async function schedule() {
    const rows = [...jobs.values()].map((job) => sql`(${job.name}::text, (${job.nextDueAt()}))`);
    return ctx.db.all(sql`
      select * from (values ${join(rows)}) job (name, due_at)
      where due_at is not null order by due_at`);
  }

  function runChores() {
    if (ctx.clock.now() < choresDueAt) return [];
    choresDueAt = addMinutes(ctx.clock.now(), HOUR);
    return chores.map(runLogged);
  }

  async function startWhatIsDue() {
    const now = ctx.clock.now();
    for (const { name, dueAt } of await schedule()) if (dueAt <= now) runLogged(jobs.get(name));
    runChores();
  }

  const poller = {
    name: 'poll',
    async runRound() {
      if (!paused) await startWhatIsDue();
      polledAt = performance.now();
    },
    isStalled: () => performance.now() - polledAt > POLL_STALLED_MS,
  };

  return {
    add: (job) => jobs.set(job.name, createJob(ctx, job)),
    addChore: ({ name, run }) => chores.push({ name, runRound: () => run(ctx).then(() => 0) }),
    schedule,
    /** The names of what has got nowhere for too long. */
    stalled: () =>
      [poller, ...jobs.values()].filter((job) => job.isStalled()).map(({ name }) => name),
    /** Does all that is due of one job, and resolves to how many rows that was. */
    async run(name) {
      const job = jobs.get(name);
      const before = rowsDone.get(job) ?? 0;
      await lanes.ask(job);
      return (rowsDone.get(job) ?? 0) - before;
    },
    runChores: () => Promise.all(runChores()),
    /** Starts a job now, without waiting for the next poll. */
    wake: (name) => void runLogged(jobs.get(name)),
    idle: lanes.idle,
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
      return lanes.idle();
    },
  };
}
