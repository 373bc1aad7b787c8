import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createRelaySender } from '../../src/features/notifications/relay';
import { serverWithPushes } from '../support/pushes';
import { freshRoom } from '../support/sockets';
import { holdTimeouts } from '../support/timeouts';

// Answers as Gorush does with `sync: true`. A token's part after "!" is the error it meets.
const gorush = { mood: 'well', requests: [] };
const listener = createServer(async (request, response) => {
  const { notifications } = await json(request);
  gorush.requests.push({
    path: request.url,
    authorization: request.headers.authorization,
    notifications,
  });
  if (gorush.mood === 'stalling') return;
  if (gorush.mood === 'trickling') return void response.write('{');
  if (gorush.mood === 'failing') return void response.writeHead(502).end('Bad Gateway');
  if (notifications.length > 100) return void response.writeHead(400).end('{"code":400}');

  const logs = notifications
    .map(({ notif_id, tokens }) => ({
      notif_id,
      type: 'failed-push',
      token: '****',
      error: tokens[0].split('!')[1],
    }))
    .filter(({ error }) => error)
    .reverse();
  response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
}).listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => listener.close().closeAllConnections());
beforeEach(() => void Object.assign(gorush, { mood: 'well', requests: [] }));

const address = `127.0.0.1:${listener.address().port}/api/push`;
const relay = (options = {}) =>
  createRelaySender({ url: `http://${address}`, iosTopic: 'org.example.app', ...options });
const pushTo = (token: string, platform = 'android') => ({
  token,
  platform,
  title: 'Title',
  body: 'Body',
  data: { id: 'opaque' },
});
const server = await serverWithPushes(relay());

test('each platform gets its fields, with the data where expo-notifications looks', async () => {
  expect(await relay().send([pushTo('apple', 'ios'), pushTo('google')])).toEqual(['sent', 'sent']);

  const common = {
    title: 'Title',
    message: 'Body',
    priority: 'high',
    data: { body: { id: 'opaque' } },
  };
  expect(gorush.requests).toEqual([
    {
      path: '/api/push',
      notifications: [
        {
          ...common,
          notif_id: '0',
          tokens: ['apple'],
          platform: 1,
          topic: 'org.example.app',
          sound: 'default',
          push_type: 'alert',
          collapse_id: 'opaque',
        },
        {
          ...common,
          notif_id: '1',
          tokens: ['google'],
          platform: 2,
          android: { notification: { channel_id: 'messages', tag: 'opaque' } },
        },
      ],
    },
  ]);
});

test('a password in the address becomes basic authentication', async () => {
  await relay({ url: `http://push:p%40ss@${address}` }).send([pushTo('google')]);
  expect(gorush.requests[0].authorization).toBe(`Basic ${btoa('push:p@ss')}`);
});

test('a request holds 1 to 100 pushes', async () => {
  const pushes = Array.from({ length: 230 }, (_, index) =>
    pushTo(index === 205 ? 'x!Unregistered' : `token${index}`),
  );
  expect((await relay().send(pushes)).indexOf('dead')).toBe(205);
  expect(await relay().send([])).toEqual([]);
  expect(gorush.requests.map(({ notifications }) => notifications.length)).toEqual([100, 100, 30]);
});

test.each([
  ['Unregistered', 'dead'],
  ['BadDeviceToken', 'dead'],
  ['ExpiredToken', 'dead'],
  ['Requested entity was not found.', 'dead'],
  ['The registration token is not a valid FCM registration token', 'dead'],
  ['ExpiredProviderToken', 'failed'],
  ['DeviceTokenNotForTopic', 'failed'],
  ['TooManyRequests', 'failed'],
  ['max capacity reached', 'failed'],
])('"%s" means %s', async (error, outcome) => {
  expect(await relay().send([pushTo('good'), pushTo(`bad!${error}`)])).toEqual(['sent', outcome]);
});

test.each(['stalling', 'trickling'])('a relay that is %s is given up on', async (mood) => {
  gorush.mood = mood;
  const timeouts = holdTimeouts();
  const sending = relay().send([pushTo('google')]);
  await expect.poll(() => gorush.requests).toHaveLength(1);

  timeouts.runOut();
  await expect(sending).rejects.toThrow(/abort/);
});

test('through the queue, a failure is retried and logged without token or area', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  gorush.mood = 'failing';
  await server.announce(room);
  gorush.mood = 'well';
  await server.retryJobs();
  await server.retryJobs();

  expect(gorush.requests.map(({ notifications }) => notifications[0].tokens)).toEqual([
    [ana.device],
    [ana.device],
  ]);
  expect(server.logLines.join()).toContain('HTTP_502');
  expect(server.logLines.join()).not.toMatch(new RegExp(`\\b${room}\\b|${ana.device}`));
});

test('through the queue, only a dead token is dropped, and one device reached is enough', async () => {
  const room = freshRoom();
  const ana = await server.follower(room);
  await server.withDevice(await ana.anotherDevice(), 'old!Unregistered');
  await server.withDevice(await ana.anotherDevice(), 'unlucky!TooManyRequests');
  await server.announce(room);
  await server.retryJobs();

  const { deviceTokens } = (await ana.get('/me/export')).body;
  expect(deviceTokens.map(({ token }) => token).sort()).toEqual([
    ana.device,
    'unlucky!TooManyRequests',
  ]);
  expect(gorush.requests).toHaveLength(1);
});
