import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo } from '#testing/turns.js';

const server = await startTestServer();

test('a message reaches those it is meant for, and whoever is promoted later', async () => {
  const { owner, event, path, players, told } = await setUpGame(server, { capacity: 1 }, 2);
  const [going, waiting] = players;
  const newest = (people) =>
    Promise.all(people.map(async (person) => (await person.get(path)).newestMessage?.body));

  await owner.post(`${path}/messages`, { body: 'Gate code 1234', to: 'going' });
  await owner.post(`${path}/messages`, { body: 'Stay close', to: 'waiting' });
  assert.deepEqual(await told('event_message'), [1, 1]);
  assert.deepEqual(await newest([going, waiting, owner, await server.person(), server.visitor]), [
    'Gate code 1234',
    'Stay close',
    'Stay close',
    undefined,
    undefined,
  ]);
  await server.advance(2);
  assert.ok((await server.mail(going.email)).some(({ text }) => text.includes('Gate code 1234')));

  await cancelRsvp(going, event);
  assert.deepEqual(await newest(players), [undefined, 'Gate code 1234']);
  assert.deepEqual(await going.all(`${path}/messages`), []);
});

test('a message on a called-off date reaches those who had been on it', async () => {
  const { owner, event, path, players, told } = await setUpGame(server, {}, 2);
  await cancelRsvp(players[1], event);
  await owner.delete(path);
  await owner.post(`${path}/messages`, { body: 'We meet at the café instead', to: 'going' });
  assert.deepEqual(await told('event_message'), [1, 0]);
});

test('someone who has blocked the writer neither gets nor sees a message', async () => {
  const { owner, path, players } = await setUpGame(server, {}, 2);
  await players[0].put(`/me/blocks/${owner.id}`);
  await owner.post(`${path}/messages`, { body: 'Bring bibs', to: 'all' });
  assert.deepEqual(await noticesOf(players[0], 'event_message'), []);
  assert.equal((await players[0].get(path)).newestMessage, null);
  assert.equal((await players[1].get(path)).newestMessage.authorName, 'Olga');
});

test('a date takes ten messages, however many are sent at once', async () => {
  const { owner, path, told } = await setUpGame(server, {}, 1);
  const send = () => owner.try.post(`${path}/messages`, { body: 'Hello', to: 'all' });
  const answers = await Promise.all(Array.from({ length: 12 }, send));
  const refusals = answers.filter(({ status }) => status !== 201).map(({ body }) => body.code);
  assert.deepEqual(refusals, ['too_many_messages', 'too_many_messages']);
  assert.deepEqual(await told('event_message'), [10]);
});

test('a group mails a person ten messages a day, and the rest reach only the inbox', async () => {
  const { owner, group, event, players, told } = await setUpGame(server, {}, 1);
  const other = await server.event(owner, group);
  await rsvp(players[0], other);
  for (let n = 0; n < 12; n++) {
    await owner.post(`/events/${(n % 2 ? event : other).id}/messages`, {
      body: 'Hello',
      to: 'all',
    });
  }
  await server.advance(2);
  const mails = await server.mail(players[0].email);
  assert.equal(mails.filter(({ subject }) => subject.startsWith('From Olga')).length, 10);
  assert.deepEqual(await told('event_message'), [12]);
});

test('someone removed from the group gets no message of a date that they are still listed on', async () => {
  const { owner, group, path, players, told } = await setUpGame(server, {}, 2);
  await owner.delete(path);
  await owner.patch(`/groups/${group.id}/members/${players[0].id}`, { status: 'removed' });
  await owner.post(`${path}/messages`, { body: 'We meet at my house instead', to: 'all' });
  assert.deepEqual(await told('event_message'), [0, 1]);
  assert.deepEqual(await players[0].all(`${path}/messages`), []);
});

test('a message after the final whistle is mailed too', async () => {
  const { owner, event, path, players } = await setUpGame(server, {}, 1);
  await advanceTo(server, event.endsAt);
  await owner.post(`${path}/messages`, { body: 'Whose boots are these?', to: 'going' });
  await server.advance(2);
  assert.ok((await server.mail(players[0].email)).some(({ text }) => text.includes('Whose boots')));
});
