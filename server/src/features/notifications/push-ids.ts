// A push's id is its area, encrypted for one member. So nothing is stored to resolve it, and
// those who carry pushes can neither read an id nor tell that two mean the same area.
import { createCipheriv, createDecipheriv } from 'node:crypto';
import { parseGeohash, type Geohash } from '@hereabouts/common';
import { keyedHash } from '../../core/secrets';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
/** Every code is padded to the longest, or an id's length would give the range away. */
const CODE_BYTES = 6;
const TAG = { authTagLength: 16 };

const derive = (secret: string, purpose: string, value: string) =>
  Buffer.from(keyedHash(secret, purpose, value), 'base64url');

/** The same occasion gives the same id, so a phone can tell a retry from news. */
export function sealArea(
  secret: string,
  userId: string,
  geohash: Geohash,
  occasion: string,
): string {
  const nonce = derive(secret, 'push nonce', `${userId} ${geohash} ${occasion}`).subarray(
    0,
    NONCE_BYTES,
  );
  const cipher = createCipheriv(CIPHER, derive(secret, 'push key', userId), nonce, TAG);
  const code = Buffer.concat([cipher.update(geohash.padEnd(CODE_BYTES)), cipher.final()]);
  return Buffer.concat([nonce, code, cipher.getAuthTag()]).toString('base64url');
}

/** Null for an id that was not made for this member. */
export function unsealArea(secret: string, userId: string, id: string): Geohash | null {
  const sealed = Buffer.from(id, 'base64url');
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const code = sealed.subarray(NONCE_BYTES, NONCE_BYTES + CODE_BYTES);
  try {
    const cipher = createDecipheriv(CIPHER, derive(secret, 'push key', userId), nonce, TAG);
    cipher.setAuthTag(sealed.subarray(NONCE_BYTES + CODE_BYTES));
    return parseGeohash(
      Buffer.concat([cipher.update(code), cipher.final()])
        .toString()
        .trimEnd(),
    );
  } catch {
    return null;
  }
}
