import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { checkOut, refusalOf, reread } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a member added free to a paid event cannot bring more, whether going or waiting', async () => {
  const club = await clubOf(server);
  const event = await club.event({ capacity: 6, maxPlusOnes: 5 });
  const path = `/events/${event.id}`;
  const [going, waiting] = [await club.add('Going'), await club.add('Waiting')];
  const grow = async (person) => refusalOf(await person.try.put(`${path}/rsvp`, { plusOnes: 5 }));
  await club.owner.post(`${path}/rsvps`, { userId: going.id });
  assert.equal(await grow(going), '409 party_fixed');
  await club.owner.post(`${path}/rsvps`, { guestName: 'Team', plusOnes: 4 });
  await club.owner.post(`${path}/rsvps`, { userId: waiting.id });
  assert.equal(await grow(waiting), '409 party_fixed');
});

test('an event made free gives its holders their spots, and their payments close', async () => {
  const club = await clubOf(server);
  const event = await club.event({ capacity: 2 });
  const [holder, payer] = await server.people(2);
  await rsvp(holder, event);
  const payment = await checkOut(payer, 'event', event);
  await club.owner.patch(`/events/${event.id}`, { priceCents: 0 });
  for (const person of [holder, payer]) {
    const { myRsvp } = await person.get(`/events/${event.id}`);
    assert.deepEqual([myRsvp.status, myRsvp.priceCents], ['going', 0]);
    assert.equal((await noticesOf(person, 'made_free')).length, 1);
  }
  assert.equal((await reread(payer, payment)).status, 'failed');
});

test('a cut-off after the start is refused', async () => {
  const { event, path, players } = await setUpGame(server, { capacity: 1 }, 2);
  const promoteUntil = addMinutes(event.startsAt, 1);
  const { status, body } = await players[1].try.put(`${path}/rsvp`, { promoteUntil });
  assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, ['promoteUntil']]);
});

test('a cut-off moves with its event', async () => {
  const { owner, event, path, players, states } = await setUpGame(server, { capacity: 1 }, 2);
  await rsvp(players[1], event, { promoteUntil: addMinutes(event.startsAt, -2 * HOUR) });
  await owner.patch(path, { startsAt: addMinutes(event.startsAt, DAY) });
  const { myRsvp } = await players[1].get(path);
  assert.equal(myRsvp.promoteUntil, addMinutes(event.startsAt, DAY - 2 * HOUR));
  await server.advance(3 * DAY);
  assert.deepEqual(await states(), ['going', 1]);
  await server.advance(DAY - HOUR);
  assert.deepEqual(await states(), ['going', null]);
});

test('nobody can be added to an event that ended more than a day ago', async () => {
  const { owner, path } = await setUpGame(server);
  await server.advance(4 * DAY + 3 * HOUR);
  const late = await owner.try.post(`${path}/rsvps`, { guestName: 'Late' });
  assert.equal(refusalOf(late), '409 event_over');
});

test('the history has a party’s size before and after it changed', async () => {
  const { event, path, players } = await setUpGame(server, { maxPlusOnes: 2 }, 1);
  for (const plusOnes of [2, 1]) await rsvp(players[0], event, { plusOnes });
  const [{ action, previousAmount, amount }] = await players[0].all(`${path}/history`);
  assert.deepEqual([action, previousAmount, amount], ['plus_ones', 2, 1]);
});
