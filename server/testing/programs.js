import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

// Debian and Ubuntu keep the server's programs off the PATH, in a folder for each version.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The full path of the first of the programs that is on the PATH, or undefined. */
const findOnPath = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find((path) => existsSync(path));

/** The headless shell comes first: it draws no window around each page, which takes far less CPU. */
export const findChromium = () =>
  findOnPath('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');

/** The folder that holds initdb, postgres and pg_dump, or undefined. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const initdb =
    findOnPath('initdb') ??
    versions
      .sort((a, b) => b - a)
      .map((version) => join(DEBIAN_POSTGRES, version, 'bin', 'initdb'))
      .find((path) => existsSync(path));
  return initdb && dirname(realpathSync(initdb));
}

/** Debian keeps it off the PATH of all but root. */
export const findExim = () =>
  ['/usr/sbin/exim4', '/usr/sbin/exim'].find((path) => existsSync(path));

export const findFirefox = () => findOnPath('firefox-esr', 'firefox');

export const findWebKitDriver = () => findOnPath('WebKitWebDriver');

export const findXvfb = () => findOnPath('Xvfb');

/** WebKit needs a display, and takes its language from a locale of the system. */
export const hasWebKit = () =>
  Boolean(findWebKitDriver() && findXvfb()) &&
  execFileSync('locale', ['-a']).includes('en_GB.utf8');
