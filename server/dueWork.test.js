import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** Makes the database refuse a kind of notification about one event, until the result is called. */
async function poison(event, kind) {
  await server.db.script(`
    alter table notifications add constraint poison
    check (kind <> '${kind}' or event_id <> '${event.id}') not valid`);
  return () => server.db.script('alter table notifications drop constraint poison');
}

const CASES = [
  { job: 'event milestones', kind: 'reminder' },
  { job: 'queues', kind: 'waitlist_ended' },
];

for (const { job, kind } of CASES) {
  test(`a row of ${job} that always throws is named, put aside and retried`, async (t) => {
    const logged = t.mock.method(server.ctx.log, 'error', () => {});
    const fields = { capacity: 1, startsAt: await server.inMinutes(3 * DAY) };
    const broken = await setUpGame(server, fields, 2);
    const other = await setUpGame(server, fields, 2);
    const promoteUntil = await server.inMinutes(DAY);
    for (const { players, event } of [broken, other])
      await rsvp(players[1], event, { promoteUntil });
    const mend = await poison(broken.event, kind);

    await server.advance(3 * DAY - 30);
    assert.equal(Math.max(...(await other.told(kind))), 1);
    assert.equal(Math.max(...(await broken.told(kind))), 0);
    const named = logged.mock.calls.map(({ arguments: [about] }) => `${about.job} ${about.row}`);
    assert.deepEqual([...new Set(named)], [`${job} ${broken.event.id}`]);

    await mend();
    await server.advance(10);
    await server.advance(0);
    assert.equal(Math.max(...(await broken.told(kind))), 1);
  });
}
