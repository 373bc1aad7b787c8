// The caller's list of blocked members.
import { blockListSchema, MINUTE } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { block, listBlocks, unblock } from './blocks';

const params = z.strictObject({ userId: z.uuid() });

export function blockRoutes(http: Http, core: Core): void {
  const limitBlocks = core.rateLimit({ name: 'blocks', uses: 60, windowMs: MINUTE });

  http.get(
    '/blocks',
    { schema: { summary: 'The members you have blocked', response: { 200: blockListSchema } } },
    async ({ caller }) => ({ blocks: await listBlocks(core.db, caller.userId) }),
  );

  http.put(
    '/blocks/:userId',
    { schema: { summary: 'Block a member', params, response: { 204: z.undefined() } } },
    async ({ caller, params }, reply) => {
      await limitBlocks(caller.userId);
      await block(core, caller.userId, params.userId);
      return reply.status(204).send();
    },
  );

  http.delete(
    '/blocks/:userId',
    { schema: { summary: 'Unblock a member', params, response: { 204: z.undefined() } } },
    async ({ caller, params }, reply) => {
      await unblock(core, caller.userId, params.userId);
      return reply.status(204).send();
    },
  );
}
