// Puts rooms behind the in-memory socket and REST stand-ins: a log, and broadcasts of its changes.
import { LIMITS } from '@hereabouts/common';
import { aMessage, quoteOf } from './messages';

export function memoryRooms({ socket, rest }, me) {
  const log = new Map();
  const myVotes = new Map();
  let revision = 0;

  function write(event: string, message) {
    log.set(message.id, message);
    socket.emit(event, message);
    return message;
  }
  const rooms = {
    epoch: 'first',
    messages: () => [...log.values()],
    post: (fields = {}) => write('message:new', aMessage({ ...fields, seq: ++revision })),
    revise: (id: string, changes: object) =>
      write('message:update', { ...log.get(id), ...changes, revision: ++revision }),
  };

  const read = (geohash: string, wanted) =>
    rooms
      .messages()
      .filter((message) => message.geohash === geohash && wanted(message))
      .map((message) => ({ ...message, myVote: myVotes.get(message.id) ?? 0 }));

  Object.assign(rest.routes, {
    'GET /areas/:geohash/messages': ({ path, query: { before = Infinity } }) => {
      const older = read(path.geohash, ({ seq }) => seq < before);
      const messages = older.slice(-LIMITS.historyPage);
      const nextCursor = older.length > messages.length ? messages[0].seq : null;
      return { messages, nextCursor, revision, epoch: rooms.epoch };
    },
    'GET /areas/:geohash/changes': ({ path, query }) => ({
      messages: read(path.geohash, (message) => message.revision > query.since),
      revision,
      epoch: rooms.epoch,
    }),
    'DELETE /messages/:id': ({ path }) =>
      rooms.revise(path.id, {
        status: 'deleted',
        text: null,
        author: null,
        authorId: null,
        clientId: null,
      }),
  });

  socket.handlers['message:send'].mockImplementation(
    ({ clientId, geohash, text, replyToId, imageUrl }) => {
      const first = rooms.messages().find((message) => message.clientId === clientId);
      const replyTo = replyToId ? quoteOf(log.get(replyToId)) : null;
      const image = imageUrl && { imageUrl, imageWidth: 1600, imageHeight: 1200 };
      return {
        message:
          first ??
          rooms.post({ author: me, clientId, geohash, text: text || null, replyTo, ...image }),
      };
    },
  );

  socket.handlers.vote.mockImplementation(({ messageId, value }) => {
    const { likeCount, dislikeCount } = log.get(messageId);
    const shift = (side: number) =>
      Number(value === side) - Number(myVotes.get(messageId) === side);
    const counts = { likeCount: likeCount + shift(1), dislikeCount: dislikeCount + shift(-1) };
    myVotes.set(messageId, value);
    return { message: { ...rooms.revise(messageId, counts), myVote: value } };
  });

  return rooms;
}
