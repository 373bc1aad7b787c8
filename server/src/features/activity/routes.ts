// How busy the cells on a map are.
import { activityQuerySchema, activitySchema, MINUTE } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { readActivity } from './rollup';

export function activityRoute(http: Http, core: Core): void {
  const countAsking = core.rateLimit({ name: 'activity', uses: 300, windowMs: MINUTE });

  http.get(
    '/activity',
    {
      schema: {
        summary: 'For each child of the parents, the visible messages of the last 24 hours',
        querystring: activityQuerySchema,
        response: { 200: activitySchema },
      },
    },
    async ({ caller, query }) => {
      await countAsking(caller.userId);
      return readActivity(core, query);
    },
  );
}
