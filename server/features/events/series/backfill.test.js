import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { clubOf } from '#testing/groups.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** Forgets what release 1.0.0 did not store, and lets the migration work it out. */
async function backfill() {
  const migration = await readFile(
    new URL('../../../migrations/017.do.series.sql', import.meta.url),
    'utf8',
  );
  await server.db.script(`delete from series; update events set week = 0, own_fields = '[]';
    ${migration.slice(migration.indexOf('update events e set week'))}`);
}

test('a series without a record gets its latest shared settings, and its dates keep their own', async () => {
  const { owner, group, path } = await clubOf(server);
  // London's clocks go forward on 31 March 2097.
  const times = { startsAt: '2097-03-13T19:00', endsAt: '2097-03-13T20:30' };
  const { seriesId } = await server.event(owner, group, { ...times, repeatWeeks: 6, capacity: 14 });
  const dates = await owner.all(`${path}/events`);
  await owner.patch(`/events/${dates[4].id}?scope=following`, { capacity: 10 });
  await owner.patch(`/events/${dates[5].id}`, { title: 'Cup final', startsAt: '2097-04-20T14:00' });
  await backfill();

  const added = await owner.post(`/series/${seriesId}/dates`, { weeks: 1 });
  assert.deepEqual(
    [added.title, added.capacity, added.startsAt, added.endsAt],
    ['Five-a-side', 10, '2097-04-24T18:00:00.000Z', '2097-04-24T19:30:00.000Z'],
  );
  const { differing } = await owner.patch(`/events/${dates[0].id}?scope=following`, {
    title: 'Six-a-side',
    capacity: 12,
    startsAt: '2097-03-13T20:00',
  });
  assert.deepEqual(
    differing.map(({ id, fields }) => [id, fields]),
    [[dates[5].id, ['title', 'startsAt']]],
  );
});
