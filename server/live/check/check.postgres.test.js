import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { connectPostgres } from '#platform/database/postgres.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { freePort } from '#testing/freePort.js';
import { liveEnvironment, startLiveProcess } from '#testing/live.js';
import { runProgram } from '#testing/process.js';
import { startSmtpServer } from '#testing/smtpServer.js';

const PASSWORD = 'p@ss#w/rd?100%';

const database = await createPostgresDatabase();
const smtp = await startSmtpServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  onAuth: ({ password }, session, done) =>
    password === PASSWORD ? done(null, { user: 'me' }) : done(new Error('Wrong password')),
});
const login = (password) => ({ url: smtp.url.replace('//', `//me@example.com:${password}@`) });
const server = await startLiveProcess({ databaseUrl: database.url, smtp: login(PASSWORD) });
const folder = await mkdtemp(join(tmpdir(), 'settings-'));
after(async () => {
  await server.stop();
  await Promise.all([smtp.stop(), database.drop(), rm(folder, { recursive: true })]);
});

const settings = {
  ...liveEnvironment(database.url, login(PASSWORD)),
  PUBLIC_URL: server.url,
  PORT: new URL(server.url).port,
};

/** Each fault that the command printed, with its remedy, by the check's name. */
async function faultsWith(changes) {
  const { code, output } = await runProgram(['check'], { ...settings, ...changes });
  assert.equal(code, 1, output);
  assert.ok(!output.includes(PASSWORD), output);
  const faults = [...output.matchAll(/^FAULT +(\w+): (.*\n.*)/gm)];
  return Object.fromEntries(faults.map(([, name, text]) => [name, text]));
}

function assertFaults(faults, expected) {
  assert.deepEqual(Object.keys(faults), Object.keys(expected));
  for (const name of Object.keys(expected)) assert.match(faults[name], expected[name]);
}

async function startWebServer(t, answer) {
  const web = createServer((request, response) =>
    request.resume().on('end', () => answer(request, response).end()),
  );
  await once(web.listen(0, '127.0.0.1'), 'listening');
  t.after(() => web.close());
  return web.address().port;
}

test('with the settings file alone, it finds all well and sends a real mail', async () => {
  const SETTINGS_FILE = join(folder, 'settings.env');
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
  await writeFile(SETTINGS_FILE, lines.join('\n'));
  const { code, output } = await runProgram(['check'], { SETTINGS_FILE, DATABASE_URL: undefined });
  assert.equal(code, 0, output);
  assert.equal(output.match(/^ok /gm).length, 7);
  assert.equal((await smtp.next(settings.OPERATOR_EMAIL)).subject, 'Your server can send mail');
});

test('when nothing is running, every part is named with its remedy', async () => {
  const port = await freePort();
  const faults = await faultsWith({
    DATABASE_URL: `postgres://clubs:${PASSWORD}@127.0.0.1:${port}/clubs`,
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    PAYMENT_MODULE: join(folder, 'missing.mjs'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: port,
  });
  assertFaults(faults, {
    Database: /Nothing listens.*\n.*start postgresql/,
    Mail: /Nothing listens.*\n.*SMTP_URL/,
    Payments: /PAYMENT_MODULE could not be loaded/,
    Server: /does not answer.*\n.*systemctl restart/,
    Address: /Nothing listens.*\n.*Start the proxy/,
  });
});

test('a wrong database name, a wrong password and another program are named', async (t) => {
  const port = await startWebServer(t, (request, response) => response.writeHead(200));
  const faults = await faultsWith({
    DATABASE_URL: `${database.url}_typo`,
    SMTP_URL: login('wrong').url,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: port,
  });
  assertFaults(faults, {
    Database: /no database of this name.*\n.*DATABASE_URL/,
    Mail: /user name or password.*\n.*SMTP_URL/,
    Server: /Another program.*\n.*PORT/,
    Address: /not from this server.*\n.*proxy/,
  });
});

test('a read-only database, and a proxy that takes no sockets or pictures, are named', async (t) => {
  const other = await createPostgresDatabase();
  t.after(other.drop);
  const engine = connectPostgres(other.url);
  const name = new URL(other.url).pathname.slice(1);
  await engine.query(`alter database ${name} set default_transaction_read_only = on`);
  await engine.close();
  const statuses = { '/health': 200, '/ws': 404, '/uploads': 413 };
  const port = await startWebServer(t, ({ url }, response) =>
    response.writeHead(statuses[url], { 'x-server-time': 1 }),
  );
  const changes = { DATABASE_URL: other.url, PUBLIC_URL: `http://127.0.0.1:${port}` };
  assertFaults(await faultsWith(changes), {
    Database: /read-only.*\n.*primary/,
    Socket: /WebSockets.*\n.*Upgrade/,
    Pictures: /15 MB.*\n.*client_max_body_size/,
  });
});

test('an https address without a certificate behind it is named', async () => {
  assertFaults(await faultsWith({ PUBLIC_URL: server.url.replace('http', 'https') }), {
    Address: /no certificate.*\n.*ports 80 and 443/,
  });
});
