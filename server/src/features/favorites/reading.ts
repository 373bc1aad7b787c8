// A member's favourites, each with its count of unread messages.
import {
  LIMITS,
  nearestRangeFirst,
  Refusal,
  type Favorite,
  type Geohash,
} from '@hereabouts/common';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database/connect';

const unreadCount = sql<number>`count_unread(favorites, ${LIMITS.unreadCount})`;

export async function readFavorites(db: Database, userId: string): Promise<Favorite[]> {
  const rows = await selectFavorites(db, userId).execute();
  return rows.map(toFavorite).sort(nearestRangeFirst);
}

export async function readFavorite(db: Database, userId: string, id: string): Promise<Favorite> {
  const row = await selectFavorites(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toFavorite(row);
}

/** Empty unless the area is a favourite with a name. */
export async function readLabel(db: Database, userId: string, geohash: Geohash): Promise<string> {
  const favorite = await db
    .selectFrom('favorites')
    .select('label')
    .where('userId', '=', userId)
    .where('geohash', '=', geohash)
    .executeTakeFirst();
  return favorite?.label ?? '';
}

function selectFavorites(db: Database, userId: string) {
  return db
    .selectFrom('favorites')
    .select(['id', 'geohash', 'precision', 'label', 'notify'])
    .select(['lastReadSeq', 'lastReadAt', 'createdAt', unreadCount.as('unreadCount')])
    .where('userId', '=', userId);
}

function toFavorite(row: InferResult<ReturnType<typeof selectFavorites>>[number]): Favorite {
  return {
    ...row,
    lastReadAt: row.lastReadAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
