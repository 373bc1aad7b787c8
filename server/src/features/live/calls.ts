// Answers a socket's events one at a time, in the order sent, and refuses whatever is not one.
import { Refusal, type Ack, type ClientCalls } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { toRefusal } from '../../core/errors';
import type { LiveSocket } from './sockets';

const MAX_WAITING_CALLS = 200;

export type Handlers = {
  [Event in keyof ClientCalls]: (
    socket: LiveSocket,
    input: unknown,
  ) => ClientCalls[Event]['result'] | Promise<ClientCalls[Event]['result']>;
};

export function createCalls({ clock, log, metrics }: Core, handlers: Handlers) {
  const unanswered = new Set<Promise<void>>();
  let draining = false;

  const isEvent = (event: unknown): event is keyof Handlers =>
    typeof event === 'string' && Object.hasOwn(handlers, event);
  const refused = (failure: unknown): Ack => ({
    ok: false,
    error: toRefusal(failure, log).toWire(),
  });

  async function answer(socket: LiveSocket, event: keyof Handlers, input: unknown): Promise<Ack> {
    const stopTimer = metrics.calls.startTimer({ event });
    const ack = await Promise.resolve()
      .then(() => handlers[event](socket, input))
      .then((result): Ack => ({ ok: true, ...result }), refused);
    stopTimer({ outcome: ack.ok ? 'ok' : ack.error.code });
    return ack;
  }

  return {
    listenTo(socket: LiveSocket): void {
      let lastTurn = Promise.resolve();
      let waiting = 0;

      socket.onAny((event: unknown, ...inputs: unknown[]) => {
        const acknowledge = takeAcknowledgement(inputs);
        const refuse = (code: Refusal['code']) => acknowledge?.(refused(new Refusal(code)));
        socket.data.lastCallAt = clock.now().getTime();
        if (!isEvent(event) || inputs.length > 1) return refuse('invalid_request');
        if (waiting >= MAX_WAITING_CALLS) return refuse('rate_limited');
        if (draining) return refuse('unavailable');

        waiting++;
        const turn = lastTurn.then(async () => {
          const ack = await answer(socket, event, inputs[0]);
          acknowledge?.(ack);
          waiting--;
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
