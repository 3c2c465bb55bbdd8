import assert from 'node:assert/strict';
import { test } from 'node:test';
import { club, say } from '#testing/community.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** What is unread, which the list of my groups and the group's detail must agree on. */
async function unreadOf(person, at) {
  const { unread } = await person.get(at);
  assert.deepEqual((await person.all('/me/groups'))[0].unread, unread);
  return Object.keys(unread).filter((place) => unread[place]);
}

test('chat is unread until its newest message is read, whatever is silenced', async () => {
  const { owner, group, members, at } = await club(server, 'Ben');
  const [ben] = members;
  await ben.patch('/me/notification-prefs', { chat: false });
  await ben.patch(`${at}/membership`, { muted: true });
  const [olgas, bens] = [await owner.socket(), await ben.socket()];
  const first = await say(olgas, group, 'One');
  const second = await say(olgas, group, 'Two');
  assert.deepEqual([await unreadOf(ben, at), await unreadOf(owner, at)], [['chat'], []]);

  assert.equal((await ben.put(`${at}/read`, { chatSeq: first.seq })).chat, true);
  await bens.next('read');
  await owner.delete(`/messages/${second.id}`);
  await ben.put(`${at}/read`, { chatSeq: 0 });
  assert.deepEqual(await unreadOf(ben, at), []);

  await ben.put(`${at}/read`, { chatSeq: 1000 });
  await say(olgas, group, 'Three');
  assert.deepEqual(await unreadOf(ben, at), ['chat']);
});

test('others’ posts and comments make the board unread', async () => {
  const { owner, members, at } = await club(server, 'Ben');
  const [ben] = members;
  const post = await owner.post(`${at}/posts`, { body: 'Kit', pinned: true });
  assert.deepEqual([await unreadOf(ben, at), await unreadOf(owner, at)], [['board'], []]);
  await ben.put(`${at}/read`, { board: true });
  assert.deepEqual(await unreadOf(ben, at), []);
  await server.advance(1);
  await owner.post(`/posts/${post.id}/comments`, { body: 'And bibs' });
  assert.deepEqual(await unreadOf(ben, at), ['board']);
});

test('nothing is unread from before I joined, from someone I blocked, or for a non-member', async () => {
  const { owner, group, at } = await club(server);
  const olgas = await owner.socket();
  const write = async () => {
    await say(olgas, group, 'Hello');
    await owner.post(`${at}/posts`, { body: 'Hello' });
    await server.advance(1);
  };
  await write();
  const ben = await server.person();
  assert.equal((await ben.get(at)).unread, undefined);
  await ben.put(`${at}/membership`);
  assert.deepEqual(await unreadOf(ben, at), []);
  await ben.put(`/me/blocks/${owner.id}`);
  await write();
  assert.deepEqual(await unreadOf(ben, at), []);
});
