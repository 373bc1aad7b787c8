// The caller's own account, and other members' profiles.
import {
  authorListSchema,
  MAX_AUTHOR_LOOKUP,
  meChangesSchema,
  meSchema,
  MINUTE,
  profileSchema,
} from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { changeMe, readMe } from './me';
import { readProfile, readProfiles } from './profiles';

const idList = z
  .string()
  .describe(`Up to ${MAX_AUTHOR_LOOKUP} ids, separated by commas`)
  .transform((ids) => ids.split(','))
  .pipe(z.array(z.uuid()).max(MAX_AUTHOR_LOOKUP));

export function userRoutes(http: Http, core: Core): void {
  const limitChanges = core.rateLimit({ name: 'account-changes', uses: 60, windowMs: MINUTE });

  http.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'Your account', response: { 200: meSchema } },
    },
    ({ caller }) => readMe(core.db, caller.userId),
  );

  http.patch(
    '/me',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Change your profile or preferences',
        body: meChangesSchema,
        response: { 200: meSchema },
      },
    },
    async ({ caller, body }) => {
      await limitChanges(caller.userId);
      await changeMe(core, caller, body);
      return readMe(core.db, caller.userId);
    },
  );

  http.get(
    '/users',
    {
      schema: {
        summary: 'The current names and photos of several members',
        querystring: z.strictObject({ ids: idList }),
        response: { 200: authorListSchema },
      },
    },
    async ({ query }) => ({ users: await readProfiles(core.db, query.ids) }),
  );

  http.get(
    '/users/:id',
    {
      schema: {
        summary: 'A member’s profile',
        params: z.strictObject({ id: z.uuid() }),
        response: { 200: profileSchema },
      },
    },
    ({ params }) => readProfile(core.db, params.id),
  );
}
