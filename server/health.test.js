import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '#platform/sql.js';
import { eventually } from '#testing/eventually.js';
import { startTestServer } from '#testing/server.js';

const server = await startTestServer();
const { dueWork } = server.ctx;
server.app.log.level = 'silent';

const untilHealth = (status, body) =>
  eventually(async () => {
    const reply = await server.visitor.try.get('/health');
    assert.deepEqual([reply.status, reply.body.message ?? reply.body.status], [status, body]);
  });

/** Makes each look at the process's stopwatch find an hour gone. */
function letHoursPass(t) {
  let now = performance.now();
  return t.mock.method(performance, 'now', () => (now += 3_600_000));
}

test('/health is 503 while a job hangs, and 200 once it goes on', async (t) => {
  await untilHealth(200, 'ok');
  await server.db.script(`create table sample as select 1 as id, timestamptz '2000-01-01' due_at`);
  let goOn;
  const hanging = new Promise((resolve) => (goOn = resolve));
  const run = ({ db }) => hanging.then(() => db.run(sql`delete from sample`));
  dueWork.add({ name: 'sample', rows: sql`select id, due_at from sample`, run });
  t.after(goOn);

  const hours = letHoursPass(t);
  await eventually(async () => {
    const { status, body } = await server.visitor.try.get('/health');
    assert.equal(status, 503);
    assert.match(body.message, /^Due work has stopped: .*sample/);
  });
  hours.mock.restore();
  goOn();
  await untilHealth(200, 'ok');
});

test('/health is 503 once nothing looks for due work', async (t) => {
  await dueWork.stop();
  letHoursPass(t);
  await untilHealth(503, 'Due work has stopped: poll.');
});
