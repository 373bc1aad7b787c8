// Brings the database up to date, under a lock so that processes may start together.
import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { silentJobLogger } from '../jobs';
import { migrations } from '../migrations';
import type { Database } from './connect';

export async function migrate(db: Database, pool: Pool): Promise<void> {
  await db.transaction().execute(async (lock) => {
    await sql`select pg_advisory_xact_lock(hashtext('hereabouts migrations'))`.execute(lock);
    await runMigrations({ pgPool: pool, logger: silentJobLogger });

    const provider = { getMigrations: () => Promise.resolve(migrations) };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw new Error('A migration failed', { cause: error });
  });
}
