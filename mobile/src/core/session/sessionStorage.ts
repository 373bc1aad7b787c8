// What a session keeps on the phone. It is read once at start, so later reads need no waiting.
import type { Adapters, KeyValueStorage } from '../../services/adapters';

const PREFIX = 'session/';

export interface SessionStorage {
  keys: () => string[];
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  /** Ignores every later write, so work still under way cannot undo a wipe. */
  seal: () => void;
}

export async function loadSessionStorage({
  storage,
  reportCrash,
}: Pick<Adapters, 'storage' | 'reportCrash'>): Promise<SessionStorage> {
  const stored = (await sessionKeys(storage)).map(
    async (key) => [key.slice(PREFIX.length), await storage.getItem(key)] as const,
  );
  const entries = new Map(await Promise.all(stored));
  let sealed = false;

  return {
    keys: () => [...entries.keys()],
    getItem: (key) => entries.get(key) ?? null,
    setItem(key, value) {
      if (sealed || entries.get(key) === value) return;
      entries.set(key, value);
      storage.setItem(PREFIX + key, value).catch(reportCrash);
    },
    removeItem(key) {
      if (entries.delete(key)) storage.removeItem(PREFIX + key).catch(reportCrash);
    },
    seal() {
      sealed = true;
      entries.clear();
    },
  };
}

export async function wipeSessionStorage(storage: KeyValueStorage): Promise<void> {
  await Promise.all((await sessionKeys(storage)).map((key) => storage.removeItem(key)));
}

async function sessionKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
}
