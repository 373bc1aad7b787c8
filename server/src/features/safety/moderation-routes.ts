// Members report; moderators review.
import {
  decisionSchema,
  HOUR,
  newReportSchema,
  reviewQueueSchema,
  suspensionListSchema,
} from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { fileReport } from './reports';
import { decide, readReviewQueue } from './review';
import { liftSuspension, listSuspensions } from './suspensions';

const byId = z.strictObject({ id: z.uuid() });
const forModerators = { access: 'moderator' } as const;

export function moderationRoutes(http: Http, core: Core): void {
  const limitReports = core.rateLimit({ name: 'reports', uses: 20, windowMs: HOUR });

  http.post(
    '/messages/:id/reports',
    {
      schema: {
        summary: 'Report a message',
        params: byId,
        body: newReportSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await limitReports(caller.userId);
      await fileReport(core, { ...body, messageId: params.id, reporterId: caller.userId });
      return reply.status(204).send();
    },
  );

  http.get(
    '/moderation/reports',
    {
      config: forModerators,
      schema: { summary: 'The messages that await review', response: { 200: reviewQueueSchema } },
    },
    async () => ({ cases: await readReviewQueue(core.db) }),
  );

  http.post(
    '/moderation/messages/:id/decisions',
    {
      config: forModerators,
      schema: {
        summary: 'Restore a reported message, remove it, or remove it and suspend its author',
        params: byId,
        body: decisionSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await decide(core, { ...body, messageId: params.id, moderatorId: caller.userId });
      return reply.status(204).send();
    },
  );

  http.get(
    '/moderation/suspensions',
    {
      config: forModerators,
      schema: { summary: 'The suspensions in force', response: { 200: suspensionListSchema } },
    },
    async () => ({ suspensions: await listSuspensions(core.db) }),
  );

  http.delete(
    '/moderation/suspensions/:id',
    {
      config: forModerators,
      schema: { summary: 'Lift a suspension', params: byId, response: { 204: z.undefined() } },
    },
    async ({ caller, params }, reply) => {
      await liftSuspension(core, caller.userId, params.id);
      return reply.status(204).send();
    },
  );
}
