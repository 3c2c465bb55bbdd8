import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm } from '#core/geo.js';
import { startTestServer } from '#testing/server.js';

const { visitor } = await startTestServer();

const labelsFor = async (q) =>
  (await visitor.get(`/places?q=${encodeURIComponent(q)}`)).items.map(({ label }) => label);

test('the catalogue has at least 100 activity types, on one page', async () => {
  const { items, next } = await visitor.get('/activity-types');
  assert.ok(items.length >= 100);
  assert.deepEqual([items[0].id, items[0].label, next], ['soccer', 'Soccer', null]);
  assert.ok(items[0].aliases.includes('football'));
});

test('a place is found however people type it', async () => {
  const firstMatches = {
    lon: 'London, England, United Kingdom',
    '  ZURICH ': 'Zürich, Switzerland',
    'sao  paulo': 'São Paulo, Brazil',
    Lódź: 'Łódź, Poland',
    München: 'Munich, Germany',
    'saint louis': 'St. Louis, Missouri, United States',
    'st johns': "St. John's, Newfoundland and Labrador, Canada",
    'stoke on trent': 'Stoke-on-Trent, England, United Kingdom',
    'washington dc': 'Washington, D.C., United States',
    york: 'York, England, United Kingdom',
    'new york': 'New York City, New York, United States',
    Portland: 'Portland, Oregon, United States',
    'Portland, Maine': 'Portland, Maine, United States',
    'portland me': 'Portland, Maine, United States',
    'London ON': 'London, Ontario, Canada',
    'perth, uk': 'Perth, Scotland, United Kingdom',
    'Valencia, Spain': 'Valencia, Spain',
    Москва: 'Moscow, Russia',
    моск: 'Moscow, Russia',
    Aarhus: 'Århus, Denmark',
    'Bruges, Belgium': 'Brugge, Belgium',
    Bruges: 'Brugge, Belgium',
    Αθήνα: 'Athens, Greece',
    東京: 'Tokyo, Japan',
    Geneva: 'Genève, Switzerland',
    Salisbury: 'Salisbury, England, United Kingdom',
    Islamabad: 'Islamabad, Pakistan',
    Roma: 'Rome, Italy',
    NYC: 'New York City, New York, United States',
    Zermatt: 'Zermatt, Switzerland',
  };
  for (const [typed, label] of Object.entries(firstMatches)) {
    assert.equal((await labelsFor(typed))[0], label, typed);
  }
});

test('towns of one name have different labels, and each label finds its town', async () => {
  const newports = (await labelsFor('Newport, England')).filter((label) =>
    /^Newport(,| \()/.test(label),
  );
  assert.ok(newports.length >= 4);
  assert.equal(new Set(newports).size, newports.length);
  for (const label of newports) assert.ok((await labelsFor(label)).includes(label), label);
});

test('wildcards and blank text find nothing', async () => {
  for (const typed of ['%', 'l_ndon', '.*', "'", '']) assert.deepEqual(await labelsFor(typed), []);
});

test('the towns round a position come biggest first, also across the antimeridian', async () => {
  const center = { lat: -16.8, lng: -179.9 };
  const { items } = await visitor.get('/places/near?lat=-16.8&lng=-179.9&radiusKm=300');
  assert.ok(items.some(({ name }) => name === 'Suva'));
  assert.ok(items.every((town) => distanceKm(center, town) <= 300));
  assert.deepEqual(
    items,
    items.toSorted((a, b) => b.population - a.population),
  );
});

test('a position is named after its city, on its own side of a border', async () => {
  const nearest = (lat, lng) => visitor.get(`/places/nearest?lat=${lat}&lng=${lng}`);
  assert.equal((await nearest(51.54, -0.1)).name, 'London');
  assert.equal((await nearest(42.31, -83.03)).country, 'CA');
  assert.equal((await nearest(-90, 0)).country, 'AQ');
  assert.equal((await visitor.try.get('/places/nearest?lat=91&lng=0')).status, 400);
});
