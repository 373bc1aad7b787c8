// For load balancers: 200 while the database answers, 503 when it does not.
import { Refusal, SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Core } from '../core';
import type { Http } from './http';

const PATIENCE = 3 * SECOND;

export function healthRoute(http: Http, { db, clock }: Core): void {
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
      // A frozen database neither answers nor fails.
      await new Promise((resolve, reject) => {
        const stopWaiting = clock.after(PATIENCE, () => reject(new Refusal('unavailable')));
        sql`select 1`.execute(db).finally(stopWaiting).then(resolve, reject);
      });
      return { status: 'ok' as const };
    },
  );
}
