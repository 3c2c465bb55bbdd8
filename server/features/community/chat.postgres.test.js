import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { club, say } from '#testing/community.js';
import { eventually } from '#testing/eventually.js';
import { on, startTwoProcesses } from '#testing/twoProcesses.js';

const MESSAGES_EACH = 40;

const { first, second, stop } = await startTwoProcesses();
after(stop);

const messagesOn = (socket) => socket.frames.filter(({ type }) => type === 'message');

/** Sends every message, starting over with those not yet echoed each time its socket is cut. */
async function sendThroughCuts(client, groupId, lifetimes) {
  const { id: senderId, name } = client;
  let unsent = Array.from({ length: MESSAGES_EACH }, (_, n) => `${name} ${n}`);
  const send = (socket, body) => socket.send({ type: 'send', groupId, body, clientId: body });
  function dropEchoed(socket) {
    const echoes = messagesOn(socket).filter((message) => message.senderId === senderId);
    unsent = unsent.filter((body) => !echoes.some(({ clientId }) => clientId === body));
  }

  for (const lifetime of lifetimes) {
    const socket = await client.socket();
    for (const body of unsent.slice(0, 4)) send(socket, body);
    await sleep(lifetime);
    socket.close();
    dropEchoed(socket);
  }
  const socket = await client.socket();
  for (const body of unsent) send(socket, body);
  await eventually(() => {
    dropEchoed(socket);
    assert.deepEqual(unsent, []);
  });
  socket.close();
}

/** Reads through cuts: after each connection it asks only for what followed the last it knows. */
async function readThroughCuts(client, groupId, lifetimes, total) {
  const log = [];
  const take = (messages) => log.push(...messages.filter(({ seq }) => seq > log.length));

  for (const lifetime of [...lifetimes, null]) {
    const socket = await client.socket();
    take((await client.all(`/groups/${groupId}/messages?after=${log.length}`)).reverse());
    if (lifetime !== null) await sleep(lifetime);
    else if (log.length < total) await socket.next('message', ({ seq }) => seq === total);
    socket.close();
    const live = messagesOn(socket);
    live.forEach(({ seq }, n) => assert.equal(seq, live[0].seq + n, 'frames are consecutive'));
    take(live);
  }
  return log;
}

for (const seed of [1, 2, 3]) {
  test(`chat loses and doubles nothing across processes when sockets are cut at random (seed ${seed})`, async () => {
    const { owner, group, members, at } = await club(first, 'Ann', 'Bo');
    const cuts = fc.array(fc.nat(40), { minLength: 15, maxLength: 15 });
    const lifetimes = fc.sample(cuts, { seed, numRuns: 3 });

    const [log] = await Promise.all([
      readThroughCuts(on(second, owner), group.id, lifetimes[0], 2 * MESSAGES_EACH),
      sendThroughCuts(on(first, members[0]), group.id, lifetimes[1]),
      sendThroughCuts(on(second, members[1]), group.id, lifetimes[2]),
    ]);

    const read = log.map(({ body }) => body);
    const stored = (await owner.all(`${at}/messages?limit=100`)).map(({ body }) => body);
    assert.deepEqual(read, stored.reverse());
    for (const { name } of members) {
      assert.deepEqual(
        read.filter((body) => body.startsWith(name)),
        Array.from({ length: MESSAGES_EACH }, (_, n) => `${name} ${n}`),
      );
    }
  });
}

test('a removal on one process ends chat on the other at once', async () => {
  const { owner, group, members, at } = await club(first, 'Removed', 'Stays');
  const [removed, stays] = await Promise.all(members.map((member) => on(second, member).socket()));
  await owner.patch(`${at}/members/${members[0].id}`, { status: 'removed' });
  await say(await owner.socket(), group, 'Members only');
  await stays.next('message');
  removed.send('answered after anything that was sent before');
  await removed.next('error');
  assert.deepEqual(messagesOn(removed), []);
});
