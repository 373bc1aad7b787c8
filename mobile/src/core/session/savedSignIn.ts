// The token between launches. It counts only beside a marker in the app's own storage, because
// the iOS keychain outlives an uninstall.
import { Image } from 'expo-image';
import type { Adapters } from '../../services/adapters';
import { revokeToken } from '../../services/signIn';
import { wipeSessionStorage } from './sessionStorage';

const MARKER = 'signed-in';

export async function readSignIn({ storage, tokenStore }: Adapters): Promise<string | null> {
  return (await storage.getItem(MARKER)) ? tokenStore.read() : null;
}

export async function saveSignIn(adapters: Adapters, token: string): Promise<void> {
  await forgetSignIn(adapters);
  await adapters.tokenStore.write(token);
  await adapters.storage.setItem(MARKER, 'true');
}

/** Wipes all that a member left on the phone, without waiting for the network. */
export async function forgetSignIn(adapters: Adapters, tokenIsDead = false): Promise<void> {
  const { storage, tokenStore, reportCrash } = adapters;
  await storage.removeItem(MARKER);
  adapters.jsonFiles.eraseCopies();
  await Promise.all([
    wipeSessionStorage(storage),
    adapters.photoFiles.keepOnly([]),
    adapters.push?.dismissAll(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);

  if (tokenIsDead) return tokenStore.clear();
  const token = await tokenStore.read();
  if (token) retire(adapters, token).catch(reportCrash);
}

// Offline the token stays, unusable, until a later launch can end its session and its pushes.
async function retire({ serverUrl, tokenStore }: Adapters, token: string): Promise<void> {
  const dead = await revokeToken(serverUrl, token);
  if (dead && (await tokenStore.read()) === token) await tokenStore.clear();
}
