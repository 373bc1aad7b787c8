// Deleting an account: one transaction ends it, then a job clears its traces room by room.
import type { Core } from '../../core/core';
import { addJob } from '../../core/jobs';
import { dropVotes, reviseRoom } from '../messages/revising';
import { anonymisePosts, deletePosts } from '../own-data/withdrawal';

const JOB = 'finish-deletions';

interface Deletion {
  userId: string;
  deleteMessages: boolean;
}

export async function deleteAccount(
  { db, clock, signals }: Core,
  { userId, deleteMessages }: Deletion,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const authSubject = transaction
      .selectFrom('users')
      .select('authSubject')
      .where('id', '=', userId);
    for (const unfinishedSignIns of ['emailCodes', 'grants'] as const) {
      await transaction
        .deleteFrom(unfinishedSignIns)
        .where('authSubject', '=', authSubject)
        .execute();
    }
    await transaction
      .updateTable('users')
      .set({ authSubject: null, username: null, bio: '', photoUrl: null, moderator: false })
      .set({ deletedAt: clock.now(), deleteMessages })
      .where('id', '=', userId)
      .execute();
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
    await addJob(transaction, JOB, {}, { key: JOB, maxAttempts: 1 });
  });
  signals.send('account:changed', { userId });
}

/** The marked accounts are the list of work, so each run takes up what a failed one left. */
export function finishDeletions(core: Core): void {
  core.jobs.repeat(JOB, '* * * * *', async () => {
    const unfinished = await core.db
      .selectFrom('users')
      .select(['id as userId', 'deleteMessages'])
      .where('deletedAt', 'is not', null)
      .execute();
    for (const deletion of unfinished) {
      await clearTraces(core, deletion).catch((failure: unknown) =>
        core.log.error({ failure }, 'A deletion is left to the next run'),
      );
    }
  });
}

async function clearTraces(core: Core, { userId, deleteMessages }: Deletion): Promise<void> {
  const { db } = core;
  const withdraw = deleteMessages ? deletePosts : anonymisePosts;
  await withdraw(core, { authorId: userId });

  const votedIn = await db
    .selectFrom('votes')
    .innerJoin('messages', 'messages.id', 'votes.messageId')
    .select('geohash')
    .distinct()
    .where('userId', '=', userId)
    .execute();
  for (const { geohash } of votedIn) {
    await reviseRoom(core, geohash, (room) => dropVotes(room, userId));
  }

  await db
    .updateTable('decisions')
    .set({ messageId: null })
    .where('memberId', '=', userId)
    .execute();
  // The rest goes by cascade. A post or vote that slipped in makes this fail, and the next run takes it.
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
