// Reads the 24-hour counts, and keeps their rollup short.
import { SECOND, type Activity, type ActivityQuery } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';

const FOLD_INTERVAL = 2 * SECOND;
const WORLD = '';

/** Adds the steps not yet folded, so the count is exact however long ago the last fold was. */
export async function readActivity(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  { precision, parents }: ActivityQuery,
): Promise<Activity> {
  const asked = parents.length > 0 ? [...new Set(parents)] : [WORLD];
  const { rows } = await sql<Activity['cells'][number]>`
    select cell as geohash, sum(amount) as count
    from (
      select cell, amount
      from activity_totals
      where "precision" = ${precision} and parent = any(${asked})
      union all
      select left(geohash, length(parent) + 1), amount
      from steps_due_by(${clock.now()})
      join unnest(${asked}::text[]) as parent on starts_with(geohash, parent)
      where length(geohash) = ${precision}
    ) as amounts
    group by cell
    having sum(amount) > 0
    order by cell
  `.execute(db);
  return { cells: rows };
}

/** Moves the due steps into the totals, unless another process is doing so. */
export async function foldActivity({ db, clock }: Pick<Core, 'db' | 'clock'>): Promise<void> {
  await db.transaction().execute(async (fold) => {
    const { won } = await fold
      .selectNoFrom(sql<boolean>`pg_try_advisory_xact_lock(hashtext('activity'))`.as('won'))
      .executeTakeFirstOrThrow();
    if (!won) return;

    await sql`
      with due as (
        delete from activity_steps where due_at <= ${clock.now()} returning geohash, amount
      ), by_room as (
        select geohash, sum(amount) as amount from due group by geohash having sum(amount) <> 0
      )
      insert into activity_totals ("precision", cell, amount)
      select length(geohash), left(geohash, size), sum(amount)
      from by_room join generate_series(1, 6) as size on size <= length(geohash)
      group by 1, 2
      on conflict ("precision", parent, cell)
      do update set amount = activity_totals.amount + excluded.amount
    `.execute(fold);
    await sql`delete from activity_totals where amount = 0`.execute(fold);
  });
}

export function keepFoldingActivity(core: Core): void {
  core.poll(FOLD_INTERVAL, () => foldActivity(core));
}
