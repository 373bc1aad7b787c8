import { MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { serverWithPushes } from '../support/pushes';
import { area, freshRoom, visit } from '../support/sockets';

const server = await serverWithPushes();

test('the ten minutes hold for one member and one room, and what is posted in them is never announced', async () => {
  const [room, other] = [freshRoom(), freshRoom()];
  const ana = await server.follower(room);
  await ana.post('/favorites', area(other));
  await server.announce(room);

  const latecomer = await server.follower(room);
  server.clock.advance(10 * MINUTE - 1);
  await server.announce(room);
  expect([ana.pushes().length, latecomer.pushes().length]).toEqual([1, 1]);

  await server.announce(room);
  expect([ana.pushes().length, latecomer.pushes().length]).toEqual([2, 1]);
  await server.announce(other);
  expect(ana.pushes()).toHaveLength(3);
});

test('the ten minutes are shared by a favourite and the last area, and outlast both', async () => {
  const room = freshRoom();
  const ana = await server.follower(room, { notifyCurrentArea: true });
  await visit(ana, room);
  await server.announce(room);
  expect(ana.pushes()).toHaveLength(1);

  await ana.delete(ana.favorite);
  await visit(ana, freshRoom());
  await visit(ana, room);
  await server.announce(room);
  await ana.post('/favorites', area(room));
  await server.announce(room);
  expect(ana.pushes()).toHaveLength(1);
});

test('the ten minutes hold when workers race', async () => {
  const room = freshRoom();
  const followers = await Promise.all(Array.from({ length: 10 }, () => server.follower(room)));
  for (const expected of [1, 2]) {
    for (let job = 0; job < 4; job++) {
      await server.post(room);
      await server.queue();
    }
    await Promise.all([1, 2, 3, 4].map(() => server.runJobs()));
    expect(followers.map((member) => member.pushes().length)).toEqual(Array(10).fill(expected));
    server.clock.advance(10 * MINUTE);
  }
});
