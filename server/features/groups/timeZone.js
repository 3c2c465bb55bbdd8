import { sql } from '#platform/sql.js';
import { fromWallClock, timeZoneAt, toWallClock } from '#platform/timeZones.js';

/** The time zone of an item's venue, or of its group where it has no position. */
export async function timeZoneOf({ db }, { groupId, lat, lng }) {
  if (lat != null) return timeZoneAt(lat, lng);
  const group = await db.one(sql`select lat, lng from groups where id = ${groupId}`);
  return group.lat === null ? 'UTC' : timeZoneAt(group.lat, group.lng);
}

/** An item's time after an edit. When its pin moves to another zone, 19:00 stays 19:00 at the venue. */
export function followingPin(time, before, after) {
  const hasMoved = after.lat !== before.lat || after.lng !== before.lng;
  return hasMoved && after.timeZone !== before.timeZone
    ? fromWallClock(toWallClock(time, before.timeZone), after.timeZone)
    : time;
}
