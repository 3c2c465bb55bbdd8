import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  anyCapacity,
  anySteps,
  MODEL_MAX_PLUS_ONES,
  MODEL_PEOPLE,
  QueueModel,
} from '../../server/testing/queueModel.js';
import { offerExpiry } from '../holds.js';
import { addMinutes, DAY, HOUR } from '../time.js';
import { runQueue } from './index.js';
import { freeSpots, isOn, partySize, takesSpots } from './spots.js';

const BEGINNING = '2027-03-01T12:00:00.000Z';
const START = addMinutes(BEGINNING, 9 * DAY);
const venue = {
  toWallClock: (instant) => instant,
  toInstant: (time) => new Date(`${time.replace('Z', '')}Z`).toISOString(),
};

/** Keeps what the rules return, as the database would. */
function createWorld(fields) {
  const world = {
    now: BEGINNING,
    rsvps: new Map(),
    notices: [],
    money: [],
    event: {
      status: 'scheduled',
      startsAt: START,
      rsvpOpensAt: null,
      rsvpClosesAt: START,
      refundUntil: addMinutes(START, -DAY),
      maxPlusOnes: MODEL_MAX_PLUS_ONES,
      priceCents: 0,
      ...{ rsvpCount: 0, heldCount: 0, waitlistCount: 0, askedCount: 0, lastPlace: 0 },
      ...fields,
    },
    run(...commands) {
      const rsvps = [...world.rsvps.values()].map(Object.freeze);
      const outcome = runQueue(
        {
          event: Object.freeze(world.event),
          rsvps,
          people: { get: () => ({}) },
          venue,
          now: world.now,
        },
        commands,
      );
      world.event = outcome.event;
      for (const rsvp of outcome.changed) world.rsvps.set(rsvp.personId, rsvp);
      world.notices.push(...outcome.notices);
      world.money.push(...outcome.money);
      return outcome.results[0];
    },
    inOrder: (status) =>
      [...world.rsvps.values()]
        .filter((rsvp) => rsvp.status === status)
        .sort((a, b) => a.place - b.place),
    wait(minutes) {
      world.now = addMinutes(world.now, minutes);
      world.run();
    },
  };
  return world;
}

function play(world, { type, person, plusOnes, cutOffHours, capacity }) {
  const userId = `p${person}`;
  if (type === 'hour') return world.wait(HOUR);
  if (type === 'capacity') world.event = { ...world.event, capacity };
  const promoteUntil = cutOffHours && addMinutes(world.now, cutOffHours * HOUR);
  const commands = {
    add: { type, personId: userId, plusOnes },
    remove: { type, personIds: [userId], reason: 'organizer' },
    front: { type: 'mark', personId: userId, front: true },
    pay: { type, userId, paymentId: `payment ${world.money.length}` },
  };
  return world.run(commands[type] ?? { type, userId, plusOnes, promoteUntil });
}

const spotsOf = (rsvps) => rsvps.reduce((sum, rsvp) => sum + partySize(rsvp), 0);

function checkInvariants(world, takenBefore) {
  const { event } = world;
  const waiting = world.inOrder('waitlist');
  assert.equal(event.rsvpCount, spotsOf([...world.rsvps.values()].filter(takesSpots)));
  assert.equal(event.heldCount, spotsOf(world.inOrder('pending_payment')));
  assert.equal(event.waitlistCount, waiting.length);
  assert.ok(freeSpots(event) >= 0 || event.rsvpCount <= takenBefore, 'went over capacity');
  assert.ok(
    waiting.every((rsvp) => partySize(rsvp) > freeSpots(event)),
    'a waiter fits',
  );
}

test('any sequence of commands keeps the queue as it would be on paper', () => {
  const property = fc.property(anyCapacity, anySteps(60), (capacity, steps) => {
    const world = createWorld({ capacity });
    const model = new QueueModel(capacity);
    for (const step of steps) {
      const takenBefore = world.event.rsvpCount;
      assert.equal(!play(world, step)?.refusal, model.apply(step));
      checkInvariants(world, takenBefore);
      const row = (rsvp, position) => [
        Number(rsvp.personId[1]),
        rsvp.status,
        rsvp.plusOnes,
        position,
      ];
      const going = world.inOrder('going').map((rsvp) => row(rsvp, null));
      const waiting = world.inOrder('waitlist').map((rsvp, index) => row(rsvp, index + 1));
      assert.deepEqual([...going, ...waiting], model.roster());
    }
    const told = (person) =>
      world.notices.filter(({ kind, rsvp }) => kind === 'promoted' && rsvp.userId === `p${person}`);
    assert.deepEqual(
      model.promotions.map((_, person) => told(person).length),
      model.promotions,
    );
  });
  fc.assert(property, { seed: 20270106, numRuns: 500 });
});

test('on a paid event every payment keeps a spot, or is refunded or asked back once', () => {
  const payer = fc.record({
    type: fc.constantFrom('pay', 'pay', 'checkOut'),
    person: fc.nat(MODEL_PEOPLE - 1),
  });
  const property = fc.property(
    anyCapacity,
    anySteps(60),
    fc.infiniteStream(payer),
    (capacity, steps, payers) => {
      const world = createWorld({
        capacity,
        priceCents: 500,
        refundUntil: addMinutes(BEGINNING, 2 * HOUR),
      });
      for (const step of steps.flatMap((next) => [next, payers.next().value])) {
        const takenBefore = world.event.rsvpCount;
        play(world, step);
        checkInvariants(world, takenBefore);
        assert.ok(
          world.inOrder('pending_payment').every(({ holdExpiresAt }) => holdExpiresAt > world.now),
        );
        const going = world.inOrder('going').filter(({ added }) => !added);
        const returned = world.money.filter(({ type }) => type.includes('refund'));
        const purchased = world.money.filter(({ type }) => type === 'purchased');
        const paymentIds = (list) => list.map(({ paymentId }) => paymentId).sort();
        assert.deepEqual(paymentIds([...going, ...returned]), paymentIds(purchased));
      }
    },
  );
  fc.assert(property, { seed: 20270106, numRuns: 300 });
});

test('holding again does not extend a hold, and two unpaid holds mean an hour’s wait', () => {
  const world = createWorld({ capacity: 1, priceCents: 500 });
  const hold = () => world.run({ type: 'checkOut', userId: 'a' });
  hold();
  world.wait(10);
  assert.equal(hold().rsvp.holdExpiresAt, addMinutes(BEGINNING, 15));
  world.wait(5);
  hold();
  world.wait(15);
  assert.equal(hold().refusal.code, 'too_many_holds');
  world.wait(HOUR);
  assert.equal(hold().rsvp.status, 'pending_payment');
});

test('nobody is offered a spot while the group cannot sell', () => {
  const world = createWorld({ capacity: 1, priceCents: 500 });
  for (const userId of ['a', 'b']) world.run({ type: 'rsvp', userId });
  world.event = { ...world.event, sellingPaused: true };
  world.run({ type: 'cancel', userId: 'a' });
  assert.equal(world.run({ type: 'rsvp', userId: 'c' }).rsvp.status, 'waitlist');
  world.event = { ...world.event, sellingPaused: false };
  world.run();
  assert.deepEqual(
    [...world.rsvps.values()].filter(isOn).map(({ status }) => status),
    ['pending_payment', 'waitlist'],
  );
});

test('an offer lasts a quarter of the time left, and waits for the morning', () => {
  const at = (time) => `2027-03-${time}:00.000Z`;
  const cases = [
    ['01T10:00', '01T18:00', '01T12:00'],
    ['01T10:00', '01T10:40', '01T10:15'],
    ['01T10:00', '01T10:10', '01T10:10'],
    ['01T08:00', '20T08:00', '01T20:00'],
    ['01T18:00', '02T18:00', '02T09:00'],
    ['01T21:00', '02T09:30', '02T08:30'],
    ['01T22:00', '01T23:00', '01T22:15'],
  ];
  for (const [now, start, expiry] of cases)
    assert.equal(offerExpiry(at(now), at(start), venue), at(expiry));
});
