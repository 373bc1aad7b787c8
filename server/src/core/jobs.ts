// Work that must survive a crash, queued in PostgreSQL by graphile-worker.
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from './database/connect';
import type { Log } from './logging';

const CONCURRENCY = 4;

interface JobOptions {
  /** Jobs with one key that are still waiting become one. */
  key?: string;
  maxAttempts?: number;
}

export type Jobs = ReturnType<typeof createJobs>;

// The library's own lines quote error messages.
export const silentJobLogger = new Logger(() => () => undefined);

export function createJobs(pgPool: Pool, log: Log) {
  const taskList: TaskList = {};
  const schedule: CronItem[] = [];
  const options = { pgPool, taskList, logger: silentJobLogger, noHandleSignals: true };
  let runner: Runner | undefined;

  /** A job is retried with backoff and may run twice, so `work` must be safe to repeat. */
  function define(name: string, work: (payload: never) => Promise<void>): void {
    taskList[name] = (payload) =>
      work(payload as never).catch((failure: unknown) => {
        log.error({ failure, job: name }, 'A job failed');
        // The queue stores what is thrown.
        throw new Error('See the log');
      });
  }

  return {
    define,

    /** Runs in one process at each match of the cron pattern. */
    repeat(name: string, pattern: string, work: () => Promise<void>): void {
      define(name, work);
      schedule.push({ task: name, match: pattern, options: { backfillPeriod: 0, maxAttempts: 1 } });
    },

    async start(): Promise<void> {
      runner = await run({
        ...options,
        concurrency: CONCURRENCY,
        parsedCronItems: parseCronItems(schedule),
      });
    },

    /** Works through whatever is due, then returns. */
    drain: (): Promise<void> => runOnce(options),

    async stop(): Promise<void> {
      await runner?.stop();
    },
  };
}

/** The library would leave the jobs of a crashed process locked for four hours. */
export async function releaseAbandonedJobs(db: Database): Promise<void> {
  // The queue keeps the database's time.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
    ))
  `.execute(db);
}

/** Pass a transaction, and the job exists only if that commits. */
export async function addJob(
  db: Database,
  name: string,
  payload: unknown,
  { key, maxAttempts }: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${key ?? null}, max_attempts => ${maxAttempts ?? null})
  `.execute(db);
}
