import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createDatabase } from '#platform/database/index.js';
import { connectPostgres } from '#platform/database/postgres.js';
import { eventually } from '#testing/eventually.js';
import { audit, countUnfinished } from './audit.js';
import { FAULTS } from './faults.js';
import { startSite } from './site.js';
import { createTraffic } from './traffic.js';

// Keeps a run inside the quotas of a live server, and shorter than a hold.
const MAX_FAULTS = 50;
// Three failed tries of a mail are 1 + 2 + 4 minutes apart.
const SETTLE_MS = 9 * 60_000;

const { values } = parseArgs({ options: { faults: { type: 'string', default: '20' } } });
const faultCount = Number(values.faults);
if (!(faultCount >= 1 && faultCount <= MAX_FAULTS)) {
  console.error(`--faults takes a number from 1 to ${MAX_FAULTS}.`);
  process.exit(1);
}

async function causeFaults(site, traffic) {
  for (let n = 0; n < faultCount; n++) {
    await traffic.progress(randomInt(100, 400));
    const [name, cause] = FAULTS[n % FAULTS.length];
    const asking = sleep(randomInt(300)).then(traffic.askForCode);
    const recovering = cause(site).then(async () => {
      const endedAt = Date.now();
      await site.healthy();
      console.log(`${n + 1}. ${name}: healthy ${Date.now() - endedAt} ms after it was over`);
    });
    await Promise.all([asking, recovering]);
  }
}

async function runDrill(site) {
  const traffic = await createTraffic(site);
  const faults = new AbortController();
  await Promise.all([
    traffic.playUntil(faults.signal),
    causeFaults(site, traffic).finally(() => faults.abort()),
  ]);
  console.log(`${traffic.tally.repeats} of ${traffic.tally.attempts} calls had to be repeated.`);

  console.log('Waiting for the servers to finish their mail and refunds, for a minute or a few.');
  const engine = connectPostgres(site.cluster.url);
  const db = createDatabase(engine);
  try {
    await eventually(async () => assert.equal(await countUnfinished(db), 0), SETTLE_MS);
    return await audit(db, site, traffic.acknowledged);
  } finally {
    await engine.close();
  }
}

process.once('SIGTERM', () => process.exit(1));
const site = await startSite();
try {
  for (const [claim, count, broken] of await runDrill(site)) {
    const holds = count > 0 && broken.length === 0;
    console.log(`${holds ? 'ok    ' : 'FAILED'} ${count - broken.length} of ${count} ${claim}`);
    for (const item of broken.slice(0, 5)) console.log(`       ${JSON.stringify(item)}`);
    if (!holds) process.exitCode = 1;
  }
} catch (error) {
  const grave = site
    .logs()
    .split('\n')
    .filter((line) => /"level":"(error|fatal)"/.test(line));
  console.error(`${grave.slice(-10).join('\n')}\n`, error);
  process.exitCode = 1;
}
await site.stop();
process.exit();
