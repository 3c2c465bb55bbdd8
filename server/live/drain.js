const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/** When the server stops, open requests may finish, but no connection can keep it waiting. */
export function drainOnClose(app) {
  app.addHook('preClose', async () => {
    // Node closes only the connections that are idle at the moment of stopping.
    setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    setTimeout(() => {
      app.server.closeAllConnections();
      for (const socket of app.websocketServer.clients) socket.terminate();
    }, GRACE_MS).unref();
  });
}
