import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP, installed, node } from './programs.js';

// Each runs a test runner, and resolves to `{ passed, flaky, failed, skipped }` from its own report.
// `options` are those of its process.

const FILE_TIMEOUT_MS = 15 * 60_000;

async function countTests(launch, totalsOf) {
  const folder = await mkdtemp(join(tmpdir(), 'test-report-'));
  const report = join(folder, 'report.json');
  try {
    const succeeded = await launch(report).exited;
    const totals = totalsOf(JSON.parse(await readFile(report, 'utf8')));
    // A runner that broke, or found no test, has failed whatever it counted.
    return { ...totals, failed: Math.max(totals.failed, succeeded && totals.passed > 0 ? 0 : 1) };
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function nodeTests(files, { filesAtOnce = 1, ...options }) {
  const flags = (report) => [
    '--test',
    `--test-concurrency=${filesAtOnce}`,
    `--test-timeout=${FILE_TIMEOUT_MS}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=./scripts/totalsReporter.js', `--test-reporter-destination=${report}`],
  ];
  return countTests(
    (report) => node([...flags(report), ...files], options),
    (totals) => totals,
  );
}

export const playwright = (flags, { env, ...options }) =>
  countTests(
    (report) =>
      node([installed('@playwright/test/cli.js'), 'test', '--reporter=list,json', ...flags], {
        env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
        ...options,
      }),
    ({ stats: { expected, flaky, unexpected, skipped } }) => ({
      passed: expected + flaky,
      flaky,
      failed: unexpected,
      skipped,
    }),
  );

export const jest = (flags, options) =>
  countTests(
    (report) =>
      node([installed('jest/bin/jest.js'), '--json', `--outputFile=${report}`, ...flags], {
        cwd: APP,
        ...options,
      }),
    (totals) => ({
      passed: totals.numPassedTests,
      failed: totals.numFailedTests,
      skipped: totals.numPendingTests + totals.numTodoTests,
    }),
  );
