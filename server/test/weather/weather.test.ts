import { once } from 'node:events';
import { createServer } from 'node:http';
import { MINUTE } from '@hereabouts/common';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createJsonWeather } from '../../src/features/weather/json-source';
import { serverForFile } from '../support/server';
import { freshRoom } from '../support/sockets';
import { holdTimeouts } from '../support/timeouts';

const FIELDS = ['now.0.temp', 'now.0.humidity', 'wind.speed'];
const report = (temp: unknown = 14.2, humidity: unknown = 61.6, speed: unknown = '3.4') =>
  JSON.stringify({ now: [{ temp, humidity }], wind: { speed } });

// The operator's source, which records all that it is sent.
let seen;
let answer;
const upstream = createServer(({ method, url, headers }, response) => {
  seen.push({ method, url, headers });
  answer(response);
}).listen(0, '127.0.0.1');
await once(upstream, 'listening');
const host = `127.0.0.1:${upstream.address().port}`;
const template = `http://${host}/now?lat={lat}&lon={lon}&key=operator-key`;

beforeEach(() => {
  seen = [];
  answer = (response) => response.end(report());
});
afterAll(() => void upstream.close().closeAllConnections());

let timeouts;
beforeEach(() => void (timeouts = holdTimeouts()));

const server = await serverForFile({ adapters: { weather: createJsonWeather(template, FIELDS) } });
const withoutSource = await serverForFile();
const member = await server.member();
const ask = (geohash: string) => member.get(`/weather?geohash=${geohash}`);
const UNAVAILABLE = {
  status: 503,
  body: { error: { code: 'weather_unavailable', message: 'Weather unavailable.' } },
};

test('acceptance 4: the weather source sees the cell centre and nothing else', async () => {
  const { body } = await ask('U33D');

  expect(body).toEqual({
    tempC: 14.2,
    humidity: 62,
    windMs: 3.4,
    fetchedAt: server.clock.now().toISOString(),
  });
  expect(seen).toEqual([
    {
      method: 'GET',
      url: '/now?lat=52.470703125&lon=13.53515625&key=operator-key',
      headers: {
        host,
        accept: 'application/json',
        'user-agent': 'Hereabouts',
        connection: 'keep-alive',
        'accept-encoding': expect.stringContaining('gzip'),
        'accept-language': '*',
        'sec-fetch-mode': 'cors',
      },
    },
  ]);
});

test('100 members asking at once cause one call, whose answer lasts ten minutes', async () => {
  const room = freshRoom();
  const crowd = await Promise.all(Array.from({ length: 100 }, () => ask(room)));
  const first = crowd[0].body;
  expect(crowd.map(({ body }) => body.tempC)).toEqual(Array(100).fill(14.2));

  answer = (response) => response.end(report(-3));
  server.clock.advance(10 * MINUTE - 1);
  expect((await ask(room)).body).toEqual(first);
  expect(seen).toHaveLength(1);

  server.clock.advance(1);
  expect((await ask(room)).body).toMatchObject({
    tempC: -3,
    fetchedAt: server.clock.now().toISOString(),
  });
});

test.each([
  ['an error', (response) => response.writeHead(500).end(report())],
  ['a web page', (response) => response.end('<html>Pay up</html>')],
  ['other fields', (response) => response.end('{"now": null}')],
  ['null for a number', (response) => response.end(report(null))],
  ['a blank for a number', (response) => response.end(report(' '))],
  ['words for a number', (response) => response.end(report('mild'))],
  ['kelvins', (response) => response.end(report(287.4))],
  ['a dropped connection', (response) => response.destroy()],
])('%s from the source is unavailable weather, and is not kept', async (_name, fault) => {
  const room = freshRoom();
  const healthy = answer;
  answer = fault;
  expect(await ask(room)).toMatchObject(UNAVAILABLE);
  expect(server.logLines.join()).not.toMatch(new RegExp(`${room}|operator-key|lat=`));

  answer = healthy;
  expect((await ask(room)).status).toBe(200);
});

test.each([
  ['never answers', () => undefined],
  ['stops halfway', (response) => response.write('{"now":')],
])('a source that %s is given up on', async (_name, stall) => {
  answer = stall;
  const weather = ask(freshRoom());
  await expect.poll(() => seen).toHaveLength(1);

  timeouts.runOut();
  expect(await weather).toMatchObject(UNAVAILABLE);
});

test('a room is read while its weather is still awaited', async () => {
  const room = freshRoom();
  const held = new Promise((resolve) => (answer = resolve));
  const weather = ask(room);
  const response = await held;

  expect((await member.get(`/areas/${room}/messages`)).status).toBe(200);
  response.end(report());
  expect((await weather).status).toBe(200);
});

test('a server with no source has no weather', async () => {
  const asker = await withoutSource.member();
  expect(await asker.get('/weather?geohash=u33d')).toMatchObject(UNAVAILABLE);
});

test.each(['u33d9kq', 'u3', 'u33d&lat=52.52&lon=13.4'])(
  '%s never reaches the source',
  async (asked) => {
    expect((await ask(asked)).status).toBe(400);
    expect(seen).toEqual([]);
  },
);
