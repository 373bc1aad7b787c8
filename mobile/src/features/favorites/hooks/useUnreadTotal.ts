// The unread messages of all favourites, kept fresh while the app is on screen.
import { MINUTE } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../../core/session';
import { favoritesQuery, useFavorites } from './useFavorites';

export function useUnreadTotal(): number {
  const session = useSession();
  const { data = [] } = useFavorites();

  // The socket hears one room only, and a push comes at most once in ten minutes.
  const { refetch } = useQuery({
    ...favoritesQuery(session),
    refetchInterval: MINUTE,
    refetchOnWindowFocus: 'always',
  });
  useEffect(() => session.realtime.on('blocks:changed', () => void refetch()), [session, refetch]);

  return data.reduce((total, { unreadCount }) => total + unreadCount, 0);
}
