import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { SetupError } from '#platform/setupError.js';

const DEFAULT_FILE = '/etc/activity-group-events.env';

function unquote(value) {
  if (/^'.*'$/.test(value)) return value.slice(1, -1);
  if (/^".*"$/.test(value)) return value.slice(1, -1).replace(/\\(["\\`$])/g, '$1');
  return value.replace(/\\(.)/g, '$1');
}

/** Reads the lines as systemd's EnvironmentFile does. Node's own parser ends a value at a #. */
export const parseSettings = (text) =>
  Object.fromEntries(
    [...text.matchAll(/^[ \t]*(\w+)[ \t]*=(.*)$/gm)].map(([, name, value]) => [
      name,
      unquote(value.trim()),
    ]),
  );

function readSettings(path) {
  try {
    return parseSettings(readFileSync(path, 'utf8'));
  } catch (error) {
    if (error.code !== 'EACCES') throw error;
    throw new SetupError(`${path} cannot be read. Run this command as root.`);
  }
}

/**
 * Unless the environment has the settings, runs this command again with those of the service's file,
 * and exits. It takes a new process, since Node reads NODE_EXTRA_CA_CERTS only as it starts.
 */
export function rerunWithSettingsFile() {
  const { env, argv, execPath } = process;
  if (env.DATABASE_URL !== undefined || !(env.SETTINGS_FILE || existsSync(DEFAULT_FILE))) return;
  const settings = { ...env, DATABASE_URL: '', ...readSettings(env.SETTINGS_FILE || DEFAULT_FILE) };
  process.exit(spawnSync(execPath, argv.slice(1), { env: settings, stdio: 'inherit' }).status ?? 1);
}
