import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createScene } from '#testing/client.js';
import { eventually } from '#testing/eventually.js';
import { doMainJob } from '#testing/mainJob.js';
import { npm } from './programs.js';

const folder = await mkdtemp(join(tmpdir(), 'installed-package-'));
const quiet = { stdio: ['ignore', 'ignore', 'inherit'] };
assert.ok(await npm(['pack', '--loglevel=error', '--pack-destination', folder], quiet).exited);
const [tarball] = await readdir(folder);
await writeFile(join(folder, 'package.json'), '{}');
const install = ['install', '--prefer-offline', '--no-audit', '--no-fund', `./${tarball}`];
assert.ok(await npm(install, { ...quiet, cwd: folder }).exited);

const program = join(folder, 'node_modules/.bin/activity-group-events');
const demo = spawn(program, ['demo', '--port', '0'], { cwd: folder });
const exited = once(demo, 'close');
after(async () => {
  demo.kill();
  await exited;
  await rm(folder, { recursive: true });
});
let output = '';
for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (chunk) => (output += chunk));
const url = await eventually(
  () => /running at (\S+)/.exec(output)?.[1] ?? assert.fail(output),
  180_000,
);

test('installed outside the checkout, the program does the main job', async () => {
  await doMainJob(createScene(url));
});

test('it serves the web app, with every script, font and picture that the page names', async () => {
  const page = await fetch(`${url}/discover`, { headers: { accept: 'text/html' } });
  const named = (text, pattern) => [...text.matchAll(pattern)].map(([, path]) => path);
  const html = await page.text();
  const files = named(html, /(?:src|href)="(\/.+?)"/g);
  const [script] = named(html, /<script[^>]* src="(.+?)"/g);
  const code = await (await fetch(url + script)).text();
  const later = named(code, /"(\/(?:assets|_expo)\/[^"]+\.(?:png|js))"/g);
  assert.ok(files.some((path) => path.endsWith('.woff2')));
  assert.ok(later.some((path) => path.endsWith('.js')));
  for (const path of [...files, ...later]) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  }
});

test('it carries every file that putting it live needs', async () => {
  const installed = join(folder, 'node_modules/activity-group-events/deploy');
  assert.deepEqual(await readdir(installed), await readdir(new URL('../deploy', import.meta.url)));
});

test('it carries no tests, and brings in nothing that only builds the app', async () => {
  const files = await readdir(join(folder, 'node_modules/activity-group-events'), {
    recursive: true,
  });
  assert.deepEqual(
    files.filter((file) => /\.test\.js$|^server.(testing|permissions)/.test(file)),
    [],
  );
  assert.ok(!(await readdir(join(folder, 'node_modules'))).includes('expo'));
});
