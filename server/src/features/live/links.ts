// Guards on the connection beneath a socket, which exists before anyone is signed in on it.
import type { Socket as Tcp } from 'node:net';
import { SECOND } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { LiveServer, LiveSocket } from './sockets';

// Far above what the app sends.
const FLOOD = { windowMs: 10 * SECOND, packets: 2000, bytes: 4_000_000 };
// How much may wait behind the operating system's own full buffer, and for how long. Frames sent
// after a stuck write queue inside socket.io, where only the time bounds them.
const BACKLOG = { bytes: 1_000_000, seconds: 10 };
const CLOSING_TIME = SECOND;

/** Returns a function that stops the watch on backlogs. */
export function guardLinks({ clock, metrics }: Core, io: LiveServer): () => void {
  const secondsBehind = new Map<Tcp, number>();

  function drop(tcp: Tcp, reason: 'flooding' | 'not_reading') {
    if (!tcp.destroyed) metrics.droppedLinks.inc({ reason });
    tcp.destroy();
  }

  io.engine.on('connection', (link: LiveSocket['conn']) => {
    const tcp = link.request.socket;
    let window = { start: 0, packets: 0, bytes: 0 };
    secondsBehind.set(tcp, 0);

    tcp.prependListener('data', (chunk: Buffer) => {
      const now = clock.now().getTime();
      if (now - window.start >= FLOOD.windowMs) window = { start: now, packets: 0, bytes: 0 };
      if ((window.bytes += chunk.length) > FLOOD.bytes) drop(tcp, 'flooding');
    });
    link.on('packet', () => {
      if (++window.packets > FLOOD.packets) drop(tcp, 'flooding');
    });
    link.on('close', () => {
      secondsBehind.delete(tcp);
      // A dead peer never answers the closing handshake, which would hold a shutdown for 30 s.
      setTimeout(() => tcp.destroy(), CLOSING_TIME).unref();
    });
  });

  // Looking at each frame instead would slow every broadcast.
  return clock.every(SECOND, () => {
    secondsBehind.forEach((before, tcp) => {
      const seconds = tcp.writableLength > 0 ? before + 1 : 0;
      secondsBehind.set(tcp, seconds);
      if (seconds >= BACKLOG.seconds || tcp.writableLength > BACKLOG.bytes)
        drop(tcp, 'not_reading');
    });
  });
}
