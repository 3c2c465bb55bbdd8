import { toPage } from '#platform/http/paging.js';
import { sql } from '#platform/sql.js';
import { FIRST_ID, listOf, momentOf, namePattern } from './entries.js';

/** A page of one kind of item within the radius, nearest first. */
export async function listNearby({ db, clock }, kind, viewerId, query) {
  const { lat, lng, radiusKm, activityType, q, limit, cursor = [0, FIRST_ID] } = query;
  const { from, until = null, hasSpots = false } = query;
  const now = clock.now();
  const rows = await db.all(sql`
    select found.km as distance_km, ${kind.columns(viewerId)}
    from nearest_entries(
      ${listOf(kind, activityType)}, ${lat}, ${lng}, ${radiusKm}, ${namePattern(q)},
      ${momentOf(now, from)}, ${cursor[0]}, ${cursor[1]}, ${limit + 1}, ${until}, ${hasSpots}
    ) with ordinality found
    ${kind.joins(viewerId, now)}
    order by found.ordinality`);
  return toPage(rows.map(kind.toCard), limit, ({ distanceKm, id }) => [distanceKm, id]);
}
