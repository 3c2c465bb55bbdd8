import * as z from 'zod';
import { cancellation, eventChanges, newEvent } from '#core/schemas/events.js';
import { id } from '#core/schemas/fields.js';
import { createOnce } from '#platform/http/createOnce.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorize, needsLevel } from '../groups/access.js';
import { cancelEvent } from './cancel.js';
import { eventCard } from './card.js';
import { createEvent } from './create.js';
import { editEvent, previewEdit } from './edit.js';
import { handoverRoute } from './handover.js';
import { streamEvents } from './live.js';
import { messageRoutes } from './messages.js';
import { milestonesJob } from './milestones.js';
import { nudgeRoute } from './nudge.js';
import { queueRoutes } from './queue/routes.js';
import { turnsRoutes } from './turns/routes.js';
import { eventDetail, getEvent, listGroupEvents, listVenues } from './read.js';
import { restoreEvent } from './restore.js';
import { seriesRoutes } from './seriesRoutes.js';

const params = ids('id');
const scoped = z.object({
  scope: z.enum(['this', 'following'], 'Choose "this" or "following".').default('this'),
});
const differing = z
  .array(
    eventCard
      .pick({ id: true, title: true, startsAt: true, utcOffsetMinutes: true })
      .extend({ fields: z.array(z.string()) }),
  )
  .describe('The later dates that keep these fields, since they were given them for themselves');
const editOf = ({ params, userId, query, body }) => ({
  eventId: params.id,
  userId,
  scope: query.scope,
  changes: body,
});
const venue = z.object({
  label: z.string(),
  link: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});

export function events(app, ctx) {
  ctx.dueWork.add(milestonesJob);
  streamEvents(ctx);
  queueRoutes(app, ctx);
  turnsRoutes(app, ctx);
  handoverRoute(app, ctx);
  messageRoutes(app, ctx);
  nudgeRoute(app, ctx);
  seriesRoutes(app, ctx);

  app.post('/groups/:id/events', {
    schema: {
      summary: 'Post an event or a weekly series',
      params,
      body: newEvent,
      response: { 201: eventDetail },
    },
    handler(request, reply) {
      const { params, userId, body: fields } = request;
      return createOnce(request, reply, {
        create: (id) => createEvent(ctx, { id, groupId: params.id, userId, fields }),
        read: (id) => getEvent(ctx, id, userId),
        authorize: needsLevel(ctx, 'organizer', request),
      });
    },
  });

  app.get('/groups/:id/events', {
    config: { auth: 'optional' },
    schema: {
      summary: 'A group’s upcoming events, soonest first, or its past ones',
      params,
      querystring: pageQuery(cursorInstant, id).extend({
        when: z.enum(['upcoming', 'past'], 'Choose "upcoming" or "past".').default('upcoming'),
        seriesId: id.optional(),
      }),
      response: { 200: pageOf(eventCard) },
    },
    async handler({ params, userId, query }) {
      const standing = await authorize(ctx, 'view', params.id, userId);
      return listGroupEvents(ctx, standing, userId, query);
    },
  });

  app.get('/groups/:id/venues', {
    schema: { summary: 'Venues that the group has used', params, response: { 200: pageOf(venue) } },
    async handler({ params, userId }) {
      await authorize(ctx, 'organizer', params.id, userId);
      return listVenues(ctx, params.id);
    },
  });

  app.get('/events/:id', {
    config: { auth: 'optional' },
    schema: { summary: 'An event', params, response: { 200: eventDetail } },
    handler: ({ params, userId }) => getEvent(ctx, params.id, userId),
  });

  app.patch('/events/:id', {
    schema: {
      summary: 'Change an event, or it and its series’ later dates',
      params,
      querystring: scoped,
      body: eventChanges,
      response: { 200: eventDetail.extend({ differing }) },
    },
    async handler(request) {
      const outcome = await editEvent(ctx, editOf(request));
      return { ...(await getEvent(ctx, request.params.id, request.userId)), ...outcome };
    },
  });

  app.post('/events/:id/edit-preview', {
    schema: {
      summary: 'What the same PATCH would do, without saving it',
      params,
      querystring: scoped,
      body: eventChanges,
      response: { 200: z.object({ dateCount: z.int(), differing }) },
    },
    handler: (request) => previewEdit(ctx, editOf(request)),
  });

  app.post('/events/:id/restore', {
    schema: { summary: 'Put a called-off date back on', params, response: { 200: eventDetail } },
    async handler({ params, userId }) {
      await restoreEvent(ctx, { eventId: params.id, userId });
      return getEvent(ctx, params.id, userId);
    },
  });

  app.delete('/events/:id', {
    schema: {
      summary: 'Cancel an event, or it and its series’ later dates',
      params,
      querystring: scoped,
      body: cancellation,
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId, query, body }) =>
      cancelEvent(ctx, { eventId: params.id, userId, scope: query.scope, note: body.note }),
    ),
  });
}
