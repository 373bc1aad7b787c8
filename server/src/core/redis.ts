// Redis joins processes into one. It holds no only copy, so a call fails fast and is done without.
import { SECOND } from '@hereabouts/common';
import { Redis } from 'ioredis';
import type { Log } from './logging';

/** Resolves also when Redis is down: the connection is tried again for as long as it takes. */
export async function connectRedis(url: string, log: Log): Promise<Redis> {
  const redis = new Redis(url, {
    keyPrefix: 'hereabouts:',
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    socketTimeout: 2 * SECOND,
    connectTimeout: 2 * SECOND,
    retryStrategy: (attempt) => Math.min(attempt * 100, SECOND),
  });

  let reported = false;
  const reportLoss = (failure?: unknown) => {
    if (!reported) log.warn({ failure }, 'Redis is unreachable, so this process works alone');
    reported = true;
  };
  redis.on('error', reportLoss).on('reconnecting', () => reportLoss());
  redis.on('ready', () => {
    reported = false;
    log.info('Redis is connected');
  });

  await redis.connect().catch(withoutRedis);
  return redis;
}

/** For `catch`. The outage itself is logged once, not for each call. */
export const withoutRedis = (): undefined => undefined;
