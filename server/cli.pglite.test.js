import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createClient } from '#testing/client.js';
import { runProgram, startDemoProcess } from '#testing/process.js';
import { startTestServer } from '#testing/server.js';

test('a data folder keeps every acknowledged RSVP and sign-in through kill -9, and takes one server', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'demo-data-'));
  let server = await startDemoProcess('--data', folder);
  t.after(() => server.stop().then(() => rm(folder, { recursive: true })));
  await assert.rejects(startDemoProcess('--data', folder), /Another server is already using/);

  const organizer = await server.person();
  const event = await server.event(organizer, await server.group(organizer), { capacity: 5 });
  const signedIn = [];
  const statuses = new Map();
  async function arriveUntilKilled() {
    for (;;) {
      const person = await server.person();
      signedIn.push(person);
      statuses.set(person.id, (await person.put(`/events/${event.id}/rsvp`)).status);
      if (statuses.size === 20) server.stop('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 4 }, arriveUntilKilled));
  assert.ok(statuses.size >= 20);
  await server.stop('SIGKILL');

  server = await startDemoProcess('--data', folder);
  for (const { id, token } of signedIn) {
    const { rsvpCount, myRsvp } = await createClient(server.url, token).get(`/events/${event.id}`);
    assert.equal(rsvpCount, 5);
    if (statuses.has(id)) assert.equal(myRsvp.status, statuses.get(id));
  }
});

test('a port that is in use is named, with the way out', async (t) => {
  const server = await startDemoProcess('--memory');
  t.after(() => server.stop());
  const { port } = new URL(server.url);
  const { code, output } = await runProgram(['demo', '--memory', '--empty', '--port', port]);
  assert.equal(code, 1);
  assert.match(output, new RegExp(`Port ${port} is in use.*--port`));
});

test('a wrong command or flag gets a plain message and no stack', async () => {
  for (const [args, message] of [
    [[], /^Usage/],
    [['start'], /^Usage/],
    [['demo', '--prot', '1'], /Unknown option '--prot'/],
    [['demo', '--port', 'http'], /--port takes a number/],
    [['demo', '--memory', '--data', 'here'], /Choose one of/],
    [['serve', '--port', '80'], /Unknown option '--port'/],
    [['suspend'], /one argument/],
  ]) {
    const { code, output } = await runProgram(args);
    assert.equal(code, 1);
    assert.match(output, message);
    assert.doesNotMatch(output, /\n\s+at /);
  }
  assert.equal((await runProgram(['demo', '--help'])).code, 0);
});

test('the demo binds to loopback alone', async () => {
  const { app } = await startTestServer();
  assert.deepEqual(
    app.addresses().map(({ address }) => address),
    ['127.0.0.1'],
  );
});
