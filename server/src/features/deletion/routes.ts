// Deleting your account from the app.
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { deleteAccount } from './deletion';

export function deletionRoute(http: Http, core: Core): void {
  http.delete(
    '/me',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Delete your account. Your messages stay without an author, unless erased too',
        querystring: z.strictObject({ deleteMessages: z.stringbool().default(false) }),
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, query }, reply) => {
      await deleteAccount(core, { ...query, userId: caller.userId });
      return reply.status(204).send();
    },
  );
}
