import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { rsvp, setUpGame } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a called-off date keeps its roster and ticks, and its people return in their old order', async () => {
  const { owner, path, players, states, told } = await setUpGame(server, { capacity: 2 }, 4);
  await owner.post(`${path}/rsvps`, { guestName: 'A;=2+2' });
  await owner.patch(`${path}/rsvps/${players[0].id}`, { paid: true });
  await owner.patch(`${path}/rsvps/${players[3].id}`, { front: true });
  const roster = async () =>
    (await owner.all(`${path}/rsvps`)).map((r) => [r.displayName, r.endedFrom ?? r.status, r.paid]);
  const before = await roster();

  await owner.delete(path, { note: 'Rain' });
  assert.deepEqual([await roster(), await states()], [before, [null, null, null, null]]);
  const csv = await owner.get(`${path}/rsvps.csv`);
  assert.match(csv, /Player 1,Going,,0,no,no,yes,[^]*\n"A;=2\+2",Waiting/);

  await Promise.all([owner.post(`${path}/restore`), owner.post(`${path}/restore`)]);
  const { status, note, rsvpCount, going } = await owner.get(path);
  assert.deepEqual([status, note, rsvpCount, going.length], ['scheduled', null, 2, 2]);
  assert.deepEqual([await roster(), await states()], [before, ['going', 'going', 2, 1]]);
  assert.deepEqual(await told('event_restored'), [1, 1, 1, 1]);
  await server.advance(2 * DAY + HOUR);
  assert.deepEqual(await told('reminder'), [1, 1, 0, 0]);
});

test('someone removed meanwhile does not return, and the line moves into their spot', async () => {
  const club = await clubOf(server);
  const [ana, ben] = [await club.add('Ana'), await club.add('Ben')];
  const event = await server.event(club.owner, club.group, { capacity: 1 });
  for (const person of [ana, ben]) await rsvp(person, event);
  await club.owner.delete(`/events/${event.id}`);
  await club.owner.patch(club.of(ana), { status: 'removed' });
  await club.owner.post(`/events/${event.id}/restore`);
  const roster = await club.owner.all(`/events/${event.id}/rsvps`);
  assert.deepEqual(
    roster.map((r) => [r.displayName, r.status]),
    [['Ben', 'going']],
  );
  assert.deepEqual(await noticesOf(ana, 'event_restored'), []);
});

test('a card payer’s refund stands, and they get an offer ahead of the line', async () => {
  const { owner, group, path: groupPath } = await clubOf(server);
  await owner.post(`${groupPath}/payout-account`);
  const event = await server.event(owner, group, { capacity: 1, priceCents: 500 });
  const path = `/events/${event.id}`;
  const [payer, waiter] = await server.people(2);
  const payment = await buy(payer, 'event', event);
  await rsvp(waiter, event);
  await owner.delete(path);
  await owner.post(`${path}/restore`);

  assert.equal((await payer.get(`/payments/${payment.id}`)).status, 'refunded');
  assert.equal((await noticesOf(payer, 'offer')).length, 1);
  assert.equal((await waiter.get(path)).myRsvp.position, 1);
  await buy(payer, 'event', event);
  assert.equal((await payer.get(path)).myRsvp.status, 'going');
});

test('an empty date of a series follows later edits, and can be put back on until its start', async () => {
  const club = await clubOf(server);
  const { owner } = club;
  const member = await club.add('Mia');
  await server.event(owner, club.group, { repeatWeeks: 3 });
  const [first, second] = (await owner.all(`${club.path}/events`)).map(({ id }) => `/events/${id}`);
  await owner.delete(second);
  await owner.patch(`${first}?scope=following`, { venueLabel: 'The Dome' });
  assert.equal((await owner.get(second)).status, 'cancelled');
  assert.equal((await owner.post(`${second}/restore`)).venueLabel, 'The Dome');
  await server.advance(0);
  assert.equal((await noticesOf(member, 'date_restored')).length, 1);

  await owner.delete(first);
  await server.advance(3 * DAY + 1);
  assert.equal((await owner.try.post(`${first}/restore`)).body.code, 'event_started');
});
