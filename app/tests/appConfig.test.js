import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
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

const LIBRARIES = Object.keys(require('../package.json').dependencies).map((name) =>
  join(APP, '../node_modules', name),
);

/** Gradle adds these to the app's own. */
function permissionsOfLibraries() {
  return LIBRARIES.flatMap((library) => {
    const path = join(library, 'android/src/main/AndroidManifest.xml');
    if (!existsSync(path)) return [];
    const uses = readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g);
    return [...uses].map(([, permission]) => permission);
  });
}

const PURPOSE_OF_API = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CMMotionActivityManager: 'NSMotionUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  AVAudioRecorder: 'NSMicrophoneUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  EKEventStore: 'NSCalendarsUsageDescription',
};

/** The App Store refuses an upload that links one of those APIs and gives no purpose for it. */
function purposesOfLibraries() {
  const code = LIBRARIES.map((library) => join(library, 'ios'))
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.(swift|mm?)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  return Object.entries(PURPOSE_OF_API).flatMap(([api, key]) => (code.includes(api) ? key : []));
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
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    test('every sensitive API that a library links has its purpose', () => {
      expect([...asked].sort()).toEqual(purposesOfLibraries().sort());
    });

    test('the app has a scene, without which a build by Xcode 27 stops at launch', () => {
      const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
      expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
        { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
      ]);
    });

    test('the system may run the background poll', () => {
      expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
      expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    });

    test('a build without an HTTPS server has no entitlement', () => {
      expect(nativeSettings('http://127.0.0.1:3000').ios.entitlements).toEqual({});
    });

    test('the permissions are those for which the manual gives a reason', () => {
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
