import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { clubOf, spotOf, twice } from '#testing/groups.js';
import { kindsInInbox } from '#testing/inbox.js';
import { buy, checkOut, refusalOf, tryCard } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const PRIVATE = { visibility: 'private' };

test('joining twice, or from several devices at once, changes nothing', async () => {
  const club = await clubOf(server);
  const sam = await server.person();
  const answers = await Promise.all([1, 2, 3, 4].map(() => sam.put(club.membership)));
  answers.push(await sam.put(club.membership));
  assert.equal(answers[0].status, 'active');
  for (const answer of answers) assert.deepEqual(answer, answers[0]);
  assert.equal(await club.count(), 2);
  assert.equal((await club.owner.put(club.membership)).role, 'owner');
});

test('people who join different groups at once each get their own answer', async () => {
  const clubs = [await clubOf(server), await clubOf(server), await clubOf(server, PRIVATE)];
  const people = await server.people(10);
  const joins = clubs.flatMap((club) =>
    people.map(async (person) => {
      const { groupId, userId, status } = await person.put(club.membership);
      const expected = club.group.visibility === 'public' ? 'active' : 'pending';
      assert.deepEqual([groupId, userId, status], [club.group.id, person.id, expected]);
    }),
  );
  await Promise.all(joins);
  assert.deepEqual(await Promise.all(clubs.map((club) => club.count())), [11, 11, 1]);
});

test('asking to join tells each organizer once, and approval tells the person', async () => {
  const club = await clubOf(server, PRIVATE);
  const [admin, member] = [await club.add('Ada', 'admin'), await club.add('Max')];
  const sam = await server.person('Sam');
  await twice(() => sam.put(club.membership, { note: 'Ada sent me' }));
  assert.deepEqual(await kindsInInbox(club.owner), ['join_request']);
  assert.deepEqual(await kindsInInbox(admin), ['role_changed', 'join_request']);
  assert.deepEqual(await kindsInInbox(member), []);
  const [request] = await admin.all(`${club.path}/members?status=pending`);
  assert.deepEqual([request.displayName, request.note], ['Sam', 'Ada sent me']);
  assert.equal((await admin.get(club.path)).requestCount, 1);

  await Promise.all([admin, club.owner].map((by) => by.patch(club.of(sam), { status: 'active' })));
  assert.equal((await club.standing(sam)).status, 'active');
  assert.deepEqual(await kindsInInbox(sam), ['join_approved']);
  assert.equal(await club.count(), 4);
});

test('a declined person is told, and may ask again', async () => {
  const club = await clubOf(server, PRIVATE);
  const sam = await server.person();
  await sam.put(club.membership);
  await club.owner.patch(club.of(sam), { status: 'declined' });
  assert.equal(await club.standing(sam), null);
  assert.deepEqual(await kindsInInbox(sam), ['join_declined']);
  assert.equal((await sam.put(club.membership)).status, 'pending');
});

test('approving a request that was withdrawn makes nobody a member', async () => {
  const club = await clubOf(server, PRIVATE);
  const sam = await server.person();
  await sam.put(club.membership);
  await sam.delete(club.membership);
  assert.equal((await club.owner.patch(club.of(sam), { status: 'active' })).status, 'none');
  assert.equal(await club.count(), 1);
});

test('an invite admits at once, however its code was typed, and counts who came', async () => {
  const club = await clubOf(server, PRIVATE);
  const [sam, asker] = await server.people(2);
  const { code, url } = await club.owner.post(`${club.path}/invites`);
  assert.equal(url, `${server.url}/invite/${code}`);
  assert.equal((await server.visitor.get(`/invites/${code}`)).group.name, club.group.name);

  await asker.put(club.membership);
  for (const person of [sam, sam, asker]) {
    const membership = await person.put(club.membership, { inviteCode: ` ${code.toUpperCase()}` });
    assert.equal(membership.status, 'active');
  }
  assert.equal((await club.owner.all(`${club.path}/invites`))[0].joinedCount, 2);
});

test('a revoked invite, or another group’s, admits nobody', async () => {
  const [club, other] = [await clubOf(server, PRIVATE), await clubOf(server)];
  const [revoked, kept] = [await club.invite(), await club.invite()];
  await club.owner.delete(`${club.path}/invites/${revoked}`);
  await other.owner.delete(`${other.path}/invites/${kept}`);
  const sam = await server.person();
  for (const inviteCode of [revoked, await other.invite()]) {
    assert.equal(refusalOf(await sam.try.put(club.membership, { inviteCode })), '404 invite_ended');
  }
  assert.equal(refusalOf(await sam.try.get(`/invites/${revoked}`)), '404 invite_ended');
  const working = await club.owner.all(`${club.path}/invites?limit=1`);
  assert.deepEqual(
    working.map(({ code }) => code),
    [kept],
  );
  assert.equal(await club.standing(sam), null);
});

for (const [visibility, kept] of [
  ['public', 1],
  ['private', 0],
]) {
  test(`after leaving a ${visibility} group, my activities, roster and count agree`, async () => {
    const club = await clubOf(server, { visibility });
    const sam = await club.add('Sam');
    const event = await server.event(club.owner, club.group);
    await sam.put(`/events/${event.id}/rsvp`);
    await twice(() => sam.delete(club.membership));

    assert.equal(await club.count(), 1);
    const activities = await sam.all('/me/activities?when=upcoming');
    assert.equal(activities.filter(({ status }) => status === 'going').length, kept);
    assert.equal((await club.owner.all(`/events/${event.id}/rsvps`)).length, kept);
    assert.equal((await club.owner.get(`/events/${event.id}`)).rsvpCount, kept);
  });
}

test('leaving a private group gives my spot to the next in line', async () => {
  const club = await clubOf(server, PRIVATE);
  const [sam, next] = [await club.add('Sam'), await club.add('Nia')];
  const event = await server.event(club.owner, club.group, { capacity: 1 });
  for (const person of [sam, next]) await person.put(`/events/${event.id}/rsvp`);
  await sam.delete(club.membership);
  assert.equal(await spotOf(next, event), 'going');
});

test('leaving a private group ends my unpaid holds, and keeps what I paid for', async () => {
  const club = await clubOf(server, PRIVATE);
  const sam = await club.add('Sam');
  const [bought, listing, slot] = [await club.listing(), await club.listing(), await club.slot()];
  await buy(sam, 'listing', bought);
  const holds = [await checkOut(sam, 'listing', listing), await checkOut(sam, 'experience', slot)];
  await sam.delete(club.membership);

  for (const hold of holds) assert.equal(refusalOf(await tryCard(sam, hold)), '409 hold_lapsed');
  const taken = async ({ id }) => (await club.owner.get(`/listings/${id}`)).takenCount;
  const { slots } = await club.owner.get(`/experiences/${slot.experienceId}`);
  assert.deepEqual([await taken(bought), await taken(listing), slots[0].bookedCount], [1, 0, 0]);
});

test('when paid time ends the person is told once, stays a member, and can renew', async () => {
  const club = await clubOf(server);
  const plan = await club.plan();
  const sam = await server.person();
  await buy(sam, 'membership', plan);
  await buy(sam, 'membership', plan);
  await server.advance(59 * DAY);
  assert.equal((await club.standing(sam)).tier, 'paid');

  await server.advance(2 * DAY);
  const { status, tier } = await club.standing(sam);
  assert.deepEqual([status, tier], ['expired', 'free']);
  assert.deepEqual(await kindsInInbox(sam), ['receipt', 'receipt', 'membership_expired']);
  assert.equal((await sam.all(`${club.path}/members`)).length, 2);

  await buy(sam, 'membership', plan);
  assert.equal((await club.standing(sam)).status, 'active');
  assert.equal(await club.count(), 2);
});

test('paid time survives leaving and rejoining, and runs out meanwhile too', async () => {
  const club = await clubOf(server);
  const plan = await club.plan();
  const sam = await server.person();
  await buy(sam, 'membership', plan);
  const { expiresAt } = await club.standing(sam);
  await sam.delete(club.membership);
  const back = await sam.put(club.membership);
  assert.deepEqual([back.tier, back.expiresAt], ['paid', expiresAt]);

  await sam.delete(club.membership);
  await server.advance(31 * DAY);
  const later = await sam.put(club.membership);
  assert.deepEqual([later.status, later.tier, later.expiresAt], ['active', 'free', null]);
  assert.deepEqual(await kindsInInbox(sam), ['receipt']);
});
