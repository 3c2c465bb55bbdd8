import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm, matchScore } from '#core/geo.js';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { anyArea, anyTypes, plantWorld, TYPES } from '#testing/discovery.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const world = await plantWorld(server);
const viewer = await server.person();

const anyFilters = fc.record(
  { activityType: fc.constantFrom(...TYPES), q: fc.constantFrom('nor', 'o', 'south 1') },
  { requiredKeys: [] },
);

// Bounds that are some event's very start show which side of them is included.
const anyInstant = (fromHour, toHour) =>
  fc
    .integer({ min: fromHour, max: toHour })
    .map((hours) => addMinutes(world.plantedAt, (hours + 0.5) * HOUR));

const anyDates = fc.record(
  { from: anyInstant(-24, 4 * 24), until: anyInstant(4 * 24 + 1, 8 * 24), hasSpots: fc.boolean() },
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

const datesThatFit = (now, { from = now, until = '9999', hasSpots }) =>
  world.events
    .filter(({ status, startsAt }) => status === 'scheduled' && startsAt > now)
    .filter(({ startsAt }) => startsAt >= from && startsAt < until)
    .filter(({ capacity, rsvpCount }) => !hasSpots || capacity === null || rsvpCount < capacity);

const onePerSeries = (events, isBetter) =>
  events.filter(
    (event) =>
      !events.some(
        (other) => event.seriesId && other.seriesId === event.seriesId && isBetter(other, event),
      ),
  );

const isSooner = (a, b) => a.startsAt < b.startsAt;

async function checkNearest(path, query, items) {
  const [actual, expected] = [await fetchAll(path, query), expectedIn(items, query)];
  return assertList(actual, expected, ['distanceKm'], (item) => [item.distanceKm]);
}

async function checkEvents() {
  const now = await server.now();
  await holds(
    [anyArea, fc.oneof(fc.constant({}), anyFilters), anyDates],
    50,
    (area, filters, dates) =>
      checkNearest(
        '/events',
        { ...area, ...filters, ...dates },
        onePerSeries(datesThatFit(now, dates), isSooner),
      ),
  );
}

async function checkPopular() {
  const now = await server.now();
  const counts = ({ status, createdAt }) =>
    ['going', 'waitlist'].includes(status) && createdAt > addMinutes(now, -7 * DAY);
  const isBetter = (a, b) =>
    a.recentRsvps === b.recentRsvps ? isSooner(a, b) : a.recentRsvps > b.recentRsvps;
  const inputs = [anyArea, fc.oneof(fc.constant({}), anyFilters), anyDates];
  await holds(inputs, 30, async (area, filters, dates) => {
    const query = { ...area, ...filters, ...dates };
    const popular = datesThatFit(now, dates)
      .map((event) => ({ ...event, recentRsvps: event.rsvps.filter(counts).length }))
      .filter(({ recentRsvps }) => recentRsvps > 0);
    return assertList(
      await fetchAll('/events/popular', query),
      onePerSeries(expectedIn(popular, query), isBetter),
      ['distanceKm', 'recentRsvps'],
      (event) => [-event.recentRsvps, event.distanceKm],
    );
  });
}

test('every page of groups equals a brute-force haversine, with ties, poles and the antimeridian', () =>
  holds([anyArea, anyFilters], 40, (area, filters) =>
    checkNearest('/groups', { ...area, ...filters }, world.groups),
  ));

test(
  'every page of events does too, with the first date of a series that fits the day and has spots',
  checkEvents,
);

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

test('events that have started are gone before any due work has run', checkEvents);
