// Sessions: random tokens, stored hashed, that die after 90 unused days.
import { DAY, Refusal } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/http/access';
import { randomToken, sha256 } from '../../core/secrets';

const UNUSED_LIFETIME = 90 * DAY;

const CALLERS = `
  select user_id, sessions.id as session_id, last_used_at, moderator,
    username is not null as has_profile, suspensions.id is not null as suspended
  from sessions
  join users on users.id = user_id
  left join suspensions using (auth_subject)
  where deleted_at is null`;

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
  { db, clock, prepare }: Core,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw new Refusal('unauthorized');
  const now = clock.now();
  const findSession = prepare<Caller & { lastUsedAt: Date }>(
    'find session',
    `${CALLERS} and token_hash = $1 and last_used_at > $2`,
  );
  const [session] = await findSession(sha256(token), new Date(now.getTime() - UNUSED_LIFETIME));
  if (!session) throw new Refusal('unauthorized');
  const { lastUsedAt, ...caller } = session;

  // Once a day is enough for the expiry, and keeps no record of when someone is active.
  if (now.getTime() - lastUsedAt.getTime() > DAY) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return caller;
}

/** Those of the sessions that have not ended, and whose member is not suspended. */
export async function inGoodStanding(
  { prepare }: Core,
  sessionIds: string[],
): Promise<Set<string>> {
  const findSessions = prepare<Caller>(
    'find sessions',
    `${CALLERS} and sessions.id = any($1) and suspensions.id is null`,
  );
  return new Set((await findSessions(sessionIds)).map(({ sessionId }) => sessionId));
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
