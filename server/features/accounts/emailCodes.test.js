import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { startTestServer } from '#testing/server.js';
import { MISSES } from './guesses.js';

const server = await startTestServer();

// Documentation addresses, which are only ever named as a request's sender.
const HOME = '192.0.2.1';
const strangers = (n) => `2001:db8:${n}::1`;

async function post(url, payload, remoteAddress = HOME) {
  const { statusCode, body } = await server.app.inject({
    method: 'POST',
    url,
    payload,
    remoteAddress,
  });
  return { status: statusCode, ...(body && JSON.parse(body)) };
}

const newEmail = () => `${randomUUID()}@example.com`;
const ask = (email, network) => post('/auth/email-code', { email }, network);
const enter = (email, code, network) => post('/auth/verify', { email, code }, network);
const open = (link) => post('/auth/verify-link', Object.fromEntries(link.searchParams));

async function mailbox(email) {
  return (await server.mail(email)).map(({ subject, text }) => ({
    code: /\d{6}/.exec(subject)[0],
    link: new URL(/http\S+/.exec(text)[0]),
  }));
}

async function newMail(email, fields) {
  assert.equal((await post('/auth/email-code', { email, ...fields })).status, 204);
  return (await mailbox(email))[0];
}

async function guess(email, network) {
  const codes = (await mailbox(email)).map(({ code }) => code);
  const wrong = ['111111', '222222', '333333'].find((code) => !codes.includes(code));
  return (await enter(email, wrong, network)).code;
}

test('an earlier code works within its ten minutes, and so does the later one', async () => {
  const email = newEmail();
  const first = await newMail(email);
  await server.advance(5);
  const second = await newMail(email);
  await server.advance(4);
  assert.equal((await enter(email, first.code)).status, 200);
  assert.equal((await enter(email, second.code)).status, 200);
});

test('the link signs in once, only when posted, and uses up its code', async () => {
  const email = newEmail();
  const { code, link } = await newMail(email, { returnTo: '/event/abc' });
  // As a mail scanner does.
  await fetch(link, { headers: { accept: 'text/html' } });
  const { user, returnTo } = await open(link);
  assert.deepEqual([user.email, returnTo], [email, '/event/abc']);
  assert.equal((await open(link)).code, 'link_expired');
  assert.equal((await enter(email, code)).code, 'code_expired');
});

test('a link is good for its own address, for three hours', async () => {
  const [early, late] = [await newMail(newEmail()), await newMail(newEmail())];
  const forged = new URL(early.link);
  forged.searchParams.set('email', late.link.searchParams.get('email'));
  assert.equal((await open(forged)).code, 'link_expired');
  await server.advance(3 * HOUR - 1);
  assert.equal((await open(early.link)).status, 200);
  await server.advance(1);
  assert.equal((await open(late.link)).code, 'link_expired');
});

test('a link leads nowhere but to a screen of the app', async () => {
  for (const returnTo of ['https://example.com/', '//example.com', 'event']) {
    assert.equal((await post('/auth/email-code', { email: newEmail(), returnTo })).status, 400);
  }
});

test('a stranger who guesses from one network never spoils the owner’s code', async () => {
  const email = newEmail();
  for (let round = 0; round < 16; round++) {
    const { code } = await newMail(email);
    for (let tries = 0; tries < 6; tries++) await guess(email, strangers(1));
    assert.equal((await enter(email, code)).status, 200);
  }
});

test('guesses from any number of networks run out, each open code counting, and the link still works', async () => {
  const email = newEmail();
  await newMail(email);
  const { code, link } = await newMail(email);
  const answers = await Promise.all(
    Array.from({ length: 60 }, (_, n) => enter(email, '111111', strangers(n))),
  );
  const compared = answers.filter((answer) => answer.code === 'wrong_code').length;
  assert.equal(compared * 2, MISSES.forAddress);
  // Were the right code told from a wrong one, guessing would go on.
  assert.equal((await enter(email, code)).code, 'use_link');
  assert.equal((await open(link)).status, 200);

  await server.advance(MISSES.days * DAY - HOUR);
  assert.equal((await enter(email, (await newMail(email)).code)).code, 'use_link');
  await server.advance(HOUR);
  assert.equal((await enter(email, (await newMail(email)).code)).status, 200);
});

test('a year of guessing enters an account with odds of 1 in 1,098 at best', () => {
  const guessesInAYear = Math.ceil(366 / MISSES.days) * MISSES.forAddress;
  assert.equal(Math.floor(1_000_000 / guessesInAYear), 1098);
});

test('a day of asking sends at most 16 mails, and the latest always lets the owner in', async () => {
  const email = newEmail();
  await Promise.all(Array.from({ length: 20 }, (_, n) => ask(email, strangers(n))));
  assert.equal((await mailbox(email)).length, 5);
  for (let hour = 1; hour < 24; hour++) {
    await server.advance(HOUR);
    await ask(email, strangers(hour));
  }
  assert.equal((await mailbox(email)).length, 16);

  await server.advance(HOUR - 1);
  const refusal = await ask(email);
  assert.equal(refusal.status, 429);
  assert.match(refusal.message, /link in the latest/);
  assert.equal((await open((await mailbox(email))[0].link)).status, 200);
});

test('an international domain is one account in each of its spellings', async () => {
  const ids = new Set();
  for (const typed of ['jan@köln.example', 'Jan@KO\u0308LN.example', 'jan@xn--kln-sna.example']) {
    assert.equal((await ask(typed)).status, 204);
    const [{ code }] = await mailbox('jan@xn--kln-sna.example');
    ids.add((await enter(typed, code)).user.id);
  }
  assert.equal(ids.size, 1);
});
