import { randomUUID } from 'node:crypto';
import { MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { createMessaging } from '../../src/features/messages/messaging';
import { serverForFile } from '../support/server';
import { connect, freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const counts = ({ likeCount, dislikeCount }) => [likeCount, dislikeCount];

async function posted() {
  const room = freshRoom();
  const author = await server.member();
  return { room, author, id: (await postAs(author, room)).id };
}

test('a vote is set, switched and taken back, and repeating one changes nothing', async () => {
  const { id } = await posted();
  const voter = await connect(await server.member());

  const steps = [];
  for (const value of [1, 1, -1, 0, 0]) steps.push((await voter.vote(id, value)).message);

  expect(steps.map((step) => `${counts(step)} at ${step.revision}`)).toEqual([
    '1,0 at 2',
    '1,0 at 2',
    '0,1 at 3',
    '0,0 at 4',
    '0,0 at 4',
  ]);
});

test('the room hears the count, and only the voter’s other devices hear whose it is', async () => {
  const { room, author, id } = await posted();
  const ben = await server.member();
  const [watcher, phone, tablet] = [
    await joinRoom(author, room),
    await connect(ben),
    await connect(ben),
  ];

  expect((await phone.vote(id, -1)).message.myVote).toBe(-1);

  await expect.poll(() => watcher.heard('message:update').map(counts)).toEqual([[0, 1]]);
  await expect
    .poll(() => tablet.heard('vote:mine'))
    .toEqual([{ messageId: id, value: -1, geohash: room, revision: 2 }]);
  expect(phone.heard('vote:mine')).toEqual([]);
  expect(JSON.stringify(watcher.events)).not.toMatch(new RegExp(`myVote|vote:mine|${ben.id}`));
  expect((await ben.get(`/areas/${room}/messages`)).body.messages[0].myVote).toBe(-1);
  expect((await author.get(`/areas/${room}/messages`)).body.messages[0].myVote).toBe(0);
});

test('own, unknown and deleted messages take no vote', async () => {
  const { author, id } = await posted();
  const voter = await connect(await server.member());

  expect((await (await connect(author)).vote(id, 1)).error.code).toBe('own_message');
  expect((await voter.vote(randomUUID(), 1)).error.code).toBe('not_found');
  await author.delete(`/messages/${id}`);
  expect((await voter.vote(id, 1)).error.code).toBe('not_found');
});

test('counts stay exact when the same members vote through two write queues at once', async () => {
  const { room, author, id: messageId } = await posted();
  const queues = [server.messaging, createMessaging(server.core)];
  const voters = await Promise.all(Array.from({ length: 25 }, () => server.member()));

  await Promise.all(
    voters.flatMap((voter, n) =>
      queues.map(async (queue, side) => {
        for (let turn = 0; turn < 6; turn++) {
          await queue.vote(voter.id, { messageId, value: ((n + turn + side) % 3) - 1 });
        }
      }),
    ),
  );

  const votes = await server.db
    .selectFrom('votes')
    .select('value')
    .where('messageId', '=', messageId)
    .execute();
  const [message] = (await author.get(`/areas/${room}/messages`)).body.messages;
  expect(votes.length).toBeGreaterThan(0);
  expect(counts(message)).toEqual(
    [1, -1].map((side) => votes.filter(({ value }) => value === side).length),
  );
});

test('votes have a limit of their own', async () => {
  const { room, id } = await posted();
  const voter = await connect(await server.member());

  const acks = await Promise.all(Array.from({ length: 121 }, () => voter.vote(id, 1)));

  expect(acks.filter(({ ok }) => !ok)).toMatchObject([{ error: { code: 'rate_limited' } }]);
  await voter.post(room);
  server.clock.advance(MINUTE);
  expect((await voter.vote(id, 0)).ok).toBe(true);
});
