import * as z from 'zod';
import { id } from '#core/schemas/fields.js';
import { cursorInstant, pageOf, pageQuery } from '#platform/http/paging.js';
import { ids, noContent, withNoContent } from '#platform/http/schemas.js';
import { authorizeSeries } from '../series/store.js';
import { getEveryWeek, lapsedPlayersJob, turnOff, turnOn } from './everyWeek.js';
import { listRegulars, markRegular, unmarkRegular } from './regulars.js';

const params = ids('id');
const personParams = ids('id', 'userId');

const everyWeek = z.object({
  everyWeek: z.boolean(),
  isRegular: z.boolean(),
  rsvpCount: z.int().describe('Upcoming RSVPs that every week made, asks apart'),
});

const regular = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  everyWeek: z.boolean().describe('False if they turned it off'),
});

const regulars = pageOf(regular).extend({
  count: z.int(),
  capacity: z.int().nullable().describe('Of the next date'),
  spotsForOthers: z.int().nullable(),
});

const changeOf = ({ params, userId }) => ({
  seriesId: params.id,
  userId: params.userId,
  actorId: userId,
});

export function turnsRoutes(app, ctx) {
  ctx.dueWork.add(lapsedPlayersJob);

  app.get('/series/:id/every-week', {
    schema: {
      summary: 'Whether I am in a series every week',
      params,
      response: { 200: everyWeek },
    },
    async handler({ params, userId }) {
      await authorizeSeries(ctx, 'member', params.id, userId);
      return getEveryWeek(ctx, params.id, userId);
    },
  });

  app.put('/series/:id/every-week', {
    schema: { summary: 'Be in a series every week', params, response: { 200: everyWeek } },
    async handler({ params, userId }) {
      await turnOn(ctx, params.id, userId);
      return getEveryWeek(ctx, params.id, userId);
    },
  });

  app.delete('/series/:id/every-week', {
    schema: {
      summary: 'Stop being in a series every week',
      params,
      querystring: z.object({
        cancelRsvps: z
          .enum(['true', 'false'], 'Choose true or false.')
          .optional()
          .describe('Also cancels the RSVPs that it made'),
      }),
      response: { 204: noContent },
    },
    handler: withNoContent(({ params, userId, query }) =>
      turnOff(ctx, params.id, userId, { cancelRsvps: query.cancelRsvps === 'true' }),
    ),
  });

  app.get('/series/:id/regulars', {
    schema: {
      summary: 'A series’ regulars, and the spots that remain for the others',
      params,
      querystring: pageQuery(cursorInstant, id),
      response: { 200: regulars },
    },
    async handler({ params, userId, query }) {
      await authorizeSeries(ctx, 'organizer', params.id, userId);
      return listRegulars(ctx, params.id, query);
    },
  });

  app.put('/series/:id/regulars/:userId', {
    schema: {
      summary: 'Make a member a regular',
      params: personParams,
      response: { 200: regular },
    },
    handler: (request) => markRegular(ctx, changeOf(request)),
  });

  app.delete('/series/:id/regulars/:userId', {
    schema: {
      summary: 'Take a member off the regulars',
      params: personParams,
      response: { 204: noContent },
    },
    handler: withNoContent((request) => unmarkRegular(ctx, changeOf(request))),
  });
}
