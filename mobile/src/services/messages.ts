// A room's log over REST. Posts and votes go over the socket.
import {
  MAX_AUTHOR_LOOKUP,
  type Author,
  type AuthorList,
  type Changes,
  type Geohash,
  type HistoryPage,
} from '@hereabouts/common';
import chunk from 'es-toolkit/compat/chunk';
import type { Api } from './api';

/** Without `before`, the newest page. */
export async function fetchHistory(
  api: Api,
  geohash: Geohash,
  signal: AbortSignal,
  before?: number,
): Promise<HistoryPage> {
  const request = { params: { before }, signal };
  return (await api.get<HistoryPage>(`/areas/${geohash}/messages`, request)).data;
}

export async function fetchChanges(
  api: Api,
  geohash: Geohash,
  signal: AbortSignal,
  since: number,
): Promise<Changes> {
  return (await api.get<Changes>(`/areas/${geohash}/changes`, { params: { since }, signal })).data;
}

/** Today's names and photos. Deleted accounts are left out. */
export async function fetchAuthors(
  api: Api,
  ids: string[],
  signal: AbortSignal,
): Promise<Author[]> {
  const replies = await Promise.all(
    chunk(ids, MAX_AUTHOR_LOOKUP).map((some) =>
      api.get<AuthorList>('/users', { params: { ids: some.join(',') }, signal }),
    ),
  );
  return replies.flatMap(({ data }) => data.users);
}

export async function eraseMessage(api: Api, id: string): Promise<void> {
  await api.delete(`/messages/${id}`);
}
