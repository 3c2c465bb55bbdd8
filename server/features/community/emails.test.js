import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAILS_PER_DAY } from '#core/schemas/community.js';
import { DAY } from '#core/time.js';
import { createSmtpMailer } from '#platform/mail/smtp.js';
import { club } from '#testing/community.js';
import { startTestServer } from '#testing/server.js';
import { startSmtpServer } from '#testing/smtpServer.js';

const smtp = await startSmtpServer();
const { refusals } = smtp;
const server = await startTestServer((ctx) => {
  ctx.mailer = createSmtpMailer({ url: smtp.url, from: 'club@example.com' });
});
after(smtp.stop);

const NEWS = { subject: 'Pitch closed', body: 'No game on Sunday.' };

const mailTo = ({ email }) => smtp.mails.filter(({ to }) => to.includes(email));

async function latestAfter(minutes, owner, at) {
  await server.advance(minutes);
  const [{ status, recipientCount, sentCount, failedCount }] = await owner.all(`${at}/emails`);
  return [status, recipientCount, sentCount, failedCount];
}

test('each member gets a message of their own, in which the organizer’s words stay text', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy');
  const words = { subject: 'Fútbol\r\nBcc: x@example.com', body: '<img src=x> {{product}}' };
  const send = () => owner.post(`${at}/emails`, words, { 'idempotency-key': 'once' });
  assert.equal((await Promise.all([send(), send()]))[0].recipientCount, 3);
  assert.deepEqual(await latestAfter(0, owner, at), ['sent', 3, 3, 0]);

  for (const person of [owner, ...members]) {
    const [mail, ...more] = mailTo(person);
    assert.deepEqual(
      [mail.to, mail.headers.get('to').text, more],
      [person.email, person.email, []],
    );
    assert.equal(mail.subject, 'Fútbol Bcc: x@example.com');
    assert.ok(mail.text.startsWith(words.body) && !mail.html.includes('<img'));
  }
  assert.ok(!JSON.stringify(await owner.all(`${at}/emails`)).includes(members[0].email));
  assert.equal((await members[0].try.post(`${at}/emails`, NEWS)).status, 403);
  assert.equal((await members[0].try.get(`${at}/emails`)).status, 403);
});

test('unsubscribing stops one group’s mail, as blocking its sender does', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const other = await club(server);
  await ben.put(`${other.at}/membership`);
  await owner.post(`${at}/emails`, NEWS);
  await server.advance(1);
  await fetch(mailTo(ben)[0].headers.get('list').unsubscribe.url, { method: 'POST' });
  await cy.put(`/me/blocks/${owner.id}`);

  await owner.post(`${at}/emails`, NEWS);
  await other.owner.post(`${other.at}/emails`, { ...NEWS, subject: 'Other club' });
  assert.deepEqual(await latestAfter(0, owner, at), ['sent', 1, 1, 0]);
  assert.deepEqual(
    mailTo(ben).map(({ subject }) => subject),
    ['Pitch closed', 'Other club'],
  );
});

test('a busy mailbox is retried, a dead one is counted, and someone who has left is dropped', async () => {
  const { owner, members, at } = await club(server, 'Busy', 'Dead', 'Leaver');
  const [busy, dead, leaver] = members;
  refusals
    .set(busy.email, '451 4.3.0 Busy')
    .set(dead.email, '550 5.1.1 No such user')
    .set(leaver.email, '451 4.3.0 Busy');
  await owner.post(`${at}/emails`, NEWS);
  assert.deepEqual(await latestAfter(0, owner, at), ['queued', 4, 1, 1]);

  await leaver.delete(`${at}/membership`);
  refusals.clear();
  assert.deepEqual(await latestAfter(2, owner, at), ['sent', 3, 2, 1]);
  assert.deepEqual(
    [owner, ...members].map((person) => mailTo(person).length),
    [1, 1, 0, 0],
  );
});

test('an email that reaches nobody after hours of trying has failed', async () => {
  const { owner, at } = await club(server);
  refusals.set(owner.email, '451 4.3.0 Busy');
  await owner.post(`${at}/emails`, NEWS);
  assert.deepEqual(await latestAfter(DAY, owner, at), ['failed', 1, 0, 1]);
});

test('a group sends no more than its daily number of emails, however fast they come', async () => {
  const { owner, at } = await club(server);
  const send = () => owner.try.post(`${at}/emails`, NEWS);
  const answers = await Promise.all(Array.from({ length: MAILS_PER_DAY + 3 }, send));
  const refused = answers.filter(({ status }) => status === 429);
  assert.equal(refused.length, 3);
  assert.match(refused[0].body.message, /5 emails in 24 hours/);
  await server.advance(DAY);
  assert.equal((await send()).status, 201);
});
