import './install.js';

const { SUITES } = await import('./suites.js');

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!chosen.every((name) => Object.hasOwn(SUITES, name))) {
  console.error('Usage: npm test -- [suite …]');
  for (const [name, { about }] of Object.entries(SUITES)) {
    console.error(`  ${name.padEnd(10)}${about}`);
  }
  process.exit(chosen.includes('--help') ? 0 : 1);
}

async function runSuite({ needs, run }) {
  if (needs && !needs.isFound()) return { skipped: 1, note: `${needs.name} was not found` };
  return run().catch((error) => {
    console.error(error);
    return { failed: 1 };
  });
}

const total = { passed: 0, failed: 0, skipped: 0 };
const summary = [];
for (const name of chosen) {
  console.log(`\n== ${name}: ${SUITES[name].about}`);
  const startedAt = Date.now();
  const { passed = 0, flaky = 0, failed = 0, skipped = 0, note } = await runSuite(SUITES[name]);
  total.passed += passed;
  total.failed += failed;
  total[process.env.CI ? 'failed' : 'skipped'] += skipped;
  const outcome = failed > 0 ? 'FAILED' : skipped > 0 ? 'SKIPPED' : 'ok';
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  const details = note ?? `${passed} of ${passed + failed + skipped} in ${seconds} s`;
  const doubt = flaky > 0 ? `, ${flaky} only at the second try` : '';
  summary.push(`${name.padEnd(10)}${outcome.padEnd(9)}${details}${doubt}`);
}

console.log(`\n${summary.join('\n')}\n`);
const skips = total.skipped > 0 ? `, ${total.skipped} skipped` : '';
console.log(`${total.passed} passed, ${total.failed} failed${skips}`);
process.exitCode = total.failed > 0 ? 1 : 0;
