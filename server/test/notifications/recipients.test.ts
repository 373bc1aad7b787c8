import { SECOND } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { serverWithPushes } from '../support/pushes';
import { freshRoom, joinRoom } from '../support/sockets';

const server = await serverWithPushes();

// Each case spares Ana a post, then lifts whatever spared her.
test.each<[string, (scene: any) => Promise<unknown>]>([
  ['her own post', ({ ana, room }) => server.announce(room, ana)],
  ['a post in the District around', ({ room }) => server.announce(room.slice(0, 5))],
  [
    'an author she blocks',
    async ({ ana, bo, room }) => {
      await ana.put(`/blocks/${bo.id}`);
      await server.announce(room, bo);
    },
  ],
  [
    'a post deleted meanwhile',
    async ({ bo, room }) => {
      const { id } = await server.post(room, bo);
      await server.queue();
      await bo.delete(`/messages/${id}`);
      await server.runJobs();
    },
  ],
  [
    'a post she has read meanwhile',
    async ({ ana, room }) => {
      const { seq } = await server.post(room);
      await ana.patch(ana.favorite, { lastReadSeq: seq });
      await server.queue();
      await server.runJobs();
    },
  ],
  [
    'the room she is looking at, on any device',
    async ({ ana, room }) => {
      const tablet = await joinRoom(await ana.anotherDevice(), room);
      await server.announce(room);
      await tablet.call('away');
    },
  ],
  [
    'a favourite whose bell is off',
    async ({ ana, room }) => {
      await ana.patch(ana.favorite, { notify: false });
      await server.announce(room);
      await ana.patch(ana.favorite, { notify: true });
    },
  ],
  [
    'favourites turned off in Settings',
    async ({ ana, room }) => {
      await ana.patch('/me', { notifyFavorites: false });
      await server.announce(room);
      await ana.patch('/me', { notifyFavorites: true });
    },
  ],
  [
    'a suspension',
    async ({ ana, room }) => {
      const suspension = { authSubject: ana.authSubject, createdAt: server.clock.now() };
      await server.db.insertInto('suspensions').values(suspension).execute();
      await server.announce(room);
      await server.db.deleteFrom('suspensions').execute();
    },
  ],
])('the ten minutes are not used up, and nothing is sent, for %s', async (_case, spare) => {
  const room = freshRoom();
  const [ana, bo] = [await server.follower(room), await server.follower(room)];
  await spare({ ana, bo, room });
  expect(ana.pushes()).toEqual([]);

  await server.announce(room);
  expect(ana.pushes()).toHaveLength(1);
});

test('a post that counts is found among others of the same second that do not', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  await server.post(room, ana);
  await server.post(room);
  await server.announce(room, ana);
  expect(ana.pushes()).toHaveLength(1);
});

test('someone whose link just dropped still counts as online, but is not looking', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  (await joinRoom(ana, room)).socket.io.engine.close();
  await expect.poll(() => server.live.lookingAt(room)).toEqual(new Set());
  server.clock.advance(SECOND);
  await server.announce(room);
  expect(ana.pushes()).toHaveLength(1);
});
