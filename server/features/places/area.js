import * as z from 'zod';
import { latitude, longitude } from '#core/schemas/fields.js';
import { fromQuery } from '#platform/http/schemas.js';

const MIN_RADIUS_KM = 0.01;
const MAX_RADIUS_KM = 1000;
const RADIUS_MESSAGE = `Enter a radius from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km.`;

export const centerQuery = z.object({ lat: fromQuery(latitude), lng: fromQuery(longitude) });

export const areaQuery = centerQuery.extend({
  radiusKm: fromQuery(
    z.number(RADIUS_MESSAGE).min(MIN_RADIUS_KM, RADIUS_MESSAGE).max(MAX_RADIUS_KM, RADIUS_MESSAGE),
  ).default(25),
});
