import { MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { serverWithPushes } from '../support/pushes';
import { refusal } from '../support/refusal';
import { area, freshRoom } from '../support/sockets';

const server = await serverWithPushes();

test('a push holds a generic text in the member’s language, and an id that only they can resolve', async () => {
  const room = freshRoom();
  const [ana, bo] = [await server.follower(room, { language: 'de' }), await server.follower(room)];
  await server.announce(room);

  expect(ana.pushes()).toEqual([
    {
      token: ana.device,
      platform: 'android',
      title: 'Neue Nachrichten',
      body: 'Jemand hat in einem Gebiet geschrieben, dem du folgst.',
      data: { id: expect.any(String) },
    },
  ]);
  const { id } = ana.pushes()[0].data;
  expect((await ana.get(`/notifications/${id}`)).body).toEqual({
    ...area(room),
    label: 'Canal side',
  });
  expect(await bo.get(`/notifications/${id}`)).toMatchObject(refusal(404, 'not_found'));
  for (const damaged of [id.slice(0, -8), 'a', [...id].reverse().join('')]) {
    expect(await ana.get(`/notifications/${damaged}`)).toMatchObject(refusal(404, 'not_found'));
  }
  expect((await ana.get('/about')).body.pushAvailable).toBe(true);
});

test('a push has an id that shows neither area nor range, never repeats, and is not stored', async () => {
  const room = freshRoom();
  const region = room.slice(0, 3);
  const ana = await server.follower(room);
  await ana.post('/favorites', area(region));
  for (const where of [room, region, room]) {
    await server.announce(where);
    server.clock.advance(10 * MINUTE);
  }

  const ids = ana.pushes().map(({ data }) => data.id);
  expect(new Set(ids).size).toBe(3);
  expect(new Set(ids.map((id) => id.length)).size).toBe(1);
  expect(Buffer.from(ids[0], 'base64url').includes(room)).toBe(false);
  expect(await dumpDatabase(server.db)).not.toContain(ids[0]);
  expect((await ana.get(`/notifications/${ids[1]}`)).body).toEqual({
    ...area(region),
    label: '',
  });
});
