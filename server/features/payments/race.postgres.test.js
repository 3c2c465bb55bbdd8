import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { checkOut, openShop, refusalOf, reread, tryCard, tryCheckOut } from '#testing/market.js';
import { on, startTwoProcesses } from '#testing/twoProcesses.js';

const { first: server, second, stop } = await startTwoProcesses();
after(stop);

const crowd = await server.people(30);

/** Everyone at once, half of them through each server process. */
const rush = (act) =>
  Promise.all(crowd.map((person, n) => act(on(n % 2 ? second : server, person), n)));

function tally(replies) {
  const counts = {};
  for (const reply of replies) {
    const outcome = reply.status < 300 ? 'ok' : refusalOf(reply);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

for (const [itemType, make] of [
  ['event', 'event'],
  ['listing', 'listing'],
  ['experience', 'slot'],
]) {
  test(`30 checkouts at once sell the 5 spots of one ${make}`, async () => {
    const item = await (await openShop(server))[make]({ capacity: 5 });
    const replies = await rush((person) => tryCheckOut(person, itemType, item));
    assert.deepEqual(tally(replies), { ok: 5, '409 full': 25 });
  });
}

test('30 checkouts of different items use a code for 3 exactly 3 times', async () => {
  const shop = await openShop(server);
  const listings = await Promise.all(crowd.map(() => shop.listing()));
  const { code } = await shop.discount({ maxUses: 3 });
  const replies = await rush((person, n) => tryCheckOut(person, 'listing', listings[n], { code }));
  assert.deepEqual(tally(replies), { ok: 3, '400 code_used_up': 27 });
});

test('one person’s simultaneous checkouts share a hold and buy once', async () => {
  const shop = await openShop(server);
  const listing = await shop.listing({ capacity: 9 });
  const [ada] = crowd;
  const payments = await rush(() => checkOut(ada, 'listing', listing));
  const cards = await rush((client, n) => tryCard(client, payments[n]));

  assert.equal(tally(cards).ok, 1);
  assert.equal((await ada.get(`/listings/${listing.id}`)).spotsLeft, 8);
  assert.equal((await shop.summary()).grossCents, 4000);
});

test('payments that race a cancellation or a removal keep no money', async () => {
  const shop = await openShop(server);
  const [listing, slot] = [await shop.listing(), await shop.slot({ capacity: 30 })];
  const remove = ({ id }) =>
    shop.owner.patch(`/groups/${shop.group.id}/members/${id}`, { status: 'removed' });

  for (const [itemType, item, interfere] of [
    ['listing', listing, (n) => n === 15 && shop.owner.delete(`/listings/${listing.id}`)],
    ['experience', slot, (n) => remove(crowd[n])],
  ]) {
    const payments = await rush((person) => checkOut(person, itemType, item));
    const cards = await rush(
      async (person, n) => (await Promise.all([tryCard(person, payments[n]), interfere(n)]))[0],
    );
    assert.ok(cards.every(({ status }) => status === 200 || status === 409));
    const ends = await rush((person, n) => reread(person, payments[n]));
    assert.ok(ends.every(({ status }) => status === 'refunded' || status === 'failed'));
  }
  assert.equal((await shop.owner.get(`/listings/${listing.id}`)).takenCount, 0);
  assert.equal((await shop.owner.get(`/experiences/${slot.experienceId}`)).slots[0].bookedCount, 0);
});
