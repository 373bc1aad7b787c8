// A change to the list, and how the list looks while the server has yet to confirm it.
import {
  nearestRangeFirst,
  type Favorite,
  type FavoriteChanges,
  type Geohash,
  type NewFavorite,
} from '@hereabouts/common';

export const EDITS_KEY = ['favoriteEdits'];

/** A favourite as the screens know it: by its area, because a new one has no id yet. */
export type Starred = NewFavorite & Pick<Favorite, 'label' | 'notify' | 'unreadCount'>;

export type Edit =
  | ({ kind: 'add' } & NewFavorite)
  | { kind: 'change'; geohash: Geohash; changes: FavoriteChanges }
  | { kind: 'remove'; geohash: Geohash };

const NEWLY_STARRED = { label: '', notify: true, unreadCount: 0 };

export function withEdit(list: Starred[], edit: Edit): Starred[] {
  const current = list.find(({ geohash }) => geohash === edit.geohash);
  if (edit.kind === 'remove') return replacing(list, edit.geohash, undefined);
  if (edit.kind === 'change') {
    return replacing(list, edit.geohash, current && { ...current, ...edit.changes });
  }
  const { kind, ...fields } = edit;
  return replacing(list, edit.geohash, current ?? { ...NEWLY_STARRED, ...fields });
}

/** The list with an area's entry put in, swapped or taken out. */
export function replacing<Entry extends Starred>(
  list: Entry[],
  geohash: Geohash,
  entry: Entry | undefined,
): Entry[] {
  const others = list.filter((other) => other.geohash !== geohash);
  return entry ? [...others, entry].sort(nearestRangeFirst) : others;
}
