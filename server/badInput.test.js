import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { requestsFor, spoilt, spoiltCursors } from '#testing/badInput/requests.js';
import { anything, oddHeaders, oneOf } from '#testing/badInput/values.js';
import { createWorld } from '#testing/badInput/world.js';
import { asForm, plainPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';
import { openSocket } from '#testing/socket.js';

// For a longer hunt: BAD_INPUT_SEED=7 BAD_INPUT_RUNS=100 node --test server/badInput.test.js
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUNS_FOR_A_FIELD = Number(process.env.BAD_INPUT_RUNS ?? 4);
// These take what a provider or processor signed, a sample game, or a file (tested below), or
// are there to refuse.
const NEVER_ACCEPTED =
  /^\/(auth\/provider(\/callback)?|payments\/webhook|uploads|answer\/\{token\}|demo.*-out)$/;

// A share link makes its preview first, and only then finds that there is no page to put it in.
const NO_WEB_APP = /^The web app has not been built/;

const logged = [];

function adjust(ctx) {
  ctx.config.appLinks = { appleAppId: 'a.b', androidPackage: 'a.b', androidFingerprints: ['AB'] };
  ctx.log.error = ({ err }, message) => logged.push(`${message}: ${err?.stack}`);
}

const server = await startTestServer(adjust);
// The clock may move centuries, through all the due work that the other tests leave behind.
const clockServer = await startTestServer(adjust);

const { paths } = await server.visitor.get('/openapi.json');
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method })),
);
const reads = operations.filter(({ method }) => method === 'get');

let samplesTaken = 0;
const sample = (arbitrary, numRuns) =>
  fc.sample(arbitrary, { seed: SEED * 1e6 + samplesTaken++, numRuns, unbiased: true });

async function send(person, method, { address, body }, headers) {
  const answer = await person.try[method](address, body, headers);
  const request = `${method} ${address} ${JSON.stringify(body)}`.slice(0, 2000);
  assert.ok(answer.status < 500, `${request} answered ${answer.status}`);
  // An answer link refuses on its own page.
  const isPage = address.startsWith('/answer/') && /<h1>/.test(answer.body);
  if (answer.status >= 400 && !isPage) assert.equal(typeof answer.body.message, 'string', request);
  assert.deepEqual(logged.splice(0), [], request);
  return answer;
}

/** Whatever was accepted must also be fit to read back. */
async function readEverything(world) {
  for (const read of reads.filter(({ security }) => security.length > 0)) {
    const [{ address }] = sample(requestsFor(read, world).valid, 1);
    await send(world.organizer, 'get', { address: address.replace(/limit=1\b/, 'limit=100') });
  }
}

async function spoilCursor(person, { address }, cursor, world) {
  for (const spoiltCursor of sample(spoiltCursors(cursor, world), 3 * RUNS_FOR_A_FIELD)) {
    await send(person, 'get', { address: `${address}&cursor=${spoiltCursor}` });
  }
}

const sharedWorld = await createWorld(server);

test('the socket answers malformed and extreme frames, and stays open', async () => {
  const { member, fields } = sharedWorld;
  const { groupId, eventId, photoUrl } = fields;
  const valid = [
    { type: 'watch', topic: `event:${eventId}` },
    { type: 'watch', topic: `chat:${groupId}` },
    { type: 'unwatch', topic: `chat:${groupId}` },
    { type: 'ack', id: eventId },
    { type: 'ping' },
    { type: 'send', groupId, body: 'Hello', imageUrl: photoUrl, clientId: 'first' },
  ];
  assert.deepEqual(
    new Set(valid.map(({ type }) => type)),
    new Set(server.ctx.sockets.frameTypes()),
  );
  const frames = valid.map((frame) =>
    spoilt(
      fc.constant(frame),
      Object.fromEntries(Object.keys(frame).map((name) => [name, {}])),
      sharedWorld,
    ),
  );
  const topics = anything.map((id) => ({ type: 'watch', topic: `event:${JSON.stringify(id)}` }));

  const socket = await member.socket();
  for (let burst = 0; burst < RUNS_FOR_A_FIELD; burst++) {
    sample(fc.oneof(...frames, topics, anything), 50).forEach(socket.send);
    socket.send({ type: 'send', groupId, body: 'Still here' });
    await socket.next('message', ({ body }) => body === 'Still here');
  }
  assert.deepEqual(logged.splice(0), []);

  socket.send('x'.repeat(100_000));
  assert.equal(await socket.closed, 1009);
  for (const token of sample(anything, 3 * RUNS_FOR_A_FIELD)) {
    assert.equal(await (await openSocket(server.url, token)).closed, 4401);
  }
});

test('an upload with damaged bytes is taken or refused', async () => {
  for (const format of ['jpeg', 'png', 'webp', 'gif']) {
    const picture = await plainPicture()[format]().toBuffer();
    const damage = fc.tuple(fc.nat(picture.length - 1), oneOf([0, 127, 255]), fc.boolean());
    for (const [at, byte, cut] of sample(damage, RUNS_FOR_A_FIELD)) {
      const bytes = cut ? picture.subarray(0, at) : Buffer.from(picture).fill(byte, at, at + 1);
      await send(sharedWorld.member, 'post', { address: '/uploads', body: asForm(bytes) });
    }
  }
});

for (const operation of operations) {
  const { method, path } = operation;
  test(`${method} ${path} answers malformed and extreme input without a 5xx`, async () => {
    const target = path === '/demo/clock' ? clockServer : server;
    const world = method === 'get' ? sharedWorld : await createWorld(target);
    const { organizer, member, stranger } = world;
    const { valid, spoilt, unstorable, fieldCount } = requestsFor(operation, world);
    const people = oneOf([
      organizer,
      organizer,
      organizer,
      member,
      member,
      stranger,
      target.visitor,
    ]);
    let accepted = NEVER_ACCEPTED.test(path);
    let cursorSeen = false;

    async function attempt(person, request, headers) {
      const { status, body } = await send(person, method, request, headers);
      accepted ||= status < 400 || NO_WEB_APP.test(body.message);
      if (!body?.next || cursorSeen) return;
      cursorSeen = true;
      await spoilCursor(person, request, body.next, world);
    }

    for (const request of unstorable.flatMap((one) => sample(one, 1))) {
      for (const person of [member, organizer]) await attempt(person, request);
    }
    const runs = RUNS_FOR_A_FIELD * (fieldCount + 1);
    for (const args of sample(fc.tuple(people, spoilt, oddHeaders), runs)) await attempt(...args);
    for (const request of sample(valid, 40)) {
      for (const person of [member, organizer]) if (!accepted) await attempt(person, request);
    }
    assert.ok(accepted, 'No request got past the checks, so the code behind them was not tried.');
    if (method !== 'get' && fieldCount > 0) await readEverything(world);
  });
}
