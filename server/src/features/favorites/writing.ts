// Starring an area, changing a favourite, and moving its read mark.
import {
  LIMITS,
  Refusal,
  type FavoriteChanges,
  type Geohash,
  type NewFavorite,
} from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';

/** Returns the new id. What the room already holds counts as read, unless a mark is given. */
export function addFavorite(
  { db, clock }: Core,
  userId: string,
  favorite: NewFavorite,
): Promise<string> {
  const { geohash, label, notify, lastReadSeq } = favorite;
  return db.transaction().execute(async (tx) => {
    // Racing requests take turns on the member's row, so each sees what the last one added.
    await tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const kept = await tx
      .selectFrom('favorites')
      .select('geohash')
      .where('userId', '=', userId)
      .execute();
    if (kept.some((other) => other.geohash === geohash)) throw new Refusal('favorite_exists');
    if (kept.length >= LIMITS.favorites) throw new Refusal('favorites_full');

    const createdAt = clock.now();
    const mark = (await findMark(tx, geohash, lastReadSeq)) ?? {
      lastReadSeq: 0,
      lastReadAt: createdAt,
    };
    const { id } = await tx
      .insertInto('favorites')
      .values({ userId, geohash, label, notify, createdAt, ...mark })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

export async function changeFavorite(
  db: Database,
  userId: string,
  id: string,
  { lastReadSeq, ...settings }: FavoriteChanges,
): Promise<void> {
  const { geohash } = await db
    .selectFrom('favorites')
    .select('geohash')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const update = db.updateTable('favorites').where('id', '=', id);

  if (Object.keys(settings).length > 0) await update.set(settings).execute();

  const mark = lastReadSeq !== undefined && (await findMark(db, geohash, lastReadSeq));
  if (mark) await update.set(mark).where('lastReadSeq', '<', mark.lastReadSeq).execute();
}

export async function removeFavorite(db: Database, userId: string, id: string): Promise<void> {
  await db.deleteFrom('favorites').where('id', '=', id).where('userId', '=', userId).execute();
}

/** A mark rests on a real message, so none can run ahead and hide posts still to come. */
function findMark(db: Database, geohash: Geohash, upTo = Number.MAX_SAFE_INTEGER) {
  return db
    .selectFrom('messages')
    .select(['seq as lastReadSeq', 'createdAt as lastReadAt'])
    .where('geohash', '=', geohash)
    .where('seq', '<=', upTo)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
}
