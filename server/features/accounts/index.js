import * as z from 'zod';
import { codeEntry, codeRequest, linkEntry } from '#core/schemas/accounts.js';
import { networkOf } from '#platform/http/network.js';
import { noContent, withNoContent } from '#platform/http/schemas.js';
import { clearExpiredCodes, redeemCode, redeemLink, sendCode } from './emailCodes.js';
import { clearOldMisses } from './guesses.js';
import { createOidcProvider } from './oidc.js';
import { clearUnprovedAddresses, proveAddress } from './providerAddresses.js';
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
  ctx.dueWork.addChore({ name: 'old wrong guesses', run: clearOldMisses });
  ctx.dueWork.addChore({ name: 'unproved addresses', run: clearUnprovedAddresses });
  ctx.subscribe('sessions', (userIds) => closeEndedSockets(ctx, userIds));

  app.post('/auth/email-code', {
    config: { auth: 'none' },
    schema: {
      summary: 'Mail a sign-in code and link',
      body: codeRequest,
      response: { 204: noContent },
    },
    handler: withNoContent(({ body }) => sendCode(ctx, body)),
  });

  app.post('/auth/verify', {
    config: { auth: 'none' },
    schema: { summary: 'Sign in with a mailed code', body: codeEntry, response: { 200: signedIn } },
    async handler(request) {
      const { email, code, ticket } = request.body;
      await redeemCode(ctx, { email, code, network: networkOf(request) });
      if (ticket) await proveAddress(ctx, email, ticket);
      return signInByEmail(ctx, email);
    },
  });

  app.post('/auth/verify-link', {
    config: { auth: 'none' },
    schema: {
      summary: 'Sign in with the address and token of a mailed link',
      body: linkEntry,
      response: { 200: signedIn.extend({ returnTo: z.string().nullable() }) },
    },
    async handler({ body }) {
      const returnTo = await redeemLink(ctx, body);
      return { ...(await signInByEmail(ctx, body.email)), returnTo };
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
