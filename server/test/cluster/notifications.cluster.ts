import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { area, freshRoom, joinRoom, postAs } from '../support/sockets';
import { clusterForFile } from './cluster';

const pushed: string[] = [];
let relayHeld: Promise<void> | undefined;
const relay = createServer(async (request, response) => {
  const { notifications } = await json(request);
  pushed.push(...notifications.flatMap(({ tokens }) => tokens));
  await relayHeld;
  response.end('{}');
}).listen(0, '127.0.0.1');
await once(relay, 'listening');
afterAll(() => relay.close());

const cluster = await clusterForFile({
  PUSH_RELAY_URL: `http://127.0.0.1:${relay.address().port}`,
});
const pushesTo = ([{ id }]) => pushed.filter((token) => token === id).length;

async function followerOf(room) {
  const routes = await cluster.member();
  await routes[0].post('/favorites', area(room));
  await routes[1].post('/device-tokens', { token: routes[1].id, platform: 'ios' });
  return routes;
}

async function pendingNews() {
  const { rows } = await sql`
    select from unannounced_posts
    union all select from graphile_worker.jobs where task_identifier = 'announce-posts'
  `.execute(cluster.db);
  return rows.length;
}

test('posts through both processes cause one push, and none for those looking on either', async () => {
  const room = freshRoom();
  const followers = [await followerOf(room), await followerOf(room), await followerOf(room)];
  const lookers = [await joinRoom(followers[0][0], room), await joinRoom(followers[1][1], room)];
  await expect
    .poll(() => lookers.map(({ heard }) => heard('presence:count').at(-1)?.count))
    .toEqual([2, 2]);
  const author = await cluster.member();

  for (let round = 0; round < 3; round++) {
    await Promise.all(author.map((route) => postAs(route, room)));
    await expect.poll(pendingNews).toBe(0);
  }

  expect(followers.map(pushesTo)).toEqual([0, 0, 1]);
});

test('a process survives losing the database just as a job ends, and jobs go on', async () => {
  const [room, nextRoom] = [freshRoom(), freshRoom()];
  const [follower, nextFollower] = [await followerOf(room), await followerOf(nextRoom)];
  const author = await cluster.member();
  let letJobEnd;
  relayHeld = new Promise((resolve) => (letJobEnd = resolve));
  await postAs(author[0], room);
  await expect.poll(() => pushesTo(follower)).toBe(1);

  await cluster.db.transaction().execute(async (stall) => {
    await sql`lock graphile_worker.jobs in exclusive mode`.execute(stall);
    letJobEnd();
    const ending = sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock' and query ~ 'delete from .graphile'
    `;
    await expect.poll(async () => (await ending.execute(cluster.db)).rows).not.toEqual([]);
    await cluster.cutDatabaseConnections();
  });

  const health = () => Promise.all(author.map(async ({ get }) => (await get('/health')).status));
  await expect.poll(health).toEqual([200, 200]);
  await postAs(author[0], nextRoom);
  await expect.poll(() => pushesTo(nextFollower)).toBe(1);
  expect(await health()).toEqual([200, 200]);
});
