import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startSmtpServer } from '#testing/smtpServer.js';
import { trySending } from './send.js';
import { createSmtpMailer } from './smtp.js';

const TO = 'sam@example.com';

/** Sends one mail to a real server, and resolves to what was logged of it. */
async function logOf(t, { server, reply, url = (plain) => plain, isStopped, options }) {
  const smtp = await startSmtpServer(server);
  if (isStopped) await smtp.stop();
  else t.after(smtp.stop);
  if (reply) smtp.refusals.set(TO, reply);
  const mailer = createSmtpMailer({ url: url(smtp.url), from: 'hello@example.com' }, options);
  t.after(mailer.close);
  let logged;
  const log = { warn: (entry) => (logged = entry) };
  const outcome = await trySending({ mailer, log }, { to: TO, subject: 'Hello', text: 'Hello' });
  assert.equal(logged.outcome, outcome);
  assert.ok(logged.remedy);
  assert.ok(!JSON.stringify(logged).includes(TO), 'the address stays out of the log');
  return logged;
}

const refusing = (responseCode) => (_given, _session, done) =>
  done(Object.assign(new Error('No'), { responseCode }));
const overTls = (url) => url.replace('smtp:', 'smtps:');

const REPLIES = {
  [`550 5.1.1 <${TO}>: User unknown`]: 'refused',
  '553 5.1.3 Bad recipient address syntax': 'refused',
  '556 5.1.10 Domain takes no mail': 'refused',
  '550 5.7.1 Relaying denied': 'retry',
  '553 5.1.8 Sender address rejected: Domain not found': 'retry',
  '550 5.1.0 Sender address rejected: User unknown': 'retry',
  '552 5.2.2 Mailbox full': 'retry',
  '550 relay not permitted': 'retry',
  '450 4.1.1 Recipient not verified yet': 'retry',
};

const FAULTS = {
  'a closed port': [{ isStopped: true }, /Nothing listens/],
  'a certificate that is not trusted': [{ server: { secure: true }, url: overTls }, /certificate/],
  'such a certificate after STARTTLS': [{ server: { disabledCommands: ['AUTH'] } }, /certificate/],
  'TLS to a plain port': [{ url: overTls }, /does not start with TLS/],
  'no TLS to a port that wants it': [
    { server: { secure: true }, options: { greetingTimeout: 200 } },
    /said nothing/,
  ],
  'a wrong password': [
    {
      server: { disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth: refusing(535) },
      url: (plain) => plain.replace('//', '//club:wrong@'),
    },
    /user name or password/,
  ],
  'a missing login': [{ server: { disabledCommands: ['STARTTLS'] } }, /only after a login/],
  'a refused sender': [{ server: { onMailFrom: refusing(553) } }, /refused the sender/],
};

describe('an address is given up only when the enhanced status code blames it', () => {
  for (const [reply, outcome] of Object.entries(REPLIES)) {
    test(`“${reply}” is ${outcome === 'retry' ? 'tried again' : 'final'}`, async (t) => {
      assert.equal((await logOf(t, { reply })).outcome, outcome);
    });
  }
});

describe('the log names the cause', () => {
  for (const [name, [setUp, cause]] of Object.entries(FAULTS)) {
    test(`of ${name}, and the mail is tried again`, async (t) => {
      const logged = await logOf(t, setUp);
      assert.match(logged.cause, cause);
      assert.equal(logged.outcome, 'retry');
    });
  }
});
