// A store of plain data that is saved at each change.
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SavedFormat<State> {
  name: string;
  /** Raise it, and add `migrate`, when the shape of a released state changes. */
  version: number;
  migrate?: (stored: unknown, version: number) => State;
}

/** On a session's storage, which needs no waiting, it is restored before its first read. */
export function persisted<State extends object>(
  storage: StateStorage,
  format: SavedFormat<State>,
  initial: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initial, { ...format, storage: createJSONStorage(() => storage) }),
  );
}
