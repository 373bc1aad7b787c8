// The one area that a member last opened, kept only while they want notifications for it.
import type { Geohash } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connect';

export async function rememberLastArea(
  db: Database,
  userId: string,
  geohash: Geohash,
): Promise<void> {
  // The lock keeps a join from storing an area just after the toggle went off and erased it.
  await sql`
    insert into last_areas (user_id, geohash)
    select id, ${geohash} from users where id = ${userId} and notify_current_area for share
    on conflict (user_id) do update set geohash = excluded.geohash, quiet_until = default
    where last_areas.geohash <> excluded.geohash
  `.execute(db);
}

export async function readLastArea(db: Database, userId: string): Promise<Geohash | null> {
  const last = await db
    .selectFrom('lastAreas')
    .select('geohash')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return last?.geohash ?? null;
}

/** Call it in the transaction that turns the toggle off, after that change. */
export async function forgetLastArea(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('lastAreas').where('userId', '=', userId).execute();
}
