import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from '#testing/server.js';
import { requestOf, ROUTES } from './table/index.js';
import { buildWorld } from './world.js';

const server = await startTestServer();

// These need no standing in any group, or make nothing that an Idempotency-Key names.
const NOT_IN_A_GROUP = /^POST \/(auth|me|uploads|unsubscribe|demo|groups$)/;

test('whoever was removed is refused when they repeat a creating request with its key', async () => {
  const world = await buildWorld(server, 'public');
  const { admin, owner } = world.cast;
  const repeats = {};
  for (const [route, rows] of Object.entries(ROUTES)) {
    if (!route.startsWith('POST') || NOT_IN_A_GROUP.test(route)) continue;
    const { url, body } = await requestOf(world, route, [rows].flat().at(-1));
    const headers = { 'idempotency-key': randomUUID() };
    const send = () => admin.try.post(url, body, headers);
    if ((await send()).status === 201) repeats[route] = send;
  }
  assert.ok(Object.keys(repeats).length >= 13, Object.keys(repeats).join());

  await owner.patch(world.club.of(admin), { status: 'removed' });
  const answered = [];
  for (const [route, send] of Object.entries(repeats)) {
    if ((await send()).status !== 403) answered.push(route);
  }
  assert.deepEqual(answered, []);
});

test('a group’s founder is refused the same, once they have been removed from it', async () => {
  const [founder, heir] = await server.people(2);
  const fields = await server.group(heir);
  const found = () => founder.try.post('/groups', fields, { 'idempotency-key': 'once' });
  const path = `/groups/${(await found()).body.id}`;
  await heir.put(`${path}/membership`);
  await founder.patch(`${path}/members/${heir.id}`, { role: 'owner' });
  await heir.patch(`${path}/members/${founder.id}`, { status: 'removed' });
  assert.equal((await found()).status, 403);
});
