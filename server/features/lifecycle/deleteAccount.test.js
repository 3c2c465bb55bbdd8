import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { raw, sql } from '#platform/sql.js';
import { bodies, club, say } from '#testing/community.js';
import { noticesOf } from '#testing/inbox.js';
import { buy, openShop } from '#testing/market.js';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** The tables in which any column of any row holds the text, in any letter case. */
async function tablesHolding(text) {
  // The demo's mailbox stands for other people's mail accounts, which no server can reach into.
  const tables = await server.db.all(sql`
    select quote_ident(tablename) as name from pg_tables
    where schemaname = 'public' and tablename <> 'demo_mailbox' order by 1`);
  const holding = [];
  for (const { name } of tables) {
    const found = await server.db.one(sql`
      select 1 as found from ${raw(name)} t where strpos(lower(t::text), lower(${text})) > 0 limit 1`);
    if (found) holding.push(name);
  }
  return holding;
}

/** Someone who has used every part of the product. */
async function livedInAccount() {
  const home = { homeLabel: 'Quuxhaven', homeLat: 12.345678, homeLng: 23.456789 };
  const zed = await server.person('Zebulon Quartermaine', home);
  const [photoUrl, imageUrl, unusedUrl] = await Promise.all(
    [1, 2, 3].map(() => uploadPicture(zed)),
  );
  await zed.patch('/me', { photoUrl });
  await zed.patch('/me/notification-prefs', { pushToken: 'zeds-own-phone' });

  const shop = await openShop(server);
  const { owner, group } = shop;
  await zed.put(`/groups/${group.id}/membership`);
  await owner.patch(`/groups/${group.id}/members/${zed.id}`, { role: 'admin' });
  await zed.post(`/groups/${group.id}/invites`);
  await zed.put(`/events/${(await server.event(zed, group)).id}/rsvp`);
  await say(await zed.socket(), group, 'See you Sunday', { imageUrl });
  const post = await owner.post(`/groups/${group.id}/posts`, { body: 'Who has the bibs?' });
  await zed.post(`/posts/${post.id}/comments`, { body: 'I do' });
  await zed.post(`/groups/${group.id}/posts`, { body: 'Pitch is dry' });
  await zed.post(`/groups/${group.id}/emails`, { subject: 'Sunday', body: 'Bring water' });
  await zed.post('/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
    note: 'From Zebulon',
  });

  const payments = [
    await buy(zed, 'event', await shop.event()),
    await buy(zed, 'listing', await shop.listing()),
    await buy(zed, 'experience', await shop.slot()),
    await buy(zed, 'membership', await shop.plan()),
  ];
  await zed.post(`/payments/${payments[1].id}/cancel`, { note: 'Zebulon is injured' });

  const closed = await server.group(owner, { visibility: 'private' });
  await zed.put(`/groups/${closed.id}/membership`, { note: 'Hello, Zebulon here' });
  await server.visitor.post('/auth/email-code', { email: zed.email });
  await server.advance(2);

  const pictures = [photoUrl, imageUrl, unusedUrl];
  const traces = [
    'Zebulon',
    'Quartermaine',
    zed.email,
    'zeds-own-phone',
    ...pictures,
    ...Object.values(home).map(String),
  ];
  return { zed, shop, payments, pictures, traces };
}

test('no table or picture keeps a trace of a deleted person, while payments and words stay', async () => {
  const { zed, shop, payments, pictures, traces } = await livedInAccount();
  for (const trace of traces) assert.notDeepEqual(await tablesHolding(trace), [], trace);

  assert.equal((await zed.try.delete('/account')).status, 204);
  await server.advance(30);

  for (const trace of traces) assert.deepEqual(await tablesHolding(trace), [], trace);
  for (const url of pictures) assert.equal((await server.visitor.try.get(url)).status, 404);
  assert.deepEqual(await server.mail(zed.email), []);

  const ids = (records) => records.map(({ id }) => id).sort();
  assert.deepEqual(ids(await shop.payments()), ids(payments));
  assert.match((await noticesOf(shop.owner, 'refund_requested'))[0].body, /^Someone asks for/);
  const at = `/groups/${shop.group.id}`;
  const [message] = await shop.owner.all(`${at}/messages`);
  assert.deepEqual([message.body, message.senderName], ['See you Sunday', 'Deleted account']);
  assert.ok((await bodies(shop.owner, `${at}/posts`)).includes('Pitch is dry'));
});

test('a game that is over lists a deleted player, and its host, as a deleted account', async () => {
  const [olga, sam] = await server.people(2);
  const group = await server.group(olga);
  await sam.put(`/groups/${group.id}/membership`);
  await olga.patch(`/groups/${group.id}/members/${sam.id}`, { role: 'admin' });
  const at = `/events/${(await server.event(sam, group)).id}`;
  await sam.put(`${at}/rsvp`, {});
  await server.advance(7 * DAY);
  await sam.delete('/account');

  const { going, hostName } = await olga.get(at);
  const [entry] = await olga.all(`${at}/rsvps`);
  const [line] = await olga.all(`${at}/history`);
  assert.deepEqual(
    [hostName, going[0].displayName, entry.displayName, line.displayName, line.actorName],
    Array(5).fill('Deleted account'),
  );
});

test('every device is signed out, and the address then makes a new, empty account', async () => {
  const sam = await server.person('Sam');
  const socket = await sam.socket();
  await sam.delete('/account');
  assert.equal(await socket.closed, 4401);
  assert.equal((await sam.try.get('/me')).status, 401);

  const { user } = await server.visitor.post('/auth/verify', { email: sam.email, code: '000000' });
  assert.notEqual(user.id, sam.id);
  assert.equal(user.displayName, '');
});

test('an owner must first hand over the group, which keeps the cover that they gave it', async () => {
  const { owner, group, members, at } = await club(server, 'Ana');
  const coverUrl = await uploadPicture(owner);
  await owner.patch(at, { coverUrl });

  const { status, body } = await owner.try.delete('/account');
  assert.deepEqual([status, body.groups], [409, [{ id: group.id, name: group.name }]]);
  assert.equal((await owner.get('/me')).displayName, 'Olga');

  await owner.patch(`${at}/members/${members[0].id}`, { role: 'owner' });
  await owner.delete('/account');
  assert.equal((await server.visitor.try.get(coverUrl)).status, 200);
});
