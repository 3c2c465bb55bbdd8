import * as z from 'zod';
import { addedWeeks } from '#core/schemas/events.js';
import { createOnce } from '#platform/http/createOnce.js';
import { ids, instant } from '#platform/http/schemas.js';
import { eventDetail, getEvent } from './read.js';
import { addWeeks, describeSeries } from './addWeeks.js';
import { endingJob } from './series/ending.js';
import { authorizeSeries } from './series/store.js';

const params = ids('id');

const seriesReply = z.object({
  id: z.string(),
  groupId: z.string(),
  title: z.string(),
  datesLeft: z.int(),
  maxWeeks: z.int().describe('How many weeks can be added'),
  nextStartsAt: instant.describe('The start of the first date that would be added'),
  nextUtcOffsetMinutes: z.int(),
});

export function seriesRoutes(app, ctx) {
  ctx.dueWork.add(endingJob);
  const seriesFor = ({ params, userId }) => authorizeSeries(ctx, 'organizer', params.id, userId);

  app.get('/series/:id', {
    schema: { summary: 'How a weekly series would go on', params, response: { 200: seriesReply } },
    handler: async (request) => describeSeries(ctx, await seriesFor(request)),
  });

  app.post('/series/:id/dates', {
    schema: {
      summary: 'Add weeks to a series, and get the first new date',
      params,
      body: addedWeeks,
      response: { 201: eventDetail },
    },
    handler(request, reply) {
      const { params, userId, body } = request;
      return createOnce(request, reply, {
        create: (id) => addWeeks(ctx, { id, seriesId: params.id, userId, weeks: body.weeks }),
        read: (id) => getEvent(ctx, id, userId),
        authorize: () => seriesFor(request),
      });
    },
  });
}
