// The caller's favourites.
import {
  favoriteChangesSchema,
  favoriteListSchema,
  favoriteSchema,
  MINUTE,
  newFavoriteSchema,
} from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import { readFavorite, readFavorites } from './reading';
import { addFavorite, changeFavorite, removeFavorite } from './writing';

const params = z.strictObject({ id: z.uuid() });

export function favoriteRoutes(http: Http, core: Core): void {
  const { db } = core;
  const limit = core.rateLimit({ name: 'favorites', uses: 240, windowMs: MINUTE });

  http.get(
    '/favorites',
    {
      schema: {
        summary: 'Your favourites, nearest range first',
        response: { 200: favoriteListSchema },
      },
    },
    async ({ caller: { userId } }) => {
      await limit(userId);
      return { favorites: await readFavorites(db, userId) };
    },
  );

  http.post(
    '/favorites',
    {
      schema: {
        summary: 'Star an area',
        body: newFavoriteSchema,
        response: { 201: favoriteSchema },
      },
    },
    async ({ caller: { userId }, body }, reply) => {
      await limit(userId);
      const id = await addFavorite(core, userId, body);
      return reply.status(201).send(await readFavorite(db, userId, id));
    },
  );

  http.patch(
    '/favorites/:id',
    {
      schema: {
        summary: 'Rename a favourite, set its bell, or move its read mark forwards',
        params,
        body: favoriteChangesSchema,
        response: { 200: favoriteSchema },
      },
    },
    async ({ caller: { userId }, params: { id }, body }) => {
      await limit(userId);
      await changeFavorite(db, userId, id, body);
      return readFavorite(db, userId, id);
    },
  );

  http.delete(
    '/favorites/:id',
    { schema: { summary: 'Remove a favourite', params, response: { 204: z.undefined() } } },
    async ({ caller: { userId }, params: { id } }, reply) => {
      await limit(userId);
      await removeFavorite(db, userId, id);
      return reply.status(204).send();
    },
  );
}
