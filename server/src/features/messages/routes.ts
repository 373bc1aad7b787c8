// History, catch-up and deleting. Posts and votes arrive over the socket.
import { changesSchema, geohashSchema, historyPageSchema, Refusal } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Messaging } from './messaging';
import { findOrigin } from './origin';
import { readChanges, readHistory } from './reading';
import { deleteMessages, reviseRoom } from './revising';

const roomParams = z.strictObject({ geohash: geohashSchema });
const revision = z.coerce.number().int().min(0);

export function messageRoutes(http: Http, core: Core, { countOpening }: Messaging): void {
  http.get(
    '/areas/:geohash/messages',
    {
      schema: {
        summary: 'A page of a room, oldest first',
        params: roomParams,
        querystring: z.strictObject({
          before: z.preprocess((given) => given || undefined, revision.optional()),
        }),
        response: { 200: historyPageSchema },
      },
    },
    async ({ caller, params, query }) => {
      await countOpening(caller.userId);
      return readHistory(core.db, { ...params, readerId: caller.userId }, query.before);
    },
  );

  http.get(
    '/areas/:geohash/changes',
    {
      schema: {
        summary: 'The messages of a room that were posted or changed since a revision',
        params: roomParams,
        querystring: z.strictObject({ since: revision }),
        response: { 200: changesSchema },
      },
    },
    async ({ caller, params, query }) => {
      await countOpening(caller.userId);
      return readChanges(core.db, { ...params, readerId: caller.userId }, query.since);
    },
  );

  http.delete(
    '/messages/:id',
    {
      schema: {
        summary: 'Erase a message of your own',
        params: z.strictObject({ id: z.uuid() }),
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params }, reply) => {
      const { geohash, authorId, status } = await findOrigin(core.db, params.id);
      if (status !== 'deleted') {
        if (authorId !== caller.userId) throw new Refusal('forbidden');
        await reviseRoom(core, geohash, (room) => deleteMessages(room, [params.id]));
      }
      return reply.status(204).send();
    },
  );
}
