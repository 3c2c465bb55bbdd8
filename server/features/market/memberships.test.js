import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { clubOf } from '#testing/groups.js';
import { told } from '#testing/inbox.js';
import { buy, checkOut, refusalOf, reread, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** Sam has bought 30 days through a listing that is on sale for 100. */
async function setUp(fields) {
  const [club, sam] = [await clubOf(server), await server.person('Sam')];
  const plan = await club.plan();
  const startsAt = await server.inMinutes(100 * DAY);
  const listing = await club.listing({ kind: 'membership', planId: plan.id, startsAt, ...fields });
  const payment = await buy(sam, 'listing', listing);
  return { club, sam, plan, listing, payment, path: `/listings/${listing.id}` };
}

test('cancelling a membership listing only stops the sale', async () => {
  const { club, sam, listing, payment, path } = await setUp();
  const ada = await server.person();
  const unpaid = await checkOut(ada, 'listing', listing);
  await club.owner.delete(path);
  assert.equal((await reread(sam, payment)).status, 'succeeded');
  assert.equal((await club.standing(sam)).tier, 'paid');
  assert.deepEqual(await told(server, sam, 'item_cancelled'), []);
  assert.equal((await reread(ada, unpaid)).isOpen, false);
  assert.equal(refusalOf(await tryCheckOut(ada, 'listing', listing)), '409 closed');
});

test('removing someone who bought through a listing asks for their refund, as with a plan', async () => {
  const { club, sam, payment } = await setUp();
  await club.owner.patch(club.of(sam), { status: 'removed' });
  const { status, refundRequest } = await reread(sam, payment);
  assert.deepEqual([status, refundRequest], ['succeeded', 'open']);
});

test('a membership listing has a length and no start, and its spot ends with the paid time', async () => {
  const { club, sam, listing, payment, path } = await setUp({ capacity: 1 });
  assert.deepEqual([listing.periodDays, payment.startsAt], [30, null]);
  await club.owner.patch(path, { startsAt: await server.inMinutes(32 * DAY) });
  await server.advance(29 * DAY);
  assert.equal((await sam.get(path)).spotsLeft, 0);
  await server.advance(DAY + 1);
  const { myRegistration, spotsLeft } = await sam.get(path);
  assert.deepEqual([myRegistration, spotsLeft], [null, 1]);

  await buy(sam, 'listing', listing);
  await server.advance(DAY + 1);
  for (const kind of ['reminder', 'event_changed']) {
    assert.deepEqual(await told(server, sam, kind), []);
  }
});

test('a renewed membership is one entry of My activities, with its last day', async () => {
  const { sam, plan } = await setUp();
  const renewal = await buy(sam, 'membership', plan);
  for (const days of [0, 31]) {
    await server.advance(days * DAY);
    const upcoming = await sam.all('/me/activities');
    assert.deepEqual(
      upcoming.map(({ status, endsAt }) => [status, endsAt]),
      [['active', renewal.periodEndsAt]],
    );
    assert.deepEqual(await sam.all('/me/activities?when=past'), []);
  }
});
