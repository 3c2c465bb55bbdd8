import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { cancelRsvp } from '#testing/events.js';
import { setUpSeason } from '#testing/season.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo } from '#testing/turns.js';

const server = await startTestServer();
const FORMULA = '=1+1';

const now = await server.now();
const day = (n) => addMinutes(now, n * DAY).slice(0, 10);

// Two dates in Dubai. The second starts after midnight there, and before it in UTC.
const club = await setUpSeason(server, ['Zoe', 'émile', 'Dana', FORMULA, 'Left'], {
  lat: 25.2,
  lng: 55.3,
});
const [zoe, emile, dana, formula, left] = club.players;
const first = await club.game([zoe, dana, emile, formula], {
  startsAt: `${day(3)}T12:00:00.000Z`,
  capacity: 2,
});
await advanceTo(server, first.startsAt, -25 * HOUR);
const second = await club.game([zoe, emile, left], { startsAt: `${day(9)}T20:30:00.000Z` });
await club.owner.put(`/events/${first.id}/rsvp`);
await cancelRsvp(club.owner, first);
await server.advance(2 * HOUR);
await cancelRsvp(dana, first);
await club.tick(first, zoe, { here: true });
await club.tick(second, zoe, { here: true });
await club.start(second);
await club.game([zoe]);
await left.delete(club.membership);

const read = async (query, reader = club.owner) =>
  (await reader.all(`${club.path}/attendance?limit=2&${query}`)).map(
    (one) => `${one.displayName} ${[one.played, one.noShows, one.lateDrops, one.missedOut]}`,
  );

test('every member is listed by name, and is a no-show only where at least half are ticked', async () => {
  assert.deepEqual(await read(''), [
    '=1+1 0,0,0,1',
    'Dana 0,0,1,0',
    'émile 1,1,0,0',
    `${club.owner.name} 0,0,0,0`,
    'Zoe 2,0,0,0',
  ]);
});

test('each count sorts the highest first', async () => {
  const leaders = { played: 'Zoe', noShows: 'émile', lateDrops: 'Dana', missedOut: FORMULA };
  for (const [sort, name] of Object.entries(leaders)) {
    const rows = await read(`sort=${sort}`);
    assert.deepEqual([rows[0].split(' ')[0], new Set(rows).size], [name, 5]);
  }
});

test('a period is days on the group’s clock, the last included, or instants', async () => {
  const periods = {
    [`since=${day(10)}`]: 'émile 1,0,0,0',
    [`until=${day(9)}`]: 'émile 0,1,0,0',
    [`since=${day(3)}&until=${day(3)}`]: 'émile 0,1,0,0',
    [`since=${day(9)}T20:30:00Z`]: 'émile 1,0,0,0',
    [`since=${day(11)}`]: 'émile 0,0,0,0',
  };
  for (const [query, row] of Object.entries(periods)) {
    assert.deepEqual(await read(query, emile), [row], query);
  }
  const faults = { 'since=2027-02-30': 'since', [`since=${day(4)}&until=${day(3)}`]: 'until' };
  for (const [query, field] of Object.entries(faults)) {
    const { body } = await club.owner.try.get(`${club.path}/attendance?${query}`);
    assert.deepEqual(Object.keys(body.fields), [field]);
  }
});

test('the CSV keeps names as text, and gives a member only their own line', async () => {
  const linesFor = async (reader) =>
    (await reader.get(`${club.path}/attendance.csv?sort=missedOut`)).trim().split('\r\n');
  const [head, top, ...others] = await linesFor(club.owner);
  assert.equal(head, 'Name,Played,No-shows,Late drop-outs,Missed out');
  assert.deepEqual([top, others.length], ["'=1+1,0,0,0,1", 4]);
  assert.deepEqual(await linesFor(zoe), [head, 'Zoe,2,0,0,0']);
});
