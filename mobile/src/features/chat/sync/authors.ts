// What changes about people without changing their messages: blocks, names and photos.
import type { Author, Message } from '@hereabouts/common';
import type { RoomLog } from './roomLog';

/** Drops their messages and empties the quotes of them, as the server does for history. */
export function withoutBlocked(log: RoomLog, blocked: ReadonlySet<string>): RoomLog {
  const isBlocked = (author?: Author | null) => blocked.has(author?.id ?? '');
  const involves = ({ author, replyTo }: Message) =>
    isBlocked(author) || isBlocked(replyTo?.author);
  if (blocked.size === 0 || !log.messages.some(involves)) return log;

  const emptied = { status: 'blocked', author: null, text: null, hasImage: false } as const;
  const messages = log.messages
    .filter(({ author }) => !isBlocked(author))
    .map((message) =>
      message.replyTo && isBlocked(message.replyTo.author)
        ? { ...message, replyTo: { ...message.replyTo, ...emptied } }
        : message,
    );
  return { ...log, messages };
}

export function authorIdsIn({ messages }: RoomLog): string[] {
  const ids = messages.flatMap(({ author, replyTo }) => [author?.id, replyTo?.author?.id]);
  return [...new Set(ids)].filter((id) => id !== undefined);
}

export function withCurrentAuthors(log: RoomLog, authors: readonly Author[]): RoomLog {
  const current = new Map(authors.map((author) => [author.id, author]));

  function renamed<Signed extends { author: Author | null }>(signed: Signed): Signed {
    const before = signed.author;
    const author = before && current.get(before.id);
    const same = author?.username === before?.username && author?.photoUrl === before?.photoUrl;
    return !author || same ? signed : { ...signed, author };
  }

  const messages = log.messages.map((message) => {
    const replyTo = message.replyTo && renamed(message.replyTo);
    return renamed(replyTo === message.replyTo ? message : { ...message, replyTo });
  });
  return { ...log, messages };
}
