// One push for a member and room in ten minutes, across processes. A job claims the turn, sends,
// then settles it. Turns are filed under a keyed hash, so the table lists nobody's rooms.
import { MINUTE, type Geohash } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';
import { keyedHash } from '../../core/secrets';
import type { News } from './recipients';

const QUIET_TIME = 10 * MINUTE;

const keyOf = ({ settings }: Core, userId: string, geohash: Geohash) =>
  keyedHash(settings.SECRET, 'push throttle', `${userId} ${geohash}`);

export async function dropLapsedTurns({ db, clock }: Core): Promise<void> {
  await db.deleteFrom('pushThrottle').where('quietUntil', '<=', clock.now()).execute();
}

/** What a failed or crashed attempt claimed has used up nobody's ten minutes. */
export async function returnTurns({ db }: Core, news: News): Promise<void> {
  await db.deleteFrom('pushThrottle').where('claimedBy', '=', news.id).execute();
}

/** Returns the members whose turn was free. */
export async function claimTurns(core: Core, news: News, userIds: string[]): Promise<Set<string>> {
  const quietUntil = new Date(core.clock.now().getTime() + QUIET_TIME);
  const keys = userIds.map((userId) => keyOf(core, userId, news.geohash));
  await dropLapsedTurns(core);
  // In one order, so that two jobs cannot each hold what the other waits for.
  const { rows } = await sql<{ userId: string }>`
    with wanted as (
      select * from unnest(${userIds}::uuid[], ${keys}::text[]) as turn (user_id, key)
    ), claimed as (
      insert into push_throttle (key, quiet_until, claimed_by)
      select key, ${quietUntil}, ${news.id} from wanted order by key
      on conflict do nothing
      returning key
    )
    select user_id from wanted join claimed using (key)
  `.execute(core.db);
  return new Set(rows.map(({ userId }) => userId));
}

/** Makes these members' turns final, and has later posts pass them over until the turns lapse. */
export async function settleTurns(core: Core, news: News, userIds: string[]): Promise<void> {
  const keys = userIds.map((userId) => keyOf(core, userId, news.geohash));
  const copyTo = (table: string) => sql`
    update ${sql.table(table)} follower set quiet_until = settled.quiet_until
    from settled where follower.user_id = settled.user_id and geohash = ${news.geohash}
  `;
  await sql`
    with settled as (
      select user_id, quiet_until
      from unnest(${userIds}::uuid[], ${keys}::text[]) as turn (user_id, key)
      join push_throttle using (key)
      where claimed_by is null or claimed_by = ${news.id}
    ), starred as (${copyTo('favorites')}), opened as (${copyTo('last_areas')})
    update push_throttle set claimed_by = null where claimed_by = ${news.id} and key = any(${keys})
  `.execute(core.db);
}
