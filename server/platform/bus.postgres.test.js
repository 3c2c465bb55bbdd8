import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openTestEngine } from '#testing/databases.js';
import { createBus, hintedIds } from './bus.js';
import { createDatabase } from './database/index.js';
import { connectPostgres } from './database/postgres.js';
import { sql } from './sql.js';

const engine = await openTestEngine();
const otherEngine = connectPostgres(engine.url);
const buses = await Promise.all([engine, otherEngine].map((each) => createBus(each, console)));
after(async () => {
  await Promise.all(buses.map((bus) => bus.close()));
  await otherEngine.close();
  await engine.close();
});

/** Publishes a hint for so many rows. Resolves to its `ids`, and to what each process heard. */
async function hintFor(count) {
  const { ids } = await createDatabase(engine).one(sql`
    select ${hintedIds(sql`gen_random_uuid()`)} as ids from generate_series(1, ${count}::int)`);
  const heard = buses.map((bus) => {
    const hints = [];
    bus.subscribe(`rows ${count}`, (some) => hints.push(some));
    return new Promise((resolve) =>
      bus.subscribe(`end ${count}`, (end) => end && resolve([...hints])),
    );
  });
  buses[0].publish(`rows ${count}`, ids);
  buses[0].publish(`end ${count}`, 'end');
  return { ids, heard: await Promise.all(heard) };
}

test('every process hears each id of a hint that takes several messages', async () => {
  const { ids, heard } = await hintFor(1000);
  assert.equal(ids.length, 1000);
  for (const hints of heard) assert.deepEqual(hints.flat().filter(Boolean), ids);
});

test('a hint for no rows asks nobody to look at everything', async () => {
  assert.deepEqual((await hintFor(0)).ids, []);
});

test('a hint for a crowd names nobody, and every process looks at everything', async () => {
  const { heard } = await hintFor(100_000);
  for (const hints of heard) assert.deepEqual(new Set(hints), new Set([null]));
});
