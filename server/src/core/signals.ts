// Hints between parts of the server. A signal may be lost, so it never carries the only copy.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Geohash, Message, OwnVote } from '@hereabouts/common';
import type { Redis } from 'ioredis';
import type { Log } from './logging';
import { withoutRedis } from './redis';

interface SignalPayloads {
  /** `local` is what the commit wrote. Like any field of that name, it stays in this process. */
  'room:changed': { geohash: Geohash; local?: Message[] };
  'presence:changed': { geohash: Geohash };
  /** A session ended, or the account's standing changed: check its sockets again. */
  'account:changed': { userId: string };
  'blocks:changed': { userId: string };
  'vote:cast': { userId: string; socketId: string; vote: OwnVote };
}
type SignalName = keyof SignalPayloads;

export interface Signals {
  send<Name extends SignalName>(name: Name, payload: SignalPayloads[Name]): void;
  on<Name extends SignalName>(name: Name, handle: (payload: SignalPayloads[Name]) => void): void;
}

const CHANNEL = 'hereabouts:signals';

/** A signal reaches this process at once, and the others through Redis while that is up. */
export function createSignals(redis: Redis | undefined, log: Log): Signals {
  const emitter = new EventEmitter();
  const self = randomUUID();

  if (redis) {
    const subscribe = () => void redis.subscribe(CHANNEL).catch(withoutRedis);
    subscribe();
    redis.on('ready', subscribe).on('message', (_channel: string, text: string) => {
      try {
        const [sender, name, payload] = JSON.parse(text) as [string, SignalName, unknown];
        if (sender !== self) emitter.emit(name, payload);
      } catch (failure) {
        log.warn({ failure }, 'A signal could not be read');
      }
    });
  }

  return {
    send(name, payload) {
      emitter.emit(name, payload);
      redis
        ?.publish(CHANNEL, JSON.stringify([self, name, { ...payload, local: undefined }]))
        .catch(withoutRedis);
    },
    on: (name, handle) => void emitter.on(name, handle),
  };
}
