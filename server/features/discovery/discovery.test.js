import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { visitor } = server;
const owner = await server.person('Sample Organizer');

let towns = 0;

/** A place of a test's own, with a group in it and a way to see what Discover shows there. */
async function newTown(groupFields) {
  const center = { lat: 10, lng: 3 * ++towns };
  const items = (path, query) =>
    visitor.all(`${path}?${new URLSearchParams({ ...center, radiusKm: 25, ...query })}`);
  return {
    center,
    group: await server.group(owner, { ...center, ...groupFields }),
    items,
    shown: async (path, query) => (await items(path, query)).map((item) => item.title ?? item.name),
  };
}

async function offerEverything(group, center) {
  const post = (path, fields) =>
    owner.post(`/groups/${group.id}/${path}`, { ...center, ...fields });
  const event = await server.event(owner, group);
  await owner.put(`/events/${event.id}/rsvp`, {});
  const listing = await post('listings', {
    kind: 'tournament',
    title: 'Cup',
    capacity: 1,
    registrationDeadline: await server.inMinutes(DAY),
    startsAt: await server.inMinutes(2 * DAY),
  });
  const lesson = await post('experiences', { title: 'Lesson', format: 'group', durationMin: 60 });
  const slot = await owner.post(`/experiences/${lesson.id}/slots`, {
    startsAt: await server.inMinutes(2 * DAY),
    capacity: 1,
  });
  return { event, listing, lesson, slot };
}

const LISTS = [
  '/groups',
  '/groups/matched',
  '/events',
  '/events/popular',
  '/listings',
  '/experiences',
];
const counts = (town, query) =>
  Promise.all(LISTS.map(async (path) => (await town.items(path, query)).length));

test('posting, editing, moving and deleting an event each show at once', async () => {
  const town = await newTown();
  const event = await server.event(owner, town.group);
  assert.deepEqual(await town.shown('/events'), ['Five-a-side']);

  await owner.patch(`/events/${event.id}`, { title: 'Rally', activityType: 'tennis' });
  assert.deepEqual(await town.shown('/events', { activityType: 'tennis' }), ['Rally']);
  assert.deepEqual(await town.shown('/events', { activityType: 'soccer' }), []);

  await owner.put(`/events/${event.id}/rsvp`, {});
  await owner.patch(`/events/${event.id}`, { ...town.center, lat: 17.2 });
  for (const path of ['/events', '/events/popular']) {
    assert.deepEqual(await town.shown(path), []);
    assert.deepEqual(await town.shown(path, { lat: 17.2 }), ['Rally']);
  }

  await owner.delete(`/events/${event.id}`);
  assert.deepEqual(await town.shown('/events', { lat: 17.2 }), []);
});

test('a group and all its items leave when it turns private or is deleted', async () => {
  const town = await newTown();
  await offerEverything(town.group, town.center);
  const path = `/groups/${town.group.id}`;
  assert.deepEqual(await counts(town), [1, 1, 1, 1, 1, 1]);
  await owner.patch(path, { visibility: 'private' });
  assert.deepEqual(await counts(town), [0, 0, 0, 0, 0, 0]);
  await owner.patch(path, { visibility: 'public' });
  assert.deepEqual(await counts(town), [1, 1, 1, 1, 1, 1]);
  await owner.delete(path);
  assert.deepEqual(await counts(town), [0, 0, 0, 0, 0, 0]);
});

test("listings and experiences follow their group's name and activity types", async () => {
  const town = await newTown();
  await offerEverything(town.group, town.center);
  await owner.patch(`/groups/${town.group.id}`, { name: 'Renamed', activityTypes: ['yoga'] });
  for (const path of ['/listings', '/experiences']) {
    assert.equal((await town.items(path, { q: 'renamed', activityType: 'yoga' })).length, 1);
    assert.deepEqual(await town.items(path, { activityType: 'soccer' }), []);
    assert.deepEqual(await town.items(path, { q: 'kickabout' }), []);
  }
});

test('a listing or an experience is shown only while someone could still take a spot', async () => {
  const town = await newTown();
  const { listing, lesson, slot } = await offerEverything(town.group, town.center);
  const offers = async () => [
    ...(await town.shown('/listings')),
    ...(await town.shown('/experiences')),
  ];
  const buyer = await server.person();
  await buyer.post('/payments', { itemType: 'listing', itemId: listing.id });
  await buyer.post('/payments', { itemType: 'experience', itemId: slot.id });
  assert.deepEqual(await offers(), []);

  await owner.patch(`/listings/${listing.id}`, { capacity: 2 });
  await owner.post(`/experiences/${lesson.id}/slots`, {
    startsAt: await server.inMinutes(3 * DAY),
    capacity: 4,
  });
  assert.deepEqual(await offers(), ['Cup', 'Lesson']);
  await server.advance(DAY + 1);
  assert.deepEqual(await offers(), ['Lesson']);
  await server.advance(2 * DAY);
  assert.deepEqual(await offers(), []);
});

test('a weekly series that began a month ago lists its next date, and then the one after a skip', async () => {
  const town = await newTown();
  const first = await server.event(owner, town.group, { repeatWeeks: 8 });
  const weeksAfterFirst = async () =>
    (await town.items('/events')).map(
      ({ startsAt }) => (Date.parse(startsAt) - Date.parse(first.startsAt)) / (7 * DAY * 60_000),
    );
  assert.deepEqual(await weeksAfterFirst(), [0]);
  await server.advance(33 * DAY);
  assert.deepEqual(await weeksAfterFirst(), [5]);

  const [skipped] = await town.items('/events');
  await owner.delete(`/events/${skipped.id}`);
  assert.deepEqual(await weeksAfterFirst(), [6]);
});

test('Has spots follows a series’ dates as they fill and free up, and Popular finds its busiest date', async () => {
  const town = await newTown();
  const { seriesId } = await server.event(owner, town.group, { repeatWeeks: 4, capacity: 1 });
  const dates = await owner.all(`/groups/${town.group.id}/events?seriesId=${seriesId}`);
  const weeks = async (path, query) =>
    (await town.items(path, query)).map(({ id }) => dates.findIndex((date) => date.id === id));
  const rsvp = (week) => `/events/${dates[week].id}/rsvp`;
  const [ada, ben] = await server.people(2);

  for (const person of [ada, ben]) await person.put(rsvp(1), {});
  assert.deepEqual(await weeks('/events/popular'), [1]);
  await ada.put(rsvp(0), {});
  assert.deepEqual(await weeks('/events/popular'), [1]);
  assert.deepEqual(await weeks('/events/popular', { until: dates[1].startsAt }), [0]);
  assert.deepEqual(await weeks('/events/popular', { hasSpots: true }), []);
  assert.deepEqual(await weeks('/events', { hasSpots: true }), [2]);
  assert.deepEqual(await weeks('/events', { from: dates[1].startsAt }), [1]);

  await owner.delete(`/events/${dates[2].id}`);
  assert.deepEqual(await weeks('/events', { hasSpots: true }), [3]);
  await owner.patch(`/events/${dates[1].id}`, { capacity: 3 });
  assert.deepEqual(await weeks('/events', { hasSpots: true }), [1]);
  await ada.delete(rsvp(0));
  assert.deepEqual(await weeks('/events', { hasSpots: true }), [0]);
});

test('name search ignores case, accents and apostrophes, and takes % and _ as text', async () => {
  const town = await newTown({ name: 'Fútbol Norte' });
  for (const name of ['Futbol Sur', 'St Mary’s 100% Run', 'snake_case']) {
    await server.group(owner, { ...town.center, name });
  }
  const found = async (q) => (await town.shown('/groups', { q })).sort();
  assert.deepEqual(await found('FUTBOL'), ['Futbol Sur', 'Fútbol Norte']);
  assert.deepEqual(await found(' fútbol  sur'), ['Futbol Sur']);
  assert.deepEqual(await found("mary's"), ['St Mary’s 100% Run']);
  assert.deepEqual(await found('%'), ['St Mary’s 100% Run']);
  assert.deepEqual(await found('_'), ['snake_case']);
  assert.deepEqual(await found('\\'), []);
});

test('an item without coordinates is not at 0, 0, and one on the prime meridian is found', async () => {
  const town = await newTown();
  const { listing } = await offerEverything(town.group, town.center);
  await owner.patch(`/listings/${listing.id}`, { lat: null, lng: null });
  assert.deepEqual(await town.shown('/listings', { lat: 0, lng: 0 }), []);

  await server.event(owner, town.group, { title: 'Meridian', lat: 51.48, lng: 0 });
  assert.deepEqual(await town.shown('/events', { lat: 51.5074, lng: -0.1278 }), ['Meridian']);
});

test('Popular counts people going or waiting, drops a cancellation, and counts an RSVP made anew', async () => {
  const town = await newTown();
  const startsAt = await server.inMinutes(20 * DAY);
  const event = await server.event(owner, town.group, { capacity: 1, startsAt });
  const rsvp = `/events/${event.id}/rsvp`;
  const recent = async () => (await town.items('/events/popular')).map((e) => e.recentRsvps);
  const [ada, ben] = await server.people(2);
  assert.deepEqual(await recent(), []);

  for (const person of [ada, ben]) await person.put(rsvp, {});
  await server.advance(HOUR);
  assert.deepEqual(await recent(), [2]);
  await ben.delete(rsvp);
  assert.deepEqual(await recent(), [1]);
  await server.advance(7 * DAY);
  assert.deepEqual(await recent(), []);
  await ben.put(rsvp, {});
  assert.deepEqual(await recent(), [1]);
});

test('bad input names its field, and extreme input is answered', async () => {
  const ask = (path, query) => visitor.try.get(`${path}?${query}`);
  const faults = {
    'lng=0': 'lat',
    'lat=&lng=0': 'lat',
    'lat=0&lng=181': 'lng',
    'lat=0&lng=0&radiusKm=0': 'radiusKm',
    'lat=0&lng=0&radiusKm=1e-320': 'radiusKm',
    'lat=0&lng=0&activityType=quidditch!': 'activityType',
    'lat=0&lng=0&q=%00': 'q',
    'lat=0&lng=0&from=2027-03-10T19:00': 'from',
    'lat=0&lng=0&until=soon': 'until',
    'lat=0&lng=0&hasSpots=perhaps': 'hasSpots',
    'lat=0&lng=0&cursor=nonsense': 'cursor',
  };
  for (const [query, field] of Object.entries(faults)) {
    const { status, body } = await ask('/events', query);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]], query);
  }
  const tiny = { lat: 5e-324, lng: -5e-324 };
  await offerEverything(await server.group(owner, tiny), tiny);
  for (const path of LISTS) {
    assert.equal((await ask(path, 'lat=0&lng=1e-300&q=&activityType=')).body.items.length, 1);
  }
});

test('entries whose time has passed are swept away, and the rest match their sources', async () => {
  await server.advance(2 * HOUR);
  const current = sql`
    select entry.* from (
      select id from groups union select id from events
      union select id from listings union select id from experiences) item, entries_for(item.id) entry
    where shown_until > ${await server.now()}`;
  const stored = sql`select * from discovery_entries`;
  assert.ok((await server.db.all(stored)).length > 20);
  assert.deepEqual(
    await server.db.all(sql`(${stored} except ${current}) union (${current} except ${stored})`),
    [],
  );
});
