import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';
import appConfig from '../../../app/app.config.js';
import { shareHead } from './pageHead.js';

const server = await startTestServer();
const olga = await server.person('Olga');

const tagsOf = async (kind, key) =>
  Object.fromEntries(
    [...(await shareHead(server.ctx, kind, key)).matchAll(/="([^"]+)" content="([^"]*)"/g)].map(
      ([, name, content]) => [name, content],
    ),
  );

test('a public event’s preview has its title, local time, venue and group', async () => {
  const group = await server.group(olga, { name: 'Sunday Five' });
  const times = { startsAt: '2097-07-10T19:00', endsAt: '2097-07-10T20:00' };
  const event = await server.event(olga, group, times);
  const tags = await tagsOf('event', event.id);
  assert.equal(tags['og:title'], 'Five-a-side');
  assert.equal(
    tags['og:description'],
    'Wed 10 Jul, 19:00 (London time) · Sample Park · Sunday Five',
  );
  assert.equal(tags['og:url'], `${server.url}/event/${event.id}`);
});

test('a preview shows the cover, or else a drawn picture', async () => {
  const group = await server.group(olga);
  const drawn = await fetch((await tagsOf('group', group.id))['og:image']);
  const bytes = Buffer.from(await drawn.arrayBuffer());
  const { format, width, height } = await sharp(bytes).metadata();
  assert.deepEqual([format, width, height], ['png', 1200, 630]);

  const url = await uploadPicture(olga);
  await olga.patch(`/groups/${group.id}`, { coverUrl: url });
  assert.equal((await tagsOf('group', group.id))['og:image'], server.url + url);
});

test('an organizer’s words stay text in the page', async () => {
  const name = '</title><script>"x" & y';
  const group = await server.group(olga, { name, description: `"><img src=x>${'a'.repeat(900)}` });
  const head = await shareHead(server.ctx, 'group', group.id);
  assert.doesNotMatch(head, /<script|<img/);
  assert.match(head, /^<title>&lt;\/title&gt;&lt;script&gt;&quot;x&quot; &amp; y<\/title>/);
  assert.match((await tagsOf('group', group.id))['og:description'], /^London · 1 member · .*a…$/);
});

test('a private group, its event and its invite look like links to nothing', async () => {
  const group = await server.group(olga, { visibility: 'private' });
  const event = await server.event(olga, group);
  const { code } = await olga.post(`/groups/${group.id}/invites`);
  const { 'og:url': _url, ...nothing } = await tagsOf('group', 'not-an-id');
  assert.equal(nothing.robots, 'noindex');
  for (const [kind, key] of Object.entries({ group: group.id, event: event.id, invite: code })) {
    const { 'og:url': _own, ...tags } = await tagsOf(kind, key);
    assert.deepEqual(tags, nothing);
  }
});

test('an invite to a public group names it until it is revoked', async () => {
  const group = await server.group(olga, { name: 'Sunday Five' });
  const { code } = await olga.post(`/groups/${group.id}/invites`);
  assert.equal((await tagsOf('invite', code))['og:title'], 'Join Sunday Five');
  await olga.delete(`/groups/${group.id}/invites/${code}`);
  assert.equal((await tagsOf('invite', code))['og:title'], 'Activity Group Events');
});

test('phones are told which app opens share links, once the operator names it', async () => {
  const apple = '/.well-known/apple-app-site-association';
  const android = '/.well-known/assetlinks.json';
  assert.equal((await server.visitor.try.get(apple)).status, 404);
  assert.equal((await server.visitor.try.get(android)).status, 404);

  server.ctx.config.appLinks = {
    appleAppId: 'ABCDE12345.com.example.clubs',
    androidPackage: 'com.example.clubs',
    androidFingerprints: ['AB:CD'],
  };
  const [{ appIDs, components }] = (await server.visitor.get(apple)).applinks.details;
  assert.deepEqual(appIDs, ['ABCDE12345.com.example.clubs']);
  assert.ok(components.some((component) => component['/'] === '/invite/*'));
  const [{ target }] = await server.visitor.get(android);
  assert.equal(target.package_name, 'com.example.clubs');
  assert.deepEqual(target.sha256_cert_fingerprints, ['AB:CD']);
  assert.equal((await tagsOf('invite', 'abc'))['al:ios:url'], `${appConfig.scheme}://invite/abc`);
});
