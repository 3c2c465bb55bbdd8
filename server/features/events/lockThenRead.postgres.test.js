import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';
import { untilBlocked } from '#testing/twoProcesses.js';
import { lockGroup } from '../groups/locks.js';
import { lockQueue } from './queue/entry.js';

const server = await startTestServer();

/** Starts `waiter` while `change(db)` is uncommitted, and commits once it waits for a lock. */
async function behind(change, waiter) {
  let outcome;
  await server.db.transaction(async (db) => {
    await change(db);
    outcome = waiter();
    await untilBlocked(server.db, 1);
  });
  return outcome;
}

const LOCKS = {
  event: (db, { id }) => db.run(sql`update events set title = 'Changed' where id = ${id}`),
  async group(db, { groupId }) {
    await lockGroup({ db }, groupId);
    await db.run(sql`update groups set name = 'Changed' where id = ${groupId}`);
  },
};

for (const [name, change] of Object.entries(LOCKS)) {
  test(`a read sent with the queue’s locks sees what the holder of the ${name}’s wrote`, async () => {
    const { event } = await setUpGame(server);
    const names = sql`
      select e.title as event, g.name as "group" from events e join groups g on g.id = e.group_id
      where e.id = ${event.id}`;
    const { found } = await behind(
      (db) => change(db, event),
      () => server.db.transaction((db) => lockQueue({ db }, event.id, [], () => db.one(names))),
    );
    assert.equal(found[name], 'Changed');
  });
}

test('a message that waits behind its event’s deletion is refused', async () => {
  const { owner, event, path } = await setUpGame(server);
  const { status } = await behind(
    (db) =>
      db.run(
        sql`update events set status = 'cancelled', deleted_at = now() where id = ${event.id}`,
      ),
    () => owner.try.post(`${path}/messages`, { body: 'Bring bibs', to: 'all' }),
  );
  assert.equal(status, 404);
  assert.deepEqual(
    await server.db.all(sql`select id from event_messages where event_id = ${event.id}`),
    [],
  );
});
