// What the app is handed on a phone in development: the real adapters, aimed at this computer.
import { phoneAdapters } from '@hereabouts/mobile/native/adapters';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import Constants from 'expo-constants';
import { SERVER_PORT } from '../../ports';
import { createLocalGateway } from '../push/localGateway';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? '127.0.0.1'}`);
const serverUrl = `http://${hostname}:${SERVER_PORT}`;
const real = phoneAdapters({ serverUrl });

export const adapters: Adapters = {
  ...real,
  push: createLocalGateway(serverUrl, real.storage),
};
