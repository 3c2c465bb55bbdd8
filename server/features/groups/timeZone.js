import { sql } from '#platform/sql.js';
import { timeZoneAt } from '#platform/timeZones.js';

/** The time zone of an item's venue, or of its group where it has no position. */
export async function timeZoneOf({ db }, { groupId, lat, lng }) {
  if (lat != null) return timeZoneAt(lat, lng);
  const group = await db.one(sql`select lat, lng from groups where id = ${groupId}`);
  return group.lat === null ? 'UTC' : timeZoneAt(group.lat, group.lng);
}
