// Registering a device, and learning what a push was about.
import {
  areaOf,
  deviceTokenSchema,
  MINUTE,
  pushDataSchema,
  pushSubjectSchema,
  Refusal,
} from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { readLabel } from '../favorites/reading';
import { saveDeviceToken } from './device-tokens';
import { unsealArea } from './push-ids';

export function notificationRoutes(http: Http, core: Core): void {
  const limit = core.rateLimit({ name: 'notifications', uses: 60, windowMs: MINUTE });

  http.post(
    '/device-tokens',
    {
      schema: {
        summary: 'Send this session’s pushes to a device',
        body: deviceTokenSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await limit(caller.userId);
      await saveDeviceToken(core, caller, body);
      return reply.status(204).send();
    },
  );

  http.get(
    '/notifications/:id',
    {
      schema: {
        summary: 'The area that a push of yours was about',
        params: pushDataSchema.strict(),
        response: { 200: pushSubjectSchema },
      },
    },
    async ({ caller: { userId }, params }) => {
      await limit(userId);
      const geohash = unsealArea(core.settings.SECRET, userId, params.id);
      if (!geohash) throw new Refusal('not_found');
      return { ...areaOf(geohash), label: await readLabel(core.db, userId, geohash) };
    },
  );
}
