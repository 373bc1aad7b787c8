// The newest message shown in each room, on its way to the server. A busy room costs one call
// every few seconds, and a room that is no favourite costs none.
import { SECOND, type Favorite, type Geohash } from '@hereabouts/common';
import { perSession } from '../../../core/session';
import { changeFavorite, FAVORITES_KEY } from '../../../services/favorites';

const PAUSE = 10 * SECOND;
/** A member who sees a badge is waiting for it to go. */
const PAUSE_UNDER_BADGE = SECOND / 2;

export const readMarks = perSession(({ api, queries }) => {
  const shown = new Map<Geohash, number>();
  let pause: ReturnType<typeof setTimeout> | undefined;

  const isBehind = ({ geohash, lastReadSeq }: Favorite) => (shown.get(geohash) ?? 0) > lastReadSeq;

  /** A mark that cannot be sent stays, and goes with the next fetch of the list. */
  async function advance(favorite: Favorite): Promise<Favorite> {
    if (!isBehind(favorite)) return favorite;
    const { id, geohash } = favorite;
    const lastReadSeq = shown.get(geohash);
    const saved = await changeFavorite(api, id, { lastReadSeq }).catch(() => null);
    // A server restored from a backup stops short of the mark, and is right.
    if (saved && shown.get(geohash) === lastReadSeq) shown.set(geohash, saved.lastReadSeq);
    return saved ?? favorite;
  }

  function record({ id, lastReadSeq, unreadCount }: Favorite) {
    queries.setQueryData<Favorite[]>(FAVORITES_KEY, (list) =>
      list?.map((known) =>
        known.id === id && known.lastReadSeq < lastReadSeq
          ? { ...known, lastReadSeq, unreadCount }
          : known,
      ),
    );
  }

  /** Returns the favourites that it sends a mark for. */
  function flush(): Favorite[] {
    clearTimeout(pause);
    pause = undefined;
    const behind = queries.getQueryData<Favorite[]>(FAVORITES_KEY)?.filter(isBehind) ?? [];
    for (const favorite of behind) void advance(favorite).then(record);
    return behind;
  }

  return {
    flush,

    note(geohash: Geohash, seq: number): void {
      if (seq <= (shown.get(geohash) ?? 0)) return;
      shown.set(geohash, seq);
      if (pause !== undefined) return;

      const sent = flush();
      const hasBadge = sent.some(({ unreadCount }) => unreadCount > 0);
      if (sent.length > 0) pause = setTimeout(flush, hasBadge ? PAUSE_UNDER_BADGE : PAUSE);
    },

    /** Brings a list fresh from the server up to what this phone has shown. */
    applyTo: (favorites: Favorite[]) => Promise.all(favorites.map(advance)),
  };
});
