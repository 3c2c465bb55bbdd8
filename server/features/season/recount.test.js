import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR } from '#core/time.js';
import { HOW_TO_PAY, setUpSeason } from '#testing/season.js';
import { attendanceOnPaper, balanceOnPaper, PaperDate } from '#testing/seasonModel.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo } from '#testing/turns.js';

// For a longer hunt: SEASON_SEED=7 SEASON_RUNS=30 node --test server/features/season/recount.test.js
const SEED = Number(process.env.SEASON_SEED ?? 1);
const RUNS = Number(process.env.SEASON_RUNS ?? 3);
const WEEKS = 8;
const STEPS_A_PHASE = 9;
const NAMES = ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Flo', 'Gus'];

const server = await startTestServer();
const seen = new Set();

// Each sends one request, and if that is taken writes the same down. People on paper are ids.
const STEPS = {
  async rsvp({ player, date, path, plusOnes, taken }) {
    if (await taken(player.try.put(`${path}/rsvp`, { plusOnes }))) date.join(player.id, plusOnes);
  },
  async cancel({ player, date, path, taken }) {
    if (!date.isOff && (await taken(player.try.delete(`${path}/rsvp`)))) date.leave(player.id);
  },
  async add({ owner, player, date, path, plusOnes, someoneIn: inPlaceOf, n, taken }) {
    const who = n % 3 === 0 ? { guestName: 'Sample guest' } : { userId: player.id };
    const added = await taken(owner.try.post(`${path}/rsvps`, { ...who, plusOnes, inPlaceOf }));
    if (!added) return;
    if (date.phase === 'started') date.walkUp(added.body.personId, plusOnes, inPlaceOf);
    else date.join(added.body.personId, plusOnes, { byOrganizer: true });
  },
  async letIn({ owner, date, path, someoneIn: inPlaceOf, taken }) {
    const person = date.line.at(-1)?.person;
    const admit = () => owner.try.patch(`${path}/rsvps/${person}`, { admit: true, inPlaceOf });
    if (person && (await taken(admit()))) date.walkUp(person, 0, inPlaceOf);
  },
  async remove({ owner, date, path, someoneIn, taken }) {
    if (date.isOff || !(await taken(owner.try.delete(`${path}/rsvps/${someoneIn}`)))) return;
    date.leave(someoneIn, { byOrganizer: true });
  },
  async tick({ owner, date, path, someoneIn, n, taken }) {
    const ticks = [{ here: true }, { here: true }, { paid: true }, { here: false, paid: false }][
      n % 4
    ];
    if (!(await taken(owner.try.patch(`${path}/rsvps/${someoneIn}`, ticks)))) return;
    Object.assign(date.of(someoneIn), ticks);
  },
  async allHere({ owner, date, path, taken }) {
    if (date.isOff || !(await taken(owner.try.patch(`${path}/rsvps`, { here: true })))) return;
    for (const entry of date.going) entry.here = true;
  },
  async changeFee({ owner, date, path, n, taken }) {
    const venueFeeCents = n % 6 === 0 ? null : 100 + n;
    if (await taken(owner.try.patch(path, { venueFeeCents }))) date.fee = venueFeeCents;
  },
  async callOff({ owner, date, path, taken }) {
    if (await taken(owner.try.delete(path))) date.isOff = true;
  },
  async restore({ owner, date, path, taken }) {
    if (date.isOff && (await taken(owner.try.post(`${path}/restore`)))) date.isOff = false;
  },
  async sayHowToPay({ club, n, taken }) {
    club.takesDues = n % 4 !== 0;
    const paymentInstructions = club.takesDues ? HOW_TO_PAY : null;
    assert.ok(await taken(club.owner.try.patch(club.path, { paymentInstructions })));
  },
  async waive({ club, date, someoneIn: id, taken }) {
    assert.ok(await taken(club.owner.try.put(`${club.duesOf({ id })}/waivers/${date.id}`)));
    if (date.owedBy(id) > 0) date.of(id).waived = true;
  },
  async settle({ club, dates, someoneIn: id, n, taken }) {
    const isStale = n % 4 === 0;
    const owesCents = balanceOnPaper(dates, id) + Number(isStale);
    const answer = await taken(club.owner.try.post(`${club.duesOf({ id })}/settle`, { owesCents }));
    assert.equal(!answer, isStale);
    if (answer) for (const date of dates) date.of(id).paid ||= date.owedBy(id) > 0;
  },
  async clear({ club, date, someoneIn: id, taken }) {
    assert.ok(await taken(club.owner.try.delete(`${club.duesOf({ id })}/unplayed/${date.id}`)));
    if (date.paidWithoutPlaying(id)) date.of(id).paid = false;
  },
};

/** When each phase of a week begins, in minutes from the start, and how often it has each step. */
const PHASES = [
  [
    -3 * DAY,
    { rsvp: 12, cancel: 1, add: 3, tick: 2, changeFee: 2, callOff: 1, restore: 2, sayHowToPay: 1 },
  ],
  [
    -12 * HOUR,
    {
      rsvp: 6,
      cancel: 8,
      add: 1,
      remove: 1,
      tick: 2,
      changeFee: 1,
      callOff: 1,
      restore: 5,
      clear: 1,
    },
  ],
  [
    HOUR,
    {
      add: 6,
      letIn: 4,
      remove: 1,
      tick: 10,
      allHere: 1,
      changeFee: 4,
      callOff: 1,
      rsvp: 1,
      sayHowToPay: 1,
    },
  ],
  [2 * DAY, { tick: 5, waive: 2, settle: 2, clear: 2, add: 1, changeFee: 1 }],
];

const stepOf = (weights) =>
  fc.record({
    name: fc.constantFrom(...Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name))),
    who: fc.nat(NAMES.length - 1),
    plusOnes: fc.constantFrom(0, 0, 0, 1),
    weeksAgo: fc.constantFrom(0, 0, 0, 0, 0, 0, 1, -1),
    n: fc.nat(999),
  });
const exactly = (count, arbitrary) => fc.array(arbitrary, { minLength: count, maxLength: count });
const seasons = exactly(
  WEEKS,
  fc.tuple(...PHASES.map(([, weights]) => exactly(STEPS_A_PHASE, stepOf(weights)))),
);

async function takeStep(club, dates, week, { name, who, weeksAgo, ...step }) {
  const date = dates[week - weeksAgo] ?? dates[week];
  const [player, path] = [club.players[who], `/events/${date.id}`];
  const someoneIn = date.going[who % date.going.length]?.person ?? player.id;
  async function taken(request) {
    const answer = await request;
    assert.ok(answer.status < 500, `${name} answered ${answer.status}`);
    if (answer.status < 300) seen.add(name);
    return answer.status < 300 && answer;
  }
  await STEPS[name]({
    ...step,
    club,
    owner: club.owner,
    dates,
    date,
    path,
    player,
    someoneIn,
    taken,
  });
}

function assertSame(what, found, onPaper) {
  assert.deepEqual(found.toSorted(), onPaper.toSorted(), what);
  if (found.length > 0) seen.add(what);
}

async function recount({ owner, path, players }, dates) {
  const read = (list) => owner.all(`${path}/${list}limit=5`);
  const [balances, guests, unplayed, attendance, summary] = await Promise.all([
    ...['dues?', 'dues/guests?', 'dues/unplayed?', 'attendance?sort=noShows&'].map(read),
    owner.get(`${path}/dues/summary`),
  ]);
  const cells = dates.flatMap((date) => [...date.entries.keys()].map((id) => ({ date, id })));
  const debts = cells.filter(({ date, id }) => date.owedBy(id) > 0);

  assertSame(
    'debts',
    [
      ...balances.flatMap(({ userId, dates }) =>
        dates.map((one) => ({ ...one, personId: userId })),
      ),
      ...guests,
    ].map(({ eventId, personId, owesCents }) => `${eventId} ${personId} ${owesCents}`),
    debts.map(({ date, id }) => `${date.id} ${id} ${date.owedBy(id)}`),
  );
  assertSame(
    'unplayed',
    unplayed.map(({ eventId, personId }) => `${eventId} ${personId}`),
    cells
      .filter(({ date, id }) => date.paidWithoutPlaying(id))
      .map(({ date, id }) => `${date.id} ${id}`),
  );
  assert.deepEqual(
    [summary.owesCents, summary.peopleCount, summary.guestCount, summary.unplayedCount],
    [
      debts.reduce((total, { date, id }) => total + date.owedBy(id), 0),
      balances.length,
      guests.length,
      unplayed.length,
    ],
  );
  if (guests.length > 0) seen.add('guests');

  for (const player of players) {
    const theirs = ({ userId }) => userId === player.id;
    const [mine] = await player.all('/me/dues');
    const owed = balanceOnPaper(dates, player.id) || undefined;
    assert.deepEqual([balances.find(theirs)?.owesCents, mine?.owesCents], [owed, owed]);
    const { userId, displayName, photoUrl, ...counts } = attendance.find(theirs);
    assert.deepEqual(counts, attendanceOnPaper(dates, userId), displayName);
    for (const [name, count] of Object.entries(counts)) if (count > 0) seen.add(name);
  }
}

async function checkSpots({ owner }, date) {
  const { going } = await owner.get(`/events/${date.id}/rsvp-counts`);
  assert.ok(going <= date.capacity);
  if (!date.isOff) assert.equal(going, date.taken);
}

async function playSeason(weeks) {
  const club = { ...(await setUpSeason(server, NAMES)), takesDues: true };
  const { venueFeeCents } = await club.game([], {
    capacity: 4,
    maxPlusOnes: 1,
    repeatWeeks: WEEKS,
    timeZone: 'UTC',
  });
  const dates = (await club.owner.all(`${club.path}/events`)).map(
    (event) => new PaperDate(event, venueFeeCents),
  );
  for (const [week, phases] of weeks.entries()) {
    const date = dates[week];
    for (const [phase, steps] of phases.entries()) {
      await advanceTo(server, date.startsAt, PHASES[phase][0]);
      if (phase === 1) date.phase = 'late';
      if (phase === 2) date.start(club.takesDues);
      for (const step of steps) await takeStep(club, dates, week, step);
      await checkSpots(club, date);
      if (phase > 0) await recount(club, dates);
    }
  }
}

test('over random seasons every balance and count equals a recount on paper, and no date is overfull', async () => {
  const options = { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true };
  await fc.assert(fc.asyncProperty(seasons, playSeason), options);
  const findings = ['debts', 'guests', 'unplayed', 'played', 'noShows', 'lateDrops', 'missedOut'];
  assert.deepEqual(
    [...Object.keys(STEPS), ...findings].filter((name) => !seen.has(name)),
    [],
  );
});
