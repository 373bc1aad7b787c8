import { once } from 'node:events';
import { SECOND } from '@hereabouts/common';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, joinRoom, postAs } from '../support/sockets';
import { rawLink } from './raw-link';

const server = await serverForFile();

afterEach(async () => {
  expect((await server.stranger.get('/health')).status).toBe(200);
  expect(server.logLines.filter((line) => line.includes('failure'))).toEqual([]);
});

test('any event with any input is answered, and never as the server’s own fault', async () => {
  const room = freshRoom();
  const { id } = await postAs(await server.member(), room);
  const device = await joinRoom(await server.member(), room);
  const valid = {
    join: area(room),
    leave: {},
    away: {},
    vote: { messageId: id, value: 1 },
    'message:send': { ...area(room), clientId: 'a', text: 'Hi', imageAlt: '', replyToId: id },
  };
  const anything = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.uuid(),
    fc.uint8Array(),
    fc.constantFrom(undefined, '\0', '\ud800', '/images/x', 1e308),
  );
  const nearlyValid = fc
    .constantFrom(...Object.entries(valid))
    .chain(([event, input]) =>
      fc
        .tuple(fc.constantFrom('imageUrl', '__proto__', ...Object.keys(input)), anything)
        .map(([field, value]) => [event, { ...input, [field]: value }]),
    );
  const names = fc.constantFrom(...Object.keys(valid), 'error', 'constructor', '__proto__', '', 7);
  const wild = fc
    .tuple(names, fc.array(anything, { maxLength: 3 }))
    .map(([event, inputs]) => [event, ...inputs]);

  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.oneof(nearlyValid, wild), async (call) => {
      server.clock.advance(6 * SECOND);
      const ack = await device.call(...call);
      outcomes.add(ack.error?.code ?? 'ok');
      expect(ack.ok || !['internal', 'unavailable'].includes(ack.error.code)).toBe(true);
    }),
    { seed: 9, numRuns: 600 },
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'invalid_request', 'invalid_area']));
});

test('after any frame, the link is either closed or still answers', async () => {
  const ana = await server.member();
  const start = fc.constantFrom(
    '',
    '0',
    '2',
    '3',
    '4',
    '40',
    '42',
    '421',
    '43',
    '44',
    '451-',
    '42/x,',
  );
  const text = fc.tuple(start, fc.oneof(fc.string(), fc.json())).map((parts) => parts.join(''));

  await fc.assert(
    fc.asyncProperty(fc.oneof(text, text, fc.uint8Array()), async (frame) => {
      const { link, closed } = await rawLink(ana);
      const answered = new Promise((resolve) =>
        link.on('message', (reply) => String(reply).startsWith('4399') && resolve(String(reply))),
      );
      link.send(frame);
      link.send('4299["leave"]');
      const outcome = await Promise.race([answered, closed.then(() => 'closed')]);
      expect(['4399[{"ok":true}]', 'closed']).toContain(outcome);
    }),
    { seed: 9, numRuns: 100 },
  );
});

test('the longest message fits a frame however it is escaped; an oversized frame closes the link', async () => {
  const { link, closed } = await rawLink(await server.member());
  const call = ['message:send', { ...area(freshRoom()), clientId: 'a', text: '@'.repeat(1000) }];

  link.send(`421${JSON.stringify(call).replaceAll('@', '\\ud83e\\udd8a')}`);
  expect(String((await once(link, 'message'))[0])).toContain('"ok":true');
  link.send(`422["leave","${'a'.repeat(200_000)}"]`);
  expect(await closed).toBe(1009);
});

test('a repeated handshake closes the link', async () => {
  const { link } = await rawLink(await server.member(), 3);
  await expect.poll(() => link.readyState).toBe(WebSocket.CLOSED);
});

test('a link does not outlive its socket, where no limit would count it', async () => {
  const { link, closed } = await rawLink(await server.member());
  const heartbeat = once(link, 'message').then(() => 'still served');

  link.send('41');

  expect(await Promise.race([closed.then(() => 'closed'), heartbeat])).toBe('closed');
});

test('calls that pile up are refused', async () => {
  const room = freshRoom();
  const device = await connect(await server.member());
  await device.post(room);

  await server.db.transaction().execute(async (stall) => {
    await stall.selectFrom('rooms').selectAll().where('geohash', '=', room).forUpdate().execute();
    device.socket.emit('message:send', { ...area(room), clientId: 'a', text: 'Hi' });
    for (let sent = 1; sent < 200; sent++) device.socket.emit('away');
    expect((await device.call('away')).error.code).toBe('rate_limited');
  });
});
