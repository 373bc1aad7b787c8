// The connection pool. Columns are snake_case in SQL and camelCase in rows.
import { SECOND } from '@hereabouts/common';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Log } from '../logging';
import { camelCaseRows } from './prepared';
import type { Tables } from './tables';

/** The pool or a transaction. */
export type Database = Kysely<Tables>;

export function connect(connectionString: string, log: Log): { db: Database; pool: Pool } {
  // Counts and revisions stay far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString,
    types: parsers,
    max: 20,
    connectionTimeoutMillis: 5 * SECOND,
    // Or a query whose machine vanishes would wait, and hold its connection, for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // When a short query's cost is overestimated, compiling it takes far longer than running it.
    onConnect: (client): unknown => client.query('set jit = off'),
  });
  // The pool only hears idle clients. Unheard, a checked-out client's error ends the process.
  const noteLoss = (failure: Error) => log.warn({ failure }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [camelCaseRows],
  });
  return { db, pool };
}
