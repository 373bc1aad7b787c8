// A clock that stands still until a test moves it.
import { createClock } from '@sinonjs/fake-timers';

// Always the same, so that no test depends on the time of day at which it runs.
const START = new Date('2030-01-01T12:00:00Z');

export function createTestClock() {
  const timers = createClock(START, Infinity);
  return {
    now: () => new Date(timers.now),
    after(ms: number, run: () => void) {
      const timer = timers.setTimeout(run, ms);
      return () => timers.clearTimeout(timer);
    },
    every(ms: number, run: () => void) {
      const timer = timers.setInterval(run, ms);
      return () => timers.clearInterval(timer);
    },
    /** Jumps ahead; each timer that has come due fires once. */
    advance: (ms: number) => void timers.jump(ms),
  };
}
