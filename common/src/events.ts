// The socket.io events, typed once for both ends.
import type { WireError } from './errors';
import type { Area } from './ranges';
import type { Message, NewMessage, Vote } from './schemas/messages';

export type Ack<Result = object> = ({ ok: true } & Result) | { ok: false; error: WireError };

export interface OnlineCount extends Area {
  count: number;
}

/** A vote from another of the member's devices, with the revision that it gave the message. */
export type OwnVote = Vote & Pick<Message, 'geohash' | 'revision'>;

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
  /** Every change up to the highest revision here has been sent, so a cursor may move to it. */
  'message:new': (...messages: Message[]) => void;
  /** May run ahead of posts with lower revisions, so it moves no cursor. */
  'message:update': (...messages: Message[]) => void;
  'presence:count': (online: OnlineCount) => void;
  'vote:mine': (vote: OwnVote) => void;
  'blocks:changed': () => void;
}
