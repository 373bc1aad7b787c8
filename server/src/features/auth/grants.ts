// OAuth authorization codes: what the browser hands the app, to be traded once for a session.
import { MINUTE, Refusal, type Language } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { randomToken, sha256 } from '../../core/secrets';
import { startSession } from './sessions';

const LIFETIME = 2 * MINUTE;

interface Grant {
  authSubject: string;
  language: Language;
  redirectUri: string;
  codeChallenge: string;
}

export async function issueGrant({ db, clock }: Core, grant: Grant): Promise<string> {
  const code = randomToken();
  const expiresAt = new Date(clock.now().getTime() + LIFETIME);
  await db
    .insertInto('grants')
    .values({ ...grant, codeHash: sha256(code), expiresAt })
    .execute();
  return code;
}

interface Exchange {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Returns a session token. A first sign-in creates the account. */
export async function redeemGrant(core: Core, exchange: Exchange): Promise<string> {
  const { db, clock } = core;
  const grant = await db
    .deleteFrom('grants')
    .where('codeHash', '=', sha256(exchange.code))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst();
  if (
    grant?.codeChallenge !== sha256(exchange.codeVerifier) ||
    grant.redirectUri !== exchange.redirectUri
  ) {
    throw new Refusal('invalid_grant');
  }

  const { authSubject, language } = grant;
  const user = await db
    .insertInto('users')
    .values({ authSubject, language, createdAt: clock.now() })
    // Changes nothing, but makes the statement return the account that is there.
    .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ authSubject }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return startSession(core, user.id);
}
