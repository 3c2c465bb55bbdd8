import { once } from 'node:events';
import { createServer } from 'node:net';

/** A loopback port for a program that must come back on the same one after a restart. */
export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
