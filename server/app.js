import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { trimLink } from '#core/links.js';
import { createContext } from '#platform/context.js';
import { applyConventions, sendError } from '#platform/http/conventions.js';
import { describeApi } from '#platform/http/openApi.js';
import { webApp } from '#platform/http/webApp.js';
import { outboxJob } from '#platform/mail/outbox.js';
import { authenticateRequests } from './features/accounts/authenticate.js';
import { FEATURES } from './features/index.js';
import { serviceRoutes } from './serviceRoutes.js';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_FRAME_BYTES = 16 * 1024;

/** A query may end in a person's own punctuation, so only a bare path is trimmed. */
const rewriteUrl = ({ url }) => (url.includes('?') ? url : trimLink(url));

/** A broken or oversized frame is the sender's fault, and `ws` is already closing with the reason. */
function dropSocket(error, socket, request) {
  if (error.code?.startsWith('WS_ERR')) return;
  request.log.warn({ err: error }, 'A socket failed');
  socket.terminate();
}

/**
 * The whole server, not yet listening. `mode(app, ctx)` adds what differs between demo and live:
 * the mailer, the payment processor, limits and stand-ins. Closing the app closes the engine.
 */
export async function buildApp({ engine, config, mode, fastifyOptions }) {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
    rewriteUrl,
    ...fastifyOptions,
  });
  const ctx = await createContext({ engine, config, log: app.log });
  app.decorate('ctx', ctx);
  app.addHook('onReady', async () => ctx.dueWork.start());
  app.addHook('onClose', async () => {
    // First, since due work waits for its mail, and a mail server may take minutes to answer.
    ctx.mailer.close?.();
    await ctx.close();
    await engine.close();
  });
  ctx.dueWork.add(outboxJob);

  applyConventions(app, ctx);
  await describeApi(app, ctx.config);
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: dropSocket,
  });
  authenticateRequests(app, ctx);
  await mode(app, ctx);

  for (const plugin of [serviceRoutes, ...FEATURES, webApp]) {
    app.register(async (scope) => plugin(scope, ctx));
  }
  return app;
}
