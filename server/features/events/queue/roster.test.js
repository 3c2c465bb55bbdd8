import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY } from '#core/time.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { uploadPicture } from '#testing/pictures.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('organizers see the queue, others who is going, and visitors only counts', async () => {
  const { owner, path, players } = await setUpGame(server, { capacity: 1 }, 2);
  const forOrganizer = await owner.all(`${path}/rsvps`);
  assert.deepEqual(
    forOrganizer.map(({ status }) => status),
    ['going', 'waitlist'],
  );
  assert.ok(forOrganizer[0].createdAt);
  assert.doesNotMatch(JSON.stringify(forOrganizer), /@/);

  const [going, ...others] = await players[1].all(`${path}/rsvps`);
  assert.deepEqual(
    [going.displayName, going.paid, going.createdAt, others],
    ['Player 1', undefined, undefined, []],
  );
  const { myRsvp } = await players[0].get(path);
  assert.deepEqual([going.id, going.eventId], [myRsvp.id, myRsvp.eventId]);

  assert.equal((await server.visitor.try.get(`${path}/rsvps`)).status, 401);
  const seen = await server.visitor.get(path);
  assert.deepEqual([seen.rsvpCount, seen.waitlistCount, seen.going], [1, 1, []]);
});

test('the first people shown as going follow the queue, profile edits and deleted accounts, also once it is over', async () => {
  const { owner, event, path, players } = await setUpGame(server, { capacity: 5 }, 6);
  const firstGoing = async () => (await owner.get(path)).going.map(Object.values);
  const plain = (...numbers) => numbers.map((number) => [`Player ${number}`, null]);
  assert.deepEqual(await firstGoing(), plain(1, 2, 3, 4));

  await cancelRsvp(players[1], event);
  const photoUrl = await uploadPicture(players[0]);
  await players[0].patch('/me', { photoUrl });
  assert.deepEqual(await firstGoing(), [['Player 1', photoUrl], ...plain(3, 4, 5)]);

  await server.advance(30 * DAY);
  await players[0].patch('/me', { displayName: 'Renée' });
  assert.deepEqual(await firstGoing(), [['Renée', photoUrl], ...plain(3, 4, 5)]);
  await players[0].delete('/account');
  assert.deepEqual(await firstGoing(), [['Deleted account', null], ...plain(3, 4, 5)]);
});

test('a guest goes through the same queue, once for a repeated request', async () => {
  const { owner, event, path, players } = await setUpGame(server, { capacity: 1 }, 2);
  const add = () =>
    owner.post(`${path}/rsvps`, { guestName: ' Uncle  Bo ' }, { 'idempotency-key': 'one' });
  const guest = await add();
  assert.deepEqual([guest.displayName, guest.position], ['Uncle Bo', 2]);
  assert.equal((await add()).personId, guest.personId);

  assert.equal((await owner.patch(`${path}/rsvps/${guest.personId}`, { front: true })).position, 1);
  await cancelRsvp(players[0], event);
  assert.deepEqual((await owner.get(path)).going, [{ displayName: 'Uncle Bo', photoUrl: null }]);
});

test('only members can be added by name, and they are told, as is someone removed', async () => {
  const { owner, group, path, told } = await setUpGame(server);
  const sam = await server.person();
  assert.equal(
    (await owner.try.post(`${path}/rsvps`, { userId: sam.id })).body.code,
    'not_a_member',
  );
  await sam.put(`/groups/${group.id}/membership`);
  await owner.post(`${path}/rsvps`, { userId: sam.id });
  await owner.delete(`${path}/rsvps/${sam.id}`);
  assert.deepEqual(
    [await told('rsvp_added', [sam]), await told('rsvp_removed', [sam])],
    [[1], [1]],
  );
});

test('the CSV keeps accents, quotes and ticks, and no name becomes a formula', async () => {
  const { owner, event, path } = await setUpGame(server, { capacity: 1 });
  const [zoe, sly] = [await server.person('Zoë "Z", Ångström'), await server.person('=1+1')];
  await rsvp(zoe, event);
  await rsvp(sly, event);
  await owner.patch(`${path}/rsvps/${zoe.id}`, { here: true });
  await owner.patch(`${path}/rsvps/${zoe.id}`, { paid: true });

  const headers = { authorization: `Bearer ${owner.token}` };
  const file = Buffer.from(
    await (await fetch(`${server.url}${path}/rsvps.csv`, { headers })).arrayBuffer(),
  );
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(
    parse(file, { bom: true, columns: true }).map((row) => [
      row.Name,
      row.Status,
      row.Position,
      row.Here,
      row.Paid,
    ]),
    [
      [zoe.name, 'Going', '', 'yes', 'yes'],
      ["'=1+1", 'Waiting', '1', 'no', 'no'],
    ],
  );
});

test('the history says who did what and why, and a player sees only their own lines', async () => {
  const { owner, path, players } = await setUpGame(server, { capacity: 1 }, 3);
  await owner.delete(`${path}/rsvps/${players[0].id}`);
  await owner.patch(path, { capacity: 2 });
  const lines = async (person) =>
    (await person.all(`${path}/history?limit=3`))
      .reverse()
      .map((line) => [line.displayName, line.action, line.reason, line.actorName]);

  assert.deepEqual((await lines(owner)).slice(3), [
    ['Player 1', 'removed', 'organizer', 'Olga'],
    ['Player 2', 'promoted', 'removed', null],
    [null, 'capacity', null, 'Olga'],
    ['Player 3', 'promoted', 'capacity', null],
  ]);
  assert.deepEqual(
    (await lines(players[1])).map(([, action]) => action),
    ['queued', 'promoted'],
  );
});
