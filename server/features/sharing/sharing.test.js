import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';
import appConfig from '../../../app/app.config.js';
import { linkPage } from './page.js';

const server = await startTestServer();
const olga = await server.person('Olga');

const EMPTY_PAGE = '<title></title><div id="root"></div>';
const pageOf = async (kind, key) => (await linkPage(server.ctx, kind, key))(EMPTY_PAGE);
const buttonOf = async (kind, key) => /<button.*?>(.*?)</.exec(await pageOf(kind, key))?.[1];

const tagsOf = async (kind, key) =>
  Object.fromEntries(
    [...(await pageOf(kind, key)).matchAll(/="([^"]+)" content="([^"]*)"/g)].map(
      ([, name, content]) => [name, content],
    ),
  );

test('a public event’s preview has its title, local time, spots left, venue and group', async () => {
  const group = await server.group(olga, { name: 'Sunday Five' });
  const times = { startsAt: '2097-07-10T19:00', endsAt: '2097-07-10T20:00', capacity: 14 };
  const event = await server.event(olga, group, times);
  const tags = await tagsOf('event', event.id);
  assert.equal(tags['og:title'], 'Five-a-side');
  assert.equal(
    tags['og:description'],
    'Wed 10 Jul, 19:00 (London time) · 14 spots left · Sample Park · Sunday Five',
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
  const head = await pageOf('group', group.id);
  assert.doesNotMatch(head, /<script>|<img/);
  assert.doesNotMatch(await pageOf('invite', '"><img src=x>'), /<img/);
  assert.match(head, /^<title>&lt;\/title&gt;&lt;script&gt;&quot;x&quot; &amp; y<\/title>/);
  assert.match((await tagsOf('group', group.id))['og:description'], /^London · 1 member · .*a…$/);
});

test('a private group and its event look like links to nothing', async () => {
  const group = await server.group(olga, { visibility: 'private' });
  const event = await server.event(olga, group);
  assert.equal((await tagsOf('group', 'not-an-id')).robots, 'noindex');
  for (const [kind, key] of Object.entries({ group: group.id, event: event.id })) {
    const page = await pageOf(kind, key);
    assert.equal(page.replaceAll(key, 'not-an-id'), await pageOf(kind, 'not-an-id'));
  }
});

test('an invite to a private group gives its name, and nothing else of it', async () => {
  const secrets = { name: 'Quiet Five', description: 'Gate code 4821', visibility: 'private' };
  const group = await server.group(olga, secrets);
  await olga.patch(`/groups/${group.id}`, { coverUrl: await uploadPicture(olga) });
  const { code } = await olga.post(`/groups/${group.id}/invites`);
  assert.equal((await tagsOf('invite', code))['og:title'], 'Join Quiet Five');
  assert.equal((await tagsOf('invite', code)).robots, 'noindex');
  assert.doesNotMatch(await pageOf('invite', code), /4821|London|uploads/);
});

test('an event’s summary offers only what its screen will', async () => {
  const group = await server.group(olga);
  const event = await server.event(olga, group, { capacity: 1 });
  assert.equal(await buttonOf('event', event.id), 'RSVP');
  assert.match(await pageOf('event', event.id), /<span>1 spot left</);

  await olga.put(`/events/${event.id}/rsvp`, {});
  assert.equal(await buttonOf('event', event.id), 'RSVP · join the waitlist');
  assert.doesNotMatch(await pageOf('event', event.id), /Olga/);

  await olga.delete(`/events/${event.id}`);
  assert.equal(await buttonOf('event', event.id), undefined);
  assert.match(await pageOf('event', event.id), /<h1>Cancelled: /);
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
