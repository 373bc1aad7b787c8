// The member's favourites. The cache, which is kept on the phone, holds only what the server
// confirmed. Edits under way are laid over it, so a refused one needs no undoing.
import { queryOptions, useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { SAVED_QUERY, useSession, type Session } from '../../../core/session';
import { FAVORITES_KEY, listFavorites } from '../../../services/favorites';
import { EDITS_KEY, withEdit, type Edit, type Starred } from '../store/edits';
import { readMarks } from '../store/readMarks';

export function favoritesQuery(session: Session) {
  return queryOptions({
    ...SAVED_QUERY,
    queryKey: FAVORITES_KEY,
    queryFn: () => listFavorites(session.api).then(readMarks(session).applyTo),
  });
}

export function useFavorites() {
  const { data: confirmed, error, refetch } = useQuery(favoritesQuery(useSession()));
  const edits = useMutationState({
    filters: { mutationKey: EDITS_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Edit,
  });
  const data = useMemo(
    () => confirmed && edits.reduce<Starred[]>(withEdit, confirmed),
    [confirmed, edits],
  );
  return { data, error, refetch };
}
