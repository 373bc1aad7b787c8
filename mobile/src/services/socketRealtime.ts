// Realtime over socket.io.
import {
  isErrorCode,
  Refusal,
  SECOND,
  type Ack,
  type ClientCalls,
  type WireError,
} from '@hereabouts/common';
import { io } from 'socket.io-client';
import type { Link, Realtime } from './realtime';

const ACK_TIMEOUT = 10 * SECOND;
const LONGEST_BACKOFF = 10 * SECOND;

export function createSocketRealtime(serverUrl: string, token: string): Realtime {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: LONGEST_BACKOFF,
    timeout: ACK_TIMEOUT,
  });
  const linkHandlers = new Set<(link: Link) => void>();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function report(link: Link) {
    linkHandlers.forEach((handle) => handle(link));
  }

  // socket.io stops trying once the server itself has said no, which it also does in an outage.
  function retryWithin(ms: number) {
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), Math.random() * ms);
  }

  function disconnect() {
    clearTimeout(retry);
    socket.disconnect();
  }

  socket.on('connect', () => report({ up: true }));
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryWithin(SECOND);
    report({ up: false });
  });
  socket.on('connect_error', ({ data }: Error & { data?: WireError }) => {
    if (!socket.active) retryWithin(LONGEST_BACKOFF);
    report({ up: false, refusal: isErrorCode(data?.code) ? new Refusal(data.code) : undefined });
  });

  return {
    connect() {
      if (socket.connected) return;
      disconnect();
      socket.connect();
    },
    disconnect,
    onLink(handle) {
      linkHandlers.add(handle);
      return () => void linkHandlers.delete(handle);
    },
    on(event: string, handle) {
      socket.on(event, handle);
      return () => void socket.off(event, handle);
    },
    async call(event, ...input) {
      // socket.io would hold the call back and send it whenever the link returns.
      if (!socket.connected) throw new Refusal('unavailable');
      const ack = (await socket
        .timeout(ACK_TIMEOUT)
        .emitWithAck(event, ...input)
        .catch(() => {
          throw new Refusal('unavailable');
        })) as Ack<ClientCalls[typeof event]['result']>;
      if (ack.ok) return ack;
      throw new Refusal(isErrorCode(ack.error.code) ? ack.error.code : 'internal');
    },
  };
}
