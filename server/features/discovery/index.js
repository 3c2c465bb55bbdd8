import * as z from 'zod';
import { activityType, id, line } from '#core/schemas/fields.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { areaQuery } from '../places/area.js';
import { sweepChore } from './entries.js';
import { EVENT, EXPERIENCE, GROUP, LISTING } from './kinds.js';
import { listMatched } from './matched.js';
import { listNearby } from './nearby.js';
import { ABOVE_ANY_COUNT, listPopular, recountJob } from './popular.js';

const measure = z.number().min(0);
const count = z.int().min(0).max(ABOVE_ANY_COUNT);

const filters = {
  activityType: z.preprocess((value) => value || undefined, activityType.optional()),
  q: line('a name', { max: 100 }).optional().describe("Part of the group's name"),
};

const pagedArea = (...cursorKey) => areaQuery.extend(pageQuery(...cursorKey).shape);

const pageOfCards = (kind, more) => ({
  200: pageOf(kind.card.extend({ distanceKm: z.number(), ...more })),
});

const config = { auth: 'optional' };

export function discovery(app, ctx) {
  ctx.dueWork.add(recountJob);
  ctx.dueWork.addChore(sweepChore);

  for (const kind of [GROUP, EVENT, LISTING, EXPERIENCE]) {
    app.get(`/${kind.name}s`, {
      config,
      schema: {
        summary: `Public ${kind.name}s within a radius, nearest first`,
        querystring: pagedArea(measure, id).extend(filters),
        response: pageOfCards(kind),
      },
      handler: ({ userId, query }) => listNearby(ctx, kind, userId, query),
    });
  }

  app.get('/groups/matched', {
    config,
    schema: {
      summary: 'Groups within a radius, best match for my interests first',
      querystring: pagedArea(measure, count, id),
      response: pageOfCards(GROUP, { score: z.number() }),
    },
    handler: ({ userId, query }) => listMatched(ctx, userId, query),
  });

  app.get('/events/popular', {
    config,
    schema: {
      summary: 'Events within a radius, by their RSVPs of the last 7 days',
      querystring: pagedArea(count, measure, id).extend(filters),
      response: pageOfCards(EVENT, { recentRsvps: z.int() }),
    },
    handler: ({ userId, query }) => listPopular(ctx, userId, query),
  });
}
