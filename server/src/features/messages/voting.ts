// Likes and dislikes. A vote names the wanted state, so repeating one changes nothing.
import { MINUTE, Refusal, type Message, type Vote } from '@hereabouts/common';
import { LRUCache } from 'lru-cache';
import type { Core } from '../../core/core';
import { findOrigin, type Origin } from './origin';
import type { WriteToRoom } from './write-queue';

export function createVoting({ db, rateLimit }: Core, writeToRoom: WriteToRoom) {
  const limit = rateLimit({ name: 'votes', uses: 120, windowMs: MINUTE });
  // A crowd votes on the same few messages.
  const origins = new LRUCache<string, Origin>({ max: 1000 });

  return async function vote(userId: string, { messageId, value }: Vote): Promise<Message> {
    await limit(userId);
    const origin = origins.get(messageId) ?? (await findOrigin(db, messageId));
    origins.set(messageId, origin);
    if (origin.authorId === userId) throw new Refusal('own_message');

    const row = { message_id: messageId, user_id: userId, value };
    const { message } = await writeToRoom(origin.geohash, { kind: 'vote', row });
    return { ...message, myVote: value };
  };
}
