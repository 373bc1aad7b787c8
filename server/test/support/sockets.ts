// A member's device on the live endpoint, which remembers everything it hears.
import { randomInt, randomUUID } from 'node:crypto';
import { encodeGeohash } from '@hereabouts/common';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export const area = (geohash: string) => ({ geohash, precision: geohash.length });

/** A Neighborhood that no other test uses. */
export const freshRoom = () =>
  encodeGeohash(randomInt(-80_000, 80_000) / 1000, randomInt(-180_000, 180_000) / 1000);

export type Device = Awaited<ReturnType<typeof connect>>;

/** Rejects with the `connect_error`. The socket closes when the test ends. */
export async function connect({ url, token }: { url: string; token?: string }, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events: { event: string; args: any[] }[] = [];
  socket.onAny((event, ...args) => events.push({ event, args }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  /** Resolves with the acknowledgement, also when that is a refusal. */
  const call = (event: string, ...input: unknown[]) => socket.emitWithAck(event, ...input);
  const send = (geohash: string, fields = {}) =>
    call('message:send', { clientId: randomUUID(), ...area(geohash), ...fields });

  return {
    socket,
    events,
    call,
    send,
    /** The arguments of every such event so far, as one list. */
    heard: (name: string) => events.flatMap(({ event, args }) => (event === name ? args : [])),
    join: async (geohash: string) => accepted(await call('join', area(geohash))),
    post: async (geohash: string, text = 'Hello', fields = {}) =>
      accepted(await send(geohash, { text, ...fields })).message,
    vote: (messageId: string, value: number) => call('vote', { messageId, value }),
  };
}

export async function joinRoom(member: { url: string; token: string }, geohash: string) {
  const device = await connect(member);
  await device.join(geohash);
  return device;
}

/** Opens the room and leaves it again. */
export async function visit(member: { url: string; token: string }, geohash: string) {
  await (await joinRoom(member, geohash)).call('leave');
}

/** Posts once, and returns the message. */
export async function postAs(
  member: { url: string; token: string },
  ...post: Parameters<Device['post']>
) {
  const device = await connect(member);
  return device.post(...post).finally(() => device.socket.close());
}

function accepted(ack) {
  if (!ack.ok) throw new Error(`Refused: ${ack.error.code}`);
  return ack;
}
