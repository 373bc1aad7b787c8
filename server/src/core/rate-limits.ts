// Fixed-window limits. Each feature declares its own beside the rule that it guards.
import { Refusal, SECOND } from '@hereabouts/common';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

interface Allowance {
  name: string;
  uses: number;
  windowMs: number;
}

/** Counts one use for a key, and throws `rate_limited` past the allowance. */
export type RateLimit = (key: string) => Promise<void>;
export type DefineRateLimit = (allowance: Allowance) => RateLimit;

export function createRateLimits(): DefineRateLimit {
  return ({ name, uses, windowMs }) => {
    const limiter = new RateLimiterMemory({
      keyPrefix: name,
      points: uses,
      duration: windowMs / SECOND,
    });
    return async (key) => {
      await limiter.consume(key).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes ? new Refusal('rate_limited') : reason;
      });
    };
  };
}
