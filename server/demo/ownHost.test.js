import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { hostname } from 'node:os';
import { test } from 'node:test';
import WebSocket from 'ws';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

async function statusFor(host, path) {
  const [response] = await once(get(server.url + path, { headers: { host } }), 'response');
  return response.resume().statusCode;
}

test('the demo answers to addresses and to this machine’s names', async () => {
  const own = ['localhost:3000', 'LOCALHOST', '192.168.1.20:3000', '[::1]:3000', hostname()];
  for (const host of own) assert.equal(await statusFor(host, '/demo/mail'), 200, host);
});

test('the demo refuses any other name, on pages, routes and the socket', async () => {
  for (const host of ['other.example.com', 'localhost.example.com', '127.0.0.1.example.com:80']) {
    for (const path of ['/', '/demo/mail', '/config']) {
      assert.equal(await statusFor(host, path), 403, host + path);
    }
  }
  const headers = { host: 'other.example.com' };
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { headers });
  await assert.rejects(once(socket, 'open'), /403/);
});
