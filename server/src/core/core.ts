// What every feature is handed.
import type { Redis } from 'ioredis';
import { loadBlockedWords, type RefuseBlockedWords } from './blocked-words';
import type { Clock } from './clock';
import { connect, type Database } from './database/connect';
import { checkEncoding, checkSecret } from './database/installation';
import { migrate } from './database/migrate';
import { preparedStatements, type Prepare } from './database/prepared';
import { createJobs, releaseAbandonedJobs, type Jobs } from './jobs';
import type { Log } from './logging';
import { createMetrics, type Metrics } from './metrics';
import { createPolling, type Poll } from './polling';
import { createRateLimits, type DefineRateLimit } from './rate-limits';
import { connectRedis } from './redis';
import type { Settings } from './settings';
import { createSignals, type Signals } from './signals';

export interface Core {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Database;
  prepare: Prepare;
  jobs: Jobs;
  poll: Poll;
  /** Only where several processes share the work. */
  redis: Redis | undefined;
  metrics: Metrics;
  signals: Signals;
  rateLimit: DefineRateLimit;
  refuseBlockedWords: RefuseBlockedWords;
  close(): Promise<void>;
}

export async function openCore(settings: Settings, clock: Clock, log: Log): Promise<Core> {
  const refuseBlockedWords = await loadBlockedWords(settings.BLOCKED_WORDS_FILE);
  const { db, pool } = connect(settings.DATABASE_URL, log);
  try {
    await checkEncoding(db);
    await migrate(db, pool);
    await checkSecret(db, settings.SECRET);
  } catch (failure) {
    await db.destroy();
    throw failure;
  }

  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : undefined;
  const metrics = createMetrics(pool, redis);
  const polling = createPolling(clock, log);
  const jobs = createJobs(pool, log);
  jobs.repeat('release-abandoned-jobs', '* * * * *', () => releaseAbandonedJobs(db));
  return {
    settings,
    clock,
    log,
    db,
    prepare: preparedStatements(pool),
    jobs,
    poll: polling.poll,
    refuseBlockedWords,
    redis,
    metrics,
    signals: createSignals(redis, log),
    rateLimit: createRateLimits(clock, redis),
    async close() {
      polling.stop();
      await jobs.stop();
      await metrics.close();
      redis?.disconnect();
      await db.destroy();
    },
  };
}
