import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import './install.js';
import { node } from './programs.js';
import { sideBySide } from './sideBySide.js';

const { CORE_BUDGET, SUITES } = await import('./suites.js');

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => Object.hasOwn(SUITES, name))) {
  console.error('Usage: npm test -- [suite …]');
  for (const [name, { about }] of Object.entries(SUITES)) {
    console.error(`  ${name.padEnd(10)}${about}`);
  }
  process.exit(chosen.includes('--help') ? 0 : 1);
}

const logs = mkdtempSync(join(tmpdir(), 'test-output-'));

/** One suite prints as it goes. Several write to files, each printed whole when its suite ends. */
async function runSuite(name) {
  const { about, needs, run } = SUITES[name];
  if (needs && !needs.isFound()) return { skipped: 1, note: `${needs.name} was not found` };
  const log = chosen.length > 1 && join(logs, `${name}.log`);
  const output = log ? openSync(log, 'a') : 'inherit';
  console.log(`Starting ${name}: ${about}${log ? `, into ${log}` : ''}`);
  const startedAt = Date.now();
  const totals = await run({ stdio: ['ignore', output, output] }).catch((error) => {
    console.error(name, error);
    return { failed: 1 };
  });
  if (log) console.log(`\n== ${name}: ${about}\n${readFileSync(log, 'utf8')}`);
  return { ...totals, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

// Once and first, since several suites read it. If this fails, so will they.
if (chosen.some((name) => SUITES[name].usesWebApp)) await node(['scripts/build-web.js']).exited;

const names = Object.keys(SUITES).filter((name) => chosen.includes(name));
const results = {};
await sideBySide(
  names.map((name) => ({
    cores: SUITES[name].cores ?? 1,
    run: async () => (results[name] = await runSuite(name)),
  })),
  CORE_BUDGET,
);
rmSync(logs, { recursive: true });

const total = { passed: 0, failed: 0, skipped: 0 };
const summary = [];
for (const name of names) {
  const { passed = 0, flaky = 0, failed = 0, skipped = 0, note, seconds } = results[name];
  total.passed += passed;
  total.failed += failed;
  total[process.env.CI ? 'failed' : 'skipped'] += skipped;
  const outcome = failed > 0 ? 'FAILED' : skipped > 0 ? 'SKIPPED' : 'ok';
  const details = note ?? `${passed} of ${passed + failed + skipped} in ${seconds} s`;
  const doubt = flaky > 0 ? `, ${flaky} only at the second try` : '';
  summary.push(`${name.padEnd(10)}${outcome.padEnd(9)}${details}${doubt}`);
}

console.log(`\n${summary.join('\n')}\n`);
const skips = total.skipped > 0 ? `, ${total.skipped} skipped` : '';
console.log(`${total.passed} passed, ${total.failed} failed${skips}`);
process.exitCode = total.failed > 0 ? 1 : 0;
