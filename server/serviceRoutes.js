import * as z from 'zod';
import { findAilment } from '#platform/health.js';
import { noContent } from '#platform/http/schemas.js';
import { openSocketSession } from './features/accounts/sessions.js';

const HEARTBEAT_MS = 30_000;

const config = { auth: 'none' };
const optionalText = z.string().nullable();

const appSettings = z.object({
  demo: z.boolean(),
  selling: z.boolean(),
  provider: z.object({ name: z.string() }).nullable(),
  termsUrl: optionalText,
  privacyUrl: optionalText,
  tileUrl: optionalText,
  tileCredit: optionalText,
});

/** Phones vanish without closing, and proxies drop idle connections. */
function keepAlive(socket) {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(timer));
}

/** Routes about the server itself, and its socket. */
export function serviceRoutes(app, ctx) {
  app.get('/health', {
    config,
    schema: { summary: 'Whether the database can be written, and due work goes on' },
    async handler(request, reply) {
      const message = await findAilment(ctx);
      if (!message) return { status: 'ok' };
      request.log.warn(message);
      return reply.code(503).send({ code: 'unavailable', message });
    },
  });

  app.get('/ping', {
    config,
    schema: { summary: 'Tells the app that it is online', response: { 204: noContent } },
    handler: (request, reply) => reply.code(204).send(),
  });

  app.get('/config', {
    config,
    schema: {
      summary: 'What the app needs to know of this server',
      response: { 200: appSettings },
    },
    handler: async () => ({
      demo: ctx.config.mode === 'demo',
      selling: ctx.processor !== null,
      provider: ctx.config.provider ?? null,
      termsUrl: ctx.config.termsUrl ?? null,
      privacyUrl: ctx.config.privacyUrl ?? null,
      tileUrl: ctx.config.tileUrl ?? null,
      tileCredit: ctx.config.tileCredit ?? null,
    }),
  });

  app.get('/openapi.json', {
    config,
    schema: { summary: 'This document' },
    handler: async () => app.swagger(),
  });

  app.get('/ws', { websocket: true, config, schema: { hide: true } }, (socket, request) => {
    keepAlive(socket);
    ctx.sockets.accept(socket, request, (token) => openSocketSession(ctx, token));
  });
}
