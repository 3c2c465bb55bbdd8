import PQueue from 'p-queue';
import { Refusal, unauthorized } from '#core/refusal.js';
import { UNAVAILABLE } from '#platform/database/outage.js';
import { findSessions } from '../features/accounts/sessions.js';

const WRITES_AT_ONCE = 2;
const LONGEST_WAIT_MS = 10_000;

const WRITING = ['POST', 'PUT', 'PATCH', 'DELETE'];

// An upload lasts as long as its sender likes, and has limits of its own.
const isUpload = ({ schema }) => schema?.consumes?.includes('multipart/form-data');

/**
 * A person's writes beyond the first few wait in a line of their own, and not in the pool's, where
 * everyone else would stand behind them.
 */
export function lineUpWrites(app, ctx) {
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

  async function checkAfterWait({ tokenHash }, reply, since) {
    if (performance.now() - since > LONGEST_WAIT_MS) {
      reply.header('retry-after', 2);
      throw new Refusal(503, UNAVAILABLE.code, UNAVAILABLE.message);
    }
    // They may have been suspended meanwhile.
    const [session] = await findSessions(ctx, [tokenHash]);
    if (!session) throw unauthorized();
  }

  const inLine = (handler) => (request, reply) => {
    if (!request.userId) return handler(request, reply);
    const line = lineOf(request.userId);
    const mustWait = line.pending === WRITES_AT_ONCE;
    const cameAt = performance.now();
    return line.add(async () => {
      if (mustWait) await checkAfterWait(request, reply, cameAt);
      return handler(request, reply);
    });
  };

  app.addHook('onRoute', (route) => {
    if (WRITING.includes(route.method) && !isUpload(route)) route.handler = inLine(route.handler);
  });
}
