import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { oneAtATime } from '#core/oneAtATime.js';
import { sql } from './sql.js';

const CHANNEL = 'hints';
const IDS_PER_MESSAGE = 180; // A NOTIFY payload holds 8,000 bytes.
const GAP_MS = 5;
const RESYNC_MS = 15_000;
const MOST_IDS = 5000;

/** An SQL aggregate of ids to publish. A crowd gives null, "everything", and so stays out of memory. */
export const hintedIds = (column) =>
  sql`case when count(*) <= ${MOST_IDS} then coalesce(json_agg(${column}), '[]') end`;

function* inMessages(ids) {
  if (!ids) return yield null;
  for (let from = 0; from < ids.length; from += IDS_PER_MESSAGE) {
    yield ids.slice(from, from + IDS_PER_MESSAGE);
  }
}

/**
 * Tells every server process that stored rows have changed. A hint is a topic and ids, and may be
 * lost, so subscribers are also called with `null`, "look at everything", after a reconnect and
 * every few seconds. `onReconnect` is for catching up that costs too much to do so often.
 */
export async function createBus(engine, log, onReconnect) {
  const sender = randomUUID();
  const subscribers = new Map();
  const deliveries = new Set();
  let waiting = new Map();

  function deliver(topic, ids) {
    for (const subscriber of subscribers.get(topic) ?? []) {
      const delivery = (async () => subscriber(ids))()
        .catch((error) => log.error({ err: error, topic }, 'A hint could not be handled'))
        .finally(() => deliveries.delete(delivery));
      deliveries.add(delivery);
    }
  }

  const resync = () => subscribers.forEach((_, topic) => deliver(topic, null));

  async function tellOthers(hints) {
    const payloads = hints.flatMap(([topic, ids]) =>
      Array.from(inMessages(ids), (some) => JSON.stringify([sender, topic, some])),
    );
    await engine
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch((error) => log.warn({ err: error }, 'Hints could not be sent'));
  }

  const flushes = oneAtATime(async () => {
    const hints = [...waiting].map(([topic, ids]) => [topic, ids.has(null) ? null : [...ids]]);
    waiting = new Map();
    for (const [topic, ids] of hints) deliver(topic, ids);
    if (engine.listen) await tellOthers(hints);
    await sleep(GAP_MS);
  });

  await engine.listen?.(CHANNEL, {
    onMessage(payload) {
      const [from, topic, ids] = JSON.parse(payload);
      if (from !== sender) deliver(topic, ids);
    },
    onResume() {
      resync();
      onReconnect();
    },
  });
  const timer = setInterval(resync, RESYNC_MS).unref();

  return {
    /** Takes an id, a list of them, or null for everything. */
    publish(topic, ids) {
      if (!waiting.has(topic)) waiting.set(topic, new Set());
      for (const id of [ids].flat()) waiting.get(topic).add(id);
      flushes.ask();
    },
    subscribe(topic, subscriber) {
      subscribers.set(topic, [...(subscribers.get(topic) ?? []), subscriber]);
    },
    async close() {
      clearInterval(timer);
      subscribers.clear();
      await Promise.all([flushes.idle(), ...deliveries]);
    },
  };
}
