// The session token, in the iOS keychain or the Android keystore.
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../src/services/adapters';

const KEY = 'session-token';
// Readable when the system starts the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychainTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
