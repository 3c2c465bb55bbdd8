import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, DAY } from '#core/time.js';
import { setUpSeason } from '#testing/season.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();

test('a game that is moved after its start keeps Here through a delay, but not to another day', async () => {
  const season = await setUpSeason(server, ['Ana', 'Ben']);
  const { owner, players } = season;
  const event = await season.game(players);
  const path = `/events/${event.id}`;
  const move = (minutes) => owner.patch(path, { startsAt: addMinutes(event.startsAt, minutes) });
  const ticks = async () =>
    (await owner.all(`${path}/rsvps`)).map(({ here, paid }) => [here, paid]);
  await season.start(event);
  await owner.patch(`${path}/rsvps`, { here: true });
  await season.tick(event, players[0], { paid: true });

  await move(20);
  assert.deepEqual(await ticks(), [
    [true, true],
    [true, false],
  ]);
  const nextWeek = await move(7 * DAY);
  assert.deepEqual(await ticks(), [
    [false, true],
    [false, false],
  ]);
  assert.deepEqual(await season.balances(), {});

  await season.start(nextWeek);
  await season.tick(event, players[0], { here: true });
  const attendance = await owner.all(`${season.path}/attendance?sort=noShows`);
  assert.deepEqual([attendance[0].displayName, attendance[0].noShows], ['Ben', 1]);
  assert.deepEqual(await season.balances(), { Ben: 600 });
});
