import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { clubOf } from '#testing/groups.js';
import { startTestServer } from '#testing/server.js';
import { untilBlocked } from '#testing/twoProcesses.js';
import { lockGroup } from '../groups/locks.js';

const server = await startTestServer();

const WRITES = {
  edit: (admin, path) => admin.try.patch(path, { title: 'Taken over' }),
  delete: (admin, path) => admin.try.delete(path),
  'adding of a guest': (admin, path) => admin.try.post(`${path}/rsvps`, { guestName: 'Bo' }),
  'adding of several': (admin, path) =>
    admin.try.post(`${path}/rsvps/several`, { guestNames: ['Bo'] }),
  ticking: (admin, path) => admin.try.patch(`${path}/rsvps`, { here: true }),
  'removal of a player': (admin, path) => admin.try.delete(`${path}/rsvps/${admin.id}`),
};

async function setUp() {
  const club = await clubOf(server);
  const event = await server.event(club.owner, club.group);
  const admin = await club.add('Ada', 'admin');
  const remove = () => club.owner.patch(club.of(admin), { status: 'removed' });
  return { club, event, admin, remove, path: `/events/${event.id}` };
}

for (const [name, write] of Object.entries(WRITES)) {
  test(`an admin’s ${name} that arrives behind their removal is refused`, async () => {
    const { club, event, admin, remove, path } = await setUp();
    let removal, answer;
    await server.db.transaction(async (db) => {
      await lockGroup({ db }, club.group.id);
      removal = remove();
      await untilBlocked(server.db, 1);
      answer = write(admin, path);
      await untilBlocked(server.db, 2);
    });
    await removal;
    assert.equal((await answer).status, 403);
    assert.equal((await club.owner.get(path)).revision, event.revision);
  });

  test(`a removal does not answer while the admin’s ${name} is still under way`, async () => {
    const { event, admin, remove, path } = await setUp();
    let removal, answer;
    await server.db.transaction(async (db) => {
      await db.run(sql`select from events where id = ${event.id} for update`);
      answer = write(admin, path);
      await untilBlocked(server.db, 1);
      removal = remove();
      await untilBlocked(server.db, 2);
    });
    await removal;
    assert.ok((await answer).status < 300);
  });
}
