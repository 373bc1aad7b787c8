// Random tokens, and the hashes that are stored in place of anything secret.
import { createHash, createHmac, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For values too random to guess. */
export function sha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** For guessable values. The purpose keeps one value's hashes apart across tables. */
export function keyedHash(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');
}
