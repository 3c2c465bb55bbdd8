import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { startCluster } from '#testing/postgresCluster.js';
import { findChromium, findPostgres } from '#testing/programs.js';
import { APP, expo, installed, node, ROOT } from './programs.js';

// Each test file runs its own server, and on PGlite its own database of some 750 MB.
const FILES_AT_ONCE = Math.min(availableParallelism(), 4);
const FILE_TIMEOUT_MS = 15 * 60_000;

const CHROMIUM = { name: 'Chromium', isFound: findChromium };
const POSTGRES = { name: 'PostgreSQL', isFound: findPostgres };

const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

const check = async (child) => ((await child.exited) ? { passed: 1 } : { failed: 1 });

/** Shows a test runner's output, and reads its totals with `pattern`, from the last `marker` on. */
async function countTests(launch, { marker, pattern }) {
  const child = launch({ stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk)).pipe(process.stdout, { end: false });
  }
  const succeeded = await child.exited;
  const totals = stripVTControlCharacters(output).split(marker).at(-1);
  const count = (outcome) => Number(pattern(outcome).exec(totals)?.[1] ?? 0);
  const [passed, failed, skipped, flaky] = ['pass', 'fail', 'skip', 'flaky'].map(count);
  return {
    passed: passed + flaky,
    flaky,
    skipped,
    failed: Math.max(failed, succeeded && passed > 0 ? 0 : 1),
  };
}

function nodeTests(files, env) {
  const flags = [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${FILES_AT_ONCE}`,
    `--test-timeout=${FILE_TIMEOUT_MS}`,
  ];
  return countTests((options) => node([...flags, ...files], { env, ...options }), {
    marker: /^ℹ tests /m,
    pattern: (outcome) => new RegExp(`^ℹ ${outcome}\\w* (\\d+)`, 'm'),
  });
}

async function testOnPostgres() {
  const cluster = await startCluster({ settings: { fsync: 'off', max_connections: 300 } });
  return nodeTests(testsIn('server'), { TEST_DATABASE_URL: cluster.url }).finally(cluster.stop);
}

function testOnPglite() {
  const files = testsIn('server').filter((file) => !file.endsWith('.postgres.test.js'));
  return nodeTests(files, { TEST_DATABASE_URL: '' });
}

const testInBrowser = () =>
  countTests((options) => node([installed('@playwright/test/cli.js'), 'test'], options), {
    marker: /^Running \d+ test/m,
    pattern: (outcome) => new RegExp(`^ {2}(\\d+) ${outcome}`, 'm'),
  });

const testAsPhones = () =>
  countTests((options) => node([installed('jest/bin/jest.js')], { cwd: APP, ...options }), {
    marker: /^Tests: /m,
    pattern: (outcome) => new RegExp(`(\\d+) ${outcome}`),
  });

function bundleForPhones() {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const flags = [...platforms, ...bytecode, '--output-dir', '.expo/export'];
  return check(
    expo(['export', ...flags], { env: { CI: '1' }, stdio: ['ignore', 'ignore', 'inherit'] }),
  );
}

/** In the order of running. `run` resolves to `{ passed, flaky, failed, skipped }`, or to some of them. */
export const SUITES = {
  lint: { about: 'ESLint', run: () => check(node([installed('eslint/bin/eslint.js')])) },
  format: {
    about: 'Prettier',
    run: () => check(node([installed('prettier/bin/prettier.cjs'), '--check', '.'])),
  },
  core: { about: 'the shared rules', run: () => nodeTests(testsIn('core')) },
  pglite: { about: 'the server on PGlite', run: testOnPglite },
  postgres: { about: 'the server on PostgreSQL', needs: POSTGRES, run: testOnPostgres },
  browser: { about: 'the web app in Chromium', needs: CHROMIUM, run: testInBrowser },
  phones: { about: 'the app under the iOS and Android presets', run: testAsPhones },
  bundles: { about: 'the bundles for iOS and Android', run: bundleForPhones },
  drill: {
    about: 'a short fault drill',
    needs: POSTGRES,
    run: () => check(node(['drill/index.js', '--faults', '5'])),
  },
  package: { about: 'the installed tarball', run: () => nodeTests(['scripts/package.test.js']) },
};
