import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { serverWithPushes } from '../support/pushes';
import { freshRoom, visit } from '../support/sockets';

const server = await serverWithPushes();

test('each session has one token, and signing out ends only its own', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  const replaced = await server.withDevice(await ana.anotherDevice());
  const tablet = await server.withDevice(replaced);
  const signedOut = await server.withDevice(await ana.anotherDevice());
  await signedOut.post('/auth/sign-out');

  await server.announce(room);
  const counts = [ana, tablet, replaced, signedOut].map((device) => device.pushes().length);
  expect(counts).toEqual([1, 1, 0, 0]);
});

test('a device token passes to the next account on that phone, whatever the first does later', async () => {
  const [anasRoom, bosRoom] = [freshRoom(), freshRoom()];
  const ana = await server.follower(anasRoom);
  const bo = await server.withDevice(await server.follower(bosRoom), ana.device);
  await server.announce(anasRoom);
  expect(bo.pushes()).toEqual([]);

  await ana.post('/auth/sign-out');
  await server.announce(bosRoom);
  expect(bo.pushes()).toHaveLength(1);
});

test('a device token is in the export, and goes with the account, as do favourites and the last area', async () => {
  const room = freshRoom();
  const ana = await server.follower(room, { notifyCurrentArea: true });
  await visit(ana, room);
  expect((await ana.get('/me/export')).body).toMatchObject({
    favorites: [{ geohash: room, label: 'Canal side' }],
    deviceTokens: [{ token: ana.device }],
  });

  await ana.delete('/me');
  await server.runJobs();
  expect(await dumpDatabase(server.db)).not.toMatch(
    new RegExp(`"${room}"|${ana.id}|${ana.device}`),
  );
});
