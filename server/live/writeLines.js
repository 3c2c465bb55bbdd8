import PQueue from 'p-queue';
import { Refusal } from '#core/refusal.js';
import { UNAVAILABLE } from '#platform/database/outage.js';

const WRITES_AT_ONCE = 2;
const LONGEST_WAIT_MS = 10_000;

const WRITING = ['POST', 'PUT', 'PATCH', 'DELETE'];

// An upload lasts as long as its sender likes, and has limits of its own.
const isUpload = ({ schema }) => schema?.consumes?.includes('multipart/form-data');

/**
 * A person's writes beyond the first few wait in a line of their own, and not in the pool's, where
 * everyone else would stand behind them.
 */
export function lineUpWrites(app) {
  const lines = new Map();

  function lineOf(userId) {
    if (!lines.has(userId)) {
      const line = new PQueue({ concurrency: WRITES_AT_ONCE });
      lines.set(
        userId,
        line.once('idle', () => lines.delete(userId)),
      );
    }
    return lines.get(userId);
  }

  const inLine = (handler) => (request, reply) => {
    if (!request.userId) return handler(request, reply);
    const deadline = performance.now() + LONGEST_WAIT_MS;
    return lineOf(request.userId).add(async () => {
      if (performance.now() <= deadline) return handler(request, reply);
      reply.header('retry-after', 2);
      throw new Refusal(503, UNAVAILABLE.code, UNAVAILABLE.message);
    });
  };

  app.addHook('onRoute', (route) => {
    if (WRITING.includes(route.method) && !isUpload(route)) route.handler = inLine(route.handler);
  });
}
