// What the app is handed on a phone in development: the real adapters, aimed at this computer.
import { APP_REDIRECT_URI } from '@hereabouts/common';
import { phoneAdapters } from '@hereabouts/mobile/native/adapters';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import { makeRedirectUri } from 'expo-auth-session';
import Constants from 'expo-constants';
import { SERVER_PORT } from '../../ports';
import { createLocalGateway } from '../push/localGateway';
import { createDevLocator } from '../position';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
const serverUrl = `http://${hostname}:${SERVER_PORT}`;
const real = phoneAdapters({ serverUrl });

export const adapters: Adapters = {
  ...real,
  push: createLocalGateway(serverUrl, real.storage),
  // Expo Go answers only to its own scheme.
  redirectUri: makeRedirectUri({ native: APP_REDIRECT_URI, path: 'auth' }),
  locate: createDevLocator(real.storage),
};
