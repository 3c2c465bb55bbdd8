import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodies, club } from '#testing/community.js';
import { told } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('pinned posts lead the board on every page size, and only organizers pin', async () => {
  const { owner, members, at } = await club(server, 'Ben');
  const [ben] = members;
  const posts = [];
  for (const body of 'abcd') {
    posts.push(await ben.post(`${at}/posts`, { body }));
    await server.advance(1);
  }
  assert.equal((await ben.try.patch(`/posts/${posts[0].id}`, { pinned: true })).status, 403);
  assert.equal((await ben.try.post(`${at}/posts`, { body: 'Me', pinned: true })).status, 403);
  for (const { id } of posts.slice(0, 2)) await owner.patch(`/posts/${id}`, { pinned: true });
  for (const limit of [1, 3, 20]) {
    assert.deepEqual(await bodies(ben, `${at}/posts?limit=${limit}`), [...'badc']);
  }
  await owner.patch(`/posts/${posts[1].id}`, { pinned: false });
  assert.deepEqual(await bodies(ben, `${at}/posts`), [...'adcb']);
});

test('only members read and write the board', async () => {
  const { owner, at } = await club(server);
  const { id } = await owner.post(`${at}/posts`, { body: 'Gate code 1234' });
  const outsider = await server.person();
  for (const answer of [
    await outsider.try.get(`${at}/posts`),
    await outsider.try.get(`/posts/${id}`),
    await outsider.try.get(`/posts/${id}/comments`),
    await outsider.try.post(`${at}/posts`, { body: 'Hi' }),
    await outsider.try.post(`/posts/${id}/comments`, { body: 'Hi' }),
  ]) {
    assert.equal(answer.body.code, 'members_only');
  }
  assert.equal((await owner.try.post(`${at}/posts`, { body: ' ' })).status, 400);
});

test('a post tells the members once, and a comment only those in its thread', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const post = () => owner.post(`${at}/posts`, { body: 'Kit?' }, { 'idempotency-key': 'kit' });
  const [{ id }] = await Promise.all([post(), post()]);
  await server.advance(1);
  await ben.post(`/posts/${id}/comments`, { body: 'Red' });
  await server.advance(1);
  await owner.post(`/posts/${id}/comments`, { body: 'Thanks' });

  assert.deepEqual(await bodies(cy, `/posts/${id}/comments?limit=1`), ['Red', 'Thanks']);
  assert.equal((await cy.get(`/posts/${id}`)).commentCount, 2);
  assert.deepEqual(await told(server, cy, 'board'), ['Olga: Kit?']);
  assert.deepEqual(await told(server, ben, 'board'), ['Olga: Thanks', 'Olga: Kit?']);
  assert.deepEqual(await told(server, owner, 'board'), ['Ben: Red']);
});

test('its writer or an organizer deletes a comment or a post, with its notifications', async () => {
  const { owner, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const { id } = await ben.post(`${at}/posts`, { body: 'Lift?' });
  const comment = await cy.post(`/posts/${id}/comments`, { body: 'No' });
  await cy.post(`/posts/${id}/comments`, { body: 'Yes' });
  assert.equal((await ben.try.delete(`/comments/${comment.id}`)).status, 403);
  assert.equal((await cy.try.delete(`/posts/${id}`)).status, 403);
  await cy.delete(`/comments/${comment.id}`);
  assert.deepEqual(await told(server, ben, 'board'), ['Cy: Yes']);

  await owner.delete(`/posts/${id}`);
  await owner.delete(`/posts/${id}`);
  assert.deepEqual(await bodies(cy, `${at}/posts`), []);
  assert.equal((await cy.try.post(`/posts/${id}/comments`, { body: 'Late' })).status, 404);
  for (const person of members) assert.deepEqual(await told(server, person, 'board'), []);
});
