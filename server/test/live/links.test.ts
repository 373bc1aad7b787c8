import { once } from 'node:events';
import { SECOND } from '@hereabouts/common';
import { beforeEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, joinRoom } from '../support/sockets';
import { rawLink } from './raw-link';

const server = await serverForFile();
beforeEach(() => server.core.metrics.droppedLinks.reset());

async function dropped(reason: string) {
  const { values } = await server.core.metrics.droppedLinks.get();
  return values.find(({ labels }) => labels.reason === reason)?.value ?? 0;
}

test('a flood of small frames is cut off', async () => {
  const { link, closed } = await rawLink(await server.member());
  for (let sent = 0; sent < 2100; sent++) link.send('42["away"]');
  await closed;
  expect(await dropped('flooding')).toBe(1);
});

test('a link may send 4 MB in each 10 s, and is cut off past that', async () => {
  const device = await connect(await server.member());
  async function send(kilobytes: number) {
    for (let sent = 0; sent < kilobytes; sent += 30) await device.call('away', 'a'.repeat(30_000));
  }

  await send(3900);
  server.clock.advance(10 * SECOND);
  await send(3900);
  server.clock.advance(10 * SECOND - 1);

  await expect(send(120)).rejects.toThrow('disconnected');
  expect(await dropped('flooding')).toBe(1);
});

test('a link that stays behind for 10 s is cut off, and catching up starts them afresh', async () => {
  const upgrade = once(server.http.server, 'upgrade');
  const device = await connect(await server.member());
  const [, tcp] = await upgrade;
  // Corked, the server's end holds frames back as it does when the system's buffer is full.
  async function stayBehind(seconds: number) {
    await expect.poll(() => tcp.writableLength).toBe(0);
    server.clock.advance(SECOND);
    tcp.cork();
    device.socket.emit('away', () => undefined);
    await expect.poll(() => tcp.writableLength).toBeGreaterThan(0);
    for (let second = 0; second < seconds; second++) server.clock.advance(SECOND);
    tcp.uncork();
    return dropped('not_reading');
  }

  expect([await stayBehind(9), await stayBehind(9), await stayBehind(10)]).toEqual([0, 0, 1]);
  await expect.poll(() => device.socket.connected).toBe(false);
});

test('a client that stops reading is dropped, and its neighbour misses nothing', async () => {
  const geohash = freshRoom();
  const ana = await server.member();
  const neighbour = await joinRoom(ana, geohash);
  const { link } = await rawLink(ana);
  link.send(`421${JSON.stringify(['join', area(geohash)])}`);
  await once(link, 'message');
  link.pause();

  let seq = 0;
  while ((await dropped('not_reading')) === 0) {
    expect(seq).toBeLessThan(10_000);
    const post = { geohash, text: '🦊'.repeat(1000), createdAt: server.clock.now() };
    const posts = Array.from({ length: 150 }, () => ({ ...post, seq: ++seq, revision: seq }));
    await server.db.insertInto('messages').values(posts).execute();
    server.core.signals.send('room:changed', { geohash });
    await expect.poll(() => neighbour.heard('message:new').length).toBe(seq);
    server.clock.advance(SECOND);
  }

  link.resume();
  await expect.poll(() => link.readyState).toBe(WebSocket.CLOSED);
  expect(neighbour.socket.connected).toBe(true);
});
