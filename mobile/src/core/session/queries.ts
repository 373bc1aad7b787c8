// A session's react-query client, and the queries it keeps for a start without network.
import { SECOND } from '@hereabouts/common';
import {
  dehydrate,
  hydrate,
  notifyManager,
  QueryClient,
  type DehydratedState,
  type Query,
} from '@tanstack/react-query';
import { isOutage } from '../../services/api';
import type { SessionStorage } from './sessionStorage';

const STORAGE_KEY = 'queries.1';

// By default a query is drawn a frame after a store, so a counted vote would blink off and on.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Spread into a small query's options to keep its data on the phone. */
export const SAVED_QUERY = { meta: { saved: true }, gcTime: Infinity };

export function createQueries(storage: SessionStorage): QueryClient {
  const queries = new QueryClient({
    // Offline, a call fails and its screen says so; reconnecting then refetches.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 30 * SECOND,
        retry: (failures, error) => isOutage(error) && failures < 1,
      },
      mutations: { networkMode: 'always' },
    },
  });

  const saved = storage.getItem(STORAGE_KEY);
  if (saved) {
    hydrate(queries, JSON.parse(saved) as DehydratedState, {
      defaultOptions: { queries: SAVED_QUERY },
    });
    void queries.invalidateQueries();
  }

  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !isSaved(event.query))
      return;
    const snapshot = dehydrate(queries, {
      shouldDehydrateQuery: isSaved,
      shouldDehydrateMutation: () => false,
    });
    storage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
  });
  return queries;
}

function isSaved(query: Pick<Query, 'meta' | 'state'>): boolean {
  return query.meta?.saved === true && query.state.data !== undefined;
}
