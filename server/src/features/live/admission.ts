// Only members in good standing hold a socket: checked at the handshake, and again while it is open.
import { Refusal, SECOND } from '@hereabouts/common';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';
import { toRefusal } from '../../core/errors';
import { requireAccess } from '../../core/http/access';
import { bearerToken, identifyCaller, inGoodStanding } from '../auth/sessions';
import { socketsOf, type LiveServer, type LiveSocket } from './sockets';
import { leaveRoom } from './visits';

const SWEEP_INTERVAL = 30 * SECOND;
// Leaves room for several devices, and for the dead links that a bad connection leaves behind.
const MAX_SOCKETS_EACH = 30;

/** Returns a function that stops the sweep. */
export function guardSockets(core: Core, io: LiveServer): () => void {
  const { clock, log, signals } = core;

  const greeted = new WeakSet();
  io.use((socket, next) => {
    // socket.io would open a socket for each handshake that is repeated on one link.
    if (greeted.has(socket.conn)) {
      socket.conn.close(true);
      next(new Error('invalid_request'));
      return;
    }
    greeted.add(socket.conn);

    admit(core, io, socket).then(
      () => next(),
      (failure: unknown) => {
        const data = toRefusal(failure, log).toWire();
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  signals.on('account:changed', ({ userId }) => {
    recheck(core, socketsOf(io, userId)).catch((failure: unknown) =>
      log.warn({ failure }, 'A check of sockets is left to the sweep'),
    );
  });
  const sweep = coalesce(log, () => recheck(core, [...io.sockets.sockets.values()]));
  return clock.every(SWEEP_INTERVAL, sweep);
}

async function admit(core: Core, io: LiveServer, socket: LiveSocket): Promise<void> {
  const { auth, headers } = socket.handshake;
  const token = typeof auth.token === 'string' ? auth.token : bearerToken(headers.authorization);
  const caller = await identifyCaller(core, token);
  requireAccess(caller, 'member');
  if (socketsOf(io, caller.userId).length >= MAX_SOCKETS_EACH) throw new Refusal('rate_limited');
  socket.data = { userId: caller.userId, sessionId: caller.sessionId, lastCallAt: 0 };
}

async function recheck(core: Core, sockets: LiveSocket[]): Promise<void> {
  if (sockets.length === 0) return;
  const sessionIds = sockets.map(({ data }) => data.sessionId);
  const welcome = await inGoodStanding(core, sessionIds);
  for (const socket of sockets.filter(({ data }) => !welcome.has(data.sessionId))) {
    leaveRoom(socket);
    // Closing the transport makes the client connect again, and the refusal tells it why.
    socket.conn.close(true);
  }
}
