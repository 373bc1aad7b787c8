// The open room is still heard behind another screen, so its unread count need not wait for a poll.
import { LIMITS, SECOND, type Area } from '@hereabouts/common';
import throttle from 'es-toolkit/compat/throttle';
import { useEffect } from 'react';
import { useInForeground } from '../../../core/network';
import { useSession } from '../../../core/session';
import { favoritesQuery } from './useFavorites';

const PAUSE = 2 * SECOND;

export function useLiveUnread({ geohash }: Area, looking: boolean): void {
  const session = useSession();
  const behindAnotherScreen = useInForeground() && !looking;

  useEffect(() => {
    if (!behindAnotherScreen) return;
    const { queries, realtime } = session;
    const { queryKey } = favoritesQuery(session);
    const recount = throttle(() => {
      const favorite = queries.getQueryData(queryKey)?.find((one) => one.geohash === geohash);
      if (favorite && favorite.unreadCount < LIMITS.unreadCount)
        void queries.invalidateQueries({ queryKey });
    }, PAUSE);
    const unsubscribe = realtime.on('message:new', recount);
    return () => {
      unsubscribe();
      recount.cancel();
    };
  }, [session, geohash, behindAnotherScreen]);
}
