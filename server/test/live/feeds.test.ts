import { SECOND } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { renewEpoch } from '../../src/core/database/installation';
import { createMessaging } from '../../src/features/messages/messaging';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
// Like another process whose signals are all lost.
const unheard = createMessaging({ ...server.core, signals: { send() {}, on() {} } });
const postUnheard = async (room) =>
  unheard.post((await server.member()).id, { ...area(room), clientId: 'a', text: 'Hi' });

test('the sweep delivers what no signal announced, in order, however much it is', async () => {
  const room = freshRoom();
  const device = await joinRoom(await server.member(), room);
  await Promise.all(Array.from({ length: 210 }, () => postUnheard(room)));

  server.clock.advance(2 * SECOND);

  await expect
    .poll(() => device.heard('message:new').map(({ seq }) => seq))
    .toEqual(Array.from({ length: 210 }, (_, index) => index + 1));
});

test('a post that changes before it is read arrives once, as new, in its place', async () => {
  const room = freshRoom();
  const ben = await server.member();
  const device = await joinRoom(ben, room);
  // Once this is heard, the read that the join began is over and cannot come upon the next posts.
  const old = await postAs(await server.member(), room);
  await expect.poll(() => device.heard('message:new')).toEqual([old]);
  const [first, second] = [await postUnheard(room), await postUnheard(room)];
  for (const { id } of [old, first]) await unheard.vote(ben.id, { messageId: id, value: 1 });

  server.clock.advance(2 * SECOND);

  await expect
    .poll(() => device.heard('message:new'))
    .toMatchObject([old, { id: first.id, likeCount: 1 }, { id: second.id }]);
  expect(device.heard('message:update')).toMatchObject([{ id: old.id, likeCount: 1 }]);
});

test('after quick changes of room, a socket hears only the last', async () => {
  const rooms = [freshRoom(), freshRoom(), freshRoom()];
  const ana = await server.member();
  const device = await connect(await server.member());

  await Promise.all(rooms.map((room) => device.join(room)));
  for (const room of rooms) await postAs(ana, room);

  await expect.poll(() => device.heard('message:new')).toMatchObject([area(rooms[2])]);
});

test('one socket leaving, twice over, does not silence the room for another', async () => {
  const room = freshRoom();
  const stayer = await joinRoom(await server.member(), room);
  const leaver = await joinRoom(await server.member(), room);

  await leaver.call('leave');
  await leaver.call('leave');
  const message = await leaver.post(room);

  await expect.poll(() => stayer.heard('message:new')).toEqual([message]);
  await leaver.call('leave');
  expect(leaver.heard('message:new')).toEqual([]);
});

test('a change of blocks reaches the blocker’s devices only', async () => {
  const ana = await server.member();
  const [own, other] = [await connect(ana), await connect(await server.member())];

  server.core.signals.send('blocks:changed', { userId: ana.id });
  await Promise.all([own.call('leave'), other.call('leave')]);

  expect(own.events).toEqual([{ event: 'blocks:changed', args: [] }]);
  expect(other.events).toEqual([]);
});

test('a new epoch sends everyone in a room back to join it afresh', async () => {
  const room = freshRoom();
  const ana = await server.member();
  const epoch = async () => (await ana.get(`/areas/${room}/changes?since=0`)).body.epoch;
  const [device, before] = [await joinRoom(ana, room), await epoch()];

  await renewEpoch(server.db);
  server.clock.advance(2 * SECOND);

  await expect.poll(() => device.socket.connected).toBe(false);
  expect(await epoch()).not.toBe(before);
});

test('a post made here does not overtake one from elsewhere that is yet to be read', async () => {
  const room = freshRoom();
  const device = await joinRoom(await server.member(), room);

  const posts = [await device.post(room), await postUnheard(room), await device.post(room)];

  await expect.poll(() => device.heard('message:new')).toEqual(posts);
});
