import * as z from 'zod';
import { codeEntry, codeRequest } from '#core/schemas/accounts.js';
import { noContent, withNoContent } from '#platform/http/schemas.js';
import { clearExpiredCodes, redeemCode, sendCode } from './emailCodes.js';
import { createOidcProvider } from './oidc.js';
import {
  CALLBACK_PATH,
  returnAddress,
  signInByProvider,
  startProviderSignIn,
} from './providerSignIn.js';
import { clearExpiredSessions, closeEndedSockets, endSession } from './sessions.js';
import { getUser, signInByEmail, userReply } from './users.js';

const signedIn = z.object({ token: z.string(), user: userReply });
const parameter = z.string().max(4096);
const optional = parameter.optional();

export function accounts(app, ctx) {
  if (ctx.config.oidc) ctx.config.provider = createOidcProvider(ctx.config.oidc, ctx.log);
  ctx.dueWork.addChore({ name: 'expired sessions', run: clearExpiredSessions });
  ctx.dueWork.addChore({ name: 'expired codes', run: clearExpiredCodes });
  ctx.subscribe('sessions', (userIds) => closeEndedSockets(ctx, userIds));

  app.post('/auth/email-code', {
    config: { auth: 'none' },
    schema: { summary: 'Mail a sign-in code', body: codeRequest, response: { 204: noContent } },
    handler: withNoContent(({ body }) => sendCode(ctx, body.email)),
  });

  app.post('/auth/verify', {
    config: { auth: 'none' },
    schema: { summary: 'Sign in with a mailed code', body: codeEntry, response: { 200: signedIn } },
    async handler({ body }) {
      await redeemCode(ctx, body);
      return signInByEmail(ctx, body.email);
    },
  });

  app.post('/auth/provider/start', {
    config: { auth: 'none' },
    schema: {
      summary: "Begin signing in with the provider: its page's address, and secrets to keep",
      body: z.object({ returnTo: parameter }),
      response: {
        200: z.object({
          url: parameter,
          state: parameter,
          nonce: parameter,
          codeVerifier: parameter,
        }),
      },
    },
    handler: ({ body }) => startProviderSignIn(ctx, body),
  });

  app.get(CALLBACK_PATH, {
    config: { auth: 'none' },
    schema: {
      summary: "Pass the provider's answer on to the app",
      querystring: z.object({ state: parameter, code: optional, iss: optional, error: optional }),
    },
    handler: async ({ query }, reply) => reply.redirect(returnAddress(ctx, query)),
  });

  app.post('/auth/provider', {
    config: { auth: 'none' },
    schema: {
      summary: "Sign in with the provider's answer",
      body: z.object({ code: parameter, iss: optional, nonce: optional, codeVerifier: optional }),
      response: { 200: signedIn },
    },
    handler: ({ body }) => signInByProvider(ctx, body),
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'End this session', response: { 204: noContent } },
    handler: withNoContent((request) => endSession(ctx, request)),
  });

  app.get('/me', {
    schema: { summary: 'My profile', response: { 200: userReply } },
    handler: ({ userId }) => getUser(ctx, userId),
  });
}
