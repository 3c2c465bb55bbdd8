import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { bodies, club, say } from '#testing/community.js';
import { noticesOf } from '#testing/inbox.js';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const report = (person, targetType, { id }) =>
  person.post('/reports', { targetType, targetId: id, reason: 'spam' });

const statusOf = async (url) => (await server.visitor.try.get(url)).status;

test('a report keeps the words and the picture that their writer deletes, until it is dismissed', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const imageUrl = await uploadPicture(ben);
  const message = await say(await ben.socket(), group, 'Buy boots', { imageUrl });
  await report(cy, 'message', message);
  await ben.delete(`/messages/${message.id}`);
  assert.equal(await statusOf(imageUrl), 404);
  await ben.delete('/account');
  await server.advance(8 * DAY);

  const [kept] = await owner.all(`${at}/reports`);
  assert.deepEqual([kept.body, kept.targetDeleted, kept.personStatus], ['Buy boots', true, null]);
  assert.equal(await statusOf(kept.imageUrl), 200);
  await owner.delete(`/reports/${kept.id}`);
  assert.equal(await statusOf(kept.imageUrl), 404);
});

test('deleting one’s own post erases no report of it or of its comments, even for an admin', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  await owner.patch(`${at}/members/${ben.id}`, { role: 'admin' });
  const post = await cy.post(`${at}/posts`, { body: 'Post' });
  await report(owner, 'comment', await ben.post(`/posts/${post.id}/comments`, { body: 'Comment' }));
  await report(owner, 'post', post);
  await ben.delete(`/posts/${post.id}`);
  assert.deepEqual(await bodies(owner, `${at}/reports`), ['Comment']);
});

test('the other organizers are told once of what was reported, and it is counted while open', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy', 'Di');
  const [ben, cy, di] = members;
  await owner.patch(`${at}/members/${ben.id}`, { role: 'admin' });
  const post = await ben.post(`${at}/posts`, { body: 'Pay me in cash' });
  const { id } = await report(cy, 'post', post);
  await report(di, 'post', post);
  const seenBy = async (person) => [
    (await noticesOf(person, 'report')).length,
    (await person.get(at)).reportCount,
  ];
  assert.deepEqual(await seenBy(owner), [1, 2]);
  assert.deepEqual(await seenBy(ben), [0, 0]);
  assert.deepEqual(await seenBy(cy), [0, undefined]);
  assert.doesNotMatch(JSON.stringify(await noticesOf(owner, 'report')), RegExp(`Cy|${cy.id}`));
  await owner.delete(`/reports/${id}`);
  assert.deepEqual(await seenBy(owner), [0, 0]);
});

test('a chat picture is asked for again each time, and deleting it spares its other uses', async () => {
  const { group, members } = await club(server, 'Ben');
  const [ben] = members;
  const imageUrl = await uploadPicture(ben);
  const message = await say(await ben.socket(), group, '', { imageUrl });
  const { headers } = await server.visitor.try.get(imageUrl);
  assert.equal(headers.get('cache-control'), 'private, no-cache');
  const again = { 'if-none-match': headers.get('etag') };
  assert.equal((await server.visitor.try.get(imageUrl, undefined, again)).status, 304);

  await ben.patch('/me', { photoUrl: imageUrl });
  await ben.delete(`/messages/${message.id}`);
  assert.match((await server.visitor.try.get(imageUrl)).headers.get('cache-control'), /immutable/);
});

test('an organizer still sees, in their own group, the words of someone they blocked', async () => {
  const { owner, group, members, at } = await club(server, 'Ben');
  const [ben] = members;
  await owner.put(`/me/blocks/${ben.id}`);
  const olgas = await owner.socket();
  await say(await ben.socket(), group, 'Boo');
  const post = await ben.post(`${at}/posts`, { body: 'Boo' });
  await ben.post(`/posts/${post.id}/comments`, { body: 'Boo' });
  await olgas.next('message');
  for (const path of [`${at}/messages`, `${at}/posts`, `/posts/${post.id}/comments`]) {
    assert.deepEqual(await bodies(owner, path), ['Boo'], path);
  }
  await server.advance(0);
  assert.deepEqual(await noticesOf(owner, 'board'), []);
});
