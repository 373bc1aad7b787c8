// The adapters of a real phone.
import { APP_REDIRECT_URI } from '@hereabouts/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { BlankGrid } from '../src/features/map';
import type { Adapters } from '../src/services/adapters';
import { createLocator } from '../src/services/location';
import { multipartUpload } from '../src/services/photos/upload';
import { createSocketRealtime } from '../src/services/socketRealtime';
import type { BuildConfig } from './buildConfig';
import { GoogleSurface } from './google/GoogleSurface';
import { createJsonFiles } from './jsonFiles';
import { keychainTokenStore } from './keychain';
import { phoneLinks } from './links';
import { phonePhotoFiles } from './photoFiles';
import { startCrashReports } from './sentry';
import { createSystemPush } from './systemPush';

export function phoneAdapters({
  serverUrl,
  sentryDsn,
  googleMaps,
  pushPlatforms,
}: BuildConfig): Adapters {
  return {
    serverUrl,
    redirectUri: APP_REDIRECT_URI,
    tokenStore: keychainTokenStore,
    storage: AsyncStorage,
    locate: createLocator(),
    createRealtime: createSocketRealtime,
    photoFiles: phonePhotoFiles,
    uploadMedia: multipartUpload(),
    // Google's map crashes in a build that has no key.
    MapSurface: googleMaps && Platform.select(googleMaps) ? GoogleSurface : BlankGrid,
    links: phoneLinks(serverUrl),
    push: pushPlatforms?.includes(Platform.OS) ? createSystemPush() : undefined,
    openSettings: () => void Linking.openSettings(),
    jsonFiles: createJsonFiles(),
    reportCrash: sentryDsn ? startCrashReports(sentryDsn) : console.error,
  };
}
