// What "Your data" offers: see your posts, delete them, and take everything with you.
import { geohashSchema, HOUR, ownPostsSchema, postedAreasSchema } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { exportAccount, exportSchema } from './export';
import { postCursorSchema, readOwnPosts, readPostedAreas } from './own-posts';
import { deletePosts } from './withdrawal';

const inArea = z.strictObject({ geohash: geohashSchema.optional() });

export function ownDataRoutes(http: Http, core: Core): void {
  const limitExports = core.rateLimit({ name: 'exports', uses: 10, windowMs: HOUR });

  http.get(
    '/me/areas',
    { schema: { summary: 'The areas you have posts in', response: { 200: postedAreasSchema } } },
    async ({ caller }) => ({ areas: await readPostedAreas(core.db, caller.userId) }),
  );

  http.get(
    '/me/messages',
    {
      schema: {
        summary: 'Your posts, newest first',
        querystring: inArea.extend({
          before: z.preprocess((given) => given || undefined, postCursorSchema.optional()),
        }),
        response: { 200: ownPostsSchema },
      },
    },
    ({ caller, query }) => readOwnPosts(core.db, caller.userId, query),
  );

  http.delete(
    '/me/messages',
    {
      schema: {
        summary: 'Erase your posts in one area, or in all',
        querystring: inArea,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, query }, reply) => {
      await deletePosts(core, { ...query, authorId: caller.userId });
      return reply.status(204).send();
    },
  );

  http.get(
    '/me/export',
    {
      config: { access: 'session' },
      schema: { summary: 'Everything that is kept about you', response: { 200: exportSchema } },
    },
    async ({ caller }) => {
      await limitExports(caller.userId);
      return exportAccount(core, caller.userId);
    },
  );
}
