import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { openSocket } from '#testing/socket.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { visitor } = server;

test('a route needs sign-in unless it says otherwise', async () => {
  assert.equal((await visitor.try.get('/me')).status, 401);
  assert.equal(
    (await createClient(server.url, 'made-up').try.get('/me')).body.code,
    'unauthorized',
  );
  assert.equal((await visitor.try.get('/health')).status, 200);
});

test('bad input names each field at fault and changes nothing', async () => {
  const person = await server.person('Ada');
  const { status, body } = await person.try.patch('/me', { displayName: 'Bo\0', radiusKm: 0 });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), ['displayName', 'radiusKm']);
  assert.equal((await person.get('/me')).displayName, 'Ada');
});

test('broken JSON, a huge body and an unknown address get the usual error shape', async () => {
  const headers = { 'content-type': 'application/json' };
  const post = (body) => fetch(`${server.url}/auth/verify`, { method: 'POST', headers, body });
  const answers = [
    await post('{'),
    await post(`"${'x'.repeat(70_000)}"`),
    await fetch(`${server.url}/nothing`),
    await fetch(`${server.url}/events/%E0`),
  ];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [400, 413, 404, 400],
  );
  for (const answer of answers)
    assert.deepEqual(Object.keys(await answer.json()), ['code', 'message']);
});

test('simultaneous requests with one Idempotency-Key make one record', async () => {
  const owner = await server.person();
  const fields = {
    name: 'Once Only',
    description: '',
    activityTypes: ['yoga'],
    lat: 1,
    lng: 1,
    city: 'Here',
    visibility: 'public',
  };
  const create = (key) => owner.try.post('/groups', fields, { 'idempotency-key': key });
  const answers = await Promise.all(['a', 'a', 'a', 'b'].map(create));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 201, 201, 201],
  );
  assert.equal(new Set(answers.map(({ body }) => body.id)).size, 2);
});

test('an Idempotency-Key whose record was deleted does not make it again', async () => {
  const owner = await server.person();
  const group = await server.group(owner);
  const create = () => owner.try.post('/groups', group, { 'idempotency-key': 'once' });
  await owner.delete(`/groups/${(await create()).body.id}`);
  const { status, body } = await create();
  assert.deepEqual([status, body.code], [409, 'key_used']);
});

test('null and an empty query value count as left out, but for a change', async () => {
  const owner = await server.person();
  const group = await server.group(owner, { currency: null });
  const event = await server.event(owner, group, { description: null, priceCents: null });
  assert.deepEqual([event.currency, event.description, event.priceCents], ['GBP', '', 0]);
  assert.equal((await owner.get(`/groups/${group.id}/events?cursor=&limit=`)).items.length, 1);

  const faultsOf = async (answer) => Object.keys((await answer).body.fields);
  assert.deepEqual(await faultsOf(owner.try.post('/groups', { ...group, name: null })), ['name']);
  assert.deepEqual(await faultsOf(owner.try.get('/groups?lat=&lng=0')), ['lat']);
  assert.deepEqual(await faultsOf(owner.try.patch('/me', { radiusKm: null })), ['radiusKm']);
});

test('a time with an offset needs no seconds', async () => {
  const owner = await server.person();
  const times = { startsAt: '2097-03-10T19:00+02:00', endsAt: '2097-03-10T19:00Z' };
  const { startsAt, endsAt } = await server.event(owner, await server.group(owner), times);
  assert.deepEqual([startsAt, endsAt], ['2097-03-10T17:00:00.000Z', '2097-03-10T19:00:00.000Z']);
});

test('input of the wrong type is refused in plain words', async () => {
  const { body } = await visitor.try.post('/auth/verify', []);
  assert.equal(body.message, 'This is missing or not valid.');
});

test('a deadlock is tried again, also when other statements were sent behind it', async () => {
  const deadlock = sql`do $$ begin raise using errcode = '40P01'; end $$`;
  let tries = 0;
  await server.db.transaction((db) => {
    const locks = Promise.all([db.run(++tries === 1 ? deadlock : sql`select 1`)]);
    return Promise.all([locks, db.run(sql`select 2`)]);
  });
  assert.equal(tries, 2);
});

test('the demo clock moves the time that replies carry', async () => {
  const expected = await server.inMinutes(90);
  assert.ok((await server.advance(90)) >= expected);
  assert.ok((await server.now()) >= expected);
});

test('a socket needs a token, survives nonsense, and closes when its session ends', async () => {
  assert.equal(await (await openSocket(server.url, 'made-up')).closed, 4401);

  const person = await server.person();
  const socket = await person.socket();
  await socket.next('ready');
  socket.send('not JSON');
  assert.equal((await socket.next('error')).code, 'bad_input');
  await person.post('/auth/sign-out');
  assert.equal(await socket.closed, 4401);
});
