import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '#testing/server.js';
import { MEMBERS, ORGANIZERS, ROLES } from './audiences.js';
import { FRAMES, requestOf, ROUTES } from './table/index.js';
import { buildWorld, HUSH } from './world.js';

const server = await startTestServer((ctx) => {
  ctx.config.appLinks = { appleAppId: 'ABCDE12345.com.example', androidPackage: 'com.example' };
});

const { paths } = await server.visitor.get('/openapi.json');
const operations = Object.fromEntries(
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, about]) => [`${method.toUpperCase()} ${path}`, about]),
  ),
);

function assertSameNames(served, table) {
  const rows = Object.keys(table);
  assert.deepEqual(
    served.filter((name) => !rows.includes(name)),
    [],
    'These need a row',
  );
  assert.deepEqual(
    rows.filter((name) => !served.includes(name)),
    [],
    'These rows have no route',
  );
}

test('every route has a row', () => assertSameNames(Object.keys(operations), ROUTES));

test('every socket frame has a row', () =>
  assertSameNames(server.ctx.sockets.frameTypes(), FRAMES));

/** Whatever the status, some things are in no reply to this role. */
function assertNoLeak(world, role, reply) {
  const secrets = [
    !MEMBERS.includes(role) && HUSH,
    !ORGANIZERS.includes(role) && world.payoutAccountId,
    ...ROLES.map((other) => other !== role && world.cast[other].email),
  ];
  const text = JSON.stringify(reply);
  const leaked = secrets.filter((secret) => secret && text.includes(secret));
  assert.deepEqual(leaked, [], `leaked to the ${role}`);
}

const needsSignIn = (route) => operations[route].security.length === 1;

async function tryRoute(world, role, route, row) {
  const { verb, url, body } = await requestOf(world, route, row);
  const reply = await world.cast[role].try[verb](url, body);
  assertNoLeak(world, role, reply.body);

  let expected = row.conflicts?.includes(role) ? 409 : 'allowed';
  if (!row.audience(role, world.visibility)) {
    expected = role === 'visitor' && needsSignIn(route) ? 401 : (row.refusal ?? 403);
  }
  const actual = reply.status < 300 || reply.status === row.alsoFine ? 'allowed' : reply.status;
  return actual !== expected && `${role}: ${actual} (${reply.body.code}), not ${expected}`;
}

const REFUSED_FRAME = ['unauthorized', 'members_only'];

async function tryFrame(world, role, type, row) {
  const socket = await world.cast[role].socket();
  socket.send({ type, ...(await row.prepare(world)) });
  // Frames are handled in order, so the answer to this one follows any refusal of that one.
  socket.send({ type: 'no such frame', clientId: 'last' });
  const first = await socket.next('error').finally(socket.close);
  assertNoLeak(world, role, socket.frames);

  const isRight = row.audience(role, world.visibility)
    ? first.clientId === 'last'
    : REFUSED_FRAME.includes(first.code);
  return !isRight && `${role}: ${first.clientId === 'last' ? 'allowed' : first.code}`;
}

const cases = [
  ...Object.entries(ROUTES).map(([name, rows]) => ({ name, rows, attempt: tryRoute })),
  ...Object.entries(FRAMES).map(([name, rows]) => ({ name, rows, attempt: tryFrame })),
].flatMap(({ rows, ...rest }) => [rows].flat().map((row) => ({ ...rest, row })));

// Building a world moves the clock, which would let the shared world's events pass.
cases.sort((a, b) => Boolean(a.row.spends) - Boolean(b.row.spends));

for (const visibility of ['public', 'private']) {
  test(`in a ${visibility} group, each role may do what the table says and no more`, async (t) => {
    const shared = await buildWorld(server, visibility);
    for (const { name, row, attempt } of cases) {
      await t.test(name, async () => {
        const world = row.spends ? await buildWorld(server, visibility) : shared;
        const faults = [];
        for (const role of ROLES) faults.push(await attempt(world, role, name, row));
        assert.deepEqual(faults.filter(Boolean), []);
      });
    }
  });
}
