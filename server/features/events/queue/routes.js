import * as z from 'zod';
import { notFound } from '#core/refusal.js';
import { capacity, rosterAddition, rosterMarks, rsvpChanges } from '#core/schemas/events.js';
import { createOnce } from '#platform/http/createOnce.js';
import { sendCsv } from '#platform/http/csv.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { fromQuery, ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorizeEvent } from '../access.js';
import { createQueueEntry } from './entry.js';
import { listHistory } from './history.js';
import { openingsJob, queueJob } from './job.js';
import { readRsvp } from './store.js';
import { capacityPreview, historyLine, myRsvp, rosterEntry } from './replies.js';
import { listRoster, previewCapacity, rosterAsTable } from './roster.js';

const params = ids('id');
const personParams = ids('id', 'userId');

export function queueRoutes(app, ctx) {
  ctx.dueWork.add(queueJob);
  ctx.dueWork.add(openingsJob);
  const send = createQueueEntry(ctx);
  const eventFor = (level, request) =>
    authorizeEvent(ctx, level, request.params.id, request.userId);

  app.put('/events/:id/rsvp', {
    schema: {
      summary: 'RSVP, or change my RSVP',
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

  app.get('/events/:id/rsvps', {
    schema: {
      summary: 'Who is going and, for organizers, who is held or waiting',
      params,
      querystring: pageQuery(z.int().min(1).max(3), z.int()),
      response: { 200: pageOf(rosterEntry) },
    },
    handler: async (request) => listRoster(ctx, await eventFor('view', request), request.query),
  });

  app.get('/events/:id/rsvps.csv', {
    schema: { summary: 'The roster as a spreadsheet', params },
    handler: async (request, reply) =>
      sendCsv(reply, await rosterAsTable(ctx, await eventFor('organizer', request))),
  });

  app.post('/events/:id/rsvps', {
    schema: {
      summary: 'Add a member or a named guest, through the queue',
      params,
      body: rosterAddition,
      response: { 201: rosterEntry },
    },
    async handler(request, reply) {
      const { id } = await eventFor('organizer', request);
      const { userId, ...party } = request.body;
      const add = (personId) =>
        send(id, { type: 'add', personId, ...party, actorId: request.userId });
      if (userId) return reply.code(201).send(await add(userId));
      return createOnce(request, reply, {
        create: add,
        read: async (guestId) =>
          (await readRsvp(ctx, id, guestId)) ?? Promise.reject(notFound('RSVP')),
        authorize: () => eventFor('organizer', request),
      });
    },
  });

  app.patch('/events/:id/rsvps/:userId', {
    schema: {
      summary: 'Tick Here or Paid, or move someone to the front',
      params: personParams,
      body: rosterMarks,
      response: { 200: rosterEntry },
    },
    async handler(request) {
      const { id } = await eventFor('organizer', request);
      const { params, body, userId: actorId } = request;
      return send(id, { type: 'mark', personId: params.userId, ...body, actorId });
    },
  });

  app.delete('/events/:id/rsvps/:userId', {
    schema: {
      summary: 'Take someone off the event',
      params: personParams,
      response: { 204: noContent },
    },
    handler: withNoContent(async (request) => {
      const { id } = await eventFor('organizer', request);
      const personIds = [request.params.userId];
      await send(id, { type: 'remove', personIds, reason: 'organizer', actorId: request.userId });
    }),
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
