// The favourites routes over a list in memory, for `createPhone({ routes })`.
export function memoryFavorites(...kept: ({ geohash: string } & Record<string, unknown>)[]) {
  const toFavorite = (fields) => ({
    id: fields.geohash,
    precision: fields.geohash.length,
    label: '',
    notify: true,
    unreadCount: 0,
    lastReadSeq: 0,
    ...fields,
  });
  const favorites = new Map(kept.map((fields) => [fields.geohash, toFavorite(fields)]));
  const put = (favorite) => favorites.set(favorite.id, favorite).get(favorite.id);

  return {
    'GET /favorites': () => ({ favorites: [...favorites.values()] }),
    'POST /favorites': ({ body }) => put(toFavorite(body)),
    'PATCH /favorites/:id': ({ path, body }) =>
      put({ ...favorites.get(path.id), ...body, ...(body.lastReadSeq && { unreadCount: 0 }) }),
    'DELETE /favorites/:id': ({ path }) => void favorites.delete(path.id),
  };
}
