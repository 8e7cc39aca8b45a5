import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

let androidManifest;
let iosResults;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  androidManifest = android.manifest.manifest;
  iosResults = ios;
});

function listPermissions() {
  return androidManifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

test('the Android manifest requests no permission', () => {
  expect(listPermissions().filter(({ isBlocked }) => !isBlocked)).toEqual([]);
});

test.each(['INTERNET', 'SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'the Android manifest blocks %s, so that no library can add it',
  (permission) => {
    expect(listPermissions()).toContainEqual({ name: `android.permission.${permission}`, isBlocked: true });
  },
);

test('the Android manifest disables cloud backup', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Info.plist has no usage description', () => {
  expect(Object.keys(iosResults.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([]);
});

test('the iOS app has no entitlement', () => {
  expect(iosResults.entitlements).toEqual({});
});
