import DataLoader from 'dataloader';
import { unauthorized } from '#core/refusal.js';
import { findSessions, hashSecret } from './sessions.js';

const BEARER = /^bearer +(\S+)$/i;
const SECURITY = { required: [{ bearer: [] }], optional: [{}, { bearer: [] }], none: [] };

const refuseUnknown = (auth) => (request, reply, body, done) => {
  const isVisitor = auth === 'optional' && !request.headers.authorization;
  done(request.userId || isVisitor ? null : unauthorized());
};

/**
 * Sets `request.userId` and `request.tokenHash`. A route needs sign-in unless its `config.auth`
 * is 'optional' (visitors get a null userId) or 'none' (the header is not read).
 */
export function authenticateRequests(app, ctx) {
  // Requests that arrive together share one query. Nothing is cached, so revoking works at once.
  const sessions = new DataLoader((tokenHashes) => findSessions(ctx, tokenHashes), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  async function identify(request) {
    const token = BEARER.exec(request.headers.authorization)?.[1];
    const session = token && (await sessions.load(hashSecret(token)));
    if (!session) return;
    request.userId = session.userId;
    request.tokenHash = session.tokenHash;
  }

  app.decorateRequest('userId', null);
  app.decorateRequest('tokenHash', null);
  app.addHook('onRoute', (route) => {
    // The web app's files are the one wildcard.
    const auth = route.url.endsWith('*') ? 'none' : (route.config?.auth ?? 'required');
    route.schema = { ...route.schema, security: SECURITY[auth] };
    if (auth === 'none') return;
    route.onRequest = [identify, route.onRequest ?? []].flat();
    // A step later, so that the rate limit has counted the request by then.
    route.preParsing = [refuseUnknown(auth), route.preParsing ?? []].flat();
  });
}
