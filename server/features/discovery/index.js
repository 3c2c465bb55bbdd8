import * as z from 'zod';
import { activityType, id, line, when } from '#core/schemas/fields.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { areaQuery } from '../places/area.js';
import { sweepChore } from './entries.js';
import { EVENT, EXPERIENCE, GROUP, LISTING } from './kinds.js';
import { listMatched } from './matched.js';
import { createNearbyList } from './nearby.js';
import { ABOVE_ANY_COUNT, listPopular, recountJob } from './popular.js';

const measure = z.number().min(0);
const count = z.int().min(0).max(ABOVE_ANY_COUNT);

const filters = {
  activityType: z.preprocess((value) => value || undefined, activityType.optional()),
  q: line('a name', { max: 100 }).optional().describe("Part of the group's name"),
};

// In a query string, the + of an offset arrives as a space unless it was encoded.
const instant = z
  .string()
  .overwrite((value) => value.replace(/ (?=\d\d:\d\d$)/, '+'))
  .regex(/(Z|[+-]\d\d:\d\d)$/, 'Enter a time with its zone, such as 2027-03-10T19:00Z.')
  .pipe(when);

const eventFilters = {
  ...filters,
  from: instant.optional().describe('It starts at this instant or later'),
  until: instant.optional().describe('It starts before this instant'),
  hasSpots: z.stringbool({ error: 'Use true or false.' }).optional().describe('It is not full'),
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
    const listNearby = createNearbyList(ctx, kind);
    app.get(`/${kind.name}s`, {
      config,
      schema: {
        summary: `Public ${kind.name}s within a radius, nearest first`,
        querystring: pagedArea(measure, id).extend(kind === EVENT ? eventFilters : filters),
        response: pageOfCards(kind),
      },
      handler: ({ userId, query }) => listNearby(userId, query),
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
      querystring: pagedArea(count, measure, id).extend(eventFilters),
      response: pageOfCards(EVENT, { recentRsvps: z.int() }),
    },
    handler: ({ userId, query }) => listPopular(ctx, userId, query),
  });
}
