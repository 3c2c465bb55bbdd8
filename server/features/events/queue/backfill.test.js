import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { HOUR } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const readRsvps = () =>
  server.db.all(sql`
    select starts_at, ends_at, answered, declined_at, ended_from, end_reason, spot_at, dropped_at
    from rsvps order by event_id, person_id`);

/** Forgets what release 1.0.0 did not store, and lets the migration work it out. */
async function backfill() {
  const file = new URL('../../../migrations/018.do.turns.sql', import.meta.url);
  const migration = await readFile(file, 'utf8');
  await server.db.script(`
    update rsvps set starts_at = null, ends_at = null, answered = true, declined_at = null,
      ended_from = null, end_reason = null, spot_at = null, dropped_at = null;
    ${migration.slice(migration.indexOf('update rsvps r set'), migration.indexOf('alter table rsvps enable'))}`);
}

test('how an RSVP ended, and who had a spot, are worked out from the history as the queue stores them', async () => {
  const { owner, event, path, players } = await setUpGame(server, { capacity: 2 }, 7);
  await cancelRsvp(players[0], event);
  await cancelRsvp(players[1], event);
  await rsvp(players[1], event);
  await cancelRsvp(players[4], event);
  await owner.delete(`${path}/rsvps/${players[2].id}`);
  await rsvp(players[6], event, { promoteUntil: await server.inMinutes(HOUR) });
  await owner.post(`${path}/rsvps`, { guestName: 'Bo' });
  await server.advance(2 * HOUR);
  const calledOff = await setUpGame(server, { capacity: 1 }, 2);
  await calledOff.owner.delete(calledOff.path);

  const stored = await readRsvps();
  await backfill();
  assert.deepEqual(await readRsvps(), stored);
  assert.deepEqual(
    new Set(stored.map(({ endReason }) => endReason)),
    new Set([null, 'cancelled', 'organizer', 'cut_off', 'event_cancelled']),
  );
});
