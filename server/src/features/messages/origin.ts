// Where a message was posted and by whom: what must be known before its room can be locked.
import { Refusal, type Geohash, type MessageStatus } from '@hereabouts/common';
import type { Database } from '../../core/database/connect';

export interface Origin {
  geohash: Geohash;
  authorId: string | null;
  status: MessageStatus;
}

export function findOrigin(db: Database, messageId: string): Promise<Origin> {
  return db
    .selectFrom('messages')
    .select(['geohash', 'authorId', 'status'])
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}
