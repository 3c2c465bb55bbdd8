import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { createClient } from '#testing/client.js';
import { eventually } from '#testing/eventually.js';
import { liveEnvironment, startLiveProcess } from '#testing/live.js';
import { doMainJob } from '#testing/mainJob.js';
import { startCluster } from '#testing/postgresCluster.js';
import { runProgram, startDemoProcess } from '#testing/process.js';
import { findPostgres } from '#testing/programs.js';
import { startSmtpServer } from '#testing/smtpServer.js';

const asModule = (code) => `data:text/javascript,${encodeURIComponent(code)}`;
const REFUSE_STAND_INS = asModule(`
  export function load(url, context, next) {
    if (/server\\/(demo|testing)\\/|pglite/.test(url)) throw new Error('A live server loaded ' + url);
    return next(url, context);
  }`);
const nodeArgs = [
  '--import',
  asModule(
    `import { register } from 'node:module'; register(${JSON.stringify(REFUSE_STAND_INS)});`,
  ),
];

// Its own cluster, since one test stops it.
const cluster = await startCluster({ settings: { fsync: 'off' } });
const smtp = await startSmtpServer();
const started = [];
after(async () => {
  await Promise.all(started.map(({ stop }) => stop()));
  await Promise.all([smtp.stop(), cluster.stop()]);
});

const postgres = (program, args, options) =>
  promisify(execFile)(join(findPostgres(), program), args, options);

async function createDatabase(name) {
  await postgres('createdb', ['--maintenance-db', cluster.url, name]);
  return new URL(name, cluster.url).href;
}

async function serve(databaseUrl, env) {
  started.push(await startLiveProcess({ databaseUrl, smtp, env, nodeArgs }));
  return started.at(-1);
}

const databaseUrl = await createDatabase('clubs');
const env = liveEnvironment(databaseUrl, smtp);
const [server, other, third] = await Promise.all(
  Array.from({ length: 3 }, () => serve(databaseUrl, { LOG_LEVEL: 'debug' })),
);

test('processes that start together on an empty database all serve it', async () => {
  const { token, id } = await server.person();
  for (const { url } of [other, third]) {
    assert.equal((await createClient(url, token).get('/me')).id, id);
  }
});

test('the stand-ins do nothing', async () => {
  const { visitor } = server;
  const email = 'standin@example.com';
  assert.equal((await visitor.try.post('/auth/verify', { email, code: '000000' })).status, 400);
  assert.equal((await visitor.try.get('/demo/mail')).status, 404);
  const body = { advanceMinutes: 1, clientSecret: 'any', number: '4242', lat: 1, lng: 1 };
  for (const path of ['/demo/clock', '/demo/card', '/demo/samples']) {
    assert.equal((await visitor.try.post(path, body)).status, 404);
  }
  const { demo, selling, provider } = await visitor.get('/config');
  assert.deepEqual({ demo, selling, provider }, { demo: false, selling: false, provider: null });

  const owner = await server.person();
  const { body: refusal } = await owner.try.post(
    `/groups/${(await server.group(owner)).id}/payout-account`,
  );
  assert.equal(refusal.code, 'selling_off');
});

test('the main job works with mailed codes, and a restored dump serves the same data', async () => {
  const { promoted, event, group } = await doMainJob(server);
  const paths = ['/me', '/me/activities', `/events/${event.id}/rsvps`, `/groups/${group.id}`];
  const read = ({ url }) =>
    Promise.all(paths.map((path) => createClient(url, promoted.token).get(path)));
  const before = await read(server);

  const dump = await postgres('pg_dump', ['--format=custom', databaseUrl], { encoding: 'buffer' });
  const restoredUrl = await createDatabase('restored');
  const restoring = postgres('pg_restore', [
    '--no-owner',
    '--single-transaction',
    '--dbname',
    restoredUrl,
  ]);
  restoring.child.stdin.end(dump.stdout);
  await restoring;

  const restored = await serve(restoredUrl);
  assert.deepEqual(await read(restored), before);
  await doMainJob(restored);
});

test('links are made from the public address, whatever a request says its host is', async () => {
  const owner = await server.person();
  const path = `/groups/${(await server.group(owner)).id}/invites`;
  const { url } = await owner.post(path, {}, { 'x-forwarded-host': 'elsewhere.example.com' });
  assert.ok(url.startsWith(`${env.PUBLIC_URL}/invite/`));
});

test('the log is JSON, and holds no address, code, token, position or secret path', async () => {
  const email = 'private@example.com';
  const code = await server.mailCode(email);
  const { token } = await server.visitor.post('/auth/verify', { email, code });
  const person = createClient(server.url, token);
  const calendar = new URL((await person.get('/me/calendar')).url).pathname;
  await server.visitor.get(calendar);
  await person.get('/groups?lat=12.3456&lng=65.4321&radiusKm=5');
  await server.visitor.try.get('/no-such-place-secret');
  await person.post('/auth/sign-out');

  await eventually(() => assert.match(server.output(), /"route":"\/auth\/sign-out"/));
  const entries = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const said = JSON.stringify(entries.map(({ time, pid, ...entry }) => entry));
  for (const secret of ['@example.com', code, token, calendar, '12.3456', 'place-secret']) {
    assert.ok(!said.includes(secret), secret);
  }
});

test('while the database is away requests get a 503, and then all is as before', async () => {
  const person = await server.person();
  await cluster.restart({
    crash: true,
    async whileDown() {
      for (const path of ['/health', '/me']) {
        const { status, body } = await person.try.get(path);
        assert.deepEqual([status, body.code], [503, 'unavailable']);
      }
      const { code, output } = await runProgram(['serve'], env);
      assert.equal(code, 1);
      assert.match(
        output,
        /^The database at DATABASE_URL cannot be opened: .*\nNothing listens.*\n$/,
      );
    },
  });
  await eventually(() => person.get('/me'));
  await doMainJob(server);
});

test('on a signal it finishes the open request, closes the sockets and exits', async () => {
  const person = await third.person();
  const socket = await person.socket();
  const headers = {
    authorization: `Bearer ${person.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const open = request(`${third.url}/me`, { method: 'PATCH', headers });
  await once(open, 'continue');

  const exitCode = third.stop();
  await socket.closed;
  const [response] = await once(open.end('{"displayName":"Just in time"}'), 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exitCode, 0);
});

test('a database stays demo or live', async () => {
  const demo = await runProgram(['demo', '--port', '0', '--database', databaseUrl]);
  assert.deepEqual(demo, {
    code: 1,
    output: 'This is a live database, so a demo server will not open it.\n',
  });

  const demoUrl = await createDatabase('demo');
  await (await startDemoProcess('--database', demoUrl)).stop();
  await assert.rejects(serve(demoUrl), /This is a demo database/);
});

test('the operator suspends an account, which signs it out at once, and lifts that', async () => {
  const person = await server.person();
  const socket = await person.socket();
  assert.equal((await runProgram(['suspend', person.email.toUpperCase()], env)).code, 0);
  assert.equal(await socket.closed, 4401);
  assert.equal((await person.try.get('/me')).status, 401);
  await assert.rejects(server.person('Again', person.email), /403.*suspended/);

  assert.equal((await runProgram(['unsuspend', person.id], env)).code, 0);
  assert.equal((await server.person('Again', person.email)).id, person.id);
});

test('the operator removes a group, and those who were going are told', async () => {
  const { group, promoted } = await doMainJob(server);
  const socket = await promoted.socket();
  assert.equal((await runProgram(['remove-group', group.id], env)).code, 0);
  await socket.next('notification', ({ kind }) => kind === 'event_cancelled');
  assert.equal((await promoted.try.get(`/groups/${group.id}`)).status, 404);
  assert.match((await runProgram(['remove-group', group.id], env)).output, /already removed/);
});

test("an operator's command says when there is no such thing", async () => {
  for (const args of [
    ['remove-group', randomUUID()],
    ['remove-group', 'x'],
    ['suspend', 'x'],
  ]) {
    const { code, output } = await runProgram(args, env);
    assert.equal(code, 1);
    assert.match(output, /^No (group|account) has this id.*\n$/);
  }
});
