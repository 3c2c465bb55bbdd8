import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { startTestServer } from '#testing/server.js';
import { untilBlocked } from '#testing/twoProcesses.js';
import { recountJob } from './popular.js';

const server = await startTestServer();
const owner = await server.person();

const shownAt = (path, lat) => server.visitor.all(`${path}?lat=${lat}&lng=0`);

test('an event that moves while its group turns private does not stay listed', async () => {
  const group = await server.group(owner, { lat: 10, lng: 0 });
  const event = await server.event(owner, group);
  let hiding;

  await server.db.transaction(async (tx) => {
    await tx.run(sql`update events set lat = 20 where id = ${event.id}`);
    // Runs the trigger now, so that the other change arrives between it and the commit.
    await tx.script('set constraints all immediate');
    hiding = server.db.run(sql`update groups set visibility = 'private' where id = ${group.id}`);
    await untilBlocked(server.db, 1);
  });
  await hiding;
  assert.deepEqual(await shownAt('/events', 20), []);
});

test('a recount does not hide a cancellation that commits after it', async () => {
  const event = await server.event(owner, await server.group(owner, { lat: 30, lng: 0 }));
  const [ada, ben] = await server.people(2);
  for (const person of [ada, ben]) await person.put(`/events/${event.id}/rsvp`, {});

  await server.db.transaction(async (tx) => {
    await tx.run(sql`update rsvps set status = 'cancelled' where user_id = ${ben.id}`);
    server.ctx.clock.offsetMs += 120_000;
    await recountJob.run(server.ctx);
  });
  assert.equal((await shownAt('/events/popular', 30))[0].recentRsvps, 1);
});
