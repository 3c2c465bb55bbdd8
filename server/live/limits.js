import rateLimit from '@fastify/rate-limit';
import { tooMany } from '#core/refusal.js';
import { MINUTE_MS } from '#core/time.js';
import { networkOf } from '#platform/http/network.js';

// Visitors, pictures and the web app's files are counted by network, which a whole club may share.
const PEOPLE_ON_A_NETWORK = 10;
// Each is kept until newer callers push it out, so someone who floods is the last to be forgotten.
const CALLERS_REMEMBERED = 10_000;
const SOCKETS_FOR_A_PERSON = 20;
const TRY_AGAIN_LATER = 1013;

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

/** A socket may send as many frames as a person may make requests. */
export function limitSockets({ sockets, clock, config }) {
  const windows = new WeakMap();
  sockets.guardFrames((connection) => {
    const now = clock.millis();
    if (!(windows.get(connection)?.endsAt > now)) {
      windows.set(connection, { endsAt: now + MINUTE_MS, frames: 0 });
    }
    if (++windows.get(connection).frames > config.requestsPerMinute) {
      throw tooMany('That is too many messages. Try again in a minute.');
    }
  });

  sockets.onReady((connection) => {
    if (sockets.people.get(connection.userId).length <= SOCKETS_FOR_A_PERSON) return;
    const { code, message } = tooMany('The app is open in too many places. Close some of them.');
    connection.send({ type: 'error', code, message });
    connection.close(TRY_AGAIN_LATER);
  });
}
