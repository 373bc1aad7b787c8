import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { area, connect, freshRoom, joinRoom } from '../support/sockets';
import { clusterForFile } from './cluster';
import { roam } from './roaming-client';

const cluster = await clusterForFile();
const essence = ({ id, seq, revision, likeCount }) => ({ id, seq, revision, likeCount });

test('under load, nothing is lost or doubled when a process, Redis and the database links fail', async () => {
  const room = freshRoom();
  const clients = [];
  for (let index = 0; index < 200; index++) clients.push(roam(await cluster.member(), room, index));
  onTestFinished(() => clients.forEach((client) => client.stop()));
  const counts = () => [...new Set(clients.map((client) => client.count()))];
  // This one goes down with the first process, and never comes back.
  await joinRoom((await cluster.member())[0], room);
  await expect.poll(counts).toEqual([201]);

  const acknowledged: string[] = [];
  const sends: Promise<void>[] = [];
  async function postAndLike(turn: number) {
    const [author, fan] = [0, 1].map((offset) => clients[(turn + offset) % clients.length]);
    const draft = { ...area(room), clientId: randomUUID(), text: `Message ${turn}` };
    const { id } = await author.call('message:send', draft);
    acknowledged.push(id);
    await fan.call('vote', { messageId: id, value: 1 });
  }
  const load = setInterval(() => sends.push(postAndLike(sends.length)), 40);
  onTestFinished(() => clearInterval(load));
  async function chatGoesOn(posts = 40) {
    const wanted = acknowledged.length + posts;
    await expect.poll(() => acknowledged.length).toBeGreaterThan(wanted);
  }

  await chatGoesOn();
  await cluster.withoutRedis('SIGKILL', chatGoesOn);
  await chatGoesOn();
  await expect.poll(counts).toEqual([201]);
  for (let cut = 0; cut < 10; cut++) {
    await cluster.cutDatabaseConnections();
    await chatGoesOn(5);
  }
  await cluster.nodes[0].stop('SIGKILL');
  // Its clients are signing in to the other process just now.
  await cluster.cutDatabaseConnections();
  await chatGoesOn();
  await cluster.startAgain(0);
  await chatGoesOn();
  clearInterval(load);
  await Promise.all(sends);

  const stored = await cluster.db
    .selectFrom('messages')
    .selectAll()
    .where('geohash', '=', room)
    .orderBy('seq')
    .execute();
  expect(stored.map(({ id }) => id).sort()).toEqual(acknowledged.sort());
  expect(stored.filter(({ likeCount }) => likeCount !== 1)).toEqual([]);
  for (const client of clients) {
    await expect.poll(() => client.messages().map(essence)).toEqual(stored.map(essence));
    expect(client.faults()).toEqual({ refusals: [], doubled: 0 });
  }
  await expect.poll(counts).toEqual([200]);
});

test('while Redis hangs, a process delivers and limits alone, and the other follows the log', async () => {
  const room = freshRoom();
  const sender = await connect((await cluster.member())[0]);
  const near = await joinRoom((await cluster.member())[0], room);
  const far = await joinRoom((await cluster.member())[1], room);

  await cluster.withoutRedis('SIGSTOP', async () => {
    for (let sent = 1; sent <= 10; sent++) {
      await sender.post(room);
      await expect.poll(() => near.heard('message:new')).toHaveLength(sent);
    }
    expect((await sender.send(room, { text: 'Hi' })).error.code).toBe('rate_limited');
    await expect.poll(() => far.heard('message:new')).toEqual(near.heard('message:new'));
  });

  await expect.poll(() => far.heard('presence:count').at(-1).count).toBe(2);
});

test('SIGTERM answers the send under way, refuses new ones, and the client comes back', async () => {
  const room = freshRoom();
  const [ana] = await cluster.member();
  const device = await connect(ana, { reconnection: true, reconnectionDelayMax: 100 });
  await device.post(room);

  const { held, exit } = await cluster.db.transaction().execute(async (stall) => {
    await stall.selectFrom('rooms').selectAll().where('geohash', '=', room).forUpdate().execute();
    const held = device.post(room, 'Under way');
    // An unknown event is refused out of turn, which shows that the send before it has arrived.
    await device.call('unknown');
    const exit = cluster.nodes[0].stop('SIGTERM');
    await expect.poll(cluster.nodes[0].output).toContain('Draining');
    expect((await device.send(room, { text: 'Too late' })).error.code).toBe('unavailable');
    expect(await ana.get('/health')).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
    return { held, exit };
  });

  expect(await held).toMatchObject({ text: 'Under way' });
  expect(await exit).toBe(0);
  await cluster.startAgain(0);
  expect(await device.post(room, 'Back')).toMatchObject({ seq: 3 });
});
