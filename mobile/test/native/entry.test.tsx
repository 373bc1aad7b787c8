// The release entry with its real adapters. Libraries that need a phone are stand-ins.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import '../../index';
import { memoryRest } from '../support/memoryRest';
import { ME } from '../support/phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => {
  process.env.SERVER_URL = 'https://hereabouts.example/';
  const constants = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config').default();
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async () => 'a-digest',
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));

const [[Root]] = registerRootComponent.mock.calls;

test('a fresh install opens the sign-in pages of the server that the build was given', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  render(<Root />);
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  const [address, returnTo] = openAuthSessionAsync.mock.lastCall;
  expect(address).toMatch(
    /^https:\/\/hereabouts\.example\/auth\/authorize\?.*code_challenge_method=S256/,
  );
  expect(returnTo).toBe('hereabouts://auth');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a token in the keychain signs the member back in', async () => {
  memoryRest({ 'GET /me': { ...ME, username: null } });
  SecureStore.getItemAsync.mockResolvedValue('a-token');
  await AsyncStorage.setItem('signed-in', 'true');

  render(<Root />);
  expect(await screen.findByRole('button', { name: 'Allow' })).toBeOnTheScreen();
});
