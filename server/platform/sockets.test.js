import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { bodies, club } from '#testing/community.js';
import { eventually } from '#testing/eventually.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a socket whose session has ended stores nothing after its close frame', async () => {
  const { owner, group, members, at } = await club(server, 'Ada');
  const [ada] = members;
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: ada.token }));
  await once(socket, 'message');

  // It does not read the close frame, and so goes on sending.
  socket.pause();
  await ada.post('/auth/sign-out');
  const [serversEnd] = server.app.websocketServer.clients;
  await eventually(() => assert.equal(serversEnd.readyState, WebSocket.CLOSING));
  for (let n = 0; n < 30; n++) {
    socket.send(JSON.stringify({ type: 'send', groupId: group.id, body: 'Still here' }));
  }
  socket.resume();
  assert.equal((await once(socket, 'close'))[0], 4401);
  await server.advance(0);
  assert.deepEqual(await bodies(owner, `${at}/messages`), []);
});
