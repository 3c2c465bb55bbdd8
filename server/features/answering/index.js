import formbody from '@fastify/formbody';
import * as z from 'zod';
import { Refusal } from '#core/refusal.js';
import { securePages } from '#platform/http/pages.js';
import { createQueueEntry } from '../events/queue/entry.js';
import { readInvitation } from './invitation.js';
import { sendFault, sendInvitation } from './page.js';
import { describeInvitation } from './wording.js';

const PATH = '/answer/:token/:answer';
const config = { auth: 'none' };
const answer = z.enum(['yes', 'no'], 'Answer "yes" or "no".');
const params = z.object({ token: z.string(), answer });

function commandFor({ userId, spot }, given) {
  if (given === 'no') return { type: 'decline', userId, byLink: true };
  return { type: spot.status === 'going' ? 'confirm' : 'rsvp', userId };
}

/** The pages behind a mail's answer links, which need no sign-in and no script. */
export function answering(root, ctx) {
  const send = createQueueEntry(ctx);

  async function show({ params }, reply, { given, refusal } = {}) {
    const invitation = await readInvitation(ctx, params.token);
    if (invitation.fault) return sendFault(reply, invitation.fault);
    const view = describeInvitation(invitation, { intended: params.answer, given });
    // The page's note may already give the refusal's reason, which is then not said twice.
    const isExplained = view.note?.includes(refusal?.message);
    reply.code(refusal?.status ?? 200);
    return sendInvitation(reply, { ...view, refusal: !isExplained && refusal?.message });
  }

  async function take(request, reply) {
    const invitation = await readInvitation(ctx, request.params.token);
    if (invitation.fault) return sendFault(reply, invitation.fault);
    const given = request.body.answer ?? request.params.answer;
    try {
      await send(invitation.event.id, commandFor(invitation, given));
    } catch (error) {
      if (error instanceof Refusal) return show(request, reply, { refusal: error });
      throw error;
    }
    return show(request, reply, { given });
  }

  root.register(async (app) => {
    // The path holds the token. This sets a referrer policy that keeps it from other sites.
    await securePages(app, { scriptSrc: ["'none'"] });
    await app.register(formbody);
    app.addHook('onRequest', async (request, reply) => {
      reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
    });

    // Mail scanners open every link, so opening this one changes nothing.
    app.get(PATH, {
      config,
      schema: { summary: 'The page on which a mail’s reader answers a date', params },
      handler: (request, reply) => show(request, reply),
    });

    app.post(PATH, {
      config,
      schema: {
        summary: 'Give that answer, or the one in the body',
        params,
        body: z.object({ answer: answer.optional() }),
      },
      handler: take,
    });

    // A link that has lost its end must not open the web app instead.
    app.get('/answer/:token', {
      config,
      schema: {
        summary: 'An answer link that was cut short',
        params: params.pick({ token: true }),
      },
      handler: (request, reply) => sendFault(reply, 'altered'),
    });
  });
}
