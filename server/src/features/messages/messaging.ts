// What REST and sockets share of a process's rooms: the write queues and the limit on opening them.
import { MINUTE } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { createPosting } from './posting';
import { createVoting } from './voting';
import { createWriteQueue } from './write-queue';

export type Messaging = ReturnType<typeof createMessaging>;

export function createMessaging(core: Core) {
  const writeToRoom = createWriteQueue(core);
  return {
    post: createPosting(core, writeToRoom),
    vote: createVoting(core, writeToRoom),
    /** Makes sweeping a city slow. Every join and read counts, so no room need be remembered. */
    countOpening: core.rateLimit({ name: 'openings', uses: 300, windowMs: 5 * MINUTE }),
  };
}
