import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR, minutesBetween } from '#core/time.js';
import { linksOf, mailsOf, openLink } from '#testing/answers.js';
import { rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries } from '#testing/turns.js';

const server = await startTestServer();

const PROMPT = /^(Want a spot\?|RSVPs are open:|Are you in\?)/;
const OPEN = { admission: 'first_come', opensDays: null, weeks: 2 };

const countsOf = (people, read) => Promise.all(people.map(async (one) => (await read(one)).length));
const told = (people, kind) => countsOf(people, (person) => noticesOf(person, kind));
const mailed = (people) => countsOf(people, (person) => mailsOf(server, person, PROMPT));
const decline = (person, { id }) => person.put(`/events/${id}/decline`);
const nudge = (owner, { id }) => owner.try.post(`/events/${id}/nudge`);

async function unreadKinds(person) {
  const { items, unreadCount } = await person.get('/me/notifications');
  const unread = items.filter(({ readAt }) => !readAt).map(({ kind }) => kind);
  assert.equal(unreadCount, unread.length);
  return unread;
}

test('an opening is mailed at that moment if spots are limited, and else waits for the digest', async () => {
  const first = { ...OPEN, opensDays: 3, members: 1 };
  const limited = await setUpSeries(server, first);
  const unlimited = await setUpSeries(server, { ...first, capacity: null });
  const people = [...limited.players, ...unlimited.players];
  await advanceTo(server, unlimited.dates[0].rsvpOpensAt, 0.1);
  assert.deepEqual(await mailed(people), [1, 0]);
  await server.advance(DAY);
  assert.deepEqual(await mailed(people), [1, 1]);
  const [[own], [digest]] = await Promise.all(people.map((one) => mailsOf(server, one)));
  assert.match(own.text, /2 spots are left/);
  for (const mail of [own, digest]) {
    assert.deepEqual(Object.keys(linksOf(mail)), [
      'I’m in',
      'Can’t go',
      'Open the event',
      'Unsubscribe',
    ]);
    assert.match(mail.headers['List-Unsubscribe'], /\/news\//);
  }
});

test('a date that takes turns prompts 48 hours ahead, and only those who have yet to answer', async () => {
  const { owner, players, dates, membership } = await setUpSeries(server, { members: 8 });
  const [, asker, decliner, takenOff, muter, noNews, noMail, leaver] = players;
  await rsvp(asker, dates[0]);
  await decline(decliner, dates[0]);
  await rsvp(takenOff, dates[0]);
  await owner.delete(`/events/${dates[0].id}/rsvps/${takenOff.id}`);
  await muter.patch(membership, { muted: true });
  await noNews.patch('/me/notification-prefs', { newEvents: false });
  await noMail.patch('/me/notification-prefs', { digest: false });
  await leaver.delete(membership);

  await advanceTo(server, dates[0].rsvpOpensAt, -48 * HOUR - 1);
  assert.deepEqual(await told(players, 'ask_now'), [0, 0, 0, 0, 0, 0, 0, 0]);
  await server.advance(3);
  assert.deepEqual(await told(players, 'ask_now'), [1, 0, 0, 0, 0, 0, 1, 0]);
  assert.deepEqual(await mailed(players), [1, 0, 0, 0, 0, 0, 0, 0]);

  const [mail] = await mailsOf(server, players[0]);
  await openLink(linksOf(mail).Unsubscribe, 'any');
  await advanceTo(server, dates[0].rsvpOpensAt, DAY);
  assert.deepEqual(await told(players, 'rsvp_opened'), [1, 0, 0, 0, 0, 0, 1, 0]);
  assert.deepEqual(await mailed(players), [1, 0, 0, 0, 0, 0, 0, 0]);
});

test('a date for paid members prompts nobody else', async () => {
  const club = await setUpSeries(server, { members: 2, audience: 'paid_members' });
  await club.owner.patch(`${club.path}/members/${club.players[0].id}`, { role: 'admin' });
  await advanceTo(server, club.dates[0].rsvpOpensAt);
  assert.deepEqual(await told(club.players, 'ask_now'), [1, 0]);
  assert.deepEqual(await told(club.players, 'rsvp_opened'), [1, 0]);
});

test('a date that the asks have filled prompts nobody again, and its notices lapse with it', async () => {
  const { players, dates } = await setUpSeries(server, { members: 2, capacity: 1, weeks: 2 });
  await rsvp(players[0], dates[0]);
  await advanceTo(server, dates[0].rsvpOpensAt, -HOUR);
  await advanceTo(server, dates[0].rsvpOpensAt);
  assert.deepEqual(await told(players, 'ask_now'), [0, 1]);
  assert.deepEqual(await told(players, 'rsvp_opened'), [0, 0]);

  await advanceTo(server, dates[0].startsAt);
  assert.deepEqual(await unreadKinds(players[0]), ['reminder', 'turn_result', 'new_event']);
  await advanceTo(server, dates[0].endsAt);
  assert.deepEqual(await unreadKinds(players[0]), ['new_event']);
});

test('posting, editing or restoring a date inside those 48 hours prompts then, and once', async () => {
  const soon = { members: 1, opensDays: 11 };
  const posted = await setUpSeries(server, soon);
  const edited = await setUpSeries(server, { ...soon, admission: 'first_come' });
  await edited.owner.patch(`/events/${edited.dates[0].id}?scope=following`, { admission: 'turns' });
  const restored = await setUpSeries(server, { members: 1, opensDays: 9.9 });
  await restored.owner.delete(`/events/${restored.dates[0].id}`);
  await server.advance(4 * HOUR);
  await restored.owner.post(`/events/${restored.dates[0].id}/restore`);
  await posted.owner.patch(`/events/${posted.dates[0].id}`, { capacity: 3 });
  await server.advance(HOUR);
  const people = [posted, edited, restored].flatMap(({ players }) => players);
  assert.deepEqual(await told(people, 'ask_now'), [1, 1, 1]);
});

test('a series prompts a person for one date at a time, the soonest that they have not answered', async () => {
  const { owner, players, dates } = await setUpSeries(server, {
    ...OPEN,
    members: 2,
    weeks: 3,
    opensDays: 3,
  });
  const { rsvpOpensAt } = dates[0];
  await owner.patch(`/events/${dates[1].id}`, { rsvpOpensAt });
  await decline(players[1], dates[0]);
  await advanceTo(server, rsvpOpensAt);
  const promptedFor = async (person) =>
    (await noticesOf(person, 'rsvp_opened')).filter((n) => !n.readAt).map((n) => n.eventId);
  assert.deepEqual(await Promise.all(players.map(promptedFor)), [[dates[0].id], [dates[1].id]]);

  await server.advance(2 * HOUR);
  await nudge(owner, dates[1]);
  await server.advance(0);
  assert.deepEqual(await unreadKinds(players[0]), ['nudge', 'new_event']);
});

test('a prompt leaves the unread count once it is answered, called off or past', async () => {
  const { owner, players, dates } = await setUpSeries(server, { ...OPEN, members: 3 });
  const other = await setUpSeries(server, { ...OPEN, members: 1 });
  await nudge(owner, dates[0]);
  await nudge(other.owner, other.dates[0]);
  await server.advance(0);
  const isPrompted = async (person) => (await unreadKinds(person)).includes('nudge');
  const prompted = () => Promise.all([...players, ...other.players].map(isPrompted));
  assert.deepEqual(await prompted(), [true, true, true, true]);

  const socket = await players[0].socket();
  const { unreadCount } = await socket.next('inbox');
  await rsvp(players[0], dates[0]);
  assert.equal((await socket.next('inbox')).unreadCount, unreadCount - 1);
  socket.close();
  await decline(players[1], dates[0]);
  await other.owner.delete(`/events/${other.dates[0].id}`);
  await server.advance(0);
  assert.deepEqual(await prompted(), [false, false, true, false]);
  await advanceTo(server, dates[0].startsAt);
  assert.deepEqual(await prompted(), [false, false, false, false]);
  assert.deepEqual(await mailed(players), [0, 0, 1]);
});

test('an organizer prompts those with no answer once a day, and is told when that is', async () => {
  const { owner, players, dates } = await setUpSeries(server, { ...OPEN, members: 4 });
  const [silent, going, decliner, blocker] = players;
  const path = `/events/${dates[0].id}`;
  await rsvp(going, dates[0]);
  await decline(decliner, dates[0]);
  await blocker.put(`/me/blocks/${owner.id}`);
  assert.equal((await owner.get(path)).nextNudgeAt, null);

  const answers = await Promise.all([nudge(owner, dates[0]), nudge(owner, dates[0])]);
  const [first, second] = answers.sort((a, b) => a.status - b.status);
  assert.deepEqual([first.status, first.body.count, second.status], [200, 1, 429]);
  assert.match(second.body.message, /You can ask again from \w+ \d+ \w+, \d\d:\d\d/);
  const { nextNudgeAt } = await owner.get(path);
  assert.equal(nextNudgeAt, first.body.nextNudgeAt);
  assert.equal(Math.round(minutesBetween(await server.now(), nextNudgeAt) / HOUR), 24);
  assert.equal((await silent.get(path)).nextNudgeAt, null);
  await advanceTo(server, nextNudgeAt);
  assert.deepEqual(await told(players, 'nudge'), [1, 0, 0, 0]);
  assert.deepEqual(await mailed(players), [1, 0, 0, 0]);

  await decline(silent, dates[0]);
  assert.deepEqual((await nudge(owner, dates[0])).body, { count: 0, nextNudgeAt: null });
  await advanceTo(server, dates[0].startsAt);
  assert.equal((await nudge(owner, dates[0])).body.code, 'rsvp_closed');
});

test('nobody is prompted for a date that they could not say yes to yet', async () => {
  const { owner, dates } = await setUpSeries(server, { ...OPEN, members: 1, opensDays: 3 });
  assert.equal((await nudge(owner, dates[0])).body.code, 'rsvp_not_open');
});

test('a group mails a person three prompts a day, and one that was not mailed is not counted', async () => {
  const { owner, group, players, dates } = await setUpSeries(server, { ...OPEN, members: 1 });
  await nudge(owner, dates[0]);
  await server.advance(0);
  await players[0].post('/me/notifications/read', {});
  const rsvpOpensAt = await server.inMinutes(HOUR);
  const open = (at) => server.event(owner, group, { capacity: 5, rsvpOpensAt: at });
  for (let n = 0; n < 5; n++) await open(rsvpOpensAt);
  await open(addMinutes(rsvpOpensAt, DAY + HOUR));
  await advanceTo(server, rsvpOpensAt, HOUR);
  assert.deepEqual([await told(players, 'rsvp_opened'), await mailed(players)], [[5], [3]]);
  await server.advance(DAY + 1);
  assert.deepEqual(await mailed(players), [4]);
});
