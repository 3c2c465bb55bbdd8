import { parseArgs } from 'node:util';
import { readConfig } from '../../config.js';
import { loadProcessor } from '../paymentModule.js';
import { checkDatabase } from './database.js';
import { Fault } from './fault.js';
import { checkMail } from './mail.js';
import { checkAddress, checkPictures, checkServer, checkSocket } from './web.js';

async function checkPayments(config) {
  const processor = await loadProcessor(config).catch(({ message }) => {
    throw new Fault({ cause: message, remedy: 'Correct the module, or its path.' });
  });
  return processor ? 'The card processor’s module loads.' : 'Selling by card is off.';
}

/** Each resolves to what it saw, or throws a Fault. One that `needs` another is tried only after it. */
const CHECKS = [
  { name: 'Database', check: checkDatabase },
  { name: 'Mail', check: checkMail },
  { name: 'Payments', check: checkPayments },
  { name: 'Server', check: checkServer },
  { name: 'Address', check: checkAddress },
  { name: 'Socket', check: checkSocket, needs: 'Address' },
  { name: 'Pictures', check: checkPictures, needs: 'Address' },
];

const print = (mark, ...lines) =>
  console.log(mark.padEnd(7) + lines.filter(Boolean).join(`\n${''.padEnd(7)}`));

export async function run(args) {
  parseArgs({ args });
  const config = readConfig(process.env);
  const failed = [];
  for (const { name, check, needs } of CHECKS) {
    if (failed.includes(needs)) {
      print('-', `${name}: Not tried, because of the fault under ${needs}.`);
      continue;
    }
    try {
      print('ok', `${name}: ${await check(config)}`);
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
      print(
        'FAULT',
        `${name}: ${error.message}`,
        error.remedy,
        error.detail && `(${error.detail})`,
      );
      failed.push(name);
    }
  }
  console.log(
    failed.length > 0
      ? '\nMend the first fault first. After a change of settings, restart the server.'
      : `\nAll is well. Open ${config.publicUrl} and sign in.`,
  );
  // A payment module may have left something running.
  process.exit(failed.length > 0 ? 1 : 0);
}
