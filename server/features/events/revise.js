import { demandFuture } from '#core/refusal.js';
import { SETTING_NAMES } from '#core/schemas/events.js';
import { addMinutes, minutesBetween } from '#core/time.js';
import { fromWallClock, timeZoneAt, toInstant, toWallClock } from '#platform/timeZones.js';
import { checkSettings } from './fields.js';
import { distancesIn, layOut } from './schedule.js';

/** A zone that was the venue's own follows the venue; one that was chosen stays. */
function zoneAfter(event, { timeZone, lat, lng }) {
  if (timeZone) return timeZone;
  if (lat == null || lng == null) return event.timeZone;
  const wasTheVenues = event.lat === null || timeZoneAt(event.lat, event.lng) === event.timeZone;
  return wasTheVenues ? timeZoneAt(lat, lng) : event.timeZone;
}

/**
 * Returns the function that gives an event as it is after the changes. They were asked of the
 * `chosen` date; its series' other dates move by the same wall-clock amounts.
 */
export function planRevision(chosen, changes, now) {
  const zone = zoneAfter(chosen, changes);
  const start = changes.startsAt ? toInstant(changes.startsAt, zone) : chosen.startsAt;
  const shift = minutesBetween(
    toWallClock(chosen.startsAt, chosen.timeZone),
    toWallClock(start, zone),
  );
  const before = distancesIn(chosen, chosen);
  const asked = distancesIn(changes, { startsAt: start, timeZone: zone });
  const plain = SETTING_NAMES.filter((name) => changes[name] !== undefined);

  function startOf(event, timeZone) {
    if (event === chosen) return start;
    if (start === chosen.startsAt) return event.startsAt;
    return fromWallClock(addMinutes(toWallClock(event.startsAt, event.timeZone), shift), timeZone);
  }

  function distancesOf(event) {
    const distances = distancesIn(event, event);
    for (const [name, distance] of Object.entries(asked)) {
      const shifts = changes[name] !== null && before[name] !== null && distances[name] !== null;
      distances[name] = shifts ? distances[name] + (distance - before[name]) : distance;
    }
    return distances;
  }

  return (event) => {
    const timeZone = zoneAfter(event, changes);
    const startsAt = startOf(event, timeZone);
    if (startsAt !== event.startsAt) demandFuture('startsAt', startsAt, now);
    // A milestone that an edit moves into the past is dropped; one that is already due is kept.
    const handledUntil = event.dueAt > now ? now : event.handledUntil;
    const revised = {
      ...event,
      ...Object.fromEntries(plain.map((name) => [name, changes[name]])),
      ...layOut({ startsAt, timeZone, distances: distancesOf(event), handledUntil }),
      updatedAt: now,
    };
    checkSettings(revised);
    return revised;
  };
}
