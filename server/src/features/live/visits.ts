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
  if (!socket.connected) return unfollow();

  // The new seat comes first, so that joining the same room again never lowers its count.
  const last = socket.data.visit;
  void socket.join(geohash);
  socket.data.visit = { geohash, unfollow, seat: presence.enter(geohash, socket.data.userId) };
  last?.seat.leave();
  last?.unfollow();
  if (last && last.geohash !== geohash) void socket.leave(last.geohash);
}

export function leaveRoom(socket: LiveSocket): void {
  const { visit } = socket.data;
  if (!visit) return;
  socket.data.visit = undefined;
  void socket.leave(visit.geohash);
  visit.seat.leave();
  visit.unfollow();
}

/** The link is gone, but its member may be straight back. */
export function interruptVisit(socket: LiveSocket, lastContact: number): void {
  const { visit } = socket.data;
  socket.data.visit = undefined;
  visit?.seat.lapse(lastContact);
  visit?.unfollow();
}
