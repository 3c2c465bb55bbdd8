import * as z from 'zod';
import { cursorInstant } from '#platform/http/paging.js';
import { noContent, withNoContent } from '#platform/http/schemas.js';
import { activitiesQuery, activitiesReply, listActivities } from './activities.js';
import { createFeed, feedQuery, feedReply, markFeedSeen } from './feed.js';
import { keepFollowingLive } from './live.js';

export function following(app, ctx) {
  keepFollowingLive(ctx);
  const listFeed = createFeed(ctx);

  app.get('/me/feed', {
    schema: {
      summary: 'The upcoming events and open listings of my groups, soonest first',
      querystring: feedQuery,
      response: { 200: feedReply },
    },
    handler: ({ userId, query }) => listFeed(userId, query),
  });

  app.post('/me/feed/seen', {
    schema: {
      summary: 'Note that I have looked at my feed',
      body: z.object({ until: cursorInstant.optional().describe('The feed’s `asOf`') }),
      response: { 204: noContent },
    },
    handler: withNoContent(({ userId, body }) => markFeedSeen(ctx, userId, body)),
  });

  app.get('/me/activities', {
    schema: {
      summary: 'My RSVPs, registrations, bookings and paid memberships',
      querystring: activitiesQuery,
      response: { 200: activitiesReply },
    },
    handler: ({ userId, query }) => listActivities(ctx, userId, query),
  });
}
