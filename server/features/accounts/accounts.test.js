import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { visitor } = server;

const newEmail = () => `${randomUUID()}@example.com`;
const wrongFor = (code) => (code === '111111' ? '222222' : '111111');
const verify = (email, code) => visitor.try.post('/auth/verify', { email, code });

async function mailedCode(email) {
  await visitor.post('/auth/email-code', { email });
  const [mail] = await server.mail(email);
  return /\d{6}/.exec(mail.subject)[0];
}

async function anotherDevice({ email }) {
  return createClient(server.url, (await verify(email, '000000')).body.token);
}

test('a mailed code makes an account whose name is not taken from the address', async () => {
  const email = newEmail();
  const { status, body } = await verify(email, await mailedCode(email));
  assert.equal(status, 200);
  const { id, createdAt, ...me } = await createClient(server.url, body.token).get('/me');
  assert.deepEqual([id, createdAt], [body.user.id, body.user.createdAt]);
  assert.deepEqual(me, {
    email,
    displayName: '',
    photoUrl: null,
    interests: [],
    homeLat: null,
    homeLng: null,
    homeLabel: null,
    radiusKm: 25,
  });
});

test('letter case and spaces make no second account', async () => {
  const code = await mailedCode('Sam@Example.com ');
  const first = await verify('sam@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  const second = await verify(' SAM@example.COM', await mailedCode('sam@example.com'));
  assert.equal(second.body.user.id, first.body.user.id);
});

test('a code works once, even when it is sent several times at once', async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const replies = await Promise.all([1, 2, 3, 4].map(() => verify(email, code)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400, 400]);
});

test('a code allows five tries', async () => {
  for (const [wrongTries, outcome] of [
    [4, undefined],
    [5, 'code_expired'],
  ]) {
    const email = newEmail();
    const code = await mailedCode(email);
    for (let tries = 0; tries < wrongTries; tries++) {
      assert.equal((await verify(email, wrongFor(code))).body.code, 'wrong_code');
    }
    assert.equal((await verify(email, code)).body.code, outcome);
  }
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  const codes = [await mailedCode(early), await mailedCode(late)];
  await server.advance(9);
  assert.equal((await verify(early, codes[0])).status, 200);
  await server.advance(1);
  assert.equal((await verify(late, codes[1])).body.code, 'code_expired');
});

test('a code is good only for its own address', async () => {
  const code = await mailedCode(newEmail());
  assert.equal((await verify(newEmail(), code)).status, 400);
});

test('what is no address gets a message beside its field', async () => {
  for (const email of ['', 'sam', 'sam@example', 'a b@example.com', 'a@example.com\nbcc: b', 7]) {
    const { status, body } = await visitor.try.post('/auth/email-code', { email });
    assert.equal(status, 400);
    assert.match(body.fields.email, /email address/);
  }
});

test('signing out ends that device’s session and socket, and no other', async () => {
  const phone = await server.person();
  const laptop = await anotherDevice(phone);
  const socket = await phone.socket();
  await phone.post('/auth/sign-out');
  assert.equal(await socket.closed, 4401);
  assert.equal((await phone.try.get('/me')).status, 401);
  assert.equal((await laptop.get('/me')).id, phone.id);
});

test('a profile changes only in the fields that are sent', async () => {
  const home = { homeLat: 51.48, homeLng: 0, homeLabel: 'Greenwich' };
  const sam = await server.person('Sam', home);
  const me = await sam.patch('/me', {
    displayName: ' Zoë \n Müller ',
    interests: ['Yoga', 'yoga'],
  });
  assert.deepEqual(me, { ...me, ...home, displayName: 'Zoë Müller', interests: ['yoga'] });
});

test('a faulty profile is refused whole, field by field', async () => {
  const sam = await server.person('Sam');
  const before = await sam.get('/me');
  const faults = {
    displayName: '  ',
    interests: [],
    radiusKm: 101,
    homeLat: 91,
    photoUrl: 'photo.jpg',
  };
  for (const [field, value] of Object.entries(faults)) {
    const { status, body } = await sam.try.patch('/me', { homeLabel: 'Leeds', [field]: value });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
  assert.equal((await sam.try.patch('/me', { homeLng: 12 })).status, 400);
  assert.deepEqual(await sam.get('/me'), before);
});

test('the stand-in provider signs in one fixed person, with its own code only', async () => {
  const signIn = (code) => visitor.try.post('/auth/provider', { code });
  assert.equal((await signIn('000000')).body.user.id, (await signIn('000000')).body.user.id);
  assert.equal((await signIn('123456')).status, 400);
});

test('a session lasts for as long as the app is opened once a year', async () => {
  const regular = await server.person();
  const forgotten = await anotherDevice(regular);
  await server.advance(300 * DAY);
  (await regular.socket()).close();
  await server.advance(100 * DAY);
  assert.equal((await regular.try.get('/me')).status, 200);
  assert.equal((await forgotten.try.get('/me')).status, 401);
  const kept = await server.db.all(sql`select user_id from sessions`);
  assert.deepEqual(kept, [{ userId: regular.id }]);
  assert.deepEqual(await server.db.all(sql`select email from sign_in_codes`), []);
});
