// Hints between parts of the server. A signal may be lost, so it never carries the only copy.
import { EventEmitter } from 'node:events';
import type { Geohash, Vote } from '@hereabouts/common';

interface SignalPayloads {
  'room:changed': { geohash: Geohash };
  /** A session ended, or the account's profile or standing changed: check its sockets again. */
  'account:changed': { userId: string };
  'blocks:changed': { userId: string };
  'vote:cast': { userId: string; socketId: string; vote: Vote & { geohash: Geohash } };
}
type SignalName = keyof SignalPayloads;

export interface Signals {
  send<Name extends SignalName>(name: Name, payload: SignalPayloads[Name]): void;
  on<Name extends SignalName>(name: Name, handle: (payload: SignalPayloads[Name]) => void): void;
}

export function createSignals(): Signals {
  const local = new EventEmitter();
  return {
    send: (name, payload) => void local.emit(name, payload),
    on: (name, handle) => void local.on(name, handle),
  };
}
