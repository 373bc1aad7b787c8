import { SECOND } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';
import { connect, freshRoom, joinRoom } from '../support/sockets';

const server = await serverForFile();
const refusal = (code: string) => ({ data: { code, message: expect.any(String) } });
const suspend = ({ authSubject }) =>
  server.db
    .insertInto('suspensions')
    .values({ authSubject, createdAt: server.clock.now() })
    .execute();

test('a handshake is refused with its reason', async () => {
  const suspended = await server.member();
  await suspend(suspended);
  const unnamed = await server.member({ username: null });

  await expect(connect({ url: server.url })).rejects.toMatchObject(refusal('unauthorized'));
  await expect(connect({ url: server.url, token: 'guess' })).rejects.toMatchObject(
    refusal('unauthorized'),
  );
  await expect(connect(unnamed)).rejects.toMatchObject(refusal('profile_required'));
  await expect(connect(suspended)).rejects.toMatchObject(refusal('suspended'));
});

test('one member cannot hold sockets without end', async () => {
  const ana = await server.member();
  for (let held = 0; held < 30; held++) await connect(ana);
  await expect(connect(ana)).rejects.toMatchObject(refusal('rate_limited'));
});

test('the bearer header admits too', async () => {
  const { url, token } = await server.member();
  const device = await connect({ url }, { extraHeaders: { authorization: `Bearer ${token}` } });
  expect(await device.join(freshRoom())).toEqual({ ok: true, count: 1 });
});

test('signing out closes that session’s socket, which learns why, and drops it from the count', async () => {
  const room = freshRoom();
  const ana = await server.member();
  const phone = await connect(ana, { reconnection: true, reconnectionDelay: 1 });
  await phone.join(room);
  const tablet = await connect(await ana.anotherDevice());
  const refused = new Promise((resolve) => phone.socket.once('connect_error', resolve));

  await ana.post('/auth/sign-out');

  expect(await refused).toMatchObject(refusal('unauthorized'));
  expect(await tablet.call('leave')).toEqual({ ok: true });
  expect((await (await connect(await server.member())).join(room)).count).toBe(1);
});

test('the sweep closes a socket whose signal was lost', async () => {
  const ana = await server.member();
  const device = await joinRoom(ana, freshRoom());
  const bystander = await connect(await server.member());
  await suspend(ana);

  server.clock.advance(30 * SECOND);

  await expect.poll(() => device.socket.connected).toBe(false);
  expect(await bystander.call('leave')).toEqual({ ok: true });
});
