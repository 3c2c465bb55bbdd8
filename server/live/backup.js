import { execFile } from 'node:child_process';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { splitPassword } from '#platform/logins.js';
import { SetupError } from '#platform/setupError.js';
import { readConfig } from '../config.js';

const KEPT = 10;
const DUMP = /^clubs-\d{8}T\d{6}Z\.dump$/;

/** The password goes by the environment, since every user can read a command line. */
async function dump(databaseUrl, path) {
  const { address, password = process.env.PGPASSWORD } = splitPassword(databaseUrl);
  const args = ['--format=custom', '--no-password', '--file', path, address];
  const env = { ...process.env, PGPASSWORD: password };
  await promisify(execFile)('pg_dump', args, { env }).catch(({ code, stderr }) => {
    const why = code === 'ENOENT' ? 'pg_dump is missing. Install postgresql-client.' : stderr;
    throw new SetupError(`No dump was made. ${why.trim()}`);
  });
}

/** A dump gets its name only once it is whole, and only then do older ones go. */
export async function run(args) {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length !== 1) throw new SetupError('Give backup one folder. See --help.');
  const [folder] = positionals;
  const { databaseUrl } = readConfig(process.env);
  const path = join(folder, `clubs-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.dump`);
  const draft = `${path}.partial`;

  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(draft, '', { mode: 0o600 });
  try {
    await dump(databaseUrl, draft);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  const dumps = (await readdir(folder)).filter((name) => DUMP.test(name)).sort();
  for (const name of dumps.slice(0, -KEPT)) await rm(join(folder, name));
  console.log(`Wrote ${path}`);
}
