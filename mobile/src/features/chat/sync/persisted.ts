// A store of plain data that is saved at each change, and restored before its first read.
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../../../core/session';

export function persisted<State extends object>(
  storage: Session['storage'],
  format: { name: string; version: number },
  initial: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initial, { ...format, storage: createJSONStorage(() => storage) }),
  );
}
