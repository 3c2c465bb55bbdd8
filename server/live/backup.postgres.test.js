import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { test } from 'node:test';
import { connectPostgres } from '#platform/database/postgres.js';
import { createPostgresDatabase } from '#testing/databases.js';
import { liveEnvironment } from '#testing/live.js';
import { runProgram } from '#testing/process.js';
import { findPostgres } from '#testing/programs.js';

test('a dump restores, only the newest ten stay, and one that fails removes nothing', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'dumps-'));
  const databases = [await createPostgresDatabase(), await createPostgresDatabase()];
  const [original, copy] = databases.map(({ url }) => connectPostgres(url));
  t.after(async () => {
    await Promise.all([original.close(), copy.close(), rm(folder, { recursive: true })]);
    for (const { drop } of databases) await drop();
  });
  await original.script(`create table clubs as select 'Sample Five' as name`);
  const old = Array.from({ length: 10 }, (_, day) => `clubs-2020011${day}T033000Z.dump`);
  for (const name of [...old, 'mine.dump']) await writeFile(join(folder, name), '');
  const backUp = (url) =>
    runProgram(['backup', folder], {
      ...liveEnvironment(url, { url: 'smtp://127.0.0.1' }),
      PATH: findPostgres() + delimiter + process.env.PATH,
    });

  const failed = await backUp(`${databases[0].url}_typo`);
  assert.equal(failed.code, 1);
  assert.match(failed.output, /^No dump was made.*does not exist/s);
  assert.deepEqual(await readdir(folder), [...old, 'mine.dump']);

  const [, path] = /^Wrote (.*)/.exec((await backUp(databases[0].url)).output);
  const kept = (await readdir(folder)).filter((name) => !path.endsWith(name));
  assert.deepEqual(kept, [...old.slice(1), 'mine.dump']);
  assert.equal((await stat(path)).mode & 0o077, 0);
  execFileSync(join(findPostgres(), 'pg_restore'), ['--dbname', databases[1].url, path]);
  assert.equal((await copy.query('select name from clubs')).records[0].name, 'Sample Five');
});
