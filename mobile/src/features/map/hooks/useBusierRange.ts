// The nearest wider room around an area that has had messages in the last 24 hours.
import { areaOf, PRECISIONS, type Area } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../../../core/network';
import { useSession } from '../../../core/session';
import { fetchActivity } from '../../../services/activity';
import type { Api } from '../../../services/api';
import { parentsOf } from '../grid/block';

interface BusyArea {
  area: Area;
  count: number;
}

export function useBusierRange(quiet: Area): BusyArea | null {
  const { api } = useSession();
  const offline = useConnection() === 'offline';
  const { data = null } = useQuery({
    queryKey: ['busier-range', quiet],
    queryFn: () => findBusier(api, quiet),
    enabled: !offline,
  });
  return data;
}

async function findBusier(api: Api, quiet: Area): Promise<BusyArea | null> {
  for (const precision of PRECISIONS.filter((range) => range < quiet.precision)) {
    const area = areaOf(quiet.geohash, precision);
    const { cells } = await fetchActivity(api, { precision, parents: parentsOf([area.geohash]) });
    const busy = cells.find(({ geohash }) => geohash === area.geohash);
    if (busy) return { area, count: busy.count };
  }
  return null;
}
