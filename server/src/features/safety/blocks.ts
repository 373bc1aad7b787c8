// Blocking is one-way, and nothing changes for the member who is blocked.
import { Refusal, type BlockList } from '@hereabouts/common';
import type { NotNull } from 'kysely';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import { readProfile } from '../users/profiles';

export async function listBlocks(db: Database, blockerId: string): Promise<BlockList['blocks']> {
  const blocks = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['id', 'username', 'photoUrl', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where('username', 'is not', null)
    .$narrowType<{ username: NotNull }>()
    .orderBy('blocks.createdAt', 'desc')
    .execute();
  return blocks.map(({ createdAt, ...user }) => ({
    blockedId: user.id,
    user,
    createdAt: createdAt.toISOString(),
  }));
}

export async function block(
  { db, clock, signals }: Core,
  blockerId: string,
  userId: string,
): Promise<void> {
  const { id: blockedId } = await readProfile(db, userId);
  if (blockedId === blockerId) throw new Refusal('self_block');

  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  signals.send('blocks:changed', { userId: blockerId });
}

export async function unblock(
  { db, signals }: Core,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
  signals.send('blocks:changed', { userId: blockerId });
}
