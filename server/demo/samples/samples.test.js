import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { startTestServer } from '#testing/server.js';
import { setUpSeries } from '#testing/turns.js';
import { CLUBS } from './clubs.js';
import { plantStarterSamples } from './index.js';

const server = await startTestServer();
const { visitor } = server;

const LISBON = { lat: 38.7251, lng: -9.1498 };
const KYOTO = { lat: 35.0211, lng: 135.7538 };
const KINDS = ['groups', 'events', 'listings', 'experiences'];

const near = (path, { lat, lng }) => visitor.all(`/${path}?lat=${lat}&lng=${lng}&radiusKm=10`);
const plant = (place) => visitor.post('/demo/samples', place);
const dropOut = (event) => visitor.try.post(`/demo/events/${event.id}/drop-out`);
const canDropOut = async (event) =>
  (await visitor.get(`/demo/events/${event.id}/drop-out`)).possible;

/** Checks that a place has every kind of item, and resolves to its most popular game: a full one. */
async function fullGameAt(place) {
  for (const kind of KINDS) assert.ok((await near(kind, place)).length >= 3, kind);
  const [game] = await near('events/popular', place);
  assert.deepEqual([game.spotsLeft, game.waitlistCount, game.priceCents], [0, 0, 0]);
  return game;
}

test('samples are varied, marked as samples, and priced in the local currency', async () => {
  await plant(KYOTO);
  const game = await fullGameAt(KYOTO);
  const events = await near('events', KYOTO);
  const now = await server.now();
  assert.ok(events.some(({ seriesId }) => seriesId));
  assert.ok(events.some(({ rsvpOpensAt }) => rsvpOpensAt > now));
  assert.ok(events.some(({ priceCents, rsvpCount }) => priceCents > 0 && rsvpCount > 0));
  assert.deepEqual([game.currency, game.timeZone], ['JPY', 'Asia/Tokyo']);

  for (const { id } of await near('groups', KYOTO)) {
    assert.match((await visitor.get(`/groups/${id}`)).description, /sample group/);
  }
  const sam = await server.person();
  await sam.put(`/groups/${game.groupId}/membership`, {});
  for (const { displayName } of await sam.all(`/events/${game.id}/rsvps`)) {
    assert.match(displayName, /\(sample\)$/);
  }
  assert.equal((await sam.all(`/groups/${game.groupId}/posts`))[0].pinned, true);
  assert.ok((await sam.all(`/groups/${game.groupId}/messages`)).length > 1);
});

test('the code SAVE25 takes a quarter off the sample tournament', async () => {
  await plant(LISBON);
  const cup = (await near('listings', LISBON)).find(({ kind }) => kind === 'tournament');
  const sam = await server.person();
  const quote = await sam.post('/payments/quote', {
    itemType: 'listing',
    itemId: cup.id,
    code: 'SAVE25',
  });
  assert.deepEqual([quote.discountCents, quote.totalCents], [1000, 3000]);
});

test('planting again, at the same moment or a street away, adds nothing', async () => {
  const oslo = { lat: 59.9127, lng: 10.7461 };
  const census = () =>
    Promise.all(KINDS.map(async (kind) => (await near(kind, oslo)).map(({ id }) => id)));
  await Promise.all([plant(oslo), plant(oslo), plant(oslo)]);
  const before = await census();
  assert.equal(before[0].length, CLUBS.length);
  await plant({ ...oslo, lat: oslo.lat + 0.01 });
  assert.deepEqual(await census(), before);
});

test('samples grow at a pole and on the antimeridian, and nowhere off the Earth', async () => {
  for (const place of [
    { lat: -90, lng: 0 },
    { lat: 0, lng: 180 },
  ]) {
    await plant(place);
    await fullGameAt(place);
  }
  const { status, body } = await visitor.try.post('/demo/samples', { lat: 91, lng: 0 });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['lat']]);
});

test('when a sample person drops out, the one who waits is promoted and told', async () => {
  await plant(LISBON);
  const game = await fullGameAt(LISBON);
  assert.equal(await canDropOut(game), true);
  assert.equal((await dropOut(game)).body.code, 'nobody_waiting');

  for (const person of await server.people(2)) {
    assert.equal((await person.put(`/events/${game.id}/rsvp`, {})).position, 1);
    assert.equal((await dropOut(game)).status, 204);
    const { myRsvp, spotsLeft } = await person.get(`/events/${game.id}`);
    assert.deepEqual([myRsvp.status, spotsLeft], ['going', 0]);
    assert.deepEqual(
      (await person.all('/me/notifications')).map(({ kind }) => kind),
      ['promoted'],
    );
  }
  const roster = await (await server.person()).all(`/events/${game.id}/rsvps`);
  assert.equal(roster.filter(({ displayName }) => displayName.startsWith('Player')).length, 2);
});

const turnsAt = async (place) =>
  (await near('events', place)).find(({ admission }) => admission === 'turns');
const giveOut = (event) => visitor.try.post(`/demo/events/${event.id}/give-out`);

test('a sample series takes turns, and its past decides where a newcomer stands', async () => {
  await plant(LISBON);
  const date = await turnsAt(LISBON);
  assert.equal((await giveOut(date)).body.code, 'nobody_asking');
  const sam = await server.person();
  await sam.put(`/groups/${date.groupId}/membership`);
  await sam.put(`/events/${date.id}/rsvp`);
  assert.equal((await giveOut(date)).status, 204);
  const { myRsvp, waitlistCount } = await sam.get(`/events/${date.id}`);
  // Behind two regulars and the four who missed out last week.
  assert.deepEqual([myRsvp.status, myRsvp.turn.rank, waitlistCount], ['going', 7, 5]);
  assert.equal((await giveOut(date)).body.code, 'no_sample_turns');

  const past = await server.db.all(sql`
    select count(*) filter (where r.status = 'going') as going, count(*) filter (where here) as here,
      count(*) filter (where r.status = 'waitlist') as waiting
    from events e join rsvps r on r.event_id = e.id
    where e.series_id = ${date.seriesId} and e.ends_at < ${await server.now()} group by e.id`);
  assert.deepEqual(past, Array(2).fill({ going: 8, here: 7, waiting: 4 }));
});

test('the spots of real organizers’ dates are not given out', async () => {
  const { dates, players } = await setUpSeries(server, { members: 1 });
  await players[0].put(`/events/${dates[0].id}/rsvp`);
  assert.equal((await giveOut(dates[0])).body.code, 'no_sample_turns');
});

test('nobody drops out of a game of real people', async () => {
  const [olga, ana, ben] = await server.people(3);
  const game = await server.event(olga, await server.group(olga), { capacity: 1 });
  for (const person of [ana, ben]) await person.put(`/events/${game.id}/rsvp`, {});

  assert.equal(await canDropOut(game), false);
  assert.equal((await dropOut(game)).body.code, 'no_sample_player');
  assert.equal((await ana.get(`/events/${game.id}`)).myRsvp.status, 'going');
});

test('a start months later finds a full game again, and has mailed no sample person', async () => {
  await plant(KYOTO);
  const first = await fullGameAt(KYOTO);
  // As when the demo was not running: the time passes, and no chore is done on the way.
  server.ctx.clock.offsetMs += 70 * DAY * 60_000;
  await plantStarterSamples(server.ctx);

  const { items: cities } = await visitor.get('/demo/samples');
  assert.ok(cities.length >= 3);
  for (const city of cities) await fullGameAt(city);
  assert.notEqual((await fullGameAt(KYOTO)).id, first.id);
  assert.equal((await near('groups', KYOTO)).length, CLUBS.length);
  assert.equal((await turnsAt(KYOTO)).askedCount, 12);

  await server.advance(3 * DAY);
  await fullGameAt(KYOTO);
  const strays = await server.db.all(sql`
    select recipient from demo_mailbox where recipient not like '%@example.com'`);
  assert.deepEqual(strays, []);
});
