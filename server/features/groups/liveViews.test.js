import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubOf } from '#testing/groups.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a change is hinted to those who may see its view, and to nobody else', async () => {
  const club = await clubOf(server, { visibility: 'private' });
  const { owner, path } = club;
  const [admin, member] = [await club.add('Ann', 'admin'), await club.add('Ben')];
  const [removed, asker] = [await club.add('Rex', 'admin'), await server.person()];
  await owner.patch(club.of(removed), { status: 'removed' });
  const sockets = await Promise.all([admin, member, removed, asker].map((one) => one.socket()));
  const [admins, members] = sockets;

  let post;
  const changes = [
    ['members', () => asker.put(club.membership)],
    ['members', () => owner.patch(club.of(asker), { status: 'declined' })],
    ['invites', () => club.invite()],
    ['board', async () => (post = await owner.post(`${path}/posts`, { body: 'Kit' }))],
    ['board', () => member.post(`/posts/${post.id}/comments`, { body: 'Yes' })],
    ['board', () => owner.patch(`/posts/${post.id}`, { pinned: true })],
    [
      'reports',
      () => member.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' }),
    ],
    ['board', () => owner.delete(`/posts/${post.id}`)],
  ];
  for (const [view, change] of changes) {
    await change();
    for (const socket of view === 'board' ? [admins, members] : [admins]) {
      await socket.next('changed', (hint) => hint.view === view && hint.groupId === club.group.id);
    }
  }
  const heard = [];
  for (const socket of sockets.slice(1)) {
    socket.send({ type: 'ping' });
    await socket.next('pong');
    heard.push([...new Set(socket.frames.flatMap(({ view }) => view ?? []))]);
  }
  assert.deepEqual(heard, [['board'], [], []]);
});
