import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LONDON } from '#testing/client.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('whoever starts a group is its owner and first member', async () => {
  const olga = await server.person('Olga');
  const group = await server.group(olga, { name: '  Sunday   Five ' });
  assert.equal(group.name, 'Sunday Five');
  assert.equal(group.ownerId, olga.id);
  assert.equal(group.memberCount, 1);
  assert.equal(group.myMembership.role, 'owner');
  const sam = await server.person('Sam');
  assert.equal((await sam.put(`/groups/${group.id}/membership`)).status, 'active');
  assert.deepEqual(
    (await sam.get('/me/groups')).items.map((g) => [g.memberCount, g.lat]),
    [[2, LONDON.lat]],
  );
});
