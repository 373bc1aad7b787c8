// Everything that is kept about a member, for that member.
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import { readFavorites } from '../favorites/reading';
import { readLastArea } from '../notifications/last-area';
import { listBlocks } from '../safety/blocks';
import { readMe } from '../users/me';
import { selectOwnPosts, toOwnPost } from './own-posts';

export async function exportAccount({ db, clock }: Core, userId: string) {
  return {
    exportedAt: clock.now(),
    account: await readMe(db, userId),
    messages: (await selectOwnPosts(db, userId).execute()).map(toOwnPost),
    blocks: await listBlocks(db, userId),
    favorites: await readFavorites(db, userId),
    lastArea: await readLastArea(db, userId),
    ...(await readReactions(db, userId)),
    ...(await readDevices(db, userId)),
  };
}

async function readReactions(db: Database, userId: string) {
  return {
    votes: await db
      .selectFrom('votes')
      .innerJoin('messages', 'messages.id', 'votes.messageId')
      .select(['messageId', 'geohash', 'value', 'votes.createdAt'])
      .where('userId', '=', userId)
      .execute(),
    reports: await db
      .selectFrom('reports')
      .innerJoin('messages', 'messages.id', 'reports.messageId')
      .select(['messageId', 'geohash', 'reason', 'reports.createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    decisionsAboutYou: await selectDecisions(db).where('memberId', '=', userId).execute(),
    decisionsByYou: await selectDecisions(db).where('moderatorId', '=', userId).execute(),
  };
}

async function readDevices(db: Database, userId: string) {
  return {
    sessions: await db
      .selectFrom('sessions')
      .select('lastUsedAt')
      .where('userId', '=', userId)
      .execute(),
    deviceTokens: await db
      .selectFrom('deviceTokens')
      .select(['token', 'platform', 'updatedAt'])
      .where('userId', '=', userId)
      .execute(),
  };
}

function selectDecisions(db: Database) {
  return db.selectFrom('decisions').select(['action', 'messageId', 'createdAt']);
}
