// Runs before anything is installed, so it imports only Node's own modules.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './programs.js';

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));
// npm writes this list last, so an install that was cut short has none.
const INSTALLED = 'node_modules/.package-lock.json';

function fail(message) {
  console.error(message);
  process.exit(1);
}

function isInstalled() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const present = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) => !path || optional || present[path]?.version === version,
  );
}

const oldest = readJson('package.json').engines.node.replace('>=', '');
if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
  fail(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
}

if (!isInstalled()) {
  console.log('Installing the packages. This takes a minute or two, once.');
  // Without scripts, so that a web build that fails in `prepare` cannot undo the install.
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  if (!(await npm(['ci', ...flags]).exited)) fail('The packages could not be installed.');
}
