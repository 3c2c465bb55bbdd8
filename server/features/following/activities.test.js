import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { calendarOf, groupCalendarUrl, readCalendar } from '#testing/calendars.js';
import { cancelRsvp, setUpGame } from '#testing/events.js';
import { buy, checkOut, openShop } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const activitiesOf = (person, when) => person.all(`/me/activities?when=${when}&limit=2`);
const standings = async (person, when) =>
  (await activitiesOf(person, when)).map(({ itemType, status }) => `${itemType} ${status}`);

/** Someone with an event in 3 days, a lesson in 5, a tournament in 10 and 30 days of membership. */
async function setUpAllKinds() {
  const [shop, sam] = [await openShop(server), await server.person('Sam')];
  const items = {
    event: await shop.event(),
    experience: await shop.slot(),
    listing: await shop.listing({ priceCents: 0 }),
    membership: await shop.plan(),
  };
  const payments = [];
  for (const [type, item] of Object.entries(items)) payments.push(await buy(sam, type, item));
  return { owner: shop.owner, sam, items, payments };
}

describe('My activities', () => {
  test('lists all four kinds with their payments, and moves each to the past in its time', async () => {
    const { sam, items, payments } = await setUpAllKinds();
    const upcoming = await activitiesOf(sam, 'upcoming');
    assert.deepEqual(
      upcoming.map(({ itemType, itemId, paymentId, totalCents }) => [
        itemType,
        itemId,
        paymentId,
        totalCents,
      ]),
      Object.entries(items).map(([type, { id }], n) => [
        type,
        id,
        payments[n].id,
        payments[n].totalCents,
      ]),
    );
    assert.equal(upcoming[0].event.myRsvp.status, 'going');
    assert.deepEqual(await standings(sam, 'past'), []);

    await server.advance(3 * DAY + HOUR);
    assert.equal((await standings(sam, 'upcoming')).length, 4, 'a game under way is upcoming');
    await server.advance(28 * DAY);
    assert.deepEqual(await standings(sam, 'upcoming'), []);
    assert.deepEqual(await standings(sam, 'past'), [
      'membership expired',
      'listing confirmed',
      'experience confirmed',
      'event going',
    ]);
  });

  test('keeps a cancelled purchase in the past, with what became of its money', async () => {
    const { sam, items, payments } = await setUpAllKinds();
    await cancelRsvp(sam, items.event);
    await sam.post(`/payments/${payments[1].id}/cancel`);
    const all = [...(await activitiesOf(sam, 'upcoming')), ...(await activitiesOf(sam, 'past'))];
    const [event, lesson] = ['event', 'experience'].map((type) =>
      all.find(({ itemType }) => itemType === type),
    );
    assert.deepEqual([event.status, event.paymentStatus], ['cancelled', 'refunded']);
    assert.equal(lesson.refundRequest, 'open');
  });

  test('shows a listing that sells a membership once, as the membership', async () => {
    const [shop, sam] = [await openShop(server), await server.person()];
    const plan = await shop.plan();
    await buy(sam, 'listing', await shop.listing({ kind: 'membership', planId: plan.id }));
    const [{ itemType, itemId }, ...others] = await activitiesOf(sam, 'upcoming');
    assert.deepEqual([itemType, itemId, others], ['membership', plan.id, []]);
  });

  test('shows a hold until it lapses', async () => {
    const [shop, sam] = [await openShop(server), await server.person()];
    const payment = await checkOut(sam, 'listing', await shop.listing());
    const [held] = await activitiesOf(sam, 'upcoming');
    assert.deepEqual([held.paymentId, held.holdExpiresAt], [payment.id, payment.holdExpiresAt]);
    await server.advance(16);
    assert.deepEqual([await standings(sam, 'upcoming'), await standings(sam, 'past')], [[], []]);
  });

  test('says who did not get in, and forgets an RSVP that was given up', async () => {
    const { event, players } = await setUpGame(server, { capacity: 1 }, 3);
    await cancelRsvp(players[2], event);
    const [waiting] = await activitiesOf(players[1], 'upcoming');
    assert.deepEqual([waiting.missedOut, waiting.event.myRsvp.position], [false, 1]);
    await server.advance(3 * DAY + 1);
    const [missed] = await activitiesOf(players[1], 'past');
    assert.deepEqual([missed.itemId, missed.missedOut], [event.id, true]);
    assert.deepEqual(await standings(players[2], 'past'), []);
  });

  test('shows an event that was called off to those who were still on it, as upcoming until its end', async () => {
    const { owner, event, path, players } = await setUpGame(server, {}, 2);
    await cancelRsvp(players[1], event);
    await server.advance(1);
    await owner.delete(path);
    const [upcoming] = await activitiesOf(players[0], 'upcoming');
    assert.deepEqual([upcoming.calledOff, upcoming.event.status], [true, 'cancelled']);
    assert.deepEqual(await standings(players[0], 'past'), []);
    assert.deepEqual(await standings(players[1], 'upcoming'), []);
    await server.advance(4 * DAY);
    assert.deepEqual(await standings(players[0], 'upcoming'), []);
    assert.equal((await activitiesOf(players[0], 'past'))[0].calledOff, true);
    assert.deepEqual(await standings(players[1], 'past'), []);
  });
});

describe('calendars', () => {
  const addressOf = (group) => groupCalendarUrl(server, group);

  test('give an independent parser the text and times back unchanged', async () => {
    const year = new Date(await server.now()).getUTCFullYear() + 1;
    const fields = {
      title: `Fútbol; "5, a\\n side" ${'⚽🥅'.repeat(20)}`,
      venueLabel: 'Pitch 2, Parc; Nord: “back” gate',
      lat: 51.55,
      lng: -0.03,
      description: 'Bring water\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Not an entry',
      startsAt: `${year}-07-10T19:00`,
      endsAt: `${year}-07-10T20:30`,
    };
    const { group, event, players } = await setUpGame(server, fields, 1);
    const entries = await calendarOf(players[0]);
    assert.deepEqual(await readCalendar(addressOf(group)), entries);
    const [{ summary, location, description, startsAt, endsAt }, ...others] = entries;
    assert.deepEqual([summary, location, others], [fields.title, fields.venueLabel, []]);
    assert.equal(
      description,
      `${fields.description}\n\n${group.name}: ${server.url}/event/${event.id}`,
    );
    assert.deepEqual(
      [startsAt, endsAt],
      [`${year}-07-10T18:00:00.000Z`, `${year}-07-10T19:30:00.000Z`],
    );
  });

  test('keep an entry’s UID, and raise its sequence, through promotion, an edit and cancelling', async () => {
    const { owner, event, path, players } = await setUpGame(server, { capacity: 1 }, 2);
    const versions = await calendarOf(players[1]);
    const changes = [
      () => cancelRsvp(players[0], event),
      () => owner.patch(path, { venueLabel: 'Sample Hall' }),
      () => owner.delete(path),
    ];
    for (const change of changes) {
      await change();
      versions.push(...(await calendarOf(players[1])));
    }
    assert.deepEqual(
      versions.map(({ status }) => status),
      ['TENTATIVE', 'CONFIRMED', 'CONFIRMED', 'CANCELLED'],
    );
    assert.equal(new Set(versions.map(({ uid }) => uid)).size, 1);
    assert.ok(versions.slice(1).every(({ sequence }, n) => sequence > versions[n].sequence));
    assert.deepEqual(await calendarOf(players[0]), []);
  });

  test('hold my registrations and bookings too', async () => {
    const { owner, sam, items } = await setUpAllKinds();
    await owner.delete(`/listings/${items.listing.id}`);
    const entries = await calendarOf(sam);
    assert.deepEqual(
      entries.map(({ summary, status }) => `${summary} ${status}`),
      ['Five-a-side CONFIRMED', 'Finishing clinic CONFIRMED', 'Spring Cup CANCELLED'],
    );
    assert.equal(Date.parse(entries[1].endsAt) - Date.parse(entries[1].startsAt), HOUR * 60_000);
  });

  test('have a personal address that stays the same until it is revoked', async () => {
    const sam = await server.person();
    const { url } = await sam.get('/me/calendar');
    assert.deepEqual(await sam.get('/me/calendar'), { url });
    await sam.delete('/me/calendar');
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual(await calendarOf(sam), []);
  });

  test('of a group keep a deleted event as cancelled, and close when it turns private', async () => {
    const { owner, group, path } = await setUpGame(server);
    await owner.delete(path);
    assert.equal((await readCalendar(addressOf(group)))[0].status, 'CANCELLED');
    await owner.patch(`/groups/${group.id}`, { visibility: 'private' });
    assert.equal((await fetch(addressOf(group))).status, 403);
  });
});
