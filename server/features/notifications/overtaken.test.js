import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { clubOf } from '#testing/groups.js';
import { inboxOf, told } from '#testing/inbox.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer((ctx) => (ctx.log.level = 'fatal'));

async function clubWithRequest() {
  const club = await clubOf(server, { visibility: 'private' });
  const sam = await server.person('Sam');
  await sam.put(club.membership);
  return { ...club, sam };
}

test('a kind that only a newer release knows is listed plainly, and its mail is left to that one', async () => {
  const { owner, group, sam, of } = await clubWithRequest();
  await owner.patch(of(sam), { status: 'active' });
  await server.db.run(sql`update notifications set kind = 'newer' where user_id = ${sam.id}`);
  const [{ title, link, isOutdated }] = await inboxOf(server, sam);
  assert.deepEqual([title, link, isOutdated], [group.name, `/group/${group.id}`, false]);

  await server.advance(2);
  assert.deepEqual(await server.mail(sam.email), []);
  const mail = sql`delete from notification_mail where user_id = ${sam.id}`;
  assert.equal(await server.db.run(mail), 1);
});

test('a request to join that was read under 1.0.0 is not said to be answered', async () => {
  const { owner, sam } = await clubWithRequest();
  await server.db.run(sql`
    update notifications
    set actor_id = null, source_id = ${sam.id}, title = 'Sam asks', body = 'May I?', read_at = created_at
    where user_id = ${owner.id}`);
  const migration = await readFile(new URL('../../migrations/013.do.notices.sql', import.meta.url));
  await server.db.script(/update notifications set actor_id[^;]+/.exec(migration)[0]);
  assert.deepEqual(await told(server, owner, 'join_request'), ['May I?']);
});

test('nobody is welcomed to a group that has been deleted', async () => {
  const { owner, path, sam, of } = await clubWithRequest();
  await owner.patch(of(sam), { status: 'active' });
  await owner.delete(path);
  await server.advance(2);
  const [{ subject }, ...more] = await server.mail(sam.email);
  assert.match(subject, /has been deleted$/);
  assert.deepEqual(more, []);
  assert.deepEqual(await told(server, sam, 'join_approved'), ['The group has been deleted.']);
});

test('a host who is demoted is not told that their bookings have ended', async () => {
  const club = await clubOf(server);
  const hana = await club.add('Hana', 'admin');
  await buy(await server.person(), 'experience', await club.slot({}, { hostId: hana.id }));
  await club.owner.patch(club.of(hana), { role: 'member' });
  assert.match((await told(server, hana, 'booked'))[0], /You are no longer an organizer\.$/);
});
