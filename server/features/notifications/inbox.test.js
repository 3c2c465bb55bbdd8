import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { createClient } from '#testing/client.js';
import { club, say } from '#testing/community.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { inboxOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { announce, notify } from '../notices/notify.js';

const server = await startTestServer();
const PREFS = '/me/notification-prefs';

const closedGroup = await server.group(await server.person(), { visibility: 'private' });

/** The cancellation of an event with this title, which the person knows only from the notice. */
const notice = (person, title, fields) => ({
  userId: person.id,
  groupId: closedGroup.id,
  kind: 'event_cancelled',
  link: '/activities',
  facts: { seen: { title, startsAt: '2090-01-01T10:00:00.000Z', timeZone: 'Europe/London' } },
  ...fields,
});
const nameOf = ({ title }) => title.replace('Called off: ', '');
const titles = (notifications) => notifications.map(nameOf);
const tell = (...notices) => server.ctx.transaction((tx) => notify(tx, notices));
const kindsFor = async (person) => (await inboxOf(server, person)).map(({ kind }) => kind);
const unread = async (person) => titles((await inboxOf(server, person)).filter((n) => !n.readAt));
const pushed = (socket) => socket.frames.filter(({ type }) => type === 'notification');

/** Sockets get their notifications in order, so once this one is there, none is on its way. */
async function pushedSoFar(person, socket) {
  await server.advance(0);
  await tell(notice(person, 'Last'));
  await socket.next('notification', (frame) => nameOf(frame) === 'Last');
  return pushed(socket).filter((frame) => nameOf(frame) !== 'Last');
}

describe('the inbox', () => {
  test('pages newest first, also through notifications of one millisecond', async () => {
    const sam = await server.person();
    const numbers = Array.from({ length: 25 }, (_, n) => String(n));
    await tell(...numbers.map((title) => notice(sam, title)));
    assert.deepEqual(titles(await sam.all('/me/notifications?limit=4')), numbers.toReversed());
    assert.equal((await sam.get('/me/notifications?limit=1')).unreadCount, 25);
    assert.equal((await sam.try.get('/me/notifications?cursor=nonsense')).status, 400);
  });

  test('holds nothing from a transaction that failed', async () => {
    const sam = await server.person();
    const failing = server.ctx.transaction(async (tx) => {
      await notify(tx, [notice(sam, 'Never')]);
      throw new Error('Undone');
    });
    await assert.rejects(failing, /Undone/);
    assert.deepEqual(await inboxOf(server, sam), []);
  });

  test('is read by id, by screen, up to a time or all at once, and only by its owner', async () => {
    const [sam, other] = await server.people(2);
    await tell(notice(sam, 'A'), notice(sam, 'B', { link: '/group/1?tab=2' }), notice(sam, 'C'));
    await server.advance(0.01);
    await tell(notice(sam, 'D'));
    const [, c, , a] = await inboxOf(server, sam);
    const read = (selection, reader = sam) => reader.post('/me/notifications/read', selection);

    await read({ id: a.id }, other);
    assert.deepEqual(await unread(sam), ['D', 'C', 'B', 'A']);
    assert.deepEqual(await read({ id: a.id }), { unreadCount: 3 });
    await read({ link: '/group/1' });
    assert.deepEqual(await unread(sam), ['D', 'C']);
    await read({ until: c.createdAt });
    assert.deepEqual(await unread(sam), ['D']);
    assert.deepEqual(await read({}), { unreadCount: 0 });
  });

  test('forgets a notification after 90 days', async () => {
    const sam = await server.person();
    await tell(notice(sam, 'Old'));
    await server.advance(89 * DAY);
    await tell(notice(sam, 'Recent'));
    await server.advance(2 * DAY);
    assert.deepEqual(titles(await inboxOf(server, sam)), ['Recent']);
  });
});

describe('the socket', () => {
  test('brings a promotion to every device once, and an ack clears the badge on all', async () => {
    const { event, players } = await setUpGame(server, { capacity: 1 }, 2);
    const devices = [await players[1].socket(), await players[1].socket()];
    // What arrives before a socket has caught up counts as missed.
    for (const socket of devices) await socket.next('inbox');
    await cancelRsvp(players[0], event);
    const [first, second] = await Promise.all(devices.map((socket) => socket.next('notification')));
    assert.deepEqual(first, second);
    assert.deepEqual(
      [first.kind, first.link, first.missed],
      ['promoted', `/event/${event.id}`, false],
    );
    await devices[1].next('inbox', ({ unreadCount }) => unreadCount === 1);
    assert.equal((await unread(players[1])).length, 1, 'delivery is not reading');

    devices[1].frames.length = 0;
    devices[0].send({ type: 'ack', id: first.id });
    await devices[1].next('inbox', ({ unreadCount }) => unreadCount === 0);
    assert.equal((await pushedSoFar(players[1], devices[0])).length, 1);
  });

  test('catches up on what is unread after a reconnect, oldest first', async () => {
    const sam = await server.person();
    await tell(notice(sam, 'Read', { link: '/seen' }), notice(sam, 'First'), notice(sam, 'Second'));
    await sam.post('/me/notifications/read', { link: '/seen' });
    const socket = await sam.socket();
    assert.equal((await socket.next('inbox')).unreadCount, 2);
    assert.deepEqual(
      pushed(socket).map((frame) => [nameOf(frame), frame.missed]),
      [
        ['First', true],
        ['Second', true],
      ],
    );
  });

  test('delivers a notification whose hint was lost along with the next', async () => {
    const sam = await server.person();
    const socket = await sam.socket();
    await socket.next('inbox');
    await notify({ ...server.ctx, publish() {} }, [notice(sam, 'Unhinted')]);
    assert.deepEqual(titles(await pushedSoFar(sam, socket)), ['Unhinted']);
  });
});

describe('settings', () => {
  test('start all on, change one at a time, and refuse what is not on or off', async () => {
    const sam = await server.person();
    const allOn = { newEvents: true, chat: true, board: true, reminders: true, receipts: true };
    const initial = { userId: sam.id, ...allOn, digest: true, pushToken: null };
    assert.deepEqual(await sam.get(PREFS), initial);
    await Promise.all([sam.patch(PREFS, { chat: false }), sam.patch(PREFS, { board: false })]);
    const refused = await sam.try.patch(PREFS, { receipts: false, reminders: 'no' });
    assert.deepEqual(refused.body.fields, { reminders: 'Choose on or off.' });
    assert.deepEqual(await sam.get(PREFS), { ...initial, chat: false, board: false });
  });

  test('keep a push token for each device, until it signs out', async () => {
    const phone = await server.person();
    const { token } = await server.visitor.post('/auth/verify', {
      email: phone.email,
      code: '000000',
    });
    const tablet = createClient(server.url, token);
    await phone.patch(PREFS, { pushToken: 'sample-phone' });
    await tablet.patch(PREFS, { pushToken: 'sample-tablet' });
    assert.equal((await phone.get(PREFS)).pushToken, 'sample-phone');
    await tablet.post('/auth/sign-out');
    assert.deepEqual(await server.db.all(sql`select push_token from push_tokens`), [
      { pushToken: 'sample-phone' },
    ]);
  });

  test('silence their own kinds, but never news of my own spot', async () => {
    const {
      owner,
      group,
      at,
      members: [sam, kim],
    } = await club(server, 'Sam', 'Kim');
    await sam.patch(PREFS, { newEvents: false, board: false, reminders: false, receipts: false });
    const event = await server.event(owner, group, { capacity: 2 });
    await owner.post(`${at}/posts`, { body: 'Bring bibs' });
    for (const player of [owner, kim, sam]) await rsvp(player, event);
    await server.advance(0);
    await cancelRsvp(owner, event);
    await tell(...[sam, kim].map((person) => notice(person, 'Paid', { kind: 'receipt' })));
    await server.advance(2 * DAY);
    assert.deepEqual(await kindsFor(sam), ['promoted']);
    assert.deepEqual(await kindsFor(kim), ['reminder', 'receipt', 'board', 'new_event']);
  });
});

describe('news of a group', () => {
  test('reaches each member once, but not the author, the muted, the removed or a leaver', async () => {
    const { owner, group, at, members } = await club(server, 'Sam', 'Muted', 'Removed', 'Left');
    const [sam, muted, removed, left] = members;
    await muted.patch(`${at}/membership`, { muted: true });
    await owner.patch(`${at}/members/${removed.id}`, { status: 'removed' });
    await left.delete(`${at}/membership`);
    await server.event(owner, group, { repeatWeeks: 4 });
    await postListing(server, owner, group);
    assert.deepEqual(await kindsFor(sam), ['new_listing', 'new_event']);
    assert.deepEqual(await Promise.all([owner, muted, removed, left].map(kindsFor)), [
      [],
      [],
      ['member_removed'],
      [],
    ]);
    assert.equal((await muted.get('/me/feed')).items.length, 3, 'muting leaves it in Following');
  });

  test('does not reach someone who joined while it was waiting to go out', async () => {
    const { group, at, members } = await club(server, 'Sam');
    const news = { groupId: group.id, kind: 'board', link: '/' };
    const newcomer = await server.person();
    const wasDue = await server.now();
    await server.advance(1);
    await newcomer.put(`${at}/membership`);
    await announce({ ...server.ctx, clock: { now: () => wasDue } }, news);
    assert.deepEqual([await kindsFor(members[0]), await kindsFor(newcomer)], [['board'], []]);
  });

  test('includes no comment on my own post once I have muted the group', async () => {
    const {
      owner,
      at,
      members: [sam],
    } = await club(server, 'Sam');
    const post = await sam.post(`${at}/posts`, { body: 'Who has a pump?' });
    const comment = (body) => owner.post(`/posts/${post.id}/comments`, { body });
    await comment('I do');
    await sam.patch(`${at}/membership`, { muted: true });
    await comment('And a ball');
    assert.deepEqual(
      (await inboxOf(server, sam)).map(({ body }) => body),
      ['Olga: I do'],
    );
  });

  test('keeps one unread chat entry, with the last message that someone else wrote', async () => {
    const {
      owner,
      group,
      members: [sam],
    } = await club(server, 'Sam');
    const [olgaSocket, samSocket] = [await owner.socket(), await sam.socket()];
    await Promise.all(['One', 'Two', 'Three'].map((body) => say(olgaSocket, group, body)));
    await say(samSocket, group, 'Reply');
    const [entry, ...others] = await inboxOf(server, sam);
    assert.match(entry.body, /Three/);
    assert.deepEqual(others, []);

    await sam.post('/me/notifications/read', { link: `/group/${group.id}/chat` });
    await say(olgaSocket, group, 'Four');
    assert.deepEqual(
      (await inboxOf(server, sam)).map(({ readAt }) => !readAt),
      [true, false],
    );
  });

  test('pushes no chat message to someone with the toggle off, or with that chat open', async () => {
    const { owner, group, members } = await club(server, 'Told', 'Off', 'Watching');
    await members[1].patch(PREFS, { chat: false });
    const sockets = await Promise.all(members.map((member) => member.socket()));
    sockets[2].send({ type: 'watch', topic: `chat:${group.id}` });
    // Frames are handled in order, so the refusal of this one shows that the watch stands.
    sockets[2].send({ type: 'nonsense' });
    await sockets[2].next('error');
    await say(await owner.socket(), group, 'Who is in?');
    const counts = [];
    for (const [n, member] of members.entries())
      counts.push((await pushedSoFar(member, sockets[n])).length);
    assert.deepEqual(counts, [1, 0, 0]);
    assert.deepEqual(await kindsFor(members[1]), ['event_cancelled']);
  });
});
