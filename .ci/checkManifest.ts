// Fails if the Android manifest or iOS Info.plist asks for anything that the app does not use.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { AndroidConfig } from 'expo/config-plugins';
import { dependencies } from '../package.json';

const EXPECTED_ANDROID_PERMISSIONS = [
  // NetInfo
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  // The API
  'INTERNET',
  // The photo library prompt requests both on Android 12 and earlier.
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // Haptics
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = ['NSPhotoLibraryUsageDescription'];

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: Record<string, unknown> };
}

function introspectNativeConfig(): NativeConfig {
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  return JSON.parse(json)._internal.modResults;
}

/** Introspection omits the permissions that Gradle merges from libraries, so they are added here. */
async function listMergedPermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest,
): Promise<Set<string>> {
  const libraryManifests = await Promise.all(
    Object.keys(dependencies)
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const permissions = new Set<string>();
  for (const { manifest } of [...libraryManifests, appManifest]) {
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return permissions;
}

async function checkManifest(): Promise<void> {
  const { android, ios } = introspectNativeConfig();
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(
    await listMergedPermissions(android.manifest),
    new Set(EXPECTED_ANDROID_PERMISSIONS),
  );
  assert.equal(
    application.$['android:allowBackup'],
    'false',
    'android:allowBackup must be "false"',
  );
  assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
  console.log('The Android and iOS permissions are the expected ones, and Android backup is off.');
}

void checkManifest();
