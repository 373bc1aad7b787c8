import { MINUTE, SECOND } from '@hereabouts/common';
import { describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { serverWithPushes } from '../support/pushes';
import { refusal } from '../support/refusal';
import { area, connect, freshRoom, joinRoom } from '../support/sockets';

const server = await serverWithPushes();

async function visit(member, room: string) {
  await (await joinRoom(member, room)).call('leave');
}

describe('a push', () => {
  test('holds a generic text in the member’s language, and an id that only they can resolve', async () => {
    const room = freshRoom();
    const [ana, bo] = [
      await server.follower(room, { language: 'de' }),
      await server.follower(room),
    ];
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

  test('has an id that shows neither area nor range, never repeats, and is not stored', async () => {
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
});

describe('the ten minutes', () => {
  test('hold for one member and one room, and what is posted in them is never announced', async () => {
    const [room, other] = [freshRoom(), freshRoom()];
    const ana = await server.follower(room);
    await ana.post('/favorites', area(other));
    await server.announce(room);

    const latecomer = await server.follower(room);
    server.clock.advance(10 * MINUTE - 1);
    await server.announce(room);
    expect([ana.pushes().length, latecomer.pushes().length]).toEqual([1, 1]);

    await server.announce(room);
    expect([ana.pushes().length, latecomer.pushes().length]).toEqual([2, 1]);
    await server.announce(other);
    expect(ana.pushes()).toHaveLength(3);
  });

  test('are shared by a favourite and the last area, and outlast both', async () => {
    const room = freshRoom();
    const ana = await server.follower(room, { notifyCurrentArea: true });
    await visit(ana, room);
    await server.announce(room);
    expect(ana.pushes()).toHaveLength(1);

    await ana.delete(ana.favorite);
    await visit(ana, freshRoom());
    await visit(ana, room);
    await server.announce(room);
    await ana.post('/favorites', area(room));
    await server.announce(room);
    expect(ana.pushes()).toHaveLength(1);
  });

  test('hold when workers race', async () => {
    const room = freshRoom();
    const followers = await Promise.all(Array.from({ length: 10 }, () => server.follower(room)));
    for (const expected of [1, 2]) {
      for (let job = 0; job < 4; job++) {
        await server.post(room);
        await server.queue();
      }
      await Promise.all([1, 2, 3, 4].map(() => server.runJobs()));
      expect(followers.map((member) => member.pushes().length)).toEqual(Array(10).fill(expected));
      server.clock.advance(10 * MINUTE);
    }
  });

  // Each case spares Ana a post, then lifts whatever spared her.
  test.each<[string, (scene: any) => Promise<unknown>]>([
    ['her own post', ({ ana, room }) => server.announce(room, ana)],
    ['a post in the District around', ({ room }) => server.announce(room.slice(0, 5))],
    [
      'an author she blocks',
      async ({ ana, bo, room }) => {
        await ana.put(`/blocks/${bo.id}`);
        await server.announce(room, bo);
      },
    ],
    [
      'a post deleted meanwhile',
      async ({ bo, room }) => {
        const { id } = await server.post(room, bo);
        await server.queue();
        await bo.delete(`/messages/${id}`);
        await server.runJobs();
      },
    ],
    [
      'a post she has read meanwhile',
      async ({ ana, room }) => {
        const { seq } = await server.post(room);
        await ana.patch(ana.favorite, { lastReadSeq: seq });
        await server.queue();
        await server.runJobs();
      },
    ],
    [
      'the room she is looking at, on any device',
      async ({ ana, room }) => {
        const tablet = await joinRoom(await ana.anotherDevice(), room);
        await server.announce(room);
        await tablet.call('away');
      },
    ],
    [
      'a favourite whose bell is off',
      async ({ ana, room }) => {
        await ana.patch(ana.favorite, { notify: false });
        await server.announce(room);
        await ana.patch(ana.favorite, { notify: true });
      },
    ],
    [
      'favourites turned off in Settings',
      async ({ ana, room }) => {
        await ana.patch('/me', { notifyFavorites: false });
        await server.announce(room);
        await ana.patch('/me', { notifyFavorites: true });
      },
    ],
    [
      'a suspension',
      async ({ ana, room }) => {
        const suspension = { authSubject: ana.authSubject, createdAt: server.clock.now() };
        await server.db.insertInto('suspensions').values(suspension).execute();
        await server.announce(room);
        await server.db.deleteFrom('suspensions').execute();
      },
    ],
  ])('are not used up, and nothing is sent, for %s', async (_case, spare) => {
    const room = freshRoom();
    const [ana, bo] = [await server.follower(room), await server.follower(room)];
    await spare({ ana, bo, room });
    expect(ana.pushes()).toEqual([]);

    await server.announce(room);
    expect(ana.pushes()).toHaveLength(1);
  });

  test('a post that counts is found among others of the same second that do not', async () => {
    const room = freshRoom();
    const ana = await server.follower(room);
    await server.post(room, ana);
    await server.post(room);
    await server.announce(room, ana);
    expect(ana.pushes()).toHaveLength(1);
  });

  test('someone whose link just dropped still counts as online, but is not looking', async () => {
    const room = freshRoom();
    const ana = await server.follower(room);
    (await joinRoom(ana, room)).socket.io.engine.close();
    await expect.poll(() => server.live.lookingAt(room)).toEqual(new Set());
    server.clock.advance(SECOND);
    await server.announce(room);
    expect(ana.pushes()).toHaveLength(1);
  });
});

describe('the last area', () => {
  const lastAreaOf = async (member) => (await member.get('/me/export')).body.lastArea;

  test('is neither stored nor announced by default', async () => {
    const room = freshRoom();
    const ana = await server.withDevice(await server.member());
    await visit(ana, room);
    await ana.patch('/me', { theme: 'dark', lastArea: room });
    expect(await dumpDatabase(server.db)).not.toContain(`>${room}<`);
    await server.announce(room);
    expect(ana.pushes()).toEqual([]);
  });

  test('is stored with the toggle, follows each join, and is erased with it', async () => {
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

  test('is not left behind by a join that races the toggle', async () => {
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

  test('leaves no trail in the throttle, which is emptied after its ten minutes', async () => {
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
});

describe('a device token', () => {
  test('each session has one, and signing out ends only its own', async () => {
    const room = freshRoom();
    const ana = await server.follower(room);
    const replaced = await server.withDevice(await ana.anotherDevice());
    const tablet = await server.withDevice(replaced);
    const signedOut = await server.withDevice(await ana.anotherDevice());
    await signedOut.post('/auth/sign-out');

    await server.announce(room);
    const counts = [ana, tablet, replaced, signedOut].map((device) => device.pushes().length);
    expect(counts).toEqual([1, 1, 0, 0]);
  });

  test('passes to the next account on that phone, whatever the first does later', async () => {
    const [anasRoom, bosRoom] = [freshRoom(), freshRoom()];
    const ana = await server.follower(anasRoom);
    const bo = await server.withDevice(await server.follower(bosRoom), ana.device);
    await server.announce(anasRoom);
    expect(bo.pushes()).toEqual([]);

    await ana.post('/auth/sign-out');
    await server.announce(bosRoom);
    expect(bo.pushes()).toHaveLength(1);
  });

  test('is in the export, and goes with the account, as do favourites and the last area', async () => {
    const room = freshRoom();
    const ana = await server.follower(room, { notifyCurrentArea: true });
    await visit(ana, room);
    expect((await ana.get('/me/export')).body).toMatchObject({
      favorites: [{ geohash: room, label: 'Canal side' }],
      deviceTokens: [{ token: ana.device }],
    });

    await ana.delete('/me');
    await server.runJobs();
    expect(await dumpDatabase(server.db)).not.toMatch(
      new RegExp(`>${room}<|${ana.id}|${ana.device}`),
    );
  });
});
