import { expect, test } from 'vitest';
import { restClient } from '../support/members';
import { serverForFile } from '../support/server';
import { freshRoom, joinRoom } from '../support/sockets';

const server = await serverForFile();
const metricsUrl = await server.core.metrics.serve('127.0.0.1', 0);

test('metrics have a port of their own, and name no area or member', async () => {
  const room = freshRoom();
  const ana = await server.member();
  const device = await joinRoom(ana, room);
  await device.post(room);
  await device.call(room);
  for (const path of [`/areas/${room}/messages`, `/users/${ana.id}`, `/${room}`])
    await ana.get(path);
  await expect.poll(() => device.heard('message:new')).toHaveLength(1);

  const { body } = await restClient(metricsUrl).get('/metrics');

  expect(body.split('\n')).toEqual(
    expect.arrayContaining([
      'hereabouts_sockets 1',
      'hereabouts_deliveries_total 1',
      'hereabouts_batch_writes_count 1',
      'hereabouts_call_seconds_count{event="message:send",outcome="ok"} 1',
      'hereabouts_request_seconds_count{method="GET",route="/users/:id",status="200"} 1',
    ]),
  );
  expect(body.match(/{.*}/g).join()).not.toMatch(new RegExp(`${room}|${ana.id}`));
  expect((await ana.get('/metrics')).status).toBe(404);
});

test('all of a member’s requests together have a ceiling', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const ask = ({ token }) =>
    server.http.inject({ url: '/about', headers: { authorization: `Bearer ${token}` } });

  const statuses = [];
  for (let wave = 0; wave < 121; wave++) {
    const replies = await Promise.all(Array(10).fill(ana).map(ask));
    statuses.push(...replies.map(({ statusCode }) => statusCode));
  }

  expect(statuses.filter((status) => status !== 200)).toEqual(Array(10).fill(429));
  expect((await ask(ben)).statusCode).toBe(200);
});
