import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const game = (...args) => setUpGame(server, ...args);

test('50 RSVPs at once on 10 spots give 10 going and positions 1 to 40', async () => {
  const { event, path, owner } = await game({ capacity: 10 });
  const answers = await Promise.all((await server.people(50)).map((person) => rsvp(person, event)));
  const positions = answers.flatMap(({ position }) => position ?? []).sort((a, b) => a - b);
  assert.deepEqual(
    positions,
    Array.from({ length: 40 }, (_, index) => index + 1),
  );
  const roster = await owner.all(`${path}/rsvps?limit=7`);
  assert.deepEqual(
    roster.map(({ position }) => position),
    [...Array(10).fill(null), ...positions],
  );
  const { rsvpCount, waitlistCount, spotsLeft } = await owner.get(path);
  assert.deepEqual([rsvpCount, waitlistCount, spotsLeft], [10, 40, 0]);
});

test('a cancellation on a full event promotes only the first in line, who is told once', async () => {
  const { event, path, players, states, told } = await game({ capacity: 2 }, 4);
  await cancelRsvp(players[0], event);
  await cancelRsvp(players[0], event);
  assert.deepEqual(await states(), [null, 'going', 'going', 1]);
  assert.deepEqual(await told('promoted'), [0, 0, 1, 0]);
  const [notice] = await noticesOf(players[2], 'promoted');
  assert.equal(notice.link, path.replace('events', 'event'));
});

test('leaving the waitlist promotes nobody and closes the gap', async () => {
  const { event, players, states, told } = await game({ capacity: 1 }, 3);
  await cancelRsvp(players[1], event);
  assert.deepEqual(await states(), ['going', null, 1]);
  assert.deepEqual(await told('promoted'), [0, 0, 0]);
});

test('raising the capacity says who will get in, and then lets them in', async () => {
  const { owner, path, states, told } = await game({ capacity: 2 }, 5);
  const { count, first } = await owner.get(`${path}/capacity-preview?capacity=4`);
  assert.deepEqual(
    [count, first.map(({ displayName }) => displayName)],
    [2, ['Player 3', 'Player 4']],
  );
  await owner.patch(path, { capacity: 4 });
  assert.deepEqual(await states(), ['going', 'going', 'going', 'going', 1]);
  assert.deepEqual(await told('promoted'), [0, 0, 1, 1, 0]);
});

test('a refused RSVP says why and leaves the spot as it was', async () => {
  const rsvpOpensAt = await server.inMinutes(HOUR);
  const rsvpClosesAt = await server.inMinutes(2 * HOUR);
  const { event, path, owner, states } = await game({
    capacity: 2,
    maxPlusOnes: 2,
    rsvpOpensAt,
    rsvpClosesAt,
  });
  const [ana, ben, cat] = await server.people(3);
  const refusal = async (person, body) => (await person.try.put(`${path}/rsvp`, body)).body.code;

  assert.equal(await refusal(ana), 'rsvp_not_open');
  await server.advance(HOUR);
  assert.equal(await refusal(ana, { plusOnes: 2 }), 'party_too_large');
  await rsvp(ana, event);
  await rsvp(ben, event, { plusOnes: 1 });
  assert.equal(await refusal(ana, { plusOnes: 3 }), 'too_many_plus_ones');
  assert.equal(await refusal(ana, { plusOnes: 1 }), 'no_room');
  await server.advance(HOUR);
  assert.equal(await refusal(cat), 'rsvp_closed');
  assert.equal((await rsvp(ana, event)).plusOnes, 0);
  assert.deepEqual(await states([ana, ben, cat]), ['going', 1, null]);
  await owner.delete(path);
  assert.equal(await refusal(cat), 'event_cancelled');
});

test('the queue moves after RSVPs close, and stops at the start', async () => {
  const rsvpClosesAt = await server.inMinutes(HOUR);
  const { event, path, owner, players, states } = await game({ capacity: 1, rsvpClosesAt }, 3);
  await server.advance(HOUR);
  await cancelRsvp(players[0], event);
  assert.deepEqual(await states(), [null, 'going', 1]);
  await server.advance(3 * DAY - HOUR);
  assert.equal((await players[1].try.delete(`${path}/rsvp`)).status, 409);
  await owner.delete(`${path}/rsvps/${players[1].id}`);
  assert.deepEqual(await states(), [null, null, 1]);
});

test('someone still waiting at their own cut-off leaves the queue and is told', async () => {
  const { event, path, players, states, told } = await game({ capacity: 1 }, 3);
  const past = { promoteUntil: await server.inMinutes(-1) };
  assert.ok((await players[1].try.put(`${path}/rsvp`, past)).body.fields.promoteUntil);
  const promoteUntil = await server.inMinutes(HOUR);
  await rsvp(players[1], event, { promoteUntil });
  assert.equal((await rsvp(players[1], event)).promoteUntil, promoteUntil);
  await server.advance(HOUR);
  assert.deepEqual(await states(), ['going', null, 1]);
  assert.deepEqual(await told('waitlist_ended'), [0, 1, 0]);
});

test('an open screen gets its counts and its own place without asking', async () => {
  const { event, players } = await game({ capacity: 1 }, 3);
  const socket = await players[2].socket();
  socket.send({ type: 'watch', topic: `event:${event.id}` });
  assert.equal((await socket.next('event')).myRsvp.position, 2);
  await cancelRsvp(players[0], event);
  const { myRsvp, waitlistCount, going } = await socket.next('event');
  assert.deepEqual([myRsvp.position, waitlistCount, going[0].displayName], [1, 1, 'Player 2']);
  socket.close();
});
