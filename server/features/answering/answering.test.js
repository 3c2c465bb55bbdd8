import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { linksOf, mailsOf, openLink } from '#testing/answers.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';
import { advanceTo, setUpSeries, statesOf } from '#testing/turns.js';
import { answerUrls } from '../notices/answerLinks.js';

const server = await startTestServer();

const lastLinks = async (person, subject) => linksOf((await mailsOf(server, person, subject))[0]);
const linkFor = async (person, { id }, answer = 'yes') =>
  (await answerUrls(server.ctx, person.id))(id, answer);

test('opening a link changes nothing, and one press answers for that person and date alone', async () => {
  const { players, dates } = await setUpSeries(server, { members: 2, title: '<b>Futsal</b>' });
  await advanceTo(server, dates[0].rsvpOpensAt, -DAY);
  const links = await lastLinks(players[0], /Want a spot/);
  const states = () => Promise.all(players.map((one) => statesOf(one, dates.slice(0, 2))));

  const mailbox = await openLink(`${server.url}/demo/mail?to=${players[0].email}`);
  assert.match(mailbox.html, /<a href="[^"]+yes">I’m in</);

  const page = await openLink(links['I’m in']);
  assert.match(page.html, /Answering as Player 1.*You have not answered/s);
  assert.doesNotMatch(page.html, /<script|<b>/);
  assert.deepEqual(page.buttons, ['I’m in', 'Can’t go']);
  assert.deepEqual((await openLink(links['Can’t go'])).buttons, ['Can’t go', 'I’m in']);
  assert.equal(page.headers.get('referrer-policy'), 'strict-origin');
  assert.equal(page.headers.get('cache-control'), 'no-store');
  assert.deepEqual(await states(), [
    [null, null],
    [null, null],
  ]);

  for (let press = 0; press < 2; press++) {
    assert.match((await openLink(links['I’m in'], 'yes')).html, /You have asked for a spot/);
  }
  assert.deepEqual(await states(), [
    ['asked', null],
    [null, null],
  ]);
  assert.match((await openLink(links['I’m in'], 'no')).html, /You can’t go/);
  assert.deepEqual(await states(), [
    ['no', null],
    [null, null],
  ]);
});

test('a late promotion names its clash with a link, and is confirmed or passed on from the mail', async () => {
  const { owner, group, event, path, players, states } = await setUpGame(
    server,
    { capacity: 1 },
    3,
  );
  const [first, second, third] = players;
  const other = await server.event(owner, group, { title: 'Squash', startsAt: event.startsAt });
  await rsvp(second, other);
  await advanceTo(server, event.startsAt, -5 * HOUR);
  const reminder = await lastLinks(first, /Coming up/);
  assert.deepEqual(Object.keys(reminder), ['I’m in', 'Can’t go', 'Open the event']);
  await openLink(reminder['Can’t go'], 'no');
  await server.advance(2);

  const links = await lastLinks(second, /You’re in/);
  assert.equal(links['Open Squash'], `${server.url}/event/${other.id}`);
  const page = await openLink(links['Pass it on']);
  assert.deepEqual(page.buttons, ['Pass it on', 'I’m coming']);
  assert.doesNotMatch(page.html, /Squash|Player [13]|Olga/);
  await openLink(links['Pass it on'], 'no');
  await server.advance(2);
  await openLink((await lastLinks(third, /You’re in/))['I’m coming'], 'yes');
  assert.deepEqual(await states(), [null, null, 'going']);
  assert.equal((await third.get(path)).myRsvp.confirmed, true);
});

test('an altered, old or removed person’s link says so, shows nothing and does nothing', async () => {
  const { owner, group, event, players, states } = await setUpGame(server, {}, 3);
  const [player, removed, deleted] = players;
  const [link, removedLink, deletedLink] = await Promise.all(
    players.map((one) => linkFor(one, event)),
  );
  await removed.put(`/groups/${group.id}/membership`);
  await owner.patch(`/groups/${group.id}/members/${removed.id}`, { status: 'removed' });
  await deleted.delete('/account');

  async function assertDead(url, status, words) {
    for (const answer of [undefined, 'yes', 'no']) {
      const page = await openLink(url, answer);
      assert.deepEqual([page.status, page.buttons], [status, []], url);
      assert.match(page.html, words);
      assert.doesNotMatch(page.html, /Five-a-side|Sample|Player/);
    }
  }
  const token = link.split('/').at(-2);
  const changeAt = (at) =>
    token.slice(0, at) + (token[at] === 'A' ? 'B' : 'A') + token.slice(at + 1);
  for (const altered of [changeAt(0), changeAt(30), changeAt(63), token.slice(1)]) {
    await assertDead(link.replace(token, altered), 404, /does not work/);
  }
  assert.match((await openLink(link.slice(0, -10))).html, /does not work/);
  await assertDead(removedLink, 403, /no longer works/);
  await assertDead(deletedLink, 403, /no longer works/);
  await advanceTo(server, event.startsAt);
  await assertDead(link, 410, /has expired/);
  assert.deepEqual(await states([player, removed]), ['going', null]);
});

test('an answer that the app would refuse is refused, with its reason', async () => {
  const { owner, event, path, players, states } = await setUpGame(server, {}, 1);
  const link = await linkFor(players[0], event);
  await cancelRsvp(players[0], event);
  const refusals = [
    [() => owner.patch(path, { audience: 'members' }), 403, /for members of the group/],
    [() => advanceTo(server, addMinutes(event.startsAt, -HOUR)), 409, /have closed/],
  ];
  await owner.patch(path, { rsvpClosesAt: addMinutes(event.startsAt, -2 * HOUR) });
  for (const [change, status, reason] of refusals) {
    await change();
    assert.deepEqual((await openLink(link)).buttons, []);
    const page = await openLink(link, 'yes');
    assert.equal(page.status, status);
    assert.match(page.html, reason);
  }
  assert.deepEqual(await states(), [null]);
});

test('paying, and giving up a spot that was paid by card, need the app', async () => {
  const { owner, group } = await setUpGame(server, {});
  await owner.post(`/groups/${group.id}/payout-account`);
  const event = await server.event(owner, group, { priceCents: 800, capacity: 1 });
  const [payer, next] = await server.people(2);
  const link = await linkFor(payer, event, 'no');
  assert.match((await openLink(link, 'yes')).html, /A spot is held for you.*Pay in the app/s);
  const { clientSecret } = await payer.post('/payments', { itemType: 'event', itemId: event.id });
  await payer.post('/demo/card', { clientSecret, number: '4242' });
  assert.match(
    (await openLink(await linkFor(next, event), 'yes')).html,
    /number 1 on the waitlist/,
  );

  assert.ok(!(await openLink(link)).buttons.includes('Can’t go'));
  const refused = await openLink(link, 'no');
  assert.equal(refused.status, 409);
  assert.match(refused.html, /give it up in the app/);
  assert.deepEqual(await statesOf(payer, [event]), ['going']);

  await cancelRsvp(payer, event);
  await server.advance(2);
  const offer = await lastLinks(next, /Your turn/);
  assert.deepEqual(Object.keys(offer), ['Pay in the app', 'Can’t go']);
  await openLink(offer['Can’t go'], 'no');
  assert.deepEqual(await statesOf(next, [event]), ['no']);
});
