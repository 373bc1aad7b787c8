// What each client event does.
import {
  areaSchema,
  newMessageSchema,
  parseOrRefuse,
  voteSchema,
  type Geohash,
} from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import type { Messaging } from '../messages/messaging';
import type { Presence } from '../presence/presence';
import type { Handlers } from './calls';
import type { Feeds } from './feeds';
import { leaveRoom, visitRoom } from './visits';

const nothing = z.strictObject({}).nullish();

export type JoinHook = (userId: string, geohash: Geohash) => Promise<void>;

interface Parts {
  messaging: Messaging;
  feeds: Feeds;
  presence: Presence;
  joinHooks: JoinHook[];
}

export function createHandlers({ signals }: Core, parts: Parts): Handlers {
  const { messaging, presence, joinHooks } = parts;
  return {
    async join(socket, input) {
      const { geohash } = parseOrRefuse(areaSchema, input);
      const { userId } = socket.data;
      await messaging.countOpening(userId);
      for (const hook of joinHooks) await hook(userId, geohash);
      await visitRoom(socket, geohash, parts);
      return { count: await presence.count(geohash) };
    },

    leave(socket, input) {
      parseOrRefuse(nothing, input);
      leaveRoom(socket);
      return {};
    },

    away({ data }, input) {
      parseOrRefuse(nothing, input);
      data.seat?.lapse(data.lastCallAt);
      return {};
    },

    async 'message:send'({ data }, input) {
      return { message: await messaging.post(data.userId, parseOrRefuse(newMessageSchema, input)) };
    },

    async vote({ id: socketId, data: { userId } }, input) {
      const vote = parseOrRefuse(voteSchema, input);
      const message = await messaging.vote(userId, vote);
      const { geohash, revision } = message;
      signals.send('vote:cast', { userId, socketId, vote: { ...vote, geohash, revision } });
      return { message };
    },
  };
}
