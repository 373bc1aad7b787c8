// The socket.io endpoint, put together from its parts.
import { areaOf, SECOND } from '@hereabouts/common';
import { Server } from 'socket.io';
import type { Core } from '../../core/core';
import type { Http } from '../../core/http/http';
import type { Messaging } from '../messages/messaging';
import { createPresence } from '../presence/presence';
import { guardSockets } from './admission';
import { createCalls } from './calls';
import { createFeeds } from './feeds';
import { createHandlers, type JoinHook } from './handlers';
import { guardLinks } from './links';
import { socketsOf, type LiveServer } from './sockets';
import { interruptVisit } from './visits';

// Together under the 30 s that a lost link stays online, which the defaults are not.
const HEARTBEAT = { pingInterval: 15 * SECOND, pingTimeout: 10 * SECOND };
const MAX_FRAME_BYTES = 32_768;

export type Live = ReturnType<typeof startLive>;

export function startLive(http: Http, core: Core, messaging: Messaging) {
  const io: LiveServer = new Server(http.server, {
    ...HEARTBEAT,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    connectTimeout: 10 * SECOND,
  });
  const feeds = createFeeds(core, io);
  const presence = createPresence(core, (geohash, count) =>
    io.to(geohash).emit('presence:count', { ...areaOf(geohash), count }),
  );
  const joinHooks: JoinHook[] = [];
  const calls = createCalls(core, createHandlers(core, { messaging, feeds, presence, joinHooks }));
  core.metrics.sample('sockets', 'Signed-in sockets', () => io.sockets.sockets.size);
  const sweeps = [guardLinks(core, io), guardSockets(core, io), feeds.stop, presence.stop];

  io.on('connection', (socket) => {
    void socket.join(socket.data.userId);
    calls.listenTo(socket);
    socket.on('disconnect', (reason) => {
      const silence =
        reason === 'ping timeout' ? HEARTBEAT.pingInterval + HEARTBEAT.pingTimeout : 0;
      const lastHeartbeat = core.clock.now().getTime() - silence;
      interruptVisit(socket, Math.max(lastHeartbeat, socket.data.lastCallAt));
      // socket.io would keep the bare link, beyond the reach of sign-out and the limit on sockets.
      socket.conn.close();
    });
  });

  core.signals.on('blocks:changed', ({ userId }) => io.to(userId).emit('blocks:changed'));
  core.signals.on('vote:cast', ({ userId, socketId, vote }) => {
    for (const socket of socketsOf(io, userId)) {
      if (socket.id !== socketId) socket.emit('vote:mine', vote);
    }
  });

  http.addHook('preClose', async () => {
    for (const stop of sweeps) stop();
    await calls.drain();
    io.engine.close();
  });

  return {
    lookingAt: presence.lookingAt,
    /** The hook runs at each join, before it is acknowledged. */
    onJoin: (hook: JoinHook): void => void joinHooks.push(hook),
  };
}
