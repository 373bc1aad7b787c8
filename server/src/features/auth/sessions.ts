// Sessions: random tokens, stored hashed, that die after 90 unused days.
import { DAY, Refusal } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import type { Caller } from '../../core/http/access';
import { randomToken, sha256 } from '../../core/secrets';

const UNUSED_LIFETIME = 90 * DAY;

export async function startSession(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  userId: string,
): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ userId, tokenHash: sha256(token), lastUsedAt: clock.now() })
    .execute();
  return token;
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export async function identifyCaller(
  { db, clock }: Core,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw new Refusal('unauthorized');
  const now = clock.now();
  const session = await selectSessions(db)
    .select([
      'sessions.id',
      'userId',
      'lastUsedAt',
      'username',
      'moderator',
      'suspensions.id as suspensionId',
    ])
    .where('tokenHash', '=', sha256(token))
    .where('lastUsedAt', '>', new Date(now.getTime() - UNUSED_LIFETIME))
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthorized');

  // Once a day is enough for the expiry, and keeps no record of when someone is active.
  if (now.getTime() - session.lastUsedAt.getTime() > DAY) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute();
  }
  return {
    userId: session.userId,
    sessionId: session.id,
    hasProfile: session.username !== null,
    moderator: session.moderator,
    suspended: session.suspensionId !== null,
  };
}

/** Those of the sessions that have not ended, and whose member is not suspended. */
export async function inGoodStanding(db: Database, sessionIds: string[]): Promise<Set<string>> {
  const sessions = await selectSessions(db)
    .select('sessions.id')
    .where(sql<boolean>`sessions.id = any(${sessionIds})`)
    .where('suspensions.id', 'is', null)
    .execute();
  return new Set(sessions.map(({ id }) => id));
}

function selectSessions(db: Database) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('suspensions', 'suspensions.authSubject', 'users.authSubject')
    .where('deletedAt', 'is', null);
}

export async function endSession(
  { db, signals }: Core,
  { userId, sessionId }: Caller,
): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  signals.send('account:changed', { userId });
}

export async function endOtherSessions(
  { db, signals }: Core,
  { userId, sessionId }: Caller,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', sessionId)
    .execute();
  signals.send('account:changed', { userId });
}

export async function dropUnusedSessions({ db, clock }: Core): Promise<void> {
  const deadline = new Date(clock.now().getTime() - UNUSED_LIFETIME);
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', deadline).execute();
}
