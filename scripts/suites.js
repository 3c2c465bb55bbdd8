import { readdirSync } from 'node:fs';
import { availableParallelism, totalmem } from 'node:os';
import { join } from 'node:path';
import { startCluster } from '#testing/postgresCluster.js';
import { findChromium, findFirefox, findPostgres, hasWebKit } from '#testing/programs.js';
import { expo, installed, node, ROOT } from './programs.js';
import { jest, nodeTests, playwright } from './runners.js';

// Each test file or browser has its own server, and on PGlite its own database of some 750 MB.
const MEMORY_PER_CORE = 2e9;
const CORES = Math.max(
  1,
  Math.min(availableParallelism(), Math.floor(totalmem() / MEMORY_PER_CORE)),
);
const MOST_CORES = Math.ceil(CORES * 0.75);

/** One more than there are, since every suite spends some of its time waiting. */
export const CORE_BUDGET = CORES + 1;

const CHROMIUM = { name: 'Chromium', isFound: findChromium };
const FIREFOX = { name: 'Firefox', isFound: findFirefox };
const WEBKIT = { name: 'WebKitWebDriver, Xvfb or the en_GB locale', isFound: hasWebKit };
const POSTGRES = { name: 'PostgreSQL', isFound: findPostgres };

const testsIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

const PACKAGE_TEST = join('scripts', 'package.test.js');

const check = async (child) => ((await child.exited) ? { passed: 1 } : { failed: 1 });

const testServer = (files, databaseUrl, output) =>
  nodeTests(files, {
    filesAtOnce: MOST_CORES + 1,
    env: { TEST_DATABASE_URL: databaseUrl },
    ...output,
  });

async function testOnPostgres(output) {
  const settings = { fsync: 'off', max_connections: 100 * (MOST_CORES + 1) };
  const cluster = await startCluster({ settings });
  const files = testsIn('server').filter((file) => !file.endsWith('.pglite.test.js'));
  return testServer(files, cluster.url, output).finally(cluster.stop);
}

function testOnPglite(output) {
  const files = testsIn('server').filter((file) => !file.endsWith('.postgres.test.js'));
  return testServer(files, '', output);
}

function bundleForPhones(output) {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // Hermes's compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const flags = [...platforms, ...bytecode, '--max-workers', '2', '--output-dir', '.expo/export'];
  const [input, , errors] = output.stdio;
  return check(expo(['export', ...flags], { env: { CI: '1' }, stdio: [input, 'ignore', errors] }));
}

const inEngine = (project, name, needs) => ({
  about: `the main job and payments in ${name}`,
  needs,
  usesWebApp: true,
  run: (output) => playwright([`--project=${project}`, '--workers=1'], output),
});

/**
 * The longest first, which is the order of starting. `cores` is how many a suite keeps busy, if more
 * than one. `run({ stdio })` resolves to `{ passed, flaky, failed, skipped }`, or to some of them.
 */
export const SUITES = {
  browser: {
    about: 'the web app in Chromium',
    needs: CHROMIUM,
    usesWebApp: true,
    cores: MOST_CORES,
    run: (output) => playwright(['--project=chromium', `--workers=${MOST_CORES}`], output),
  },
  pglite: { about: 'the server on PGlite', cores: MOST_CORES, run: testOnPglite },
  postgres: { about: 'the server on PostgreSQL', needs: POSTGRES, cores: 2, run: testOnPostgres },
  phones: {
    about: 'the app under the iOS and Android presets',
    cores: 2,
    run: (output) => jest([], output),
  },
  drill: {
    about: 'a short fault drill',
    needs: POSTGRES,
    run: (output) => check(node(['drill/index.js', '--faults', '6'], output)),
  },
  webkit: inEngine('webkit', 'WebKit', WEBKIT),
  firefox: inEngine('firefox', 'Firefox', FIREFOX),
  package: {
    about: 'the installed tarball',
    usesWebApp: true,
    run: (output) => nodeTests([PACKAGE_TEST], output),
  },
  bundles: { about: 'the bundles for iOS and Android', cores: 2, run: bundleForPhones },
  lint: {
    about: 'ESLint',
    run: (output) => check(node([installed('eslint/bin/eslint.js')], output)),
  },
  format: {
    about: 'Prettier',
    run: (output) => check(node([installed('prettier/bin/prettier.cjs'), '--check', '.'], output)),
  },
  core: { about: 'the shared rules', run: (output) => nodeTests(testsIn('core'), output) },
  scripts: {
    about: 'the import graph, and the test run itself',
    run: (output) =>
      nodeTests(
        testsIn('scripts').filter((file) => file !== PACKAGE_TEST),
        output,
      ),
  },
};
