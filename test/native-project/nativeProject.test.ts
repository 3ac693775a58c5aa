import plist from '@expo/plist';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { prebuild, XML } from './prebuild';

const { folder, androidLibraries, remove } = await prebuild();
afterAll(remove);

const read = (...path) => readFileSync(join(...path), 'utf8');

describe('Android', async () => {
  const main = join(folder, 'android/app/src/main');
  const manifestAt = async (path) => (await XML.readXMLAsync({ path })).manifest;
  const manifest = await manifestAt(join(main, 'AndroidManifest.xml'));
  const [application] = manifest.application;

  const libraryManifests = await Promise.all(
    androidLibraries
      .map((library) => {
        const gradle = existsSync(join(library, 'build.gradle')) && read(library, 'build.gradle');
        const chosen = /manifest\.srcFile ["'](.+?)["']/.exec(gradle)?.[1];
        return join(library, chosen ?? 'src/main/AndroidManifest.xml');
      })
      .filter(existsSync)
      .map(manifestAt),
  );
  const merged = (...tags) => {
    const all = [manifest, ...libraryManifests]
      .flatMap((each) => tags.flatMap((tag) => each?.[tag] ?? []))
      .map(({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }));
    const removed = all.filter((each) => each['tools:node'] === 'remove').map(({ name }) => name);
    return all.filter(({ name }) => !removed.includes(name));
  };
  const permissions = merged('uses-permission', 'uses-permission-sdk-23');

  test('the app and its libraries ask for these permissions and no other', () => {
    expect([...new Set(permissions.map(({ name }) => name))].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_BLOOD_PRESSURE',
      'health.READ_BODY_FAT',
      'health.READ_HEALTH_DATA_HISTORY',
      'health.READ_HEALTH_DATA_IN_BACKGROUND',
      'health.READ_HEART_RATE',
      'health.READ_SLEEP',
      'health.READ_STEPS',
      'health.READ_WEIGHT',
    ]);
  });

  test('Bluetooth needs no location from Android 12 on, and no hardware is required', () => {
    const valuesOf = (pattern, attribute) =>
      new Set(permissions.filter(({ name }) => pattern.test(name)).map((each) => each[attribute]));

    expect(valuesOf(/LOCATION/, 'android:maxSdkVersion')).toEqual(new Set(['30']));
    expect(valuesOf(/SCAN/, 'android:usesPermissionFlags')).toEqual(new Set(['neverForLocation']));
    expect(merged('uses-feature').filter((each) => each['android:required'] !== 'false')).toEqual(
      [],
    );
  });

  test('Health Connect has its minimum version and its two rationale entries', () => {
    const actions = [...application.activity, ...application['activity-alias']]
      .flatMap((activity) => activity['intent-filter'])
      .map(({ action }) => action[0].$['android:name']);

    expect(actions).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(actions).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
    expect(read(folder, 'android/gradle.properties')).toMatch(/^android.minSdkVersion=26$/m);
  });

  test('neither a cloud backup nor a transfer to a new phone takes the database', async () => {
    const rules = (attribute) => {
      const file = `src/main/res/${application.$[attribute].slice(1)}.xml`;
      const path = androidLibraries.map((library) => join(library, file)).find(existsSync);
      return XML.readXMLAsync({ path });
    };
    const upTo11 = (await rules('android:fullBackupContent'))['full-backup-content'];
    const from12 = (await rules('android:dataExtractionRules'))['data-extraction-rules'];
    const included = [upTo11, ...from12['cloud-backup'], ...from12['device-transfer']].map(
      ({ include }) => include.map(({ $ }) => $.domain),
    );

    expect(application.$['android:allowBackup']).toBe('false');
    expect(included).toEqual([['sharedpref'], ['sharedpref'], ['sharedpref']]);
  });

  test('the alarm sound is bundled', () => {
    expect(existsSync(join(main, 'res/raw/alarm.wav'))).toBe(true);
  });
});

describe('iOS', () => {
  const target = join(folder, 'ios/ActivityBodyTracker');
  const project = read(`${target}.xcodeproj/project.pbxproj`);
  const info = plist.parse(read(target, 'Info.plist'));
  const USAGE_TEXTS = [
    'NSBluetoothAlwaysUsageDescription',
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
  ];

  test('these usage texts ship, in English and German, and no other', () => {
    const german = read(target, 'Supporting/de.lproj/InfoPlist.strings');
    const shipped = Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      // A build phase takes the development client's text out of release builds.
      .filter((key) => !project.includes(`Delete :${key}`));

    expect(shipped.sort()).toEqual(USAGE_TEXTS);
    expect(german.match(/^\w+/gm).sort()).toEqual(USAGE_TEXTS);
    for (const key of USAGE_TEXTS) {
      expect(info[key]).not.toMatch(/PRODUCT_NAME|wants to/);
      expect(german).not.toContain(info[key]);
    }
  });

  test('these entitlements are set, and no other', () => {
    expect({ ...plist.parse(read(target, 'ActivityBodyTracker.entitlements')) }).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('the app adopts the scene life cycle, without which an Xcode 27 build fails at launch', () => {
    expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    expect(read(target, 'AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('the app runs in the background for Bluetooth and for its one task', () => {
    expect(info.UIBackgroundModes.toSorted()).toEqual(['bluetooth-central', 'processing']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('the alarm sound is bundled', () => {
    expect(existsSync(join(target, 'alarm.wav'))).toBe(true);
    expect(project).toContain('alarm.wav in Resources');
  });
});
