import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { mergeAndroidPermissions } from './androidPermissions';
import { listAndroidLibraryDirectories } from './autolinking';
import { inspectNativeProjects } from './prebuild';

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];
const ALLOWED_IOS_USAGE_KEYS = ['NSAlarmKitUsageDescription'];
const PREBUILD_TIMEOUT_MS = 180_000;

async function readGeneratedConfig(directory: string) {
  const appDirectory = path.join(directory, 'android/app');
  const libraryDirectories = listAndroidLibraryDirectories();
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(appDirectory, 'src/main/AndroidManifest.xml'),
  );
  const readPlist = (name: string): Record<string, unknown> =>
    plist.parse(readFileSync(path.join(directory, 'ios/Duskwell', name), 'utf8'));
  return {
    manifest,
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(manifest),
    releasePermissions: await mergeAndroidPermissions(appDirectory, libraryDirectories, 'release'),
    debugPermissions: await mergeAndroidPermissions(appDirectory, libraryDirectories, 'debug'),
    infoPlist: readPlist('Info.plist'),
    entitlements: readPlist('Duskwell.entitlements'),
  };
}

let generated: Awaited<ReturnType<typeof readGeneratedConfig>>;

beforeAll(async () => {
  generated = await inspectNativeProjects(readGeneratedConfig);
}, PREBUILD_TIMEOUT_MS);

describe('Android', () => {
  test('a release build has exactly the allowed permissions', () => {
    expect(generated.releasePermissions).toEqual(ALLOWED_ANDROID_PERMISSIONS);
  });

  test('a debug build keeps INTERNET for Metro', () => {
    expect(generated.debugPermissions).toContain('android.permission.INTERNET');
  });

  test('backup is disabled', () => {
    expect(generated.application.$['android:allowBackup']).toBe('false');
  });

  test('device transfer follows the secure-store rules, which omit the log database', () => {
    expect(generated.application.$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  test('Firebase Messaging does not initialize itself', () => {
    expect(
      AndroidConfig.Manifest.getMainApplicationMetaDataValue(
        generated.manifest,
        'firebase_messaging_auto_init_enabled',
      ),
    ).toBe('false');
  });

  test('media playback is the only foreground service', () => {
    const services = generated.application.service ?? [];
    expect(services.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });

  test('the activity rotates', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(generated.manifest);
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('iOS', () => {
  test('Info.plist has exactly the allowed usage descriptions', () => {
    const usageKeys = Object.keys(generated.infoPlist).filter((key) =>
      key.includes('UsageDescription'),
    );
    expect(usageKeys).toEqual(ALLOWED_IOS_USAGE_KEYS);
  });

  test('audio is the only background mode', () => {
    expect(generated.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('the app has no entitlements, such as remote push', () => {
    expect(Object.keys(generated.entitlements)).toEqual([]);
  });

  test('an iPad supports all four orientations', () => {
    expect(generated.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('the interface style is dark', () => {
    expect(generated.infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});
