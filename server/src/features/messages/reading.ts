// A room's log as one member sees it: without the people they block, with their own votes.
import {
  LIMITS,
  type Changes,
  type Geohash,
  type HistoryPage,
  type Message,
  type VoteValue,
} from '@hereabouts/common';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connect';
import { emptyQuote, toMessage, type MessageRow } from './to-message';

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
  const found = await read(db, reading, 'messages_before', before, LIMITS.historyPage + 1);

  const messages = found.slice(-LIMITS.historyPage);
  const oldest = found.length > messages.length ? messages[0] : undefined;
  return { ...head, messages, nextCursor: oldest?.seq ?? null };
}

export async function readChanges(db: Database, reading: Reading, since: number): Promise<Changes> {
  const head = await readHead(db, reading.geohash);
  if (since > head.revision) return { reset: true };
  if (since === head.revision) return { ...head, messages: [] };

  const messages = await read(db, reading, 'messages_since', since, MAX_CHANGES + 1);
  return messages.length > MAX_CHANGES ? { reset: true } : { ...head, messages };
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

async function read(
  db: Database,
  { geohash, readerId }: Reading,
  walk: 'messages_before' | 'messages_since',
  cursor: number,
  amount: number,
): Promise<Message[]> {
  const { rows } = await sql<MessageRow & { myVote: VoteValue | null; quotesBlocked: boolean }>`
    select
      message.*,
      (select value from votes where message_id = message.id and user_id = ${readerId}) as my_vote,
      (message.quote #>> '{author,id}')::uuid
        in (select blocked_id from blocks where blocker_id = ${readerId}) as quotes_blocked
    from ${sql.id(walk)}(${geohash}, ${cursor}, ${readerId}, ${amount}) message
    order by seq
  `.execute(db);

  return rows.map((row) => {
    const message = toMessage(row);
    message.myVote = row.myVote ?? 0;
    if (row.quotesBlocked) message.replyTo &&= emptyQuote(message.replyTo, 'blocked');
    return message;
  });
}
