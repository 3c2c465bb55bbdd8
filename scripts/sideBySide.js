/**
 * Runs jobs, `{ cores, run }`, as many at once as fit in `budget` cores: each time, the earliest that
 * fit. One that needs more than all of them runs alone.
 */
export async function sideBySide(jobs, budget) {
  const waiting = new Set(jobs);
  const running = new Set();
  let free = budget;
  while (waiting.size + running.size > 0) {
    for (const job of waiting) {
      if (job.cores > free && running.size > 0) continue;
      waiting.delete(job);
      free -= job.cores;
      const ended = job.run().then(() => {
        running.delete(ended);
        free += job.cores;
      });
      running.add(ended);
    }
    await Promise.race(running);
  }
}
