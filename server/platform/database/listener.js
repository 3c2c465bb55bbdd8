import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_MS = 500;

/** A connection of its own for LISTEN, which comes back when it is lost. `watch(client)` sees each. */
export function createListener(connection, watch) {
  let current;
  let closed = false;

  async function listen(channel, { onMessage, onResume }) {
    const client = (current = new pg.Client(connection));
    client.on('notification', ({ payload }) => onMessage(payload));
    try {
      await client.connect();
      watch(client);
      await client.query(`listen ${channel}`);
    } catch (error) {
      client.end();
      throw error;
    }
    client.once('end', async () => {
      while (!closed) {
        try {
          await listen(channel, { onMessage, onResume });
          return onResume();
        } catch {
          await sleep(RECONNECT_MS);
        }
      }
    });
  }

  function close() {
    closed = true;
    return current?.end();
  }

  return { listen, close };
}
