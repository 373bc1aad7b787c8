// State that belongs to one session. A module-level store would outlive sign-out; these cannot.
import { persisted, type SavedFormat } from '../../services/persisted';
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

/** A store of plain data that survives a restart. */
export function savedStore<State extends object>(format: SavedFormat<State>, initial: State) {
  return perSession(({ storage }) => persisted(storage, format, initial));
}
