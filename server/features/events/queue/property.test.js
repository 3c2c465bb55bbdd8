import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { clubOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { buy } from '#testing/market.js';
import { QueueModel } from '#testing/queueModel.js';
import { anyDate, anySteps, CAST } from '#testing/queueSteps.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const club = await clubOf(server);
const { owner } = club;
const people = await server.people(CAST.length);
const plan = await club.plan({ periodDays: 365 });
for (const [index, { isMember, isPaidMember }] of CAST.entries()) {
  if (isMember) await people[index].put(club.membership);
  if (isPaidMember) await buy(people[index], 'membership', plan);
}
const numberOf = ({ userId }) => people.findIndex(({ id }) => id === userId);

async function post({ opensHours, startsHours, ...settings }) {
  const startsAt = await server.inMinutes(startsHours * HOUR);
  const event = await server.event(owner, club.group, {
    ...settings,
    startsAt,
    endsAt: addMinutes(startsAt, 3 * DAY),
    rsvpOpensAt: opensHours && (await server.inMinutes(opensHours * HOUR)),
    repeatWeeks: 2,
  });
  for (const regular of people.filter((_, index) => CAST[index].isRegular)) {
    await regular.put(`/events/${event.id}/decline`);
    await owner.put(`/series/${event.seriesId}/regulars/${regular.id}`);
  }
  return event;
}

async function play(path, { type, person, plusOnes, cutOffHours, inPlaceOf: other, ...settings }) {
  const player = people[person];
  const inPlaceOf = people[other]?.id;
  const promoteUntil = cutOffHours && (await server.inMinutes(cutOffHours * HOUR));
  const mark = (marks) => owner.try.patch(`${path}/rsvps/${player.id}`, marks);
  const requests = {
    rsvp: () => player.try.put(`${path}/rsvp`, { plusOnes, promoteUntil }),
    cancel: () => player.try.delete(`${path}/rsvp`),
    decline: () => player.try.put(`${path}/decline`),
    add: () => owner.try.post(`${path}/rsvps`, { userId: player.id, plusOnes, inPlaceOf }),
    admit: () => mark({ admit: true, inPlaceOf }),
    here: () => mark({ here: true }),
    front: () => mark({ front: true }),
    remove: () => owner.try.delete(`${path}/rsvps/${player.id}`),
    capacity: () => owner.try.patch(path, settings),
    audience: () => owner.try.patch(path, settings),
    hour: () => server.visitor.try.post('/demo/clock', { advanceMinutes: HOUR }),
  };
  return (await requests[type]()).status;
}

/** The server draws its own lots, so the model takes the ranks as its lots. */
async function readLots(path) {
  const lines = (await owner.all(`${path}/history?limit=100`)).filter(({ turn }) => turn);
  return Object.fromEntries(lines.map((line) => [numberOf(line), line.turn.rank]));
}

test('any sequence of requests keeps the queue as it would be on paper', async () => {
  const property = fc.asyncProperty(anyDate, anySteps(40), async (date, steps) => {
    const event = await post(date);
    const path = `/events/${event.id}`;
    const model = new QueueModel(date);
    CAST.forEach(({ isRegular }, person) => isRegular && model.apply({ type: 'decline', person }));
    for (const step of steps) {
      const status = await play(path, step);
      const accepted = model.apply(step, step.type === 'hour' && (await readLots(path)));
      assert.ok(accepted ? status < 300 : status >= 400 && status < 500, `answered ${status}`);
      const roster = await owner.all(`${path}/rsvps`);
      assert.deepEqual(
        roster.map((rsvp) => [numberOf(rsvp), rsvp.status, rsvp.plusOnes, rsvp.position]),
        model.roster(),
      );
    }
    const { rsvpCount, askedCount } = await owner.get(path);
    assert.deepEqual([rsvpCount, askedCount], [model.taken, model.asking.length]);
    const declined = await owner.all(`${path}/rsvps?answer=no`);
    assert.deepEqual(new Set(declined.map(numberOf)), model.declined);
    const told = (kind) =>
      Promise.all(
        people.map(
          async (person) =>
            (await noticesOf(person, kind)).filter(({ eventId }) => eventId === event.id).length,
        ),
      );
    assert.deepEqual(await told('promoted'), model.promotions);
    assert.deepEqual(await told('turn_result'), model.results);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 20, endOnFailure: true });
});
