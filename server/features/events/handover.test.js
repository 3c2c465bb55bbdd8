import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const handover = async (asker, path, person) =>
  (await asker.get(`${path}/rsvps/${person.id}/handover`)).outcome;

test('a spot is promised to the line only if someone in it would get it', async () => {
  const { event, path, players, states } = await setUpGame(
    server,
    { capacity: 3, maxPlusOnes: 2 },
    3,
  );
  const [ana, ben] = players;
  const [party, single] = await server.people(2);
  assert.equal(await handover(ana, path, ana), 'open');

  await rsvp(party, event, { plusOnes: 2 });
  assert.equal(await handover(ana, path, ana), 'no_fit');
  assert.equal(await handover(party, path, party), 'none');
  assert.equal((await ben.try.get(`${path}/rsvps/${ana.id}/handover`)).status, 403);

  await rsvp(single, event);
  assert.equal(await handover(ana, path, ana), 'passed_on');
  await cancelRsvp(ana, event);
  assert.deepEqual(await states([party, single]), [1, 'going']);
});

test('after the start an organizer is not told that the line moves', async () => {
  const times = { startsAt: await server.inMinutes(HOUR), endsAt: await server.inMinutes(DAY) };
  const { owner, path, players } = await setUpGame(server, { ...times, capacity: 1 }, 2);
  await server.advance(HOUR + 1);
  assert.equal(await handover(owner, path, players[0]), 'started');
});
