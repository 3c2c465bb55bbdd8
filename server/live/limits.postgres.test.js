import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { eventually } from '#testing/eventually.js';
import { startLiveProcess } from '#testing/live.js';
import { startSmtpServer } from '#testing/smtpServer.js';
import { QUOTAS } from './quotas.js';

const database = await createPostgresDatabase();
const engine = connectPostgres(database.url);
const db = createDatabase(engine);
const smtp = await startSmtpServer();
const serve = (env) => startLiveProcess({ databaseUrl: database.url, smtp, env });
const [server, strict] = await Promise.all([serve(), serve({ REQUESTS_PER_MINUTE: '5' })]);
after(async () => {
  await Promise.all([server.stop(), strict.stop(), engine.close()]);
  await Promise.all([smtp.stop(), database.drop()]);
});

const times = (count, action) => Promise.all(Array.from({ length: count }, (_, n) => action(n)));
const refused = (answers) => answers.filter(({ status }) => status === 429);
// Documentation addresses, which only ever appear in this header.
const from = (network) => ({ 'x-forwarded-for': network });

test('forty people signing in on one network are not limited', async () => {
  assert.equal((await server.people(40)).length, 40);
});

test('requests are counted for each person, and the refusal says when to come back', async () => {
  const [busy, calm] = (await server.people(2)).map(({ token }) => createClient(strict.url, token));
  const [refusal, ...more] = refused(await times(7, () => busy.try.get('/me')));
  assert.equal(more.length, 1);
  assert.equal(refusal.body.code, 'too_many_requests');
  assert.ok(Number(refusal.headers.get('retry-after')) > 0);
  assert.equal((await calm.try.get('/me')).status, 200);
});

test('visitors are counted by the network that the proxy names, and not by their own claim', async () => {
  const ping = (network) => strict.visitor.try.get('/ping', undefined, from(network));
  const answers = await times(53, (n) => ping(`198.51.100.${n}, 192.0.2.1`));
  assert.equal(refused(answers).length, 3);
  assert.equal((await ping('192.0.2.2')).status, 204);
});

test('a bad token counts against its network, but not against those signed in there', async () => {
  const network = from('192.0.2.3');
  const ask = (token) => createClient(strict.url, token).try.get('/me', undefined, network);
  const answers = await times(53, (n) => ask(`made-up-${n}`));
  assert.equal(answers.filter(({ status }) => status === 401).length, 50);
  assert.equal(refused(answers).length, 3);
  assert.equal((await ask((await server.person()).token)).status, 200);
});

const askForCode = (process, email, network) =>
  process.visitor.try.post('/auth/email-code', { email }, from(network));

test('strangers on many networks and processes send an address five mails, which let its owner in', async () => {
  const answers = await times(8, (n) =>
    askForCode(
      [server, strict][n % 2],
      n % 3 ? 'jan@köln.example' : ' Jan@xn--kln-sna.example',
      `203.0.113.${n}`,
    ),
  );
  assert.equal(refused(answers).length, 3);
  // The test's SMTP server decodes the envelope's domain.
  const { text, headerLines } = await smtp.next('jan@köln.example');
  assert.ok(headerLines.some(({ line }) => line === 'To: jan@xn--kln-sna.example'));
  const link = Object.fromEntries(new URL(/https\S+/.exec(text)[0]).searchParams);
  const { user } = await server.visitor.post('/auth/verify-link', link);
  assert.equal(user.email, 'jan@xn--kln-sna.example');
});

test('one network cannot flood a mailbox through its tags, nor keep its owner out by trying', async () => {
  const answers = await times(22, (n) => askForCode(server, `kim+${n}@example.com`, '192.0.2.9'));
  assert.equal(refused(answers).length, 2);
  assert.equal((await askForCode(server, 'kim@example.com', '192.0.2.10')).status, 204);
});

test("a quota is one person's, and a form that is refused uses none of it", async () => {
  const [keen, other] = await server.people(2);
  await times(25, () => keen.try.post('/groups', { name: '' }));
  for (let made = 0; made < 20; made++) await server.group(keen);
  await assert.rejects(server.group(keen), /429.*too many new groups/);
  await server.group(other);
});

test('every route with a quota exists', async () => {
  const { paths } = await server.visitor.get('/openapi.json');
  for (const route of QUOTAS.flatMap(({ routes }) => routes)) {
    assert.ok(paths[route.replace(':id', '{id}')]?.post, route);
  }
});

test('a socket that sends too much is refused frame by frame', async () => {
  const socket = await createClient(strict.url, (await server.person()).token).socket();
  await times(6, (clientId) => socket.send({ type: 'nonsense', clientId }));
  const refusal = await socket.next('error', ({ code }) => code === 'too_many_requests');
  assert.equal(refusal.clientId, 5);
});

test("a person's twenty-first socket is closed without signing them out", async () => {
  const person = await server.person();
  const sockets = await times(20, () => person.socket());
  assert.equal(await (await person.socket()).closed, 1013);
  sockets[0].send({ type: 'nonsense' });
  assert.equal((await sockets[0].next('error')).code, 'bad_input');
});

test('expired sessions, codes and counters are cleared, and the others kept', async (t) => {
  await db.script(`
    update sessions set expires_at = '2000-01-01';
    update sign_in_codes set sent_at = '2000-01-01';
    update quota_counters set resets_at = '2000-01-01'`);
  await server.mailCode((await server.person()).email);
  const fresh = await serve();
  t.after(() => fresh.stop());
  await eventually(async () => {
    const counts = await db.one(sql`
      select (select count(*) from sessions) as sessions,
        (select count(*) from sign_in_codes) as codes,
        (select count(*) from quota_counters) as counters`);
    assert.deepEqual(counts, { sessions: 1, codes: 1, counters: 2 });
  });
});
