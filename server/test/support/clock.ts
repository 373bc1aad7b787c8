// A clock that stands still until a test moves it.
import { createClock } from '@sinonjs/fake-timers';

export function createTestClock() {
  const timers = createClock(Date.now(), Infinity);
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
