import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { club, say } from '#testing/community.js';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const statusOf = async (url) => (await server.visitor.try.get(url)).status;

test('the upgrade gives open reports their copies, and ends the invites of former organizers', async () => {
  const { owner, group, members, at } = await club(server, 'Ben', 'Cy');
  const [ben, cy] = members;
  const imageUrl = await uploadPicture(ben);
  const message = await say(await ben.socket(), group, 'Buy boots', { imageUrl });
  await cy.post('/reports', { targetType: 'message', targetId: message.id, reason: 'spam' });
  await owner.patch(`${at}/members/${cy.id}`, { role: 'admin' });
  const invites = [await owner.post(`${at}/invites`), await cy.post(`${at}/invites`)];
  await owner.patch(`${at}/members/${cy.id}`, { role: 'member' });

  const migration = await readFile(
    new URL('../../../migrations/015.do.groups.sql', import.meta.url),
    'utf8',
  );
  await server.db.script(`update reports set body = null, image_url = null;
    update invites set revoked_at = null;
    ${migration.slice(migration.indexOf('update reports r set'))}`);

  await ben.delete(`/messages/${message.id}`);
  const [kept] = await owner.all(`${at}/reports`);
  assert.deepEqual([kept.body, await statusOf(kept.imageUrl)], ['Buy boots', 200]);
  const opened = invites.map(({ code }) => statusOf(`/invites/${code}`));
  assert.deepEqual(await Promise.all(opened), [200, 404]);
});
