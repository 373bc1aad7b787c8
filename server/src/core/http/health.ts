// For load balancers: 200 while the database answers, 503 when it does not.
import { sql } from 'kysely';
import { z } from 'zod';
import type { Core } from '../core';
import type { Http } from './http';

export function healthRoute(http: Http, { db }: Core): void {
  http.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
}
