import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openTestEngine } from '#testing/databases.js';
import { createDatabase } from './database/index.js';
import { readTogether } from './readTogether.js';
import { sql } from './sql.js';

const engine = await openTestEngine();
after(() => engine.close());

/** `countDown({ from, step })` reads the numbers down to 1, and `steps` has that of each query. */
function setUpReader() {
  const steps = [];
  const read = readTogether(createDatabase(engine), { from: 'int' }, ({ from, step }) => {
    steps.push(step);
    return sql`select n from generate_series(${from}, 1, -${step}::int) n`;
  });
  return { steps, countDown: async (request) => (await read(request)).map(({ n }) => n) };
}

test('requests that differ only in their own fields share a query, and each gets its own rows', async () => {
  const { countDown, steps } = setUpReader();
  const answers = await Promise.all([
    countDown({ from: 3, step: 1 }),
    countDown({ from: 3, step: 2 }),
    countDown({ from: 0, step: 1 }),
    countDown({ from: 2, step: 1 }),
    countDown({ from: 3, step: 1 }),
  ]);
  assert.deepEqual(answers, [[3, 2, 1], [3, 1], [], [2, 1], [3, 2, 1]]);
  assert.deepEqual(steps, [1, 2]);
});

test('a rush is spread over several queries', async () => {
  const { countDown, steps } = setUpReader();
  const starts = Array.from({ length: 20 }, (_, n) => n + 1);
  const answers = await Promise.all(starts.map((from) => countDown({ from, step: 100 })));
  assert.deepEqual(answers.flat(), starts);
  assert.equal(steps.length, 3);
});

test('a query that fails leaves other queries, and later ones, alone', async () => {
  const { countDown } = setUpReader();
  const [failing, other] = [countDown({ from: 1, step: 0 }), countDown({ from: 1, step: 1 })];
  await assert.rejects(failing, /step size/);
  assert.deepEqual(await other, [1]);
  assert.deepEqual(await countDown({ from: 2, step: 1 }), [2, 1]);
});
