import * as z from 'zod';
import { codeEntry, codeRequest, profileChanges } from '#core/schemas/accounts.js';
import { noContent } from '#platform/http/schemas.js';
import { redeemCode, sendCode } from './emailCodes.js';
import { closeEndedSockets, endSession } from './sessions.js';
import { changeProfile, getUser, signInByEmail, userReply } from './users.js';

const signedIn = z.object({ token: z.string(), user: userReply });

export function accounts(app, ctx) {
  ctx.subscribe('sessions', (userIds) => closeEndedSockets(ctx, userIds));

  app.post('/auth/email-code', {
    config: { auth: 'none' },
    schema: { summary: 'Mail a sign-in code', body: codeRequest, response: { 204: noContent } },
    async handler({ body }, reply) {
      await sendCode(ctx, body.email);
      return reply.code(204).send();
    },
  });

  app.post('/auth/verify', {
    config: { auth: 'none' },
    schema: { summary: 'Sign in with a mailed code', body: codeEntry, response: { 200: signedIn } },
    async handler({ body }) {
      await redeemCode(ctx, body);
      return signInByEmail(ctx, body.email);
    },
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'End this session', response: { 204: noContent } },
    async handler(request, reply) {
      await endSession(ctx, request);
      return reply.code(204).send();
    },
  });

  app.get('/me', {
    schema: { summary: 'My profile', response: { 200: userReply } },
    handler: ({ userId }) => getUser(ctx, userId),
  });

  app.patch('/me', {
    schema: { summary: 'Change my profile', body: profileChanges, response: { 200: userReply } },
    handler: ({ userId, body }) => changeProfile(ctx, userId, body),
  });
}
