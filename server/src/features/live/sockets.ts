// The socket.io server's types, and the names of its broadcast groups.
import type { ServerEvents } from '@hereabouts/common';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Seat } from '../presence/seats';

interface SocketData {
  userId: string;
  sessionId: string;
  lastCallAt: number;
  seat?: Seat;
  stopHearing?: () => void;
}

// What arrives is unchecked, so it has no type until `calls.ts` has parsed it.
export type LiveServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;
export type LiveSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, SocketData>;

/** Every socket is in the group named by its member's id, and in that of the room it visits. */
export function socketsOf(io: LiveServer, group: string): LiveSocket[] {
  const ids = io.sockets.adapter.rooms.get(group) ?? [];
  return [...ids].flatMap((id) => io.sockets.sockets.get(id) ?? []);
}
