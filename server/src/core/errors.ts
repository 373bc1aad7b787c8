// Turns whatever was thrown into what the caller is told.
import { Refusal } from '@hereabouts/common';
import { errorCodeOf, type Log } from './logging';

// Node's network errors, and PostgreSQL's classes for connections, resources and shutdown.
const OUTAGE_CODE =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|53|55000|57)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^connect |Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

const FOREIGN_KEY_VIOLATION = '23503';

export function toRefusal(failure: unknown, log: Log): Refusal {
  if (failure instanceof Refusal) return failure;
  if (errorCodeOf(failure) === FOREIGN_KEY_VIOLATION) {
    log.warn({ failure }, 'A session or an account went while a call was writing about it');
    return new Refusal('not_found');
  }
  log.error({ failure }, 'A call failed');
  return new Refusal(isOutage(failure) ? 'unavailable' : 'internal');
}

export function isOutage(failure: unknown): boolean {
  if (!(failure instanceof Error)) return false;
  return OUTAGE_CODE.test(errorCodeOf(failure) ?? '') || OUTAGE_MESSAGE.test(failure.message);
}
