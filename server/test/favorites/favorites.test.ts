import { MINUTE } from '@hereabouts/common';
import { describe, expect, test } from 'vitest';
import type { Member } from '../support/members';
import { postMany } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { area, freshRoom, postAs } from '../support/sockets';

const server = await serverForFile();

const star = (member: Member, room: string, fields = {}) =>
  member.post('/favorites', { ...area(room), ...fields });
const listOf = async (member: Member) => (await member.get('/favorites')).body.favorites;
const unreadOf = async (member: Member) => (await listOf(member))[0].unreadCount;
const outcomes = (replies) => replies.map(({ status, body }) => body.error?.code ?? status).sort();

describe('the list', () => {
  test('an area is starred, renamed, silenced and removed', async () => {
    const ana = await server.member();
    const { status, body } = await star(ana, 'U33D9');
    expect(status).toBe(201);
    expect(body).toMatchObject({ geohash: 'u33d9', precision: 5, label: '', notify: true });

    const path = `/favorites/${body.id}`;
    await ana.patch(path, { label: '  Canal \n side ' });
    await ana.patch(path, { notify: false });
    expect(await listOf(ana)).toEqual([{ ...body, label: 'Canal side', notify: false }]);

    expect((await ana.delete(path)).status).toBe(204);
    expect((await ana.delete(path)).status).toBe(204);
    expect(await listOf(ana)).toEqual([]);
  });

  test('each range of a place is its own favourite, nearest first', async () => {
    const ana = await server.member();
    for (const room of ['u33d', 'u33d9m', 'u33', 'u33d9k', 'u33d9']) await star(ana, room);
    const rooms = (await listOf(ana)).map(({ geohash }) => geohash);
    expect(rooms).toEqual(['u33d9k', 'u33d9m', 'u33d9', 'u33d', 'u33']);
  });

  test('a label has up to 40 characters of any script, and an invisible one is none', async () => {
    const ana = await server.member();
    const path = `/favorites/${(await star(ana, freshRoom())).body.id}`;
    expect((await ana.patch(path, { label: '🏡'.repeat(40) })).body.label).toBe('🏡'.repeat(40));
    expect(await ana.patch(path, { label: 'x'.repeat(41) })).toMatchObject(
      refusal(400, 'label_too_long'),
    );
    expect((await ana.patch(path, { label: '\u200b' })).body.label).toBe('');
  });

  test.each([
    [{ geohash: 'u33d9kq', precision: 7 }, 'invalid_area'],
    [{ geohash: 'u33d9k', precision: 5 }, 'invalid_area'],
    [{ ...area('u33d9k'), latitude: 52.5 }, 'invalid_request'],
  ])('%j is refused', async (body, code) => {
    const ana = await server.member();
    expect(await ana.post('/favorites', body)).toMatchObject(refusal(400, code));
  });

  test('racing requests make no duplicate', async () => {
    const ana = await server.member();
    const replies = await Promise.all(Array.from({ length: 8 }, () => star(ana, 'u33d9k')));
    expect(outcomes(replies)).toEqual([201, ...Array(7).fill('favorite_exists')]);
  });

  test('racing requests stop at twenty', async () => {
    const ana = await server.member();
    const replies = await Promise.all(Array.from({ length: 30 }, () => star(ana, freshRoom())));
    expect(outcomes(replies)).toEqual([
      ...Array(20).fill(201),
      ...Array(10).fill('favorites_full'),
    ]);
    expect(await listOf(ana)).toHaveLength(20);
  });

  test('nobody sees or changes the favourites of another', async () => {
    const [ana, bo] = [await server.member(), await server.member()];
    const { body } = await star(ana, freshRoom());
    expect(await bo.patch(`/favorites/${body.id}`, { label: 'Mine' })).toMatchObject(
      refusal(404, 'not_found'),
    );
    await bo.delete(`/favorites/${body.id}`);
    expect([await listOf(ana), await listOf(bo)]).toEqual([[body], []]);
  });
});

describe('unread', () => {
  test('counts what other, unblocked members have posted since, and is still visible', async () => {
    const [ana, bo, cy, di] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
    const room = freshRoom();
    await postAs(bo, room, 'Before the star');
    await star(ana, room);
    await postAs(ana, room, 'Her own');
    await postAs(bo, room.slice(0, 5), 'In the District around it');
    expect(await unreadOf(ana)).toBe(0);

    const [deleted, hidden] = [await postAs(bo, room), await postAs(bo, room)];
    const liked = await postAs(cy, room);
    await server.messaging.vote(bo.id, { messageId: liked.id, value: 1 });
    expect(await unreadOf(ana)).toBe(3);

    await bo.delete(`/messages/${deleted.id}`);
    for (const member of [ana, cy, di])
      await member.post(`/messages/${hidden.id}/reports`, { reason: 'spam' });
    expect(await unreadOf(ana)).toBe(1);

    await ana.put(`/blocks/${cy.id}`);
    expect(await unreadOf(ana)).toBe(0);
    await ana.delete(`/blocks/${cy.id}`);
    expect(await unreadOf(ana)).toBe(1);
  });

  test('counts the posts that a deleted account left, also for someone who blocks', async () => {
    const [ana, bo, cy] = await Promise.all([1, 2, 3].map(() => server.member()));
    const room = freshRoom();
    await star(ana, room);
    await ana.put(`/blocks/${cy.id}`);
    await postAs(bo, room);
    await bo.delete('/me');
    await server.runJobs();
    expect(await unreadOf(ana)).toBe(1);
  });

  test('stops at 100', async () => {
    const [ana, bo] = [await server.member(), await server.member()];
    const room = freshRoom();
    await star(ana, room);
    await postMany(server, bo.id, room, 110);
    expect(await unreadOf(ana)).toBe(100);
  });

  test('the mark takes its time from the message, and racing devices never move it back', async () => {
    const [ana, bo] = [await server.member(), await server.member()];
    const tablet = await ana.anotherDevice();
    const room = freshRoom();
    const path = `/favorites/${(await star(ana, room)).body.id}`;
    await postMany(server, bo.id, room, 8);
    const shown = await postAs(bo, room);
    await postAs(bo, room);
    server.clock.advance(5 * MINUTE);

    await Promise.all(
      [3, shown.seq, 8, 1, 7, 2].map((lastReadSeq, turn) =>
        (turn % 2 ? ana : tablet).patch(path, { lastReadSeq }),
      ),
    );
    expect((await tablet.patch(path, { lastReadSeq: 4 })).body).toMatchObject({
      lastReadSeq: shown.seq,
      lastReadAt: shown.createdAt,
      unreadCount: 1,
    });
  });

  test('a mark cannot run ahead of the room', async () => {
    const [ana, bo] = [await server.member(), await server.member()];
    const room = freshRoom();
    const { body } = await star(ana, room, { lastReadSeq: 1e9 });
    await postAs(bo, room);
    await ana.patch(`/favorites/${body.id}`, { lastReadSeq: 1e9 });
    await postAs(bo, room);
    expect(await unreadOf(ana)).toBe(1);
  });

  test('a favourite put back with its mark has its unread messages again', async () => {
    const [ana, bo] = [await server.member(), await server.member()];
    const room = freshRoom();
    await postAs(bo, room);
    const { id, lastReadSeq } = (await star(ana, room)).body;
    await postMany(server, bo.id, room, 2);
    await ana.delete(`/favorites/${id}`);
    expect((await star(ana, room, { lastReadSeq })).body.unreadCount).toBe(2);
  });
});
