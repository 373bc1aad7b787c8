// Every row of every table, the job queue's included, as text to search.
import { sql } from 'kysely';
import type { Database } from '../../src/core/database/connect';

export async function dumpDatabase(db: Database): Promise<string> {
  const lines: string[] = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql<{ json: string }>`
      select to_json(stored)::text as json from ${sql.id(schema, name)} as stored
    `.execute(db);
    lines.push(...rows.map(({ json }) => `${name} ${json}`));
  }
  return lines.join('\n');
}
