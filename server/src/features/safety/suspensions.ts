// A suspension is held against the address's hash, so that a fresh account is no way out of it.
import { Refusal, type Author, type SuspensionList } from '@hereabouts/common';
import { sql } from 'kysely';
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

// As a join, this would be planned as a scan of all members.
const suspendedMember = sql<Author | null>`(
  select card from authors join users using (id)
  where users.auth_subject = suspensions.auth_subject and username is not null
)`;

export async function listSuspensions(db: Database): Promise<SuspensionList['suspensions']> {
  const rows = await db
    .selectFrom('suspensions')
    .select(['id', 'createdAt', suspendedMember.as('user')])
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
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
