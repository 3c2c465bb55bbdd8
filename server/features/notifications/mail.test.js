import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { createSmtpMailer } from '#platform/mail/smtp.js';
import { sql } from '#platform/sql.js';
import { club } from '#testing/community.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { inboxOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';
import { startSmtpServer } from '#testing/smtpServer.js';
import { TAKES_GROUP_MAIL, unsubscribeUrls } from '../notices/mailingLists.js';

const smtp = await startSmtpServer();
const server = await startTestServer((ctx) => {
  ctx.mailer = createSmtpMailer({ url: smtp.url, from: 'hello@example.com' });
  ctx.log.level = 'error';
});
after(smtp.stop);

/** The person's mail, oldest first, once so many minutes have passed. */
async function mailAfter(minutes, person) {
  await server.advance(minutes);
  return smtp.mails.filter(({ to }) => to === person.email);
}

async function promoteSomeone(fields) {
  const game = await setUpGame(server, { capacity: 1, ...fields }, 2);
  await cancelRsvp(game.players[0], game.event);
  return { ...game, sam: game.players[1] };
}

describe('mail about my own spot', () => {
  test('goes out once after a minute unread, with the venue’s time and a link', async () => {
    const year = new Date(await server.now()).getUTCFullYear() + 1;
    const { event, sam } = await promoteSomeone({
      title: 'Tom & <b>Jerry</b>',
      startsAt: `${year}-07-10T19:00`,
      endsAt: `${year}-07-10T21:00`,
      timeZone: 'Asia/Tokyo',
    });
    assert.deepEqual(await mailAfter(0.25, sam), []);
    const [mail] = await mailAfter(0.75, sam);
    assert.equal(mail.subject, 'You’re in: Tom & <b>Jerry</b>');
    assert.match(mail.text, /10 Jul, 19:00 \(Tokyo time\)/);
    assert.ok(mail.text.includes(`${server.url}/event/${event.id}`));
    assert.ok(mail.html.includes(event.id) && !mail.html.includes('<b>'));
    assert.equal((await mailAfter(3 * HOUR, sam)).length, 1);
  });

  test('is not sent once it is read, but is when a forgotten tab merely received it', async () => {
    const [reader, sleeper] = [await promoteSomeone(), await promoteSomeone()];
    await reader.sam.post('/me/notifications/read', { link: `/event/${reader.event.id}` });
    await (await sleeper.sam.socket()).next('notification');
    assert.equal((await mailAfter(2, sleeper.sam)).length, 1);
    assert.deepEqual(await mailAfter(0, reader.sam), []);
  });

  test('is not sent once it is no longer true', async () => {
    const [gaveUp, calledOff] = [await promoteSomeone(), await promoteSomeone()];
    await cancelRsvp(gaveUp.sam, gaveUp.event);
    await calledOff.owner.delete(calledOff.path);
    assert.deepEqual(await mailAfter(2, gaveUp.sam), []);
    const subjects = (await mailAfter(0, calledOff.sam)).map(({ subject }) => subject);
    assert.deepEqual(subjects, ['Called off: Five-a-side']);
  });

  test('says where the event is now, when it has moved since', async () => {
    const { owner, path, sam } = await promoteSomeone();
    await owner.patch(path, { venueLabel: 'Sample Hall' });
    const mail = (await mailAfter(2, sam)).find(({ subject }) => subject.startsWith('You’re in'));
    assert.match(mail.text, / at Sample Hall\./);
  });

  test('waits for a mail server that is down, and is checked again at each try', async () => {
    const [stays, leaves] = [await promoteSomeone(), await promoteSomeone()];
    await smtp.stop();
    assert.deepEqual(await mailAfter(2.5, stays.sam), []);
    await cancelRsvp(leaves.sam, leaves.event);
    await smtp.start();
    assert.equal((await mailAfter(HOUR, stays.sam)).length, 1);
    assert.deepEqual(await mailAfter(0, leaves.sam), []);
  });

  test('includes the reminder, for those who are going', async () => {
    const { players } = await setUpGame(server, { capacity: 1 }, 2);
    const [mail] = await mailAfter(2 * DAY + 2, players[0]);
    assert.equal(mail.subject, 'Coming up: Five-a-side');
    assert.deepEqual(await mailAfter(0, players[1]), []);
  });
});

describe('the news digest', () => {
  test('gathers what is unread after 15 minutes, at most once in 12 hours', async () => {
    const {
      owner,
      group,
      members: [sam],
    } = await club(server, 'Sam');
    await server.event(owner, group, { title: 'Monday game' });
    await postListing(server, owner, group);
    assert.deepEqual(await mailAfter(13, sam), []);
    const [first] = await mailAfter(3, sam);
    assert.equal(first.subject, '2 updates from your groups');
    assert.match(first.text, /Monday game[^]*Spring Cup/);

    await server.event(owner, group, { title: 'Friday game' });
    assert.equal((await mailAfter(11 * HOUR, sam)).length, 1);
    const [, second, ...more] = await mailAfter(HOUR, sam);
    assert.match(second.text, /Friday game/);
    assert.doesNotMatch(second.text, /Monday game/);
    assert.deepEqual(more, []);
  });

  test('leaves out what was read or cancelled, and those who have muted, left or switched off', async () => {
    const { owner, group, at, members } = await club(server, 'Sam', 'Muted', 'Left', 'Off');
    const [sam, muted, left, off] = members;
    const read = await server.event(owner, group, { title: 'Already seen' });
    const cancelled = await server.event(owner, group, { title: 'Called off' });
    const listing = await postListing(server, owner, group);
    await server.event(owner, group, { title: 'Still on' });
    await server.advance(0);
    await sam.post('/me/notifications/read', { link: `/event/${read.id}` });
    await owner.delete(`/events/${cancelled.id}`);
    await owner.delete(`/listings/${listing.id}`);
    await muted.patch(`${at}/membership`, { muted: true });
    await left.delete(`${at}/membership`);
    await off.patch('/me/notification-prefs', { newEvents: false });

    const [mail] = await mailAfter(20, sam);
    assert.match(mail.text, /Still on/);
    assert.doesNotMatch(mail.text, /Already seen|Called off|Spring Cup/);
    for (const person of [muted, left, off]) assert.deepEqual(await mailAfter(0, person), []);
  });

  test('is tried again when the mail server is back', async () => {
    const { owner, group, members } = await club(server, 'Sam');
    await server.event(owner, group);
    await smtp.stop();
    assert.deepEqual(await mailAfter(30, members[0]), []);
    await smtp.start();
    assert.equal((await mailAfter(HOUR, members[0])).length, 1);
  });

  test('stops after one click, while the inbox and mail about my spot go on', async () => {
    const {
      owner,
      group,
      members: [sam],
    } = await club(server, 'Sam');
    const event = await server.event(owner, group);
    const [{ headers }] = await mailAfter(20, sam);
    const { unsubscribe, 'unsubscribe-post': post } = headers.get('list');
    assert.equal(post.name, 'List-Unsubscribe=One-Click');
    const takesDigest = async () => (await sam.get('/me/notification-prefs')).digest;

    assert.match(await (await fetch(unsubscribe.url)).text(), /<button>Unsubscribe/);
    assert.equal(await takesDigest(), true, 'opening the link changes nothing');
    await fetch(unsubscribe.url, { method: 'POST', body: new URLSearchParams(post.name) });
    assert.equal(await takesDigest(), false);

    await server.event(owner, group);
    await rsvp(sam, event);
    await owner.delete(`/events/${event.id}`);
    const [, ...later] = await mailAfter(13 * HOUR, sam);
    assert.deepEqual(
      later.map(({ subject }) => subject),
      ['Called off: Five-a-side'],
    );
    assert.equal((await inboxOf(server, sam)).length, 3);
  });
});

test('a link unsubscribes only its own person from its own group, and can be undone', async () => {
  const {
    owner,
    group,
    members: [sam],
  } = await club(server, 'Sam');
  const url = (await unsubscribeUrls(server.ctx, group.id))(sam.id);
  const recipients = async () =>
    (
      await server.db.all(sql`
      select user_id from memberships m where group_id = ${group.id} and ${TAKES_GROUP_MAIL}
      order by role`)
    ).map(({ userId }) => userId);
  const post = async (address, body) => (await fetch(address, { method: 'POST', body })).status;

  assert.equal(await post(url.replace(sam.id, owner.id)), 404);
  assert.equal(await post(url.replace(group.id, 'news')), 404);
  const oneClick = new FormData();
  oneClick.set('List-Unsubscribe', 'One-Click');
  assert.equal(await post(url, oneClick), 200);
  assert.deepEqual(await recipients(), [owner.id]);
  await post(url, new URLSearchParams({ again: 'yes' }));
  assert.deepEqual(await recipients(), [sam.id, owner.id]);
});
