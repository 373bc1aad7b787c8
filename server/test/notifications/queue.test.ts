import { HOUR, MINUTE } from '@hereabouts/common';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { DEAD_WORKER } from '../support/jobs';
import { serverWithPushes } from '../support/pushes';
import { freshRoom } from '../support/sockets';

const server = await serverWithPushes();

beforeEach(async () => {
  await sql`delete from unannounced_posts; delete from graphile_worker._private_jobs`.execute(
    server.db,
  );
});

const failOnce = () => server.send.mockRejectedValueOnce(new Error('The relay is down'));
const waitingJobs = () => server.rowsOf('graphile_worker.jobs');

test('a failed push is tried again later, under the same id, and posts meanwhile add none', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  failOnce();
  await server.announce(room);
  const [[attempt]] = server.send.mock.lastCall;
  const [job] = await waitingJobs();
  expect(job.runAt.getTime()).toBeGreaterThan(job.createdAt.getTime() + 2000);
  expect(JSON.stringify(await server.rowsOf('graphile_worker._private_jobs'))).not.toContain(
    ana.id,
  );

  await server.announce(room);
  await server.retryJobs();
  expect(ana.pushes()).toEqual([attempt]);
  expect(await waitingJobs()).toEqual([]);
});

test('an account’s deletion does not wait behind pushes', async () => {
  const room = freshRoom();
  const [ana, bo] = [await server.follower(room), await server.member()];
  await server.post(room, bo);
  await server.queue();
  await bo.delete('/me');

  const deliver = server.send.getMockImplementation();
  let accounts;
  server.send.mockImplementationOnce(async (pushes) => {
    accounts = await server.rowsOf('users');
    return deliver(pushes);
  });
  await server.runJobs();
  expect(ana.pushes()).toHaveLength(1);
  expect(accounts.map(({ id }) => id)).not.toContain(bo.id);
});

test('a post deleted before the retry sends nothing, and gives the ten minutes back', async () => {
  const room = freshRoom();
  const [ana, bo] = [await server.follower(room), await server.member()];
  failOnce();
  const { id } = await server.announce(room, bo);
  await bo.delete(`/messages/${id}`);
  await server.retryJobs();
  expect(ana.pushes()).toEqual([]);

  await server.announce(room);
  expect(ana.pushes()).toHaveLength(1);
});

test('a retry, however late, goes only to those it missed', async () => {
  const room = freshRoom();
  const [ana, bo] = [await server.follower(room), await server.follower(room)];
  server.send.mockImplementationOnce(async (pushes) =>
    pushes.map(({ token }) => (token === ana.device ? 'failed' : 'sent')),
  );
  await server.announce(room);

  server.clock.advance(11 * MINUTE);
  await server.retryJobs();
  expect([ana.pushes().length, bo.pushes().length]).toEqual([1, 0]);
});

test('after an hour the news is stale, and its job ends', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  failOnce();
  await server.announce(room);

  server.clock.advance(HOUR);
  await server.retryJobs();
  expect(ana.pushes()).toEqual([]);
  expect(await waitingJobs()).toEqual([]);
});

test('the job of a process that died while sending is taken over after five minutes', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  failOnce();
  await server.announce(room);

  async function sweepAfter(minutes: number) {
    await sql`
      update graphile_worker._private_jobs
      set locked_by = ${DEAD_WORKER}, locked_at = now() - make_interval(mins => ${minutes}), run_at = now()
      where payload ->> 'geohash' = ${room}
    `.execute(server.db);
    await server.runJobs('release-abandoned-jobs');
    return ana.pushes().length;
  }
  expect([await sweepAfter(4), await sweepAfter(6)]).toEqual([0, 1]);
});

test('posts go on while a push hangs', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  let release: (outcomes: string[]) => void;
  server.send.mockImplementationOnce(() => new Promise((resolve) => (release = resolve)));
  const announcing = server.announce(room);
  await expect.poll(() => release).toBeDefined();

  const { seq } = await server.post(room);
  expect((await ana.patch(ana.favorite, { lastReadSeq: seq })).body.unreadCount).toBe(0);
  release(['sent']);
  await announcing;
});

test('a crowd is told once each, and while it is throttled a post reads none of it and leaves no work', async () => {
  const room = freshRoom();
  await sql`
    with crowd as (
      insert into users (created_at) select now() from generate_series(1, 1050) returning id
    ), signed_in as (
      insert into sessions (user_id, token_hash, last_used_at) select id, id, now() from crowd
      returning id, user_id
    ), registered as (
      insert into device_tokens select 'crowd ' || id, user_id, id, 'ios', now() from signed_in
    )
    insert into favorites (user_id, geohash, last_read_seq, last_read_at, created_at)
    select id, ${room}, 0, now(), now() from crowd
  `.execute(server.db);

  await server.announce(room);
  const tokens = server.sent.map(({ token }) => token).filter((token) => token.startsWith('crowd'));
  expect([tokens.length, new Set(tokens).size]).toEqual([1050, 1050]);

  await sql`analyze favorites`.execute(server.db);
  for (const geohash of [room, freshRoom()]) {
    await server.db.transaction().execute(async (tx) => {
      const followersRead = sql`
        select seq_tup_read + idx_tup_fetch from pg_stat_xact_user_tables where relname = 'favorites'
      `;
      const before = await followersRead.execute(tx);
      const post = { geohash, seq: 2, revision: 2, text: 'Hello', createdAt: server.clock.now() };
      await tx.insertInto('messages').values(post).execute();
      expect(await followersRead.execute(tx)).toEqual(before);
    });
  }
  expect(await server.rowsOf('unannounced_posts')).toEqual([]);
});
