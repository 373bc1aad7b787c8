import { SECOND } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { createSeats } from '../../src/features/presence/seats';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, joinRoom } from '../support/sockets';

const server = await serverForFile();

/** Ana watches the count of a room that Ben is in. */
async function pair() {
  const room = freshRoom();
  const [ana, ben] = [await server.member(), await server.member()];
  const watcher = await joinRoom(ana, room);
  const phone = await joinRoom(ben, room);
  const announced = () => watcher.heard('presence:count').at(-1)?.count;
  await expect.poll(announced).toBe(2);
  return {
    room,
    ben,
    phone,
    announced,
    countNow: async () => (await watcher.join(room)).count,
    benIsLooking: async () => (await server.live.lookingAt(room)).has(ben.id),
  };
}

test('two devices are one member, who is online until both have left', async () => {
  const { room, ben, phone, announced, countNow } = await pair();
  const tablet = await joinRoom(await ben.anotherDevice(), room);
  await expect.poll(() => tablet.heard('presence:count')).toEqual([{ ...area(room), count: 2 }]);

  await phone.call('leave');
  expect(await countNow()).toBe(2);
  await tablet.join(freshRoom());
  await expect.poll(announced).toBe(1);
});

test.each([
  ['going to the background', (phone) => phone.call('away')],
  ['losing the link', (phone) => phone.socket.io.engine.close()],
])('%s ends looking at once, and being online after 30 s', async (_name, vanish) => {
  const { phone, announced, countNow, benIsLooking } = await pair();
  expect(await benIsLooking()).toBe(true);

  await vanish(phone);

  await expect.poll(benIsLooking).toBe(false);
  server.clock.advance(30 * SECOND - 1);
  expect(await countNow()).toBe(2);
  server.clock.advance(1);
  await expect.poll(announced).toBe(1);
});

test('the 30 s run from the last contact, and a later loss of the link adds none', () => {
  const { clock } = server;
  const seats = createSeats(clock, () => undefined);
  const seat = seats.take('ben');

  seat.lapse(clock.now().getTime() - 25 * SECOND);
  clock.advance(4 * SECOND);
  seat.lapse(clock.now().getTime());

  expect(seats.size()).toBe(1);
  clock.advance(SECOND);
  expect(seats.size()).toBe(0);
});

test('coming back in time keeps a member online', async () => {
  const { room, phone, countNow, benIsLooking } = await pair();

  await phone.call('away');
  server.clock.advance(20 * SECOND);
  await phone.join(room);
  server.clock.advance(20 * SECOND);

  expect([await countNow(), await benIsLooking()]).toEqual([2, true]);
});

test('leaving drops at once, also just after a reconnect and just before closing', async () => {
  const { room, ben, phone, announced, benIsLooking } = await pair();
  phone.socket.io.engine.close();
  await expect.poll(benIsLooking).toBe(false);

  (await joinRoom(ben, room)).socket.emit('leave').close();

  await expect.poll(announced).toBe(1);
});

test('a crowd that joins is announced in a few broadcasts', async () => {
  const room = freshRoom();
  const watcher = await joinRoom(await server.member(), room);
  const crowd = await Promise.all(
    Array.from({ length: 60 }, async () => connect(await server.member())),
  );

  const started = performance.now();
  await Promise.all(crowd.map((device) => device.join(room)));

  await expect.poll(() => watcher.heard('presence:count').at(-1).count).toBe(61);
  // One for the watcher, one for the first of the crowd, and then one in each gap.
  const gaps = Math.ceil((performance.now() - started) / 250);
  expect(watcher.heard('presence:count').length).toBeLessThanOrEqual(2 + gaps);
});
