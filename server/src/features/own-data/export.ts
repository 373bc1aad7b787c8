// Everything that is kept about a member, for that member. The app saves it without reading it.
import { blockListSchema, favoriteSchema, meSchema, messageSchema } from '@hereabouts/common';
import { z } from 'zod';
import type { Core } from '../../core/core';
import { readFavorites } from '../favorites/reading';
import { readLastArea } from '../notifications/last-area';
import { listBlocks } from '../safety/blocks';
import { readMe } from '../users/me';
import { selectOwnPosts, toOwnPost } from './own-posts';

const onMessage = z.object({ messageId: z.uuid(), geohash: z.string(), createdAt: z.date() });
const decision = z.object({
  action: z.string(),
  messageId: z.uuid().nullable(),
  createdAt: z.date(),
});

export const exportSchema = z.object({
  exportedAt: z.date(),
  account: meSchema,
  messages: z.array(messageSchema),
  blocks: blockListSchema.shape.blocks,
  favorites: z.array(favoriteSchema),
  lastArea: z.string().nullable(),
  votes: z.array(onMessage.extend({ value: z.int() })),
  reports: z.array(onMessage.extend({ reason: z.string() })),
  decisionsAboutYou: z.array(decision),
  decisionsByYou: z.array(decision),
  unusedUploads: z.array(z.object({ url: z.string() })),
  sessions: z.array(z.object({ lastUsedAt: z.date() })),
  deviceTokens: z.array(z.object({ token: z.string(), platform: z.string(), updatedAt: z.date() })),
});

export async function exportAccount(
  { db, clock }: Core,
  userId: string,
): Promise<z.infer<typeof exportSchema>> {
  const decisions = db.selectFrom('decisions').select(['action', 'messageId', 'createdAt']);
  return {
    exportedAt: clock.now(),
    account: await readMe(db, userId),
    messages: (await selectOwnPosts(db, userId).execute()).map(toOwnPost),
    blocks: await listBlocks(db, userId),
    favorites: await readFavorites(db, userId),
    lastArea: await readLastArea(db, userId),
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
    decisionsAboutYou: await decisions.where('memberId', '=', userId).execute(),
    decisionsByYou: await decisions.where('moderatorId', '=', userId).execute(),
    unusedUploads: await db
      .selectFrom('images')
      .select('url')
      .where('uploaderId', '=', userId)
      .execute(),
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
