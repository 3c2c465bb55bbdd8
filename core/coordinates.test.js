import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCoordinates } from './coordinates.js';

test('coordinates are read as maps and people write them', () => {
  const pasted = [
    '51.5, -0.25',
    ' (51.5,−0.25) ',
    '51,5 -0,25',
    '51,5; -0,25',
    '51,5, -0,25',
    '51.5° N, 0.25° W',
    '0.25 W 51.5 N',
    `51°30'00.0"N 0°15'00.0"W`,
    'geo:51.5,-0.25',
    'https://maps.example/place/Park/@50.1,1.1,17z/data=!3d51.5!4d-0.25',
    'https://maps.example/?ll=51.5%2C-0.25',
  ];
  for (const text of pasted)
    assert.deepEqual(parseCoordinates(text), { lat: 51.5, lng: -0.25 }, text);
});

test('what is no position is not guessed at', () => {
  for (const text of [
    '',
    'Hyde Park',
    '51,5',
    '91, 0',
    '10, 181',
    '1, 2, 3',
    'https://maps.example/abc',
  ]) {
    assert.equal(parseCoordinates(text), null, text);
  }
});
