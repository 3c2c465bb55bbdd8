import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm, matchScore, withinRadius } from './geo.js';

const km = (from, to) =>
  Math.round(distanceKm({ lat: from[0], lng: from[1] }, { lat: to[0], lng: to[1] }));

test('distances are those on a sphere of 6,371 km', () => {
  assert.equal(km([51.5074, -0.1278], [48.8566, 2.3522]), 344);
  assert.equal(km([0, 179.5], [0, -179.5]), 111);
  assert.equal(km([90, 0], [90, 120]), 0);
  assert.equal(km([30, 10], [-30, -170]), 20015);
});

test('what is beyond the radius, or has no position, is left out', () => {
  const items = [0.1, 0.2, null].map((lat) => ({ lat, lng: 0, distanceKm: 0 }));
  const kept = withinRadius(items, { lat: 0, lng: 0, radiusKm: 15 });
  assert.deepEqual(
    kept.map((item) => [item.lat, Math.round(item.distanceKm)]),
    [[0.1, 11]],
  );
});

test('the score is the shared activities plus a bonus for being near', () => {
  const group = { activityTypes: ['soccer', 'yoga', 'chess'], distanceKm: 5 };
  assert.equal(matchScore(group, ['yoga', 'soccer', 'tennis'], 20), 2.75);
  assert.equal(matchScore(group, [], 5), 0);
});
