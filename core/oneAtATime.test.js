import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { oneAtATime } from './oneAtATime.js';

test('asks during a run make one more run after it, and other keys do not wait', async () => {
  const log = [];
  const runs = oneAtATime(async (key) => {
    log.push(`start ${key}`);
    if (log.length === 1) for (const next of ['a', 'a', 'b']) runs.ask(next);
    await nextTurn();
    log.push(`end ${key}`);
  });
  await runs.ask('a');
  await runs.idle();
  assert.deepEqual(log.slice(0, 2), ['start a', 'start b']);
  assert.deepEqual(
    log.filter((line) => line.endsWith(' a')),
    ['start a', 'end a', 'start a', 'end a'],
  );
});

test('a run that throws fails those who asked, and the next ask runs again', async () => {
  let count = 0;
  const runs = oneAtATime(() => assert.ok(++count > 1));
  await assert.rejects(runs.ask());
  await runs.ask();
  assert.equal(count, 2);
});
