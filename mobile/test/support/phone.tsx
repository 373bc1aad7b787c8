// The whole app on a phone made of stand-ins.
import { act, fireEvent, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { BlankGrid } from '../../src/features/map';
import { localUpload, memoryPhotoFiles } from './memoryPhotos';
import { memoryPush } from './memoryPush';
import { memoryRest } from './memoryRest';
import { memorySocket } from './memorySocket';

export const ME = {
  id: '00000000-0000-4000-8000-000000000001',
  username: 'river_fox',
  bio: '',
  photoUrl: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  language: 'en',
  theme: 'system',
  notifyFavorites: true,
  notifyCurrentArea: false,
  postLifetimeDays: null,
  moderator: false,
  suspended: false,
};

export const locatedIn = (cell: string, accuracy = {}) => ({
  status: 'located',
  cell,
  fittingRange: 6,
  approximate: false,
  ...accuracy,
});

/** A press, with all that follows from it before any time passes. */
export const tap = (control) => act(async () => fireEvent.press(control));

/** Signed in and standing in u33d9k. `launch()` again, after `unmount()`, is a restart. */
export function createPhone({ me = {}, routes = {}, adapters: ownAdapters = {} } = {}) {
  const stored = new Map([['signed-in', 'true']]);
  const keychain = { token: 'a-token' };
  const socket = memorySocket();
  const rest = memoryRest({
    'GET /me': { ...ME, ...me },
    'POST /auth/sign-out': '',
    'GET /areas/:geohash/messages': { messages: [], nextCursor: null, revision: 0, epoch: 'first' },
    'GET /areas/:geohash/changes': { messages: [], revision: 0, epoch: 'first' },
    'GET /blocks': { blocks: [] },
    'GET /activity': { cells: [] },
    'GET /weather': { tempC: 14, humidity: 62, windMs: 3.4, fetchedAt: new Date().toISOString() },
    'GET /favorites': { favorites: [] },
    'GET /about': { contactEmail: 'operator@example.org', pushAvailable: true },
    'POST /device-tokens': '',
    ...routes,
  });

  const adapters = {
    serverUrl: 'http://127.0.0.1',
    redirectUri: 'hereabouts://auth',
    tokenStore: {
      read: async () => keychain.token,
      write: async (token) => void (keychain.token = token),
      clear: async () => void (keychain.token = null),
    },
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
    },
    locate: jest.fn(async () => locatedIn('u33d9k')),
    createRealtime: () => socket.realtime,
    photoFiles: memoryPhotoFiles(),
    uploadMedia: jest.fn(localUpload),
    MapSurface: BlankGrid,
    links: { share: jest.fn(async () => {}), onOpen: () => () => {} },
    push: memoryPush(),
    openSettings: jest.fn(),
    jsonFiles: { share: jest.fn(), eraseCopies: jest.fn() },
    reportCrash: (error) => {
      throw error;
    },
    ...ownAdapters,
  };

  const appStateHandlers = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, handle) => {
    appStateHandlers.add(handle);
    return { remove: () => appStateHandlers.delete(handle) };
  };

  return {
    adapters,
    stored,
    keychain,
    socket,
    rest,
    launch: () => render(<App adapters={adapters} />),
    setAppState: (state: 'active' | 'background') =>
      act(async () => {
        AppState.currentState = state;
        appStateHandlers.forEach((handle) => handle(state));
      }),
  };
}
