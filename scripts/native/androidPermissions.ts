import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

type BuildType = 'debug' | 'release';

/**
 * Permissions in the manifests of Maven artifacts, which are not in node_modules.
 * A library inherits them when its build file names the artifact.
 */
const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.biometric:biometric': [
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  'androidx.media3:media3-exoplayer': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
  ],
  'com.android.billingclient:billing': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'com.android.vending.BILLING',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

function listMavenPermissions(libraryDirectory: string): string[] {
  const buildScript = ['build.gradle', 'build.gradle.kts']
    .map((name) => path.join(libraryDirectory, name))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  return Object.entries(MAVEN_PERMISSIONS).flatMap(([artifact, permissions]) =>
    buildScript.includes(artifact) ? permissions : [],
  );
}

/**
 * Returns the sorted permissions of a build, following Gradle's manifest merger: the app overrides
 * its libraries, a build type overrides `main`, and `tools:node="remove"` deletes a permission.
 */
export async function mergeAndroidPermissions(
  appDirectory: string,
  libraryDirectories: string[],
  buildType: BuildType,
): Promise<string[]> {
  const permissions = new Set(libraryDirectories.flatMap(listMavenPermissions));
  const manifestFiles = [...libraryDirectories, appDirectory]
    .flatMap((directory) =>
      ['main', buildType].map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
    )
    .filter((file) => existsSync(file));

  for (const file of manifestFiles) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
    const elements = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
