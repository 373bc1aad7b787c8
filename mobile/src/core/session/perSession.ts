// State that belongs to one session. A module-level store would outlive sign-out; these cannot.
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Session } from './session';

/** Makes the value at first use, once for each session. */
export function perSession<Value extends object>(
  create: (session: Session) => Value,
): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    const value = values.get(session) ?? create(session);
    values.set(session, value);
    return value;
  };
}

interface SavedFormat<State> {
  name: string;
  /** Raise it, and add `migrate`, when the shape of a released state changes. */
  version: number;
  migrate?: (stored: unknown, version: number) => State;
}

/** A store of plain data that survives a restart, restored before its first read. */
export function savedStore<State extends object>(
  format: SavedFormat<State>,
  initial: State,
): (session: Session) => StoreApi<State> {
  return perSession(({ storage }) =>
    createStore<State>()(
      persist(() => initial, { ...format, storage: createJSONStorage(() => storage) }),
    ),
  );
}
