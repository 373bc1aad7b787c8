// E-mail addresses: one spelling for each, and the hash that is kept instead.
import { domainToASCII } from 'node:url';
import { keyedHash } from '../../core/secrets';

const MAX_LENGTH = 254;
// No quotes, commas or brackets: a mail library would read those as names or further recipients.
const ADDRESS = /^([\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64})@([\p{L}\p{M}\p{N}.-]+)$/u;
const DOMAIN = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

/** The address as we send to it, or null when the text is not one. */
export function parseAddress(typed: string): string | null {
  // Contact apps wrap what is copied from them in invisible direction marks.
  const tidy = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  const [, mailbox, domain] = ADDRESS.exec(tidy) ?? [];
  if (!mailbox || !domain || tidy.length > MAX_LENGTH) return null;

  const asciiDomain = domainToASCII(domain);
  return DOMAIN.test(asciiDomain) ? `${mailbox}@${asciiDomain}` : null;
}

export function authSubjectOf(secret: string, address: string): string {
  return keyedHash(secret, 'auth subject', address);
}
