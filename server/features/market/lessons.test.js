import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { clubOf } from '#testing/groups.js';
import { told } from '#testing/inbox.js';
import { buy, checkOut, refusalOf, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** Sam has booked an hour with Hana, an admin. */
async function setUp() {
  const club = await clubOf(server);
  const [hana, sam] = [await club.add('Hana', 'admin'), await server.person('Sam')];
  const slot = await club.slot({}, { hostId: hana.id });
  await buy(sam, 'experience', slot);
  const slotAfter = (minutes, hostId = hana.id) =>
    club.slot({ startsAt: addMinutes(slot.startsAt, minutes) }, { hostId });
  return { club, hana, sam, slot, slotAfter, path: `/experiences/${slot.experienceId}` };
}

test('whoever booked a lesson is told when it is shortened', async () => {
  const { club, sam, path } = await setUp();
  await club.owner.patch(path, { durationMin: 30 });
  assert.match((await told(server, sam, 'event_changed')).join(), /Now ends/);
});

const HOST_CHANGES = {
  'is replaced': ({ club, path }) => club.owner.patch(path, { hostId: club.owner.id }),
  leaves: ({ club, hana }) => hana.delete(club.membership),
  'is demoted': ({ club, hana }) => club.owner.patch(club.of(hana), { role: 'member' }),
  'is removed': ({ club, hana }) => club.owner.patch(club.of(hana), { status: 'removed' }),
  'deletes their account': ({ hana }) => hana.delete('/account'),
};

for (const [name, change] of Object.entries(HOST_CHANGES)) {
  test(`when a host ${name}, the lesson passes on and its people are told`, async () => {
    const scene = await setUp();
    const { club, sam, path } = scene;
    await change(scene);
    assert.equal((await sam.get(path)).hostId, club.owner.id);
    assert.match((await told(server, sam, 'host_changed')).join(), /Olga Owner/);
    const toOwner = await told(server, club.owner, 'made_host');
    assert.equal(toOwner.length, name === 'is replaced' ? 0 : 1);
  });
}

test('a host is not sold for two slots that overlap', async () => {
  const { club, slotAfter } = await setUp();
  const ada = await server.person();
  for (const minutes of [15, -59]) {
    const slot = await slotAfter(minutes);
    assert.equal(refusalOf(await tryCheckOut(ada, 'experience', slot)), '409 closed');
    const { slots, nextSlot } = await ada.get(`/experiences/${slot.experienceId}`);
    assert.deepEqual([slots[0].spotsLeft, slots[0].isHostBusy, nextSlot], [0, true, null]);
  }
  await buy(ada, 'experience', await slotAfter(HOUR));
  await buy(ada, 'experience', await slotAfter(15, club.owner.id));
});

test('of several who go for one host’s overlapping slots at once, one gets in until their hold ends', async () => {
  const { slotAfter } = await setUp();
  const slots = await Promise.all([0, 1, 2, 3].map((n) => slotAfter(DAY + 10 * n)));
  const people = await server.people(slots.length);
  const tries = await Promise.all(
    slots.map((slot, n) => tryCheckOut(people[n], 'experience', slot)),
  );
  const statuses = tries.map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [201, 409, 409, 409]);
  await server.advance(16);
  await checkOut(people[0], 'experience', slots[statuses.indexOf(409)]);
});

test('an edit cannot make a host’s booked lessons overlap', async () => {
  const { club, hana, sam, slotAfter, path } = await setUp();
  const [next, owners] = [await slotAfter(HOUR), await slotAfter(15, club.owner.id)];
  for (const slot of [next, owners]) await buy(sam, 'experience', slot);
  const longer = await club.owner.try.patch(path, { durationMin: 90 });
  assert.match(longer.body.fields.durationMin, /already booked/);
  const passed = await club.owner.try.patch(`/experiences/${owners.experienceId}`, {
    hostId: hana.id,
  });
  assert.match(passed.body.fields.hostId, /already booked/);
});

test('organizers find past listings and lessons, latest first, with who was on them', async () => {
  const { club, sam, slot, slotAfter, path } = await setUp();
  const [later, toCome] = [await slotAfter(DAY), await slotAfter(20 * DAY)];
  const listings = [await club.listing(), await club.listing()];
  await buy(sam, 'listing', listings[0]);
  await server.advance(10 * DAY + 2);
  const idsOf = async (list) =>
    (await club.owner.all(`${club.path}/${list}&limit=1`)).map(({ id }) => id);

  assert.deepEqual(await idsOf('listings?when=past'), [listings[1].id, listings[0].id]);
  assert.deepEqual(await idsOf('listings?when=upcoming'), []);
  assert.deepEqual(await idsOf('slots?when=past'), [later.id, slot.id]);
  assert.deepEqual(await idsOf('slots?when=upcoming'), [toCome.id]);
  for (const list of [
    `${path}/bookings?slotId=${slot.id}`,
    `/listings/${listings[0].id}/registrations`,
  ]) {
    assert.deepEqual(
      (await club.owner.all(list)).map(({ userId }) => userId),
      [sam.id],
    );
  }
});
