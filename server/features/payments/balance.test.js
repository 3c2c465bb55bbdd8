import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { openShop, reread, tryCheckOut } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { createUnreliableProcessor } from '#testing/unreliableProcessor.js';

const processor = createUnreliableProcessor();
const server = await startTestServer((ctx) => (ctx.processor = processor));

const PEOPLE = 4;
const MAX_USES = 2;

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

/** A paid event and its people. `taken` has the ids of the payments whose card was charged. */
async function setScene({ capacity, refundHours }) {
  // Offers last longer overnight, so every run starts at the same time of day.
  const before = await server.now();
  const morning = `${addMinutes(before, DAY).slice(0, 10)}T08:00:00.000Z`;
  const now = await server.advance(minutesBetween(before, morning));
  const shop = await openShop(server);
  await shop.discount({ code: 'HALF', percentOff: 50, maxUses: MAX_USES });
  await shop.discount({ code: 'FREE', percentOff: 100 });
  const event = await shop.event({
    capacity,
    maxPlusOnes: 1,
    timeZone: 'UTC',
    startsAt: addMinutes(now, 30 * DAY),
    refundUntil: addMinutes(now, refundHours * HOUR),
  });
  const people = await server.people(PEOPLE);
  return { shop, event, path: `/events/${event.id}`, people, payments: [], taken: new Set() };
}

async function checkOut({ event, payments }, person, { code }) {
  const reply = await tryCheckOut(person, 'event', event, { code });
  if (reply.status === 201) payments.push({ ...reply.body, person });
  return reply;
}

/** The processor charges the card whatever has become of the hold. */
async function charge({ taken }, payment) {
  if (!payment?.totalCents) return;
  taken.add(payment.id);
  return { status: await processor.report(server.url, { type: 'paid', paymentId: payment.id }) };
}

const buy = async (scene, ...rest) => charge(scene, (await checkOut(scene, ...rest)).body);

const cancel = ({ path }, person) => person.try.delete(`${path}/rsvp`);

const pick = ({ payments }, { number }) => payments.at(-1 - (number % (payments.length || 1)));

const onPayment = (action) => (scene, person, step) =>
  pick(scene, step) && scene.shop.owner.try.post(`/payments/${pick(scene, step).id}/${action}`);

/** By name: how often it comes up, and what it does. */
const ACTIONS = {
  rsvp: [5, ({ path }, who, { number }) => who.try.put(`${path}/rsvp`, { plusOnes: number % 2 })],
  checkOut: [3, checkOut],
  buy: [9, buy],
  cancelAndBuy: [3, (...args) => cancel(...args).then(() => buy(...args))],
  chargeAnyPayment: [3, (scene, person, step) => charge(scene, pick(scene, step))],
  cancel: [6, cancel],
  wait: [4, (scene, person, { number }) => server.advance([5, 16, 61, 13 * HOUR][number % 4])],
  remove: [1, ({ shop, path }, person) => shop.owner.try.delete(`${path}/rsvps/${person.id}`)],
  refund: [1, onPayment('refund')],
  decline: [1, onPayment('decline-refund')],
  resize: [1, ({ shop, path }, _, { number }) => shop.owner.patch(path, { capacity: 1 + number })],
  reprice: [
    1,
    ({ shop, path }, _, { number }) => shop.owner.patch(path, { priceCents: 999 + 250 * number }),
  ],
};

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    who: fc.nat(PEOPLE - 1),
    number: fc.nat(3),
    code: fc.constantFrom(null, null, null, null, 'HALF', 'HALF', 'FREE'),
  }),
  { maxLength: 40, size: 'max' },
);

/** Compares what the API shows with the processor's own books. */
async function assertBalanced({ shop, path, people, payments: started, taken }) {
  await server.advance(0);
  const payments = await Promise.all(started.map((payment) => reread(payment.person, payment)));
  const roster = await shop.owner.all(`${path}/rsvps`);

  for (const payment of payments) {
    const { id, totalCents, status } = payment;
    const isPaid = status === 'succeeded' || status === 'refunded';
    assert.equal(isPaid, taken.has(id) || totalCents === 0, 'paid exactly if it was charged');
    assert.deepEqual(
      processor.refundsOf(payment).map(({ amountCents }) => amountCents),
      status === 'refunded' && totalCents > 0 ? [totalCents] : [],
    );
  }
  for (const { id } of people) {
    const rsvp = roster.find(({ userId }) => userId === id);
    const mine = payments.filter(({ userId }) => userId === id);
    assert.deepEqual(
      mine.filter((p) => p.status === 'succeeded' && !p.refundRequest).map((p) => p.quantity),
      rsvp?.status === 'going' ? [1 + rsvp.plusOnes] : [],
      'money that is neither refunded nor asked back pays for exactly the spots that are going',
    );
    const mostOpen = rsvp?.status === 'pending_payment' ? 1 : 0;
    assert.ok(
      mine.filter((p) => p.status === 'pending').length <= mostOpen,
      'only a hold can be paid',
    );
  }

  const charged = payments.filter(({ id }) => taken.has(id));
  const refunds = charged.flatMap(processor.refundsOf);
  const net = sum(charged.map((p) => p.totalCents)) - sum(refunds.map((r) => r.amountCents));
  assert.equal((await shop.summary()).netCents, net);
  const [, half] = await shop.owner.all(`/groups/${shop.group.id}/discounts`);
  assert.ok(half.usedCount <= MAX_USES);
}

test('whatever happens in a paid event’s queue, the money balances', async () => {
  const setting = fc.record({
    capacity: fc.integer({ min: 1, max: 3 }),
    refundHours: fc.constantFrom(0, 0, 1, 500),
    isCalledOff: fc.boolean(),
  });
  const property = fc.asyncProperty(setting, steps, async (settings, sequence) => {
    const scene = await setScene(settings);
    for (const [index, step] of sequence.entries()) {
      const [, act] = ACTIONS[step.action];
      const reply = await act(scene, scene.people[step.who], step);
      assert.ok(!(reply?.status >= 500), `${step.action} failed`);
      if (index % 10 === 9) await assertBalanced(scene);
    }
    await assertBalanced(scene);
    if (!settings.isCalledOff) return;
    await scene.shop.owner.delete(scene.path);
    assert.equal((await scene.shop.summary()).netCents, 0);
  });
  await fc.assert(property, { seed: 5, numRuns: 16 });

  const seen = await server.db.all(sql`select distinct refund_reason as reason from payments`);
  for (const way of ['cancelled', 'covered', 'rebought', 'paid_late', 'organizer', 'removed']) {
    assert.ok(
      seen.some(({ reason }) => reason === way),
      `No sequence led to a refund for the reason "${way}".`,
    );
  }
});
