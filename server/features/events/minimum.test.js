import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#core/time.js';
import { cancelRsvp, rsvp, setUpGame } from '#testing/events.js';
import { noticesOf } from '#testing/inbox.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('organizers hear that a date is short a day before, and again only after it recovered', async () => {
  const { owner, group, event, path, players } = await setUpGame(server, { minimum: 3 }, 3);
  /** The titles of the notices since the last look. */
  async function news() {
    const unread = (await noticesOf(owner, 'short_of_players')).filter(({ readAt }) => !readAt);
    await owner.post('/me/notifications/read', {});
    return unread.map(({ title }) => title);
  }
  await cancelRsvp(players[0], event);
  await server.advance(2 * DAY - HOUR);
  assert.deepEqual(await news(), []);
  await server.advance(2 * HOUR);
  assert.deepEqual(await news(), ['1 more needed: Five-a-side']);
  await cancelRsvp(players[1], event);
  assert.deepEqual(await news(), []);

  for (const player of players) await rsvp(player, event);
  await cancelRsvp(players[2], event);
  assert.deepEqual(await news(), ['1 more needed: Five-a-side']);
  const [card] = await server.visitor.all(`/groups/${group.id}/events`);
  assert.deepEqual([card.minimum, (await owner.get(path)).status], [3, 'scheduled']);
});

test('a date posted at short notice is not reported as short at its first RSVP', async () => {
  const startsAt = await server.inMinutes(5 * HOUR);
  const { owner } = await setUpGame(server, { startsAt, minimum: 3 }, 1);
  assert.deepEqual(await noticesOf(owner, 'short_of_players'), []);
});

test('a minimum above the capacity is refused beside its field', async () => {
  const { owner, path } = await setUpGame(server, { capacity: 10, minimum: 8 });
  const { status, body } = await owner.try.patch(path, { capacity: 6 });
  assert.deepEqual([status, Object.keys(body.fields)], [400, ['minimum']]);
});
