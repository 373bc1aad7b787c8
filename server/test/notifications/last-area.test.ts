import { MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { serverWithPushes } from '../support/pushes';
import { area, connect, freshRoom, visit } from '../support/sockets';

const server = await serverWithPushes();

const lastAreaOf = async (member) => (await member.get('/me/export')).body.lastArea;

test('the last area is neither stored nor announced by default', async () => {
  const room = freshRoom();
  const ana = await server.withDevice(await server.member());
  await visit(ana, room);
  await ana.patch('/me', { theme: 'dark', lastArea: room });
  expect(await dumpDatabase(server.db)).not.toContain(`"${room}"`);
  await server.announce(room);
  expect(ana.pushes()).toEqual([]);
});

test('the last area is stored with the toggle, follows each join, and is erased with it', async () => {
  const [first, second] = [freshRoom(), freshRoom()];
  const ana = await server.withDevice(await server.member({ notifyFavorites: false }));
  await ana.patch('/me', { notifyCurrentArea: true, lastArea: first });
  await server.announce(first);
  const { body } = await ana.get(`/notifications/${ana.pushes()[0].data.id}`);
  expect(body).toEqual({ ...area(first), label: '' });

  server.clock.advance(10 * MINUTE);
  await visit(ana, second);
  await server.announce(first);
  expect(ana.pushes()).toHaveLength(1);
  await server.announce(second);
  expect(ana.pushes()).toHaveLength(2);
  expect(await lastAreaOf(ana)).toBe(second);

  await ana.patch('/me', { notifyCurrentArea: false });
  expect(await lastAreaOf(ana)).toBeNull();
});

test('the last area is not left behind by a join that races the toggle', async () => {
  const members = await Promise.all(
    Array.from({ length: 20 }, () => server.member({ notifyCurrentArea: true })),
  );
  await Promise.all(
    members.map(async (member) => {
      const phone = await connect(member);
      const joins = [1, 2, 3, 4, 5].map(() => phone.join(freshRoom()));
      await Promise.all([member.patch('/me', { notifyCurrentArea: false }), ...joins]);
    }),
  );
  const left = server.db.selectFrom('lastAreas').selectAll();
  expect(
    await left
      .where(
        'userId',
        'in',
        members.map(({ id }) => id),
      )
      .execute(),
  ).toEqual([]);
});

test('the last area leaves no trail in the throttle, which is emptied after its ten minutes', async () => {
  const room = freshRoom();
  const ana = await server.withDevice(await server.member({ notifyCurrentArea: true }));
  await visit(ana, room);
  server.clock.advance(10 * MINUTE);
  await server.announce(room);

  const turns = await server.rowsOf('push_throttle');
  expect(turns).toHaveLength(1);
  expect(JSON.stringify(turns)).not.toMatch(new RegExp(`${room}|${ana.id}`));

  server.clock.advance(10 * MINUTE);
  await server.runJobs('sweep-push-throttle');
  expect(await server.rowsOf('push_throttle')).toEqual([]);
});
