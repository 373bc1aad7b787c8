import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP_SCHEME, LANGUAGES, PUSH_CHANNEL } from '@hereabouts/common';
import { beforeAll, describe, expect, test } from 'vitest';
import { ROOT } from '../support/expo';
import { generateProjects, mergedPermissions } from './native-projects';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  // Up to Android 9, the picker does not open the camera without it.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never shown: see app.config.ts.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

describe('a build given only its server', () => {
  let app: Awaited<ReturnType<typeof generateProjects>>;
  beforeAll(async () => {
    app = await generateProjects('plain');
  });

  test('asks Android for the allowed permissions and no more, its libraries included', async () => {
    expect(await mergedPermissions(app.manifest)).toEqual(ANDROID_PERMISSIONS);
  });

  test('asks iOS for the allowed permissions and no more, in our words and every language', () => {
    expect(
      Object.keys(app.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(IOS_PROMPTS);
    expect(app.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(app.entitlements).toEqual({});

    for (const key of IOS_PROMPTS) {
      const wordings = LANGUAGES.map(
        (language) =>
          app
            .read(`ios/Hereabouts/Supporting/${language}.lproj/InfoPlist.strings`)
            .match(`${key}"? = "(.+)";`)[1],
      );
      expect(new Set(wordings).size).toBe(LANGUAGES.length);
      expect(wordings).toContain(app.infoPlist[key]);
    }
  });

  test('allows neither plain HTTP nor Android backups', () => {
    const application = app.manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
    expect(app.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('answers to the scheme that sign-in returns to', () => {
    expect(app.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
    expect(JSON.stringify(app.manifest.application)).toContain(`"android:scheme":"${APP_SCHEME}"`);
  });

  test('has crash reports, the street map and push turned off', () => {
    expect(app.extra).toEqual({
      serverUrl: 'https://hereabouts.example',
      googleMaps: { ios: false, android: false },
      pushPlatforms: [],
    });
  });
});

test('the operator’s own identifiers and keys reach both projects and the app', async () => {
  const GOOGLE_SERVICES_FILE = join(ROOT, 'e2e/.cache/google-services.json');
  mkdirSync(dirname(GOOGLE_SERVICES_FILE), { recursive: true });
  writeFileSync(GOOGLE_SERVICES_FILE, '{"project_info":{}}');
  const app = await generateProjects('configured', {
    APP_ID: 'org.example.chat',
    BUILD_NUMBER: '7',
    SENTRY_DSN: 'https://key@crashes.example/1',
    GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
    GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
    APNS_ENVIRONMENT: 'production',
    GOOGLE_SERVICES_FILE,
  });

  expect(app.read('android/app/build.gradle')).toMatch(
    /applicationId 'org.example.chat'[^]*versionCode 7/,
  );
  expect(app.read('android/app/google-services.json')).toContain('project_info');
  const metaData = app.manifest.application[0]['meta-data'].map(({ $ }) => $['android:value']);
  expect(metaData).toEqual(expect.arrayContaining(['android-maps-key', PUSH_CHANNEL]));
  expect(await mergedPermissions(app.manifest)).toEqual(ANDROID_PERMISSIONS);
  expect(app.infoPlist.CFBundleVersion).toBe('7');
  expect(app.read('ios/Hereabouts/AppDelegate.swift')).toContain('ios-maps-key');
  expect(app.entitlements).toEqual({ 'aps-environment': 'production' });
  expect(app.extra).toMatchObject({
    sentryDsn: 'https://key@crashes.example/1',
    googleMaps: { ios: true, android: true },
    pushPlatforms: ['android', 'ios'],
  });
});
