import assert from 'node:assert/strict';
import { test } from 'node:test';
import { told } from '#testing/inbox.js';
import { buy, openShop } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const LONDON = { lat: 51.5, lng: -0.13 };
const PARIS = { lat: 48.86, lng: 2.35 };
const startsAt = '2097-01-10T19:00';

test('a listing’s pin in another zone keeps its hours at the venue, and says that the start moved', async () => {
  const [shop, sam] = [await openShop(server, LONDON), await server.person()];
  const listing = await shop.listing({ startsAt, registrationDeadline: '2097-01-09T12:00' });
  await buy(sam, 'listing', listing);
  const moved = await shop.owner.patch(`/listings/${listing.id}`, PARIS);
  assert.deepEqual(
    [moved.startsAt, moved.registrationDeadline],
    ['2097-01-10T18:00:00.000Z', '2097-01-09T11:00:00.000Z'],
  );
  assert.match((await told(server, sam, 'event_changed'))[0], /19:00 \(Paris.*19:00 \(London/);
});

test('an experience’s pin in another zone keeps its slots’ hours, unless one is booked', async () => {
  const shop = await openShop(server, LONDON);
  const slot = await shop.slot({ startsAt });
  const path = `/experiences/${slot.experienceId}`;
  const [moved] = (await shop.owner.patch(path, PARIS)).slots;
  assert.deepEqual([moved.startsAt, moved.utcOffsetMinutes], ['2097-01-10T18:00:00.000Z', 60]);

  await buy(await server.person(), 'experience', slot);
  const { status, body } = await shop.owner.try.patch(path, LONDON);
  assert.deepEqual([status, body.code, Object.keys(body.fields)], [409, 'booked', ['lat']]);
  const berlin = await shop.owner.patch(path, { lat: 52.52, lng: 13.4 });
  assert.equal(berlin.slots[0].startsAt, moved.startsAt);
});
