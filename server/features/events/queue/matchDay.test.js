import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { buy, refusalOf, reread } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo } from '#testing/turns.js';

const server = await startTestServer();

test('at the pitch someone waiting is let in, on a full game in place of one who is not here', async () => {
  const { owner, event, path, players, states } = await setUpGame(server, { capacity: 2 }, 4);
  const [here, absent, , waiter] = players;
  const admit = (other) =>
    owner.try.patch(`${path}/rsvps/${waiter.id}`, { admit: true, inPlaceOf: other?.id });
  assert.equal(refusalOf(await admit(absent)), '409 not_started');
  await advanceTo(server, event.startsAt);
  await owner.patch(`${path}/rsvps/${here.id}`, { here: true });
  assert.equal(refusalOf(await admit()), '409 full');
  assert.equal(refusalOf(await admit(here)), '409 ticked_here');
  assert.equal(refusalOf(await admit(players[2])), '409 not_going');
  assert.equal(refusalOf(await owner.try.post(`${path}/rsvps`, { guestName: 'Bo' })), '409 full');

  await absent.put(`/groups/${event.groupId}/membership`);
  for (const { body } of [await admit(absent), await admit(absent)]) assert.equal(body.here, true);
  assert.deepEqual(await states(), ['going', null, 1, 'going']);
  assert.match((await noticesOf(absent, 'rsvp_removed'))[0].body, /gave your spot/);
  const silent = (await owner.all(`${path}/rsvps?answer=none`)).map(({ userId }) => userId);
  assert.deepEqual([silent, (await owner.get(`${path}/rsvp-counts`)).noAnswer], [[owner.id], 1]);
  const lines = (await owner.all(`${path}/history`)).slice(0, 2);
  assert.deepEqual(
    lines.map(({ action, reason }) => [action, reason]),
    [
      ['let_in', null],
      ['removed', 'no_show'],
    ],
  );
});

test('a no-show whose spot goes to a walk-up is not refunded', async () => {
  const club = await clubOf(server);
  const event = await club.event({ capacity: 1 });
  const absent = await server.person();
  const payment = await buy(absent, 'event', event);
  await advanceTo(server, event.startsAt);
  const walkUp = { guestName: 'Bo', inPlaceOf: absent.id };
  assert.equal((await club.owner.post(`/events/${event.id}/rsvps`, walkUp)).status, 'going');
  const { status, refundRequest } = await reread(absent, payment);
  assert.deepEqual([status, refundRequest], ['succeeded', null]);
  assert.doesNotMatch((await noticesOf(absent, 'rsvp_removed'))[0].body, /refund/);
});

test('one request ticks everyone going, and a tick outlasts cancelling and a later RSVP', async () => {
  const { owner, event, path, players } = await setUpGame(server, { capacity: 2 }, 3);
  const ticks = async () =>
    (await owner.all(`${path}/rsvps`)).map(({ displayName, here, paid }) => [
      displayName,
      here,
      paid,
    ]);
  assert.deepEqual(await owner.patch(`${path}/rsvps`, { paid: true }), { count: 2 });
  await cancelRsvp(players[0], event);
  await rsvp(players[0], event);
  await owner.patch(`${path}/rsvps`, { here: true, personIds: [players[0].id, players[2].id] });
  assert.deepEqual(await ticks(), [
    ['Player 2', false, true],
    ['Player 3', true, false],
    ['Player 1', false, true],
  ]);
  await cancelRsvp(players[1], event);
  assert.equal((await owner.patch(`${path}/rsvps/${players[1].id}`, { paid: false })).paid, false);
});

test('several people are added in one request: all or none, and once for a repeat', async () => {
  const club = await clubOf(server);
  const event = await server.event(club.owner, club.group, { capacity: 2 });
  const [ana, stranger] = [await club.add('Ana'), await server.person()];
  const add = (userIds) =>
    club.owner.try.post(
      `/events/${event.id}/rsvps/several`,
      { userIds, guestNames: ['Bo', 'Bo'] },
      { 'idempotency-key': 'one' },
    );
  const roster = async () =>
    (await club.owner.all(`/events/${event.id}/rsvps`)).map((entry) => [
      entry.displayName,
      entry.position,
    ]);
  assert.equal(refusalOf(await add([ana.id, stranger.id])), '409 not_a_member');
  assert.deepEqual(await roster(), []);
  for (const { body } of [await add([ana.id]), await add([ana.id])])
    assert.equal(body.items.length, 3);
  assert.deepEqual(await roster(), [
    ['Ana', null],
    ['Bo', null],
    ['Bo', 1],
  ]);
});

test('someone who was added has not answered until they say so themselves', async () => {
  const club = await clubOf(server);
  const event = await server.event(club.owner, club.group);
  const ana = await club.add('Ana');
  const path = `/events/${event.id}/rsvps`;
  assert.equal((await club.owner.post(path, { userId: ana.id })).answered, false);
  await rsvp(ana, event);
  assert.equal((await club.owner.all(path))[0].answered, true);
});
