// A suspension is held against the address's hash, so that a fresh account is no way out of it.
import { Refusal, type SuspensionList } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';

export async function suspend(db: Database, userId: string, createdAt: Date): Promise<void> {
  const { authSubject } = await db
    .selectFrom('users')
    .select('authSubject')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (authSubject === null) return;

  await db
    .insertInto('suspensions')
    .values({ authSubject, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listSuspensions(db: Database): Promise<SuspensionList['suspensions']> {
  const rows = await db
    .selectFrom('suspensions')
    .leftJoin('users', 'users.authSubject', 'suspensions.authSubject')
    .select([
      'suspensions.id',
      'suspensions.createdAt',
      'users.id as userId',
      'username',
      'photoUrl',
    ])
    .orderBy('suspensions.createdAt', 'desc')
    .execute();
  return rows.map(({ id, createdAt, userId, username, photoUrl }) => ({
    id,
    user: userId && username ? { id: userId, username, photoUrl } : null,
    createdAt: createdAt.toISOString(),
  }));
}

export async function liftSuspension(
  { db, clock }: Core,
  moderatorId: string,
  id: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { authSubject } = await transaction
      .deleteFrom('suspensions')
      .where('id', '=', id)
      .returning('authSubject')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));

    const memberId = transaction
      .selectFrom('users')
      .select('id')
      .where('authSubject', '=', authSubject);
    await transaction
      .insertInto('decisions')
      .values({ action: 'lift', moderatorId, memberId, createdAt: clock.now() })
      .execute();
  });
}
