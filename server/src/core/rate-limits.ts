// Sliding-window limits. Each feature declares its own beside the rule that it guards.
import { Refusal } from '@hereabouts/common';
import type { Clock } from './clock';

interface Allowance {
  name: string;
  uses: number;
  windowMs: number;
}

/** Counts one use for a key, and throws `rate_limited` past the allowance. */
export type RateLimit = (key: string) => Promise<{ giveBack: () => void }>;
export type DefineRateLimit = (allowance: Allowance) => RateLimit;

export function createRateLimits(clock: Clock): DefineRateLimit {
  return ({ uses, windowMs }) => {
    const usedAt = new Map<string, number[]>();
    const hasLapsed = (time = 0) => time <= clock.now().getTime() - windowMs;
    clock.every(windowMs, () => {
      for (const [key, times] of usedAt) if (hasLapsed(times.at(-1))) usedAt.delete(key);
    });

    return (key) => {
      const now = clock.now().getTime();
      const times = usedAt.get(key) ?? [];
      while (times.length > 0 && hasLapsed(times[0])) times.shift();
      if (times.length >= uses) return Promise.reject(new Refusal('rate_limited'));
      times.push(now);
      usedAt.set(key, times);
      return Promise.resolve({
        giveBack() {
          if (times.includes(now)) times.splice(times.indexOf(now), 1);
        },
      });
    };
  };
}
