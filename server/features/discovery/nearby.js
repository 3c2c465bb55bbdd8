import { toPage } from '#platform/http/paging.js';
import { readTogether } from '#platform/readTogether.js';
import { sql } from '#platform/sql.js';
import { FIRST_ID, listOf, momentOf, namePattern } from './entries.js';

const WHO_AND_WHERE = { viewerId: 'uuid', lat: 'float8', lng: 'float8', radiusKm: 'float8' };

function nearest(kind, search, now) {
  const { lat, lng, radiusKm, activityType, q, limit, cursor = [0, FIRST_ID] } = search;
  const { from, until = null, hasSpots = false } = search;
  const viewerId = search.isSignedIn ? search.viewerId : null;
  return sql`
    select found.km as distance_km, ${kind.columns(viewerId)}
    from nearest_entries(
      ${listOf(kind, activityType)}, ${lat}, ${lng}, ${radiusKm}, ${namePattern(q)},
      ${momentOf(now, from)}, ${cursor[0]}, ${cursor[1]}, ${limit + 1}, ${until}, ${hasSpots}
    ) with ordinality found
    ${kind.joins(viewerId, now)}
    order by found.ordinality`;
}

/** Returns `listNearby(viewerId, query)`: a page of the kind's items within the radius, nearest first. */
export function createNearbyList({ db, clock }, kind) {
  const read = readTogether(db, WHO_AND_WHERE, (search) => nearest(kind, search, clock.now()));
  return async function listNearby(viewerId, query) {
    const rows = await read({ ...query, viewerId, isSignedIn: viewerId !== null });
    return toPage(rows.map(kind.toCard), query.limit, ({ distanceKm, id }) => [distanceKm, id]);
  };
}
