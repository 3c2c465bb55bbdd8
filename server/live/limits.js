import rateLimit from '@fastify/rate-limit';
import { tooMany } from '#core/refusal.js';

const MINUTE_MS = 60_000;
// Visitors, pictures and the web app's files are counted by network, which a whole club may share.
const PEOPLE_ON_A_NETWORK = 10;
const CALLERS_REMEMBERED = 100_000;

export const networkOf = (request) => rateLimit.normalizeIP(request.ip, 64);

/** Each process counts for itself, so that the limit costs no query. */
export function limitRequests(app, { requestsPerMinute }) {
  const silent = {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  };
  return app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    max: ({ userId }) => requestsPerMinute * (userId ? 1 : PEOPLE_ON_A_NETWORK),
    keyGenerator: (request) => request.userId ?? networkOf(request),
    cache: CALLERS_REMEMBERED,
    addHeadersOnExceeding: silent,
    errorResponseBuilder: (request, { after }) =>
      tooMany(`That is too many requests. Try again in ${after}.`),
  });
}
