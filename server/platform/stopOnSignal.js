// Supervisors commonly kill after 30 seconds.
const GIVE_UP_AFTER_MS = 20_000;

/** Finishes open requests and due work before the process ends. A second signal ends it at once. */
export function stopOnSignal(app) {
  function stop() {
    app.close().then(() => process.exit(0));
    setTimeout(() => {
      app.log.error('Stopping took too long. What is unfinished is left to another process');
      process.exit(1);
    }, GIVE_UP_AFTER_MS);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
}
