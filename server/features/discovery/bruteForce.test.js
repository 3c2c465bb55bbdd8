import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm, matchScore } from '#core/geo.js';
import { addMinutes, DAY } from '#core/time.js';
import { anyArea, anyTypes, plantWorld, TYPES } from '#testing/discovery.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const world = await plantWorld(server);
const viewer = await server.person();

const anyFilters = fc.record(
  { activityType: fc.constantFrom(...TYPES), q: fc.constantFrom('nor', 'o', 'south 1') },
  { requiredKeys: [] },
);

/** Checks the property on seeded inputs, and that they were not all answered with nothing. */
async function holds(inputs, numRuns, check) {
  let seen = 0;
  const property = fc.asyncProperty(...inputs, async (...values) => {
    seen += await check(...values);
  });
  await fc.assert(property, { seed: 27, numRuns, endOnFailure: true });
  assert.ok(seen > numRuns * 2, `only ${seen} items were compared`);
}

const fetchAll = (path, query) => viewer.all(`${path}?${new URLSearchParams(query)}`);

function expectedIn(items, { radiusKm, activityType, q = '', ...center }) {
  return items
    .filter(({ lat, group }) => lat !== null && group.visibility === 'public')
    .map((item) => ({ ...item, distanceKm: distanceKm(center, item) }))
    .filter((item) => item.distanceKm <= radiusKm && item.group.foldedName.includes(q))
    .filter((item) => !activityType || item.activityTypes.includes(activityType));
}

/** The same items, with the same `measures`, in ascending order of `sortKey` and then of id. */
function assertList(actual, expected, measures, sortKey) {
  const ids = (items) => items.map(({ id }) => id);
  assert.deepEqual(ids(actual).sort(), ids(expected).sort());
  const byId = new Map(expected.map((item) => [item.id, item]));
  for (const item of actual) {
    for (const name of measures) assert.ok(Math.abs(item[name] - byId.get(item.id)[name]) < 1e-6);
  }
  const compare = (a, b) =>
    sortKey(a)
      .map((value, index) => value - sortKey(b)[index])
      .find(Boolean) ?? (a.id < b.id ? -1 : 1);
  assert.deepEqual(ids(actual), ids(actual.toSorted(compare)));
  return actual.length;
}

const upcoming = (events, now) => {
  const ahead = events.filter(({ startsAt, status }) => startsAt > now && status === 'scheduled');
  const isNext = (event) =>
    !ahead.some(
      ({ seriesId, startsAt }) =>
        seriesId && seriesId === event.seriesId && startsAt < event.startsAt,
    );
  return ahead.filter(isNext);
};

function checkNearest(path, items) {
  return holds([anyArea, anyFilters], 40, async (area, filters) => {
    const query = { ...area, ...filters };
    return assertList(
      await fetchAll(path, query),
      expectedIn(items, query),
      ['distanceKm'],
      (item) => [item.distanceKm],
    );
  });
}

async function checkPopular() {
  const now = await server.now();
  const counts = ({ status, createdAt }) =>
    ['going', 'waitlist'].includes(status) && createdAt > addMinutes(now, -7 * DAY);
  const popular = upcoming(world.events, now)
    .map((event) => ({ ...event, recentRsvps: event.rsvps.filter(counts).length }))
    .filter(({ recentRsvps }) => recentRsvps > 0);
  await holds([anyArea, fc.oneof(fc.constant({}), anyFilters)], 25, async (area, filters) => {
    const query = { ...area, ...filters };
    return assertList(
      await fetchAll('/events/popular', query),
      expectedIn(popular, query),
      ['distanceKm', 'recentRsvps'],
      (event) => [-event.recentRsvps, event.distanceKm],
    );
  });
}

test('every page of groups equals a brute-force haversine, with ties, poles and the antimeridian', () =>
  checkNearest('/groups', world.groups));

test('every page of events does too, with only the next date of a series', async () =>
  checkNearest('/events', upcoming(world.events, await server.now())));

test('For you follows the score, and then the member count, through every page', () =>
  holds([anyArea, anyTypes], 40, async (area, interests) => {
    await viewer.patch('/me', { interests });
    const expected = expectedIn(world.groups, area).map((group) => ({
      ...group,
      score: matchScore(group, interests, area.radiusKm),
    }));
    return assertList(await fetchAll('/groups/matched', area), expected, ['score'], (group) => [
      -group.score,
      -group.memberCount,
    ]);
  }));

test('Popular counts the last 7 days, before a recount, after one, and as RSVPs age', async () => {
  await checkPopular();
  await server.advance(2);
  await checkPopular();
  // Only this process's clock moves, so no due work has had its turn.
  await server.ctx.dueWork.stop();
  server.ctx.clock.offsetMs += 2 * DAY * 60_000;
  await checkPopular();
});

test('events that have started are gone before any due work has run', async () =>
  checkNearest('/events', upcoming(world.events, await server.now())));
