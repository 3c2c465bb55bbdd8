import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { HOLD_MINUTES } from '#core/holds.js';
import { DAY } from '#core/time.js';
import { sql } from '#platform/sql.js';
import { bodies, say } from '#testing/community.js';
import { spotOf } from '#testing/groups.js';
import { noticesOf } from '#testing/inbox.js';
import { doMainJob } from '#testing/mainJob.js';
import { tryCard } from '#testing/market.js';
import { openSampleClub } from './open.js';

// The tests are one story, in order.
const { server, people, ids, links, answers } = await openSampleClub();
const { owner, ada, ben, cy, dee, eli, fay } = people;

/** Today's answer without the fields that were added since. */
function knownPart(today, then) {
  if (!today || !then || typeof then !== 'object') return today;
  if (Array.isArray(today)) return today.map((item, n) => knownPart(item, then[n]));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, knownPart(today[key], then[key])]),
  );
}

/** By the end of a path: the fields of its items that are answered differently on purpose. */
const CHANGED = {
  // The inbox rewords a notification that has stopped being true.
  '/notifications': ['title', 'body'],
  // A booking's payment gives its slot's time.
  '/payments': ['startsAt', 'timeZone', 'utcOffsetMinutes'],
};
for (const { path, body } of answers) {
  for (const field of CHANGED[path.slice(path.lastIndexOf('/'))] ?? []) {
    for (const item of body.items) delete item[field];
  }
}

const subjectsTo = async (email) => (await server.mail(email)).map(({ subject }) => subject).join();

test('everyone is still signed in, and reads what release 1.0.0 showed them', async (t) => {
  for (const { person, path, body } of answers) {
    // The roster of a date that was called off lists who had been on it.
    if (path === `/events/${ids.calledOff}/rsvps`) continue;
    await t.test(`${person}: ${path.replace(/[\da-f-]{36}/, ':id')}`, async () => {
      assert.deepEqual(knownPart(await people[person].get(path), body), body);
    });
  }
});

test('pictures, and the links that people hold, still open', async () => {
  for (const path of links.pictures) {
    const bytes = await (await fetch(server.url + path)).arrayBuffer();
    assert.equal((await sharp(bytes).metadata()).format, 'jpeg');
  }
  assert.match(await server.visitor.get(links.calendar), /SUMMARY:.*Weekly game/);
  assert.match(await server.visitor.get(links.unsubscribe), /Sample Café Kickabout/);
  assert.match(JSON.stringify(await ada.get(`/invites/${links.invite}`)), /Sample Café/);
});

test('the announcement, the mail and the refund that were waiting go out', async () => {
  const toldOfNews = async () =>
    (await noticesOf(ben, 'new_event')).filter(({ link }) => link.endsWith(ids.announced)).length;
  assert.equal(await toldOfNews(), 0);
  await server.advance(5);
  assert.equal(await toldOfNews(), 1);
  assert.match(await subjectsTo('newcomer@example.com'), /sign-in code/);
  assert.match(await subjectsTo(eli.email), /Small game/);
  assert.match(await subjectsTo(ben.email), /Bring bibs/);
  assert.doesNotMatch(await subjectsTo(fay.email), /Bring bibs/);
  const refund = await server.ctx.db.one(sql`select * from refunds where id = ${ids.refunded}`);
  assert.ok(refund.providerRef);
});

test('one open hold can be paid, and another lapses', async () => {
  const { body } = await tryCard(cy, await cy.get(`/payments/${ids.hold}`));
  assert.equal(body.status, 'succeeded');
  await server.advance(HOLD_MINUTES);
  assert.equal(await spotOf(cy, { id: ids.paid }), 'going');
  assert.equal((await noticesOf(fay, 'hold_lapsed')).length, 1);
});

test('the waiting lines move in their order', async () => {
  await ada.delete(`/events/${ids.full}/rsvp`);
  assert.equal(await spotOf(cy, { id: ids.full }), 'going');
  assert.equal((await dee.get(`/events/${ids.full}`)).myRsvp.position, 1);
  await ada.delete(`/events/${ids.paid}/rsvp`);
  assert.equal(await spotOf(dee, { id: ids.paid }), 'pending_payment');
});

test('the chat goes on, and newcomers find the club’s games and can start their own', async () => {
  const socket = await cy.socket();
  await say(socket, { id: ids.group }, 'Still here').finally(socket.close);
  assert.deepEqual(await bodies(cy, `/groups/${ids.group}/messages`), [
    'Still here',
    '',
    'À bientôt ⚽',
  ]);
  const found = await server.visitor.all('/events?lat=51.5&lng=-0.13&radiusKm=25');
  assert.ok(found.some(({ id }) => id === ids.announced));
  await doMainJob(server);
});

test('the series plays out with its reminders, and no due work fails', async (t) => {
  const failures = t.mock.method(server.ctx.log, 'error');
  await server.advance(30 * DAY);
  assert.ok((await noticesOf(cy, 'reminder')).some(({ link }) => link.endsWith(ids.full)));
  assert.equal((await owner.get(`/events/${ids.full}`)).status, 'finished');
  assert.equal(failures.mock.callCount(), 0);
});
