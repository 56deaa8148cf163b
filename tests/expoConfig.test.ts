import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';

interface Resolved {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
}

const printed = execSync('npx expo config --type introspect --json', {
  cwd: 'mobile',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
});
const { android, ios } = JSON.parse(printed)._internal.modResults as Resolved;

const androidPermissions = (areRemoved: boolean) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === areRemoved)
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
    .sort();

// The manifest of expo-notifications adds POST_NOTIFICATIONS and RECEIVE_BOOT_COMPLETED when the app is built.
test('Android asks for what the features need, and no more', () => {
  expect(androidPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(androidPermissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_CONTACTS',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS explains each thing that it asks for, and asks for no more', () => {
  const usages = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usages)).toEqual({
    NSContactsUsageDescription: expect.stringContaining('add as leads'),
    NSLocalNetworkUsageDescription: expect.stringContaining('server'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('only if you agree'),
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(ios.entitlements).toEqual({});
});
