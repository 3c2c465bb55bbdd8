import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Stands between a server and its database, on loopback. `freeze()` makes the open connections
 * pass nothing more, not even a close, as a cut cable does. With `newOnesToo`, so are later ones.
 */
export async function startFreezingProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let frozen = false;
  const keep = (socket) => sockets.add(socket) && socket.on('error', () => {});
  const proxy = createServer({ allowHalfOpen: true }, (client) => {
    keep(client);
    if (!frozen) client.pipe(keep(connect(port, hostname))).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    freeze({ newOnesToo = false } = {}) {
      frozen = newOnesToo;
      for (const socket of sockets) socket.unpipe();
    },
    thaw: () => (frozen = false),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
