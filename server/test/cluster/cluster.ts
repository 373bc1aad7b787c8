// Two release processes that share a scratch database, a Redis and an S3 store.
import { sql } from 'kysely';
import { afterAll, expect } from 'vitest';
import { systemClock } from '../../src/core/clock';
import { connect } from '../../src/core/database/connect';
import { createLog } from '../../src/core/logging';
import { createScratchDatabase } from '../../tools/local-postgres';
import { startRelease } from '../../tools/server-process';
import { createMember, restClient } from '../support/members';
import { startRedis, startS3 } from './services';

export async function clusterForFile(extraSettings = {}) {
  const database = await createScratchDatabase();
  const { db } = connect(database.url, createLog());
  afterAll(() => db.destroy().then(database.drop));
  let redis = await startRedis();
  afterAll(() => redis.stop('SIGKILL'));
  const s3 = await startS3();
  afterAll(() => s3.stop());

  const settings = {
    DATABASE_URL: database.url,
    REDIS_URL: redis.url,
    S3_URL: s3.url,
    PGAPPNAME: 'cluster node',
    ...extraSettings,
  };
  const nodes = await Promise.all([startRelease(settings), startRelease(settings)]);
  afterAll(() => Promise.all(nodes.map((node) => node.stop('SIGKILL'))));
  const redisUp = () => Promise.all(nodes.map((node) => node.metric('hereabouts_redis_up')));

  return {
    db,
    nodes,

    /** One member's one session, as it reaches each of the two processes. */
    async member(fields = {}) {
      const member = await createMember({ db, clock: systemClock }, '', fields);
      return nodes.map(({ url }) => ({ ...member, url, ...restClient(url, member.token) }));
    },

    async startAgain(index: number) {
      nodes[index] = await startRelease({ ...settings, PORT: new URL(nodes[index].url).port });
    },

    /** SIGKILL closes Redis's connections; SIGSTOP leaves them open and silent. It comes back empty. */
    async withoutRedis(signal: 'SIGKILL' | 'SIGSTOP', meanwhile: () => Promise<void>) {
      redis.signal(signal);
      await meanwhile();
      await expect.poll(redisUp).toEqual([0, 0]);
      await redis.stop('SIGKILL');
      redis = await startRedis(redis.port);
      await expect.poll(redisUp).toEqual([1, 1]);
    },

    async cutDatabaseConnections() {
      const { rows } = await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${settings.PGAPPNAME}
      `.execute(db);
      expect(rows.length).toBeGreaterThan(0);
    },
  };
}
