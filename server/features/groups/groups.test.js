import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubOf, spotOf } from '#testing/groups.js';
import { kindsInInbox } from '#testing/inbox.js';
import { buy, openShop, refusalOf } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';
import { dissolveGroup } from '../lifecycle/changeGroup.js';

const server = await startTestServer();

test('whoever starts a group is its owner and first member', async () => {
  const olga = await server.person('Olga');
  const group = await server.group(olga, { name: '  Sunday   Five ' });
  assert.equal(group.name, 'Sunday Five');
  assert.equal(group.ownerId, olga.id);
  assert.equal(group.memberCount, 1);
  assert.equal(group.myMembership.role, 'owner');
});

test('bad input names each field at fault and makes nothing', async () => {
  const olga = await server.person();
  const { status, body } = await olga.try.post('/groups', {
    name: ' a ',
    activityTypes: ['quidditch on mars'],
    city: 'London',
    lat: 91,
    lng: 0,
    coverUrl: 'https://example.com/cover.jpg',
  });
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields).sort(), ['activityTypes', 'coverUrl', 'lat', 'name']);
  assert.deepEqual(await olga.all('/me/groups'), []);
});

test('an edit changes only the fields that were sent', async () => {
  const olga = await server.person();
  const group = await server.group(olga, { visibility: 'private' });
  const edited = await olga.patch(`/groups/${group.id}`, { name: 'Fútbol Norte' });
  assert.deepEqual(edited, { ...group, name: 'Fútbol Norte' });
  assert.equal((await olga.try.patch(`/groups/${group.id}`, { lat: 10 })).status, 400);
});

test('the currency is the country’s unless another is chosen', async () => {
  const olga = await server.person();
  assert.equal((await server.group(olga)).currency, 'GBP');
  assert.equal((await server.group(olga, { lat: 35.68, lng: 139.69 })).currency, 'JPY');
  const group = await server.group(olga, { currency: ' eur' });
  assert.equal(group.currency, 'EUR');
  const { body } = await olga.try.patch(`/groups/${group.id}`, { currency: 'ABC' });
  assert.match(body.fields.currency, /not a currency/);
});

test('the currency is fixed once the group sells', async () => {
  const { owner: olga, group } = await openShop(server);
  const path = `/groups/${group.id}`;
  assert.equal((await olga.patch(path, { currency: 'EUR' })).currency, 'EUR');
  await server.event(olga, group, { priceCents: 500 });
  assert.equal(refusalOf(await olga.try.patch(path, { currency: 'JPY' })), '409 currency_fixed');
  assert.equal((await olga.patch(path, { currency: 'EUR' })).currencyFixed, true);
});

test('the currency stays after a price is dropped, once something was paid', async () => {
  const { owner: olga, group, event: post } = await openShop(server);
  const [event, ada] = [await post(), await server.person()];
  const change = async () =>
    refusalOf(await olga.try.patch(`/groups/${group.id}`, { currency: 'JPY' }));
  await buy(ada, 'event', event);
  await olga.patch(`/events/${event.id}`, { priceCents: 0 });
  assert.equal(await change(), '409 currency_fixed');
});

test('someone outside a private group sees only its outline', async () => {
  const [olga, stranger] = await server.people(2);
  const group = await server.group(olga, { visibility: 'private' });
  for (const outsider of [stranger, server.visitor]) {
    assert.deepEqual(await outsider.get(`/groups/${group.id}`), {
      id: group.id,
      name: group.name,
      description: group.description,
      activityTypes: ['soccer'],
      city: 'London',
      coverUrl: null,
      visibility: 'private',
      memberCount: 1,
      myMembership: null,
    });
  }
});

test('only organizers see the payout account', async () => {
  const { owner: olga, group } = await openShop(server);
  const sam = await server.person();
  await sam.put(`/groups/${group.id}/membership`);
  assert.ok((await olga.get(`/groups/${group.id}`)).payoutAccountId);
  assert.equal('payoutAccountId' in (await sam.get(`/groups/${group.id}`)), false);
});

test('turning private takes non-members’ spots, tells them, and moves members up', async () => {
  const [olga, outsider, waitingOutsider, member] = await server.people(4);
  const group = await server.group(olga);
  const event = await server.event(olga, group, { capacity: 1 });
  await member.put(`/groups/${group.id}/membership`);
  for (const person of [outsider, waitingOutsider, member]) {
    await person.put(`/events/${event.id}/rsvp`);
  }
  await olga.patch(`/groups/${group.id}`, { visibility: 'private' });

  const roster = await olga.all(`/events/${event.id}/rsvps`);
  assert.deepEqual(
    roster.map(({ userId, status }) => [userId, status]),
    [[member.id, 'going']],
  );
  assert.deepEqual(await kindsInInbox(outsider), ['rsvp_removed']);
  assert.deepEqual(await kindsInInbox(waitingOutsider), ['rsvp_removed']);
});

test('deleting a group cancels its events, tells those on them, and can be repeated', async () => {
  const [olga, sam] = await server.people(2);
  const group = await server.group(olga);
  const event = await server.event(olga, group);
  await sam.put(`/groups/${group.id}/membership`);
  await sam.put(`/events/${event.id}/rsvp`);
  await olga.delete(`/groups/${group.id}`);
  await olga.delete(`/groups/${group.id}`);

  assert.equal(refusalOf(await sam.try.get(`/groups/${group.id}`)), '404 not_found');
  assert.equal(refusalOf(await sam.try.put(`/groups/${group.id}/membership`)), '404 not_found');
  assert.deepEqual(await sam.all('/me/groups'), []);
  assert.ok((await kindsInInbox(sam)).includes('event_cancelled'));
  assert.equal(await spotOf(sam, event), null);
});

test('every other member is told once that their group was deleted, also if they muted it', async () => {
  const club = await clubOf(server, { name: 'Sunday Five', visibility: 'private' });
  const [sam, quiet, gone] = [await club.add('Sam'), await club.add('Quin'), await club.add('Gus')];
  await quiet.patch(club.membership, { muted: true });
  await gone.delete(club.membership);
  await club.owner.delete(club.path);
  await club.owner.delete(club.path);
  await server.advance(2);

  const mailTo = async ({ email }) => (await server.mail(email)).map(({ subject }) => subject);
  for (const member of [sam, quiet]) {
    assert.deepEqual(await mailTo(member), ['Sunday Five has been deleted']);
  }
  for (const other of [gone, club.owner]) assert.deepEqual(await kindsInInbox(other), []);
  const [notice] = await sam.all('/me/notifications');
  assert.equal(notice.link, '/activities', 'the group’s own page is gone');
});

test('deleting a group mails its name to nobody who blocked the owner', async () => {
  const club = await clubOf(server);
  const sam = await club.add('Sam');
  await sam.put(`/me/blocks/${club.owner.id}`);
  await club.owner.delete(club.path);
  await server.advance(2);
  assert.deepEqual(await server.mail(sam.email), []);
});

test('the members of a group that the operator removed are told without its name', async () => {
  const club = await clubOf(server, { name: 'Visit scam.example' });
  const sam = await club.add('Sam');
  await server.ctx.transaction((tx) => dissolveGroup(tx, { groupId: club.group.id }));
  await server.advance(2);
  const [mail] = await server.mail(sam.email);
  assert.equal(mail.subject, 'A group you were in has been removed');
  assert.doesNotMatch(JSON.stringify(mail), /scam/);
});

test('my groups come by name, in pages, and can be narrowed to those I organize', async () => {
  const [olga, sam] = await server.people(2);
  for (const name of ['zumba crew', 'Éire Runners']) {
    await sam.put(`/groups/${(await server.group(olga, { name })).id}/membership`);
  }
  await server.group(sam, { name: 'Padel Pals' });
  await sam.put(`/groups/${(await server.group(olga, { visibility: 'private' })).id}/membership`);
  const names = async (query) => (await sam.all(`/me/groups?${query}`)).map(({ name }) => name);
  assert.deepEqual(await names('limit=1'), ['Éire Runners', 'Padel Pals', 'zumba crew']);
  assert.deepEqual(await names('role=organizer'), ['Padel Pals']);
});

test('deleting an account is refused to an owner, and otherwise frees spots anywhere', async () => {
  const [olga, sam, next] = await server.people(3);
  const [joined, other] = [await server.group(olga), await server.group(olga)];
  const event = await server.event(olga, other, { capacity: 1 });
  await sam.put(`/groups/${joined.id}/membership`);
  for (const person of [sam, next]) await person.put(`/events/${event.id}/rsvp`);

  assert.equal(refusalOf(await olga.try.delete('/account')), '409 owns_groups');
  await sam.delete('/account');
  assert.equal((await olga.get(`/groups/${joined.id}`)).memberCount, 1);
  assert.equal(await spotOf(next, event), 'going');
});
