// Members who act through the API, without a browser.
import { randomUUID } from 'node:crypto';
import { createMember } from '@hereabouts/server/test/support/members';
import { io } from 'socket.io-client';
import type { TestServer } from './server';

/** The Neighborhood where phones are and members post, unless a test says otherwise. */
export const HOME = 'u33d9k';

export type Member = Awaited<ReturnType<typeof addMember>>;

/** `fields` are columns of `users`. */
export async function addMember(server: TestServer, fields = {}) {
  const {
    post,
    get,
    put,
    patch,
    delete: remove,
    ...member
  } = await createMember(server, server.url, fields);
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: member.token },
    forceNew: true,
    autoConnect: false,
  });

  async function call(event: string, input: object) {
    if (!socket.active) socket.connect();
    const ack = await socket.timeout(15_000).emitWithAck(event, input);
    if (!ack.ok) throw new Error(`${event} was refused: ${ack.error.code}`);
    return ack;
  }

  return {
    ...member,
    api: { get, post, put, patch, delete: remove },
    socket,
    /** Resolves to the message. */
    async post(text: string | undefined, { geohash = HOME, ...more } = {}) {
      const draft = { clientId: randomUUID(), geohash, precision: geohash.length, text, ...more };
      return (await call('message:send', draft)).message;
    },
    vote: (messageId: string, value: number) => call('vote', { messageId, value }),
    /** Counts as online in the room from now on. */
    join: (geohash = HOME) => call('join', { geohash, precision: geohash.length }),
  };
}
