// A socket visits one room at a time: it hears that room's feed and holds a seat in its count.
import type { Geohash } from '@hereabouts/common';
import type { Presence } from '../presence/presence';
import type { Feeds } from './feeds';
import type { LiveSocket } from './sockets';

export async function visitRoom(
  socket: LiveSocket,
  geohash: Geohash,
  { feeds, presence }: { feeds: Feeds; presence: Presence },
): Promise<void> {
  const unfollow = await feeds.follow(geohash);
  if (!socket.connected) {
    unfollow();
    return;
  }

  // The new seat comes first, so that joining the same room again never lowers its count.
  const seat = presence.enter(geohash, socket.data.userId);
  leaveRoom(socket);
  void socket.join(geohash);
  socket.data.seat = seat;
  socket.data.stopHearing = () => {
    socket.data.stopHearing = undefined;
    void socket.leave(geohash);
    unfollow();
  };
}

export function leaveRoom({ data }: LiveSocket): void {
  data.stopHearing?.();
  data.seat?.leave();
  data.seat = undefined;
}

/** The link is gone, but its member may be straight back. */
export function interruptVisit({ data }: LiveSocket, lastContact: number): void {
  data.stopHearing?.();
  data.seat?.lapse(lastContact);
}
