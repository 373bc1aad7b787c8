// Sliding-window limits. Each feature declares its own beside the rule that it guards.
// A use is counted in this process and in Redis, so the limit holds here while Redis is down.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@hereabouts/common';
import type { Redis } from 'ioredis';
import type { Clock } from './clock';
import { withoutRedis } from './redis';

interface Allowance {
  name: string;
  uses: number;
  windowMs: number;
}

interface Use {
  giveBack: () => void;
}

/** Counts one use for a key, and throws `rate_limited` past the allowance. */
export type RateLimit = (key: string) => Promise<Use>;
export type DefineRateLimit = (allowance: Allowance) => RateLimit;

export function createRateLimits(clock: Clock, redis: Redis | undefined): DefineRateLimit {
  return (allowance) => {
    const countHere = processWindow(clock, allowance);
    return async (key) => {
      const now = clock.now().getTime();
      const local = countHere(key, now);
      if (local === 'full') throw new Refusal('rate_limited');

      const shared = redis && (await countInRedis(redis, allowance, key, now).catch(withoutRedis));
      if (shared === 'full') {
        local.giveBack();
        throw new Refusal('rate_limited');
      }
      return {
        giveBack() {
          local.giveBack();
          shared?.giveBack();
        },
      };
    };
  };
}

function processWindow(clock: Clock, { uses, windowMs }: Allowance) {
  const usedAt = new Map<string, number[]>();
  const hasLapsed = (time = 0) => time <= clock.now().getTime() - windowMs;
  clock.every(windowMs, () => {
    for (const [key, times] of usedAt) if (hasLapsed(times.at(-1))) usedAt.delete(key);
  });

  return (key: string, now: number): Use | 'full' => {
    const times = usedAt.get(key) ?? [];
    while (times.length > 0 && hasLapsed(times[0])) times.shift();
    if (times.length >= uses) return 'full';
    times.push(now);
    usedAt.set(key, times);
    return {
      giveBack() {
        if (times.includes(now)) times.splice(times.indexOf(now), 1);
      },
    };
  };
}

const COUNT_USE = `
  local now, window, uses, id = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3]), ARGV[4]
  redis.call('zremrangebyscore', KEYS[1], '-inf', now - window)
  if redis.call('zcard', KEYS[1]) >= uses then return 0 end
  redis.call('zadd', KEYS[1], now, id)
  return redis.call('pexpire', KEYS[1], window)
`;

async function countInRedis(
  redis: Redis,
  { name, uses, windowMs }: Allowance,
  key: string,
  now: number,
): Promise<Use | 'full'> {
  const window = `limit:${name}:${key}`;
  const id = randomUUID();
  const counted = await redis.eval(COUNT_USE, 1, window, now, windowMs, uses, id);
  return counted ? { giveBack: () => void redis.zrem(window, id).catch(withoutRedis) } : 'full';
}
