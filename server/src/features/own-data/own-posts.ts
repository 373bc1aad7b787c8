// A member's own posts. Together they are a history of where that member has been.
import {
  areaOf,
  type Geohash,
  type Message,
  type OwnPosts,
  type PostedAreas,
} from '@hereabouts/common';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../core/database/connect';
import { toUnmaskedMessage, type MessageRow } from '../messages/to-message';

const PAGE = 50;

// Narrower than ISO 8601, parts of which PostgreSQL refuses.
const postedAt = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/);

export const postCursorSchema = z
  .string()
  .describe('The `nextCursor` of the page before')
  .transform((cursor): unknown => cursor.split('_'))
  .pipe(z.tuple([postedAt, z.string().regex(/^\d{1,15}$/), z.uuid()]));

interface Selection {
  geohash?: Geohash;
  before?: z.infer<typeof postCursorSchema>;
}

export async function readPostedAreas(db: Database, userId: string): Promise<PostedAreas['areas']> {
  const areas = await db
    .selectFrom('messages')
    .select(({ fn }) => [
      'geohash',
      fn.countAll<number>().as('count'),
      fn.max('createdAt').as('lastPostedAt'),
    ])
    .where('authorId', '=', userId)
    .groupBy('geohash')
    .orderBy('lastPostedAt', 'desc')
    .execute();
  return areas.map(({ geohash, count, lastPostedAt }) => ({
    ...areaOf(geohash),
    count,
    lastPostedAt: lastPostedAt.toISOString(),
  }));
}

export async function readOwnPosts(
  db: Database,
  userId: string,
  { geohash, before }: Selection,
): Promise<OwnPosts> {
  let query = selectOwnPosts(db, userId).limit(PAGE + 1);
  if (geohash) query = query.where('geohash', '=', geohash);
  if (before) query = query.where(sql<boolean>`(created_at, seq, id) < (${sql.join(before)})`);
  const rows = await query.execute();

  const messages = rows.slice(0, PAGE).map(toOwnPost);
  const last = rows.length > PAGE ? messages.at(-1) : undefined;
  return { messages, nextCursor: last ? [last.createdAt, last.seq, last.id].join('_') : null };
}

export function selectOwnPosts(db: Database, userId: string) {
  return db
    .selectFrom('messageDetails')
    .selectAll()
    .where('authorId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('seq', 'desc')
    .orderBy('id', 'desc');
}

// A quote is someone else's words, perhaps those of a member who has been blocked since.
export function toOwnPost(row: MessageRow): Message {
  return { ...toUnmaskedMessage(row), replyTo: null };
}
