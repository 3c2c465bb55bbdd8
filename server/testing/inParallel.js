/** Runs the tasks with this many under way at any time. */
export async function inParallel(width, tasks) {
  const waiting = tasks.entries();
  const results = [];
  const work = async () => {
    for (const [index, task] of waiting) results[index] = await task();
  };
  await Promise.all(Array.from({ length: width }, work));
  return results;
}
