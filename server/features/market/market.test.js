import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, minutesBetween } from '#core/time.js';
import { noticesOf } from '#testing/inbox.js';
import {
  buy,
  checkOut,
  openShop,
  refusalOf,
  reread,
  tryCard,
  tryCheckOut,
} from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { visitor } = server;

const membershipOf = async (person, { id }) => (await person.get(`/groups/${id}`)).myMembership;

test('nothing with a price is published until the owner connects a payout account', async () => {
  const owner = await server.person();
  const path = `/groups/${(await server.group(owner)).id}`;
  const listing = { kind: 'other', title: 'Cup', startsAt: await server.inMinutes(DAY) };
  const paid = {
    listings: listing,
    experiences: { title: 'Lesson', format: 'group', durationMin: 60 },
    plans: { name: 'Yearly', periodDays: 365 },
  };
  const publish = (what) => owner.try.post(`${path}/${what}`, { ...paid[what], priceCents: 100 });
  for (const what of Object.keys(paid)) {
    assert.equal(refusalOf(await publish(what)), '409 payout_required');
  }
  const free = await owner.post(`${path}/listings`, listing);
  const priced = await owner.try.patch(`/listings/${free.id}`, { priceCents: 100 });
  assert.equal(refusalOf(priced), '409 payout_required');

  assert.equal((await owner.post(`${path}/payout-account`)).connected, true);
  for (const what of Object.keys(paid)) assert.equal((await publish(what)).status, 201);
});

test('a new listing is news to members but not its author, in the venue’s time', async () => {
  const { owner, group, listing } = await openShop(server);
  const member = await server.person();
  await member.put(`/groups/${group.id}/membership`);
  const posted = await listing({ startsAt: '2090-07-01T10:00', lat: 40.71, lng: -74 });
  await server.advance(0);

  assert.equal(posted.startsAt, '2090-07-01T14:00:00.000Z');
  assert.equal(posted.registrationDeadline, posted.startsAt);
  const [news, ...more] = await noticesOf(member, 'new_listing');
  assert.deepEqual([news.link, more], [`/listing/${posted.id}`, []]);
  assert.deepEqual(await noticesOf(owner, 'new_listing'), []);
});

test('a listing’s times and position must make sense', async () => {
  const { owner, group } = await openShop(server);
  const [past, soon, later] = await Promise.all([-1, HOUR, DAY].map(server.inMinutes));
  const faultOf = async (fields) => {
    const listing = { kind: 'other', title: 'Cup', startsAt: soon, ...fields };
    return Object.keys((await owner.try.post(`/groups/${group.id}/listings`, listing)).body.fields);
  };
  assert.deepEqual(await faultOf({ startsAt: past }), ['startsAt']);
  assert.deepEqual(await faultOf({ registrationDeadline: later }), ['registrationDeadline']);
  assert.deepEqual(await faultOf({ lat: 51 }), ['lat']);
  assert.deepEqual(await faultOf({ kind: 'membership' }), ['planId']);
});

test('a group’s listings come soonest first across pages, without the cancelled', async () => {
  const { owner, group, listing } = await openShop(server);
  const made = [];
  for (const days of [3, 1, 4, 2]) {
    made[days] = await listing({
      title: `Day ${days}`,
      startsAt: await server.inMinutes(days * DAY),
    });
  }
  await owner.delete(`/listings/${made[2].id}`);
  const titles = (await visitor.all(`/groups/${group.id}/listings?limit=2`)).map((l) => l.title);
  assert.deepEqual(titles, ['Day 1', 'Day 3', 'Day 4']);
});

test('registration closes at capacity and at the deadline, and a later one reopens it', async () => {
  const shop = await openShop(server);
  const [ada, bo, cy] = await server.people(3);
  const registrationDeadline = await server.inMinutes(10);
  const listing = await shop.listing({ capacity: 3, registrationDeadline });
  const path = `/listings/${listing.id}`;
  const hold = await checkOut(ada, 'listing', listing, { quantity: 2 });
  assert.equal(refusalOf(await tryCheckOut(bo, 'listing', listing, { quantity: 2 })), '409 full');

  await server.advance(11);
  assert.equal((await visitor.get(path)).status, 'closed');
  assert.equal(refusalOf(await tryCheckOut(bo, 'listing', listing)), '409 closed');
  assert.equal((await tryCard(ada, hold)).body.status, 'succeeded');
  assert.equal((await shop.owner.try.patch(path, { status: 'open' })).status, 400);

  await shop.owner.patch(path, { registrationDeadline: await server.inMinutes(DAY) });
  await buy(bo, 'listing', listing);
  assert.equal(refusalOf(await tryCheckOut(cy, 'listing', listing)), '409 full');
  assert.equal(refusalOf(await tryCheckOut(bo, 'listing', listing)), '409 already_yours');
  const registered = await shop.owner.all(`${path}/registrations?limit=1`);
  assert.deepEqual(
    registered.map(({ userId, quantity, status }) => [userId, quantity, status]),
    [
      [ada.id, 2, 'confirmed'],
      [bo.id, 1, 'confirmed'],
    ],
  );
  assert.equal(registered[0].listingId, listing.id);
});

test('those registered hear once of a new time, and not of a new title', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing({ priceCents: 0 });
  await buy(ada, 'listing', listing);
  const move = { startsAt: await server.inMinutes(12 * DAY) };
  for (const changes of [{ title: 'Summer Cup' }, move, move]) {
    await shop.owner.patch(`/listings/${listing.id}`, changes);
  }
  assert.equal((await noticesOf(ada, 'event_changed')).length, 1);
  assert.equal((await ada.get(`/listings/${listing.id}`)).registrationDeadline, move.startsAt);
});

test('those booked hear of an experience’s new venue', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const slot = await shop.slot();
  await buy(ada, 'experience', slot);
  await shop.owner.patch(`/experiences/${slot.experienceId}`, { venueLabel: 'Court 2' });
  const [notice, ...more] = await noticesOf(ada, 'event_changed');
  assert.deepEqual([notice.body, more], ['Now at Court 2.', []]);
});

test('a hold ends when its listing starts, also after the start is moved', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const listing = await shop.listing();
  const payment = await checkOut(ada, 'listing', listing);
  const startsAt = await server.inMinutes(5);
  await shop.owner.patch(`/listings/${listing.id}`, { startsAt });
  assert.equal((await reread(ada, payment)).holdExpiresAt, startsAt);
  await server.advance(5);
  assert.equal((await tryCard(visitor, payment)).status, 409);
});

test('those who have a spot a day before the start are reminded once, also after a move', async () => {
  const shop = await openShop(server);
  const [ada, leaver, latecomer] = await server.people(3);
  const listing = await shop.listing({ priceCents: 0 });
  const slot = await shop.slot({}, { venueLabel: 'Court 2' });
  await buy(ada, 'listing', listing);
  await buy(ada, 'experience', slot);
  await leaver.post(`/payments/${(await buy(leaver, 'listing', listing)).id}/cancel`);
  await shop.owner.patch(`/listings/${listing.id}`, { startsAt: await server.inMinutes(2 * DAY) });
  await server.advance(DAY - 1);
  assert.deepEqual(await noticesOf(ada, 'reminder'), []);

  await server.advance(2);
  await buy(latecomer, 'listing', listing);
  await server.advance(10 * DAY);
  const [lesson, cup, ...more] = await noticesOf(ada, 'reminder');
  assert.deepEqual([cup.link, more], [`/listing/${listing.id}`, []]);
  assert.match(lesson.body, /Court 2/);
  for (const other of [leaver, latecomer]) assert.deepEqual(await noticesOf(other, 'reminder'), []);
});

test('cancelling a listing, a slot or an experience refunds and tells everyone on it', async () => {
  const shop = await openShop(server);
  const [listing, slot, otherSlot] = [await shop.listing(), await shop.slot(), await shop.slot()];
  for (const [itemType, item, path] of [
    ['listing', listing, `/listings/${listing.id}`],
    ['experience', slot, `/slots/${slot.id}`],
    ['experience', otherSlot, `/experiences/${otherSlot.experienceId}`],
  ]) {
    const [buyer, holder] = await server.people(2);
    const paid = await buy(buyer, itemType, item);
    const held = await checkOut(holder, itemType, item);
    await shop.owner.delete(path);
    await shop.owner.delete(path);

    assert.equal((await reread(buyer, paid)).status, 'refunded');
    assert.equal(refusalOf(await tryCard(holder, held)), '409 hold_lapsed');
    assert.equal(refusalOf(await tryCheckOut(holder, itemType, item)), '409 closed');
    for (const person of [buyer, holder]) {
      assert.equal((await noticesOf(person, 'item_cancelled')).length, 1);
    }
  }
  assert.equal((await shop.summary()).netCents, 0);
});

test('a one-to-one slot takes one person, whom its host hears of and sees', async () => {
  const { owner, group, slot: addSlot } = await openShop(server);
  const [coach, ada, bo] = await server.people(3);
  await coach.put(`/groups/${group.id}/membership`);
  const lesson = { format: 'one_to_one', hostId: coach.id };
  await assert.rejects(addSlot({}, lesson), /host must be/);
  await owner.patch(`/groups/${group.id}/members/${coach.id}`, { role: 'admin' });
  await assert.rejects(addSlot({ capacity: 2 }, lesson), /has one spot/);

  const slot = await addSlot({ capacity: undefined }, lesson);
  const path = `/experiences/${slot.experienceId}`;
  assert.equal((await visitor.get(path)).nextSlot.startsAt, slot.startsAt);
  assert.equal((await tryCheckOut(ada, 'experience', slot, { quantity: 2 })).status, 400);
  await buy(ada, 'experience', slot);

  assert.equal(refusalOf(await tryCheckOut(bo, 'experience', slot)), '409 full');
  const { slots, nextSlot } = await ada.get(path);
  assert.deepEqual(
    [slots[0].myBooking.status, slots[0].spotsLeft, nextSlot],
    ['confirmed', 0, null],
  );
  assert.match((await noticesOf(coach, 'booked'))[0].body, /^Player 2 booked a spot on/);
  assert.equal((await coach.all(`${path}/bookings`))[0].userId, ada.id);
  const moved = await coach.try.patch(`/slots/${slot.id}`, { startsAt: '2090-01-01T10:00' });
  assert.equal(refusalOf(moved), '409 booked');

  await owner.patch(`/groups/${group.id}/members/${coach.id}`, { status: 'removed' });
  assert.equal((await visitor.get(path)).hostId, owner.id);
});

test('a group’s experiences come by their next free slot, and those without one last', async () => {
  const shop = await openShop(server);
  await shop.experience({ title: 'None' });
  await shop.slot({}, { title: 'Later' });
  const { experienceId } = await shop.slot({ startsAt: await server.inMinutes(DAY) });
  await shop.owner.patch(`/experiences/${experienceId}`, { title: 'Sooner' });
  const listed = await visitor.all(`/groups/${shop.group.id}/experiences?limit=1`);
  assert.deepEqual(
    listed.map(({ title }) => title),
    ['Sooner', 'Later', 'None'],
  );
});

test('a plan makes a paid member, renewal adds to it, and a refund takes the unused days', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const plan = await shop.plan();
  const daysLeft = async () => {
    const { expiresAt } = await membershipOf(ada, shop.group);
    return Math.round(minutesBetween(await server.now(), expiresAt) / DAY);
  };
  const first = await buy(ada, 'membership', plan);
  assert.equal((await membershipOf(ada, shop.group)).tier, 'paid');
  await server.advance(20 * DAY);
  const second = await buy(ada, 'membership', plan);
  assert.equal(await daysLeft(), 40);

  await shop.owner.post(`/payments/${first.id}/refund`);
  assert.equal(await daysLeft(), 30);
  await shop.owner.post(`/payments/${second.id}/refund`);
  assert.equal((await membershipOf(ada, shop.group)).tier, 'free');
});

test('a membership listing follows its plan, and registering buys it', async () => {
  const shop = await openShop(server);
  const ada = await server.person();
  const plan = await shop.plan();
  const listing = await shop.listing({ kind: 'membership', planId: plan.id });
  await shop.owner.patch(`/plans/${plan.id}`, { priceCents: 2000 });
  await shop.discount({ appliesTo: 'membership' });

  assert.equal((await buy(ada, 'listing', listing, { code: 'SAVE25' })).totalCents, 1500);
  assert.equal((await membershipOf(ada, shop.group)).tier, 'paid');

  await shop.owner.delete(`/plans/${plan.id}`);
  assert.equal((await visitor.get(`/listings/${listing.id}`)).status, 'closed');
  assert.deepEqual(await visitor.all(`/groups/${shop.group.id}/plans`), []);
  assert.equal(refusalOf(await tryCheckOut(ada, 'membership', plan)), '409 closed');
  await assert.rejects(shop.plan({ currency: 'usd' }), /sells in GBP/);
});

test('a private group shows and sells its items to members only', async () => {
  const shop = await openShop(server, { visibility: 'private' });
  const stranger = await server.person();
  const [listing, slot, plan] = [await shop.listing(), await shop.slot(), await shop.plan()];
  for (const reply of [
    await visitor.try.get(`/listings/${listing.id}`),
    await stranger.try.get(`/experiences/${slot.experienceId}`),
    await stranger.try.post('/payments/quote', { itemType: 'listing', itemId: listing.id }),
    await tryCheckOut(stranger, 'membership', plan),
  ]) {
    assert.equal(refusalOf(reply), '403 members_only');
    assert.deepEqual(Object.keys(reply.body), ['code', 'message', 'groupId']);
  }
});
