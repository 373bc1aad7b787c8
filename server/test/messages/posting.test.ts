import { randomUUID } from 'node:crypto';
import { SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createMessaging } from '../../src/features/messages/messaging';
import { dumpDatabase } from '../support/dump';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const stored = (room) =>
  server.db.selectFrom('messages').selectAll().where('geohash', '=', room).orderBy('seq').execute();
const draft = (room) => ({ ...area(room), clientId: randomUUID(), text: 'Hi' });
const times = <T>(count: number, make: (index: number) => T) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('a post reaches its own room as it was acknowledged, and no room around it', async () => {
  const room = freshRoom();
  const district = room.slice(0, 5);
  const ana = await server.member();
  const neighbour = await joinRoom(await server.member(), room);
  const outsider = await joinRoom(await server.member(), district);

  const message = await postAs(ana, room.toUpperCase(), '  <b>Hello</b> \\ "there" ');
  const elsewhere = await postAs(ana, district);

  expect(message).toMatchObject({
    ...area(room),
    seq: 1,
    text: '<b>Hello</b> \\ "there"',
    author: { id: ana.id, username: ana.username },
    createdAt: server.clock.now().toISOString(),
  });
  await expect.poll(() => neighbour.heard('message:new')).toEqual([message]);
  await expect.poll(() => outsider.heard('message:new')).toEqual([elsewhere]);
});

test('length counts code points', async () => {
  const text = `${'a'.repeat(999)}🦊`;
  expect(await postAs(await server.member(), freshRoom(), text)).toMatchObject({ text });
});

test.each([
  ['message_empty', {}],
  ['message_empty', { text: ' \u200b\n' }],
  ['message_too_long', { text: 'a'.repeat(1001) }],
  ['invalid_characters', { text: 'a\0b' }],
  ['invalid_characters', { text: 'a\ud83e' }],
  ['invalid_area', { text: 'Hi', precision: 4 }],
  ['invalid_area', { text: 'Hi', geohash: 'u4pruyd' }],
  ['invalid_request', { text: 'Hi', latitude: 57.6 }],
  ['reply_unavailable', { text: 'Hi', replyToId: randomUUID() }],
])('refuses with %s, and stores nothing (%#)', async (code, fields) => {
  const room = freshRoom();
  const device = await connect(await server.member());
  expect(await device.send(room, fields)).toMatchObject({ ok: false, error: { code } });
  expect(await dumpDatabase(server.db)).not.toContain(`"${room}"`);
});

test('a room’s first post is not lost to a refusal that another process makes just then', async () => {
  const elsewhere = createMessaging(server.core);
  await times(10, async () => {
    const [ana, room] = [await server.member(), freshRoom()];

    await Promise.all([
      expect(elsewhere.post(ana.id, { ...draft(room), replyToId: randomUUID() })).rejects.toThrow(),
      server.messaging.post(ana.id, draft(room)),
    ]);

    const { body } = await ana.get(`/areas/${room}/changes?since=0`);
    expect(body).toMatchObject({ revision: 1, messages: [{ seq: 1 }] });
  });
});

test('a reply quotes the start of a message in the same room only', async () => {
  const room = freshRoom();
  const ana = await server.member();
  const original = await postAs(ana, room, '🦊'.repeat(200));
  const device = await connect(await server.member());

  const reply = await device.post(room, 'Cute', { replyToId: original.id });
  const stray = await device.send(freshRoom(), { text: 'Cute', replyToId: original.id });

  expect(reply.replyTo).toMatchObject({ seq: 1, text: '🦊'.repeat(140), author: { id: ana.id } });
  expect(stray.error.code).toBe('reply_unavailable');
});

describe('a replay', () => {
  test('returns the first result, also when two devices race', async () => {
    const room = freshRoom();
    const ana = await server.member();
    const devices = await times(4, () => connect(ana));

    const results = await times(4, (n) => devices[n].post(room, `Try ${n}`, { clientId: 'once' }));

    expect(results).toEqual(Array(4).fill(results[0]));
    expect(await stored(room)).toHaveLength(1);
  });

  test('does not bring a deleted message back', async () => {
    const room = freshRoom();
    const ana = await server.member();
    const { id } = await postAs(ana, room, 'Oops', { clientId: 'once' });
    await ana.delete(`/messages/${id}`);

    const again = await postAs(ana, room, 'Oops', { clientId: 'once' });

    expect(again).toMatchObject({ id, status: 'deleted', text: null });
  });

  test('is told apart from the same client id of another member', async () => {
    const room = freshRoom();
    await times(2, async () => postAs(await server.member(), room, 'Hi', { clientId: 'same' }));
    expect(await stored(room)).toHaveLength(2);
  });
});

describe('ten a minute', () => {
  test('holds across rooms and devices that send at once', async () => {
    const ana = await server.member();
    const acks = await times(14, async () =>
      (await connect(ana)).send(freshRoom(), { text: 'Hi' }),
    );

    const refusals = acks.filter(({ ok }) => !ok).map(({ error }) => error);
    expect(refusals).toEqual(Array(4).fill({ code: 'rate_limited', message: 'Slow down.' }));
  });

  test('slides', async () => {
    const room = freshRoom();
    const device = await connect(await server.member());
    const accepted = async (tries: number) =>
      (await times(tries, () => device.send(room, { text: 'Hi' }))).filter(({ ok }) => ok).length;

    expect(await accepted(3)).toBe(3);
    server.clock.advance(50 * SECOND);
    expect(await accepted(9)).toBe(7);
    server.clock.advance(10 * SECOND - 1);
    expect(await accepted(1)).toBe(0);
    server.clock.advance(1);
    expect(await accepted(9)).toBe(3);
  });

  test('counts neither replays nor refusals, and answers a replay when used up', async () => {
    const room = freshRoom();
    const device = await connect(await server.member());
    const replay = () => device.post(room, 'First', { clientId: 'first' });
    const first = await replay();
    await times(10, replay);
    await times(10, () => device.send(room, { text: 'Hi', replyToId: randomUUID() }));

    await times(9, () => device.post(room));

    expect((await device.send(room, { text: 'Hi' })).error.code).toBe('rate_limited');
    expect(await replay()).toEqual(first);
  });
});

describe('posts that wait together', () => {
  test('commit together, in the order sent', async () => {
    const room = freshRoom();
    const members = await times(30, () => server.member());

    await Promise.all(members.map(({ id }) => server.messaging.post(id, draft(room))));

    const order = (await stored(room)).map(({ seq, authorId }) => [seq, authorId]);
    expect(order).toEqual(members.map(({ id }, index) => [index + 1, id]));
    const commits = sql`select distinct xmin::text from messages where geohash = ${room}`;
    expect((await commits.execute(server.db)).rows).toHaveLength(2);
  });

  test('are not failed by a bad one among them', async () => {
    const room = freshRoom();
    const { id } = await server.member();

    const results = await Promise.allSettled(
      [id, id, randomUUID(), id].map((author) => server.messaging.post(author, draft(room))),
    );

    expect(results.map(({ status }) => status === 'fulfilled')).toEqual([true, true, false, true]);
    expect(await stored(room)).toHaveLength(3);
  });
});
