import { fork } from 'node:child_process';
import { distanceKm, EARTH_RADIUS_KM } from '#core/geo.js';

// The list is packed into columns, and a city is its number in them. The biggest comes first.

const KM_PER_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;
const PEOPLE_PER_KM2 = 10_000;
const LANDMARK_POPULATION = 20_000;

const PACKER = new URL('./packCities.js', import.meta.url);

/** Each part is packed when it is first needed, so that it never slows the start. */
function loaderOf(part) {
  let loading;
  return () =>
    (loading ??= new Promise((resolve, reject) => {
      fork(PACKER, [part], { execArgv: [], serialization: 'advanced' })
        .once('message', resolve)
        .once('error', reject)
        .once('close', () => reject(new Error('The city list could not be read.')));
    }).catch((error) => {
      loading = undefined;
      throw error;
    }));
}

export const loadCities = loaderOf('cities');
export const loadIndexes = loaderOf('indexes');

export const textAt = ({ bytes, starts }, index) =>
  bytes.toString('utf8', starts[index], starts[index + 1]);

/** The first index below `length` that passes a test which, once passed, stays passed. */
export function firstIndex(length, passes) {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

const positionOf = (cities, city) => ({ lat: cities.lat[city], lng: cities.lng[city] });

function citiesWithin(cities, center, radiusKm, accepts = () => true) {
  const { southToNorth, lat } = cities;
  const from = (limit) => firstIndex(lat.length, (index) => lat[southToNorth[index]] >= limit);
  const degrees = radiusKm / KM_PER_DEGREE;
  const found = [];
  for (const city of southToNorth.subarray(
    from(center.lat - degrees),
    from(center.lat + degrees),
  )) {
    if (!accepts(city)) continue;
    const km = distanceKm(center, positionOf(cities, city));
    if (km <= radiusKm) found.push({ city, km });
  }
  return found;
}

function closest(cities, center, accepts) {
  for (let radiusKm = 20; ; radiusKm *= 4) {
    const found = citiesWithin(cities, center, radiusKm, accepts);
    if (found.length > 0) return found.reduce((a, b) => (b.km < a.km ? b : a)).city;
  }
}

/** A city as the API gives it. Of namesakes in one region, the smaller say what they are near. */
export function toPlace(cities, city) {
  const name = textAt(cities.names, city);
  const position = positionOf(cities, city);
  const { country, label } = cities.regions[cities.region[city]];
  const isLandmark = (other) =>
    cities.population[other] >= LANDMARK_POPULATION && textAt(cities.names, other) !== name;
  const hint = cities.hasBiggerNamesake[city]
    ? ` (near ${textAt(cities.names, closest(cities, position, isLandmark))})`
    : '';
  const population = cities.population[city];
  return { label: `${name}${hint}, ${label}`, name, country, population, ...position };
}

/** The towns within the radius, biggest first. */
export async function citiesNear({ radiusKm, limit, ...center }) {
  const cities = await loadCities();
  return citiesWithin(cities, center, radiusKm)
    .sort((a, b) => a.city - b.city)
    .slice(0, limit)
    .map(({ city }) => toPlace(cities, city));
}

/**
 * Resolves to `{ label, name, country, population, lat, lng }` of the town that a position is in
 * or nearest to. Within a big city that is the city, and not the district whose centre is closest.
 */
export async function nearestCity(lat, lng) {
  const cities = await loadCities();
  const nearest = closest(cities, { lat, lng });
  const extentKm = (city) => Math.sqrt(cities.population[city] / PEOPLE_PER_KM2 / Math.PI);
  const sameRegion = (city) => cities.region[city] === cities.region[nearest];
  const covering = citiesWithin(cities, { lat, lng }, extentKm(0), sameRegion)
    .filter(({ city, km }) => km <= extentKm(city))
    .map(({ city }) => city);
  return toPlace(cities, Math.min(nearest, ...covering));
}
