// One signed-in stay. All of a member's data hangs off this object, and so ends with it.
import type { Refusal } from '@hereabouts/common';
import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../../services/adapters';
import { createApi, type Api } from '../../services/api';
import type { Realtime } from '../../services/realtime';
import { meQuery } from './me';
import { createQueries } from './queries';
import { loadSessionStorage, type SessionStorage } from './sessionStorage';

export interface Session {
  token: string;
  adapters: Adapters;
  api: Api;
  realtime: Realtime;
  queries: QueryClient;
  storage: SessionStorage;
}

export async function openSession(
  adapters: Adapters,
  token: string,
  onInvalid: () => void,
): Promise<Session> {
  const storage = await loadSessionStorage(adapters);
  const queries = createQueries(storage);
  const api = createApi(adapters.serverUrl, token, onRefusal);
  const realtime = adapters.createRealtime(adapters.serverUrl, token);
  realtime.onLink(({ refusal }) => onRefusal(refusal));

  function onRefusal(refusal?: Refusal) {
    if (refusal?.code === 'unauthorized') onInvalid();
    if (refusal?.code === 'suspended') void queries.invalidateQueries(meQuery(api));
  }

  return { token, adapters, api, realtime, queries, storage };
}

export function closeSession({ storage, realtime, queries }: Session): void {
  storage.seal();
  // A link that only closes counts as online for another 30 s.
  realtime.call('leave').catch(() => undefined);
  realtime.disconnect();
  queries.clear();
}
