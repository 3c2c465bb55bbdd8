import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { addCrowd, setUpGame } from '#testing/events.js';
import { startTestServer } from '#testing/server.js';

const CROWD = 100_000;
// The server starts at under 200 MB, and must stay under 300.
const MOST_GROWTH_MB = 100;

const server = await startTestServer();

test('calling off an event with 100,000 going tells them all, without reading them into memory', async () => {
  const { owner, event, path } = await setUpGame(server);
  await addCrowd(server.db, event, CROWD);
  const peakKb = process.resourceUsage().maxRSS;
  await owner.delete(path);
  const growthMb = (process.resourceUsage().maxRSS - peakKb) / 1000;
  assert.ok(growthMb < MOST_GROWTH_MB, `grew by ${growthMb} MB`);
  assert.deepEqual(
    {
      ...(await server.db.one(sql`
      select (select count(*) from rsvps where ended_from = 'going') as ended,
        (select count(*) from queue_history where action = 'event_cancelled') as lines,
        (select count(*) from notifications where kind = 'event_cancelled') as told,
        (select count(*) from notification_mail) as mails`)),
    },
    { ended: CROWD, lines: CROWD, told: CROWD, mails: CROWD },
  );
});
