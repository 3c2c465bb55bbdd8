import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR, minutesBetween } from '#core/time.js';
import { cancelRsvp } from '#testing/events.js';
import { clubOf } from '#testing/groups.js';
import { told } from '#testing/inbox.js';
import { buy, checkOut, refusalOf, reread, tryCard, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const ITEMS = {
  event: { make: (club) => club.event(), pathOf: ({ id }) => `/events/${id}` },
  listing: { make: (club) => club.listing(), pathOf: ({ id }) => `/listings/${id}` },
  experience: {
    make: (club) => club.slot(),
    pathOf: (slot) => `/experiences/${slot.experienceId}`,
  },
  membership: { make: (club) => club.plan(), pathOf: ({ id }) => `/plans/${id}` },
};

for (const [itemType, { make, pathOf }] of Object.entries(ITEMS)) {
  async function setUp() {
    const [club, sam] = [await clubOf(server), await server.person('Sam')];
    const item = await make(club);
    const quote = (more) => sam.post('/payments/quote', { itemType, itemId: item.id, ...more });
    const reprice = (priceCents) => club.owner.patch(pathOf(item), { priceCents });
    return { club, sam, item, quote, reprice };
  }

  describe(`paying for ${itemType}s`, () => {
    test('charges the total that the buyer saw, or holds nothing', async () => {
      const { sam, item, quote, reprice } = await setUp();
      const { totalCents } = await quote();
      await reprice(6000);
      const refused = await tryCheckOut(sam, itemType, item, { totalCents });
      assert.equal(refusalOf(refused), '409 price_changed');
      assert.match(refused.body.message, /£60\.00/);
      assert.equal((await quote()).holdExpiresAt, null);
      await checkOut(sam, itemType, item, { totalCents: 6000 });
    });

    test('keeps the code of an open payment unless the buyer takes it off', async () => {
      const { club, sam, item, quote } = await setUp();
      const { code } = await club.discount({ maxUses: 1 });
      const { totalCents, subtotalCents } = await checkOut(sam, itemType, item, { code });
      for (const resumed of [await quote(), await checkOut(sam, itemType, item)]) {
        assert.deepEqual([resumed.code, resumed.totalCents], [code, totalCents]);
      }
      assert.equal((await quote({ code: null })).totalCents, subtotalCents);
    });

    test('starts afresh when a key is repeated after its payment ended unpaid', async () => {
      const { sam, item } = await setUp();
      const send = () =>
        sam.post('/payments', { itemType, itemId: item.id }, { 'idempotency-key': 'one' });
      const first = await send();
      await server.advance(20);
      const second = await send();
      assert.deepEqual([second.isOpen, second.id === first.id], [true, false]);
      await tryCard(sam, second);
      const repeat = await send();
      assert.deepEqual([repeat.id, repeat.status], [second.id, 'succeeded']);
    });

    test('tells someone whose purchase of nothing is revoked, and keeps it in their past', async () => {
      const { club, sam, item } = await setUp();
      const { code } = await club.discount({ percentOff: 100 });
      const payment = await buy(sam, itemType, item, { code });
      await club.owner.post(`/payments/${payment.id}/refund`);
      const kind = itemType === 'event' ? 'rsvp_removed' : 'purchase_revoked';
      assert.equal((await told(server, sam, kind)).length, 1);
      const past = await sam.all('/me/activities?when=past');
      assert.deepEqual(
        past.map(({ removed, calledOff }) => [removed, calledOff]),
        [[true, false]],
      );
    });

    if (itemType === 'membership') return;

    test('gives the date on the receipt and in the refund request', async () => {
      const { club, sam, item } = await setUp();
      const payment = await buy(sam, itemType, item);
      assert.equal(payment.startsAt, item.startsAt);
      assert.equal((await club.payments())[0].startsAt, item.startsAt);
      assert.match((await told(server, sam, 'receipt')).join(), /You paid .* for .*\d\d:\d\d/);

      await server.advance(Math.floor(minutesBetween(await server.now(), item.startsAt)) - HOUR);
      if (itemType === 'event') await cancelRsvp(sam, item);
      else await sam.post(`/payments/${payment.id}/cancel`);
      const [request] = await told(server, club.owner, 'refund_requested');
      assert.match(request, /a refund of .* for .*\d\d:\d\d/);
    });

    test('charges nothing to a holder once it is made free', async () => {
      const { club, sam, item, quote, reprice } = await setUp();
      const payment = await checkOut(sam, itemType, item);
      await reprice(0);
      assert.equal((await reread(sam, payment)).isOpen, false);
      assert.equal((await quote()).isMine, true);
      assert.equal(refusalOf(await tryCard(sam, payment)), '409 hold_lapsed');
      assert.equal((await told(server, sam, 'made_free')).length, 1);
      await server.advance(20);
      const [{ status }] = await sam.all('/me/activities');
      assert.equal(status, itemType === 'event' ? 'going' : 'confirmed');
      assert.equal((await club.summary()).grossCents, 0);
    });
  });
}

test('someone removed from a free listing is told, and keeps it in their past', async () => {
  const [club, sam] = [await clubOf(server), await server.person()];
  const { id } = await buy(sam, 'listing', await club.listing({ priceCents: 0 }));
  await club.owner.post(`/payments/${id}/refund`);
  assert.equal((await told(server, sam, 'purchase_revoked')).length, 1);
  assert.equal((await sam.all('/me/activities?when=past'))[0].removed, true);
});

test('a hold keeps its code after the code has expired', async () => {
  const [club, sam] = [await clubOf(server), await server.person()];
  const listing = await club.listing();
  const { code } = await club.discount({ validUntil: await server.inMinutes(5) });
  await checkOut(sam, 'listing', listing, { code });
  await server.advance(6);
  assert.equal((await checkOut(sam, 'listing', listing, { code })).totalCents, 3000);
});

test('when an event fills again for too little, the organizers are asked once to decide', async () => {
  const club = await clubOf(server);
  const [sam, ada] = await server.people(2);
  const event = await club.event({ capacity: 1, startsAt: await server.inMinutes(HOUR) });
  await buy(sam, 'event', event);
  await cancelRsvp(sam, event);
  const request = async () => (await club.payments('?refundRequest=open'))[0];
  assert.equal((await request()).awaitsCover, true);

  await buy(ada, 'event', event, { code: (await club.discount()).code });
  await club.owner.patch(`/events/${event.id}/rsvps/${ada.id}`, { here: true });
  assert.equal((await request()).awaitsCover, false);
  const bodies = await told(server, club.owner, 'refund_requested');
  assert.equal(bodies.filter((body) => /full again, but/.test(body)).length, 1);
  assert.doesNotMatch(bodies.join(), /by itself/);
});

test('a request on an event without a capacity is not said to settle itself', async () => {
  const [club, sam] = [await clubOf(server), await server.person()];
  const event = await club.event({ startsAt: await server.inMinutes(HOUR) });
  await buy(sam, 'event', event);
  await cancelRsvp(sam, event);
  assert.equal((await club.payments())[0].awaitsCover, false);
  assert.doesNotMatch((await told(server, club.owner, 'refund_requested')).join(), /by itself/);
});

test('a registration that I gave up is not called off with its listing', async () => {
  const club = await clubOf(server);
  const [sam, ada] = await server.people(2);
  const listing = await club.listing({ priceCents: 0 });
  await sam.post(`/payments/${(await buy(sam, 'listing', listing)).id}/cancel`);
  await buy(ada, 'listing', listing);
  await club.owner.delete(`/listings/${listing.id}`);
  assert.deepEqual(await sam.all('/me/activities?when=past'), []);
  assert.equal((await ada.all('/me/activities?when=past'))[0].calledOff, true);
});

test('organizers alone see how much cancelling would refund', async () => {
  const [club, sam] = [await clubOf(server), await server.person()];
  const [listing, slot] = [await club.listing(), await club.slot()];
  await buy(sam, 'listing', listing, { quantity: 2 });
  await buy(sam, 'experience', slot);
  const seenBy = async (person) => [
    (await person.get(`/listings/${listing.id}`)).refundCents,
    (await person.get(`/experiences/${slot.experienceId}`)).slots[0].refundCents,
  ];
  assert.deepEqual(await seenBy(club.owner), [8000, 2500]);
  assert.deepEqual(await seenBy(sam), [null, null]);
});

test('any amount that a group has stated fixes its currency', async () => {
  const amounts = [
    (club) => club.event({ priceCents: 0, venueFeeCents: 500 }),
    (club) => club.discount({ percentOff: null, amountOffCents: 500 }),
  ];
  for (const state of amounts) {
    const club = await clubOf(server);
    await state(club);
    const change = await club.owner.try.patch(club.path, { currency: 'JPY' });
    assert.equal(refusalOf(change), '409 currency_fixed');
  }
});

test('an organizer’s open app hears of each payment, request and decision', async (t) => {
  const [club, sam] = [await clubOf(server), await server.person()];
  const socket = await club.owner.socket();
  t.after(socket.close);
  const heard = () => socket.next('changed', ({ view }) => view === 'payments');
  const { id } = await buy(sam, 'listing', await club.listing());
  await heard();
  for (const [person, action] of [
    [sam, 'cancel'],
    [club.owner, 'decline-refund'],
    [club.owner, 'refund'],
  ]) {
    await person.post(`/payments/${id}/${action}`);
    await heard();
  }
});
