import { Refusal } from '#core/refusal.js';
import { sendError } from '#platform/http/conventions.js';

// The network's codes, and PostgreSQL's for a lost connection, no room, and stopping or starting.
const CODES = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.)$/;
// The pg driver gives its own errors no code.
const MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client .* is not queryable)/;

export const isOutage = (error) => CODES.test(error.code) || MESSAGES.test(error.message);

function sendOutageOrError(error, request, reply) {
  if (!isOutage(error)) return sendError(error, request, reply);
  const message = 'The service is away for a moment. Please try again.';
  return sendError(
    new Refusal(503, 'unavailable', message),
    request,
    reply.header('retry-after', 2),
  );
}

/** While the database is away, requests get a 503, which tells clients and proxies to try again. */
export function answerOutages(app) {
  app.addHook('onRoute', (route) => {
    route.errorHandler ??= sendOutageOrError;
  });
}
