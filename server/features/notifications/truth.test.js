import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE_MS } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { club, say } from '#testing/community.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { inboxOf } from '#testing/inbox.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

async function mailAfter(minutes, person) {
  await server.advance(minutes);
  return server.mail(person.email);
}
const subjectsAfter = async (...when) => (await mailAfter(...when)).map(({ subject }) => subject);
const entryOf = async (person, kind) =>
  (await inboxOf(server, person)).find((entry) => entry.kind === kind);

describe('a notification says what is true when it is read or mailed', () => {
  test('a corrected time is the one in the inbox and in the digest', async () => {
    const { owner, group, members } = await club(server, 'Sam');
    const day = `${new Date(await server.now()).getUTCFullYear() + 1}-07-10`;
    const at = (hour) => ({ startsAt: `${day}T${hour}:00`, endsAt: `${day}T${hour}:50` });
    const event = await server.event(owner, group, at('07'));
    await server.advance(5);
    await owner.patch(`/events/${event.id}`, at('19'));
    assert.match((await entryOf(members[0], 'new_event')).body, /^\w+ 10 Jul, 19:00/);
    const [digest] = await mailAfter(15, members[0]);
    assert.match(digest.text, /New in .*\n\w+ 10 Jul, 19:00/);
  });

  test('someone added to the waitlist and promoted at once hears only that they are in', async () => {
    const { owner, group, event, path, players } = await setUpGame(server, { capacity: 1 }, 1);
    const sam = await server.person();
    await sam.put(`/groups/${group.id}/membership`);
    await owner.post(`${path}/rsvps`, { userId: sam.id });
    await cancelRsvp(players[0], event);
    const expected = ['You’re in: Five-a-side'];
    assert.deepEqual(await subjectsAfter(2, sam), expected);
    assert.deepEqual(
      (await inboxOf(server, sam)).map(({ title }) => title),
      expected,
    );
  });

  test('a server that was down for two days mails nothing about a finished game', async () => {
    const times = { startsAt: await server.inMinutes(30 * HOUR), capacity: 1 };
    const [promoted, calledOff] = [
      await setUpGame(server, times, 2),
      await setUpGame(server, times, 1),
    ];
    await cancelRsvp(promoted.players[0], promoted.event);
    await calledOff.owner.delete(calledOff.path);
    server.ctx.clock.offsetMs += 2 * DAY * MINUTE_MS;
    for (const person of [promoted.players[1], calledOff.players[0]]) {
      assert.deepEqual(await mailAfter(5, person), []);
    }
    const { title, body, isOutdated } = await entryOf(promoted.players[1], 'promoted');
    assert.deepEqual([title, isOutdated], ['Five-a-side', true]);
    assert.match(body, /It is over\.$/);
  });

  test('a new series whose first date is deleted is announced by its next', async () => {
    const { owner, group, members } = await club(server, 'Sam');
    const first = await server.event(owner, group, { repeatWeeks: 12 });
    await server.advance(0);
    await owner.delete(`/events/${first.id}`);
    const { link, body } = await entryOf(members[0], 'new_event');
    const next = await members[0].get(link.replace('/event/', '/events/'));
    assert.deepEqual([next.status, next.seriesId], ['scheduled', first.seriesId]);
    assert.match(body, /weekly for 11 weeks/);
    const [digest] = await mailAfter(20, members[0]);
    assert.ok(digest.text.includes(link));
    assert.doesNotMatch(digest.subject + digest.text, /Cancelled/);
  });

  test('someone removed from a private group reads nothing of what changed afterwards', async () => {
    const { owner, group, at, members } = await club(server, 'Sam');
    const [sam] = members;
    await owner.patch(at, { visibility: 'private' });
    const [event, listing] = [
      await server.event(owner, group),
      await postListing(server, owner, group),
    ];
    await owner.post(`${at}/posts`, { body: 'The gate code is Secret' });
    await rsvp(sam, event);
    await buy(sam, 'listing', listing);
    await owner.patch(`/events/${event.id}`, { venueLabel: 'Sample Hall' });
    await server.advance(0);
    await owner.patch(`${at}/members/${sam.id}`, { status: 'removed' });
    await owner.patch(`/events/${event.id}`, { title: 'Secret game', venueLabel: 'Secret Hall' });
    await owner.patch(`/listings/${listing.id}`, { title: 'Secret cup' });

    const [inbox, mail] = [await inboxOf(server, sam), await mailAfter(20, sam)];
    for (const kind of ['new_event', 'new_listing', 'board', 'event_changed', 'item_cancelled']) {
      assert.ok(
        inbox.some((entry) => entry.kind === kind),
        kind,
      );
    }
    assert.doesNotMatch(JSON.stringify([inbox, mail]), /Secret/);
  });

  test('a row that has words of its own, as 1.0.0 stored them, keeps them while it is true', async () => {
    const { event, players } = await setUpGame(server, { capacity: 1 }, 2);
    const sam = players[1];
    await cancelRsvp(players[0], event);
    await server.db.run(sql`
      update notifications set title = 'As stored', body = 'Word for word.' where user_id = ${sam.id}`);
    assert.deepEqual(await subjectsAfter(2, sam), ['As stored']);
    assert.equal((await entryOf(sam, 'promoted')).body, 'Word for word.');
    await cancelRsvp(sam, event);
    assert.match((await entryOf(sam, 'promoted')).body, /no longer on it/);
  });
});

describe('the chat entry', () => {
  async function chat(...names) {
    const { owner, group, at, members } = await club(server, 'Sam', ...names);
    const socket = await owner.socket();
    const unread = async () =>
      (await inboxOf(server, members[0])).filter(({ readAt }) => !readAt).map(({ body }) => body);
    return { owner, group, at, members, unread, write: (body) => say(socket, group, body) };
  }

  test('goes back to the last unread message when its own is deleted', async () => {
    const { owner, write, unread } = await chat();
    const [first, second] = [await write('First'), await write('Second')];
    await owner.delete(`/messages/${second.id}`);
    assert.deepEqual(await unread(), ['Olga: First']);
    await owner.delete(`/messages/${first.id}`);
    assert.deepEqual(await unread(), []);
  });

  test('does not go back to a message that was read', async () => {
    const { owner, members, write, unread } = await chat();
    await write('First');
    await server.advance(0);
    await members[0].post('/me/notifications/read');
    const second = await write('Second');
    await server.advance(0);
    await owner.delete(`/messages/${second.id}`);
    assert.deepEqual(await unread(), []);
  });

  test('goes back past someone whom the reader blocks', async () => {
    const { group, members, write, unread } = await chat('Kim');
    await write('First');
    const socket = await members[1].socket();
    for (const body of ['Rude', 'Ruder']) await say(socket, group, body);
    await server.advance(0);
    await members[0].put(`/me/blocks/${members[1].id}`);
    assert.deepEqual(await unread(), ['Olga: First']);
  });

  test('is read with its message in the open chat, and not with an earlier one', async () => {
    const { at, members, write, unread } = await chat();
    const [first, second] = [await write('First'), await write('Second')];
    await server.advance(0);
    await members[0].put(`${at}/read`, { chatSeq: first.seq });
    assert.deepEqual(await unread(), ['Olga: Second']);
    await members[0].put(`${at}/read`, { chatSeq: second.seq });
    assert.deepEqual(await unread(), []);
  });
});

describe('nobody can be pestered', () => {
  const setStatus = ({ owner, at }, { id }, status) =>
    owner.patch(`${at}/members/${id}`, { status });

  /** With time for a mail after each step. */
  async function removeAndLetBack(scene, person, times) {
    for (let step = 0; step < times * 2; step++) {
      await setStatus(scene, person, step % 2 === 0 ? 'removed' : 'active');
      await server.advance(2);
    }
  }

  test('by a group that they never touched, while a guest of its events is told', async () => {
    const scene = await club(server);
    const [stranger, guest] = await server.people(2);
    await rsvp(guest, await server.event(scene.owner, scene.group));
    for (const person of [stranger, guest]) await removeAndLetBack(scene, person, 2);
    assert.deepEqual([await inboxOf(server, stranger), await mailAfter(0, stranger)], [[], []]);
    assert.ok(await entryOf(guest, 'member_removed'));

    await stranger.put(`${scene.at}/membership`);
    await removeAndLetBack(scene, stranger, 1);
    assert.equal((await mailAfter(0, stranger)).length, 2, 'once they have joined, they are told');
  });

  test('by repeats, which fold into one entry and one mail a day', async () => {
    const scene = await club(server, 'Sam');
    const [sam] = scene.members;
    await removeAndLetBack(scene, sam, 3);
    assert.equal((await mailAfter(0, sam)).length, 2);
    assert.equal((await inboxOf(server, sam)).length, 2);
    await server.advance(DAY);
    await removeAndLetBack(scene, sam, 1);
    assert.equal((await mailAfter(0, sam)).length, 4);
  });

  test('by repeated requests to join, while another person’s request is still mailed', async () => {
    const { owner, at } = await club(server);
    await owner.patch(at, { visibility: 'private' });
    const [pest, other] = await server.people(2);
    for (const asker of [pest, pest, pest, other]) {
      await asker.delete(`${at}/membership`);
      await asker.put(`${at}/membership`);
      await server.advance(2);
    }
    assert.equal((await mailAfter(0, owner)).length, 2);
    assert.equal((await inboxOf(server, owner)).length, 2);
  });

  test('by mail from someone whom they blocked, though their inbox says what they lost', async () => {
    const scene = await club(server, 'Sam');
    const [sam] = scene.members;
    await sam.put(`/me/blocks/${scene.owner.id}`);
    await setStatus(scene, sam, 'removed');
    assert.deepEqual(await mailAfter(2, sam), []);
    assert.ok(await entryOf(sam, 'member_removed'));
  });
});
