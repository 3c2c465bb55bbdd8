import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { bodies, club, heard, say } from '#testing/community.js';
import { told } from '#testing/inbox.js';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';
import { forgetPerson } from './forget.js';

const server = await startTestServer();

test('a message reaches every socket of every member, the sender’s too, and nobody else', async () => {
  const { owner, group, members } = await club(server, 'Ben');
  const outsider = await server.person();
  const sockets = await Promise.all([owner, owner, members[0]].map((person) => person.socket()));
  const outside = await outsider.socket();

  sockets[0].send({ type: 'send', groupId: group.id, body: '  <b>Bring</b> bibs 🎽 ' });
  for (const socket of sockets) {
    const { body, senderId, senderName, seq } = await socket.next('message');
    assert.deepEqual(
      [body, senderId, senderName, seq],
      ['<b>Bring</b> bibs 🎽', owner.id, 'Olga', 1],
    );
  }
  outside.send({ type: 'send', groupId: group.id, body: 'Hello?', clientId: 'x' });
  const { code, clientId } = await outside.next('error');
  assert.deepEqual([code, clientId], ['members_only', 'x']);
  assert.deepEqual(heard(outside), []);
  assert.equal((await outsider.try.get(`/groups/${group.id}/messages`)).status, 403);
});

test('in a group far larger than the number of open sockets, only members hear a message', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  await members[1].delete(`${at}/membership`);
  await server.db.run(sql`update groups set member_count = 50000 where id = ${group.id}`);
  const [bens, cys] = await Promise.all(members.map((person) => person.socket()));

  await say(await owner.socket(), group, 'Hello, all');
  await bens.next('message');
  // Answered after anything that was sent to this socket before.
  cys.send({ type: 'send', groupId: group.id, body: 'Hello?' });
  await cys.next('error');
  assert.deepEqual([heard(bens), heard(cys)], [['Hello, all'], []]);
});

test('a repeated clientId is answered with the stored message, even from two sockets at once', async () => {
  const { owner, group, members, at } = await club(server, 'Ben');
  const [phone, tablet, bens] = await Promise.all(
    [owner, owner, members[0]].map((p) => p.socket()),
  );
  const once = { clientId: 'once' };
  const echoes = await Promise.all([phone, tablet].map((socket) => say(socket, group, 'Hi', once)));
  assert.equal(echoes[0].id, echoes[1].id);
  assert.equal((await say(await owner.socket(), group, 'Other words', once)).body, 'Hi');

  bens.send({ type: 'send', groupId: group.id, body: 'Mine', ...once });
  await bens.next('message', ({ body }) => body === 'Mine');
  assert.deepEqual(heard(bens), ['Hi', 'Mine']);
  assert.deepEqual(await bodies(owner, `${at}/messages`), ['Mine', 'Hi']);
});

test('history pages newest first, and `after` gives exactly what was missed', async () => {
  const { owner, group, at } = await club(server);
  const socket = await owner.socket();
  for (const word of 'abcde') await say(socket, group, word);
  assert.deepEqual(await bodies(owner, `${at}/messages?limit=2`), [...'edcba']);
  assert.deepEqual(await bodies(owner, `${at}/messages?limit=2&after=2`), [...'edc']);
  assert.equal((await owner.try.get(`${at}/messages?after=99999999999`)).status, 400);
});

test('a message that is empty, too long or shows an outside picture is refused with the cause', async () => {
  const { owner, group, at } = await club(server);
  const socket = await owner.socket();
  for (const [fields, cause] of [
    [{ body: ' \n' }, /Write a message/],
    [{ body: 'x'.repeat(2001) }, /at most 2000/],
    [{ body: 'a\0b' }, /cannot be saved/],
    [{ imageUrl: 'https://example.com/a.jpg' }, /Upload a picture/],
  ]) {
    socket.send({ type: 'send', groupId: group.id, ...fields });
    assert.match((await socket.next('error')).message, cause);
  }
  assert.equal((await say(socket, group, 'x'.repeat(2000))).seq, 1);
  assert.equal((await owner.all(`${at}/messages`)).length, 1);
});

test('leaving or being removed ends live chat at once', async () => {
  const { owner, group, members, at } = await club(server, 'Leaver', 'Removed');
  const [olgas, ...theirs] = await Promise.all([owner, ...members].map((p) => p.socket()));
  await say(olgas, group, 'Before');
  await members[0].delete(`${at}/membership`);
  await owner.patch(`${at}/members/${members[1].id}`, { status: 'removed' });
  await say(olgas, group, 'After');
  for (const socket of theirs) {
    socket.send({ type: 'send', groupId: group.id, body: 'Still here?' });
    assert.equal((await socket.next('error')).code, 'members_only');
    assert.deepEqual(heard(socket), ['Before']);
  }
});

test('a message whose hint was lost goes out with the next one, in order', async (t) => {
  const { owner, group, members } = await club(server, 'Ben');
  const [olgas, bens] = await Promise.all([owner.socket(), members[0].socket()]);
  const { transaction } = server.ctx;
  const silent = t.mock.method(server.ctx, 'transaction', (work) =>
    transaction((tx) => work(Object.assign(tx, { publish() {} }))),
  );
  olgas.send({ type: 'send', groupId: group.id, body: 'First' });
  olgas.send('answered once the frame before it is done');
  await olgas.next('error');
  silent.mock.restore();

  await say(olgas, group, 'Second');
  await bens.next('message', ({ body }) => body === 'Second');
  assert.deepEqual(heard(bens), ['First', 'Second']);
});

test('chat notifies once for each group, and not the sender or someone who turned it off', async () => {
  const { owner, group, members } = await club(server, 'Ben', 'Quiet');
  await members[1].patch('/me/notification-prefs', { chat: false });
  const socket = await owner.socket();
  await say(socket, group, 'One');
  await say(socket, group, `Two\n${'⚽🎽'.repeat(100)}`);
  assert.deepEqual(await told(server, members[0], 'chat'), [`Olga: Two ${'⚽🎽'.repeat(68)}…`]);
  assert.deepEqual(await told(server, members[1], 'chat'), []);
  assert.deepEqual(await told(server, owner, 'chat'), []);
});

test('its writer or an organizer deletes a message, for good and everywhere', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const [bens, cys] = await Promise.all([ben.socket(), cy.socket()]);
  const [first, second] = [await say(bens, group, 'Oops'), await say(bens, group, 'Rude')];
  assert.equal((await cy.try.delete(`/messages/${first.id}`)).status, 403);
  await ben.delete(`/messages/${first.id}`);
  await owner.delete(`/messages/${second.id}`);
  await owner.delete(`/messages/${second.id}`);
  await cys.next('message_deleted', ({ id }) => id === second.id);

  const repeat = await say(await ben.socket(), group, 'Rude', { clientId: second.clientId });
  assert.equal(repeat.body, '');
  assert.deepEqual(await bodies(cy, `${at}/messages`), []);
  assert.deepEqual(await told(server, cy, 'chat'), []);
});

test('where a limit is set, a flood is refused until a minute has passed', async (t) => {
  const { owner, group } = await club(server);
  server.ctx.config.chatMessagesPerMinute = 1;
  t.after(() => delete server.ctx.config.chatMessagesPerMinute);
  const socket = await owner.socket();
  await say(socket, group, 'One');
  socket.send({ type: 'send', groupId: group.id, body: 'Two' });
  assert.equal((await socket.next('error')).code, 'too_many_requests');
  await server.advance(1);
  assert.equal((await say(socket, group, 'Two')).seq, 2);
});

test('forgetting a person keeps their words, but not their pictures or the notifications that name them', async () => {
  const { owner, group, members, at } = await club(server, 'Ben');
  const [ben] = members;
  const [socket, imageUrl] = await Promise.all([ben.socket(), uploadPicture(ben)]);
  assert.equal((await say(socket, group, 'Our pitch', { imageUrl })).imageUrl, imageUrl);
  await say(socket, group, '', { imageUrl });
  assert.deepEqual(await told(server, owner, 'chat'), ['Ben sent a picture.']);

  await server.ctx.transaction((tx) => forgetPerson(tx, ben.id));
  const [kept, ...others] = await owner.all(`${at}/messages`);
  assert.deepEqual([kept.body, kept.imageUrl, others], ['Our pitch', null, []]);
  assert.deepEqual(await told(server, owner, 'chat'), []);
});
