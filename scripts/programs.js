import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');

const running = new Set();
const SIGNALS = ['SIGINT', 'SIGTERM'];

// npm passes a signal only to the shell that runs a script, and Debian's shell does not pass it on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

function endWithChildren(signal) {
  for (const child of running) child.kill(signal);
  process.exit(1);
}

/** Starts a program that is ended when this one is. `exited` resolves to whether it succeeded. */
export function start(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (running.size === 0) for (const signal of SIGNALS) process.on(signal, endWithChildren);
  running.add(child);
  const exited = once(child, 'close').then(([code]) => {
    running.delete(child);
    if (running.size === 0) for (const signal of SIGNALS) process.off(signal, endWithChildren);
    return code === 0;
  });
  return Object.assign(child, { exited });
}

export const node = (args, options) => start(process.execPath, args, options);

// On Windows npm is a batch file, which only a shell runs.
export const npm = (args, options) =>
  start('npm', args, { shell: process.platform === 'win32', ...options });

/** The path of a file in an installed package. */
export const installed = (path) => join(ROOT, 'node_modules', path);

/** Expo's command line, kept from calling Expo's servers. */
export const expo = (args, { env, ...options } = {}) =>
  node([installed('expo/bin/cli'), ...args], {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
