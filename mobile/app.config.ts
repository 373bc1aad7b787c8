// The phone builds. The operator's settings come from the environment or mobile/.env: see docs/phone.md.
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { z } from 'zod';
import english from './native/prompts/en.json';
import { version } from './package.json';

const ORANGE = '#f97316';
const SURFACE = { light: '#ffffff', dark: '#1e293b' };
const LANGUAGES = ['en', 'es', 'de', 'fr'];

const buildSettings = z.object({
  // Both systems refuse plain HTTP in a release.
  SERVER_URL: z.url({ protocol: /^https$/, error: 'must be an address like https://example.org' }),
  APP_ID: z.string().default('org.hereabouts.app'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  SENTRY_DSN: z.url().optional(),
  GOOGLE_MAPS_IOS_KEY: z.string().optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['development', 'production']).optional(),
});
type BuildSettings = z.infer<typeof buildSettings>;

function readBuildSettings(): BuildSettings {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const { data, error } = buildSettings.safeParse(Object.fromEntries(given));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
  throw new Error(`Check the environment or mobile/.env.\n${problems.join('\n')}`);
}

export default function appConfig(): ExpoConfig {
  const settings = readBuildSettings();
  const config: ExpoConfig = {
    name: 'Hereabouts',
    slug: 'hereabouts',
    scheme: 'hereabouts',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ORANGE,
    locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./native/prompts/${code}.json`])),
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: settings.APP_ID,
      buildNumber: String(settings.BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...english.ios },
    },
    android: {
      package: settings.APP_ID,
      versionCode: settings.BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ORANGE },
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      // A backup would carry the member's areas and cached chats off the phone.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: plugins(settings),
    extra: {
      serverUrl: settings.SERVER_URL,
      sentryDsn: settings.SENTRY_DSN,
      googleMaps: {
        ios: !!settings.GOOGLE_MAPS_IOS_KEY,
        android: !!settings.GOOGLE_MAPS_ANDROID_KEY,
      },
      pushPlatforms: [
        ...(settings.GOOGLE_SERVICES_FILE ? ['android'] : []),
        ...(settings.APNS_ENVIRONMENT ? ['ios'] : []),
      ],
    },
  };
  return settings.APNS_ENVIRONMENT ? config : withoutPushEntitlement(config);
}

function plugins(settings: BuildSettings): ExpoConfig['plugins'] {
  return [
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but the library links Core Motion, and the App Store refuses that unexplained.
        motionUsagePermission: english.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ORANGE,
        defaultChannel: 'messages',
        mode: settings.APNS_ENVIRONMENT,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: SURFACE.light,
        dark: { backgroundColor: SURFACE.dark },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ];
}

// expo-notifications always adds it, and a team without the push capability could then not sign.
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}
