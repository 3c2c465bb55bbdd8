import * as z from 'zod';
import { isOn } from '#core/queue/spots.js';
import { notFound } from '#core/refusal.js';
import { rosterAddition, rosterAdditions, rosterMarks, rosterTicks } from '#core/schemas/events.js';
import { createOnce, idFrom } from '#platform/http/createOnce.js';
import { pageOf } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorizeEvent } from '../access.js';
import { applyToQueue } from './entry.js';
import { rosterEntry } from './replies.js';
import { readRsvp } from './store.js';

const params = ids('id');
const personParams = ids('id', 'userId');

/** The guests get their ids from the request's own, so that a repeat adds nobody again. */
const peopleIn = ({ userIds = [], guestNames = [] }, requestId) => [
  ...[...new Set(userIds)].map((personId) => ({ personId })),
  ...guestNames.map((guestName, index) => ({
    personId: idFrom(`${requestId} ${index}`),
    guestName,
  })),
];

/** How organizers change a roster. `send` is the queue's entry. */
export function rosterRoutes(app, ctx, send) {
  // Asked before the lock too, so that someone without the right cannot hold up the queue.
  const authorize = ({ params, userId }) => authorizeEvent(ctx, 'organizer', params.id, userId);
  const byOrganizer = ({ userId }, command) => ({ ...command, byOrganizer: true, actorId: userId });

  async function order(request, command) {
    await authorize(request);
    return send(request.params.id, byOrganizer(request, command));
  }

  async function readAdded(eventId, personId) {
    const rsvp = await readRsvp(ctx, eventId, personId);
    if (!rsvp || (rsvp.userId && !isOn(rsvp))) throw notFound('RSVP');
    return rsvp;
  }

  app.post('/events/:id/rsvps', {
    schema: {
      summary: 'Add a member or a named guest: through the queue, or from the start as a walk-up',
      params,
      body: rosterAddition,
      response: { 201: rosterEntry },
    },
    async handler(request, reply) {
      const { userId, ...party } = request.body;
      const add = (personId) => order(request, { type: 'add', personId, ...party });
      if (userId) return reply.code(201).send(await add(userId));
      return createOnce(request, reply, {
        create: add,
        read: (personId) => readAdded(request.params.id, personId),
        authorize: () => authorize(request),
      });
    },
  });

  app.post('/events/:id/rsvps/several', {
    schema: {
      summary: 'Add several members and named guests, all or none',
      params,
      body: rosterAdditions,
      response: { 201: pageOf(rosterEntry) },
    },
    async handler(request, reply) {
      const { id: eventId } = await authorize(request);
      async function addAll(tx, people) {
        const commands = people.map((person) => byOrganizer(request, { type: 'add', ...person }));
        const refused = (await applyToQueue(tx, eventId, commands)).find(({ refusal }) => refusal);
        if (refused) throw refused.refusal;
      }
      return createOnce(request, reply, {
        create: (id) => ctx.transaction((tx) => addAll(tx, peopleIn(request.body, id))),
        async read(id) {
          const items = [];
          for (const { personId } of peopleIn(request.body, id)) {
            items.push(await readAdded(eventId, personId));
          }
          return { items, next: null };
        },
        authorize: () => authorize(request),
      });
    },
  });

  app.patch('/events/:id/rsvps', {
    schema: {
      summary: 'Tick Here or Paid for everyone going, or for several of them',
      params,
      body: rosterTicks,
      response: { 200: z.object({ count: z.int() }) },
    },
    handler: async (request) => ({
      count: (await order(request, { type: 'markGoing', ...request.body })).length,
    }),
  });

  app.patch('/events/:id/rsvps/:userId', {
    schema: {
      summary: 'Tick Here or Paid, move someone to the front, or from the start let them in',
      params: personParams,
      body: rosterMarks,
      response: { 200: rosterEntry },
    },
    handler: (request) =>
      order(request, { type: 'mark', personId: request.params.userId, ...request.body }),
  });

  app.delete('/events/:id/rsvps/:userId', {
    schema: {
      summary: 'Take someone off the event',
      params: personParams,
      response: { 204: noContent },
    },
    handler: withNoContent((request) =>
      order(request, { type: 'remove', personIds: [request.params.userId], reason: 'organizer' }),
    ),
  });
}
