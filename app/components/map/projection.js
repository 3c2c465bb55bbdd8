import { EARTH_RADIUS_KM } from '@activity-group-events/core/geo.js';

// Web Mercator, as tile servers use it. A view is `{lat, lng, zoom, width, height}`: its middle,
// its zoom level, which need not be whole, and its size in points.

const TILE = 256;
const MAX_LAT = 85;
const MIN_ZOOM = 4;
const MAX_ZOOM = 18;
const EDGE = 44;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);
const radiansOf = (lat) => (clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180;
const worldSize = (zoom) => TILE * 2 ** zoom;

/** The short way round, so that the antimeridian is no edge. */
const wrap = (turns) => turns - Math.round(turns);

const toWorld = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(radiansOf(lat))) / (2 * Math.PI),
});

export const pointsPerKm = ({ lat, zoom }) =>
  worldSize(zoom) / (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(radiansOf(lat)));

export const pointsPerDegree = ({ zoom }) => worldSize(zoom) / 360;

/** The zoom level at which so many degrees of longitude fill the width. */
export const zoomOf = (width, degrees) => Math.log2((width * 360) / degrees / TILE);

export function toScreen(view, position) {
  const [middle, world] = [toWorld(view), toWorld(position)];
  return {
    x: view.width / 2 + wrap(world.x - middle.x) * worldSize(view.zoom),
    y: view.height / 2 + (world.y - middle.y) * worldSize(view.zoom),
  };
}

export function toPosition(view, { x, y }) {
  const middle = toWorld(view);
  const east = middle.x + (x - view.width / 2) / worldSize(view.zoom);
  const south = middle.y + (y - view.height / 2) / worldSize(view.zoom);
  const lat = (Math.atan(Math.sinh((0.5 - south) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat: clamp(lat, -MAX_LAT, MAX_LAT), lng: wrap(east - 0.5) * 360 };
}

export const isInView = (view, { x, y }) => x >= 0 && y >= 0 && x <= view.width && y <= view.height;

export const panned = (view, dx, dy) => ({
  ...view,
  ...toPosition(view, { x: view.width / 2 - dx, y: view.height / 2 - dy }),
});

export const zoomed = (view, levels) => ({
  ...view,
  zoom: clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM),
});

/** The closest view that shows the centre, every pin, and at least `spanKm` from edge to edge. */
export function fitView(size, center, pins, spanKm) {
  const world = { ...size, lat: center.lat, lng: center.lng, zoom: 0 };
  const points = [center, ...pins].map((position) => toScreen(world, position));
  const extent = (axis, room) => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const span = Math.max(high - low, spanKm * pointsPerKm(world));
    return { middle: (low + high) / 2, levels: Math.log2(Math.max(room - 2 * EDGE, EDGE) / span) };
  };
  const [across, down] = [extent('x', size.width), extent('y', size.height)];
  const middle = toPosition(world, { x: across.middle, y: down.middle });
  return zoomed({ ...world, ...middle }, Math.min(across.levels, down.levels));
}

/** The squares of a tile server's grid that cover the view, with their places on screen. */
export function tilesOf(view) {
  const z = Math.round(view.zoom);
  const count = 2 ** z;
  const side = worldSize(view.zoom) / count;
  const middle = toWorld(view);
  const left = view.width / 2 - middle.x * count * side;
  const top = view.height / 2 - middle.y * count * side;
  const tiles = [];
  for (let x = Math.floor(-left / side); left + x * side < view.width; x++) {
    for (let y = Math.max(Math.floor(-top / side), 0); y < count; y++) {
      if (top + y * side >= view.height) break;
      const frame = { left: left + x * side, top: top + y * side, width: side, height: side };
      tiles.push({ z, x: (x + count) % count, y, frame });
    }
  }
  return tiles;
}

/** Pins that would cover each other become one bunch, `{x, y, pins}`, at the first one's place. */
export function bunchPins(view, pins, apart) {
  const bunches = [];
  for (const pin of pins) {
    const { x, y } = toScreen(view, pin);
    const near = bunches.find((bunch) => Math.hypot(bunch.x - x, bunch.y - y) < apart);
    if (near) near.pins.push(pin);
    else bunches.push({ x, y, pins: [pin] });
  }
  return bunches;
}
