import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';
import { findPostgres } from './programs.js';

const LOCALE = process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8';
const READY = 'ready to accept connections';

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function launch(program, args, options) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'close');
  const endWithParent = () => child.kill('SIGINT');
  process.once('exit', endWithParent);
  await new Promise((ready, failed) => {
    let log = '';
    child.stderr.on('data', function watch(chunk) {
      log += chunk;
      if (!log.includes(READY)) return;
      child.stderr.off('data', watch).resume();
      ready();
    });
    exited.then(() => failed(new Error(`PostgreSQL did not start:\n${log}`)), failed);
  });
  return (signal) => {
    process.off('exit', endWithParent);
    child.kill(signal);
    return exited;
  };
}

/**
 * Runs a private PostgreSQL on loopback. A `folder` is kept and reused (under root, the postgres
 * user must be able to reach it); without one the data is temporary. `settings` are those of
 * postgresql.conf. `restart({ crash, whileDown })` comes back at the same `url`.
 */
export async function startCluster({ folder, settings } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed, or its initdb is not on the PATH.');
  const data = folder ? resolve(folder) : await mkdtemp(join(tmpdir(), 'postgres-cluster-'));
  const options = { ...clusterOwner(), cwd: tmpdir() };

  if (!existsSync(join(data, 'PG_VERSION'))) {
    await mkdir(data, { recursive: true });
    if (options.uid) await chown(data, options.uid, options.gid);
    const flags = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync'];
    const locale = [`--locale=${LOCALE}`, '--lc-messages=C'];
    await promisify(execFile)(join(programs, 'initdb'), [...flags, ...locale, data], options);
  }

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const args = ['-D', data, ...Object.entries(all).map(([name, value]) => `--${name}=${value}`)];
  const start = () => launch(join(programs, 'postgres'), args, options);
  let end = await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart({ crash = false, whileDown } = {}) {
      // SIGQUIT skips the checkpoint, so the next start must recover from the write-ahead log.
      await end(crash ? 'SIGQUIT' : 'SIGINT');
      try {
        await whileDown?.();
      } finally {
        end = await start();
      }
    },
    async stop() {
      await end('SIGINT');
      if (!folder) await rm(data, { recursive: true });
    },
  };
}
