// Answers a socket's events one at a time, in the order sent, and refuses whatever is not one.
import { Refusal, SECOND, type Ack, type ClientCalls } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { toRefusal } from '../../core/errors';
import type { LiveSocket } from './sockets';

// Far above what the app sends. Past the first number a call is refused; past the second, the link.
const FLOOD = { windowMs: 10 * SECOND, refuseAfter: 500, closeAfter: 2000 };

export type Handlers = {
  [Event in keyof ClientCalls]: (
    socket: LiveSocket,
    input: unknown,
  ) => ClientCalls[Event]['result'] | Promise<ClientCalls[Event]['result']>;
};

export function createCalls({ clock, log }: Core, handlers: Handlers) {
  const unanswered = new Set<Promise<void>>();
  let draining = false;

  const isEvent = (event: unknown): event is keyof Handlers =>
    typeof event === 'string' && Object.hasOwn(handlers, event);
  const refused = (failure: unknown): Ack => ({
    ok: false,
    error: toRefusal(failure, log).toWire(),
  });

  async function answer(socket: LiveSocket, event: unknown, inputs: unknown[]): Promise<Ack> {
    try {
      if (!isEvent(event) || inputs.length > 1) throw new Refusal('invalid_request');
      return { ok: true, ...(await handlers[event](socket, inputs[0])) };
    } catch (failure) {
      return refused(failure);
    }
  }

  return {
    listenTo(socket: LiveSocket): void {
      let lastTurn = Promise.resolve();
      let windowStart = 0;
      let calls = 0;

      socket.onAny((event: unknown, ...inputs: unknown[]) => {
        const acknowledge = takeAcknowledgement(inputs);
        const now = clock.now().getTime();
        socket.data.lastCallAt = now;
        if (now - windowStart >= FLOOD.windowMs) [windowStart, calls] = [now, 0];

        if (++calls > FLOOD.closeAfter) return void socket.conn.close(true);
        if (calls > FLOOD.refuseAfter) return acknowledge?.(refused(new Refusal('rate_limited')));
        if (draining) return acknowledge?.(refused(new Refusal('unavailable')));

        const turn = lastTurn.then(async () => {
          const ack = await answer(socket, event, inputs);
          acknowledge?.(ack);
          unanswered.delete(turn);
        });
        unanswered.add(turn);
        lastTurn = turn;
      });
    },

    /** Refuses new calls, and resolves when those under way are answered. */
    async drain(): Promise<void> {
      draining = true;
      await Promise.all(unanswered);
    },
  };
}

function takeAcknowledgement(inputs: unknown[]) {
  return typeof inputs.at(-1) === 'function' ? (inputs.pop() as (ack: Ack) => void) : undefined;
}
