// What moderators see of reports, and what they can decide.
import { Refusal, type Decision, type ReportReason, type ReviewQueue } from '@hereabouts/common';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import { findOrigin } from '../messages/origin';
import { deleteMessages, restoreMessages, reviseRoom } from '../messages/revising';
import { toUnmaskedMessage } from '../messages/to-message';
import { suspend } from './suspensions';

// Deciding these brings up the next.
const CASES_AT_ONCE = 100;

/** Hidden messages first, then whatever has waited longest. Reporters are never named. */
export async function readReviewQueue(db: Database): Promise<ReviewQueue['cases']> {
  const rows = await db
    .with('waiting', (query) =>
      query
        .selectFrom('reports')
        .select(({ fn }) => [
          'messageId',
          fn.agg<ReportReason[]>('array_agg', ['reason']).as('reasons'),
          fn.min('createdAt').as('firstReportedAt'),
        ])
        .where('reviewed', '=', false)
        .groupBy('messageId'),
    )
    .selectFrom('waiting')
    .innerJoin('messageDetails', 'messageDetails.id', 'waiting.messageId')
    .selectAll()
    .orderBy((eb) => eb('status', '=', 'hidden'), 'desc')
    .orderBy('firstReportedAt')
    .limit(CASES_AT_ONCE)
    .execute();

  return rows.map((row) => {
    const reasons = { spam: 0, abuse: 0, other: 0 };
    for (const reason of row.reasons) reasons[reason] += 1;
    const firstReportedAt = row.firstReportedAt.toISOString();
    return { message: toUnmaskedMessage(row), reasons, firstReportedAt };
  });
}

interface Ruling extends Decision {
  moderatorId: string;
  messageId: string;
}

export async function decide(core: Core, ruling: Ruling): Promise<void> {
  const { action, messageId, moderatorId } = ruling;
  const { geohash } = await findOrigin(core.db, messageId);
  const createdAt = core.clock.now();

  const userId = await reviseRoom(core, geohash, async (room) => {
    const { authorId } = await findOrigin(room.db, messageId);
    if (action === 'suspend' && authorId === moderatorId) throw new Refusal('own_message');

    await closeReports(room.db, messageId);
    // Recorded first, so that removing the message unlinks this decision from it too.
    await room.db
      .insertInto('decisions')
      .values({ ...ruling, memberId: authorId, createdAt })
      .execute();
    if (action === 'restore') await restoreMessages(room, [messageId]);
    else await deleteMessages(room, [messageId]);
    if (action === 'suspend' && authorId) await suspend(room.db, authorId, createdAt);

    return authorId;
  });
  if (action === 'suspend' && userId) core.signals.send('account:changed', { userId });
}

/** Refuses when none is open: another moderator, or the author, was quicker. */
async function closeReports(db: Database, messageId: string): Promise<void> {
  await db
    .updateTable('reports')
    .set({ reviewed: true })
    .where('messageId', '=', messageId)
    .where('reviewed', '=', false)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
