import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubOf } from '#testing/groups.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a link of ours still works with the punctuation that followed it', async () => {
  const club = await clubOf(server);
  const calendar = new URL((await club.owner.get('/me/calendar')).url).pathname;
  for (const path of [`/invites/${await club.invite()}`, `${club.path}/calendar.ics`, calendar]) {
    for (const ending of ['.', ')', ').', ',', '!', '>', '"', '”', '…']) {
      assert.equal((await server.visitor.try.get(path + ending)).status, 200, path + ending);
    }
  }
});

test('a search keeps its punctuation', async () => {
  const club = await clubOf(server);
  await club.add('Ben');
  assert.deepEqual(await club.owner.all(`${club.path}/members?q=Ben.`), []);
});
