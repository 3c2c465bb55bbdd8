/** A reporter for `node --test`, which has none that writes JSON. */
export default async function* totalsReporter(events) {
  const totals = { passed: 0, failed: 0, skipped: 0 };
  for await (const { type, data } of events) {
    if (!['test:pass', 'test:fail'].includes(type) || data.details.type === 'suite') continue;
    if (data.skip || data.todo) totals.skipped++;
    else totals[type === 'test:pass' ? 'passed' : 'failed']++;
  }
  yield JSON.stringify(totals);
}
