// Storage that belongs to one browser tab, so that two tabs are two phones.
import type { KeyValueStorage, TokenStore } from '@hereabouts/mobile/src/services/adapters';

export const tabStorage: KeyValueStorage = {
  getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve().then(() => sessionStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve().then(() => sessionStorage.removeItem(key)),
};

const TOKEN = 'keychain/token';

export const tabTokenStore: TokenStore = {
  read: () => tabStorage.getItem(TOKEN),
  write: (token) => tabStorage.setItem(TOKEN, token),
  clear: () => tabStorage.removeItem(TOKEN),
};
