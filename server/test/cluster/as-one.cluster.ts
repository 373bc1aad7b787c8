import { expect, test } from 'vitest';
import { heicFile } from '../../tools/heic-file';
import { uploadForm } from '../support/pictures';
import { connect, freshRoom, joinRoom, postAs } from '../support/sockets';
import { clusterForFile } from './cluster';

const cluster = await clusterForFile();

test('posts, votes and deletions cross between processes', async () => {
  const room = freshRoom();
  const [ana, ben] = [await cluster.member(), await cluster.member()];
  const [phone, tablet] = [await joinRoom(ben[1], room), await joinRoom(ben[0], room)];

  const message = await postAs(ana[0], room);
  await expect.poll(() => phone.heard('message:new')).toEqual([message]);

  await phone.vote(message.id, 1);
  await expect.poll(() => tablet.heard('message:update')).toMatchObject([{ likeCount: 1 }]);
  await expect.poll(() => tablet.heard('vote:mine')).toMatchObject([{ value: 1 }]);

  await ana[0].delete(`/messages/${message.id}`);
  await expect.poll(() => phone.heard('message:update').at(-1).status).toBe('deleted');
});

test('a send that is replayed to both processes at once is stored once', async () => {
  const room = freshRoom();
  const devices = await Promise.all((await cluster.member()).map((route) => connect(route)));

  const [first, second] = await Promise.all(
    devices.map((device) => device.post(room, 'Hi', { clientId: 'once' })),
  );

  expect(second).toEqual(first);
});

test('a member on both processes is counted once', async () => {
  const room = freshRoom();
  const [ana, ben] = [await cluster.member(), await cluster.member()];
  const watcher = await joinRoom(ana[0], room);
  const counts = () => watcher.heard('presence:count').map(({ count }) => count);

  await joinRoom(ana[1], room);
  const visitor = await joinRoom(ben[1], room);
  await expect.poll(counts).toEqual([1, 2]);
  await visitor.call('leave');
  await expect.poll(counts).toEqual([1, 2, 1]);
});

test('ten a minute holds across processes', async () => {
  const devices = await Promise.all((await cluster.member()).map((route) => connect(route)));

  const acks = await Promise.all(
    Array.from({ length: 16 }, (_, turn) => devices[turn % 2].send(freshRoom(), { text: 'Hi' })),
  );

  expect(acks.filter(({ ok }) => ok)).toHaveLength(10);
});

test('signing out on one process closes the socket on the other', async () => {
  const ana = await cluster.member();
  const device = await connect(ana[1]);

  await ana[0].post('/auth/sign-out');

  await expect.poll(() => device.socket.connected, { timeout: 10_000 }).toBe(false);
  expect((await ana[1].get('/me')).status).toBe(401);
});

test('a suspension on one process closes the socket on the other', async () => {
  const [pest, moderator] = [await cluster.member(), await cluster.member({ moderator: true })];
  const device = await connect(pest[1]);
  const { id } = await device.post(freshRoom());

  await moderator[0].post(`/messages/${id}/reports`, { reason: 'abuse' });
  await moderator[0].post(`/moderation/messages/${id}/decisions`, { action: 'suspend' });

  await expect.poll(() => device.socket.connected, { timeout: 10_000 }).toBe(false);
  await expect(connect(pest[1])).rejects.toMatchObject({ data: { code: 'suspended' } });
});

test('a photo uploaded to one process is served by the other', async () => {
  const [ana, ben] = [await cluster.member(), await cluster.member()];
  // HEIC, whose decoder is a file of its own in the build.
  const photo = uploadForm(heicFile({ width: 64, height: 64, colourAt: () => [200, 120, 90] }));
  const { imageUrl } = (await ana[0].post('/images', photo)).body;

  await postAs(ana[1], freshRoom(), 'Look', { imageUrl });

  const served = await ben[1].get(imageUrl);
  expect(served.headers.get('content-type')).toMatch(/^image\//);
  expect(served.bytes).toEqual((await ana[0].get(imageUrl)).bytes);
});
