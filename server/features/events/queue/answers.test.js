import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { buy, refusalOf } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';

const server = await startTestServer();
const openGame = (members, fields) =>
  setUpSeries(server, { members, weeks: 2, admission: 'first_come', opensDays: null, ...fields });

test('“Can’t go” is on my card and in an open screen, and a later RSVP takes it back', async () => {
  const {
    players: [ana],
    dates: [date],
    path,
  } = await openGame(1);
  const answers = async () => (await ana.all(`${path}/events`)).map(({ myAnswer }) => myAnswer);
  const socket = await ana.socket();
  socket.send({ type: 'watch', topic: `event:${date.id}` });
  assert.equal((await socket.next('event')).myAnswer, null);
  await ana.put(`/events/${date.id}/decline`);
  const { myAnswer, myRsvp } = await socket.next('event');
  socket.close();
  assert.deepEqual([myAnswer, myRsvp, await answers()], ['no', null, ['no', null]]);
  assert.deepEqual(await ana.all('/me/activities?when=past'), []);
  await rsvp(ana, date);
  assert.deepEqual(await answers(), ['yes', null]);
  await cancelRsvp(ana, date);
  assert.deepEqual(await answers(), ['no', null]);
});

test('only organizers see who can’t go and who has not answered, each with its count', async () => {
  const {
    owner,
    players,
    dates: [date],
  } = await openGame(7, { maxPlusOnes: 1, capacity: 3 });
  const path = `/events/${date.id}`;
  await rsvp(players[0], date);
  await rsvp(players[1], date, { plusOnes: 1 });
  await rsvp(await server.person('No member'), date);
  await rsvp(players[2], date);
  await players[3].put(`${path}/decline`);
  await server.advance(1);
  await players[0].put(`${path}/decline`);
  await owner.patch(`${path}/rsvps/${players[1].id}`, { here: true });

  const declined = await owner.all(`${path}/rsvps?answer=no&limit=1`);
  assert.deepEqual(
    declined.map(({ displayName, endedFrom }) => [displayName, endedFrom]),
    [
      ['Player 1', 'going'],
      ['Player 4', null],
    ],
  );
  const silent = await owner.all(`${path}/rsvps?answer=none&limit=3`);
  assert.deepEqual(
    silent.map(({ userId }) => userId).sort(),
    [owner, ...players.slice(4)].map(({ id }) => id).sort(),
  );
  assert.deepEqual(await owner.get(`${path}/rsvp-counts`), {
    ...{ going: 3, held: 0, here: 2, paid: 0, unconfirmed: 0 },
    ...{ waiting: 1, asked: 0, declined: 2, noAnswer: 4 },
  });
  for (const answer of ['no', 'none']) {
    assert.equal((await players[1].try.get(`${path}/rsvps?answer=${answer}`)).status, 403);
  }
});

test('someone outside the audience is told why, and narrowing it bumps nobody', async () => {
  const game = await openGame(2, { capacity: 9 });
  const {
    owner,
    players: [free, paying],
    dates: [date],
  } = game;
  const path = `/events/${date.id}`;
  const [early, late] = await server.people(2);
  await rsvp(early, date);
  await owner.patch(path, { audience: 'members' });
  assert.equal(refusalOf(await late.try.put(`${path}/rsvp`)), '403 members_only');
  await owner.patch(path, { audience: 'paid_members' });
  assert.equal(refusalOf(await free.try.put(`${path}/rsvp`)), '403 paid_members_only');
  await buy(paying, 'membership', await game.plan());
  assert.equal((await paying.get(path)).isPaidMember, true);
  assert.equal((await owner.get(`${path}/rsvp-counts`)).noAnswer, 2);
  for (const person of [early, paying, owner])
    assert.equal((await rsvp(person, date)).status, 'going');
  assert.equal((await owner.post(`${path}/rsvps`, { userId: free.id })).status, 'going');
});

test('a date that overlaps one I am going to says so, also in its promotion, until either moves', async () => {
  const {
    owner,
    group,
    event,
    path,
    players: [first, me],
  } = await setUpGame(server, { capacity: 1 }, 2);
  const startsAt = addMinutes(event.startsAt, HOUR);
  const other = await server.event(owner, group, { title: 'Quiz night', startsAt });
  await rsvp(me, other);
  const clashes = async () =>
    (await me.all(`/groups/${group.id}/events`)).map(({ clashesWith }) => clashesWith);
  const quiz = { title: 'Quiz night', link: `/event/${other.id}` };
  assert.deepEqual(await clashes(), [quiz, null]);
  assert.deepEqual((await me.get(path)).clashesWith, quiz);
  await cancelRsvp(first, event);
  assert.match((await noticesOf(me, 'promoted'))[0].body, /overlaps Quiz night/);
  await owner.patch(`/events/${other.id}`, { startsAt: event.endsAt });
  assert.deepEqual(await clashes(), [null, null]);
});

test('a late promotion is not confirmed until “I’m coming”, and never lapses', async () => {
  const { owner, event, path, players } = await setUpGame(server, { capacity: 2 }, 4);
  const confirmed = async () => (await owner.all(`${path}/rsvps`)).map((entry) => entry.confirmed);
  await cancelRsvp(players[0], event);
  assert.equal(refusalOf(await players[3].try.post(`${path}/confirm`)), '409 not_going');
  await advanceTo(server, event.startsAt, -DAY + 1);
  await cancelRsvp(players[1], event);
  await advanceTo(server, event.startsAt, -1);
  assert.deepEqual(await confirmed(), [true, false]);
  assert.equal((await players[3].get(path)).myRsvp.confirmed, false);
  assert.equal((await players[3].post(`${path}/confirm`)).confirmed, true);
  assert.deepEqual(await confirmed(), [true, true]);
  assert.deepEqual(await statesOf(players[3], [event]), ['going']);
});
