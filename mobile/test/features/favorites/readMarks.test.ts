import { SECOND } from '@hereabouts/common';
import { QueryClient } from '@tanstack/react-query';
import { favoritesQuery } from '../../../src/features/favorites/hooks/useFavorites';
import { readMarks } from '../../../src/features/favorites/store/readMarks';
import { createApi } from '../../../src/services/api';
import { memoryFavorites } from '../../support/memoryFavorites';
import { memoryRest } from '../../support/memoryRest';

function reader(unreadCount = 3) {
  const rest = memoryRest(memoryFavorites({ geohash: 'u33d9k', unreadCount, lastReadSeq: 7 }));
  const session = { api: createApi('http://127.0.0.1', 'token'), queries: new QueryClient() };
  const query = favoritesQuery(session);
  return {
    routes: rest.routes,
    marks: readMarks(session),
    fetchList: () => session.queries.fetchQuery(query),
    unread: () => session.queries.getQueryData(query.queryKey)[0].unreadCount,
    async sentAfter(ms: number) {
      await jest.advanceTimersByTimeAsync(ms);
      return rest.requests.flatMap(({ body }) => body?.lastReadSeq ?? []);
    },
  };
}

test('a busy room costs one call at once, then one for every ten seconds or on leaving', async () => {
  const { marks, fetchList, sentAfter } = reader(0);
  await fetchList();
  for (let seq = 10; seq <= 500; seq++) marks.note('u33d9k', seq);
  expect(await sentAfter(SECOND)).toEqual([10]);

  marks.note('u33d9k', 20);
  expect(await sentAfter(10 * SECOND)).toEqual([10, 500]);

  marks.note('u33d9k', 501);
  marks.note('u33d9k', 502);
  marks.flush();
  expect((await sentAfter(0)).at(-1)).toBe(502);
});

test('a badge does not wait out the pause', async () => {
  const { marks, routes, fetchList, unread, sentAfter } = reader();
  await fetchList();
  const patch = routes['PATCH /favorites/:id'];
  routes['PATCH /favorites/:id'] = (request) => ({
    ...patch(request),
    unreadCount: 10 - request.body.lastReadSeq,
  });

  // The saved messages are shown first, and those that catch up a moment later.
  marks.note('u33d9k', 8);
  marks.note('u33d9k', 10);
  expect(await sentAfter(SECOND)).toEqual([8, 10]);
  expect(unread()).toBe(0);
});

test('nothing is sent for a room that is no favourite, or for what another device has read', async () => {
  const { marks, fetchList, sentAfter } = reader();
  await fetchList();
  marks.note('u33d9m', 50);
  marks.note('u33d9k', 6);
  await fetchList();
  expect(await sentAfter(60 * SECOND)).toEqual([]);
});

test('what was read offline, or before the list had loaded, goes with the next fetch', async () => {
  const { marks, routes, fetchList, sentAfter } = reader();
  marks.note('u33d9k', 9);
  expect(await fetchList()).toMatchObject([{ lastReadSeq: 9, unreadCount: 0 }]);

  const { ...working } = routes;
  delete routes['PATCH /favorites/:id'];
  marks.note('u33d9k', 12);
  expect((await sentAfter(60 * SECOND)).length).toBeLessThan(4);
  Object.assign(routes, working);
  expect(await fetchList()).toMatchObject([{ lastReadSeq: 12 }]);
});

test('a mark that a restored server stops short of is not sent again', async () => {
  const { marks, routes, fetchList, sentAfter } = reader();
  const [favorite] = await fetchList();
  routes['PATCH /favorites/:id'] = favorite;
  marks.note('u33d9k', 900);
  await sentAfter(60 * SECOND);
  await fetchList();
  expect(await sentAfter(0)).toEqual([900]);
});
