import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { clubOf, spotOf, twice } from '#testing/groups.js';
import { kindsInInbox } from '#testing/inbox.js';
import { buy, refusalOf } from '#testing/market.js';
import { histories, MOVE_NAMES, PEOPLE, playHistory } from '#testing/membershipHistories.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const REMOVE = { status: 'removed' };

test('members come organizers first, in pages that repeat and skip nobody', async () => {
  const club = await clubOf(server);
  const people = await server.people(12);
  await Promise.all(people.map((person) => person.put(club.membership)));
  const admin = await club.add('Ada', 'admin');
  const ids = (await people[0].all(`${club.path}/members?limit=5`)).map(({ userId }) => userId);
  assert.deepEqual(ids.slice(0, 2), [club.owner.id, admin.id]);
  assert.deepEqual(ids.slice(2).sort(), people.map(({ id }) => id).sort());
});

test('member search ignores case, accents and apostrophes, and takes % as text', async () => {
  const club = await clubOf(server);
  for (const name of ['José O’Neill', 'Mr 100%']) await club.add(name);
  const find = async (q) =>
    (await club.owner.all(`${club.path}/members?q=${encodeURIComponent(q)}`)).map(
      ({ displayName }) => displayName,
    );
  assert.deepEqual(await find(" JOSE o'neill "), ['José O’Neill']);
  assert.deepEqual(await find('ólga'), ['Olga Owner']);
  assert.deepEqual(await find('%'), ['Mr 100%']);
});

test('member search knows people by the name that they have now', async () => {
  const club = await clubOf(server);
  const member = await club.add('Maiden');
  await member.patch('/me', { displayName: 'Married' });
  const found = async (q) => (await club.owner.all(`${club.path}/members?q=${q}`)).length;
  assert.deepEqual([await found('maiden'), await found('married')], [0, 1]);
});

test('removal frees the spot, refunds it, tells the person and bars every way back', async () => {
  const club = await clubOf(server);
  const [sam, next] = [await club.add('Sam'), await server.person()];
  const free = await server.event(club.owner, club.group, { capacity: 1 });
  const paid = await server.event(club.owner, club.group, { priceCents: 800 });
  for (const person of [sam, next]) await person.put(`/events/${free.id}/rsvp`);
  const payment = await buy(sam, 'event', paid);
  await twice(() => club.owner.patch(club.of(sam), REMOVE));
  await server.advance(0);

  assert.equal(await club.count(), 1);
  assert.equal(await spotOf(next, free), 'going');
  assert.equal((await sam.get(`/payments/${payment.id}`)).status, 'refunded');
  assert.equal((await kindsInInbox(sam)).filter((kind) => kind === 'member_removed').length, 1);

  await sam.delete(club.membership);
  const attempts = [
    sam.try.put(club.membership),
    sam.try.put(club.membership, { inviteCode: await club.invite() }),
    sam.try.put(`/events/${free.id}/rsvp`),
    sam.try.post('/payments', { itemType: 'event', itemId: paid.id }),
  ];
  for (const attempt of attempts) assert.equal(refusalOf(await attempt), '403 removed');
});

test('removal works on someone who never joined, and refunds their registration', async () => {
  const club = await clubOf(server);
  const stranger = await server.person();
  const listing = await club.listing();
  const payment = await buy(stranger, 'listing', listing);
  await club.owner.patch(club.of(stranger), REMOVE);
  await server.advance(0);
  assert.equal((await stranger.get(`/payments/${payment.id}`)).status, 'refunded');
  assert.equal(await club.count(), 1);
});

test('a membership that is paid for after removal lets nobody back in', async () => {
  const club = await clubOf(server);
  const plan = await club.plan();
  const sam = await server.person();
  const { id, clientSecret } = await sam.post('/payments', {
    itemType: 'membership',
    itemId: plan.id,
  });
  await club.owner.patch(club.of(sam), REMOVE);
  await sam.try.post('/demo/card', { clientSecret, number: '4242' });
  await server.advance(0);
  assert.equal((await club.standing(sam)).status, 'removed');
  assert.notEqual((await sam.get(`/payments/${id}`)).status, 'succeeded');
});

test('letting someone back only lifts the ban', async () => {
  const club = await clubOf(server, { visibility: 'private' });
  const ada = await club.add('Ada', 'admin');
  await club.owner.patch(club.of(ada), REMOVE);
  await twice(() => club.owner.patch(club.of(ada), { status: 'active' }));
  assert.equal(await club.standing(ada), null);
  assert.equal(await club.count(), 1);
  const { status, role } = await ada.put(club.membership);
  assert.deepEqual([status, role], ['pending', 'member']);
});

test('admins manage members, and only the owner manages admins', async () => {
  const club = await clubOf(server);
  const [ada, abe] = [await club.add('Ada', 'admin'), await club.add('Abe', 'admin')];
  const max = await club.add('Max');
  const beyondAdmins = [
    [abe, REMOVE],
    [abe, { role: 'member' }],
    [club.owner, REMOVE],
    [max, { role: 'admin' }],
    [ada, { role: 'owner' }],
  ];
  for (const [person, change] of beyondAdmins) {
    assert.equal(refusalOf(await ada.try.patch(club.of(person), change)), '403 owner_only');
  }
  assert.equal((await ada.patch(club.of(max), REMOVE)).status, 'removed');
  assert.equal((await club.owner.patch(club.of(abe), { role: 'member' })).role, 'member');
});

test('the owner stays until a member takes over, which disconnects payouts', async () => {
  const club = await clubOf(server);
  const { owner } = club;
  const [sam, gone] = [await club.add('Sam'), await club.add('Gus')];
  await gone.delete(club.membership);
  assert.equal(refusalOf(await owner.try.delete(club.membership)), '409 owner_cannot_leave');
  for (const change of [REMOVE, { role: 'member' }]) {
    assert.equal(refusalOf(await owner.try.patch(club.of(owner), change)), '409 owner_stays');
  }
  const handOver = (to) => owner.try.patch(club.of(to), { role: 'owner' });
  assert.equal(refusalOf(await handOver(gone)), '409 not_a_member');
  assert.equal(refusalOf(await handOver({ id: randomUUID() })), '404 not_found');

  assert.equal((await handOver(sam)).body.role, 'owner');
  const { ownerId, payoutAccountId, myMembership } = await owner.get(club.path);
  assert.deepEqual([ownerId, payoutAccountId, myMembership.role], [sam.id, null, 'admin']);
  await owner.delete(club.membership);
  assert.equal(await club.count(), 1);
});

test('a change must be one role or one status', async () => {
  const club = await clubOf(server);
  const sam = await club.add('Sam');
  for (const change of [{}, { role: 'boss' }, { role: 'admin', status: 'removed' }]) {
    assert.equal((await club.owner.try.patch(club.of(sam), change)).status, 400);
  }
});

test('any history keeps the count exact, one owner, and the removed off events', async () => {
  const casts = [await server.people(PEOPLE)];
  const world = { scene: server, db: server.db, casts, succeeded: new Set() };
  await fc.assert(
    fc.asyncProperty(histories(2), (rounds) => playHistory(world, rounds)),
    { seed: 4, numRuns: 15 },
  );
  assert.deepEqual(world.succeeded, new Set(MOVE_NAMES));
});

test('a person is told of a new role once, in place of one that they had not yet read', async () => {
  const [owner, sam] = await server.people(2);
  const { id, name } = await server.group(owner);
  await sam.put(`/groups/${id}/membership`);
  for (const role of ['admin', 'admin', 'owner']) {
    await owner.patch(`/groups/${id}/members/${sam.id}`, { role });
  }
  assert.deepEqual(
    (await sam.all('/me/notifications')).map(({ title }) => title),
    [`You are now the owner of ${name}`],
  );
});
