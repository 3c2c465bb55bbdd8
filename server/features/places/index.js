import * as z from 'zod';
import { ACTIVITY_TYPES } from '#core/activityTypes.js';
import { line } from '#core/schemas/fields.js';
import { pageOf, pageQuery } from '#platform/http/paging.js';
import { areaQuery, centerQuery } from './area.js';
import { citiesNear, nearestCity } from './cities.js';
import { searchPlaces } from './search.js';

const place = z.object({
  label: z.string(),
  name: z.string(),
  country: z.string().describe('ISO 3166 code'),
  population: z.int(),
  lat: z.number(),
  lng: z.number(),
});

const { limit } = pageQuery().shape;
const config = { auth: 'none' };
const onlyPage = (items) => ({ items, next: null });

export function places(app) {
  app.get('/activity-types', {
    config,
    schema: {
      summary: 'Every activity type',
      response: {
        200: pageOf(z.object({ id: z.string(), label: z.string(), aliases: z.array(z.string()) })),
      },
    },
    handler: async () => onlyPage(ACTIVITY_TYPES),
  });

  app.get('/places', {
    config,
    schema: {
      summary: 'Find a town by name, best match first',
      querystring: z.object({ q: line('a place', { max: 100 }), limit }),
      response: { 200: pageOf(place) },
    },
    handler: ({ query }) => searchPlaces(query).then(onlyPage),
  });

  app.get('/places/near', {
    config,
    schema: {
      summary: 'The biggest towns round a position',
      querystring: areaQuery.extend({ limit }),
      response: { 200: pageOf(place) },
    },
    handler: ({ query }) => citiesNear(query).then(onlyPage),
  });

  app.get('/places/nearest', {
    config,
    schema: {
      summary: 'The town that a position is in, or nearest to',
      querystring: centerQuery,
      response: { 200: place },
    },
    handler: ({ query }) => nearestCity(query.lat, query.lng),
  });
}
