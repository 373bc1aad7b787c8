// Runs the job queue to its end, in place of the workers that a release starts.
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Core } from '../../src/core/core';
import { addJob } from '../../src/core/jobs';

export const DEAD_WORKER = 'a process that crashed';

const running = sql`select from graphile_worker.jobs where locked_by <> ${DEAD_WORKER}`;

/** Runs the jobs that are due, after queueing the named repeating ones. */
export async function runJobs({ db, jobs }: Core, repeating: string[]) {
  for (const name of repeating) await addJob(db, name, {});
  await jobs.drain();
  // The queue records how a job ended only after the run has returned.
  await expect.poll(async () => (await running.execute(db)).rows).toEqual([]);
}
