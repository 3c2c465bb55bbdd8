import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodies, club, heard, say } from '#testing/community.js';
import { told } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const report = (person, targetType, { id }, fields) =>
  person.try.post('/reports', { targetType, targetId: id, reason: 'spam', ...fields });

const operatorMail = async (group) =>
  (await server.mail(server.ctx.config.operatorEmail)).filter(({ text }) =>
    text.includes(group.id),
  );

test('organizers see reported words without the reporter, and deleting or dismissing settles them', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const message = await say(await ben.socket(), group, 'Buy boots');
  const post = await ben.post(`${at}/posts`, { body: 'Buy bibs' });
  const comment = await ben.post(`/posts/${post.id}/comments`, { body: 'Buy balls' });
  for (const [type, target] of Object.entries({ message, post, comment })) {
    assert.equal((await report(cy, type, target)).status, 201);
    await server.advance(1);
  }
  await report(owner, 'message', message);

  const reports = await owner.all(`${at}/reports?limit=2`);
  assert.deepEqual(
    reports.map(({ personName, body }) => `${personName}: ${body}`),
    ['Ben: Buy boots', 'Ben: Buy balls', 'Ben: Buy bibs', 'Ben: Buy boots'],
  );
  assert.ok(!JSON.stringify(reports).includes(cy.id));
  assert.equal((await cy.try.get(`${at}/reports`)).status, 403);
  assert.equal((await ben.try.delete(`/reports/${reports[0].id}`)).status, 403);

  await owner.delete(`/reports/${reports[0].id}`);
  await owner.delete(`/posts/${post.id}`);
  assert.deepEqual(await owner.all(`${at}/reports`), []);
  assert.deepEqual(await bodies(cy, `${at}/messages`), ['Buy boots']);
  assert.deepEqual(await operatorMail(group), []);
});

test('reports of a group or of an organizer go to the operator, and not to those reported', async () => {
  const { owner, group, members, at } = await club(server, 'Ben');
  const post = await owner.post(`${at}/posts`, { body: 'Pay me in cash' });
  await report(await server.person(), 'group', group, { note: 'Not a club' });
  await report(members[0], 'post', post);
  assert.deepEqual(await owner.all(`${at}/reports`), []);
  const texts = (await operatorMail(group)).map(({ text }) => text).join();
  assert.match(texts, /Not a club/);
  assert.match(texts, /Pay me in cash/);
});

test('a reported person is shown to the group’s organizers and to the operator', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  await report(members[1], 'person', members[0], { groupId: group.id, reason: 'harassment' });
  const [{ personName, reason }] = await owner.all(`${at}/reports`);
  assert.deepEqual([personName, reason], ['Ben', 'harassment']);
  assert.ok((await operatorMail(group))[0].text.includes(members[0].id));
  assert.equal((await report(members[1], 'person', members[0])).status, 201);
});

test('nobody reports themselves, or what they cannot see', async () => {
  const { owner, group, at } = await club(server);
  const post = await owner.post(`${at}/posts`, { body: 'Hello' });
  assert.equal((await report(owner, 'post', post)).status, 400);
  const outsider = await server.person();
  assert.equal((await report(outsider, 'post', post)).status, 403);
  assert.equal((await report(outsider, 'person', owner, { groupId: group.id })).status, 403);
  assert.equal((await report(owner, 'message', group)).status, 404);
  assert.equal((await owner.try.put(`/me/blocks/${owner.id}`)).status, 400);
  assert.equal((await owner.try.put(`/me/blocks/${group.id}`)).status, 404);
});

test('a blocked person’s words and notifications are hidden from the blocker alone, until unblocked', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const [olgas, bens, cys] = await Promise.all([owner, ben, cy].map((person) => person.socket()));
  const post = await cy.post(`${at}/posts`, { body: 'Training?' });
  await ben.post(`${at}/posts`, { body: 'Earlier' });
  assert.deepEqual(await told(server, cy, 'board'), ['Ben: Earlier']);

  await cy.put(`/me/blocks/${ben.id}`);
  await cy.put(`/me/blocks/${ben.id}`);
  await say(bens, group, 'Boo');
  await ben.post(`${at}/posts`, { body: 'Later' });
  await ben.post(`/posts/${post.id}/comments`, { body: 'Boo again' });
  for (const kind of ['chat', 'board']) assert.deepEqual(await told(server, cy, kind), []);
  await say(olgas, group, 'Play nicely');
  await cys.next('message');
  assert.deepEqual([heard(cys), heard(olgas)], [['Play nicely'], ['Boo', 'Play nicely']]);
  assert.deepEqual(await bodies(cy, `${at}/messages`), ['Play nicely']);
  assert.deepEqual(await bodies(cy, `${at}/posts`), ['Training?']);
  assert.deepEqual(await bodies(cy, `/posts/${post.id}/comments`), []);
  assert.equal((await cy.get(`/posts/${post.id}`)).commentCount, 0);

  await cy.put(`/me/blocks/${owner.id}`);
  const blocked = await cy.all('/me/blocks?limit=1');
  assert.deepEqual(
    blocked.map(({ displayName }) => displayName),
    ['Ben', 'Olga'],
  );
  await cy.delete(`/me/blocks/${ben.id}`);
  assert.deepEqual(await bodies(cy, `${at}/messages`), ['Boo']);
});
