export const EARTH_RADIUS_KM = 6371;

const radians = (degrees) => (degrees * Math.PI) / 180;

/** The haversine distance between two `{ lat, lng }`. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The items within `radiusKm` of the area's centre, each with its `distanceKm` from there. */
export const withinRadius = (items, area) =>
  items
    .filter(({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng))
    .map((item) => ({ ...item, distanceKm: distanceKm(area, item) }))
    .filter((item) => item.distanceKm <= area.radiusKm);

/** How well a group suits someone: a point for each shared activity, and up to one for being near. */
export const matchScore = (group, interests, radiusKm) =>
  group.activityTypes.filter((type) => interests.includes(type)).length +
  (1 - group.distanceKm / radiusKm);
