import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { rsvp } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const SECRET = { title: 'Hush title', description: 'Hush words', venueLabel: 'Hush Lane' };

/** Sam, of a private group, has a spot at a free event and has paid for three other things. */
async function setUp() {
  const club = await clubOf(server, { visibility: 'private' });
  const sam = await club.add('Sam');
  const free = await club.event({ priceCents: 0 });
  const [event, listing, slot] = [await club.event(), await club.listing(), await club.slot()];
  await rsvp(sam, free);
  const payments = [];
  for (const order of [
    ['event', event],
    ['listing', listing],
    ['experience', slot],
  ]) {
    payments.push(await buy(sam, ...order));
  }
  const paths = [`/listings/${listing.id}`, `/experiences/${slot.experienceId}`];
  return { club, sam, free, event, slot, payments, paths };
}

async function allThatIsReadBy(person, payments) {
  const lists = ['/me/activities', '/me/activities?when=past', '/me/payments', '/me/notifications'];
  const calendar = new URL((await person.get('/me/calendar')).url).pathname;
  const paths = [...lists, calendar, ...payments.map(({ id }) => `/payments/${id}`)];
  return JSON.stringify(await Promise.all(paths.map((path) => person.get(path))));
}

for (const [when, minutes] of [
  ['before the start', 0],
  ['during a game', 3 * DAY + 5],
]) {
  test(`someone removed ${when} reads nothing that changes afterwards`, async () => {
    const { club, sam, free, event, payments, paths } = await setUp();
    await server.advance(minutes);
    await club.owner.patch(club.of(sam), { status: 'removed' });
    const startsAt = await server.inMinutes(40 * DAY);
    const times = { startsAt, endsAt: addMinutes(startsAt, HOUR) };
    for (const { id } of [free, event]) {
      await club.owner.patch(`/events/${id}`, { ...SECRET, ...(minutes === 0 && times) });
    }
    await club.owner.patch(paths[0], { ...SECRET, startsAt });
    await club.owner.patch(paths[1], SECRET);

    const read = await allThatIsReadBy(sam, payments);
    assert.doesNotMatch(read, /Hush/);
    assert.ok(!read.includes(startsAt.slice(0, 10)));
    assert.equal((await sam.get(`/payments/${payments[0].id}`)).startsAt, event.startsAt);
    const past = await sam.all('/me/activities?when=past');
    assert.deepEqual(
      past.map(({ link }) => link).sort(),
      payments.map(({ id }) => `/receipt/${id}`).sort(),
    );
    for (const path of paths) assert.equal((await sam.try.get(path)).status, 403);
  });
}

test('a clash does not name a running game to someone who was removed during it', async () => {
  const club = await clubOf(server, { visibility: 'private' });
  const sam = await club.add('Sam');
  const startsAt = await server.inMinutes(HOUR);
  const game = await server.event(club.owner, club.group, { startsAt });
  const next = await server.event(sam, await server.group(sam), {
    startsAt: addMinutes(startsAt, 30),
  });
  const clash = async () => (await sam.get(`/events/${next.id}`)).clashesWith;
  await rsvp(sam, game);
  await server.advance(HOUR + 5);
  assert.equal((await clash()).title, game.title);

  await club.owner.patch(club.of(sam), { status: 'removed' });
  await club.owner.patch(`/events/${game.id}`, SECRET);
  assert.equal(await clash(), null);
});

test('someone who left can open and follow what they keep, and only that, until it is over', async () => {
  const { club, sam, slot, payments, paths } = await setUp();
  await club.owner.post(`${paths[1]}/slots`, {
    startsAt: addMinutes(slot.startsAt, DAY),
    capacity: 2,
  });
  await sam.delete(club.membership);
  await club.owner.patch(paths[0], { venueLabel: 'New Hall' });

  const [listing, experience] = await Promise.all(paths.map((path) => sam.get(path)));
  assert.deepEqual([listing.venueLabel, listing.myRegistration.status], ['New Hall', 'confirmed']);
  assert.deepEqual(
    experience.slots.map(({ id }) => id),
    [slot.id],
  );
  assert.equal((await sam.all('/me/activities')).at(-1).venueLabel, 'New Hall');
  await club.owner.patch(paths[0], { title: 'Renamed cup' });
  assert.match(JSON.stringify(await sam.get('/me/notifications')), /Renamed cup/);
  assert.equal((await sam.try.get(`/listings/${(await club.listing()).id}`)).status, 403);

  await server.advance(12 * DAY);
  await club.owner.patch(paths[1], SECRET);
  assert.doesNotMatch(await allThatIsReadBy(sam, payments), /Hush/);
  for (const path of paths) assert.equal((await sam.try.get(path)).status, 403);
});

test('a called-off date shows nothing to someone who was removed before it was put back on', async () => {
  const { club, sam, free, event, payments } = await setUp();
  for (const { id } of [free, event]) await club.owner.delete(`/events/${id}`);
  await club.owner.patch(club.of(sam), { status: 'removed' });
  assert.deepEqual(await sam.all('/me/activities'), []);
  for (const { id } of [free, event]) {
    await club.owner.post(`/events/${id}/restore`);
    await club.owner.patch(`/events/${id}`, SECRET);
  }
  assert.doesNotMatch(await allThatIsReadBy(sam, payments), /Hush/);
});
