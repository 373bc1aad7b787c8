// The live link to the server, as the app sees it.
import type { ClientCalls, Refusal, ServerEvents } from '@hereabouts/common';

/** `refusal` is set when the server was reached and turned the connection down. */
export interface Link {
  up: boolean;
  refusal?: Refusal;
}

type Unsubscribe = () => void;

export interface Realtime {
  /** Connects now, skipping any backoff, and keeps reconnecting until `disconnect`. */
  connect: () => void;
  disconnect: () => void;
  onLink: (handle: (link: Link) => void) => Unsubscribe;
  on: <Event extends keyof ServerEvents>(event: Event, handle: ServerEvents[Event]) => Unsubscribe;
  /** Rejects with a Refusal. After `unavailable` the server may or may not have acted. */
  call: <Event extends keyof ClientCalls>(
    event: Event,
    ...input: ClientCalls[Event]['input']
  ) => Promise<ClientCalls[Event]['result']>;
}
