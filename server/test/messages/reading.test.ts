import { MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';
import { area, connect, freshRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const seqs = ({ messages }) => messages.map(({ seq }) => seq);
const range = (from: number, to: number, step = 1) =>
  Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step);

/** The authors take turns, all in the same instant. */
async function roomWith(count: number, authors: { id: string }[]) {
  const geohash = freshRoom();
  const rows = range(1, count).map((seq) => ({
    geohash,
    seq,
    revision: seq,
    authorId: authors[seq % authors.length].id,
    text: `Message ${seq}`,
    createdAt: server.clock.now(),
  }));
  await server.db.insertInto('rooms').values({ geohash, revision: count }).execute();
  await server.db.insertInto('messages').values(rows).execute();
  return geohash;
}

test('history comes 50 at a time, oldest first, and a new post shifts no page', async () => {
  const ana = await server.member();
  const room = await roomWith(100, [ana]);

  const first = (await ana.get(`/areas/${room}/messages`)).body;
  await postAs(ana, room);
  const second = (await ana.get(`/areas/${room}/messages?before=${first.nextCursor}`)).body;

  expect(seqs(first)).toEqual(range(51, 100));
  expect(first.revision).toBe(100);
  expect(seqs(second)).toEqual(range(1, 50));
  expect(second.nextCursor).toBeNull();
});

test('reading or joining an empty room leaves no trace of it', async () => {
  const room = freshRoom();
  const ana = await server.member();

  await (await connect(ana)).join(room);
  const { body } = await ana.get(`/areas/${room}/messages?before=`);

  expect(body).toMatchObject({ messages: [], nextCursor: null, revision: 0 });
  expect(
    await server.db.selectFrom('rooms').selectAll().where('geohash', '=', room).execute(),
  ).toEqual([]);
  expect(server.logLines.join()).not.toContain(room);
});

test('changes bring the posts, votes and deletions since a revision', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const room = await roomWith(3, [ana]);
  const before = (await ben.get(`/areas/${room}/messages`)).body;

  await postAs(ana, room, 'New');
  await ana.delete(`/messages/${before.messages[2].id}`);
  await (await connect(ben)).vote(before.messages[0].id, 1);

  expect((await ben.get(`/areas/${room}/changes?since=3`)).body).toMatchObject({
    epoch: before.epoch,
    revision: 6,
    messages: [{ seq: 1, likeCount: 1, myVote: 1 }, { seq: 3, status: 'deleted' }, { text: 'New' }],
  });
  expect((await ben.get(`/areas/${room}/changes?since=6`)).body.messages).toEqual([]);
});

test('a reader too far behind, or ahead of the room, starts again', async () => {
  const ana = await server.member();
  const room = await roomWith(501, [ana]);
  const since = async (revision) =>
    (await ana.get(`/areas/${room}/changes?since=${revision}`)).body;

  expect(await since(0)).toEqual({ reset: true });
  expect(seqs(await since(1))).toEqual(range(2, 501));
  expect(await since(502)).toEqual({ reset: true });
});

test('a block removes messages and empties quotes, for the blocker alone, and pages stay full', async () => {
  const [ana, ben, pest] = [await server.member(), await server.member(), await server.member()];
  const room = await roomWith(119, [ben, pest]);
  const quoted = (await ben.get(`/areas/${room}/messages`)).body.messages.at(-1);
  await postAs(ben, room, 'Stop it', { replyToId: quoted.id });
  await server.db
    .insertInto('blocks')
    .values({ blockerId: ana.id, blockedId: pest.id, createdAt: server.clock.now() })
    .execute();

  const history = (await ana.get(`/areas/${room}/messages`)).body;
  const changes = (await ana.get(`/areas/${room}/changes?since=0`)).body;

  expect(seqs(history)).toEqual(range(22, 120, 2));
  expect(seqs(changes)).toEqual(range(2, 120, 2));
  for (const { messages } of [history, changes]) {
    expect(messages.at(-1).replyTo).toMatchObject({ status: 'blocked', author: null, text: null });
  }
  expect(seqs((await pest.get(`/areas/${room}/messages`)).body)).toEqual(range(71, 120));
});

test.each([
  'u4/messages',
  'u4pruyd/messages',
  'u4prai/messages',
  'u4pruy/messages?before=soon',
  'u4pruy/messages?before=1e30',
  'u4pruy/messages?lat=57.6',
  'u4pruy/changes',
  'u4pruy/changes?since=-1',
])('refuses /areas/%s', async (path) => {
  expect((await (await server.member()).get(`/areas/${path}`)).status).toBe(400);
});

test('joins and reads share one limit on opening rooms', async () => {
  const room = freshRoom();
  const ana = await server.member();
  const device = await connect(ana);
  const open = async () => [
    (await device.call('join', area(room))).error?.code,
    (await ana.get(`/areas/${room}/messages?before=9`)).body.error?.code,
    (await ana.get(`/areas/${room}/changes?since=0`)).body.error?.code,
  ];
  for (let opened = 0; opened < 297; opened++) await device.join(room);

  expect(await open()).toEqual(Array(3).fill(undefined));
  expect(await open()).toEqual(Array(3).fill('rate_limited'));
  server.clock.advance(5 * MINUTE);
  expect(await open()).toEqual(Array(3).fill(undefined));
});
