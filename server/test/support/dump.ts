// Every row of every table, the job queue's included, as text to search.
import { sql } from 'kysely';
import type { Database } from '../../src/core/database/connect';

export async function dumpDatabase(db: Database): Promise<string> {
  const { rows } = await sql<{ contents: string }>`
    select tablename || query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')::text as contents
    from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);
  return rows.map(({ contents }) => contents).join('\n');
}
