// For the few statements that run with every message or request: each connection plans them once,
// where Kysely has them planned anew each time.
import { SECOND } from '@hereabouts/common';
import { CamelCasePlugin, type UnknownRow } from 'kysely';
import type { Pool } from 'pg';

/** A room's queue waits on these, so a connection that died silently must not hold it for ever. */
const TIMEOUT = 15 * SECOND;

export const camelCaseRows = new CamelCasePlugin({ maintainNestedObjectKeys: true });

export type Prepare = <Row>(name: string, text: string) => (...values: unknown[]) => Promise<Row[]>;

export function preparedStatements(pool: Pool): Prepare {
  return <Row>(name: string, text: string) =>
    async (...values: unknown[]) => {
      const query = { name, text, values, query_timeout: TIMEOUT };
      const { rows } = await pool.query<UnknownRow>(query);
      const queryId = { queryId: name };
      return (await camelCaseRows.transformResult({ queryId, result: { rows } })).rows as Row[];
    };
}
