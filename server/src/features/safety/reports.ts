// One report a member for each message. Three that await review hide it.
import { LIMITS, Refusal, type ReportReason } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { findOrigin } from '../messages/origin';
import { hideMessages, reviseRoom } from '../messages/revising';

interface Report {
  messageId: string;
  reporterId: string;
  reason: ReportReason;
}

export async function fileReport(core: Core, report: Report): Promise<void> {
  const { messageId, reporterId } = report;
  const { geohash } = await findOrigin(core.db, messageId);

  await reviseRoom(core, geohash, async (room) => {
    const { authorId, status } = await findOrigin(room.db, messageId);
    if (status === 'deleted') throw new Refusal('not_found');
    if (authorId === reporterId) throw new Refusal('own_message');

    await room.db
      .insertInto('reports')
      .values({ ...report, createdAt: core.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('already_reported'));

    // Deleted accounts do not count, or one person could report, start afresh and report again.
    const { reporters } = await room.db
      .selectFrom('reports')
      .select(({ fn }) => fn.count<number>('reporterId').as('reporters'))
      .where('messageId', '=', messageId)
      .where('reviewed', '=', false)
      .executeTakeFirstOrThrow();
    if (reporters >= LIMITS.reportsToHide) await hideMessages(room, [messageId]);
  });
}
