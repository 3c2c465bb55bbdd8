import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIVITY_TYPES, findActivityTypes } from './activityTypes.js';

test('an activity type is found by what people call it', () => {
  const firstMatches = {
    football: 'soccer',
    ' FUTBOL ': 'soccer',
    'five a side': 'soccer',
    bike: 'cycling',
    'ping-pong': 'table_tennis',
    jiujitsu: 'jiu_jitsu',
    golf: 'golf',
    curl: 'curling',
  };
  for (const [typed, id] of Object.entries(firstMatches)) {
    assert.equal(findActivityTypes(typed)[0].id, id, typed);
  }
  assert.deepEqual(findActivityTypes(''), ACTIVITY_TYPES);
  assert.deepEqual(findActivityTypes('.*'), []);
});
