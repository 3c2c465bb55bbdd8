import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';
import { untilBlocked } from '#testing/twoProcesses.js';
import { applyToQueue } from './queue/entry.js';

const server = await startTestServer();

/** Renames the person while a command has entered the queue, but is not yet committed. */
async function renameDuring(event, command, person) {
  let renamed;
  await server.ctx.transaction(async (tx) => {
    await applyToQueue(tx, event.id, [command]);
    renamed = person.patch('/me', { displayName: 'Renée' });
    await untilBlocked(server.db, 1);
  });
  await renamed;
  return (await person.get(`/events/${event.id}`)).going.map(({ displayName }) => displayName);
}

test('someone who is renamed during their RSVP is shown by the new name', async () => {
  const { event } = await setUpGame(server);
  const sam = await server.person();
  assert.deepEqual(await renameDuring(event, { type: 'rsvp', userId: sam.id }, sam), ['Renée']);
});

test('someone who is renamed during their promotion is shown by the new name', async () => {
  const { event, players } = await setUpGame(server, { capacity: 1 }, 2);
  const cancel = { type: 'cancel', userId: players[0].id };
  assert.deepEqual(await renameDuring(event, cancel, players[1]), ['Renée']);
});
