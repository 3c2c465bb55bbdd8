/** Finishes open requests and due work before the process ends. A second signal ends it at once. */
export function stopOnSignal(app) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => process.exit(0)));
  }
}
