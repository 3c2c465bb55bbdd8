import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import pg from 'pg';
import { liveEnvironment } from '#testing/live.js';
import { runProgram } from '#testing/process.js';
import { readConfig, SETTINGS } from './config.js';
import { parseSettings } from './live/settingsFile.js';

const env = liveEnvironment('postgres://127.0.0.1/clubs', { url: 'smtp://127.0.0.1' });

function faultsOf(variables) {
  let faults;
  assert.throws(
    () => readConfig(variables),
    ({ message }) => Boolean((faults = message.split('\n'))),
  );
  return faults;
}
const namesAtFault = (variables) => faultsOf(variables).map((fault) => fault.split(' ')[0]);

test('every missing setting is named at once', () => {
  assert.deepEqual(namesAtFault({ SMTP_URL: ' ' }), [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'OPERATOR_EMAIL',
  ]);
});

test('a wrong value is refused without being repeated', () => {
  for (const [name, value] of [
    ['DATABASE_URL', 'mysql://root:hunter2@127.0.0.1/clubs'],
    ['DATABASE_URL', 'postgres://root:hunter2@127.0.0.1:port/clubs'],
    ['SMTP_URL', 'me:hunter2@mail.example.com'],
    ['PUBLIC_URL', 'http://town.example.com'],
    ['PUBLIC_URL', 'https://example.com/town'],
    ['MAIL_FROM', 'Town sports club'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'everyone'],
    ['TILE_URL', 'https://maps.example.com/'],
    ['TERMS_URL', 'javascript:alert(1)'],
  ]) {
    const [fault, ...others] = faultsOf({ ...env, [name]: value });
    assert.match(fault, new RegExp(`^${name} is not valid`));
    assert.ok(!fault.includes(value));
    assert.deepEqual(others, []);
  }
});

test('settings that belong together must come together', () => {
  const half = { ...env, OIDC_ISSUER: 'https://id.example.com', OIDC_NAME: 'Town ID' };
  assert.deepEqual(namesAtFault(half), ['OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET']);
});

test('values are taken as people paste them, and the defaults are the safe ones', () => {
  const config = readConfig({
    ...env,
    HOST: '',
    PUBLIC_URL: ' https://Clubs.Example.com/ ',
    TILE_URL: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png',
    ANDROID_PACKAGE: 'com.example.clubs',
    ANDROID_FINGERPRINTS: `${'ab:'.repeat(31)}ab, ${'CD:'.repeat(31)}CD`,
  });
  assert.equal(config.publicUrl, 'https://clubs.example.com');
  assert.equal(config.appLinks.androidFingerprints[0], `${'AB:'.repeat(31)}AB`);
  assert.equal(config.host, '127.0.0.1');
  assert.deepEqual(config.trustProxy, ['loopback']);
  assert.equal(config.fixedCode, undefined);
});

test('a password works as it was pasted, and also percent-encoded', () => {
  const passwords = ['a#b', '123#b', '12/b', 'p@ss:w/?#', '100%', '5%ab', 'sp ace+ü€', `\\$'"&=`];
  for (const password of passwords) {
    for (const written of [password, encodeURIComponent(password)]) {
      const { databaseUrl, smtp } = readConfig({
        ...env,
        DATABASE_URL: `postgres://clubs:${written}@127.0.0.1:5433/town?application_name=a`,
        SMTP_URL: `smtp://me@example.com:${written}@127.0.0.1:587?requireTLS=true`,
      });
      const client = new pg.Client(databaseUrl);
      assert.deepEqual([client.password, client.port, client.database], [password, 5433, 'town']);
      assert.deepEqual(parseConnectionUrl(smtp.url), {
        host: '127.0.0.1',
        port: 587,
        secure: false,
        requireTLS: true,
        auth: { user: 'me@example.com', pass: password },
      });
    }
  }
});

test('a database address with a socket, or an @ in its query, is left as it is', () => {
  for (const DATABASE_URL of [
    'postgres://clubs@/clubs?host=/var/run/postgresql',
    'postgres:///clubs?host=/var/run/postgresql',
    'postgresql://127.0.0.1:5432/clubs?user=me@town&password=x',
  ]) {
    assert.equal(readConfig({ ...env, DATABASE_URL }).databaseUrl, DATABASE_URL);
  }
});

test('the settings file is read as systemd reads it', () => {
  const lines = [
    '# A=0',
    'B=a#b$c',
    ` C = 'x\\y "z"' `,
    'D="Town \\"A\\" <a@b>"',
    'E=a\\\\b',
    "F=''",
  ];
  assert.deepEqual(parseSettings(lines.join('\r\n')), {
    B: 'a#b$c',
    C: 'x\\y "z"',
    D: 'Town "A" <a@b>',
    E: 'a\\b',
    F: '',
  });
});

test('the shipped settings lack only what concerns mail', async () => {
  const file = new URL('../deploy/activity-group-events.env', import.meta.url);
  const shipped = parseSettings(await readFile(file, 'utf8'));
  assert.deepEqual(namesAtFault(shipped), ['SMTP_URL', 'MAIL_FROM', 'OPERATOR_EMAIL']);
});

test('the manual lists every setting', async () => {
  const manual = await readFile(new URL('../docs/running.md', import.meta.url), 'utf8');
  for (const name of Object.keys(SETTINGS)) assert.ok(manual.includes(`\`${name}\``), name);
});

test('a payment module that is missing or incomplete is refused at the start', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'payment-module-'));
  t.after(() => rm(folder, { recursive: true }));
  const PAYMENT_MODULE = join(folder, 'cards.mjs');
  const start = () => runProgram(['serve'], { ...env, PAYMENT_MODULE });

  assert.match((await start()).output, /^PAYMENT_MODULE could not be loaded/);
  await writeFile(PAYMENT_MODULE, 'export default () => ({ startPayment() {}, cardForm() {} });');
  assert.deepEqual(await start(), {
    code: 1,
    output: 'The processor of PAYMENT_MODULE lacks connectAccount, refund, readWebhook.\n',
  });
});
