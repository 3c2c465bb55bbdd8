import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const APP = dirname(require.resolve('../package.json'));

/** The manifest, property list and entitlements that `expo prebuild` would write. */
function nativeSettings(serverUrl) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const settings = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: serverUrl };
  const env = { ...process.env, ...settings };
  return JSON.parse(execFileSync(process.execPath, command, { cwd: APP, env }))._internal
    .modResults;
}

/** Gradle adds these to the app's own. */
function permissionsOfLibraries() {
  return Object.keys(require('../package.json').dependencies).flatMap((name) => {
    const path = join(APP, '../node_modules', name, 'android/src/main/AndroidManifest.xml');
    if (!existsSync(path)) return [];
    const uses = readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g);
    return [...uses].map(([, permission]) => permission);
  });
}

const { android, ios } = nativeSettings('https://club.example.org');
const manual = readFileSync(join(APP, '../docs/phone.md'), 'utf8');
const withReasons = (pattern) =>
  manual.split('## Permissions')[1].split('\n\n')[1].match(pattern).sort();

const tests = {
  android() {
    const { 'uses-permission': uses, application } = android.manifest.manifest;
    const names = (entries) => entries.map(({ $ }) => $['android:name']);

    test('the permissions are those for which the manual gives a reason', () => {
      const blocked = names(uses.filter(({ $ }) => $['tools:node'] === 'remove'));
      const asked = [...new Set([...names(uses), ...permissionsOfLibraries()])]
        .filter((name) => !blocked.includes(name))
        .map((name) => name.split('.').at(-1));
      expect(asked.sort()).toEqual(withReasons(/(?<=`)[A-Z_]+(?=`)/g));
    });

    test('a build for an HTTPS server opens its links, and refuses plain HTTP', () => {
      const links = application[0].activity[0]['intent-filter'].at(-1);
      expect(links.$['android:autoVerify']).toBe('true');
      expect(new Set(links.data.map(({ $ }) => $['android:host']))).toEqual(
        new Set(['club.example.org']),
      );
      expect(application[0].$['android:usesCleartextTraffic']).toBe('false');
    });
  },

  ios() {
    test('the permissions are those for which the manual gives a reason', () => {
      const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
      expect(asked.sort()).toEqual(withReasons(/NS\w+UsageDescription/g));
    });

    test('a build for an HTTPS server is entitled to open its links, and to nothing else', () => {
      expect(ios.entitlements).toEqual({
        'com.apple.developer.associated-domains': ['applinks:club.example.org'],
      });
    });
  },
};

tests[process.env.EXPO_OS]();
