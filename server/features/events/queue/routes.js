import * as z from 'zod';
import { capacity, rsvpChanges } from '#core/schemas/events.js';
import { sendCsv } from '#platform/http/csv.js';
import { pageOf, pageQuery, readCursor } from '#platform/http/paging.js';
import { fromQuery, ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorizeEvent } from '../access.js';
import { ANSWER_LISTS, countRoster } from './answers.js';
import { createQueueEntry } from './entry.js';
import { listHistory } from './history.js';
import { openingsJob, queueJob } from './job.js';
import {
  capacityPreview,
  historyLine,
  listedPerson,
  myAnswer,
  myRsvp,
  rosterCounts,
} from './replies.js';
import { listRoster, previewCapacity, ROSTER_KEY, ROSTER_LISTS, rosterAsTable } from './roster.js';
import { rosterRoutes } from './rosterRoutes.js';

const params = ids('id');

const rosterQuery = pageQuery().extend({
  answer: z.enum(Object.keys(ANSWER_LISTS), 'Choose "no" or "none".').optional(),
  list: z.enum(Object.keys(ROSTER_LISTS), 'Choose "going" or "waiting".').optional(),
  // Checked once the list is known, since each list has its own kind of cursor.
  cursor: z.string().optional(),
});

export function queueRoutes(app, ctx) {
  ctx.dueWork.add(queueJob);
  ctx.dueWork.add(openingsJob);
  const send = createQueueEntry(ctx);
  rosterRoutes(app, ctx, send);
  const eventFor = (level, request) =>
    authorizeEvent(ctx, level, request.params.id, request.userId);

  app.put('/events/:id/rsvp', {
    schema: {
      summary: 'RSVP, ask for a spot before the opening, or change my RSVP',
      params,
      body: rsvpChanges,
      response: { 200: myRsvp },
    },
    handler: ({ params, userId, body }) => send(params.id, { type: 'rsvp', userId, ...body }),
  });

  app.delete('/events/:id/rsvp', {
    schema: { summary: 'Cancel my RSVP', params, response: { 204: noContent } },
    handler: withNoContent(({ params, userId }) => send(params.id, { type: 'cancel', userId })),
  });

  app.put('/events/:id/decline', {
    schema: {
      summary: 'Answer “Can’t go”, which also cancels my RSVP or my ask',
      params,
      response: { 200: z.object({ eventId: z.string(), myAnswer }) },
    },
    async handler({ params, userId }) {
      await send(params.id, { type: 'decline', userId });
      return { eventId: params.id, myAnswer: 'no' };
    },
  });

  app.post('/events/:id/confirm', {
    schema: { summary: 'Say “I’m coming”', params, response: { 200: myRsvp } },
    handler: ({ params, userId }) => send(params.id, { type: 'confirm', userId }),
  });

  app.get('/events/:id/rsvps', {
    schema: {
      summary:
        'Who is going and, for organizers, who is held, waiting or asking, or has an `answer`',
      params,
      querystring: rosterQuery,
      response: { 200: pageOf(listedPerson) },
    },
    async handler(request) {
      const { answer } = request.query;
      const { list, key } = ANSWER_LISTS[answer] ?? { list: listRoster, key: ROSTER_KEY };
      const cursor = readCursor(request.query.cursor, key);
      const event = await eventFor(answer ? 'organizer' : 'view', request);
      return list(ctx, event, { ...request.query, cursor });
    },
  });

  app.get('/events/:id/rsvp-counts', {
    schema: {
      summary: 'The size of each list of the roster',
      params,
      response: { 200: rosterCounts },
    },
    handler: async (request) => countRoster(ctx, await eventFor('organizer', request)),
  });

  app.get('/events/:id/rsvps.csv', {
    schema: { summary: 'The roster as a spreadsheet', params },
    handler: async (request, reply) =>
      sendCsv(reply, await rosterAsTable(ctx, await eventFor('organizer', request))),
  });

  app.get('/events/:id/capacity-preview', {
    schema: {
      summary: 'Who would get in with another capacity, or with no limit',
      params,
      querystring: z.object({ capacity: fromQuery(capacity).optional() }),
      response: { 200: capacityPreview },
    },
    handler: async (request) =>
      previewCapacity(ctx, await eventFor('organizer', request), request.query.capacity),
  });

  app.get('/events/:id/history', {
    schema: {
      summary: 'Changes to the queue, newest first: all for organizers, else my own',
      params,
      querystring: pageQuery(z.int()),
      response: { 200: pageOf(historyLine) },
    },
    handler: async (request) =>
      listHistory(ctx, await eventFor('view', request), request.userId, request.query),
  });
}
