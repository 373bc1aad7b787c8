// The one way from a row of the `messageDetails` view to the wire.
import type { Message, Quote } from '@hereabouts/common';
import type { Tables } from '../../core/database/tables';

export type MessageRow = Tables['messageDetails'];

// Cut here: in a database made with no locale, SQL counts bytes and would split a character.
const QUOTED_START = /^[^]{0,140}/u;

export const NO_CONTENT = {
  text: null,
  imageUrl: null,
  imageWidth: null,
  imageHeight: null,
  imageThumbhash: null,
  imageAlt: null,
} satisfies Partial<Message>;

/** A message as every member may see it. */
export function toMessage(row: MessageRow): Message {
  const message = toUnmaskedMessage(row);
  return row.status === 'visible' ? message : { ...message, ...NO_CONTENT, replyTo: null };
}

/** Keeps a hidden message's content: only for its review, and for its author's own data. */
export function toUnmaskedMessage(row: MessageRow): Message {
  const { author, quote } = row;
  return {
    id: row.id,
    clientId: author && row.clientId,
    geohash: row.geohash,
    precision: row.precision,
    seq: row.seq,
    revision: row.revision,
    authorId: author && author.id,
    author,
    text: row.text,
    imageUrl: row.imageUrl,
    imageWidth: row.imageWidth,
    imageHeight: row.imageHeight,
    imageThumbhash: row.imageThumbhash,
    imageAlt: row.imageAlt,
    replyTo: quote && toQuote(quote),
    likeCount: row.likeCount,
    dislikeCount: row.dislikeCount,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

function toQuote(original: Quote): Quote {
  if (original.status !== 'visible') return emptyQuote(original, original.status);
  return { ...original, text: original.text?.match(QUOTED_START)?.[0] ?? null };
}

export function emptyQuote({ id, seq }: Quote, status: Quote['status']): Quote {
  return { id, seq, status, author: null, text: null, hasImage: false };
}
