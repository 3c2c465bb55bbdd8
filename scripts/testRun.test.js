import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { nodeTests } from './runners.js';
import { sideBySide } from './sideBySide.js';

test('suites run side by side within the cores, the earliest that fit first', async () => {
  const running = new Set();
  const together = [];
  const jobs = Object.entries({ a: 3, b: 3, c: 1, d: 9 }).map(([name, cores]) => ({
    cores,
    async run() {
      together.push([...running.add(name)].join(''));
      for (let turn = 0; turn < cores; turn++) await nextTurn();
      running.delete(name);
    },
  }));
  await sideBySide(jobs, 4);
  assert.deepEqual(together, ['a', 'ac', 'b', 'd']);
});

test('totals come from the runner, and a file that crashes counts as failed', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'sample-tests-'));
  t.after(() => rm(folder, { recursive: true }));
  const files = [join(folder, 'some.mjs'), join(folder, 'crashing.mjs')];
  await writeFile(
    files[0],
    `import { test } from 'node:test';
    test('passes', () => console.log('ℹ tests 9\\nℹ pass 9'));
    test('fails', () => Promise.reject(new Error()));
    test.skip('waits');`,
  );
  await writeFile(files[1], 'throw new Error();');
  // Otherwise the runner would take itself for a part of this one.
  const options = { stdio: 'ignore', env: { NODE_TEST_CONTEXT: undefined } };
  assert.deepEqual(await nodeTests(files, options), { passed: 1, failed: 2, skipped: 1 });
});
