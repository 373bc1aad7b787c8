// The chat without its screens: plain TypeScript, which also runs under Node.
//
// The way of a message: the composer calls `outbox.send`, which calls `message:send`. The server
// commits it and broadcasts `message:new`. A neighbour's `visit` hears that and merges it into the
// room's log, which is the query that their list shows.
import type { Area, Message } from '@hereabouts/common';
import type { Session } from '../../../core/session';
import { createOpenRoom } from './openRoom';
import { createOutbox, type PhotoCarrier } from './outbox';
import { newestSeq } from './roomLog';
import { createRooms } from './rooms';
import { createVotes } from './votes';

export type Chat = ReturnType<typeof createChat>;

export function createChat(
  session: Pick<Session, 'api' | 'realtime' | 'queries' | 'storage'>,
  { photos, onVoteRefused }: { photos: PhotoCarrier; onVoteRefused: (refusal: unknown) => void },
) {
  const rooms = createRooms(session, (log) => outbox.settle(log));
  const outbox = createOutbox(session, photos, { onSent: acknowledged, newestIn });
  const votes = createVotes(session, acknowledged, onVoteRefused);
  const openRoom = createOpenRoom(session, rooms);

  function newestIn({ geohash }: Area): number | undefined {
    const log = rooms.read(geohash);
    return log ? newestSeq(log) : undefined;
  }

  // Saved at once, because the outbox or the votes are about to forget it.
  function acknowledged(message: Message): void {
    openRoom.acknowledged(message);
    rooms.saveNow();
  }

  session.realtime.onLink(({ up }) => {
    if (!up) return;
    outbox.resume();
    votes.resume();
  });

  return {
    rooms,
    openRoom,
    outbox,
    votes,

    setBlocked(ids: ReadonlySet<string>): void {
      if (!rooms.applyBlocks(ids)) openRoom.revisit();
    },
  };
}
