// An in-memory socket server: it answers the app's calls and emits what a test tells it to.
import { EventEmitter } from 'node:events';
import { Refusal } from '@hereabouts/common';

export function memorySocket() {
  const events = new EventEmitter();
  const subscribe = (event: string, handle) => {
    events.on(event, handle);
    return () => void events.off(event, handle);
  };
  let reachable = true;
  let up = false;
  const setLink = (link) => {
    up = link.up;
    events.emit('link', link);
  };

  const cut = () => setLink({ up: false });

  /** Replace one to change the server's answer; throw a Refusal to refuse. */
  const handlers = {
    join: jest.fn(async () => ({ count: 1 })),
    leave: jest.fn(async () => ({})),
    away: jest.fn(async () => ({})),
    'message:send': jest.fn(),
    vote: jest.fn(),
  };

  return {
    handlers,
    /** Lost while the link is down. */
    emit: (event: string, ...payload) => void (up && events.emit(event, ...payload)),
    setReachable(value: boolean) {
      reachable = value;
      if (up) cut();
      setLink({ up: value });
    },
    /** Ends the link, and leaves the next attempt to the test. */
    cut,
    refuse: (code) => setLink({ up: false, refusal: new Refusal(code) }),
    realtime: {
      connect: () => void (up || setLink({ up: reachable })),
      disconnect: () => void (up && setLink({ up: false })),
      onLink: (handle) => subscribe('link', handle),
      on: subscribe,
      async call(event: string, ...input) {
        if (!up) throw new Refusal('unavailable');
        return handlers[event](...input);
      },
    },
  };
}
