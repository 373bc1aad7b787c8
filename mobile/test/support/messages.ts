// Messages as the server sends them.
export const MARTA = { id: 'marta', username: 'marta_k', photoUrl: null };
export const JONAS = { id: 'jonas', username: 'jonas_b', photoUrl: null };

export function aMessage({ seq = 1, author = MARTA, geohash = 'u33d9k', ...fields } = {}) {
  return {
    id: `${geohash}-${seq}`,
    clientId: null,
    geohash,
    precision: geohash.length,
    seq,
    revision: seq,
    authorId: author?.id ?? null,
    author,
    text: `Message ${seq}`,
    imageUrl: null,
    imageWidth: null,
    imageHeight: null,
    imageThumbhash: null,
    imageAlt: null,
    replyTo: null,
    likeCount: 0,
    dislikeCount: 0,
    status: 'visible',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export const quoteOf = ({ id, seq, status, author, text }) => ({
  id,
  seq,
  status,
  author,
  text,
  hasImage: false,
});
