import { DAY, MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { postMany } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { freshRoom, joinRoom, postAs } from '../support/sockets';

const server = await serverForFile();
const areasOf = async (member) => (await member.get('/me/areas')).body.areas;
const textsOf = async (member) =>
  (await member.get('/me/messages')).body.messages.map(({ text }) => text);

test('own posts are counted by area, and paged newest first with none missed', async () => {
  const ana = await server.member();
  const [home, work] = [freshRoom(), freshRoom()];
  await postMany(server, ana.id, home, 55);
  await postAs(await server.member(), home, 'Not hers');
  await postAs(ana, work, 'Latest');

  expect(await areasOf(ana)).toMatchObject([
    { geohash: work, precision: 6, count: 1 },
    { geohash: home, precision: 6, count: 55 },
  ]);
  expect((await textsOf(ana))[0]).toBe('Latest');

  const first = (await ana.get(`/me/messages?geohash=${home}`)).body;
  const second = (await ana.get(`/me/messages?geohash=${home}&before=${first.nextCursor}`)).body;
  expect([...first.messages, ...second.messages].map(({ seq }) => seq)).toEqual(
    Array.from({ length: 55 }, (_, index) => 55 - index),
  );
  expect(second.nextCursor).toBeNull();
  expect((await ana.get(`/me/messages?geohash=${home}&before=`)).body).toEqual(first);
  for (const before of [
    'yesterday',
    first.nextCursor.replace(/^\d+/, '0000'),
    first.nextCursor.replace('Z', `${'1'.repeat(300)}Z`),
  ]) {
    expect(await ana.get(`/me/messages?before=${before}`)).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  }
});

test('posts are deleted in one area or in all, and nobody else’s with them', async () => {
  const [ana, ben] = [await server.member(), await server.member()];
  const [home, work, club] = [freshRoom(), freshRoom(), freshRoom()];
  await postMany(server, ana.id, home, 205);
  await postAs(ben, home, 'Stays');
  const { id } = await postAs(ana, work);
  await postAs(ana, club);
  const colleague = await joinRoom(ben, work);

  expect(await ana.delete('/me/messages?geohash=')).toMatchObject(refusal(400, 'invalid_area'));
  expect((await ana.delete(`/me/messages?geohash=${home}`)).status).toBe(204);
  expect((await areasOf(ana)).map(({ geohash }) => geohash).sort()).toEqual([work, club].sort());

  await ana.delete('/me/messages');
  expect(await areasOf(ana)).toEqual([]);
  expect(await textsOf(ben)).toEqual(['Stays']);
  await expect
    .poll(() => colleague.heard('message:update'))
    .toMatchObject([{ id, status: 'deleted' }]);
});

test('posts are deleted at the age each member chose, and by default never', async () => {
  const members = await Promise.all(
    [1, 7, 30, undefined].map(async (postLifetimeDays) => {
      const member = await server.member();
      await postAs(member, freshRoom(), 'Old');
      await member.patch('/me', { postLifetimeDays });
      return member;
    }),
  );
  async function textsAfter(ms: number) {
    server.clock.advance(ms);
    await server.runJobs('expire-posts');
    return Promise.all(members.map(textsOf));
  }

  expect(await textsAfter(DAY - MINUTE)).toEqual([['Old'], ['Old'], ['Old'], ['Old']]);
  await postAs(members[0], (await areasOf(members[0]))[0].geohash, 'New');
  expect(await textsAfter(MINUTE)).toEqual([['New'], ['Old'], ['Old'], ['Old']]);
  expect(await textsAfter(6 * DAY)).toEqual([[], [], ['Old'], ['Old']]);
  expect(await textsAfter(23 * DAY)).toEqual([[], [], [], ['Old']]);
});
