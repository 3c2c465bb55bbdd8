import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { buy } from '#testing/market.js';
import { HOW_TO_PAY, setUpSeason } from '#testing/season.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

const refusalOf = async (answer) => [(await answer).status, (await answer).body.code];
const owedBy = async (person) => (await person.all('/me/dues')).map(({ owesCents }) => owesCents);

test('a date is owed if it starts while the organizers say how to pay them', async () => {
  const club = await setUpSeason(server, ['Ada'], { paymentInstructions: null });
  const say = (paymentInstructions) => club.owner.patch(club.path, { paymentInstructions });
  await club.played(club.players);
  const next = await club.game(club.players);
  assert.equal((await say(' Cash to Olga ')).paymentInstructions, 'Cash to Olga');
  assert.deepEqual(await club.balances(), {});
  await club.start(next);
  await say('Cash to Kim');
  assert.deepEqual(await club.balances(), { Ada: 600 });

  const unowed = await club.game(club.players);
  assert.equal((await say('  ')).paymentInstructions, null);
  await club.start(unowed);
  await say(HOW_TO_PAY);
  assert.deepEqual(await club.balances(), { Ada: 600 });
  const { body } = await club.owner.try.patch(club.path, { paymentInstructions: 'x'.repeat(501) });
  assert.deepEqual(body.fields, { paymentInstructions: 'Use at most 500 characters.' });
});

test('the whole party owes the fee that stood at the start, in the same currency', async () => {
  const club = await setUpSeason(server, ['Ada']);
  const [ada] = club.players;
  const event = await club.game([], { maxPlusOnes: 1 });
  await rsvp(ada, event, { plusOnes: 1 });
  await club.owner.patch(`/events/${event.id}`, { venueFeeCents: 700 });
  await club.start(event);
  await club.owner.patch(`/events/${event.id}`, { venueFeeCents: null });

  const { id: eventId, title, startsAt, utcOffsetMinutes } = event;
  assert.deepEqual(await ada.all('/me/dues'), [
    {
      groupId: club.group.id,
      groupName: club.group.name,
      owesCents: 1400,
      currency: 'GBP',
      paymentInstructions: HOW_TO_PAY,
      dates: [{ eventId, title, startsAt, utcOffsetMinutes, plusOnes: 1, owesCents: 1400 }],
    },
  ]);
  const change = club.owner.try.patch(club.path, { currency: 'JPY' });
  assert.deepEqual(await refusalOf(change), [409, 'currency_fixed']);
});

test('someone who was added owes only once they answer or are ticked Here', async () => {
  const club = await setUpSeason(server, ['Silent', 'Answered', 'Came']);
  const [, answered, came] = club.players;
  const event = await club.game([]);
  const everyone = { userIds: club.players.map(({ id }) => id), guestNames: ['Absent guest'] };
  await club.owner.post(`/events/${event.id}/rsvps/several`, everyone);
  await answered.post(`/events/${event.id}/confirm`);
  await club.start(event);
  await club.tick(event, came, { here: true });
  assert.deepEqual(await club.balances(), { Answered: 600, Came: 600 });
  assert.deepEqual(await club.owner.all(`${club.path}/dues/guests`), []);
});

test('a card payment is never a debt, even if the date then gets a fee and loses its tick', async () => {
  const club = await setUpSeason(server, ['Ada']);
  const event = await club.game([], { venueFeeCents: null, priceCents: 500 });
  await buy(club.players[0], 'event', event);
  await club.owner.patch(`/events/${event.id}`, { priceCents: 0, venueFeeCents: 600 });
  await club.tick(event, club.players[0], { paid: false });
  await club.start(event);
  assert.deepEqual(await club.balances(), {});
});

test('how to pay is shown to those who have or had a spot, and to nobody else', async () => {
  const club = await setUpSeason(server, ['Had', 'Has', 'Waits', 'Watches']);
  const event = await club.game(club.players.slice(0, 3), { capacity: 1 });
  await cancelRsvp(club.players[0], event);
  const readers = [...club.players, server.visitor];
  const seenAt = async (path) =>
    (await Promise.all(readers.map((one) => one.get(path)))).map((r) => r.paymentInstructions);
  assert.deepEqual(await seenAt(`/events/${event.id}`), [HOW_TO_PAY, HOW_TO_PAY, null, null, null]);
  assert.deepEqual((await seenAt(club.path)).filter(Boolean), []);
});

test('a debt outlasts leaving and removal, and ends with the account or the group', async () => {
  const club = await setUpSeason(server, ['Left', 'Removed', 'Deleted']);
  const [left, removed, deleted] = club.players;
  await club.played(club.players);
  await left.delete(club.membership);
  await club.owner.patch(club.of(removed), { status: 'removed' });
  await deleted.delete('/account');
  await club.owner.patch(club.path, { visibility: 'private' });

  assert.deepEqual(await club.balances(), { Left: 600, Removed: 600 });
  assert.equal((await club.owner.get(`${club.path}/dues/summary`)).owesCents, 1200);
  assert.deepEqual([await owedBy(left), await owedBy(removed)], [[600], [600]]);
  await club.owner.delete(club.path);
  assert.deepEqual(await owedBy(left), []);
});

test('settling ticks Paid on each date, and only for the balance that was seen', async () => {
  const club = await setUpSeason(server, ['Ada']);
  const [ada] = club.players;
  const [first, second] = [await club.played([ada]), await club.played([ada])];
  const upcoming = await club.game([ada]);
  const settle = (owesCents) => club.owner.try.post(`${club.duesOf(ada)}/settle`, { owesCents });

  const stale = await settle(600);
  assert.deepEqual([stale.status, stale.body.owesCents], [409, 1200]);
  assert.deepEqual(await owedBy(ada), [1200]);
  assert.deepEqual((await settle(1200)).body, { owesCents: 0 });
  assert.deepEqual(await refusalOf(settle(1200)), [409, 'balance_changed']);
  const paidOn = async ({ id }) => (await club.owner.all(`/events/${id}/rsvps`))[0].paid;
  assert.deepEqual(await Promise.all([first, second, upcoming].map(paidOn)), [true, true, false]);
});

test('a tick that was not played for is listed apart, and clearing spares a date that is back on', async () => {
  const club = await setUpSeason(server, ['Ada', 'Bo']);
  const [ada, bo] = club.players;
  await club.played([ada]);
  const [rainedOff, givenUp] = [await club.game([ada]), await club.game([bo])];
  await club.tick(rainedOff, ada, { paid: true });
  await club.tick(givenUp, bo, { paid: true });
  await cancelRsvp(bo, givenUp);
  for (const { id } of [rainedOff, givenUp]) await club.owner.delete(`/events/${id}`);
  const unplayed = async () =>
    (await club.owner.all(`${club.path}/dues/unplayed?limit=1`)).map((one) => one.displayName);
  assert.deepEqual(await unplayed(), ['Bo', 'Ada']);
  assert.deepEqual(await club.balances(), { Ada: 600 });

  await club.owner.post(`/events/${rainedOff.id}/restore`);
  await club.owner.delete(`${club.duesOf(ada)}/unplayed/${rainedOff.id}`);
  await club.owner.delete(`${club.duesOf(bo)}/unplayed/${givenUp.id}`);
  await club.start(rainedOff);
  assert.deepEqual([await unplayed(), await club.balances()], [[], { Ada: 600 }]);
});

test('an organizer cannot touch what someone owes another group', async () => {
  const club = await setUpSeason(server, ['Ada']);
  const other = await setUpSeason(server, []);
  const [ada] = club.players;
  const event = await club.played([ada]);
  await other.owner.put(`${other.duesOf(ada)}/waivers/${event.id}`);
  const settled = other.owner.try.post(`${other.duesOf(ada)}/settle`, { owesCents: 600 });
  assert.equal((await settled).body.owesCents, 0);
  const reminded = other.owner.try.post(`${other.duesOf(ada)}/remind`);
  assert.deepEqual(await refusalOf(reminded), [409, 'nothing_owed']);
  assert.deepEqual(await owedBy(ada), [600]);
});

test('a reminder comes once a week, by mail unless they unsubscribed, and ends with the debt', async () => {
  const club = await setUpSeason(server, ['Ada']);
  const [ada] = club.players;
  const admin = await club.add('Kim', 'admin');
  await club.played([ada]);
  await ada.delete(club.membership);
  const remind = (organizer) => organizer.try.post(`${club.duesOf(ada)}/remind`);
  const remindedAt = async () => (await admin.all(`${club.path}/dues`))[0].remindedAt;
  const mails = async () => (await server.mail(ada.email)).filter((m) => /owe/.test(m.subject));

  const { body: first } = await remind(club.owner);
  await server.advance(7 * DAY - HOUR);
  assert.deepEqual([(await remind(admin)).status, await remindedAt()], [429, first.remindedAt]);
  const [{ subject, text }] = await mails();
  assert.equal(subject, `You owe ${club.group.name} £6.00`);
  assert.ok(text.includes(HOW_TO_PAY));

  await server.visitor.post(new URL(/Unsubscribe: (\S+)/.exec(text)[1]).pathname);
  assert.ok((await server.advance(2 * HOUR)) > addMinutes(first.remindedAt, 7 * DAY));
  assert.deepEqual([await remindedAt(), (await remind(club.owner)).status], [null, 200]);
  await server.advance(HOUR);
  assert.equal((await mails()).length, 1);

  await admin.post(`${club.duesOf(ada)}/settle`, { owesCents: 600 });
  const notices = await noticesOf(ada, 'dues_reminder');
  assert.deepEqual(
    notices.map(({ body }) => body),
    ['You owe nothing any more.'],
  );
});
