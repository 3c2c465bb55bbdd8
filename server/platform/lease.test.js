import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#core/time.js';
import { eventually } from '#testing/eventually.js';
import { startTestServer } from '#testing/server.js';
import { leasedJob } from './lease.js';
import { sql } from './sql.js';

const { ctx, db } = await startTestServer();

test('another process cannot take a row while its work goes on, however long that takes', async (t) => {
  await db.script('create table chores (id int, attempts int default 0, due_at timestamptz)');
  await db.run(sql`insert into chores (id, due_at) values (1, ${ctx.clock.now()})`);
  t.mock.timers.enable({ apis: ['setInterval'] });
  let finish;
  const slow = leasedJob({ table: 'chores', work: () => new Promise((done) => (finish = done)) });
  const other = leasedJob({ table: 'chores', work: async () => {} });
  const running = slow.run(ctx, [1]);
  await eventually(() => assert.ok(finish));

  ctx.clock.offsetMs += 5 * MINUTE_MS;
  t.mock.timers.tick(20_000);
  await eventually(async () => {
    assert.ok((await db.one(sql`select due_at from chores`)).dueAt > ctx.clock.now());
  });
  assert.equal(await other.run(ctx, [1]), 0);

  finish();
  await running;
  ctx.clock.offsetMs += 2 * MINUTE_MS;
  assert.equal(await other.run(ctx, [1]), 1, 'work that left its row due is tried again');
});
