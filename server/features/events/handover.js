import * as z from 'zod';
import { freeWithout, handoverOf, HANDOVERS } from '#core/queue/handover.js';
import { notFound } from '#core/refusal.js';
import { ids } from '#platform/http/schemas.js';
import { getStanding } from '../groups/access.js';
import { isSellingPaused } from './queue/entry.js';
import { readFirstWaiters, readRsvp } from './queue/store.js';
import { authorizeEvent } from './access.js';

async function previewHandover(ctx, event, personId) {
  const rsvp = await readRsvp(ctx, event.id, personId);
  if (!rsvp) throw notFound('RSVP');
  const now = ctx.clock.now();
  const spots = Math.max(freeWithout(event, rsvp), 0);
  const [waiting, { payoutAccountId }] = await Promise.all([
    event.waitlistCount > 0 ? readFirstWaiters(ctx, event.id, { spots, now }) : [],
    getStanding(ctx, event.groupId, null),
  ]);
  event.sellingPaused = isSellingPaused(ctx, event, payoutAccountId);
  return { outcome: handoverOf({ event, rsvp, waiting, now }) };
}

export function handoverRoute(app, ctx) {
  app.get('/events/:id/rsvps/:userId/handover', {
    schema: {
      summary: 'What would become of my spots, or for organizers anyone’s, if given up now',
      params: ids('id', 'userId'),
      response: { 200: z.object({ outcome: z.enum(HANDOVERS) }) },
    },
    async handler({ params, userId }) {
      const level = params.userId === userId ? 'view' : 'organizer';
      const event = await authorizeEvent(ctx, level, params.id, userId);
      return previewHandover(ctx, event, params.userId);
    },
  });
}
