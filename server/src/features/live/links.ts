// Guards on the connection beneath a socket, which exists before anyone is signed in on it.
import { SECOND } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { LiveServer, LiveSocket } from './sockets';

type Link = LiveSocket['conn'];

// Far above what the app sends.
const FLOOD = { windowMs: 10 * SECOND, packets: 2000, bytes: 4_000_000 };
/** Unsent bytes that a link may hold beyond the operating system's own buffer. */
const MAX_BACKLOG = 1_000_000;
const CLOSING_TIME = SECOND;

export function guardLinks({ clock, metrics }: Core, io: LiveServer): void {
  io.engine.on('connection', (link: Link) => {
    const tcp = link.request.socket;
    let window = { start: 0, packets: 0, bytes: 0 };
    let queued = 0;

    function drop(reason: 'flooding' | 'not_reading') {
      if (!tcp.destroyed) metrics.droppedLinks.inc({ reason });
      tcp.destroy();
    }

    tcp.prependListener('data', (chunk: Buffer) => {
      const now = clock.now().getTime();
      if (now - window.start >= FLOOD.windowMs) window = { start: now, packets: 0, bytes: 0 };
      if ((window.bytes += chunk.length) > FLOOD.bytes) drop('flooding');
    });
    link.on('packet', () => {
      if (++window.packets > FLOOD.packets) drop('flooding');
    });

    link.on('packetCreate', ({ data }: { data?: string }) => {
      queued += data?.length ?? 0;
      if (queued + tcp.writableLength > MAX_BACKLOG) drop('not_reading');
    });
    link.on('flush', () => (queued = 0));

    // A dead peer never answers the closing handshake, which would hold a shutdown for 30 s.
    link.on('close', () => setTimeout(() => tcp.destroy(), CLOSING_TIME).unref());
  });
}
