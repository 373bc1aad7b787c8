// The socket.io events, typed once for both ends.
import type { WireError } from './errors';
import type { Area } from './ranges';
import type { Message, NewMessage, Vote } from './schemas/messages';

export type Ack<Result = object> = ({ ok: true } & Result) | { ok: false; error: WireError };

export interface OnlineCount extends Area {
  count: number;
}

/** What each client event carries, and what its acknowledgement adds to `ok`. */
export interface ClientCalls {
  join: { input: [area: Area]; result: { count: number } };
  leave: { input: []; result: object };
  /** The app went to the background: not looking from now, and not online 30 s later. */
  away: { input: []; result: object };
  'message:send': { input: [message: NewMessage]; result: { message: Message } };
  vote: { input: [vote: Vote]; result: { message: Message } };
}

export type ClientEvents = {
  [Event in keyof ClientCalls]: (
    ...args: [...ClientCalls[Event]['input'], (ack: Ack<ClientCalls[Event]['result']>) => void]
  ) => void;
};

export interface ServerEvents {
  'message:new': (...messages: Message[]) => void;
  'message:update': (...messages: Message[]) => void;
  'presence:count': (online: OnlineCount) => void;
  'vote:mine': (vote: Vote & Pick<Area, 'geohash'>) => void;
  'blocks:changed': () => void;
}
