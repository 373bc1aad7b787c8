// Sends edits of the list to the server, one at a time and in the order they were made.
import type { Favorite } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { showFailure } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { addFavorite, changeFavorite, removeFavorite } from '../../../services/favorites';
import { EDITS_KEY, replacing, type Edit } from '../store/edits';
import { favoritesQuery } from './useFavorites';

export function useEditFavorites(onError: (error: Error) => void = showFailure) {
  const session = useSession();
  const { api, queries } = session;
  const { queryKey } = favoritesQuery(session);

  async function send(edit: Edit): Promise<Favorite | undefined> {
    const saved = queries.getQueryData(queryKey)?.find(({ geohash }) => geohash === edit.geohash);
    if (edit.kind === 'add') {
      const { kind, ...favorite } = edit;
      return saved ?? addFavorite(api, favorite);
    }
    if (!saved) return;
    if (edit.kind === 'change') return changeFavorite(api, saved.id, edit.changes);
    await removeFavorite(api, saved.id);
  }

  return useMutation({
    mutationKey: EDITS_KEY,
    scope: { id: 'favorites' },
    mutationFn: send,
    onSuccess(saved, { geohash }) {
      queries.setQueryData(queryKey, (list) => list && replacing(list, geohash, saved));
    },
    onError: (error) => onError(error),
    // Replaces any fetch that began before the edit, and finds what another device changed.
    onSettled: () => void queries.invalidateQueries({ queryKey }),
  });
}
