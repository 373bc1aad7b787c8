// A device's token belongs to one session, and goes when that session does.
import type { DeviceToken } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import type { Caller } from '../../core/http/access';

/** Replaces the session's earlier token, and takes this one from any session that had it. */
export async function saveDeviceToken(
  { db, clock }: Core,
  { userId, sessionId }: Caller,
  { token, platform }: DeviceToken,
): Promise<void> {
  const owner = { userId, sessionId, platform, updatedAt: clock.now() };
  await db
    .deleteFrom('deviceTokens')
    .where('sessionId', '=', sessionId)
    .where('token', '!=', token)
    .execute();
  await db
    .insertInto('deviceTokens')
    .values({ token, ...owner })
    // The app repeats this at each launch, which should leave no record of when that was.
    .onConflict((conflict) =>
      conflict.column('token').doUpdateSet(owner).where('deviceTokens.sessionId', '!=', sessionId),
    )
    .execute();
}

export async function dropDeviceTokens(db: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db.deleteFrom('deviceTokens').where('token', 'in', tokens).execute();
}
