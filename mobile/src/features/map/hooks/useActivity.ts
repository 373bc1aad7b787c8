// The 24-hour counts of some cells, asked for by their parents.
import { MINUTE, type ActivityQuery, type Geohash } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../../../core/network';
import { useSession } from '../../../core/session';
import { fetchActivity } from '../../../services/activity';

export type ActivityStatus = 'loading' | 'ready' | 'failed' | 'offline';

export function useActivity(asked: ActivityQuery, wanted = true) {
  const { api } = useSession();
  const offline = useConnection() === 'offline';
  const { data, isError, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['activity', asked],
    queryFn: async () => ({ ...asked, ...(await fetchActivity(api, asked)) }),
    // Someone who has just posted expects to see it counted.
    staleTime: 0,
    enabled: wanted && !offline,
    refetchInterval: MINUTE,
    // Cells that stay in view keep their shade while the rest load.
    placeholderData: (last) => (last?.precision === asked.precision ? last : undefined),
  });

  function status(): ActivityStatus {
    if (offline) return 'offline';
    if (isError) return 'failed';
    return isPending || isPlaceholderData ? 'loading' : 'ready';
  }

  /** Null for a cell that no answer has covered, which must not pass for a quiet one. */
  function countOf(cell: Geohash): number | null {
    if (!data) return null;
    const answered: string[] = data.parents.length > 0 ? data.parents : [''];
    if (!answered.includes(cell.slice(0, -1))) return null;
    return data.cells.find(({ geohash }) => geohash === cell)?.count ?? 0;
  }

  return { status: status(), countOf, retry: () => void refetch() };
}
