// A room's log as one member sees it: without the people they block, with their own votes.
import {
  LIMITS,
  type Changes,
  type Geohash,
  type HistoryPage,
  type Message,
} from '@hereabouts/common';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database/connect';
import { emptyQuote, toMessage } from './to-message';

/** Past this many changes, a fresh first page serves a phone better. */
const MAX_CHANGES = 500;

interface Reading {
  geohash: Geohash;
  readerId: string;
}

export async function readHistory(
  db: Database,
  reading: Reading,
  before = Number.MAX_SAFE_INTEGER,
): Promise<HistoryPage> {
  const head = await readHead(db, reading.geohash);
  const rows = await selectAsReader(db, reading)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(LIMITS.historyPage + 1)
    .execute();

  const page = rows.slice(0, LIMITS.historyPage).reverse();
  const oldest = rows.length > page.length ? page[0] : undefined;
  return { ...head, messages: page.map(toReadersMessage), nextCursor: oldest?.seq ?? null };
}

export async function readChanges(db: Database, reading: Reading, since: number): Promise<Changes> {
  const head = await readHead(db, reading.geohash);
  if (since > head.revision) return { reset: true };
  if (since === head.revision) return { ...head, messages: [] };

  const rows = await selectAsReader(db, reading)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(MAX_CHANGES + 1)
    .execute();
  if (rows.length > MAX_CHANGES) return { reset: true };
  return { ...head, messages: rows.sort((a, b) => a.seq - b.seq).map(toReadersMessage) };
}

/** Read this before the messages: a change in between is then sent twice, rather than never. */
export async function readHead(db: Database, geohash: Geohash) {
  const { epoch, revision } = await db
    .selectFrom('installation')
    .select([
      'epoch',
      db.selectFrom('rooms').select('revision').where('geohash', '=', geohash).as('revision'),
    ])
    .executeTakeFirstOrThrow();
  return { epoch, revision: revision ?? 0 };
}

function selectAsReader(db: Database, { geohash, readerId }: Reading) {
  const blocked = db.selectFrom('blocks').select('blockedId').where('blockerId', '=', readerId);
  return db
    .selectFrom('messageDetails as message')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('votes')
        .select('value')
        .whereRef('messageId', '=', 'message.id')
        .where('userId', '=', readerId)
        .as('myVote'),
      eb
        .selectFrom('messages as quoted')
        .select((quoted) => quoted('quoted.authorId', 'in', blocked).as('isBlocked'))
        .whereRef('quoted.id', '=', 'message.replyToId')
        .as('quotesBlocked'),
    ])
    .where('geohash', '=', geohash)
    .where(sql<boolean>`(author_id in ${blocked}) is not true`);
}

function toReadersMessage(row: InferResult<ReturnType<typeof selectAsReader>>[number]): Message {
  const message = toMessage(row);
  message.myVote = row.myVote ?? 0;
  if (row.quotesBlocked) message.replyTo &&= emptyQuote(message.replyTo, 'blocked');
  return message;
}
