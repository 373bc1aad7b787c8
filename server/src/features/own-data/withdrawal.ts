// Takes a member's name off their posts, room by room. It can stop anywhere and be run again.
import type { Geohash } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import {
  anonymiseMessages,
  deleteMessages,
  reviseRoom,
  type LockedRoom,
} from '../messages/revising';

// Keeps each hold on a room's lock short.
const BATCH = 200;

interface Posts {
  authorId: string;
  geohash?: Geohash;
  olderThan?: Date;
}

export function deletePosts(core: Core, posts: Posts): Promise<void> {
  return inBatches(core, posts, deleteMessages);
}

/**
 * Messages revised together get consecutive revisions, which would mark them as one person's.
 * So those that earlier deleted accounts left in the room are revised along with them.
 */
export function anonymisePosts(core: Core, posts: Posts): Promise<void> {
  return inBatches(core, posts, async (room, ids) => {
    const ownerless = await room.db
      .selectFrom('messages')
      .select('id')
      .where('geohash', '=', room.geohash)
      .where('authorId', 'is', null)
      .where('status', '!=', 'deleted')
      .orderBy('seq', 'desc')
      .limit(BATCH)
      .execute();
    await anonymiseMessages(room, [...ids, ...ownerless.map(({ id }) => id)]);
  });
}

/** `disown` must clear the author, which is what ends the loop. */
async function inBatches(
  core: Core,
  posts: Posts,
  disown: (room: LockedRoom, ids: string[]) => Promise<void>,
): Promise<void> {
  const rooms = await matching(core.db, posts).select('geohash').distinct().execute();
  for (const { geohash } of rooms) {
    let more = true;
    while (more) {
      more = await reviseRoom(core, geohash, async (room) => {
        const batch = await matching(room.db, { ...posts, geohash })
          .select('id')
          .limit(BATCH)
          .execute();
        const ids = batch.map(({ id }) => id);
        await disown(room, ids);
        return ids.length === BATCH;
      });
    }
  }
}

function matching(db: Database, { authorId, geohash, olderThan }: Posts) {
  let query = db.selectFrom('messages').where('authorId', '=', authorId);
  if (geohash) query = query.where('geohash', '=', geohash);
  if (olderThan) query = query.where('createdAt', '<=', olderThan);
  return query;
}
