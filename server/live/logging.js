import { LogController } from 'fastify';

const EMAIL_ADDRESS = /[^\s@/<>()"']{1,64}@[^\s@/<>()"']+/g;

const withoutAddresses = (text) => String(text).replace(EMAIL_ADDRESS, '[address]');

/** Errors carry more, such as the row that PostgreSQL refused, and that may be someone's data. */
function describeError(error) {
  const stack = withoutAddresses(error?.stack ?? error);
  return { code: error?.code, stack, cause: error?.cause && describeError(error.cause) };
}

/** A request is logged by its route's pattern: its address may hold a secret or a position. */
const describeRequest = ({ method, routeOptions }) => ({ method, route: routeOptions.url });

class RouteLog extends LogController {
  requestCompleted(error, request, reply) {
    const level = reply.statusCode >= 500 ? 'warn' : 'debug';
    if (!request.log.isLevelEnabled(level)) return;
    const answer = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log[level]({ req: request, ...answer }, 'Answered');
  }

  // Fastify's own lines for these two name the address.
  replyAlreadySent(error, request) {
    request.log.warn({ req: request }, 'A request was answered twice');
  }

  headersAlreadySent(error, request) {
    this.replyAlreadySent(error, request);
  }
}

/** Fastify's options for one JSON line an entry. */
export const loggingOptions = (level) => ({
  logger: {
    level,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError, req: describeRequest, reason: withoutAddresses },
  },
  logController: new RouteLog({ disableRequestLogging: true }),
});
