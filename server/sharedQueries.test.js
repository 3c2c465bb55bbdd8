import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { rsvp } from '#testing/events.js';
import { postListing } from '#testing/following.js';
import { clubOf } from '#testing/groups.js';
import { buy } from '#testing/market.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

/** A member whose groups, RSVPs, clash, called-off date and last visit are like nobody else's. */
async function playerOfOwnClub(visibility, lat) {
  const { owner, group, add } = await clubOf(server, { visibility, lat, lng: 0 });
  const player = await add('Sam');
  const game = { startsAt: await server.inMinutes(DAY), lat, lng: 0 };
  await rsvp(player, await server.event(owner, group, { ...game, repeatWeeks: 3 }));
  await player.post('/me/feed/seen');
  await server.advance(1);
  await rsvp(player, await server.event(owner, group, game));
  const calledOff = await server.event(owner, group, game);
  await rsvp(player, calledOff);
  await owner.delete(`/events/${calledOff.id}`);
  await buy(player, 'listing', await postListing(server, owner, group, { lat, lng: 0 }));
  return { token: player.token, lat };
}

const readers = [
  await playerOfOwnClub('public', 51.5),
  await playerOfOwnClub('private', 51.51),
  { token: (await server.person()).token, lat: 10 },
  await playerOfOwnClub('public', 51.52),
];

for (const list of ['/me/feed', '/events', '/groups', '/listings']) {
  test(`people who read ${list} at the same moment each get what they would alone`, async () => {
    // Injected, since over sockets they might not arrive together.
    async function read({ token, lat }) {
      const headers = { authorization: `Bearer ${token}` };
      return (await server.app.inject({ url: `${list}?lat=${lat}&lng=0`, headers })).json().items;
    }
    const alone = [];
    for (const reader of readers) alone.push(await read(reader));
    assert.equal(new Set(alone.map((items) => JSON.stringify(items))).size, readers.length);
    assert.deepEqual(await Promise.all(readers.map(read)), alone);
  });
}
