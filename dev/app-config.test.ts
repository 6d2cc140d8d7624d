import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { spawnExpo } from './expo-cli';

let manifest;
let infoPlist;

// Introspection runs every config plugin against Expo's native templates.
beforeAll(async () => {
  const expo = spawnExpo(['config', '--type', 'introspect', '--json'], {
    projectDirectory: fileURLToPath(new URL('../apps/mobile', import.meta.url)),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const { android, ios } = JSON.parse(await text(expo.stdout))._internal.modResults;
  manifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

test('Android asks only for the camera, the network and vibration', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissions.toSorted()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the camera', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSCameraUsageDescription']);
});

test('iOS refuses plain HTTP to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
