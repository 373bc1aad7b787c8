// Codes that prove an address: random, single-use, stored hashed, dead after 10 minutes or 5 tries.
import { randomInt } from 'node:crypto';
import { MINUTE } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { keyedHash, randomToken, sha256 } from '../../core/secrets';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
const MAX_TRIES = 5;

export type CodePurpose = 'signIn' | 'deletion';

/** A code works only with the ticket in the form that asked for it, and only for that purpose. */
interface Claim {
  purpose: CodePurpose;
  ticket: string;
  code: string;
}

export async function issueCode(
  { db, clock, settings }: Core,
  purpose: CodePurpose,
  authSubject: string,
): Promise<Claim> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const claim = { purpose, ticket: randomToken(), code };
  await db
    .insertInto('emailCodes')
    .values({
      ...hashesOf(settings.SECRET, claim),
      authSubject,
      expiresAt: new Date(clock.now().getTime() + CODE_MINUTES * MINUTE),
    })
    .execute();
  return claim;
}

/** The digits in what was typed or pasted, or null when they cannot be a code. */
export function parseCode(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/\D/g, '');
  return digits.length === CODE_DIGITS ? digits : null;
}

export async function redeemCode(
  { db, clock, settings }: Core,
  claim: Claim,
): Promise<{ authSubject: string } | 'wrong' | 'dead'> {
  const { ticketHash, codeHash } = hashesOf(settings.SECRET, claim);
  // The try is counted before the code is compared, so guesses sent together gain nothing.
  const tried = await db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('ticketHash', '=', ticketHash)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock.now())
    .returning(['codeHash', 'tries'])
    .executeTakeFirst();
  if (!tried) return 'dead';
  if (tried.codeHash !== codeHash) return tried.tries < MAX_TRIES ? 'wrong' : 'dead';

  const used = await db
    .deleteFrom('emailCodes')
    .where('ticketHash', '=', ticketHash)
    .returning('authSubject')
    .executeTakeFirst();
  return used ?? 'dead';
}

function hashesOf(secret: string, { purpose, ticket, code }: Claim) {
  return {
    ticketHash: sha256(`${purpose} ${ticket}`),
    codeHash: keyedHash(secret, 'e-mailed code', `${ticket} ${code}`),
  };
}
