// A member's own account: reading it, and changing the profile and the preferences.
import { Refusal, type Me, type MeChanges } from '@hereabouts/common';
import { DatabaseError } from 'pg';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import type { Caller } from '../../core/http/access';
import { claimProfilePhoto } from '../images/profile-photo';
import { forgetLastArea, rememberLastArea } from '../notifications/last-area';
import { isReservedName } from './reserved-names';

export async function readMe(db: Database, userId: string): Promise<Me> {
  const me = await db
    .selectFrom('users')
    .leftJoin('suspensions', 'suspensions.authSubject', 'users.authSubject')
    .select(['users.id', 'username', 'bio', 'photoUrl', 'users.createdAt', 'moderator'])
    .select(['language', 'theme', 'notifyFavorites', 'notifyCurrentArea', 'postLifetimeDays'])
    .select((eb) => eb('suspensions.id', 'is not', null).$castTo<boolean>().as('suspended'))
    .where('users.id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
  return { ...me, createdAt: me.createdAt.toISOString() };
}

export async function changeMe(
  core: Core,
  caller: Caller,
  { lastArea, ...changes }: MeChanges,
): Promise<void> {
  const { userId } = caller;
  const { username, bio, photoUrl } = changes;
  const othersWillSee = [username, bio, photoUrl].some((field) => field !== undefined);
  if (othersWillSee && caller.suspended) throw new Refusal('suspended');
  if (username && isReservedName(username)) throw new Refusal('username_taken');
  core.refuseBlockedWords(username, bio);
  if (Object.keys(changes).length === 0) return;

  await core.db
    .transaction()
    .execute(async (tx) => {
      if (photoUrl) await claimProfilePhoto(tx, userId, photoUrl, core.clock.now());
      await tx
        .updateTable('users')
        .set(changes)
        .where('id', '=', userId)
        .where('deletedAt', 'is', null)
        .execute();
      if (changes.notifyCurrentArea === false) await forgetLastArea(tx, userId);
      if (changes.notifyCurrentArea && lastArea) await rememberLastArea(tx, userId, lastArea);
    })
    .catch((failure: unknown) => {
      const taken = failure instanceof DatabaseError && failure.constraint === 'users_username';
      throw taken ? new Refusal('username_taken') : failure;
    });
}
