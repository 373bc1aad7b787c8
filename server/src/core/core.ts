// What every feature is handed.
import { loadBlockedWords, type RefuseBlockedWords } from './blocked-words';
import type { Redis } from 'ioredis';
import type { Clock } from './clock';
import { connect, type Database } from './database/connect';
import { checkSecret } from './database/installation';
import { migrate } from './database/migrate';
import { createJobs, releaseAbandonedJobs, type Jobs } from './jobs';
import { preparedStatements, type Prepare } from './database/prepared';
import type { Log } from './logging';
import { createMetrics, type Metrics } from './metrics';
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
    await migrate(db, pool);
    await checkSecret(db, settings.SECRET);
  } catch (failure) {
    await db.destroy();
    throw failure;
  }

  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL, log) : undefined;
  const metrics = createMetrics(pool, redis);
  const jobs = createJobs(pool, log);
  jobs.repeat('release-abandoned-jobs', '* * * * *', () => releaseAbandonedJobs(db));
  return {
    settings,
    clock,
    log,
    db,
    prepare: preparedStatements(pool),
    jobs,
    refuseBlockedWords,
    redis,
    metrics,
    signals: createSignals(redis, log),
    rateLimit: createRateLimits(clock, redis),
    async close() {
      await jobs.stop();
      await metrics.close();
      redis?.disconnect();
      await db.destroy();
    },
  };
}
