import * as z from 'zod';
import { raw } from '#platform/sql.js';

export const venueTown = z
  .string()
  .nullable()
  .describe('Null if someone placed the pin. Otherwise the town in which to look for the venue');

/** SQL for the `venueTown` of the item with this alias, beside its `groups g`. */
export const venueTownOf = (item) =>
  raw(`case when ${item}.lat is null or (${item}.lat = g.lat and ${item}.lng = g.lng) then g.city
    when g.former_towns is not null then g.former_towns ->> (${item}.lat || ',' || ${item}.lng) end`);
