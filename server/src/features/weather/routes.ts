// The weather at an area's centre.
import { geohashSchema, MINUTE, Refusal, weatherSchema } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { createSnapshots, type WeatherSource } from './snapshots';

export function weatherRoute(http: Http, core: Core, source: WeatherSource | undefined): void {
  const weatherIn = source && createSnapshots(core, source);
  // Keeps one member from spending the operator's allowance at the source.
  const countAsking = core.rateLimit({ name: 'weather', uses: 300, windowMs: 5 * MINUTE });

  http.get(
    '/weather',
    {
      schema: {
        summary: "The weather at an area's centre, at most ten minutes old",
        querystring: z.strictObject({ geohash: geohashSchema }),
        response: { 200: weatherSchema },
      },
    },
    async ({ caller, query }) => {
      if (!weatherIn) throw new Refusal('weather_unavailable');
      await countAsking(caller.userId);
      return weatherIn(query.geohash);
    },
  );
}
