import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { QueueModel } from '../../server/testing/queueModel.js';
import { anyDate, anyPerson, anySteps, CAST } from '../../server/testing/queueSteps.js';
import { offerExpiry } from '../holds.js';
import { addMinutes, DAY, HOUR } from '../time.js';
import { turnsFaults } from './admission.js';
import { asksAreDue, runQueue } from './index.js';
import { freeSpots, isOn, partySize, takesSpots } from './spots.js';

const BEGINNING = '2027-03-01T12:00:00.000Z';
const START = addMinutes(BEGINNING, 9 * DAY);
const venue = {
  toWallClock: (instant) => instant,
  toInstant: (time) => new Date(`${time.replace('Z', '')}Z`).toISOString(),
};

const LOTS = [5, 2, 6, 0, 4, 1, 3];
const numberOf = (personId) => Number(personId[1]);
const people = { get: (personId) => CAST[numberOf(personId)] ?? {} };

const asAsker = ({ personId }) => ({
  personId,
  regular: people.get(personId).isRegular,
  missedOut: 0,
  recentSpots: 0,
  lot: LOTS[numberOf(personId)],
});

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
      endsAt: addMinutes(START, 9 * DAY),
      maxPlusOnes: 0,
      priceCents: 0,
      ...{ rsvpCount: 0, heldCount: 0, waitlistCount: 0, askedCount: 0, lastPlace: 0 },
      ...fields,
    },
    run(...commands) {
      const rsvps = [...world.rsvps.values()].map(Object.freeze);
      const askers = asksAreDue(world.event, world.now) ? world.inOrder('asked').map(asAsker) : [];
      const outcome = runQueue(
        {
          event: Object.freeze(world.event),
          rsvps,
          people,
          askers,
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
      // The second finds the cut-offs of asks that the first has entered.
      world.run();
      world.run();
    },
  };
  return world;
}

function worldOf({ opensHours, startsHours, ...settings }, fields) {
  const startsAt = addMinutes(BEGINNING, startsHours * HOUR);
  const rsvpOpensAt = opensHours && addMinutes(BEGINNING, opensHours * HOUR);
  return createWorld({ ...settings, startsAt, rsvpClosesAt: startsAt, rsvpOpensAt, ...fields });
}

function play(world, { type, person, plusOnes, cutOffHours, inPlaceOf: other, ...settings }) {
  const userId = `p${person}`;
  const inPlaceOf = other === undefined ? undefined : `p${other}`;
  if (type === 'hour') return world.wait(HOUR);
  const edited = { ...world.event, ...settings };
  if (Object.keys(turnsFaults(edited)).length > 0) return { refusal: true };
  world.event = edited;
  if (type === 'audience') return world.run();
  const promoteUntil = cutOffHours && addMinutes(world.now, cutOffHours * HOUR);
  const commands = {
    add: { type, personId: userId, plusOnes, inPlaceOf },
    admit: { type: 'mark', personId: userId, admit: true, inPlaceOf },
    here: { type: 'mark', personId: userId, here: true },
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
  assert.equal(event.askedCount, world.inOrder('asked').length);
  assert.ok(freeSpots(event) >= 0 || event.rsvpCount <= takenBefore, 'went over capacity');
  assert.ok(
    world.now >= event.startsAt || waiting.every((rsvp) => partySize(rsvp) > freeSpots(event)),
    'a waiter fits',
  );
}

test('any sequence of commands keeps the queue as it would be on paper', () => {
  const property = fc.property(anyDate, anySteps(60), (date, steps) => {
    const world = worldOf(date);
    const model = new QueueModel(date);
    for (const step of steps) {
      const takenBefore = world.event.rsvpCount;
      assert.equal(!play(world, step)?.refusal, model.apply(step, LOTS));
      checkInvariants(world, takenBefore);
      const row = (rsvp, position) => [
        numberOf(rsvp.personId),
        rsvp.status,
        rsvp.plusOnes,
        position,
      ];
      const going = world.inOrder('going').map((rsvp) => row(rsvp, null));
      const waiting = world.inOrder('waitlist').map((rsvp, index) => row(rsvp, index + 1));
      const asking = world.inOrder('asked').map((rsvp) => row(rsvp, null));
      assert.deepEqual([...going, ...waiting, ...asking], model.roster());
      const declined = [...world.rsvps.values()].filter(({ declinedAt }) => declinedAt);
      assert.deepEqual(new Set(declined.map(({ personId }) => numberOf(personId))), model.declined);
    }
    const told = (wanted) =>
      CAST.map(
        (_, person) =>
          world.notices.filter(({ kind, rsvp }) => kind === wanted && rsvp.userId === `p${person}`)
            .length,
      );
    assert.deepEqual([told('promoted'), told('turn_result')], [model.promotions, model.results]);
  });
  fc.assert(property, { seed: 20270106, numRuns: 1000 });
});

test('on a paid event every payment keeps a spot, or is refunded or asked back once', () => {
  const payer = fc.record({
    type: fc.constantFrom('pay', 'pay', 'checkOut'),
    person: anyPerson,
  });
  const property = fc.property(
    anyDate,
    anySteps(60),
    fc.infiniteStream(payer),
    (date, steps, payers) => {
      const world = worldOf(
        { ...date, startsHours: 200 },
        {
          priceCents: 500,
          refundUntil: addMinutes(BEGINNING, 2 * HOUR),
        },
      );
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
