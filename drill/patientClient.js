import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';
import { createClient } from '#testing/client.js';
import { PATIENCE_MS } from './site.js';

const PAUSE_MS = 100;
const ECHO_WITHIN_MS = 5000;

/** Resolves to the message when it comes back, which is its acknowledgement, and else to null. */
function chatOnce(url, token, message) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const send = (frame) => socket.send(JSON.stringify(frame));
  const deadline = setTimeout(() => socket.terminate(), ECHO_WITHIN_MS);
  return new Promise((resolve) => {
    socket.on('open', () => send({ type: 'auth', token }));
    socket.on('message', (data) => {
      const frame = JSON.parse(data);
      if (frame.type === 'ready') send({ type: 'send', ...message });
      else if (frame.type === 'error') resolve(null);
      else if (frame.clientId === message.clientId) resolve(frame);
    });
    socket.on('error', () => resolve(null)).on('close', () => resolve(null));
  }).finally(() => {
    clearTimeout(deadline);
    socket.terminate();
  });
}

/**
 * Behaves like the app behind a load balancer: whatever gets no definite answer is sent again, to
 * either process. A refusal or a 500 is no part of the drill's script, so it throws.
 */
export function createPatientClient(site, tally, token) {
  async function persist(attempt) {
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      const answer = await attempt(site.urls[tally.attempts++ % site.urls.length]);
      if (answer) return answer;
      assert.ok(Date.now() < deadline, 'The service did not come back.');
      tally.repeats++;
      await sleep(PAUSE_MS);
    }
  }

  async function request(method, path, body, headers) {
    const all = { 'idempotency-key': randomUUID(), ...headers };
    const answer = await persist(async (url) => {
      const reply = await createClient(url, token)
        .try[method](path, body, all)
        .catch(() => null);
      return reply?.status !== 503 && reply;
    });
    const { status } = answer;
    assert.ok(status < 300, `${method} ${path} answered ${status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  const client = {
    chat: (message) => persist((url) => chatOnce(url, token, message)),
  };
  for (const method of ['get', 'post', 'put', 'delete']) {
    client[method] = (...args) => request(method, ...args);
  }
  return client;
}
